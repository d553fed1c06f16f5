skill: Ideal gas processes
problems:
  - stem: >-
      A rigid {V} tank holds air at {p1} absolute. How much heat must the air
      receive to raise its pressure to {p2} absolute? Treat it as an ideal gas
      with k = {k}.
    const: { k: 1.4 }
    cases:
      401: { V: 0.6 m³, p1: 250 kPa, p2: 330 kPa }
      402: { V: 1.8 m³, p1: 420 kPa, p2: 520 kPa }
      403: { V: 0.35 m³, p1: 700 kPa, p2: 860 kPa }
    work:
      dp: p2 - p1 | kPa
      answer: V * dp / (k - 1) | kJ
    explain: |
      At constant volume no work is done, so Q = mc~v~ΔT, where c~v~ = R / (k − 1) and mRΔT = VΔp.
      Δp = p~2~ − p~1~ = {p2} − {p1} = {dp}
      Q = VΔp / (k − 1) = {V} × {dp} / ({k} − 1) = {answer}
    wrong:
      k * V * dp / (k - 1): 'That uses c~p~ and gives the rise in enthalpy; a rigid tank calls for c~v~.'
      V * dp: 'That is VΔp, which equals mRΔT; it uses R in place of c~v~.'
      V * p2 / (k - 1): 'That uses the final pressure instead of the rise in pressure.'

  - stem: >-
      A cylinder holds {m} of {gas}, for which c~p~ = {cp} and c~v~ = {cv}. The
      gas receives {Q} of heat at constant pressure. How much work does it do on
      the piston?
    cases:
      404: { gas: air, m: 0.8 kg, cp: 1.005 kJ/(kg·K), cv: 0.718 kJ/(kg·K), Q: 96.5 kJ }
      405: { gas: nitrogen, m: 1.5 kg, cp: 1.039 kJ/(kg·K), cv: 0.742 kJ/(kg·K), Q: 142.5 kJ }
      406: { gas: carbon dioxide, m: 0.6 kg, cp: 0.846 kJ/(kg·K), cv: 0.657 kJ/(kg·K), Q: 32.4 kJ }
    work:
      dT: Q / (m * cp) | K | 6sf
      R: cp - cv | kJ/(kg·K)
      answer: m * R * dT | kJ
    explain: |
      At constant pressure the heat is mc~p~ΔT, and the work pΔV of an ideal gas equals mRΔT.
      ΔT = Q / (mc~p~) = {Q} / ({m} × {cp}) = {dT}
      R = c~p~ − c~v~ = {cp} − {cv} = {R}
      W = mRΔT = {m} × {R} × {dT} = {answer}
    wrong:
      m * cv * dT: 'That is the rise in internal energy, the part of the heat that does no work.'
      R * Q / cv: 'That finds the temperature rise with c~v~, though the pressure is constant.'
      Q: 'Work equals heat in an isothermal process; here the gas also warms.'

  - stem: >-
      A piston slowly compresses {V1} of air from {p1} to {p2}, both absolute,
      while cooling water keeps the temperature of the air constant. How much
      heat does the air reject?
    cases:
      407: { V1: 0.26 m³, p1: 105 kPa, p2: 480 kPa }
      408: { V1: 0.08 m³, p1: 120 kPa, p2: 700 kPa }
      409: { V1: 0.45 m³, p1: 98 kPa, p2: 340 kPa }
    work:
      r: p2 / p1 | 5sf
      answer: p1 * V1 * ln(r) | kJ
    explain: |
      At constant temperature an ideal gas keeps its internal energy, so all the work done on it leaves as heat.
      r~p~ = p~2~ / p~1~ = {p2} / {p1} = {r}
      Q~out~ = W~in~ = p~1~V~1~ ln r~p~ = {p1} × {V1} × ln {r} = {answer}
    wrong:
      p1 * V1 * log10(r): 'That uses the common logarithm instead of the natural one.'
      p1 * (V1 - V1 / r): 'That multiplies the change in volume by the first pressure, as if it stayed constant.'
      (p1 + p2) / 2 * (V1 - V1 / r): 'That uses the average of the end pressures, but the path is a hyperbola, not a straight line.'

  - stem: >-
      Hot air at {p1} absolute expands reversibly behind a piston in a closed,
      insulated cylinder, from {V1} to {V2}. How much work does it do? Use
      k = {k}.
    const: { k: 1.4 }
    cases:
      410: { p1: 900 kPa, V1: 0.04 m³, V2: 0.11 m³ }
      411: { p1: 1400 kPa, V1: 0.015 m³, V2: 0.048 m³ }
      412: { p1: 650 kPa, V1: 0.12 m³, V2: 0.28 m³ }
    work:
      p2: p1 * (V1 / V2)^k | kPa | 6sf
      answer: (p1 * V1 - p2 * V2) / (k - 1) | kJ
    explain: |
      In a reversible adiabatic process pV^k^ is constant, and the work comes wholly from internal energy.
      p~2~ = p~1~(V~1~ / V~2~)^k^ = {p1} × ({V1} / {V2})^{k}^ = {p2}
      W = (p~1~V~1~ − p~2~V~2~) / (k − 1) = ({p1} × {V1} − {p2} × {V2}) / ({k} − 1) = {answer}
    wrong:
      p1 * V1 * ln(V2 / V1): 'That is the isothermal work, but with no heat supplied the air cools as it expands.'
      k * (p1 * V1 - p2 * V2) / (k - 1): 'That is the steady-flow work, the drop in enthalpy; this cylinder is closed.'
      p1 * (V2 - V1): 'That holds the pressure at its first value through the whole expansion.'

  - stem: >-
      Two points on the compression curve of an indicator diagram are {p1} at
      {V1} and {p2} at {V2}. The pressures are absolute. If the curve follows
      pV^n^ = constant, what is n?
    cases:
      413: { p1: 100 kPa, V1: 4.8 L, p2: 620 kPa, V2: 1.2 L }
      414: { p1: 110 kPa, V1: 7.5 L, p2: 840 kPa, V2: 1.5 L }
      415: { p1: 95 kPa, V1: 2.4 L, p2: 1080 kPa, V2: 0.4 L }
    work:
      rp: p2 / p1 | 5sf
      rv: V1 / V2 | 5sf
      answer: ln(rp) / ln(rv)
    explain: |
      Taking logarithms of p~1~V~1~^n^ = p~2~V~2~^n^ brings the exponent down.
      r~p~ = p~2~ / p~1~ = {p2} / {p1} = {rp}
      r~v~ = V~1~ / V~2~ = {V1} / {V2} = {rv}
      n = ln r~p~ / ln r~v~ = ln {rp} / ln {rv} = {answer}
    wrong:
      ln(rv) / ln(rp): 'That divides the logarithms the wrong way around and gives 1/n.'
      rp / rv: 'That divides the two ratios without taking logarithms.'
      ln(rp / rv): 'That takes the logarithm of the quotient instead of the quotient of the logarithms.'

  - stem: >-
      In a closed cylinder, {m} of air is compressed polytropically with
      n = {n}, and warms from {t1} to {t2}. How much heat does it reject? Use
      R = {R} and c~v~ = {cv}.
    const: { R: 0.287 kJ/(kg·K), cv: 0.718 kJ/(kg·K) }
    cases:
      416: { m: 0.6 kg, n: 1.25, t1: 30 °C, t2: 155 °C }
      417: { m: 1.4 kg, n: 1.28, t1: 25 °C, t2: 172 °C }
      418: { m: 0.35 kg, n: 1.23, t1: 32 °C, t2: 140 °C }
    work:
      dT: t2 - t1 | K
      W: m * R * dT / (n - 1) | kJ | 6sf
      dU: m * cv * dT | kJ | 6sf
      answer: W - dU | kJ
    explain: |
      The part of the compression work that does not stay as internal energy leaves as heat.
      ΔT = {t2} − {t1} = {dT}
      W~in~ = mRΔT / (n − 1) = {m} × {R} × {dT} / ({n} − 1) = {W}
      ΔU = mc~v~ΔT = {m} × {cv} × {dT} = {dU}
      Q~out~ = W~in~ − ΔU = {W} − {dU} = {answer}
    wrong:
      dU: 'That is mc~v~ΔT, which equals the heat only at constant volume.'
      W: 'That is the work input, part of which stays in the air and warms it.'
      W + dU: 'That adds the rise in internal energy to the work input instead of subtracting it.'

  - id: 419
    stem: >-
      Air expands reversibly from state 1 along each of the four curves shown.
      In some order, they are isothermal, adiabatic, isobaric, and polytropic
      with n = 1.2. Which two are the isothermal and the adiabatic curves?
    figure: four-expansions
    answer: 'X is isothermal; Z is adiabatic'
    explain: |
      Each curve follows pV^n^ = constant, and the larger n is, the faster the pressure falls.
      From the top, n is 0 (isobaric), 1 (isothermal), 1.2, and k = 1.4 (adiabatic).
    wrong:
      'Z is isothermal; X is adiabatic': 'Air cools in an adiabatic expansion, so its pressure falls below the isothermal curve.'
      'X is isothermal; Y is adiabatic': 'For air k is 1.4, so the adiabatic curve lies below the one with n = 1.2.'
      'Z is isothermal; Y is adiabatic': 'The isothermal curve has n = 1 and is the highest of the three that fall.'

  - id: 420
    stem: >-
      Air, with k = 1.4, expands reversibly behind a piston along the path
      pV^1.15^ = constant. Which way does heat flow, and what happens to the
      temperature of the air?
    answer: 'Heat flows in, and the air cools'
    explain: |
      This path lies between the isothermal (n = 1) and the adiabatic (n = k).
      Heat supplies only part of the work, and the rest is drawn from internal energy.
    wrong:
      'Heat flows in, and the air warms': 'An expanding gas warms only if n is less than 1; here the work exceeds the heat.'
      'Heat flows out, and the air cools': 'An expanding gas rejects heat only if n is greater than k.'
      'Heat flows out, and the air warms': 'That is what happens in a compression along this path.'

  - id: 421
    stem: >-
      Two equal samples of air start in the same state and are compressed
      reversibly to the same final volume, one isothermally and one
      adiabatically. How does the adiabatic compression compare?
    answer: 'Higher final pressure; more work needed'
    explain: |
      With no heat escaping, the work warms the air, so its pressure is higher at every volume along the way.
      Over the same change in volume, a higher pressure means a larger area under the p–V curve.
    wrong:
      'Higher final pressure; less work needed': 'The piston pushes against a higher pressure over the same stroke, which takes more work.'
      'Lower final pressure; more work needed': 'The adiabatic sample ends hotter in the same volume, so its pressure is higher.'
      'Lower final pressure; less work needed': 'That describes the isothermal compression, in which heat is removed.'
