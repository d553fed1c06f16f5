skill: Bipolar transistors and biasing
problems:
  - stem: >-
      In the circuit shown, V~CC~ = {V}, R~1~ = {R1}, R~2~ = {R2}, R~C~ = {RC}
      and R~E~ = {RE}. The transistor has β = {b} and V~BE~ = {VB}. Allowing
      for the base current, what is V~CE~?
    figure: divider-bias
    const: { VB: 0.7 V }
    cases:
      301: { V: 15 V, R1: 68 kΩ, R2: 22 kΩ, RC: 2.7 kΩ, RE: 1.2 kΩ, b: 90 }
      302: { V: 18 V, R1: 82 kΩ, R2: 18 kΩ, RC: 4.7 kΩ, RE: 1.5 kΩ, b: 80 }
      303: { V: 12 V, R1: 100 kΩ, R2: 39 kΩ, RC: 3.3 kΩ, RE: 1.8 kΩ, b: 120 }
    work:
      Vt: V * R2 / (R1 + R2) | V | 6sf
      Rt: parallel(R1, R2) | kΩ | 5sf
      IB: (Vt - VB) / (Rt + (b + 1) * RE) | mA | 6sf
      IC: b * IB | mA | 6sf
      IE: (b + 1) * IB | mA | 6sf
      answer: V - IC * RC - IE * RE | V | 2dp
    explain: |
      Replace the base divider by its Thévenin equivalent, solve the base loop, and then solve the collector loop.
      V~Th~ = V~CC~R~2~ / (R~1~ + R~2~) = {V} × {R2} / ({R1} + {R2}) = {Vt}
      R~Th~ = R~1~R~2~ / (R~1~ + R~2~) = {R1} × {R2} / ({R1} + {R2}) = {Rt}
      I~B~ = (V~Th~ − V~BE~) / (R~Th~ + (β + 1)R~E~) = ({Vt} − {VB}) / ({Rt} + ({b} + 1) × {RE}) = {IB}
      I~C~ = βI~B~ = {b} × {IB} = {IC}
      I~E~ = (β + 1)I~B~ = ({b} + 1) × {IB} = {IE}
      V~CE~ = V~CC~ − I~C~R~C~ − I~E~R~E~ = {V} − {IC} × {RC} − {IE} × {RE} = {answer}
    wrong:
      V - (Vt - VB) / RE * (RC + RE): 'That neglects the base current, which pulls the divider voltage down.'
      V - IC * RC: 'That is the voltage from collector to ground, which includes the drop across R~E~.'
      V - Vt / (Rt + (b + 1) * RE) * (b * RC + (b + 1) * RE): 'That leaves V~BE~ out of the base loop.'

  - stem: >-
      An npn transistor has its emitter grounded, {RC} from its collector to a
      {V} supply, and {RB} from its collector to its base. With β = {b} and
      V~BE~ = {VB}, what is the collector current?
    const: { VB: 0.7 V }
    cases:
      304: { RC: 3.3 kΩ, V: 12 V, RB: 470 kΩ, b: 110 }
      305: { RC: 2.2 kΩ, V: 15 V, RB: 270 kΩ, b: 80 }
      306: { RC: 1.8 kΩ, V: 10 V, RB: 330 kΩ, b: 150 }
    work:
      IB: (V - VB) / (RB + (b + 1) * RC) | mA | 5sf
      answer: b * IB | mA
    explain: |
      With collector feedback, the base loop passes through R~C~, which carries both the collector and the base current.
      I~B~ = (V~CC~ − V~BE~) / (R~B~ + (β + 1)R~C~) = ({V} − {VB}) / ({RB} + ({b} + 1) × {RC}) = {IB}
      I~C~ = βI~B~ = {b} × {IB} = {answer}
    wrong:
      b * (V - VB) / RB: 'That is fixed bias, with the base resistor returned to the supply instead of the collector.'
      b * V / (RB + (b + 1) * RC): 'That leaves V~BE~ out of the base loop.'
      V / RC: 'That puts the whole supply across the collector resistor, but this circuit cannot saturate.'

  - stem: >-
      A {Vi} logic output drives a grounded-emitter npn transistor that
      switches a {V}, {R} relay coil. The base current must be {k} times that
      which just saturates it. With β = {b}, V~BE~ = {VB} and negligible
      V~CE(sat)~, what base resistor is needed?
    const: { VB: 0.7 V }
    cases:
      307: { Vi: 5 V, V: 12 V, R: 170 Ω, k: 4, b: 80 }
      308: { Vi: 3.3 V, V: 12 V, R: 275 Ω, k: 3, b: 100 }
      309: { Vi: 5 V, V: 24 V, R: 650 Ω, k: 3, b: 70 }
    work:
      ICa: V / R | A | 5sf
      IC: ICa | mA | 5sf
      IB: k * IC / b | mA | 5sf
      answer: (Vi - VB) / IB | kΩ
    explain: |
      The coil fixes the saturated collector current, and extra base current keeps the switch fully on when β varies.
      I~C~ = V~CC~ / R = {V} / {R} = {ICa} = {IC}
      I~B~ = kI~C~ / β = {k} × {IC} / {b} = {IB}
      R~B~ = (V~in~ − V~BE~) / I~B~ = ({Vi} − {VB}) / {IB} = {answer}
    wrong:
      (Vi - VB) * b / IC: 'That just reaches saturation, without the overdrive factor of {k}.'
      Vi / IB: 'That leaves out the base-emitter drop.'
      (V - VB) / IB: 'That drives the base from the {V} coil supply instead of the logic output.'

  - stem: >-
      A hot transistor in the active region has α = {a} and a collector-base
      leakage I~CBO~ of {IL}. What is its collector current when the base
      current is {IB}?
    cases:
      310: { a: 0.985, IL: 4 μA, IB: 30 μA }
      311: { a: 0.991, IL: 6 μA, IB: 25 μA }
      312: { a: 0.978, IL: 9 μA, IB: 60 μA }
    work:
      b: a / (1 - a) | 5sf
      I: b * IB + (b + 1) * IL | μA
      answer: I | mA
    explain: |
      With the base current fixed, the leakage crosses the emitter junction and is amplified like extra base current.
      β = α / (1 − α) = {a} / (1 − {a}) = {b}
      I~C~ = βI~B~ + (β + 1)I~CBO~ = {b} × {IB} + ({b} + 1) × {IL} = {I} = {answer}
    wrong:
      b * IB + IL: 'That adds the leakage without multiplying it by β + 1.'
      (b + 1) * IL: 'That is I~CEO~, the collector current with the base open.'
      b * IB - (b + 1) * IL: 'That subtracts the amplified leakage, which flows the same way as the collector current.'

  - id: 313
    stem: >-
      Measured from ground, a silicon npn transistor has 2.0 V on its emitter,
      2.75 V on its base and 2.1 V on its collector. In which region is it
      working?
    answer: 'Saturation'
    explain: |
      The region follows from the bias of the two junctions.
      The base is 0.75 V above the emitter and 0.65 V above the collector, so both are forward biased and V~CE~ is just 0.1 V.
    wrong:
      'Forward active': 'That needs a collector junction that is not conducting, but here it is forward biased by 0.65 V.'
      'Cutoff': 'That needs both junctions off, but V~BE~ is 0.75 V.'
      'Reverse active': 'That needs the emitter junction to be reverse biased.'

  - id: 314
    stem: >-
      A stiff divider holds the base voltage of an npn amplifier, which has a
      resistor in its emitter lead. When warming makes the collector current
      start to rise, how does this resistor oppose the change?
    answer: 'Its drop grows and reduces the base-emitter voltage'
    explain: |
      More current lifts the emitter voltage while the divider keeps the base where it was.
      V~BE~ falls and turns the transistor down, which is negative feedback at DC.
    wrong:
      'Its resistance grows as the current warms it': 'The action needs no change of resistance; it works with an ideal resistor.'
      'Its drop grows and raises the base current': 'More base current would raise the collector current further.'
      'It diverts the extra current around the transistor': 'It is in series with the emitter, so it diverts nothing.'

  - id: 315
    stem: >-
      A single npn switch is replaced by a Darlington pair of similar
      transistors, so that it needs far less base current. What is the price of
      this change?
    answer: 'A larger on-state voltage drop'
    explain: |
      The collector of the output transistor stays above its own base by the V~CE~ of the driver, so it cannot saturate.
      The pair drops roughly 0.9 V or more, against about 0.2 V for one saturated transistor.
    wrong:
      'A lower input resistance at the base': 'The multiplied current gain raises the input resistance.'
      'A need for negative base drive': 'Both transistors are npn, so positive drive still turns them on.'
      'An inverted switching action': 'The driver is an emitter follower and adds no inversion.'
