skill: Conductors and semiconductors
problems:
  - stem: >-
      A sample of wire {L} long and {d} in diameter measures {R} at 20 °C. What
      is its conductivity as a percentage of the International Annealed Copper
      Standard (IACS), whose resistivity is {r0}?
    const: { r0: 0.017241 Ω·mm²/m }
    cases:
      601: { L: 50 m, d: 2.6 mm, R: 0.266 Ω }
      602: { L: 20 m, d: 3.2 mm, R: 0.0811 Ω }
      603: { L: 30 m, d: 1.8 mm, R: 0.242 Ω }
    work:
      A: pi * d^2 / 4 | mm² | 6sf
      rho: R * A / L | Ω·mm²/m | 6sf
      answer: r0 / rho | %
    explain: |
      Conductivity is the reciprocal of resistivity, so percent IACS is the standard's resistivity over the sample's.
      A = πd² / 4 = π × {d}² / 4 = {A}
      ρ = RA / L = {R} × {A} / {L} = {rho}
      Conductivity = ρ~IACS~ / ρ = {r0} / {rho} = {answer}
    wrong:
      rho / r0: 'That inverts the ratio, comparing resistivities instead of conductivities.'
      r0 * L / (R * d^2): 'That takes the area as d², without the factor π/4.'
      r0 * L / (R * pi * d^2): 'That uses the diameter as the radius.'

  - stem: >-
      Silicon holds {Nd} phosphorus atoms and {Na} boron atoms per cm³, all
      ionized. The mobilities are {mn} for electrons and {mp} for holes. With
      q = {q}, what is its conductivity at room temperature?
    const: { q: 1.602e-19 C }
    cases:
      604: { Nd: 7e15, Na: 2e15, mn: 1200 cm²/(V·s), mp: 430 cm²/(V·s) }
      605: { Nd: 4e16, Na: 1.5e16, mn: 900 cm²/(V·s), mp: 360 cm²/(V·s) }
      606: { Nd: 9e14, Na: 3e14, mn: 1330 cm²/(V·s), mp: 460 cm²/(V·s) }
    work:
      n: Nd - Na
      answer: bare(q * n * mn) | S/cm
    explain: |
      Phosphorus donates electrons and boron accepts them, so only the excess of donors supplies carriers. Holes are negligible.
      n = N~D~ − N~A~ = {Nd} − {Na} = {n} per cm³
      σ = qnμ~n~ = {q} × {n} per cm³ × {mn} = {answer}
    wrong:
      bare(q * (Nd * mn + Na * mp)): 'That keeps both the electrons and the holes, but they recombine.'
      bare(q * Nd * mn): 'That ignores the boron, which takes up some of the electrons.'
      bare(q * n * (mn + mp)): 'That adds the mobilities, as for intrinsic silicon with equal numbers of both carriers.'

  - stem: >-
      An n-type semiconductor strip, {w} wide and {t} thick, carries {I} along
      its length. A field of {B} normal to its broad face gives a Hall voltage
      of {V} across its width. With q = {q}, what is the electron concentration?
    const: { q: 1.602e-19 C }
    cases:
      607: { w: 4 mm, t: 0.3 mm, I: 12 mA, B: 0.45 T, V: 18 mV }
      608: { w: 6 mm, t: 0.5 mm, I: 25 mA, B: 0.35 T, V: 14 mV }
      609: { w: 3 mm, t: 0.2 mm, I: 8 mA, B: 0.55 T, V: 32 mV }
    work:
      Ia: I | A
      tm: t | m
      Vv: V | V
      answer: bare(Ia * B / (q * tm * Vv))
    choice: '{answer} per m³'
    explain: |
      For electrons drifting at speed v in a strip of width w and thickness t, V~H~ = Bvw and I = nqvwt. Dividing one by the other cancels v and w.
      I = {Ia}, t = {tm} and V~H~ = {Vv}
      n = IB / (qtV~H~) = {Ia} × {B} / ({q} × {tm} × {Vv}) = {answer} per m³
    wrong:
      bare(Ia * B / (q * w / 1000 * Vv)): 'That uses the width in place of the thickness.'
      bare(Ia * B / (q * t * Vv)): 'That leaves the thickness in millimeters.'
      bare(Ia * B / (q * w * Vv)): 'That uses the width in place of the thickness and leaves it in millimeters.'

  - stem: >-
      A type I superconductor has a critical temperature of {Tc} and a critical
      field of {B0} at absolute zero. What is the least applied field that
      destroys its superconductivity at {T}?
    cases:
      610: { Tc: 7.19 K, B0: 80.3 mT, T: 4.2 K }
      611: { Tc: 3.72 K, B0: 30.5 mT, T: 2.1 K }
      612: { Tc: 4.15 K, B0: 41.1 mT, T: 1.8 K }
    work:
      x: T / Tc | 5sf
      answer: B0 * (1 - x^2) | mT
    explain: |
      The critical field falls along a parabola, from its greatest value at absolute zero to nothing at T~c~.
      T / T~c~ = {T} / {Tc} = {x}
      B~c~ = B~0~(1 − (T / T~c~)²) = {B0} × (1 − {x}²) = {answer}
    wrong:
      B0 * (1 - x): 'That lets the critical field fall in a straight line.'
      B0 * (1 - x)^2: 'That squares the whole bracket instead of the temperature ratio.'
      B0 * x^2: 'That is the drop in the critical field, not what remains of it.'

  - id: 613
    stem: >-
      Silver conducts better than copper. A small amount of silver is dissolved
      in pure copper. What happens to the resistivity of the copper, and what is
      the main reason?
    answer: 'It rises, because electrons are scattered more often'
    explain: |
      Any dissolved atom disturbs the regular lattice and shortens the free path of the electrons, however well its own metal conducts.
      By Matthiessen's rule, this impurity term adds to the resistivity from thermal vibration.
    wrong:
      'It rises, because there are fewer free electrons': 'Silver and copper each give one free electron per atom.'
      'It falls, because electrons are scattered less often': 'Foreign atoms add scattering; they cannot remove it.'
      'It falls, because there are more free electrons': 'The number of free electrons is practically unchanged.'

  - id: 614
    stem: >-
      Pure silicon is warmed from 25 °C to 100 °C. What happens to its carrier
      concentration and to the mobility of its carriers?
    answer: 'Concentration rises and mobility falls'
    explain: |
      Heat lifts exponentially more electrons across the band gap, while stronger lattice vibration scatters each carrier more.
      The first effect is far larger, so the conductivity rises, unlike that of a metal.
    wrong:
      'Concentration rises and mobility rises': 'Carriers collide more often with a hotter lattice, which lowers their mobility.'
      'Concentration is steady and mobility falls': 'That describes a metal, whose electrons are already free.'
      'Concentration is steady and mobility rises': 'The gain in conductivity comes from new carriers, not from more mobile ones.'

  - id: 616
    stem: >-
      Gallium arsenide makes efficient light-emitting diodes, but silicon does
      not. Which property of gallium arsenide is the reason?
    answer: 'Its direct band gap'
    explain: |
      In gallium arsenide, an electron can drop across the gap with no change of momentum, giving its energy to one photon.
      In silicon the drop also needs a lattice vibration, so most recombination yields heat instead.
    wrong:
      'Its indirect band gap': 'Silicon has the indirect gap, which makes light emission unlikely.'
      'Its high electron mobility': 'That helps fast transistors but does not decide whether recombination gives light.'
      'Its high thermal conductivity': 'It conducts heat about a third as well as silicon.'

  - id: 617
    stem: >-
      A silicon carbide power device blocks the same voltage as a silicon one
      with a far thinner layer, and it leaks less when hot. Which property of
      silicon carbide explains both advantages?
    answer: 'A wider energy band gap'
    explain: |
      Freeing an electron takes about 3.3 eV in silicon carbide, against 1.1 eV in silicon.
      A much stronger field is needed to start an avalanche, and heat creates far fewer carriers.
    wrong:
      'A higher hole mobility': 'Its hole mobility is lower than that of silicon, and mobility does not block voltage.'
      'A higher intrinsic carrier density': 'Its intrinsic density is far lower, which is why it leaks less.'
      'A larger permittivity': 'Its permittivity is a little lower than that of silicon.'
