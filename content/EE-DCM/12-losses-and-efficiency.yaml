skill: Losses and efficiency
problems:
  - stem: >-
      A shunt generator delivers {IL} at {V}. Its armature circuit has {Ra} and
      its field circuit {Rf}. Core, friction and windage losses total {Pr}. What
      horsepower must the engine supply?
    cases:
      1201: { IL: 100 A, V: 250 V, Ra: 0.11 Ω, Rf: 62.5 Ω, Pr: 1350 W }
      1202: { IL: 60 A, V: 120 V, Ra: 0.12 Ω, Rf: 48 Ω, Pr: 560 W }
      1203: { IL: 160 A, V: 240 V, Ra: 0.06 Ω, Rf: 50 Ω, Pr: 1900 W }
    work:
      If: V / Rf | A
      Pa: (IL + If)^2 * Ra | W | 5sf
      Pi: V * IL + V * If + Pa + Pr | W | 6sf
      answer: Pi | hp
    explain: |
      The engine supplies the output and every loss.
      I~f~ = V / R~f~ = {V} / {Rf} = {If}
      P~a~ = (I~L~ + I~f~)^2^R~a~ = ({IL} + {If})^2^ × {Ra} = {Pa}
      P~in~ = VI~L~ + VI~f~ + P~a~ + P~rot~ = {V} × {IL} + {V} × {If} + {Pa} + {Pr} = {Pi}
      In horsepower: {Pi} / (746 W/hp) = {answer}
    wrong:
      Pi - V * If: 'That leaves out the loss in the field circuit.'
      Pi - Pr: 'That is the power generated in the armature, without the rotational losses.'
      V * IL: 'That is the output alone, with no losses.'

  - stem: >-
      A {Po}, {V} shunt generator is {eff} efficient at full load. Its armature
      circuit has {Ra}. Taking the armature current as equal to the load
      current, at what current is its efficiency greatest?
    cases:
      1204: { Po: 25 kW, V: 240 V, eff: 89%, Ra: 0.16 Ω }
      1205: { Po: 10 kW, V: 120 V, eff: 86%, Ra: 0.14 Ω }
      1206: { Po: 100 kW, V: 440 V, eff: 92%, Ra: 0.095 Ω }
    work:
      Pw: Po | W
      I: Pw / V | A | 6sf
      Pl: Pw / eff - Pw | W | 6sf
      Pc: Pl - I^2 * Ra | W | 6sf
      answer: sqrt(Pc / Ra) | A
    explain: |
      Efficiency peaks where the armature copper loss equals the constant losses.
      I~FL~ = P / V = {Pw} / {V} = {I}
      Full-load losses = P / η − P = {Pw} / {eff} − {Pw} = {Pl}
      P~const~ = losses − I~FL~^2^R~a~ = {Pl} − {I}^2^ × {Ra} = {Pc}
      I = √(P~const~ / R~a~) = √({Pc} / {Ra}) = {answer}
    wrong:
      sqrt(Pl / Ra): 'That treats all the full-load losses as constant.'
      sqrt((Pw * (1 - eff) - I^2 * Ra) / Ra): 'That finds the losses as if {Po} were the input.'
      I: 'That is the full-load current, at which the copper loss already exceeds the constant losses.'

  - stem: >-
      A {V} long-shunt compound motor takes {IL}, of which {If} goes to the shunt
      field. The armature and series field total {R}, and the total brush drop
      is {Vb}. Rotational and stray losses come to {Pr}. What is its efficiency?
    const: { Vb: 2 V }
    cases:
      1210: { V: 230 V, IL: 40 A, If: 1.5 A, R: 0.36 Ω, Pr: 480 W }
      1211: { V: 120 V, IL: 38 A, If: 1.8 A, R: 0.22 Ω, Pr: 270 W }
      1212: { V: 440 V, IL: 58 A, If: 1.6 A, R: 0.42 Ω, Pr: 1050 W }
    work:
      Ia: IL - If | A
      E: V - Ia * R - Vb | V | 6sf
      Po: E * Ia - Pr | W | 6sf
      answer: Po / (V * IL) | %
    explain: |
      The output is the converted power less the rotational and stray losses. The input includes the shunt field.
      I~a~ = I~L~ − I~f~ = {IL} − {If} = {Ia}
      E = V − I~a~R − V~brush~ = {V} − {Ia} × {R} − {Vb} = {E}
      P~out~ = EI~a~ − P~rot~ = {E} × {Ia} − {Pr} = {Po}
      η = P~out~ / (VI~L~) = {Po} / ({V} × {IL}) = {answer}
    wrong:
      E * Ia / (V * IL): 'That leaves out the rotational and stray losses.'
      Po / (V * Ia): 'That leaves the shunt field out of the input.'
      (V * Ia - Pr) / (V * IL): 'That leaves out the copper and brush losses of the armature circuit.'

  - id: 1213
    stem: >-
      The armature current of a shunt motor doubles, while its speed and flux
      hardly change. Which of its losses roughly doubles?
    answer: 'The brush contact loss'
    explain: |
      The voltage drop at carbon brushes stays near 2 V in all over a wide range of current.
      Their loss, V~brush~I~a~, is therefore proportional to the current rather than to its square.
    wrong:
      'The armature copper loss': 'It varies as the square of the current, so it becomes four times as large.'
      'The hysteresis loss': 'It depends on flux and speed, which have hardly changed.'
      'The shunt field loss': 'The supply voltage and the field resistance fix it.'
