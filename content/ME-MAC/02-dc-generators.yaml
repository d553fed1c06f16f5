skill: DC generators
problems:
  - stem: >-
      A self-excited shunt generator delivers {P} to its load at {V}. Its field
      circuit measures {Rf}. What current flows in the armature?
    cases:
      201: { P: 5 kW, V: 120 V, Rf: 55 Ω }
      202: { P: 10 kW, V: 230 V, Rf: 110 Ω }
      203: { P: 7.5 kW, V: 220 V, Rf: 125 Ω }
    work:
      Pw: P | W
      IL: Pw / V | A | 2dp
      If: V / Rf | A | 2dp
      answer: IL + If | A | 2dp
    explain: |
      The armature is the source, so it feeds both the load and its own shunt field.
      I~load~ = P ÷ V = {Pw} ÷ {V} = {IL}
      I~field~ = V ÷ R = {V} ÷ {Rf} = {If}
      I~armature~ = I~load~ + I~field~ = {IL} + {If} = {answer}
    wrong:
      IL - If: 'That subtracts the field current, which is the rule for a motor.'
      IL: 'That is the load current; the armature feeds the field too.'
      If: 'That is the field current alone.'

  - stem: >-
      A separately excited DC generator generates {E} while it delivers {I}. Its
      armature resistance is {Ra}. The brushes drop another {Vb} in all. What is
      the voltage at its terminals?
    const: { Vb: 2 V }
    cases:
      204: { E: 56 V, I: 40 A, Ra: 0.12 Ω }
      205: { E: 80 V, I: 45 A, Ra: 0.14 Ω }
      206: { E: 33 V, I: 35 A, Ra: 0.08 Ω }
    work:
      Va: I * Ra | V
      answer: E - Va - Vb | V
    explain: |
      Part of the generated voltage is lost inside the machine, in the armature and at the brushes.
      Armature drop = I × R = {I} × {Ra} = {Va}
      V = E − armature drop − brush drop = {E} − {Va} − {Vb} = {answer}
    wrong:
      E + Va + Vb: 'That adds the drops, as for a motor; a loaded generator gives less than it generates.'
      E - Va: 'That leaves out the drop at the brushes.'
      E - Vb: 'That leaves out the drop in the armature resistance.'

  - stem: >-
      The field winding of a {V} shunt generator measures {Rf}. To hold rated
      voltage, the field current must be {If}. To what resistance must the field
      rheostat be set?
    cases:
      207: { V: 240 V, Rf: 110 Ω, If: 1.6 A }
      208: { V: 125 V, Rf: 36 Ω, If: 2.5 A }
      209: { V: 120 V, Rf: 58 Ω, If: 1.5 A }
    work:
      Rt: V / If | Ω
      answer: Rt - Rf | Ω
    explain: |
      The rheostat and the field winding are in series across the generator terminals.
      R~total~ = V ÷ I = {V} ÷ {If} = {Rt}
      R~rheostat~ = R~total~ − R~field~ = {Rt} − {Rf} = {answer}
    wrong:
      Rt: 'That is the whole field circuit; the winding already gives {Rf} of it.'
      Rt + Rf: 'That adds the winding resistance instead of subtracting it.'
      bare(V - If * Rf): 'That is the number of volts across the rheostat; divide it by the field current.'

  - id: 210
    stem: >-
      The DC generator shown has a fine-wire field, F1 to F2, and a heavy-wire
      field, S1 to S2. What is this connection called?
    figure: generator-with-two-fields
    answer: 'Short-shunt compound'
    explain: |
      A machine with both a shunt field and a series field is compound.
      It is short-shunt when the shunt field is across the armature alone, as here.
    wrong:
      'Long-shunt compound': 'A long shunt is across the armature and the series field together, so F1 would join S2.'
      'Separately excited': 'That needs an outside source for the field; here the armature feeds both fields.'
      'Series with a diverter': 'A diverter is a low resistance across the series field, not a winding across the armature.'

  - id: 211
    stem: >-
      After long storage, a shunt generator gives 0 V at rated speed, even with
      its field circuit open. Its windings, brushes and connections are good.
      What will make it build up again?
    answer: 'Feeding the field briefly from a DC source'
    explain: |
      A self-excited generator starts from the few volts that its residual magnetism gives. A reading of zero shows that this magnetism is gone.
      A short pulse of DC in the field restores it. This is called flashing the field.
    wrong:
      'Feeding the field briefly from an AC source': 'Alternating current tends to remove magnetism from the poles.'
      'Swapping the two leads of the shunt field': 'That helps when there is a residual voltage and the field opposes it; here there is none.'
      'Adding resistance with the field rheostat': 'More resistance makes building up harder and restores no magnetism.'

  - id: 212
    stem: >-
      A DC generator feeds a workshop through a long feeder. With no regulator,
      the voltage at the workshop must stay steady from no load to full load.
      Which type of generator suits this?
    answer: 'Overcompounded'
    explain: |
      The voltage lost in the feeder grows with the load.
      An overcompounded generator has a strong series field, so its own voltage rises with load and makes up that loss.
    wrong:
      'Flat-compounded': 'That holds the voltage at the generator, so the far end still sags.'
      'Undercompounded': 'Its voltage falls with load, which adds to the feeder drop.'
      'Shunt-wound': 'It has no series field, so its voltage falls as load is added.'

  - id: 213
    stem: >-
      A healthy series-wound DC generator turns at rated speed with no load
      connected. What does a voltmeter across its terminals show?
    answer: 'A small part of rated voltage'
    explain: |
      In a series generator, the load current is also the field current.
      With no load there is no field current, so just the residual magnetism generates a voltage.
    wrong:
      'Almost exactly rated voltage': 'A shunt generator does that, because its field circuit is closed without a load.'
      'A little above rated voltage': 'There is no armature drop, but there is also no field current.'
      'Several times rated voltage': 'It is the speed of a series motor that runs away at no load.'

  - id: 214
    stem: >-
      A small engine drives a DC generator at constant speed. When more lamps are
      switched on, the engine has to work harder. What holds the shaft back?
    answer: 'Magnetic force on the armature conductors'
    explain: |
      The armature conductors carry the load current through the field, so a force acts on them, as in a motor.
      This counter torque opposes the rotation and grows with the current.
    wrong:
      'Greater friction between brushes and commutator': 'The springs and the speed are unchanged, so brush friction hardly changes.'
      'Greater eddy currents in the armature core': 'Core loss depends on speed and flux, which stay about the same.'
      'The higher total resistance of the lamp circuit': 'More lamps in parallel give a lower resistance and a larger current.'

  - id: 215
    stem: >-
      A DC generator runs at constant speed. Under load, its voltage falls more
      when it is self-excited as a shunt machine than when it is separately
      excited. Why?
    answer: 'Its field current falls as its voltage falls'
    explain: |
      Load causes a voltage drop in the armature with either connection.
      A shunt field is fed from that lower voltage, so the flux weakens and the voltage falls further.
    wrong:
      'Its armature resistance becomes much higher': 'It is the same armature with either connection.'
      'Its field has to carry the whole load current': 'That describes a series field; a shunt field is in parallel with the load.'
      'Its residual magnetism reverses under load': 'The field current keeps its direction, so the poles keep their polarity.'
