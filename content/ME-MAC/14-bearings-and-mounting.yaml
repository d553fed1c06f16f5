skill: Bearings and mounting
problems:
  - id: 1401
    stem: >-
      A helper pumps the correct grease into a good motor ball bearing until the
      housing is packed full. He leaves the drain plug in. What is the likely
      result?
    answer: 'The bearing runs hotter and fails sooner'
    explain: |
      The balls churn the extra grease, and this makes heat. Grease can also be forced into the winding.
      Add just the amount that the maker gives, and let the excess escape through the drain.
    wrong:
      'The bearing runs cooler and lasts longer': 'Grease does not circulate to carry heat away, as oil can.'
      'The bearing runs hotter but lasts longer': 'The heat breaks the grease down and shortens the life of the bearing.'
      'The bearing runs cooler but fails sooner': 'The extra grease adds drag, and drag makes heat.'

  - id: 1402
    stem: >-
      To stop a squeal, a mechanic tightens the V-belts of a motor far beyond the
      recommended tension. Which part of the motor is likely to fail first?
    answer: 'The bearing at the pulley end'
    explain: |
      Belt tension pulls the shaft sideways, and the bearing nearest the pulley takes most of that force.
      Belts should be just tight enough not to slip at peak load.
    wrong:
      'The bearing at the fan end': 'It is far from the pulley and takes a much smaller force.'
      'The key in the pulley hub': 'The key carries torque, which is set by the load and not by belt tension.'
      'The end rings of the rotor': 'They are stressed by heavy starts, not by a side pull on the shaft.'

  - id: 1403
    stem: >-
      An uncoupled motor vibrates strongly. The vibration disappears the instant
      that power is cut, while the rotor is still near full speed. What kind of
      fault does this point to?
    answer: 'An uneven magnetic pull'
    explain: |
      Magnetic forces die away when the power is cut, but mechanical forces last as long as the rotor spins.
      Look for unbalanced voltage, a winding or rotor bar fault, or an uneven air gap.
    wrong:
      'A rotor that is out of balance': 'That vibration fades slowly as the speed falls.'
      'A pitted ball bearing': 'A bad bearing keeps rumbling while the motor coasts.'
      'A broken fan blade': 'The fan would stay unbalanced with the power off.'

  - id: 1404
    stem: >-
      Before a motor is bolted to its steel base, three feet sit flat and the fourth
      has a 0.5 mm gap under it. What should be done?
    answer: 'Fill the gap with flat metal shims'
    explain: |
      This is called a soft foot. Pulling it down with the bolt twists the frame.
      A twisted frame strains the bearings and upsets the air gap, so shim the foot before aligning the shaft.
    wrong:
      'Pull the foot down with its bolt': 'That closes the gap by bending the motor frame.'
      'Put a rubber pad under that foot': 'Rubber gives way under the bolt, so the foot is still not supported.'
      'Leave that bolt a little loose': 'The motor could then shake and shift out of line.'

  - id: 1405
    stem: >-
      A replacement motor ran smoothly on the bench, and its pump ran smoothly with
      the old motor. Coupled together, they vibrate, and the rubber insert of the
      coupling wears out in weeks. What should be checked first?
    answer: 'The alignment of the two shafts'
    explain: |
      Shafts that are offset or at an angle flex the coupling in every turn and load the bearings of both machines.
      A flexible coupling forgives just a small error, so align the shafts whenever a motor is changed.
    wrong:
      'The balance of the motor rotor': 'An unbalanced rotor would have vibrated on the bench too.'
      'The balance of the impeller': 'The same impeller ran smoothly with the old motor.'
      'The grease in the motor bearings': 'Poor greasing harms the bearings, but does not wear out a coupling.'

  - id: 1406
    stem: >-
      A large horizontal motor has sleeve bearings. When new, its air gap measured
      1.0 mm all around. It now measures 1.3 mm at the top and 0.7 mm at the bottom,
      in any position of the rotor. What is the cause?
    answer: 'The bearings have worn down'
    explain: |
      As sleeve bearings wear, the weight of the rotor lowers the shaft.
      The gap closes at the bottom and opens at the top. Renew the bearings before the rotor rubs the stator.
    wrong:
      'The shaft has been bent': 'The narrow side of the gap would move around as the rotor is turned.'
      'The rotor has swollen with heat': 'That would narrow the gap all around.'
      'The oil level is too high': 'Extra oil leaks out, but it does not lower the shaft.'

  - id: 1407
    stem: >-
      You are pressing a new ball bearing onto a motor shaft, where it is a tight
      fit. Where should the pressing force be applied?
    answer: 'Evenly around the inner ring'
    explain: |
      Press on the ring that has the tight fit, using a sleeve that touches it all around.
      Force that passes through the balls dents their tracks, and the bearing soon becomes noisy.
    wrong:
      'Evenly around the outer ring': 'The force would pass through the balls to reach the tight inner ring.'
      'At one spot on the inner ring': 'That tilts the bearing and scores the shaft.'
      'At one spot on the outer ring': 'That tilts the bearing and also dents the ball tracks.'
