skill: Filters
problems:
  - stem: >-
      An ideal voltage source drives the loaded filter shown, in which R = {R},
      C = {C} and R~L~ = {RL}. At what frequency is the output 3 dB below its
      low-frequency value?
    figure: loaded-filter
    cases:
      801: { R: 4.7 kΩ, C: 22 nF, RL: 10 kΩ }
      802: { R: 2.2 kΩ, C: 47 nF, RL: 6.8 kΩ }
      803: { R: 10 kΩ, C: 6.8 nF, RL: 15 kΩ }
    work:
      Rk: parallel(R, RL) | kΩ | 5sf
      Rt: Rk | Ω | 5sf
      F: C | F
      f: 1 / (2 * pi * Rt * F) | Hz
      answer: f | kHz
    explain: |
      The cutoff depends on the resistance seen from the capacitor, which is R in parallel with the load.
      R~Th~ = RR~L~ / (R + R~L~) = {R} × {RL} / ({R} + {RL}) = {Rk} = {Rt}
      C = {C} = {F}
      f~c~ = 1 / (2πR~Th~C) = 1 / (2π × {Rt} × {F}) = {f} = {answer}
    wrong:
      1 / (2 * pi * R * C): 'That is the cutoff with the load removed.'
      1 / (2 * pi * (R + RL) * C): 'That adds the resistors, which are in parallel as seen from the capacitor.'
      1 / (2 * pi * RL * C): 'That uses the load alone, but the capacitor also discharges through R and the source.'

  - stem: >-
      A Butterworth low-pass filter of order {n} has its 3 dB cutoff at {fc}.
      How far below its passband level is its response at {f}?
    cases:
      804: { n: 3, fc: 1.2 kHz, f: 4 kHz }
      805: { n: 4, fc: 3.4 kHz, f: 8 kHz }
      806: { n: 5, fc: 150 Hz, f: 420 Hz }
    work:
      x: f / fc | 5sf
      p: 2 * n
      answer: 10 * log10(1 + x^p) | dB | 1dp
    explain: |
      A Butterworth filter of order n divides the power by 1 + x^2n^, where x is the frequency relative to cutoff.
      x = f / f~c~ = {f} / {fc} = {x}
      2n = 2 × {n} = {p}
      Loss = 10 log(1 + x^2n^) = 10 log(1 + {x}^{p}^) = {answer}
    wrong:
      10 * log10(1 + x^n): 'That raises the frequency ratio to n instead of 2n.'
      10 * log10(1 + x^2): 'That is the loss of a first-order filter.'
      20 * log10(1 + x^p): 'That applies 20 log to a ratio of powers.'

  - stem: >-
      An inverting stage has an ideal op-amp, a feedback resistor of {Rf} and
      an input branch of {R} in series with {C}. What is the magnitude of its
      voltage gain at {f}?
    cases:
      807: { Rf: 82 kΩ, R: 10 kΩ, C: 47 nF, f: 500 Hz }
      808: { Rf: 150 kΩ, R: 22 kΩ, C: 100 nF, f: 120 Hz }
      809: { Rf: 56 kΩ, R: 4.7 kΩ, C: 22 nF, f: 2000 Hz }
    work:
      F: C | F
      Xo: 1 / (2 * pi * f * F) | Ω | 6sf
      X: Xo | kΩ | 6sf
      Z: sqrt(R^2 + X^2) | kΩ | 6sf
      answer: Rf / Z
    explain: |
      This is an active high-pass filter, whose gain is the feedback resistance divided by the input impedance.
      C = {C} = {F}
      X~C~ = 1 / (2πfC) = 1 / (2π × {f} × {F}) = {Xo} = {X}
      Z = √(R^2^ + X~C~^2^) = √({R}^2^ + {X}^2^) = {Z}
      |A~v~| = R~f~ / Z = {Rf} / {Z} = {answer}
    wrong:
      Rf / R: 'That is the passband gain, reached well above the cutoff frequency.'
      Rf / (R + X): 'That adds resistance and reactance arithmetically instead of at right angles.'
      Rf / R * X / Z: 'That applies the low-pass response, with f/f~c~ in place of f~c~/f.'

  - id: 810
    stem: >-
      A low-pass filter must pass pulses with as little overshoot and ringing as
      possible, and a gradual cutoff is acceptable. For a given order, which
      response is best?
    answer: 'Bessel, for its nearly constant delay'
    explain: |
      A pulse keeps its shape when all of its frequency components are delayed by the same time.
      The Bessel response has the most nearly linear phase, at the cost of a slow transition to the stopband.
    wrong:
      'Butterworth, for its flat passband': 'Its amplitude is flat, but its delay peaks near cutoff and a step overshoots.'
      'Chebyshev, for its steep initial roll-off': 'The steep edge comes with uneven delay and marked ringing.'
      'Elliptic, for its deep stopband notches': 'It has the sharpest transition and a very uneven delay, so it rings.'

  - id: 811
    stem: >-
      The network shown is driven by a voltage source, and its output feeds a
      very high impedance. Which kind of filter is it?
    figure: resonant-network
    answer: 'Band-stop'
    explain: |
      At series resonance the L and C branch is nearly a short circuit, so the output drops almost to zero.
      Far below resonance C blocks the branch, and far above it L does, so the output follows the input.
    wrong:
      'Band-pass': 'That needs the output taken across R, or L and C in parallel.'
      'Low-pass': 'The inductor has a high reactance at high frequencies, so they reach the output too.'
      'High-pass': 'The capacitor has a high reactance at low frequencies, so they reach the output too.'

  - id: 812
    stem: >-
      A 100 Hz square wave drives an RC high-pass network whose time constant
      is 0.1 ms. What does the output look like?
    answer: 'Narrow spikes of alternating polarity'
    explain: |
      Each edge passes straight through the capacitor, which then recharges in about 0.5 ms of the 5 ms half cycle.
      The network acts as a differentiator: rising edges give positive spikes and falling edges negative ones.
    wrong:
      'A small triangular wave': 'That comes from a low-pass network with a long time constant, an integrator.'
      'A square wave with slightly tilted tops': 'That needs a time constant much longer than the 5 ms half cycle.'
      'A square wave with rounded leading edges': 'That is the voltage across the capacitor, the low-pass output.'
