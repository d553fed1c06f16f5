skill: Oscilloscopes and digital instruments
problems:
  - stem: >-
      A sine wave spans {d} divisions from trough to crest on an oscilloscope set
      to {s} per division. That setting does not allow for the 10:1 probe in use.
      What is the rms voltage at the probe tip?
    cases:
      601: { d: 6.6, s: 0.5 V }
      602: { d: 5.4, s: 2 V }
      603: { d: 7.3, s: 0.2 V }
    work:
      Vpp: 10 * d * s | V
      answer: Vpp / (2 * sqrt(2)) | V | 3sf
    explain: |
      The trace height gives the peak-to-peak voltage after the probe has divided it by 10.
      V~pp~ = 10 × {d} × {s} = {Vpp}
      V~rms~ = V~pp~ / (2√2) = {Vpp} / (2√2) = {answer}
    wrong:
      Vpp / sqrt(2): 'That treats the peak-to-peak voltage as the peak.'
      Vpp / 2: 'That is the peak voltage.'
      d * s / (2 * sqrt(2)): 'That is the rms voltage at the oscilloscope input, after the probe.'

  - stem: >-
      A {N}-count digital voltmeter is specified as ±({a} of reading + {n} counts).
      It shows {V} on its {FS} range. What is the limit of error?
    cases:
      604: { N: 2000, a: 0.5%, n: 2, V: 7.20 V, FS: 20 V }
      605: { N: 4000, a: 0.8%, n: 3, V: 12.50 V, FS: 40 V }
      606: { N: 6000, a: 0.4%, n: 5, V: 3.250 V, FS: 6 V }
    work:
      q: FS / N | mV
      er: a * V | mV
      answer: er + n * q | mV
    choice: '±{answer}'
    explain: |
      One part of the error scales with the reading. The other is a fixed number of steps of the last digit.
      One count = range / counts = {FS} / {N} = {q}
      Reading part = {a} × {V} = {er}
      Error = {er} + {n} × {q} = {answer}
    wrong:
      er: 'That leaves out the error of {n} counts.'
      a * FS + n * q: 'That applies the percentage to the range, as for an analog meter.'
      n * q: 'That leaves out the percentage of the reading.'

  - stem: >-
      An oscilloscope with a bandwidth of {B} displays a pulse with a rise time
      of {td}. Its own rise time is 0.35 divided by its bandwidth. Assuming
      Gaussian responses, what is the true rise time of the pulse?
    cases:
      607: { B: 60 MHz, td: 10 ns }
      608: { B: 30 MHz, td: 20 ns }
      609: { B: 150 MHz, td: 4.2 ns }
    work:
      ts: 0.35 / B | ns | 6sf
      answer: sqrt(td^2 - ts^2) | ns
    explain: |
      The rise times of stages in cascade combine as the root of the sum of their squares.
      t~scope~ = 0.35 / B = 0.35 / {B} = {ts}
      t~pulse~ = √(t~shown~² − t~scope~²) = √({td}² − {ts}²) = {answer}
    wrong:
      td - ts: 'That subtracts the rise times themselves instead of their squares.'
      hypot(td, ts): 'That adds the effect of the oscilloscope, which the display already includes.'
      ts: 'That is the rise time of the oscilloscope alone.'

  - stem: >-
      A temperature sensor giving {S} feeds an amplifier with a gain of {G} and
      then an analog-to-digital converter of {n} bits spanning 0 to {V}. What
      temperature change corresponds to one step of the converter?
    cases:
      610: { S: 10 mV/°C, G: 3, n: 10, V: 5 V }
      611: { S: 0.041 mV/°C, G: 80, n: 12, V: 3.3 V }
      612: { S: 0.385 mV/°C, G: 25, n: 8, V: 2.5 V }
    work:
      q: V / 2^n | mV | 6sf
      answer: q / (G * S) | °C | 3sf
    explain: |
      An n-bit converter divides its span into 2^n^ steps. Refer one step back through the amplifier to the sensor.
      q = span / 2^n^ = {V} / 2^{n}^ = {q}
      ΔT = q / (gain × sensitivity) = {q} / ({G} × {S}) = {answer}
    wrong:
      q / S: 'That leaves out the gain of the amplifier.'
      V / 2^(n - 1) / (G * S): 'That gives up one bit for a sign, which a unipolar converter does not have.'
      V / n^2 / (G * S): 'That takes the number of steps as n² instead of 2^n^.'

  - id: 613
    stem: >-
      An oscilloscope in X-Y mode shows the stationary pattern drawn. The
      horizontal input is a 60 Hz sine wave. What is the frequency of the vertical
      input?
    figure: lissajous
    answer: '90 Hz'
    explain: |
      Each vertical cycle touches the top once, and each horizontal cycle touches one side once.
      f~y~ = f~x~ × top contacts / side contacts = 60 Hz × 3 / 2 = 90 Hz
    wrong:
      '40 Hz': 'That inverts the ratio; contacts along the top count the vertical cycles.'
      '180 Hz': 'That counts three vertical cycles against one horizontal cycle instead of two.'
      '120 Hz': 'That multiplies by the two side contacts, which count the horizontal cycles.'

  - id: 614
    stem: >-
      A dual-slope digital voltmeter must measure a DC signal that carries 60 Hz
      hum. Which time for integrating the input rejects the hum best?
    answer: '50 ms'
    explain: |
      A sine wave integrates to zero over any whole number of its cycles, whatever its starting phase.
      One cycle at 60 Hz lasts 16.67 ms, and 50 ms holds exactly three.
    wrong:
      '20 ms': 'That is one cycle at 50 Hz, but 1.2 cycles at 60 Hz.'
      '25 ms': 'That holds 1.5 cycles, so half a cycle is left uncanceled.'
      '60 ms': 'That holds 3.6 cycles; the time must match the period, not the number 60.'

  - id: 615
    stem: >-
      A 10:1 passive probe on the square-wave calibrator of an oscilloscope gives
      the trace shown. What is the cause?
    figure: probe-trace
    answer: "Too much capacitance across the probe's series resistor"
    explain: |
      The edges are divided by the capacitances and the flat parts by the resistances.
      Spikes mean that the probe's RC exceeds that of the input. The trimmer is adjusted until the two are equal.
    wrong:
      "Too little capacitance across the probe's series resistor": 'An undercompensated probe rounds the leading corners instead.'
      "Too much capacitance across the oscilloscope's input": 'That weakens the high frequencies and rounds the corners.'
      "Too little bandwidth in the oscilloscope's amplifier": 'Low bandwidth slows the edges; it does not raise them above the flat level.'

  - id: 616
    stem: >-
      A digital counter must resolve a power frequency near 60 Hz to 0.001 Hz or
      better. Its only error is ±1 count. Which method achieves this?
    answer: 'Timing one input cycle with a 10 MHz clock'
    explain: |
      With N counts collected, an error of one count is one part in N, so the resolution is f/N.
      One cycle holds N = 10,000,000 Hz / 60 Hz = 166,667 clock pulses.
      Resolution = 60 Hz / 166,667 = 0.00036 Hz
    wrong:
      'Timing ten input cycles with a 100 kHz clock': 'That collects 16,667 clock pulses, which resolves 0.0036 Hz.'
      'Counting input cycles over a 100 s gate': 'That resolves 0.01 Hz; it would take a 1000 s gate.'
      'Counting input zero crossings over a 10 s gate': 'Two crossings a cycle give 1200 counts, which resolves 0.05 Hz.'
