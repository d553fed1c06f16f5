skill: Bundled conductors
problems:
  - id: 401
    stem: >-
      Five current-carrying wires share a long conduit at 30 °C. Under the PEC,
      what share of its table ampacity may each wire carry?
    answer: '80%'
    explain: |
      Loaded wires in one raceway heat each other, so each must carry less.
      The factors are 80% for 4 to 6 wires, 70% for 7 to 9, and 50% for 10 to 20.
    wrong:
      '100%': 'The full table value holds for up to three current-carrying wires.'
      '70%': 'That factor is for 7 to 9 current-carrying wires.'
      '50%': 'That factor is for 10 to 20 current-carrying wires.'
    source: 'PEC 2017, Article 3.10'

  - stem: |
      A long conduit at 30 °C holds {c} two-wire circuits, each with its own grounding wire as well. All are {s} THHN, with a table ampacity of {A}. What is the adjusted ampacity?
      Factors: 4 to 6 wires, 0.8; 7 to 9, 0.7; 10 to 20, 0.5.
    cases:
      402: { c: 4, s: 3.5 mm² }
      403: { c: 3, s: 5.5 mm² }
      404: { c: 4, s: 8.0 mm² }
    work:
      A: ampacity(s, 90) | A
      n: 2 * c
      f: bundleFactor(n)
      answer: A * f | A
    explain: |
      Count the wires that carry load current. Grounding wires normally carry none, so they add no heat.
      Wires counted = 2 × {c} = {n}, so the factor is {f}.
      Ampacity = table value × factor = {A} × {f} = {answer}
      Terminal ratings and the breaker limits for small wires still apply.
    wrong:
      A * bundleFactor(3 * c): 'That counts the grounding wires too.'
      A * bundleFactor(c): 'That counts circuits. Both wires of each circuit carry current.'
      A: 'That makes no adjustment, though more than three wires carry current.'
      A * (1 - f): 'That is the ampacity lost, not the ampacity left.'
    source: 'Based on NEC Article 310'

  - stem: >-
      A conduit holds {a} three-phase, four-wire circuits that feed balanced
      heaters. It also holds {b} two-wire, line-to-neutral circuits and {g}
      grounding wires. How many wires must be counted for derating?
    cases:
      405: { a: 2, b: 3, g: 5 }
      406: { a: 3, b: 2, g: 4 }
      407: { a: 2, b: 4, g: 3 }
    choice: '{answer} wires'
    work:
      n3: 3 * a
      n2: 2 * b
      answer: n3 + n2
    explain: |
      A neutral that carries only unbalanced current is not counted, and neither is a grounding wire.
      Four-wire circuits: 3 phase wires × {a} = {n3}
      Two-wire circuits, where the neutral carries the full current: 2 × {b} = {n2}
      Total = {n3} + {n2} = {answer}
    wrong:
      4 * a + 2 * b: 'That counts the heater neutrals, which carry only unbalanced current.'
      4 * a + 2 * b + g: 'That counts every wire, as for conduit fill.'
      3 * a + b: 'That leaves out every neutral, but a two-wire neutral carries the full load current.'
    source: 'Based on NEC Article 310'

  - stem: >-
      A conduit in a {T} kitchen holds {n} current-carrying {s} THHN wires.
      Their table ampacity is {A}. The temperature factor is {ft}, and the
      factor for the number of wires is {fb}. What is the ampacity of each
      wire?
    cases:
      408: { T: 38 °C, n: 6, s: 8.0 mm² }
      409: { T: 42 °C, n: 8, s: 5.5 mm² }
      410: { T: 39 °C, n: 9, s: 14 mm² }
    work:
      A: ampacity(s, 90) | A
      ft: ambientFactor(T, 90)
      fb: bundleFactor(n)
      answer: A * ft * fb | A | 1dp
    explain: |
      Hot air and nearby loaded wires heat the same wire at the same time, so both factors apply.
      Table row: {s} THHN carries {A}.
      Ampacity = table value × both factors = {A} × {ft} × {fb} = {answer}
    wrong:
      A * fb: 'That uses just the lower factor and leaves out the hot kitchen.'
      A * ft: 'That corrects for temperature but not for the {n} wires.'
      A * (ft + fb) / 2: 'That averages the two factors. They must be multiplied.'
    source: 'PEC 2017, Article 3.10'

  - stem: |
      Each of {n} THW copper wires in one conduit must carry {I}, noncontinuous, at {T}. The factors are {fb} for the number of wires and {ft} for temperature. What is the smallest size allowed?
      Table ampacity: {s1}, {a1}; {s2}, {a2}; {s3}, {a3}; {s4}, {a4}.
    cases:
      411: { n: 8, I: 64 A, T: 38 °C, s1: 14 mm², s2: 22 mm², s3: 30 mm², s4: 38 mm² }
      412: { n: 9, I: 50 A, T: 43 °C, s1: 8.0 mm², s2: 14 mm², s3: 22 mm², s4: 30 mm² }
      413: { n: 6, I: 84 A, T: 37 °C, s1: 22 mm², s2: 30 mm², s3: 38 mm², s4: 50 mm² }
    work:
      a1: ampacity(s1, 75) | A
      a2: ampacity(s2, 75) | A
      a3: ampacity(s3, 75) | A
      a4: ampacity(s4, 75) | A
      fb: bundleFactor(n)
      ft: ambientFactor(T, 75)
      need: I / (fb * ft) | A
      row: ampacity(conductor(need, 75), 75) | A
      answer: conductor(need, 75) | mm² | size
    explain: |
      The wire must still carry the load after both reductions, so divide the load by both factors.
      Table ampacity needed = {I} ÷ ({fb} × {ft}) = {need}
      The first row that reaches it is {answer}, with {row}.
    wrong:
      conductor(I / fb, 75): 'That allows for the {n} wires but not for the {T} air.'
      conductor(I / ft, 75): 'That allows for the {T} air but not for the {n} wires.'
      conductor(I, 75): 'That reads the table with no derating.'
    source: 'PEC 2017, Article 3.10'

  - id: 414
    stem: >-
      A balanced three-phase, four-wire feeder supplies mostly computers and
      LED drivers. Why is its neutral counted as a current-carrying wire for
      derating?
    answer: 'Harmonic currents add up in it'
    explain: |
      Electronic loads draw current in pulses, which contain a third harmonic.
      The third harmonics of the three phases do not cancel. They add in the neutral and heat it.
    wrong:
      'Ground leakage returns through it': 'Leakage to metal cases flows in the grounding wire, and it is very small.'
      'The 60 Hz currents add up in it': 'Balanced 60 Hz currents cancel in the neutral.'
      'Switch-on surges pass through it': 'A surge is too brief to matter. Derating is about steady heat.'
    source: 'Based on NEC Article 310'

  - id: 415
    stem: >-
      Two phase wires and the neutral of a 400/230 V wye system feed equal
      line-to-neutral heater loads. How is this neutral treated for derating?
    answer: 'Counted, as it carries about the phase current'
    explain: |
      The two phase currents are 120° apart, so they cannot cancel without the third phase.
      Their sum in the neutral is as large as either one, and it makes as much heat.
    wrong:
      'Counted, as it carries twice the phase current': 'The currents are 120° apart, so they do not simply add.'
      'Not counted, as the two phase currents cancel': 'They cancel in a single-phase, three-wire circuit, but not on two phases of a wye.'
      'Not counted, as heaters make no harmonics': 'Even with no harmonics, this neutral carries a full 60 Hz current.'
    source: 'Based on NEC Article 310'

  - id: 416
    stem: >-
      Assume that wires need no derating for their number where they pass
      through a very short nipple between two panels. Why is this safe?
    answer: 'Their heat escapes into the panels at both ends'
    explain: |
      Copper carries heat well over a short distance.
      Every part of a nipple is close to an enclosure, where the wires spread out and cool.
    wrong:
      'A short wire makes less heat in each meter': 'Heat per meter depends on current and wire size, not on length.'
      'The nipple carries part of the load current': 'A raceway must carry no load current.'
      'Their magnetic fields cancel inside the nipple': 'The fields cancel in a long conduit too. That does not remove the heat in the copper.'

  - id: 417
    stem: >-
      Three three-wire motor feeders are planned in one long conduit, so their
      ampacity must be cut to 70%. Which change removes the need for this
      factor?
    answer: 'Giving each feeder its own conduit'
    explain: |
      The factor depends on the number of current-carrying wires in one raceway.
      With three in each conduit, and space between the conduits, the full table value applies.
    wrong:
      'Using a conduit two sizes larger': 'That lowers the fill, but nine loaded wires still take the 70% factor.'
      'Using steel conduit in place of PVC': 'The factor is the same for metal and plastic conduit.'
      'Changing the wires from THW to THHN': 'THHN starts from a higher table value, but the 70% factor still applies.'
    source: 'PEC 2017, Article 3.10'
