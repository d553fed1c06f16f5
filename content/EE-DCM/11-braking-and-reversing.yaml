skill: Braking and reversing
problems:
  - stem: >-
      A {V} shunt motor with an armature circuit of {Ra} is running with an
      armature current of {Ia} when it is plugged by reversing its armature
      connections. What added resistance limits the first surge of armature
      current to {Ib}?
    cases:
      1101: { V: 230 V, Ra: 0.3 Ω, Ia: 45 A, Ib: 80 A }
      1102: { V: 440 V, Ra: 0.18 Ω, Ia: 130 A, Ib: 235 A }
      1103: { V: 120 V, Ra: 0.55 Ω, Ia: 16 A, Ib: 28 A }
    work:
      E: V - Ia * Ra | V
      answer: (V + E) / Ib - Ra | Ω
    explain: |
      In plugging, the reversed supply and the back emf drive current the same way.
      E = V − I~a~R~a~ = {V} − {Ia} × {Ra} = {E}
      R = (V + E) / I − R~a~ = ({V} + {E}) / {Ib} − {Ra} = {answer}
    wrong:
      V / Ib - Ra: 'That leaves out the emf, as for starting from rest.'
      E / Ib - Ra: 'That leaves out the supply, as for dynamic braking.'
      (V + E) / Ib: 'That is the whole circuit resistance, including the armature.'

  - stem: >-
      The {V} shunt motor shown has R~a~ = {Ra} and runs at {N1} with an armature
      current of {Ia}. The switch is thrown from Run to Brake, where R~b~ = {Rb}.
      What electromagnetic braking torque remains when the speed has fallen to
      {N2}?
    figure: dynamic-braking
    cases:
      1104: { V: 230 V, Ra: 0.35 Ω, N1: 1150 rpm, Ia: 40 A, Rb: 2.8 Ω, N2: 700 rpm }
      1105: { V: 440 V, Ra: 0.3 Ω, N1: 850 rpm, Ia: 80 A, Rb: 2.5 Ω, N2: 350 rpm }
      1106: { V: 120 V, Ra: 0.4 Ω, N1: 1750 rpm, Ia: 22 A, Rb: 2.4 Ω, N2: 1200 rpm }
    work:
      E1: V - Ia * Ra | V
      E2: E1 * N2 / N1 | V | 6sf
      I: E2 / (Ra + Rb) | A | 6sf
      w: 2 * pi * N2 | rad/s | 6sf
      answer: E2 * I / w | N·m
    explain: |
      The field stays on the line, so the machine generates into the resistor with an emf proportional to speed.
      E~1~ = V − I~a~R~a~ = {V} − {Ia} × {Ra} = {E1}
      E~2~ = E~1~N~2~ / N~1~ = {E1} × {N2} / {N1} = {E2}
      I = E~2~ / (R~a~ + R~b~) = {E2} / ({Ra} + {Rb}) = {I}
      ω = 2πN~2~ / 60 = 2π × {N2} / 60 = {w}
      T = E~2~I / ω = {E2} × {I} / {w} = {answer}
    wrong:
      E1^2 / (Ra + Rb) / (2 * pi * N1): 'That is the torque at the first instant of braking.'
      E2^2 / Rb / w: 'That leaves the armature resistance out of the braking loop.'
      E2 * (V + E2) / (Ra + Rb) / w: 'That adds the supply voltage to the emf, as in plugging.'

  - stem: >-
      A {V} shunt motor with an armature circuit of {Ra} drives a conveyor at
      {N1} with an armature current of {I1}. A downhill load then overhauls it,
      and the armature regenerates {I2}. With constant flux, what is the new
      speed?
    cases:
      1107: { V: 230 V, Ra: 0.3 Ω, N1: 1150 rpm, I1: 50 A, I2: 36 A }
      1108: { V: 500 V, Ra: 0.22 Ω, N1: 850 rpm, I1: 120 A, I2: 95 A }
      1109: { V: 250 V, Ra: 0.45 Ω, N1: 1750 rpm, I1: 36 A, I2: 24 A }
    work:
      E1: V - I1 * Ra | V
      E2: V + I2 * Ra | V
      answer: N1 * E2 / E1 | rpm
    explain: |
      To send current back to the line, the emf must exceed the supply voltage by the armature drop.
      Motoring: E~1~ = V − I~1~R~a~ = {V} − {I1} × {Ra} = {E1}
      Regenerating: E~2~ = V + I~2~R~a~ = {V} + {I2} × {Ra} = {E2}
      N~2~ = N~1~E~2~ / E~1~ = {N1} × {E2} / {E1} = {answer}
    wrong:
      N1 * (V - I2 * Ra) / E1: 'That subtracts the new armature drop, as if the machine were still motoring.'
      N1 * V / E1: 'That is the speed at which the current is zero and regeneration just begins.'
      N1 * E2 / V: 'That takes the supply voltage as the back emf at {N1}.'

  - id: 1113
    stem: >-
      A shunt motor and a permanent-magnet motor are fed from the same DC panel.
      During a shutdown, the two supply cables to the panel are interchanged. How
      do the motors run when restarted?
    answer: 'Shunt motor as before, magnet motor reversed'
    explain: |
      Torque reverses when either the flux or the armature current reverses, but not when both do.
      Reversing the supply reverses both in a shunt motor. The magnets keep their polarity.
    wrong:
      'Shunt motor reversed, magnet motor as before': 'It is the shunt motor in which two reversals cancel.'
      'Shunt motor reversed, magnet motor reversed': 'The shunt field reverses along with its armature, so that torque is unchanged.'
      'Shunt motor as before, magnet motor as before': 'The magnet motor gets reversed current in an unchanged field.'

  - id: 1114
    stem: >-
      A DC shunt motor is stopped by plugging. Why does the controller need a
      zero-speed switch, which dynamic braking can do without?
    answer: 'The motor would otherwise run up in reverse'
    explain: |
      In plugging the reversed supply keeps driving current at standstill, so the torque does not vanish there.
      In dynamic braking the current comes from the emf and dies away with the speed.
    wrong:
      'The current would otherwise peak at standstill': 'The current is greatest at the first instant, when the emf adds to the supply.'
      'The motor would otherwise keep creeping forward': 'Fading torque at low speed is a weakness of dynamic braking, not of plugging.'
      'The armature would otherwise feed the line': 'A plugged motor draws power from the line throughout.'

  - id: 1115
    stem: >-
      A moving series traction motor is taken off the line and closed on a
      resistor to brake as a self-excited generator. What else is needed for
      braking torque to build up?
    answer: 'Reversing the field relative to the armature'
    explain: |
      The armature current reverses when the machine begins to generate.
      Left as it was, the series field would then wipe out the residual flux. Reconnecting it keeps the field current in its old direction.
    wrong:
      'Reversing both the field and the armature leads': 'That leaves them the same relative to each other, so the flux still collapses.'
      'Raising the resistor above the critical resistance': 'A self-excited generator builds up below its critical resistance, not above.'
      'Short-circuiting the series field winding': 'With no field current there is just residual flux, and almost no torque.'

  - id: 1116
    stem: >-
      A cumulative compound generator on a live DC bus loses its prime mover and
      begins to motor, with no connection changed. How does it run?
    answer: 'Differentially compounded, in the same direction'
    explain: |
      The shunt field keeps its polarity, while the current in the armature and the series field reverses.
      The series mmf now opposes the shunt mmf. The torque, which opposed the rotation, now drives it.
    wrong:
      'Cumulatively compounded, in the same direction': 'The series field current has reversed, but the shunt field current has not.'
      'Differentially compounded, in the opposite direction': 'Generator torque opposed the rotation, so the reversed torque keeps it turning the same way.'
      'Cumulatively compounded, in the opposite direction': 'It is the series mmf that reverses, and the rotation that stays.'
