skill: Open-delta and high-leg banks
problems:
  - stem: >-
      A delta-delta bank has three single-phase transformers of {S} each. One
      burns out and is removed. What balanced three-phase load can the other
      two carry without an overload?
    cases:
      701: { S: 25 kVA }
      702: { S: 37.5 kVA }
      703: { S: 167 kVA }
    work:
      answer: sqrt(3) * S | kVA | 0dp
    explain: |
      In open delta, each winding carries the full line current. The pair can deliver 86.6% of its two nameplates, or 57.7% of the original bank.
      S = √3 × rating of one unit = √3 × {S} = {answer}
    wrong:
      2 * S: 'That adds the two nameplates, which would overload each unit by about 15%.'
      0.866 * 3 * S: 'That takes 86.6% of all three units instead of the two that remain.'
      0.577 * 2 * S: 'That takes 57.7% of the two that remain instead of all three units.'

  - id: 704
    stem: >-
      One transformer is disconnected and taken out of a 240 V delta-delta
      bank. All three primary lines stay live. With no load, what do you
      measure between the three pairs of secondary lines?
    answer: '240 V, 240 V and 240 V'
    explain: |
      The three voltages around a delta add up to zero, so any two of them produce the third.
      The open side still shows full voltage. This is why two transformers can keep three-phase motors running.
    wrong:
      '240 V, 240 V and 0 V': 'The two remaining windings, in series, still span the open side.'
      '240 V, 240 V and 480 V': 'That adds the two winding voltages as if they were in phase.'
      '139 V, 139 V and 139 V': 'It is the kVA capacity that falls to 57.7%, not the voltage.'

  - id: 705
    stem: >-
      A rural line has just two phase wires of a three-phase system, and the
      neutral. Two transformers are connected to it as shown. What does this
      bank supply on lines a, b and c?
    figure: two-tank-bank
    answer: 'Three-phase power from an open delta'
    explain: |
      This is the open-wye, open-delta bank. The two primaries get line-to-neutral voltages that are 120° apart.
      Their secondaries form two sides of a delta, and the third voltage appears from a to c.
    wrong:
      'Three-phase power from a closed delta': 'A closed delta needs a third winding between a and c.'
      'Single-phase power, with b as the midpoint': 'That would need both primaries on the same phase.'
      'Two-phase power, with the phases 90° apart': 'Phases of a three-phase line are 120° apart; 90° needs a Scott connection.'

  - id: 709
    stem: >-
      In a four-wire delta panel, busbars A and C read 120 V to the neutral,
      and busbar B reads 208 V. Which of these loads must be kept off busbar B?
    answer: 'A 120 V lighting circuit that uses the neutral'
    explain: |
      Busbar B is the high leg. It is high only when measured to the neutral or to ground.
      Between any two busbars there is still 240 V, so loads with no neutral work normally on it.
    wrong:
      'A 240 V water heater across two busbars': 'It gets 240 V from any pair of busbars, including B.'
      'A 240 V three-phase pump with no neutral wire': 'A three-phase motor needs all three busbars.'
      'A 240 V to 120 V transformer across two busbars': 'Its primary gets the normal 240 V, so its output is the normal 120 V.'

  - id: 710
    stem: >-
      A pole has a four-wire delta bank of one 75 kVA transformer and two
      25 kVA transformers. Why is one unit larger than the others?
    answer: 'It also feeds the single-phase loads from its center tap'
    explain: |
      All three units share the three-phase motor load.
      The center-tapped unit, called the lighting transformer, carries most of the single-phase load as well.
    wrong:
      'It has to produce the higher voltage of the high leg': 'All three secondaries give the same voltage; the high leg comes from where the neutral is tapped.'
      'It supplies the starting current of the three-phase motors': 'Starting current is three-phase, so all the units share it.'
      'It stands by to replace either of the smaller units': 'All three are connected and carry load all the time.'

  - stem: >-
      An open-delta bank feeds {S3} of balanced three-phase load. One of its two
      transformers also feeds {S1} of single-phase load. Adding the kVA
      directly, what load does this transformer carry?
    cases:
      711: { S3: 25 kVA, S1: 18 kVA }
      712: { S3: 35 kVA, S1: 27 kVA }
      713: { S3: 55 kVA, S1: 38 kVA }
    work:
      Se: S3 / sqrt(3) | kVA
      answer: Se + S1 | kVA | 1dp
    explain: |
      Each unit of an open delta carries the three-phase load divided by √3, which is more than half of it.
      Three-phase share = {S3} ÷ √3 = {Se}
      Total = {Se} + {S1} = {answer}
    wrong:
      S3 / 2 + S1: 'That gives each unit half of the three-phase load instead of 57.7%.'
      S3 / 3 + S1: 'That uses one third of the three-phase load, the share in a closed delta.'
      (S3 + S1) / sqrt(3): 'That divides the single-phase load by √3 too, but this unit carries all of it.'
