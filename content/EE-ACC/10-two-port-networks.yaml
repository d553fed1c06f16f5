skill: Two-port networks
problems:
  - stem: >-
      The T network shown has R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}. What is
      its transmission parameter B?
    figure: tee-network
    cases:
      1001: { R1: 12 Ω, R2: 20 Ω, R3: 30 Ω }
      1002: { R1: 25 Ω, R2: 40 Ω, R3: 10 Ω }
      1003: { R1: 18 Ω, R2: 30 Ω, R3: 60 Ω }
    work:
      Zi: R1 + parallel(R2, R3) | Ω
      D: (R2 + R3) / R3 | 5sf
      answer: Zi * D | Ω
    explain: |
      B is the input voltage per ampere flowing out through a short circuit at port 2.
      V~1~/I~1~ = R~1~ + R~2~R~3~ / (R~2~ + R~3~) = {R1} + {R2} × {R3} / ({R2} + {R3}) = {Zi}
      I~1~/I~2~ = (R~2~ + R~3~) / R~3~ = ({R2} + {R3}) / {R3} = {D}
      B = V~1~/I~2~ = {Zi} × {D} = {answer}
    wrong:
      R1 + R2: 'That adds the series arms and ignores the current diverted through R~3~.'
      Zi: 'That is V~1~ per ampere of input current, the parameter h~11~.'
      R3: 'That is the open-circuit transfer impedance z~21~.'

  - stem: >-
      The π network shown has R~A~ = {RA}, R~B~ = {RB} and R~C~ = {RC}. What is
      its open-circuit transfer impedance z~21~?
    figure: pi-network
    cases:
      1004: { RA: 20 Ω, RB: 35 Ω, RC: 50 Ω }
      1005: { RA: 47 Ω, RB: 22 Ω, RC: 33 Ω }
      1006: { RA: 150 Ω, RB: 100 Ω, RC: 220 Ω }
    work:
      r: RA / (RA + RB + RC) | 5sf
      answer: r * RC | Ω
    explain: |
      The parameter z~21~ is V~2~/I~1~ with port 2 open. The input current divides between R~A~ and the path through R~B~ and R~C~.
      I~C~/I~1~ = R~A~ / (R~A~ + R~B~ + R~C~) = {RA} / ({RA} + {RB} + {RC}) = {r}
      z~21~ = (I~C~/I~1~)R~C~ = {r} × {RC} = {answer}
    wrong:
      parallel(RA, RB + RC): 'That is z~11~, which uses the voltage at port 1.'
      parallel(RC, RA + RB): 'That is z~22~, the impedance seen at port 2 with port 1 open.'
      (1 - r) * RC: 'That inverts the current divider, sending the share of R~A~ through R~C~.'

  - stem: >-
      A two-port has z~11~ = {z11}, z~12~ = z~21~ = {zm} and z~22~ = {z22}, all
      resistive. An ideal source of {V} drives port 1, and a resistor of {R} loads
      port 2. What is the load voltage?
    cases:
      1007: { z11: 45 Ω, zm: 20 Ω, z22: 35 Ω, V: 120 V, R: 15 Ω }
      1008: { z11: 14 Ω, zm: 8 Ω, z22: 18 Ω, V: 48 V, R: 12 Ω }
      1009: { z11: 75 Ω, zm: 50 Ω, z22: 90 Ω, V: 24 V, R: 60 Ω }
    work:
      Zi: z11 - zm^2 / (z22 + R) | Ω | 5sf
      I1: V / Zi | A | 5sf
      answer: zm * I1 * R / (z22 + R) | V
    explain: |
      Port 2 acts as a source z~21~I~1~ behind z~22~, and its current lowers the impedance seen at port 1.
      Z~in~ = z~11~ − z~12~z~21~ / (z~22~ + R) = {z11} − {zm}² / ({z22} + {R}) = {Zi}
      I~1~ = V~1~ / Z~in~ = {V} / {Zi} = {I1}
      V~2~ = z~21~I~1~R / (z~22~ + R) = {zm} × {I1} × {R} / ({z22} + {R}) = {answer}
    wrong:
      zm * V / z11 * R / (z22 + R): 'That takes the input impedance as z~11~, which holds with port 2 open.'
      zm * V / z11: 'That is the output voltage with no load connected.'
      zm * I1: 'That leaves out the drop that the load current causes in z~22~.'

  - stem: >-
      A resistive two-port has the transmission parameters A = {A}, B = {B}, C =
      {C} and D = {D}. What resistance is seen at the input when the output is
      loaded with {R}?
    cases:
      1010: { A: 1.5, B: 40 Ω, C: 0.05 S, D: 2, R: 25 Ω }
      1011: { A: 3, B: 65 Ω, C: 0.04 S, D: 1.2, R: 50 Ω }
      1012: { A: 2.5, B: 50 Ω, C: 0.07 S, D: 1.8, R: 20 Ω }
    work:
      N: A * R + B | Ω
      M: C * R + D
      answer: N / M | Ω
    explain: |
      Put V~2~ = RI~2~ into V~1~ = AV~2~ + BI~2~ and I~1~ = CV~2~ + DI~2~, with I~2~ flowing out to the load.
      V~1~/I~2~ = AR + B = {A} × {R} + {B} = {N}
      I~1~/I~2~ = CR + D = {C} × {R} + {D} = {M}
      R~in~ = V~1~/I~1~ = {N} / {M} = {answer}
    wrong:
      (D * R + B) / (C * R + A): 'That interchanges A and D, which turns the network end for end.'
      A / C: 'That is the input resistance with the output open.'
      B / D: 'That is the input resistance with the output shorted.'

  - stem: >-
      A two-port has h~11~ = {h11}, h~12~ = {h12}, h~21~ = −{h12} and h~22~ =
      {h22}, all real. What current does port 1 draw from a source of {V} when
      port 2 is left open?
    cases:
      1013: { h11: 14 Ω, h12: 0.6, h22: 0.04 S, V: 48 V }
      1014: { h11: 35 Ω, h12: 0.4, h22: 0.01 S, V: 120 V }
      1015: { h11: 22 Ω, h12: 0.8, h22: 0.08 S, V: 25 V }
    work:
      Z: h11 + h12^2 / h22 | Ω
      answer: V / Z | A
    explain: |
      With I~2~ = 0, the output voltage is −h~21~I~1~/h~22~, and h~12~ feeds part of it back to port 1.
      Z~in~ = h~11~ − h~12~h~21~ / h~22~ = {h11} − {h12} × (−{h12}) / {h22} = {Z}
      I~1~ = V~1~ / Z~in~ = {V} / {Z} = {answer}
    wrong:
      V / h11: 'That uses h~11~ alone, which is the input impedance with port 2 shorted.'
      V / (h11 - h12^2 / h22): 'That loses the minus sign of h~21~.'
      V / (h11 + 1 / h22): 'That puts 1/h~22~ in series with h~11~ without the two transfer ratios.'

  - stem: >-
      Two identical sections are connected in cascade. Each has a series resistor
      of {R1} followed by a shunt resistor of {R2}. With {V} at the input, what is
      the open-circuit voltage at the final output?
    cases:
      1016: { R1: 30 Ω, R2: 40 Ω, V: 24 V }
      1017: { R1: 250 Ω, R2: 100 Ω, V: 60 V }
      1018: { R1: 120 Ω, R2: 300 Ω, V: 12 V }
    work:
      A: 1 + R1 / R2
      At: A^2 + R1 / R2 | 5sf
      answer: V / At | V
    explain: |
      Transmission matrices multiply in cascade, and the open-circuit output is the input divided by the overall A.
      One section has B = R~1~, C = 1/R~2~ and A = 1 + R~1~/R~2~ = 1 + {R1} / {R2} = {A}
      A~total~ = A² + BC = {A}² + {R1} / {R2} = {At}
      V~out~ = V~in~ / A~total~ = {V} / {At} = {answer}
    wrong:
      V / A^2: 'That multiplies the two no-load ratios, but the second section loads the first.'
      V / A: 'That is the output of one section alone.'
      V * A / At: 'That is the voltage at the junction of the two sections.'

  - stem: >-
      The T network shown is symmetrical, with R~1~ = R~2~ = {R1} and R~3~ =
      {R3}. What load resistance at port 2 makes the input resistance at port 1
      equal to that load?
    figure: tee-network
    cases:
      1019: { R1: 20 Ω, R3: 55 Ω }
      1020: { R1: 150 Ω, R3: 680 Ω }
      1021: { R1: 33 Ω, R3: 82 Ω }
    work:
      Zo: R1 + R3 | Ω
      Zs: R1 + parallel(R1, R3) | Ω | 5sf
      answer: sqrt(Zo * Zs) | Ω
    explain: |
      That load is the characteristic impedance, the geometric mean of the open-circuit and short-circuit input impedances.
      Z~oc~ = R~1~ + R~3~ = {R1} + {R3} = {Zo}
      Z~sc~ = R~1~ + R~2~R~3~ / (R~2~ + R~3~) = {R1} + {R1} × {R3} / ({R1} + {R3}) = {Zs}
      Z~0~ = √(Z~oc~Z~sc~) = √({Zo} × {Zs}) = {answer}
    wrong:
      (Zo + Zs) / 2: 'That takes the arithmetic mean of the two impedances instead of the geometric mean.'
      Zs: 'That is the input resistance with port 2 shorted.'
      sqrt(Zo * R1): 'That takes Z~sc~ as R~1~ alone, as though the short were directly across R~3~.'

  - id: 1022
    stem: >-
      A two-port is built from ordinary resistors, inductors and capacitors, and
      is not symmetrical. Which relation must its transmission parameters
      satisfy?
    answer: 'AD − BC = 1'
    explain: |
      Any network of linear, bilateral elements is reciprocal, so z~12~ = z~21~.
      The determinant of the transmission matrix equals z~12~/z~21~, whether or not the network is symmetrical.
    wrong:
      'A − D = 0': 'A equals D in a symmetrical network, which looks the same from both ends.'
      'AD + BC = 1': 'The condition is on the determinant, in which BC is subtracted.'
      'B − C = 0': 'Equal off-diagonal terms are the rule for z and y parameters; B and C differ even in units.'

  - id: 1023
    stem: >-
      Two two-ports that share a common ground are connected with their inputs in
      parallel and their outputs in parallel. How are the overall parameters
      found?
    answer: 'Add their admittance matrices'
    explain: |
      In parallel the two networks have the same port voltages, and their port currents add.
      The y parameters give currents in terms of voltages, so they add term by term.
    wrong:
      'Add their impedance matrices': 'That applies when both the inputs and the outputs are in series.'
      'Add their hybrid matrices': 'That applies when the inputs are in series and the outputs in parallel.'
      'Multiply their transmission matrices': 'That applies in cascade, where one output feeds the next input.'

  - id: 1024
    stem: >-
      The parameter y~12~ of a two-port that is not reciprocal is to be
      measured. Which test gives it?
    answer: 'Short port 1, drive port 2 and find I~1~/V~2~'
    explain: |
      The defining equation is I~1~ = y~11~V~1~ + y~12~V~2~.
      Making V~1~ zero removes the first term, which is why these are called short-circuit parameters.
    wrong:
      'Short port 2, drive port 1 and find I~2~/V~1~': 'That gives y~21~, which equals y~12~ only in a reciprocal network.'
      'Open port 1, drive port 2 and find I~2~/V~1~': 'That gives 1/z~12~, which is not the same as y~12~.'
      'Open port 2, drive port 1 and find I~1~/V~2~': 'That gives the transmission parameter C.'
