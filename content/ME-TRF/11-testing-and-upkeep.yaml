skill: Transformer testing and upkeep
problems:
  - id: 1101
    stem: >-
      A transformer is locked out and tested dead, with all its cables and
      neutral bonds removed. An insulation tester reads 2,000 MΩ from H1 to the
      tank, 2,000 MΩ from H1 to X1, and zero from X1 to the tank. What is the
      fault?
    answer: 'The low-voltage winding is grounded'
    explain: |
      H marks the high-voltage winding and X the low-voltage winding.
      With the neutral bond off, each should read very high to the tank and to the other. Zero shows where the insulation has failed.
    wrong:
      'The high-voltage winding is grounded': 'H1 reads 2,000 MΩ to the tank, which is sound.'
      'The low-voltage winding is open': 'An open winding is found by a continuity test from X1 to X2.'
      'The high-voltage winding is open': 'A high reading to the tank is normal and says nothing about continuity.'

  - id: 1102
    stem: >-
      You suspect that a few neighboring turns in one transformer winding are
      shorted together. The winding does not touch the core. Which test is most
      likely to show the fault?
    answer: 'A no-load voltage-ratio test'
    explain: |
      Shorted turns change the voltage ratio and make the exciting current jump. A turns-ratio tester shows both.
      The winding is still continuous and still insulated from ground, so simpler tests pass it.
    wrong:
      'An insulation test from winding to core': 'That checks the insulation to ground, not between turns.'
      'A continuity test with a buzzer': 'The buzzer sounds whether or not a few turns are shorted.'
      'An insulation test between windings': 'The fault lies within one winding, so this test cannot see it.'

  - stem: >-
      To check a rewound {VH} to {VX} single-phase transformer, you apply {V1}
      to its high-voltage winding on the rated tap. The open secondary reads
      {V2}. Find the ratio of high voltage to low voltage. What is its error,
      as a percent of the nameplate ratio?
    cases:
      1103: { VH: 2400 V, VX: 240 V, V1: 220 V, V2: 21.2 V }
      1104: { VH: 480 V, VX: 120 V, V1: 230 V, V2: 55.0 V }
      1105: { VH: 4800 V, VX: 240 V, V1: 228 V, V2: 11.0 V }
    work:
      a: VH / VX
      m: V1 / V2 | 5sf
      answer: (m - a) / a | % | 2dp
    explain: |
      At no load, the voltage ratio equals the turns ratio. A correctly wound unit is normally within 0.5% of its nameplate.
      Nameplate ratio = {VH} ÷ {VX} = {a}
      Measured ratio = {V1} ÷ {V2} = {m}
      Error = ({m} − {a}) ÷ {a} × 100 = {answer}
    wrong:
      (m - a) / m: 'That divides by the measured ratio instead of the nameplate ratio.'
      (m - a) / 100: 'That is the difference between the two ratios, read as a percent.'
      bare(V1 / a - V2): 'That is the missing secondary voltage in volts, read as a percent.'

  - id: 1106
    stem: >-
      Oil from an outdoor transformer broke down at 35 kV in last year's test.
      After the rainy season, it breaks down at 16 kV in the same tester. What
      should be done with the oil?
    answer: 'Filter it and dry it under vacuum'
    explain: |
      A higher breakdown voltage means better oil. Very little water or dirt is enough to lower it sharply.
      Filtering and vacuum drying restore the oil. The place where the water got in must also be found and sealed.
    wrong:
      'Top it up with some new, dry oil': 'The water already in the tank would stay there.'
      'Keep it in use and retest it next year': 'The oil has lost over half of its strength and could let the windings flash over before then.'
      'Mix in an additive that slows aging': 'An inhibitor slows oxidation, but it takes no water or dirt out of the oil.'

  - id: 1107
    stem: >-
      The three secondary lines of a transformer carry equal currents. A thermal
      camera shows the cable lug on one bushing at 105 °C, and the other two at
      55 °C. The cable gets cooler away from that lug. What is the likely cause?
    answer: 'A loose or corroded joint at the lug'
    explain: |
      Heat is I²R. With equal currents, the hotter terminal must have more resistance.
      Isolate the unit, lock it out and test for voltage. Then clean the joint and tighten it to the specified torque.
    wrong:
      'Too much load on that one phase': 'The three currents are equal, so the loads are balanced.'
      'Too small a cable on that one phase': 'A small cable would be hot along its whole length.'
      'A blocked radiator on that side of the tank': 'Poor cooling heats the whole tank, not a single lug.'

  - id: 1108
    stem: >-
      During an outage, a homeowner connects a 230 V generator to his panel and
      leaves the main breaker closed. The pole transformer is still connected
      to its dead 7,620 V line. What can reach a worker on that line?
    answer: 'Thousands of volts, at a deadly current'
    explain: |
      A transformer works in both directions. Fed from its secondary, it steps the voltage up to about the full primary value.
      This backfeed can kill line workers. A generator must be connected through a transfer switch.
    wrong:
      'Thousands of volts, at a harmless current': 'Even a 2 kW generator can supply about 0.25 A at 7,620 V, which can kill.'
      'About 230 V, the same as at the generator': 'The turns ratio applies in reverse and raises the voltage.'
      'No voltage, since power passes one way': 'Either winding can act as the primary.'

  - id: 1109
    stem: >-
      A leaking transformer built in 1970 has "Askarel" on its nameplate as the
      cooling liquid. Why must you keep people away and call a hazardous-waste
      handler?
    answer: 'The liquid contains toxic PCBs'
    explain: |
      Askarels are fire-resistant liquids made with polychlorinated biphenyls (PCBs), which can cause cancer and last for decades in soil.
      Do not touch, burn, reuse or dump the liquid.
    wrong:
      'The liquid catches fire very easily': 'Askarel was chosen because it resists fire.'
      'The liquid is a strong acid': 'An acid would conduct and would attack the windings.'
      'The liquid contains mercury': 'Mercury is a conductor and has no place in an insulating liquid.'

  - id: 1110
    stem: >-
      A healthy dry-type transformer is bolted hard to a floor slab and joined
      to rigid conduit. Its hum is heard in the offices below, even at no load.
      Which change reduces this noise?
    answer: 'Fit rubber pads and flexible conduit'
    explain: |
      The core vibrates whenever it is magnetized, with or without load.
      Solid mounts and rigid conduit pass this vibration into the building. Pads and short flexible connections break the path.
    wrong:
      'Pack the air vents with acoustic foam': 'That overheats the unit, and the vibration still passes through the slab.'
      'Balance the load among the three phases': 'The hum is there at no load, so the load is not its cause.'
      'Brace the case firmly against the wall': 'That gives the vibration one more path into the building.'
