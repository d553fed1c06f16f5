skill: Alternator power and ratings
problems:
  - stem: >-
      A wye-connected, cylindrical-rotor alternator delivers {P} to a bus held at
      {V}. Its excitation emf is {E} line to line and its synchronous reactance
      is {Xs} per phase. Neglecting resistance, what is its power angle?
    cases:
      301: { P: 20 MW, V: 13.8 kV, E: 21 kV, Xs: 7.5 Ω }
      302: { P: 4 MW, V: 6.6 kV, E: 9.8 kV, Xs: 7 Ω }
      303: { P: 2.4 MW, V: 4.16 kV, E: 6.2 kV, Xs: 6.5 Ω }
    work:
      Pm: E * V / Xs | MW | 5sf
      answer: asin(P / Pm) | ° | 1dp
    explain: |
      Power is P~max~ sin δ, and line voltages in EV/X~s~ give the total for all three phases.
      P~max~ = E~L~V~L~ / X~s~ = {E} × {V} / {Xs} = {Pm}
      δ = sin^−1^(P / P~max~) = sin^−1^({P} / {Pm}) = {answer}
    wrong:
      asin(P / (3 * Pm)): 'That uses 3EV/X~s~ with line voltages, but the 3 goes with phase voltages.'
      asin(P / (sqrt(3) * Pm)): 'That puts √3 before EV/X~s~, but two line voltages already give the total power.'
      acos(P / Pm): 'That makes the power vary as cos δ instead of sin δ.'

  - stem: >-
      A cylindrical-rotor generator with X~s~ = {X} pu and negligible resistance
      delivers {P} pu of real power to a bus at {V} pu. Its excitation emf is
      {E} pu. What reactive power does it deliver to the bus?
    cases:
      304: { X: 1.2, P: 0.8, V: 1.02, E: 1.75 }
      305: { X: 0.9, P: 0.75, V: 1.05, E: 1.45 }
      306: { X: 1.5, P: 0.7, V: 0.98, E: 2.1 }
    work:
      d: asin(P * X / (E * V)) | ° | 5sf
      answer: V * (E * cos(d) - V) / X | pu | 3dp
    explain: |
      Real power fixes the power angle. Reactive power then depends on how far E cos δ exceeds V.
      δ = sin^−1^(PX~s~ / (EV)) = sin^−1^({P} × {X} / ({E} × {V})) = {d}
      Q = V(E cos δ − V) / X~s~ = {V} × ({E} × cos {d} − {V}) / {X} = {answer}
    wrong:
      V * (E - V) / X: 'That takes cos δ as 1, which holds only with no real power.'
      E * V * cos(d) / X: 'That leaves out the term −V²/X~s~.'
      E * (E - V * cos(d)) / X: 'That is the reactive power at the internal emf, part of which X~s~ absorbs.'

  - stem: >-
      A salient-pole alternator has X~d~ = {Xd} pu, X~q~ = {Xq} pu and negligible
      resistance. It delivers rated current at rated voltage and {pf} power
      factor. By what angle does its excitation emf lead the terminal voltage?
    cases:
      307: { Xd: 1.1, Xq: 0.65, pf: 0.8 lagging }
      308: { Xd: 0.9, Xq: 0.55, pf: 0.85 lagging }
      309: { Xd: 1.25, Xq: 0.75, pf: 0.9 lagging }
    work:
      cs: cos(pf_angle)
      sn: sin(pf_angle)
      t: Xq * cs / (1 + Xq * sn)
      answer: atan(t) | ° | 1dp
    explain: |
      The phasor V + jIX~q~ lies along the excitation emf, so X~q~ sets the angle. At rated values V = I = 1 pu.
      tan δ = IX~q~ cos θ / (V + IX~q~ sin θ) = {Xq} × {cs} / (1 + {Xq} × {sn}) = {t}
      δ = tan^−1^ {t} = {answer}
    wrong:
      atan(Xd * cs / (1 + Xd * sn)): 'That uses X~d~, as if the rotor were cylindrical.'
      atan(Xq * cs / (1 - Xq * sn)): 'That subtracts IX~q~ sin θ, as for a leading load.'
      atan(t) + pf_angle: 'That is δ + θ, the angle between the emf and the current.'

  - stem: >-
      A salient-pole generator has X~d~ = {Xd} pu, X~q~ = {Xq} pu and negligible
      resistance. Its excitation emf is {E} pu, the bus is at {V} pu and the
      power angle is {d}. What real power does it deliver?
    cases:
      310: { Xd: 1.1, Xq: 0.65, E: 1.6, V: 1.02, d: 24° }
      311: { Xd: 0.95, Xq: 0.6, E: 1.4, V: 1.05, d: 20° }
      312: { Xd: 1.25, Xq: 0.7, E: 1.8, V: 0.98, d: 28° }
    work:
      P1: E * V * sin(d) / Xd | pu | 5sf
      P2: V^2 / 2 * (1 / Xq - 1 / Xd) * sin(2 * d) | pu | 5sf
      answer: P1 + P2 | pu | 3dp
    explain: |
      A salient-pole machine adds reluctance power to the power due to its field.
      P~f~ = (EV / X~d~) sin δ = ({E} × {V} / {Xd}) × sin {d} = {P1}
      P~r~ = (V²/2)(1/X~q~ − 1/X~d~) sin 2δ = ({V}² / 2) × (1/{Xq} − 1/{Xd}) × sin(2 × {d}) = {P2}
      P = P~f~ + P~r~ = {P1} + {P2} = {answer}
    wrong:
      P1: 'That leaves out the reluctance power.'
      P1 - P2: 'That writes 1/X~d~ − 1/X~q~, which reverses the sign of the reluctance power.'
      P1 + V^2 / 2 * (1 / Xq - 1 / Xd) * sin(d): 'That uses sin δ in the reluctance term, which varies as sin 2δ.'

  - stem: >-
      In a slip test on a wye-connected, salient-pole alternator, the line
      voltage swings between {V1} and {V2} while the line current swings between
      {I1} and {I2}. What is the quadrature-axis reactance per phase?
    cases:
      313: { V1: 96 V, V2: 104 V, I1: 7.2 A, I2: 10.5 A }
      314: { V1: 208 V, V2: 220 V, I1: 12 A, I2: 17.5 A }
      315: { V1: 55 V, V2: 60 V, I1: 14 A, I2: 19.5 A }
    work:
      V: V1 / sqrt(3) | V | 5sf
      answer: V / I2 | Ω
    explain: |
      When the stator field faces the gap between poles, the reactance is least: the current peaks and the voltage dips.
      V~min~ = {V1} / √3 = {V} per phase
      X~q~ = V~min~ / I~max~ = {V} / {I2} = {answer}
    wrong:
      V2 / sqrt(3) / I1: 'Maximum voltage over minimum current gives the direct-axis reactance.'
      V1 / I2: 'That uses the line voltage instead of the phase voltage.'
      V2 / sqrt(3) / I2: 'That pairs the two maximum readings, but the voltage is least when the current is greatest.'

  - stem: >-
      A wye-connected alternator delivers {S} at {V} and {pf} lagging power
      factor. Its effective armature resistance is {Ra} per phase. Friction,
      windage and core losses total {Pr}, and the field takes {Pf}. What is its
      efficiency?
    close: true
    cases:
      316: { S: 500 kVA, V: 2400 V, pf: 0.8, Ra: 0.25 Ω, Pr: 13 kW, Pf: 4.5 kW }
      317: { S: 100 kVA, V: 480 V, pf: 0.85, Ra: 0.09 Ω, Pr: 3.2 kW, Pf: 1.1 kW }
      318: { S: 1500 kVA, V: 4160 V, pf: 0.75, Ra: 0.14 Ω, Pr: 31 kW, Pf: 8 kW }
    work:
      I: S / (sqrt(3) * V) | A | 5sf
      Pc: 3 * I^2 * Ra | kW
      Po: S * pf | kW
      answer: Po / (Po + Pc + Pr + Pf) | % | 1dp
    explain: |
      Efficiency is real output over that output plus every loss, the field included.
      I = S / (√3V) = {S} × 1000 / (√3 × {V}) = {I}
      P~cu~ = 3I²R~a~ = 3 × {I}² × {Ra} / 1000 = {Pc}
      P~out~ = S cos θ = {S} × {pf} = {Po}
      η = P~out~ / (P~out~ + losses) = {Po} / ({Po} + {Pc} + {Pr} + {Pf}) = {answer}
    wrong:
      Po / (Po + Pc / 3 + Pr + Pf): 'That counts the copper loss of one phase instead of three.'
      S / (S + Pc + Pr + Pf): 'That takes the kVA as the real output.'
      Po / (Po + 3 * (S / V)^2 * Ra + Pr + Pf): 'That finds the current as S/V, without the √3.'

  - id: 319
    stem: >-
      The figure shows the capability curve of a cylindrical-rotor generator at
      rated voltage. Positive Q is reactive power delivered. What limits the
      output along the arc from A to B?
    figure: capability-curve
    answer: 'Heating of the field winding'
    explain: |
      Delivering much reactive power needs a high excitation emf, and so a high field current.
      Below rated lagging power factor, the rotor reaches its temperature limit before the stator does.
    wrong:
      'Heating of the armature winding': 'Armature current sets the arc from B to C, which is centered on the origin.'
      'Heating of the stator end iron': 'End-core heating limits underexcited operation, from C to D.'
      'Power of the prime mover': 'A turbine limit is a line of constant P, whatever the reactive power.'

  - id: 320
    stem: >-
      Compared with air at the same pressure, which properties make hydrogen the
      better coolant for a large turbo-alternator?
    answer: 'Lower density and higher thermal conductivity'
    explain: |
      Pure hydrogen has about one fourteenth the density of air, which cuts the windage loss.
      It conducts heat about seven times as well, so the same frame can carry more load.
    wrong:
      'Higher density and higher thermal conductivity': 'Hydrogen is the lightest gas, and a denser one would raise the windage loss.'
      'Lower density and higher dielectric strength': 'At equal pressure hydrogen breaks down at a lower voltage than air.'
      'Higher density and higher dielectric strength': 'Hydrogen is lighter than air and, at equal pressure, a weaker dielectric.'

  - id: 321
    stem: >-
      An alternator rated 1000 kVA at 0.8 lagging power factor supplies 700 kW at
      rated voltage and 0.6 lagging power factor. How do its armature and field
      currents compare with their full-load values?
    answer: 'Armature current higher, field current higher'
    explain: |
      The load is 700 / 0.6 = 1167 kVA, so the armature is 17% overloaded although the kilowatts are below rating.
      More current at a lower lagging power factor is also more demagnetizing, so it needs more excitation.
    wrong:
      'Armature current lower, field current lower': 'That judges by kilowatts, which load the engine; the windings respond to kVA and power factor.'
      'Armature current higher, field current lower': 'Holding rated voltage against this demagnetizing load takes more than rated field current.'
      'Armature current lower, field current higher': 'Armature current follows the kVA, and 1167 kVA exceeds the rating.'

  - id: 322
    stem: >-
      In a wound-field salient-pole machine, how do the direct-axis and
      quadrature-axis synchronous reactances compare, and why?
    answer: 'X~d~ is larger, as the direct axis has less reluctance'
    explain: |
      Reactance is proportional to the flux that one ampere of armature current sets up.
      The air gap is short under a pole (the direct axis) and long between poles, so X~q~ is typically 0.6 to 0.7 of X~d~.
    wrong:
      'X~d~ is larger, as the direct axis has greater reluctance': 'The gap is shortest under the poles, and greater reluctance would lower the reactance.'
      'X~d~ is smaller, as the direct axis has less reluctance': 'Less reluctance means more flux per ampere, and so more reactance.'
      'X~d~ is smaller, as the direct axis has greater reluctance': 'The long air path lies between the poles, on the quadrature axis.'
