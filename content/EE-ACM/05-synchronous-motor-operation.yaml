skill: Synchronous motor operation
problems:
  - stem: >-
      A {VL}, wye-connected synchronous motor draws {P} at {pf} power factor. Its
      synchronous reactance is {Xs} per phase and its resistance is negligible.
      What is its excitation emf per phase?
    cases:
      501: { VL: 2300 V, P: 400 kW, pf: 0.8 leading, Xs: 8 Ω }
      502: { VL: 460 V, P: 75 kW, pf: 0.9 leading, Xs: 2.2 Ω }
      503: { VL: 4000 V, P: 900 kW, pf: 0.85 leading, Xs: 12 Ω }
      504: { VL: 6600 V, P: 1500 kW, pf: 0.8 leading, Xs: 21 Ω }
    work:
      cs: cos(pf_angle)
      sn: abs(sin(pf_angle)) | 5sf
      V: VL / sqrt(3) | V | 6sf
      I: P / (sqrt(3) * VL * cs) | A | 5sf
      answer: hypot(V + I * Xs * sn, I * Xs * cs) | V
    explain: |
      In a motor E = V − jIX~s~, and a leading current makes E larger than V. Here cos θ = {cs} and sin θ = {sn}.
      V = {VL} / √3 = {V}
      I = P / (√3V~L~ cos θ) = {P} × 1000 / (√3 × {VL} × {cs}) = {I}
      E = √((V + IX~s~ sin θ)² + (IX~s~ cos θ)²) = √(({V} + {I} × {Xs} × {sn})² + ({I} × {Xs} × {cs})²) = {answer}
    wrong:
      hypot(V - I * Xs * sn, I * Xs * cs): 'That subtracts IX~s~ sin θ, as for a motor at lagging power factor.'
      hypot(V, I * Xs): 'That puts the reactance drop at right angles to V, as at unity power factor.'
      hypot(VL + I * Xs * sn, I * Xs * cs): 'That adds the drop of one phase to the line voltage.'

  - stem: >-
      A {VL}, {f}, {p}-pole, wye-connected synchronous motor has a synchronous
      reactance of {Xs} per phase and an excitation emf of {E} per phase.
      Neglecting resistance and saliency, what is its pull-out torque?
    cases:
      505: { VL: 460 V, f: 60 Hz, p: 6, Xs: 2.5 Ω, E: 380 V }
      506: { VL: 2300 V, f: 60 Hz, p: 8, Xs: 12 Ω, E: 1900 V }
      507: { VL: 400 V, f: 60 Hz, p: 4, Xs: 1.8 Ω, E: 340 V }
    work:
      V: VL / sqrt(3) | V | 6sf
      Pm: 3 * V * E / Xs | W | 6sf
      w: 4 * pi * f / p | rad/s | 6sf
      answer: Pm / w | N·m
    explain: |
      The motor pulls out at a torque angle of 90°, where its power is greatest.
      V = {VL} / √3 = {V}
      P~max~ = 3VE / X~s~ = 3 × {V} × {E} / {Xs} = {Pm}
      ω~s~ = 4πf / p = 4π × {f} / {p} = {w}
      T~max~ = P~max~ / ω~s~ = {Pm} / {w} = {answer}
    wrong:
      Pm / 3 / w: 'That is the torque from one phase.'
      3 * VL * E / Xs / w: 'That uses the line voltage in a formula written for phase voltages.'
      Pm / (w * 60 / (2 * pi)): 'That divides the power by the speed in rpm instead of rad/s.'

  - stem: >-
      The rotor of a loaded {p}-pole synchronous motor lags its no-load position
      by {a} mechanical degrees. The load torque then rises by {x} at constant
      voltage and excitation. Neglecting resistance and saliency, what is the new
      torque angle in electrical degrees?
    cases:
      508: { p: 12, a: 4.5, x: 60% }
      509: { p: 20, a: 2.4, x: 80% }
      510: { p: 8, a: 7.7, x: 50% }
    work:
      d1: p / 2 * a * deg | °
      s2: (1 + x) * sin(d1)
      answer: asin(s2) | ° | 1dp
    explain: |
      Torque is proportional to the sine of the torque angle in electrical degrees.
      δ~1~ = (poles / 2) × {a}° = ({p} / 2) × {a}° = {d1}
      sin δ~2~ = (T~2~/T~1~) sin δ~1~ = (1 + {x}) × sin {d1} = {s2}
      δ~2~ = sin^−1^ {s2} = {answer}
    wrong:
      (1 + x) * d1: 'That makes the torque proportional to the angle instead of its sine.'
      asin((1 + x) * sin(a * deg)): 'That never converts the mechanical angle to electrical degrees.'
      d1: 'That is the electrical angle before the load rises.'

  - stem: >-
      A {VL}, wye-connected synchronous motor draws {I} at {pf} leading power
      factor. Its effective armature resistance is {Ra} per phase, and its core,
      friction and windage losses total {Pr}. The field is supplied separately.
      What is its shaft output?
    cases:
      511: { VL: 460 V, I: 85 A, pf: 0.8, Ra: 0.12 Ω, Pr: 2200 W }
      512: { VL: 400 V, I: 52 A, pf: 0.9, Ra: 0.2 Ω, Pr: 1400 W }
      513: { VL: 230 V, I: 66 A, pf: 0.85, Ra: 0.09 Ω, Pr: 1100 W }
    work:
      Pi: sqrt(3) * VL * I * pf | W | 5sf
      Pc: 3 * I^2 * Ra | W
      Po: Pi - Pc - Pr | W | 5sf
      answer: Po | hp | 1dp
    explain: |
      The shaft receives the armature input less the armature copper loss and the rotational losses.
      P~in~ = √3V~L~I cos θ = √3 × {VL} × {I} × {pf} = {Pi}
      P~cu~ = 3I²R~a~ = 3 × {I}² × {Ra} = {Pc}
      P~out~ = {Pi} − {Pc} − {Pr} = {Po}
      In horsepower, {Po} / 746 = {answer}
    wrong:
      Pi - Pc: 'That is the developed power, before the core, friction and windage losses.'
      Pi - Pc / 3 - Pr: 'That subtracts the copper loss of one phase instead of three.'
      VL * I * pf - Pc - Pr: 'That leaves √3 out of the three-phase input.'

  - stem: >-
      A wye-connected synchronous motor on a {VL} supply has a synchronous
      reactance of {Xs} per phase and negligible resistance. Its excitation emf
      is {E} per phase and lags the phase voltage by {d}. What line current does
      it draw?
    cases:
      514: { VL: 460 V, Xs: 2.4 Ω, E: 340 V, d: 25° }
      515: { VL: 2300 V, Xs: 9 Ω, E: 1750 V, d: 28° }
      516: { VL: 400 V, Xs: 3.2 Ω, E: 290 V, d: 23° }
    work:
      V: VL / sqrt(3) | V | 6sf
      Er: sqrt(V^2 + E^2 - 2 * V * E * cos(d)) | V | 5sf
      answer: Er / Xs | A | 1dp
    explain: |
      The phasor difference between the phase voltage and the emf drives the current through X~s~.
      V = {VL} / √3 = {V}
      E~r~ = √(V² + E² − 2VE cos δ) = √({V}² + {E}² − 2 × {V} × {E} × cos {d}) = {Er}
      I = E~r~ / X~s~ = {Er} / {Xs} = {answer}
    wrong:
      (E - V) / Xs: 'That subtracts the magnitudes and ignores the angle between them.'
      sqrt(VL^2 + E^2 - 2 * VL * E * cos(d)) / Xs: 'That combines the line voltage with the phase emf.'
      sqrt(V^2 + E^2 + 2 * V * E * cos(d)) / Xs: 'That adds the two phasors, but the emf opposes the applied voltage.'

  - id: 517
    stem: >-
      A three-phase synchronous motor with no damper winding is at rest with its
      field excited. Why does it fail to start when switched onto a balanced
      60 Hz supply?
    answer: 'Its torque reverses each half cycle and averages zero'
    explain: |
      The stator field reaches full speed at once and sweeps past the rotor poles, pulling them first one way and then the other.
      The rotor has too much inertia to catch up within half a cycle.
    wrong:
      'Its stator field pulsates until the rotor begins to turn': 'Three-phase currents give a rotating field whether or not the rotor turns.'
      'Its back emf at standstill blocks the armature current': 'A field at rest induces no back emf, and the current is very large.'
      'Its DC field cancels the rotating field of the stator': 'A stationary field cannot cancel one that sweeps past it.'

  - id: 518
    stem: >-
      While a synchronous motor accelerates on its damper winding, how should its
      field winding be connected?
    answer: 'Across a discharge resistor'
    explain: |
      At high slip the stator field induces a very high voltage in the many turns of the field winding.
      A resistor holds that voltage down and adds some torque. DC is applied near synchronous speed.
    wrong:
      'Left on open circuit': 'The induced voltage could reach thousands of volts and puncture the insulation.'
      'Across its full DC supply': 'DC at low speed gives pulsating and braking torques that hinder the start.'
      'In series with the stator': 'The field winding is not built for the line voltage or the starting current.'

  - id: 519
    stem: >-
      A synchronous motor on a balanced, sinusoidal supply has pulled into step.
      When do its damper bars again carry appreciable current?
    answer: 'While it hunts about its mean torque angle'
    explain: |
      The bars have an emf only when the rotor moves relative to the rotating field.
      During hunting, the induced currents oppose that relative motion and damp out the swing.
    wrong:
      'While it holds a large, constant torque angle': 'At a steady torque angle the bars turn with the field and cut no flux.'
      'While it runs overexcited as a condenser': 'A stronger steady field is still at rest relative to the bars.'
      'While it idles at a lagging power factor': 'Power factor does not matter; with no relative motion nothing is induced.'

  - id: 520
    stem: >-
      The phasor diagram shows the terminal voltage V and the excitation emf E of
      a cylindrical-rotor synchronous machine, to scale. Phasors rotate
      counterclockwise. How is the machine operating?
    figure: machine-phasors
    answer: 'As a motor, supplying reactive power'
    explain: |
      E lags V, so real power flows into the machine.
      The projection E cos δ is longer than V, so the machine is overexcited and sends reactive power to the line.
    wrong:
      'As a motor, taking reactive power': 'That needs E cos δ to be less than V, but here it is greater.'
      'As a generator, supplying reactive power': 'In a generator the emf leads the terminal voltage.'
      'As a generator, taking reactive power': 'That needs E to lead V, with E cos δ less than V.'

  - id: 521
    stem: >-
      A very lightly loaded salient-pole synchronous motor loses its field
      current but stays exactly in step. What keeps it turning?
    answer: 'Reluctance torque from the uneven air gap'
    explain: |
      Projecting poles tend to line up with the rotating field even when unexcited.
      That torque depends on V² and on the difference between X~d~ and X~q~, and can carry a small load.
    wrong:
      'Induction torque from the damper bars': 'The damper winding gives torque only when there is slip.'
      'Eddy-current torque from the pole faces': 'Eddy-current torque needs the field to move relative to the poles.'
      'Torque from AC induced in the field coils': 'In step, the flux through the field coils is constant and induces nothing.'
