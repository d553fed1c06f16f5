skill: Thermal stress
problems:
  - stem: >-
      A copper bus bar, {b} by {t}, is clamped without stress between two rigid
      supports at {T1}. It is braced against buckling. What force does it exert
      on each support at {T2}? Take E = {E} and α = {al} per °C.
    const: { E: 117 GPa, al: 17e-6, one: 1 °C, K0: 273 K }
    cases:
      501: { b: 80 mm, t: 6 mm, T1: 28 °C, T2: 75 °C }
      502: { b: 100 mm, t: 12 mm, T1: 26 °C, T2: 68 °C }
      503: { b: 50 mm, t: 5 mm, T1: 32 °C, T2: 85 °C }
    work:
      dT: T2 - T1 | °C
      Em: E | MPa
      S: Em * al * dT / one | MPa | 6sf
      F: S * b * t | N | 6sf
      answer: F | kN
    explain: |
      The supports cancel the free thermal strain αΔT with an equal compressive strain.
      ΔT = {T2} − {T1} = {dT}, and E = {Em}.
      σ = EαΔT = {Em} × {al}/°C × {dT} = {S}
      F = σbt = {S} × {b} × {t} = {F} = {answer}
    wrong:
      F / 2: 'That splits the force between the supports, but each end pushes with all of it.'
      F * T2 / dT: 'That uses the final temperature in place of the rise.'
      F * (dT + K0) / dT: 'That adds 273 to the rise, but a difference is the same in kelvins as in °C.'

  - stem: >-
      Steel crane rails, each {L} long, are laid at {T1} with a gap of {g} at
      every joint. Neglecting friction and buckling, what is their compressive
      stress at {T2}? Take E = {E} and α = {al} per °C.
    const: { E: 200 GPa, al: 11.7e-6, one: 1 °C }
    cases:
      504: { L: 12 m, g: 1.6 mm, T1: 22 °C, T2: 58 °C }
      505: { L: 18 m, g: 2.5 mm, T1: 24 °C, T2: 62 °C }
      506: { L: 9 m, g: 1.5 mm, T1: 18 °C, T2: 55 °C }
    work:
      Lm: L | mm
      Em: E | MPa
      x: al * Lm * (T2 - T1) / one | mm | 6sf
      answer: Em * (x - g) / Lm | MPa
    explain: |
      Each rail expands freely until it has taken up one gap. Only the rest of its expansion is prevented.
      In N and mm: L = {Lm} and E = {Em}.
      δ~T~ = αLΔT = {al}/°C × {Lm} × ({T2} − {T1}) = {x}
      σ = E(δ~T~ − gap) / L = {Em} × ({x} − {g}) / {Lm} = {answer}
    wrong:
      Em * x / Lm: 'That is the stress in rails laid with no gap.'
      Em * (x - 2 * g) / Lm: 'That gives each rail two whole gaps, but every gap is shared by two rails.'
      Em * (x + g) / Lm: 'That adds the gap to the expansion instead of subtracting it.'

  - stem: >-
      A steel tie rod between two rigid walls is tightened to a tensile stress
      of {S0} at {T1}. What is its stress when it cools to {T2}? Take E = {E}
      and α = {al} per °C.
    const: { E: 200 GPa, al: 11.7e-6, one: 1 °C }
    cases:
      507: { S0: 72 MPa, T1: 41 °C, T2: 17 °C }
      508: { S0: 85 MPa, T1: 36 °C, T2: 14 °C }
      509: { S0: 96 MPa, T1: 46 °C, T2: 19 °C }
    work:
      Em: E | MPa
      S: Em * al * (T1 - T2) / one | MPa
      answer: S0 + S | MPa | 1dp
    explain: |
      The walls stop the cooling rod from shortening, which adds tension to what it already has.
      E = {E} = {Em}
      σ~T~ = EαΔT = {Em} × {al}/°C × ({T1} − {T2}) = {S}
      σ = σ~0~ + σ~T~ = {S0} + {S} = {answer}
    wrong:
      S0 - S: 'That subtracts the thermal stress, as if the rod had been warmed.'
      S: 'That is the added thermal stress, without the initial tension.'
      S0 + Em * al * T2 / one: 'That uses the final temperature in place of the drop.'

  - stem: >-
      An aluminum bar and a steel bar fit end to end between rigid walls without
      stress. Their axial stiffnesses are {ka} and {ks}. They are heated so that,
      if free, they would lengthen by {xa} and {xs}, respectively. What
      compressive force develops?
    cases:
      510: { ka: 135 kN/mm, ks: 215 kN/mm, xa: 0.37 mm, xs: 0.14 mm }
      511: { ka: 84 kN/mm, ks: 146 kN/mm, xa: 0.58 mm, xs: 0.23 mm }
      512: { ka: 178 kN/mm, ks: 124 kN/mm, xa: 0.31 mm, xs: 0.26 mm }
    work:
      x: xa + xs | mm
      k: 1 / (1 / ka + 1 / ks) | kN/mm | 6sf
      answer: k * x | kN
    explain: |
      One force runs through both bars and squeezes them by a total equal to their free expansion.
      δ = δ~a~ + δ~s~ = {xa} + {xs} = {x}
      In series, k = k~a~k~s~ / (k~a~ + k~s~) = {ka} × {ks} / ({ka} + {ks}) = {k}
      F = kδ = {k} × {x} = {answer}
    wrong:
      ka * xa + ks * xs: 'That restrains each bar separately and adds the forces, as for bars side by side.'
      (ka + ks) * x: 'That adds the stiffnesses, but bars in series are less stiff than either one.'
      k * (xa - xs): 'That uses the difference of the expansions, but the walls prevent their sum.'

  - id: 513
    stem: >-
      Two bars of the same steel are each fixed between rigid walls and warmed
      equally, without buckling. Bar B has twice the length and twice the area
      of bar A. Compared with A, what stress and what force does B develop?
    answer: 'The same stress and twice the force'
    explain: |
      A fully restrained bar has σ = EαΔT, in which neither length nor area appears.
      The force is that stress times the area.
    wrong:
      'The same stress and the same force': 'The same stress over twice the area is a larger force.'
      'Twice the stress and twice the force': 'The longer bar tries to grow more, but its strain is the same.'
      'Twice the stress and four times the force': 'Stress follows the prevented strain, not the prevented elongation.'

  - id: 514
    stem: >-
      A copper-clad steel rod lies free and unstressed, and is then heated
      evenly. Copper has the larger coefficient of expansion, and the bond
      holds. What axial stresses arise in the two metals?
    answer: 'Compression in the copper, tension in the steel'
    explain: |
      The bond makes both metals reach one length, between their two free lengths.
      The copper is held back and the steel is dragged along, with equal and opposite forces.
    wrong:
      'Tension in the copper, compression in the steel': 'That is what cooling would produce.'
      'Compression in the copper, compression in the steel': 'That needs walls at the ends, but this rod is free.'
      'Tension in the copper, tension in the steel': 'Both grow longer, but with no outside load their forces must cancel.'

  - id: 515
    stem: >-
      A straight aluminum bus tube is clamped at one end and rests in a
      frictionless sliding support at the other. Load current warms it evenly.
      What does the warming do along its axis?
    answer: 'It lengthens the tube without stressing it'
    explain: |
      Thermal stress arises only from expansion that is prevented.
      The sliding support lets the whole strain αΔT take place, which is why long buses have one.
    wrong:
      'It lengthens the tube and stresses it': "Hooke's law applies to the strain caused by force, not to free thermal strain."
      'It stresses the tube at a fixed length': 'That would need both ends to be clamped.'
      'It changes neither length nor stress': 'A free tube still grows by αLΔT.'

  - id: 516
    stem: >-
      A thick glass insulator is hot throughout when it is suddenly drenched
      with cold water. Where is a thermal crack most likely to start, and under
      what stress?
    answer: 'At the surface, in tension'
    explain: |
      The chilled skin tries to shrink, but the hot interior holds it at its old size.
      The skin is thus stretched, and glass is far weaker in tension than in compression.
    wrong:
      'At the surface, in compression': 'Sudden heating, not chilling, compresses the surface.'
      'In the interior, in tension': 'The shrinking skin squeezes the interior instead of stretching it.'
      'In the interior, in compression': 'The interior is compressed, but only mildly, and glass resists compression well.'
