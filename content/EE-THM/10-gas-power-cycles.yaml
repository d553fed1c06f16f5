skill: Gas power cycles
problems:
  - stem: >-
      The clearance volume of a gasoline engine is {c} of its piston
      displacement. What is its air-standard Otto efficiency? Use k = {k}.
    const: { k: 1.4 }
    cases:
      1001: { c: 12% }
      1002: { c: 14% }
      1003: { c: 10.5% }
    work:
      r: (1 + c) / c | 5sf
      a: k - 1
      answer: 1 - 1 / r^a | % | 1dp
    explain: |
      Otto efficiency is set by the compression ratio, which is displacement plus clearance, divided by clearance.
      r = (1 + c) / c = (1 + {c}) / {c} = {r}
      η = 1 − 1 / r^k−1^ = 1 − 1 / {r}^{a}^ = {answer}
    wrong:
      1 - c^a: 'That takes the compression ratio as 1 / c, leaving the clearance out of the full volume.'
      1 / r^a: 'That is the share of the heat that is rejected.'
      1 - 1 / r^(a / k): 'That uses the exponent (k − 1) / k, which belongs to a pressure ratio.'

  - stem: >-
      An air-standard Diesel cycle has a compression ratio of {r} and a cutoff
      ratio of {rc}. What is its thermal efficiency? Use k = {k}.
    const: { k: 1.4 }
    cases:
      1004: { r: 16, rc: 2.2 }
      1005: { r: 19, rc: 1.8 }
      1006: { r: 15, rc: 2.5 }
    work:
      F: (rc^k - 1) / (k * (rc - 1)) | 5sf
      a: k - 1
      answer: 1 - F / r^a | % | 1dp
    explain: |
      Heat enters at constant pressure and leaves at constant volume, which puts a cutoff factor F into the Otto formula.
      F = (r~c~^k^ − 1) / (k(r~c~ − 1)) = ({rc}^{k}^ − 1) / ({k} × ({rc} − 1)) = {F}
      η = 1 − F / r^k−1^ = 1 − {F} / {r}^{a}^ = {answer}
    wrong:
      1 - 1 / r^a: 'That is the Otto efficiency, which ignores the cutoff ratio.'
      1 - k * F / r^a: 'That leaves k out of the denominator of the cutoff factor.'
      F / r^a: 'That is the share of the heat that is rejected.'

  - stem: >-
      An air-standard Otto cycle has a compression ratio of {r}. Compression
      starts at {t1}, and the heat added is {q}. What is the highest temperature
      in the cycle? Use k = {k} and c~v~ = {cv}.
    const: { k: 1.4, cv: 0.718 kJ/(kg·K), K0: 273 K }
    cases:
      1007: { r: 8.5, t1: 35 °C, q: 950 kJ/kg }
      1008: { r: 9.5, t1: 45 °C, q: 1200 kJ/kg }
      1009: { r: 7.5, t1: 30 °C, q: 780 kJ/kg }
    work:
      a: k - 1
      T1: t1 + K0 | K
      T2: T1 * r^a | K | 5sf
      answer: T2 + q / cv | K | 0dp
    explain: |
      The air warms first by isentropic compression, then by heat added at constant volume.
      T~1~ = {t1} + 273 = {T1}
      T~2~ = T~1~r^k−1^ = {T1} × {r}^{a}^ = {T2}
      T~3~ = T~2~ + q / c~v~ = {T2} + {q} / ({cv}) = {answer}
    wrong:
      T2 + q / (k * cv): 'That uses c~p~, but an Otto cycle adds its heat at constant volume.'
      T1 + q / cv: 'That leaves out the warming during compression.'
      T1 * r^k + q / cv: 'That raises r to the power k, which gives the pressure ratio, not the temperature ratio.'

  - stem: >-
      Air enters the compressor of an ideal Brayton cycle at {T1} and the
      turbine at {T3}. The pressure ratio is {rp}. What is the net work? Use
      k = {k} and c~p~ = {cp}.
    const: { k: 1.4, cp: 1.005 kJ/(kg·K) }
    cases:
      1010: { T1: 303 K, T3: 1250 K, rp: 8 }
      1011: { T1: 298 K, T3: 1450 K, rp: 11 }
      1012: { T1: 305 K, T3: 1120 K, rp: 6 }
    work:
      x: rp^((k - 1) / k) | 6sf
      T2: T1 * x | K | 6sf
      T4: T3 / x | K | 6sf
      wt: cp * (T3 - T4) | kJ/kg | 6sf
      wc: cp * (T2 - T1) | kJ/kg | 6sf
      answer: wt - wc | kJ/kg
    explain: |
      The turbine must drive the compressor, and both have the same isentropic temperature ratio x.
      x = r~p~^(k−1)/k^ = {rp}^({k}−1)/{k}^ = {x}
      T~2~ = T~1~x = {T1} × {x} = {T2}
      T~4~ = T~3~ / x = {T3} / {x} = {T4}
      w~t~ = c~p~(T~3~ − T~4~) = {cp} × ({T3} − {T4}) = {wt}
      w~c~ = c~p~(T~2~ − T~1~) = {cp} × ({T2} − {T1}) = {wc}
      w~net~ = w~t~ − w~c~ = {wt} − {wc} = {answer}
    wrong:
      wt: 'That is the turbine work, before the compressor takes its share.'
      cp * (T3 - T2): 'That is the heat added in the combustor.'
      (wt - wc) / k: 'That uses c~v~, but work in steady flow is a change in enthalpy, c~p~ΔT.'

  - stem: >-
      An air-standard engine cycle receives {q} of heat and rejects {qo}. Its
      compression ratio is {r}, and the specific volume at the start of
      compression is {v1}. What is the mean effective pressure?
    cases:
      1013: { q: 1100 kJ/kg, qo: 479 kJ/kg, r: 8, v1: 0.87 m³/kg }
      1014: { q: 1400 kJ/kg, qo: 581 kJ/kg, r: 9, v1: 0.92 m³/kg }
      1015: { q: 850 kJ/kg, qo: 390 kJ/kg, r: 7, v1: 0.89 m³/kg }
    work:
      w: q - qo | kJ/kg
      v2: v1 / r | m³/kg | 5sf
      answer: w / (v1 - v2) | kPa | 0dp
    explain: |
      Mean effective pressure is the steady pressure that would give the net work in one stroke; 1 kJ/m³ is 1 kPa.
      w = q~in~ − q~out~ = {q} − {qo} = {w}
      v~2~ = v~1~ / r = {v1} / {r} = {v2}
      MEP = w / (v~1~ − v~2~) = {w} / ({v1} − {v2}) = {answer}
    wrong:
      w / v1: 'That divides by the full volume instead of the volume swept by the piston.'
      q / (v1 - v2): 'That uses the heat added in place of the net work.'
      w / v2: 'That divides by the clearance volume instead of the volume swept by the piston.'

  - id: 1016
    stem: >-
      The figure shows an air-standard cycle on a pressure–volume diagram. Which
      cycle is it?
    figure: engine-cycle
    answer: 'The Diesel cycle'
    explain: |
      These cycles all compress and expand isentropically; they differ in how heat enters and leaves.
      Here all the heat enters at constant pressure, 2–3, and leaves at constant volume, 4–1.
    wrong:
      'The Otto cycle': 'That adds its heat at constant volume, so 2–3 would be vertical.'
      'The Brayton cycle': 'That rejects its heat at constant pressure, so 4–1 would be horizontal.'
      'The dual cycle': 'That adds heat in two steps, with a vertical line before the horizontal one.'

  - id: 1017
    stem: >-
      At equal compression ratios, the ideal Otto cycle is more efficient than
      the ideal Diesel cycle. Why, then, are diesel engines usually more
      efficient than gasoline engines?
    answer: 'They compress air alone, so their ratio can be higher'
    explain: |
      A gasoline engine compresses fuel with its air, and knock limits its compression ratio to about 8 to 12.
      A diesel injects its fuel near the end of compression, so it can use about 14 to 22, which outweighs the penalty.
    wrong:
      'Their fuel has a much higher heating value per kilogram': 'The two fuels are nearly equal per kilogram, and efficiency is already reckoned per unit of heat.'
      'They burn a richer mixture, so they compress less air': 'Diesels run lean, with more air than the fuel needs.'
      'Their high cutoff ratio gives more work per unit of heat': 'A larger cutoff ratio lowers the efficiency of the Diesel cycle.'

  - id: 1018
    stem: >-
      With its compressor and turbine inlet temperatures fixed, a gas turbine
      cycle gains efficiency from a regenerator at a low pressure ratio but not
      at a very high one. Why not?
    answer: 'The compressed air is then hotter than the exhaust'
    explain: |
      A regenerator saves fuel by passing heat from the turbine exhaust to the air leaving the compressor.
      A higher pressure ratio warms that air and cools the exhaust, until heat would flow the wrong way.
    wrong:
      'The exhaust is then too hot for the regenerator': 'A larger expansion from the same inlet temperature leaves the exhaust cooler.'
      'The compressed air is then too dense to take up heat': 'Denser air transfers heat better, not worse.'
      'The exhaust is then at too low a pressure to flow': 'The exhaust is near atmospheric pressure at any pressure ratio.'

  - id: 1019
    stem: >-
      Which ideal cycle has the same efficiency as a Carnot cycle that works
      between the same highest and lowest temperatures?
    answer: 'A Stirling cycle with perfect regeneration'
    explain: |
      To match Carnot, a cycle must take all outside heat at its highest temperature and reject heat only at its lowest.
      The Stirling cycle does so along two isotherms, while its regenerator handles the two constant-volume steps.
    wrong:
      'A Brayton cycle with perfect regeneration': 'Its outside heat still enters and leaves over a range of temperatures.'
      'A Rankine cycle with superheat and reheat': 'Most of its heat enters well below the peak steam temperature.'
      'An Otto cycle with isentropic compression': 'Its heat enters at constant volume, while the temperature is still rising.'
