skill: Speed and slip
problems:
  - stem: >-
      A three-phase induction motor is wound for {p} poles and runs on a {f}
      supply. How fast does its magnetic field rotate?
    const: { f: 60 Hz }
    cases:
      701: { p: 4 }
      702: { p: 8 }
      703: { p: 10 }
    work:
      answer: bare(120 * f / p) | rpm
    explain: |
      The field moves past one pair of poles in each cycle. Its speed is called the synchronous speed.
      N~s~ = 120 × f ÷ poles = 120 × {f} ÷ {p} = {answer}
    wrong:
      bare(60 * f / p): 'The factor 60 goes with pairs of poles; with poles, use 120.'
      bare(120 * 50 / p): 'That is the speed on a 50 Hz supply.'
      bare(120 * f / (3 * p)): 'That multiplies the poles by three phases, but the phases make one field with {p} poles.'

  - stem: >-
      A tachometer reads {N} on the shaft of a loaded induction motor. The motor
      has {p} poles and runs on {f}. What is its percent slip?
    const: { f: 60 Hz }
    cases:
      704: { N: 1725 rpm, p: 4 }
      705: { N: 1145 rpm, p: 6 }
      706: { N: 3470 rpm, p: 2 }
    work:
      Ns: bare(120 * f / p) | rpm
      answer: (Ns - N) / Ns | % | 2dp
    explain: |
      Slip is how far the rotor falls behind the field, as a percentage of synchronous speed.
      N~s~ = 120 × f ÷ poles = 120 × {f} ÷ {p} = {Ns}
      Slip = (N~s~ − N) ÷ N~s~ × 100% = ({Ns} − {N}) ÷ {Ns} × 100% = {answer}
    wrong:
      (Ns - N) / N: 'That divides by the shaft speed instead of the synchronous speed.'
      N / Ns: 'That is the shaft speed as a percentage of synchronous speed.'
      bare(Ns - N): 'That is the slip in rpm, not yet divided by the synchronous speed.'

  - stem: >-
      A {f} squirrel-cage motor has {p} poles. Its data sheet gives a full-load
      slip of {s}. How fast does the shaft turn at full load?
    const: { f: 60 Hz }
    cases:
      707: { p: 4, s: 3% }
      708: { p: 6, s: 4% }
      709: { p: 8, s: 5% }
    work:
      Ns: bare(120 * f / p) | rpm
      d: s * Ns | rpm
      answer: Ns - d | rpm
    explain: |
      The shaft turns at synchronous speed less the slip.
      N~s~ = 120 × f ÷ poles = 120 × {f} ÷ {p} = {Ns}
      Slip in rpm = {s} × {Ns} = {d}
      N = {Ns} − {d} = {answer}
    wrong:
      Ns: 'That is the speed of the field; the rotor turns more slowly.'
      Ns + d: 'That adds the slip, but a motor runs below synchronous speed.'
      Ns * 50 / 60 * (1 - s): 'That starts from the synchronous speed for 50 Hz.'

  - stem: >-
      The nameplate of a three-phase induction motor reads {f}, {N}. For how many
      poles is the motor wound?
    const: { f: 60 Hz }
    choice: '{answer} poles'
    cases:
      710: { N: 1165 rpm }
      711: { N: 870 rpm }
      712: { N: 1750 rpm }
    work:
      x: bare(120 * f / N) | 2dp
      answer: 2 * floor(x / 2)
      Ns: bare(120 * f / answer) | rpm
    explain: |
      The nameplate speed is a little below synchronous speed, and poles come in pairs.
      120 × f ÷ rpm = 120 × {f} ÷ {N} = {x}
      The even number just below this is {answer}, for which the synchronous speed is {Ns}.
    wrong:
      answer + 2: 'That rounds up, so the field would turn more slowly than the shaft.'
      answer / 2: 'That is the number of pairs of poles.'
      answer * 3: 'That multiplies by the three phases, which share the same poles.'

  - stem: >-
      A {P} motor has a synchronous speed of {Ns} and a full-load speed of {Nf}.
      On the job, at rated voltage, it turns at {N}. Take the slip as proportional
      to the load. About what power is it delivering?
    cases:
      713: { P: 20 hp, Ns: 1800 rpm, Nf: 1745 rpm, N: 1765 rpm }
      714: { P: 15 hp, Ns: 1200 rpm, Nf: 1165 rpm, N: 1174 rpm }
      715: { P: 10 hp, Ns: 3600 rpm, Nf: 3490 rpm, N: 3525 rpm }
    work:
      d: Ns - N | rpm
      df: Ns - Nf | rpm
      answer: P * d / df | hp | 1dp
    explain: |
      Compare the slip now with the slip at full load.
      Slip now = {Ns} − {N} = {d}
      Full-load slip = {Ns} − {Nf} = {df}
      Output = {P} × {d} ÷ {df} = {answer}
    wrong:
      P * (N - Nf) / df: 'That measures from the full-load speed, which gives the unused part of the rating.'
      P * N / Nf: 'That scales the power by the shaft speeds instead of the slips.'
      P * df / d: 'That turns the slip ratio upside down; less slip means less load.'

  - id: 716
    stem: >-
      More rice is fed into a mill that is driven by an induction motor. The
      supply stays steady, and the motor is still within its rating. What happens
      to the slip and to the speed of the stator field?
    answer: 'Slip rises; field speed stays the same'
    explain: |
      The supply frequency and the poles fix the speed of the field.
      Extra load slows the rotor a little. The greater slip induces more rotor current, which gives more torque.
    wrong:
      'Slip rises; field speed becomes lower': 'The rotor slows, but load cannot slow the field.'
      'Slip falls; field speed stays the same': 'Less slip would give less rotor current and less torque.'
      'Slip falls; field speed becomes lower': 'The field speed is fixed by the supply, and the rotor falls farther behind it.'

  - id: 717
    stem: >-
      A centrifugal pump and its motor were built for 380 V, 50 Hz, where the motor
      ran at full load. They are installed unchanged on 460 V, 60 Hz. What is the
      likely result?
    answer: 'The pump runs faster and overloads the motor'
    explain: |
      The volts per hertz are about the same, but the speed rises by 20% with the frequency.
      A centrifugal pump then takes about 1.2^3^, or 1.7 times the power. The motor can give only about 1.2 times as much.
    wrong:
      'The pump runs faster and the motor current falls': 'The faster pump needs much more torque, so the current rises despite the higher voltage.'
      'The pump runs slower and overloads the motor': 'A higher frequency makes the field and the rotor turn faster.'
      'The pump runs slower and the motor current falls': 'That happens when a 60 Hz pump is run on 50 Hz at a matching lower voltage.'
