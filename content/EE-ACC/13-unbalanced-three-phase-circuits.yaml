skill: Unbalanced three-phase circuits
problems:
  - stem: >-
      Resistive line-to-neutral loads on a balanced three-phase, four-wire supply
      draw {Ia}, {Ib} and {Ic}. What current flows in the neutral?
    cases:
      1301: { Ia: 62 A, Ib: 45 A, Ic: 20 A }
      1302: { Ia: 110 A, Ib: 85 A, Ic: 40 A }
      1303: { Ia: 38 A, Ib: 27 A, Ic: 12 A }
    work:
      x: Ia - (Ib + Ic) / 2 | A
      y: sqrt(3) / 2 * (Ib - Ic) | A | 5sf
      answer: hypot(x, y) | A | 1dp
    explain: |
      The neutral carries the phasor sum of three currents 120° apart. Resolve them along the first current and across it.
      I~x~ = I~a~ − (I~b~ + I~c~) cos 60° = {Ia} − ({Ib} + {Ic}) × 0.5 = {x}
      I~y~ = (I~b~ − I~c~) sin 60° = ({Ib} − {Ic}) × sin 60° = {y}
      I~N~ = √(I~x~² + I~y~²) = √({x}² + {y}²) = {answer}
    wrong:
      Ia - Ic: 'That subtracts the smallest current from the largest, ignoring their angles and the third current.'
      x: 'That is just the component in line with the largest current.'
      Ia - (Ia + Ib + Ic) / 3: 'That is the excess of the largest current over the average, not a phasor sum.'

  - stem: >-
      A four-wire supply of sequence abc has {V} from each line to neutral. A
      resistor of {R} is connected from line a to neutral, and a coil of {Z} from
      line b to neutral. Line c is unloaded. What is the neutral current?
    cases:
      1304: { V: 230 V, R: 10 Ω, Z: 16∠40° Ω }
      1305: { V: 120 V, R: 8 Ω, Z: 11∠35° Ω }
      1306: { V: 277 V, R: 20 Ω, Z: 12∠25° Ω }
    work:
      Ia: V / R | A
      Ib: polar(V, -120 * deg) / Z | A | polar | 5sf
      answer: abs(Ia + Ib) | A
    explain: |
      Each current takes its angle from its own phase voltage. With V~an~ at 0°, V~bn~ is at −120°.
      I~a~ = V~an~ / R = {V} / {R} = {Ia}
      I~b~ = V~bn~ / Z = {V} × 1∠−120° / ({Z}) = {Ib}
      I~N~ = |I~a~ + I~b~| = |{Ia} + {Ib}| = {answer}
    wrong:
      abs(Ia + polar(V, -120 * deg) / abs(Z)): 'That keeps the currents 120° apart, ignoring the lag of the coil.'
      abs(Ia + polar(V, 120 * deg) / Z): 'That puts V~bn~ at +120°, which is sequence acb.'
      abs(Ia - abs(Ib)): 'That subtracts the magnitudes, as though the currents were exactly opposite.'

  - stem: >-
      The load shown has Z~ab~ = {Zab}, Z~bc~ = {Zbc} and Z~ca~ = {Zca}. The
      balanced supply is {V} line to line, with sequence abc. What is the
      magnitude of I~a~?
    figure: unbalanced-delta
    cases:
      1307: { Zab: 10∠40° Ω, Zbc: 20∠25° Ω, Zca: 16∠10° Ω, V: 230 V }
      1308: { Zab: 25∠15° Ω, Zbc: 40∠30° Ω, Zca: 18∠-10° Ω, V: 400 V }
      1309: { Zab: 22∠45° Ω, Zbc: 15∠10° Ω, Zca: 30∠25° Ω, V: 460 V }
    work:
      Iab: V / Zab | A | polar | 5sf
      Ica: polar(V, 120 * deg) / Zca | A | polar | 5sf
      answer: abs(Iab - Ica) | A
    explain: |
      The √3 rule fails in an unbalanced delta, so apply the current law at corner a. With V~ab~ at 0°, V~ca~ is at 120°.
      I~ab~ = V~ab~ / Z~ab~ = {V} / ({Zab}) = {Iab}
      I~ca~ = V~ca~ / Z~ca~ = {V} × 1∠120° / ({Zca}) = {Ica}
      I~a~ = |I~ab~ − I~ca~| = |{Iab} − {Ica}| = {answer}
    wrong:
      abs(Iab + Ica): 'That adds I~ca~, which flows toward corner a and must be subtracted.'
      sqrt(3) * abs(Iab): 'That multiplies I~ab~ by √3, which needs a balanced load.'
      abs(Iab - polar(V, -120 * deg) / Zca): 'That puts V~ca~ at −120°, which is sequence acb.'

  - stem: >-
      The resistors shown are R~a~ = {Ra}, R~b~ = {Rb} and R~c~ = {Rc}. The
      balanced supply has {V} from each line to its neutral n. What is the voltage
      between the star point s and n?
    figure: floating-wye
    cases:
      1310: { Ra: 10 Ω, Rb: 25 Ω, Rc: 50 Ω, V: 230 V }
      1311: { Ra: 8 Ω, Rb: 20 Ω, Rc: 25 Ω, V: 120 V }
      1312: { Ra: 20 Ω, Rb: 40 Ω, Rc: 125 Ω, V: 277 V }
    work:
      a: polar(1, 120 * deg) | rect
      I: V * (1 / Ra + conj(a) / Rb + a / Rc) | A | rect | 5sf
      G: 1 / Ra + 1 / Rb + 1 / Rc | S
      answer: abs(I) / G | V
    explain: |
      By Millman’s theorem, the shift is the current that a neutral wire would carry, divided by the total conductance.
      I = {V} × (1 / {Ra} + 1∠−120° / {Rb} + 1∠120° / {Rc}) = {I}
      G = 1 / {Ra} + 1 / {Rb} + 1 / {Rc} = {G}
      V~sn~ = |I| / G = |{I}| / {G} = {answer}
    wrong:
      sqrt(3) * abs(I) / G: 'That drives each branch with the line voltage instead of the line-to-neutral voltage.'
      V * abs(Ra + conj(a) * Rb + a * Rc) / (Ra + Rb + Rc): 'That weights each phase voltage by its resistance instead of its conductance.'
      abs(I) / G / sqrt(3): 'That divides {V} by √3, but it is already the line-to-neutral voltage.'

  - stem: >-
      Heaters rated {P1} and {P2}, both at {V}, are connected from two different
      lines to the neutral of a three-phase supply with {V} per phase. Nothing
      else is connected. Their shared neutral breaks upstream. With constant
      resistances, what voltage is across the {P2} heater?
    cases:
      1313: { P1: 2000 W, P2: 600 W, V: 230 V }
      1314: { P1: 1500 W, P2: 400 W, V: 120 V }
      1315: { P1: 3000 W, P2: 1200 W, V: 230 V }
    work:
      R1: V^2 / P1 | Ω | 5sf
      R2: V^2 / P2 | Ω | 5sf
      answer: sqrt(3) * V * R2 / (R1 + R2) | V
    explain: |
      The heaters are left in series across the line voltage, and the one of lower rating has the higher resistance.
      R~1~ = V² / P~1~ = {V}² / {P1} = {R1}
      R~2~ = V² / P~2~ = {V}² / {P2} = {R2}
      V~2~ = √3 × VR~2~ / (R~1~ + R~2~) = √3 × {V} × {R2} / ({R1} + {R2}) = {answer}
    wrong:
      sqrt(3) * V * R1 / (R1 + R2): 'That shares the voltage in proportion to the ratings, giving the voltage on the larger heater.'
      V * R2 / (R1 + R2): 'That divides the phase voltage, but the pair now lies between two lines.'
      sqrt(3) * V / 2: 'That shares the line voltage equally, which needs equal resistances.'

  - stem: >-
      A balanced delta heater takes {P} from a three-phase supply of {V} line to
      line. The fuse in one supply line blows. With constant resistances, what
      current flows in each of the other two lines?
    cases:
      1316: { P: 19 kW, V: 400 V }
      1317: { P: 9 kW, V: 230 V }
      1318: { P: 36 kW, V: 460 V }
    work:
      R: 3 * V^2 / P | Ω | 5sf
      answer: V / R + V / (2 * R) | A
    explain: |
      One element keeps the full line voltage, and the other two are in series across the same pair of lines.
      R = 3V² / P = 3 × {V}² / {P} = {R}
      I = V/R + V/(2R) = {V} / {R} + {V} / (2 × {R}) = {answer}
    wrong:
      P / (sqrt(3) * V): 'That is the line current before the fuse blew.'
      V / R: 'That counts one element, but the other two still conduct in series.'
      P / V: 'That keeps the full power on one phase, but the power of the heater falls to half.'

  - stem: >-
      A four-wire supply has {V} from each line to neutral. Its three
      line-to-neutral loads are {Za}, {Zb} and a resistor of {Rc}. What is the
      total real power?
    cases:
      1319: { V: 230 V, Za: 8 + j6 Ω, Zb: 12 - j5 Ω, Rc: 20 Ω }
      1320: { V: 120 V, Za: 5 + j7 Ω, Zb: 9 + j4 Ω, Rc: 6 Ω }
      1321: { V: 277 V, Za: 14 + j10 Ω, Zb: 10 - j8 Ω, Rc: 25 Ω }
    work:
      Ra: re(Za) | Ω
      Rb: re(Zb) | Ω
      Ia: V / abs(Za) | A | 5sf
      Ib: V / abs(Zb) | A | 5sf
      Ic: V / Rc | A
      answer: Ia^2 * Ra + Ib^2 * Rb + Ic^2 * Rc | kW
    explain: |
      The neutral holds each load at its own phase voltage, so find I²R for each and add.
      I~a~ = {V} / |{Za}| = {Ia}
      I~b~ = {V} / |{Zb}| = {Ib}
      I~c~ = {V} / {Rc} = {Ic}
      P = ΣI²R = {Ia}² × {Ra} + {Ib}² × {Rb} + {Ic}² × {Rc} = {answer}
    wrong:
      V * (Ia + Ib + Ic): 'That adds the apparent powers of the three loads.'
      V^2 / Ra + V^2 / Rb + V^2 / Rc: 'That puts the full phase voltage across each resistance, ignoring the reactances.'
      (Ia^2 * Ra + Ib^2 * Rb + Ic^2 * Rc) / 3: 'That divides {V} by √3, but it is already the line-to-neutral voltage.'

  - id: 1325
    stem: >-
      Three equal resistors form a wye with no neutral on a balanced three-phase
      supply. One resistor becomes short-circuited. What happens to the voltage
      across each of the other two?
    answer: 'It rises to 173% of normal'
    explain: |
      The short ties the floating star point to one of the lines.
      Each remaining resistor then lies between two lines and has √3 times the phase voltage.
    wrong:
      'It rises to 150% of normal': 'That is the voltage across the gap when one resistor opens.'
      'It falls to 87% of normal': 'That happens when one resistor opens and the other two share a line voltage.'
      'It stays at its normal value': 'Without a neutral, nothing holds the star point in place.'

  - id: 1326
    stem: >-
      One element of a balanced delta heater burns open, while all three supply
      lines stay live. What happens to the three line currents?
    answer: 'Two fall to 58%; one is unchanged'
    explain: |
      The two sound elements keep their full line voltages and currents.
      The line at their common corner still feeds both, while each other line feeds one element and carries 1/√3 of its former current.
    wrong:
      'Two fall to 87%; one falls to zero': 'That is the result of an open supply line, not of an open element.'
      'Two fall to 87%; one is unchanged': 'An element current is 1/√3 of the former line current, not √3/2 of it.'
      'Two fall to 58%; one falls to zero': 'Every line still feeds at least one sound element.'

  - id: 1327
    stem: >-
      Two identical lamps and a capacitor form a wye with no neutral on a
      balanced three-phase supply. One lamp glows brighter than the other. What
      happens if two supply lines are interchanged?
    answer: 'The bright and dim lamps change places'
    explain: |
      The capacitor displaces the star point toward one lamp’s line and away from the other’s.
      The direction depends on the phase sequence, so the circuit serves as a sequence indicator.
    wrong:
      'The two lamps become equally bright': 'The load is still unbalanced, and the star point is displaced just as far.'
      'The same lamp remains the brighter': 'Interchanging any two lines reverses the sequence, which mirrors the displacement.'
      'Both lamps become dimmer than before': 'The same two voltages appear as before, so one lamp gains what the other loses.'

  - id: 1328
    stem: >-
      For which load can the two-wattmeter method give the wrong total power?
    answer: 'An unbalanced wye with a neutral wire'
    explain: |
      The method relies on the three line currents summing to zero, so that the third line is the return for the other two.
      Current in a fourth wire breaks that condition, and a third wattmeter is needed.
    wrong:
      'An unbalanced wye with a floating star point': 'With three wires the currents sum to zero, however far the star point shifts.'
      'An unbalanced delta with one branch open': 'It is still a three-wire load, and the method does not need balance.'
      'A balanced delta with a very low power factor': 'One reading turns negative, but the algebraic sum is still right.'
