skill: Power and energy metering
problems:
  - stem: >-
      A wattmeter reads {W} on a {V} load. Its {Rp} voltage circuit and a {Rv}
      voltmeter are both connected on the load side of its current coil. The
      wattmeter is uncompensated. What power does the load take?
    cases:
      301: { W: 85 W, V: 230 V, Rp: 8000 Ω, Rv: 15000 Ω }
      302: { W: 42 W, V: 115 V, Rp: 3500 Ω, Rv: 6000 Ω }
      303: { W: 120 W, V: 220 V, Rp: 6000 Ω, Rv: 9000 Ω }
    work:
      Pp: V^2 / Rp | W | 5sf
      Pv: V^2 / Rv | W | 5sf
      answer: W - Pp - Pv | W
    explain: |
      A wattmeter measures everything downstream of its current coil, instruments included.
      P~p~ = V² / R~p~ = {V}² / {Rp} = {Pp}
      P~V~ = V² / R~V~ = {V}² / {Rv} = {Pv}
      P = W − P~p~ − P~V~ = {W} − {Pp} − {Pv} = {answer}
    wrong:
      W - Pp: 'That forgets the voltmeter, whose current also passes through the current coil.'
      W - Pv: "That forgets the loss in the wattmeter's own voltage circuit."
      W + Pp + Pv: 'That adds the instrument losses, which the reading already includes.'

  - stem: >-
      A three-phase watt-hour meter with a secondary disk constant K~h~ = {Kh} per
      revolution is fed by {Ip}:5 A current transformers and {Vp}:120 V voltage
      transformers. Its disk makes {n} revolutions in {t}. What is the load?
    cases:
      304: { Kh: 1.8 Wh, Ip: 50, Vp: 8400, n: 10, t: 54 s }
      305: { Kh: 1.2 Wh, Ip: 200, Vp: 2400, n: 8, t: 48 s }
      306: { Kh: 2.4 Wh, Ip: 100, Vp: 4200, n: 5, t: 60 s }
    const: { hour: 3600 s/h }
    work:
      Ps: Kh * n / t | W
      CT: Ip / 5
      VT: Vp / 120
      answer: Ps * CT * VT | kW
    explain: |
      Each revolution stands for K~h~ of energy at the meter, for all phases together. Both ratios scale it to the line.
      P~meter~ = 3600 K~h~n / t = {hour} × {Kh} × {n} / {t} = {Ps}
      CT ratio = {Ip} / 5 = {CT}, and VT ratio = {Vp} / 120 = {VT}
      P = {Ps} × {CT} × {VT} = {answer}
    wrong:
      Ps * CT: 'That leaves out the ratio of the voltage transformers.'
      Ps * VT: 'That leaves out the ratio of the current transformers.'
      3 * Ps * CT * VT: 'That multiplies by three, but the disk already sums the phases.'

  - stem: >-
      A single-phase energy meter marked {K} makes {n} revolutions in {t} on a
      test load of {V} and {I} at a power factor of {pf}. What is its percent
      registration?
    cases:
      307: { K: 600 rev/kWh, n: 20, t: 84 s, V: 230 V, I: 10 A, pf: 0.6 }
      308: { K: 400 rev/kWh, n: 15, t: 51 s, V: 230 V, I: 15 A, pf: 0.8 }
      309: { K: 1200 rev/kWh, n: 25, t: 86 s, V: 240 V, I: 5 A, pf: 0.75 }
    const: { hour: 3600 s/h }
    work:
      Em: n / K | Wh | 6sf
      Et: V * I * pf * t | Wh | 6sf
      answer: Em / Et | %
    explain: |
      Percent registration is the energy recorded over the true energy; above 100% the meter is fast.
      Recorded = n / K = {n} / ({K}) = {Em}
      True = VI cos θ × t = {V} × {I} × {pf} × {t} / ({hour}) = {Et}
      Registration = {Em} / {Et} = {answer}
    wrong:
      Et / Em: 'That is the correction factor, true energy over recorded energy.'
      Em / (V * I * t): 'That compares the meter with volt-ampere-hours, leaving out the power factor.'
      Em / (V * I * sin(acos(pf)) * t): 'That uses sin θ, which gives reactive energy.'

  - stem: >-
      A bar-primary current transformer with {N} secondary turns delivers {Is} to
      a purely resistive secondary circuit. Referred to the primary, its
      magnetizing current is {Im} and its core-loss current is {Ic}. Taking the
      turns ratio as nominal, by how much does it read low?
    cases:
      310: { N: 60, Is: 5 A, Im: 6 A, Ic: 3.5 A }
      311: { N: 120, Is: 4 A, Im: 7 A, Ic: 4 A }
      312: { N: 200, Is: 4.5 A, Im: 9 A, Ic: 5 A }
    work:
      I1: N * Is | A
      Ip: hypot(I1 + Ic, Im) | A | 6sf
      answer: (Ip - I1) / Ip | % | 2dp
    explain: |
      With a resistive burden, the core-loss current is in phase with the reflected secondary current. The magnetizing current is at 90° and mainly shifts the phase.
      NI~s~ = {N} × {Is} = {I1}
      I~p~ = √((NI~s~ + I~c~)² + I~m~²) = √(({I1} + {Ic})² + {Im}²) = {Ip}
      Error = (I~p~ − NI~s~) / I~p~ = ({Ip} − {I1}) / {Ip} = {answer}
    wrong:
      hypot(Im, Ic) / (I1 + hypot(Im, Ic)): 'That puts the whole exciting current in phase with the secondary current.'
      1 - I1 / hypot(I1 + Im, Ic): 'That puts the magnetizing current in phase, as with a purely inductive burden.'
      (Im + Ic) / (I1 + Im + Ic): 'That adds all three currents arithmetically.'

  - id: 313
    stem: >-
      Two small holes are drilled on opposite sides of the disk of an induction
      watt-hour meter. What do they prevent?
    answer: 'Slow rotation when no load is connected'
    explain: |
      The light-load adjustment adds a small torque from the voltage coil alone, which can make the disk creep.
      A hole arriving under the pole distorts the eddy currents and holds the disk there.
    wrong:
      'Overspeeding when a heavy load is connected': 'The brake magnet keeps the speed proportional to the load.'
      'Underregistration at a low power factor': 'The lag adjustment corrects that, by setting the phase of the voltage flux.'
      'Warping of the disk in hot weather': 'The holes act on the eddy currents, and do nothing for expansion.'

  - id: 314
    stem: >-
      The permanent magnet of an induction watt-hour meter loses 2% of its flux.
      How does the meter register at normal load?
    answer: 'About 4% fast'
    explain: |
      The magnet both induces the braking eddy currents and acts on them, so braking torque varies as Φ² × speed.
      The driving torque is unchanged, so the speed is multiplied by 1/0.98², or about 1.04.
    wrong:
      'About 2% fast': 'That takes braking torque as proportional to the flux instead of its square.'
      'About 2% slow': 'The magnet brakes the disk rather than driving it, and its effect goes as Φ².'
      'About 4% slow': 'A weaker brake lets the disk turn faster, not slower.'

  - id: 315
    stem: >-
      A test bench feeds an energy meter's voltage circuit at rated voltage and
      its current circuit from a separate low-voltage source. What is the purpose
      of this phantom loading?
    answer: 'To test at full load while using little power'
    explain: |
      The meter responds to its voltage, its current and the angle between them, wherever they come from.
      One source gives high voltage at a tiny current and the other high current at a few volts, so neither supplies much.
    wrong:
      'To test without needing any reference instrument': 'The registration must still be compared with a standard.'
      'To keep the current coil from heating during the test': 'The coil carries the full test current and heats as in service.'
      'To cancel the effect of friction in the bearings': 'Friction is unchanged; the light-load adjustment offsets it.'

  - id: 316
    stem: >-
      Why does a dangerous voltage appear if the ammeter is disconnected from a
      current transformer on a loaded feeder without first shorting the secondary?
    answer: 'All the primary current then magnetizes the core'
    explain: |
      The feeder load fixes the primary current, and the secondary ampere-turns normally cancel nearly all of it.
      Without them, the flux snaps between saturation limits each half cycle and induces high peaks in the many secondary turns.
    wrong:
      'The primary current then rises to a short-circuit level': 'The load sets the primary current, which hardly changes.'
      'The full line voltage then lies across the primary': 'The primary is in series with the load and still drops very little.'
      'The flux in the core then collapses and stays at zero': 'The flux grows to saturation; a flux of zero would induce nothing.'

  - id: 317
    stem: >-
      An electrodynamic wattmeter rated 5 A and 240 V has a full scale of 1200 W.
      It reads 400 W on a 230 V reactor whose power factor is 0.15. What is the
      condition of the instrument?
    answer: 'Its current coil is overloaded'
    explain: |
      The pointer shows VI cos θ, so it gives no warning of excess current at a low power factor.
      Here I = 400 W / (230 V × 0.15) = 11.6 A, over twice the rating.
    wrong:
      'Its voltage coil is overloaded': 'The voltage circuit has 230 V across it, within its 240 V rating.'
      'Both its coils are overloaded': 'The power factor does not affect the voltage circuit, which is within its rating.'
      'Neither coil is overloaded': 'A reading of one-third scale hides a current of 11.6 A.'
