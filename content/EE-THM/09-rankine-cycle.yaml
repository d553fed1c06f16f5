skill: Rankine cycle
problems:
  - stem: >-
      In a Rankine cycle, steam enters the turbine with an enthalpy of {h1} and
      leaves at {h2}. Condensate at {h3}, with a specific volume of {v}, is
      pumped isentropically from {pc} to {pb}. Allowing for the pump work, what
      is the thermal efficiency of the cycle, to two decimal places?
    close: true
    cases:
      901: { h1: 3375 kJ/kg, h2: 2090 kJ/kg, h3: 192 kJ/kg, v: 0.00101 m³/kg, pc: 10 kPa, pb: 10000 kPa }
      902: { h1: 3215 kJ/kg, h2: 2230 kJ/kg, h3: 251 kJ/kg, v: 0.00102 m³/kg, pc: 20 kPa, pb: 4000 kPa }
      903: { h1: 3303 kJ/kg, h2: 2129 kJ/kg, h3: 192 kJ/kg, v: 0.00101 m³/kg, pc: 10 kPa, pb: 6000 kPa }
    work:
      wt: h1 - h2 | kJ/kg
      wp: v * (pb - pc) | kJ/kg | 2dp
      q: h1 - h3 - wp | kJ/kg | 2dp
      answer: (wt - wp) / q | % | 2dp
    explain: |
      Efficiency is the net work divided by the heat that the boiler adds to the pumped feedwater.
      w~t~ = h~in~ − h~out~ = {h1} − {h2} = {wt}
      w~p~ = vΔp = {v} × ({pb} − {pc}) = {wp}
      q~in~ = h~in~ − h~f~ − w~p~ = {h1} − {h3} − {wp} = {q}
      η = (w~t~ − w~p~) / q~in~ = ({wt} − {wp}) / ({q}) = {answer}
    wrong:
      wt / (h1 - h3): 'That neglects the pump work in both the net work and the heat added.'
      wt / q: 'That uses the whole turbine work, though part of it must drive the pump.'
      (wt - wp) / h1: 'That divides by the whole enthalpy of the steam, though the feedwater brings part of it.'

  - stem: >-
      Steam with h = {h1} and s = {s} expands isentropically in a turbine to {p}
      absolute. There, s~f~ = {sf}, s~fg~ = {sfg}, h~f~ = {hf} and
      h~fg~ = {hfg}. What is the turbine work?
    cases:
      904: { h1: 3232 kJ/kg, s: 6.923 kJ/(kg·K), p: 10 kPa, sf: 0.649 kJ/(kg·K), sfg: 7.500 kJ/(kg·K), hf: 192 kJ/kg, hfg: 2392 kJ/kg }
      905: { h1: 3317 kJ/kg, s: 6.821 kJ/(kg·K), p: 20 kPa, sf: 0.832 kJ/(kg·K), sfg: 7.075 kJ/(kg·K), hf: 251 kJ/kg, hfg: 2358 kJ/kg }
      906: { h1: 3400 kJ/kg, s: 6.727 kJ/(kg·K), p: 15 kPa, sf: 0.755 kJ/(kg·K), sfg: 7.252 kJ/(kg·K), hf: 226 kJ/kg, hfg: 2372 kJ/kg }
    work:
      x: (s - sf) / sfg | 5sf
      h2: hf + x * hfg | kJ/kg | 5sf
      answer: h1 - h2 | kJ/kg | 0dp
    explain: |
      The exhaust has the entropy of the inlet steam, which fixes its quality and so its enthalpy.
      x = (s − s~f~) / s~fg~ = ({s} − {sf}) / ({sfg}) = {x}
      h~2~ = h~f~ + xh~fg~ = {hf} + {x} × {hfg} = {h2}
      w = h~1~ − h~2~ = {h1} − {h2} = {answer}
    wrong:
      h1 - hf - hfg: 'That takes the exhaust as dry saturated steam, but it is wet.'
      h1 - x * hfg: 'That leaves h~f~ out of the exhaust enthalpy.'
      h1 - hf - s / sfg * hfg: 'That finds the quality without subtracting s~f~.'

  - stem: >-
      Steam enters an adiabatic turbine with an enthalpy of {h1}.
      An isentropic expansion would
      end at {hs}, but the isentropic efficiency is {eta}. At the exhaust
      pressure, h~f~ = {hf} and h~fg~ = {hfg}. What is the actual quality of the
      exhaust?
    cases:
      907: { h1: 3331 kJ/kg, hs: 2198 kJ/kg, eta: 78%, hf: 192 kJ/kg, hfg: 2392 kJ/kg }
      908: { h1: 3116 kJ/kg, hs: 2222 kJ/kg, eta: 85%, hf: 251 kJ/kg, hfg: 2358 kJ/kg }
      909: { h1: 3423 kJ/kg, hs: 2180 kJ/kg, eta: 81%, hf: 192 kJ/kg, hfg: 2392 kJ/kg }
    work:
      w: eta * (h1 - hs) | kJ/kg | 6sf
      h2: h1 - w | kJ/kg | 6sf
      answer: (h2 - hf) / hfg | % | 1dp
    explain: |
      A real turbine takes out only part of the ideal enthalpy drop, so its exhaust is drier.
      w = η(h~1~ − h~2s~) = {eta} × ({h1} − {hs}) = {w}
      h~2~ = h~1~ − w = {h1} − {w} = {h2}
      x = (h~2~ − h~f~) / h~fg~ = ({h2} − {hf}) / ({hfg}) = {answer}
    wrong:
      (hs - hf) / hfg: 'That is the quality after an isentropic expansion.'
      (h1 - (h1 - hs) / eta - hf) / hfg: 'That divides the ideal drop by the efficiency, as is done for a compressor.'
      (h2 - hf) / (hf + hfg): 'That divides by h~g~ instead of h~fg~.'

  - stem: >-
      In a reheat cycle, steam enters the high-pressure turbine with an
      enthalpy of {h1} and
      leaves at {h2}. It is reheated to {h3} and leaves the low-pressure turbine
      at {h4}. The condensate is at {hf}. Neglecting pump work, what is the
      thermal efficiency?
    cases:
      910: { h1: 3400 kJ/kg, h2: 3000 kJ/kg, h3: 3468 kJ/kg, h4: 2356 kJ/kg, hf: 192 kJ/kg }
      911: { h1: 3375 kJ/kg, h2: 2931 kJ/kg, h3: 3468 kJ/kg, h4: 2451 kJ/kg, hf: 251 kJ/kg }
      912: { h1: 3450 kJ/kg, h2: 3056 kJ/kg, h3: 3560 kJ/kg, h4: 2293 kJ/kg, hf: 192 kJ/kg }
    work:
      w: (h1 - h2) + (h3 - h4) | kJ/kg
      q: (h1 - hf) + (h3 - h2) | kJ/kg
      answer: w / q | % | 1dp
    explain: |
      Both turbines give work, and both the boiler and the reheater add heat.
      w = (h~1~ − h~2~) + (h~3~ − h~4~) = ({h1} − {h2}) + ({h3} − {h4}) = {w}
      q~in~ = (h~1~ − h~f~) + (h~3~ − h~2~) = ({h1} − {hf}) + ({h3} − {h2}) = {q}
      η = w / q~in~ = {w} / ({q}) = {answer}
    wrong:
      w / (h1 - hf): 'That leaves out the heat added in the reheater.'
      (h1 - h4) / q: 'That takes the work as one drop from first inlet to last exhaust, missing the gain from reheating.'
      (h1 - h4) / (h1 - hf): 'That treats the plant as a simple cycle, leaving reheat out of both the work and the heat.'

  - stem: >-
      An adiabatic turbine takes {m} of steam with an enthalpy of {h1}.
      Partway through, {y} of
      the steam is bled to a feedwater heater at {h2}. The rest leaves for the
      condenser at {h3}. What power does the turbine develop?
    cases:
      913: { m: 40 kg/s, h1: 3331 kJ/kg, y: 18%, h2: 2800 kJ/kg, h3: 2198 kJ/kg }
      914: { m: 65 kg/s, h1: 3423 kJ/kg, y: 21%, h2: 2871 kJ/kg, h3: 2180 kJ/kg }
      915: { m: 24 kg/s, h1: 3232 kJ/kg, y: 13%, h2: 2697 kJ/kg, h3: 2281 kJ/kg }
    work:
      wa: h1 - h2 | kJ/kg
      wb: (1 - y) * (h2 - h3) | kJ/kg | 5sf
      P: m * (wa + wb) | kW | 5sf
      answer: P | MW
    explain: |
      All the steam works down to the bleed point, and only the remainder works beyond it.
      w~a~ = h~1~ − h~2~ = {h1} − {h2} = {wa}
      w~b~ = (1 − y)(h~2~ − h~3~) = (1 − {y}) × ({h2} − {h3}) = {wb}
      P = ṁ(w~a~ + w~b~) = {m} × ({wa} + {wb}) = {P} = {answer}
    wrong:
      m * (h1 - h3): 'That sends all the steam through to the condenser.'
      m * (1 - y) * (h1 - h3): 'That ignores the work done by the bled steam before it leaves.'
      m * (wa + y * (h2 - h3)): 'That sends the bled fraction, instead of the remainder, through the last stages.'

  - stem: >-
      The steam for a turbine-generator has an isentropic enthalpy drop of {dh}.
      The isentropic efficiency of the turbine is {et}, and the generator is
      {eg} efficient. Neglecting other losses, what is the steam rate per
      kilowatt-hour generated?
    cases:
      916: { dh: 1070 kJ/kg, et: 82%, eg: 96% }
      917: { dh: 845 kJ/kg, et: 76%, eg: 94% }
      918: { dh: 1243 kJ/kg, et: 86%, eg: 97% }
    work:
      w: dh * et * eg | kJ/kg | 6sf
      answer: 1 / w | kg/kWh
    explain: |
      The steam rate is the mass of steam that yields one kilowatt-hour, which is 3600 kJ.
      w = η~t~η~g~Δh~s~ = {et} × {eg} × {dh} = {w}
      Steam rate = (3600 kJ/kWh) / w = (3600 kJ/kWh) / ({w}) = {answer}
    wrong:
      1 / dh: 'That is the ideal steam rate, with no losses in either machine.'
      et * eg / dh: 'That multiplies the ideal rate by the efficiencies, but losses call for more steam.'
      1 / (dh * et): 'That is the steam per kilowatt-hour at the shaft, before the generator loss.'

  - id: 919
    stem: >-
      The pump and the turbine of a Rankine cycle handle the same mass flow over
      the same range of pressure. Why does the pump take only about 1% of the
      work that the turbine gives?
    answer: 'Water has a far smaller specific volume than steam'
    explain: |
      Reversible steady-flow work per kilogram is ∫v dp, so over the same pressures it is set by the specific volume.
      This is why the cycle condenses the steam fully before raising its pressure.
    wrong:
      'Water has a far higher specific heat than steam': 'Specific heat does not enter the pump work, vΔp.'
      'A pump has far lower friction losses than a turbine': 'The difference remains when both machines are ideal.'
      'The boiler supplies most of the pressure rise': 'The pump supplies all of it; the boiler adds heat at nearly constant pressure.'

  - id: 920
    stem: >-
      Steam bled from a turbine to heat the feedwater does less work than it
      could. Why does the efficiency of the cycle rise nonetheless?
    answer: 'The boiler adds heat at a higher mean temperature'
    explain: |
      Regeneration takes over the coldest part of the heating, so the fuel heats only water that is already hot.
      The latent heat of the bled steam stays in the cycle instead of going to the condenser.
    wrong:
      'The condenser rejects heat at a lower temperature': 'The gain remains with the condenser temperature unchanged; it simply receives less steam.'
      'The steam reaches the turbine with more superheat': 'The state at the turbine inlet is the same with or without feed heating.'
      'The pump needs less work to move the warmer water': 'Warmer water has a slightly larger volume and needs slightly more work.'

  - id: 921
    stem: >-
      The boiler pressure of a simple ideal Rankine cycle is raised from 4 MPa
      to 10 MPa. The turbine inlet stays at 500 °C and the condenser at 10 kPa.
      What happens to the efficiency and to the turbine exhaust?
    answer: 'Efficiency rises; the exhaust is wetter'
    explain: |
      A higher pressure raises the mean temperature at which heat is added.
      It also lowers the inlet entropy, so the expansion ends deeper in the wet region; reheat is the usual remedy.
    wrong:
      'Efficiency rises; the exhaust is drier': 'That is the effect of raising the inlet temperature, not the pressure.'
      'Efficiency falls; the exhaust is wetter': 'The extra pump work is small beside the gain from boiling at a higher temperature.'
      'Efficiency falls; the exhaust is drier': 'That is the effect of raising the condenser pressure.'
