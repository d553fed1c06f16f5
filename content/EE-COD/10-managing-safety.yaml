skill: Managing safety at work
problems:
  - id: 1001
    stem: >-
      Operators are exposed to arc flash while racking breakers by hand. Which
      measure ranks highest in the hierarchy of hazard controls?
    answer: 'Fitting a remote racking drive'
    explain: |
      The order is elimination, substitution, engineering controls, administrative controls and, last, protective equipment.
      Remote racking is an engineering control: it takes the person out of the danger zone.
    wrong:
      'Issuing higher-rated arc suits': 'Protective equipment ranks last, since it only lessens the injury.'
      'Requiring a signed work permit': 'A permit is an administrative control, which depends on people following it.'
      'Retraining the operators yearly': 'Training is an administrative control, and it leaves the operator in front of the breaker.'

  - stem: >-
      In one year, {N} employees each worked {h} of regular time, and together
      they added {ot} of overtime. There were {n} disabling injuries and {m}
      first-aid cases. What is the disabling injury frequency rate, per million
      employee-hours?
    cases:
      1002: { N: 340, h: 2400 h, ot: 68000 h, n: 5, m: 12 }
      1003: { N: 185, h: 2080 h, ot: 46000 h, n: 3, m: 8 }
      1004: { N: 720, h: 2300 h, ot: 190000 h, n: 7, m: 16 }
    work:
      H: N * h + ot | h
      answer: bare(n * 1000000 / H) | 2dp
    explain: |
      The rate compares disabling injuries with all the hours of exposure, so that workplaces of any size can be compared.
      Exposure = {N} × {h} + {ot} = {H}
      Rate = injuries × 1,000,000 / exposure = {n} × 1,000,000 / {H} = {answer}
    wrong:
      bare((n + m) * 1000000 / H): 'That counts the first-aid cases, which are not disabling injuries.'
      bare(n * 1000000 / (N * h)): 'That leaves the overtime out of the exposure.'
      bare((n + m) * 1000000 / (N * h)): 'That counts the first-aid cases and also leaves out the overtime.'

  - stem: >-
      In {H} of employee exposure, a contractor has {n} temporary disabilities
      that cost {d} days in all. It also has one permanent partial disability,
      with {a} days of actual absence and a scheduled charge of {s} days. What
      is its severity rate, in days per million employee-hours?
    cases:
      1005: { H: 640000 h, n: 4, d: 86, a: 45, s: 300 }
      1006: { H: 1350000 h, n: 6, d: 142, a: 70, s: 600 }
      1007: { H: 870000 h, n: 3, d: 58, a: 35, s: 200 }
    work:
      D: d + s
      answer: bare(D * 1000000 / H)
    explain: |
      A temporary disability counts its actual days. A permanent one counts its scheduled charge instead, which reflects the lasting loss.
      Days charged = {d} + {s} = {D}
      Rate = days × 1,000,000 / exposure = {D} × 1,000,000 / {H} = {answer}
    wrong:
      bare((d + a) * 1000000 / H): 'That uses the actual absence for the permanent disability instead of its scheduled charge.'
      bare((d + a + s) * 1000000 / H): 'That counts the permanent disability twice, by its absence and by its charge.'
      bare(d * 1000000 / H): 'That leaves out the permanent disability altogether.'

  - id: 1008
    stem: >-
      A manager wants a leading indicator of electrical safety for the monthly
      report. Which figure is one?
    answer: 'The share of audited lockouts done correctly'
    explain: |
      A leading indicator measures the precautions that prevent harm, so it can warn before anyone is hurt.
      A lagging indicator counts harm that has already happened.
    wrong:
      'The number of days since the last injury': 'That is a record of past injuries, and a long run may be luck.'
      'The cost of compensation claims paid out': 'Claims follow injuries, so this figure lags.'
      'The share of injuries that led to lost time': 'That describes harm already done.'

  - id: 1009
    stem: >-
      A technician is burned in a cubicle that an outdated drawing showed as
      isolated. The inquiry makes four findings. Which is a root cause rather
      than an immediate one?
    answer: 'The plant has no process for controlling changes'
    explain: |
      Immediate causes are the unsafe acts and conditions at the scene.
      A root cause is the failure of management that let them arise. Until it is corrected, similar accidents will recur elsewhere.
    wrong:
      'The technician did not test the busbars for voltage': 'That is an unsafe act, an immediate cause.'
      'The cubicle was still live from a second supply': 'That is an unsafe condition, an immediate cause.'
      'A bare wrench bridged two phases of the busbars': 'That is the event that started the arc, not the reason it was possible.'

  - id: 1010
    stem: >-
      A crew holds a permit to work on feeder cubicle 3 until 5 p.m. They finish
      early and notice a loose part in cubicle 4 of the same switchgear. Besides
      isolation, lockout, a voltage test and grounding, what does that repair
      need?
    answer: 'A separate permit from the issuer for cubicle 4'
    explain: |
      A permit covers stated work on stated equipment, for which the isolation was planned and proved.
      Other equipment may have other sources, so the issuer must plan its isolation and issue a new permit.
    wrong:
      'An entry by the crew leader on the present permit': 'The holder of a permit may not widen it.'
      'Completion before the present permit runs out': 'Time left on a permit does not extend it to other equipment.'
      'A logged radio clearance from the control room': 'Spoken consent, even when logged, does not replace a written permit.'

  - stem: >-
      Assume that noise of 90 dBA is allowed for {T0} a day, and that each 5 dB
      more halves the allowed time. A diesel plant operator spends {t1} at {L1}
      dBA, {t2} at {L2} dBA and the rest of the shift in a quiet room. What is
      the daily noise dose, as a share of that allowed?
    const: { T0: 8 h }
    cases:
      1011: { t1: 3.8 h, L1: 95, t2: 0.7 h, L2: 110 }
      1012: { t1: 1.2 h, L1: 95, t2: 0.9 h, L2: 100 }
      1013: { t1: 1.7 h, L1: 100, t2: 0.6 h, L2: 110 }
    work:
      T1: T0 / 2^((L1 - 90) / 5) | h
      T2: T0 / 2^((L2 - 90) / 5) | h
      answer: t1 / T1 + t2 / T2 | %
    explain: |
      Each period uses up a share of the daily allowance, and the shares add. A total above 100% is an overexposure.
      T~1~ = {T0} / 2^({L1}−90)/5^ = {T1}
      T~2~ = {T0} / 2^({L2}−90)/5^ = {T2}
      Dose = t~1~ / T~1~ + t~2~ / T~2~ = {t1} / {T1} + {t2} / {T2} = {answer}
    wrong:
      (t1 + t2) / (T1 + T2): 'That divides the total time by the total of the allowed times instead of adding the shares.'
      t2 / T2: 'That counts the louder period alone.'
      (t1 + t2) / T1: 'That treats both periods as if they were at {L1} dBA.'

  - stem: >-
      A worker on a substation gantry clips a {L} lanyard to a rigid anchor. In
      a fall, its energy absorber extends by {x}, and the worker hangs with feet
      {h} below the harness ring. A margin of {m} must remain under the feet.
      What clear distance is needed below the platform, which is {a} below the
      anchor?
    cases:
      1014: { L: 1.8 m, x: 1.1 m, h: 1.7 m, m: 0.6 m, a: 1.4 m }
      1015: { L: 1.5 m, x: 1.05 m, h: 1.8 m, m: 0.9 m, a: 1.65 m }
      1016: { L: 2.0 m, x: 1.6 m, h: 1.75 m, m: 0.9 m, a: 1.3 m }
    work:
      D: L + x + h + m | m
      answer: D - a | m
    explain: |
      A harness saves no one who strikes something before the fall is stopped. The distances add up from the anchor.
      Below the anchor = lanyard + absorber + body + margin = {L} + {x} + {h} + {m} = {D}
      Below the platform = {D} − {a} = {answer}
    wrong:
      D - a - x: 'That leaves out the extension of the energy absorber.'
      D - a - h: 'That keeps the harness ring clear but forgets the body hanging below it.'
      D - a - m: 'That leaves no margin under the feet.'
