skill: Magnetic materials
problems:
  - stem: >-
      The demagnetization curve of a rare-earth magnet is a straight line from a
      remanence of {Br} to a coercive force of {Hc}. What is its maximum energy
      product, (BH)~max~?
    cases:
      804: { Br: 1.23 T, Hc: 915 kA/m }
      805: { Br: 1.07 T, Hc: 795 kA/m }
      806: { Br: 0.93 T, Hc: 705 kA/m }
    work:
      B: Br / 2 | T
      H: Hc / 2 | kA/m
      answer: B * H | kJ/m³
    explain: |
      The product BH is zero at both ends of a straight demagnetization line and greatest at its midpoint.
      B = B~r~ / 2 = {Br} / 2 = {B}
      H = H~c~ / 2 = {Hc} / 2 = {H}
      (BH)~max~ = {B} × {H} = {answer}
    wrong:
      Br * Hc: 'That multiplies the two end values, which the magnet cannot have at once.'
      Br * Hc / 2: 'That is the area of the triangle under the line, not of the largest rectangle.'
      Br * Hc / 8: 'That is BH/2 at the best point, but the energy product has no factor of 1/2.'

  - id: 807
    stem: >-
      The figure shows the hysteresis loops of materials X and Y, drawn to the
      same scales. Which is better for a permanent magnet, and why?
    figure: hysteresis-loops
    answer: 'Y, for its higher coercive force'
    explain: |
      A permanent magnet must keep its flux against opposing fields. The field that removes it is read where the loop cuts the H axis.
      The wide loop marks a hard material. The narrow one marks a soft material, suited to AC cores.
    wrong:
      'Y, for its higher permeability': 'Y has the lower permeability, since it needs more H for less B.'
      'X, for its higher coercive force': 'X cuts the H axis close to the origin, so its coercive force is the lower.'
      'X, for its higher permeability': 'X is easy to magnetize, but it is just as easy to demagnetize.'

  - id: 808
    stem: >-
      About 3% of silicon is alloyed into the steel for transformer laminations.
      Which change does this bring about?
    answer: 'Higher electrical resistivity'
    explain: |
      Dissolved silicon makes iron about four times as resistive, which cuts the eddy currents and their loss.
      The amount is limited because more silicon makes the sheet too brittle to roll.
    wrong:
      'Higher saturation flux density': 'Silicon dilutes the iron and lowers saturation slightly.'
      'Higher Curie temperature': 'Silicon lowers the Curie temperature a little.'
      'Higher ductility in rolling': 'Silicon makes the steel more brittle.'

  - id: 809
    stem: >-
      Grain-oriented steel has a lower loss in transformers than non-oriented
      steel. Why are one-piece stator laminations for small motors still
      punched from the non-oriented kind?
    answer: 'Stator flux runs in every direction in the sheet'
    explain: |
      Grain-oriented sheet has the easy magnetic axis of its crystals along the rolling direction, and it is poor at other angles.
      A transformer limb can be cut to follow that direction, but a round lamination cannot.
    wrong:
      'Stator flux crosses the sheets from face to face': 'The main flux stays in the plane of the laminations.'
      'Stator flux is steady and causes no hysteresis loss': 'The stator flux alternates at the supply frequency.'
      'Stator flux is too dense for oriented steel to carry': 'The two kinds saturate at about the same flux density.'

  - id: 810
    stem: >-
      A 100 kHz converter transformer uses a ferrite core. Compared with silicon
      steel, what resistivity and what saturation flux density does ferrite have?
    answer: 'Higher resistivity and lower saturation'
    explain: |
      Ferrite is a ceramic oxide that barely conducts, so eddy currents stay small at high frequency.
      Its atomic moments partly cancel, so it saturates near 0.4 T, which would make a 60 Hz core very bulky.
    wrong:
      'Higher resistivity and higher saturation': 'Silicon steel saturates near 2 T, several times as high as ferrite.'
      'Lower resistivity and lower saturation': 'A lower resistivity would increase the eddy-current loss.'
      'Lower resistivity and higher saturation': 'That describes silicon steel compared with ferrite.'

  - id: 811
    stem: >-
      A lifting magnet holds a cold iron billet but cannot pick up the same
      billet at 850 °C. What has the hot iron become?
    answer: 'Paramagnetic'
    explain: |
      Above the Curie temperature, 770 °C for iron, thermal agitation destroys the alignment within the domains.
      The atoms keep their moments, but these point at random and respond feebly to a field.
    wrong:
      'Diamagnetic': 'That describes atoms with no permanent moment, and iron atoms keep theirs.'
      'Ferrimagnetic': 'That is an ordered, strongly attracted state, as in ferrites.'
      'Antiferromagnetic': 'That is an ordered state of opposed moments, and heat destroys order.'

  - id: 812
    stem: >-
      A small piece of bismuth is weakly pushed away by either pole of a strong
      magnet, even when both are at rest. What is its relative permeability?
    answer: 'Slightly below 1'
    explain: |
      Repulsion by both poles shows diamagnetism: the field induces atomic moments that oppose it.
      The susceptibility χ is small and negative, and μ~r~ = 1 + χ.
    wrong:
      'Slightly above 1': 'That is a paramagnetic material, which is weakly attracted.'
      'Slightly below 0': 'It is the susceptibility that is slightly negative, not the permeability.'
      'Slightly above 0': 'That would shut out nearly all flux, as a superconductor does, and the push would be strong.'
