skill: Gas compressors
problems:
  - stem: >-
      A two-stage compressor with perfect intercooling draws air from the
      atmosphere at {pa} and delivers it at {pg} gauge. For the least total
      work, what should the gauge on the intercooler read?
    const: { pa: 101.3 kPa }
    cases:
      1101: { pg: 1250 kPa }
      1102: { pg: 860 kPa }
      1103: { pg: 2750 kPa }
    work:
      p2: pg + pa | kPa | 5sf
      px: sqrt(pa * p2) | kPa
      answer: px - pa | kPa
    explain: |
      The work is least when both stages have the same ratio of absolute pressures.
      p~2~ = p~gauge~ + p~atm~ = {pg} + {pa} = {p2}
      p~x~ = √(p~1~p~2~) = √({pa} × {p2}) = {px}
      Reading = p~x~ − p~atm~ = {px} − {pa} = {answer}
    wrong:
      px: 'That is the absolute pressure in the intercooler, not its gauge reading.'
      pg / 2: 'That gives the stages equal pressure rises instead of equal pressure ratios.'
      sqrt(pa * pg): 'That takes the geometric mean of the two figures as given, mixing gauge and absolute pressure.'

  - stem: >-
      A reciprocating compressor has a piston displacement of {VD}, a clearance
      of {c} and a pressure ratio of {rp}. The clearance air re-expands with
      n = {n}. What volume of air does it draw in, at suction conditions?
    cases:
      1104: { VD: 8.5 m³/min, c: 6%, rp: 6, n: 1.3 }
      1105: { VD: 3.2 m³/min, c: 4%, rp: 7.5, n: 1.25 }
      1106: { VD: 14 m³/min, c: 7%, rp: 4.5, n: 1.35 }
    work:
      x: rp^(1 / n) | 5sf
      ev: 1 + c - c * x | 5sf
      answer: ev * VD | m³/min
    explain: |
      No air enters until the air trapped in the clearance has expanded, by a factor x, back to suction pressure.
      x = r~p~^1/n^ = {rp}^1/{n}^ = {x}
      η~v~ = 1 + c − cx = 1 + {c} − {c} × {x} = {ev}
      V~in~ = η~v~V~D~ = {ev} × {VD} = {answer}
    wrong:
      (1 - c * x) * VD: 'That takes all the expanded air out of the stroke, but part of it still lies in the clearance space.'
      (1 + c - c * rp) * VD: 'That lets the clearance air expand isothermally, leaving out the exponent.'
      (1 + c - c * rp^n) * VD: 'That raises the pressure ratio to the power n instead of 1/n.'

  - stem: >-
      An adiabatic compressor takes {m} of air at {t1} through a pressure ratio
      of {rp}, with an isentropic efficiency of {eta}. What power does it need?
      Use k = {k} and c~p~ = {cp}.
    const: { k: 1.4, cp: 1.005 kJ/(kg·K), K0: 273 K }
    cases:
      1107: { m: 1.7 kg/s, t1: 30 °C, rp: 4.5, eta: 80% }
      1108: { m: 0.45 kg/s, t1: 27 °C, rp: 3.2, eta: 76% }
      1109: { m: 2.8 kg/s, t1: 33 °C, rp: 7, eta: 82% }
    work:
      T1: t1 + K0 | K
      T2: T1 * rp^((k - 1) / k) | K | 6sf
      Ps: m * cp * (T2 - T1) | kW | 6sf
      answer: Ps / eta | kW
    explain: |
      Find the power for an isentropic compression first; a real compressor needs more.
      T~1~ = {t1} + 273 = {T1}
      T~2s~ = T~1~r~p~^(k−1)/k^ = {T1} × {rp}^({k}−1)/{k}^ = {T2}
      P~s~ = ṁc~p~(T~2s~ − T~1~) = {m} × {cp} × ({T2} − {T1}) = {Ps}
      P = P~s~ / η = {Ps} / {eta} = {answer}
    wrong:
      Ps * eta: 'That multiplies by the efficiency, as is done for a turbine.'
      Ps: 'That is the power of an ideal, isentropic compressor.'
      Ps / (k * eta): 'That uses c~v~, but work in steady flow is a change in enthalpy, c~p~ΔT.'

  - id: 1110
    stem: >-
      Air in steady flow is compressed reversibly from a given inlet state to a
      given delivery pressure. Which of these paths takes the least work per
      kilogram?
    answer: 'Isothermal in a single stage'
    explain: |
      Steady-flow work is ∫v dp, so it is least when the air is kept as cool and dense as possible.
      Water jackets and intercoolers are practical ways to approach compression at constant temperature.
    wrong:
      'Isentropic in a single stage': 'With no cooling the air is hottest, so this takes the most work of the four.'
      'Polytropic with n = 1.25': 'Partial cooling saves some work, but the air still warms as it is compressed.'
      'Isentropic in two intercooled stages': 'The air returns to its inlet temperature only once, and warms within each stage.'

  - id: 1111
    stem: >-
      The clearance of an ideal reciprocating compressor is increased. Its speed,
      displacement and pressures stay the same, and compression and re-expansion
      follow the same index. What happens to its delivery and to the work per
      kilogram delivered?
    answer: 'Delivery falls; work per kilogram is unchanged'
    explain: |
      More trapped air re-expands through more of the stroke, leaving less room for fresh air.
      As it expands it gives back all the work spent in compressing it, so it costs capacity but not work per kilogram.
    wrong:
      'Delivery falls; work per kilogram rises': 'The work put into the trapped air is returned to the piston on the suction stroke.'
      'Delivery is unchanged; work per kilogram rises': 'The displacement is the same, but less of it draws in fresh air.'
      'Delivery is unchanged; so is work per kilogram': 'The work per kilogram holds, but the volumetric efficiency falls.'
