skill: Flip-flops and counters
problems:
  - id: 701
    stem: >-
      In the latch shown, A = B = 1, X = 0 and Y = 1. Input A is then pulsed to
      0 and returned to 1. What are the outputs afterward?
    figure: nand-latch
    answer: 'X = 1 and Y = 0'
    explain: |
      A 0 on any input of a NAND gate forces its output to 1, so X rises.
      The lower gate then has two 1s, and Y falls.
      Y now holds the upper gate at 1, so the new state remains after A returns.
    wrong:
      'X = 0 and Y = 1': 'The latch does not spring back, since the feedback from Y holds the new state.'
      'X = 1 and Y = 1': 'Both outputs stay at 1 only while A and B are both held at 0.'
      'X = 0 and Y = 0': 'A 0 at either output forces the other NAND gate to give 1.'

  - id: 702
    stem: >-
      An edge-triggered JK flip-flop starts with Q = 0. At four successive
      active clock edges, the inputs JK are 10, 00, 11 and 11. What is Q after
      each edge?
    answer: '1, 1, 0, 1'
    explain: |
      JK = 10 sets Q, 01 resets it, 00 holds it and 11 toggles it.
      So Q is set, is held, and then changes state twice.
    wrong:
      '1, 0, 1, 0': 'That treats JK = 00 as a reset, but it holds the state.'
      '1, 1, 0, 0': 'That treats JK = 11 as a reset, but it toggles at every edge.'
      '0, 0, 1, 0': 'That swaps the inputs, but J sets and K resets.'

  - id: 703
    stem: >-
      A D latch with an active-high enable and a rising-edge D flip-flop share
      the same data and clock lines. The data changes midway through the time
      that the clock is high. How do their outputs respond at that moment?
    answer: 'The latch follows and the flip-flop holds'
    explain: |
      A latch is level-sensitive: it is transparent for as long as its enable is active.
      A flip-flop samples its input at the clock edge and ignores it until the next such edge.
    wrong:
      'The latch holds and the flip-flop follows': 'That swaps them: the level-sensitive device is the latch.'
      'The latch follows and the flip-flop follows': 'The rising edge has passed, so the flip-flop waits for the next one.'
      'The latch holds and the flip-flop holds': 'The latch starts to hold only when its enable goes low.'

  - id: 704
    stem: >-
      A signal from outside a clocked system is passed through two D flip-flops
      in series, both on the system clock, before any logic uses it. What is the
      purpose?
    answer: 'To give a metastable state time to settle'
    explain: |
      An outside signal can change within the setup and hold window, leaving the first flip-flop briefly between 0 and 1.
      The second flip-flop samples it a full period later, when it has almost surely resolved.
    wrong:
      'To divide the frequency of the signal by four': 'Division needs toggling stages. These two just delay the signal.'
      'To filter out milliseconds of contact bounce': 'Any bounce that lasts longer than a clock period passes straight through.'
      'To catch pulses shorter than a clock period': 'A pulse that falls between two clock edges is still missed.'

  - id: 705
    stem: >-
      The 4-bit binary up-counter shown has an asynchronous, active-low clear.
      Q~0~ is its least significant bit. What is the modulus of the circuit?
    figure: truncated-counter
    answer: '12'
    explain: |
      The NAND gate first goes low when Q~3~ and Q~2~ are both 1, at the count 1100~2~.
      An asynchronous clear acts at once, so that count lasts only nanoseconds.
      The stable states are 0 to 11.
    wrong:
      '13': 'That counts 1100 as a full state, as it would be with a synchronous clear.'
      '11': 'That is the highest stable count, but zero is a state too.'
      '16': 'That is the natural modulus, without the gate that clears the counter.'

  - stem: >-
      A clock of {f} drives a binary ripple counter of {n} flip-flops. The last
      flip-flop clocks a modulo-{M} counter. At what frequency does that second
      counter complete its cycle?
    cases:
      706: { f: 768 kHz, n: 6, M: 10 }
      707: { f: 960 kHz, n: 5, M: 12 }
      708: { f: 420 kHz, n: 3, M: 6 }
    work:
      N: 2 ^ n * M
      answer: f / N | kHz
    explain: |
      Each flip-flop halves the frequency, and the moduli of cascaded counters multiply.
      N = 2^n^ × M = 2^{n}^ × {M} = {N}
      f~out~ = f / N = {f} / {N} = {answer}
    wrong:
      f / (2 ^ n + M): 'That adds the two moduli instead of multiplying them.'
      f / (2 * n * M): 'That takes the first modulus as 2 × {n} instead of 2^{n}^.'
      f / (n * M): 'That takes the number of flip-flops as the modulus, as in a ring counter.'

  - stem: >-
      A binary up-counter of {n} bits holds the decimal count {S}. It then
      receives {P} clock pulses, rolling over freely. What decimal count does it
      hold?
    cases:
      709: { n: 4, S: 9, P: 53 }
      710: { n: 5, S: 21, P: 83 }
      711: { n: 6, S: 37, P: 150 }
    work:
      M: 2 ^ n
      T: S + P
      k: floor(T / M)
      answer: T - k * M
    explain: |
      A counter keeps only the remainder of the total after division by its modulus.
      M = 2^n^ = 2^{n}^ = {M}
      Total = {S} + {P} = {T}, which holds {k} full cycles
      Count = {T} − {k} × {M} = {answer}
    wrong:
      mod(P, M): 'That starts the counter from zero instead of from {S}.'
      mod(T, M - 1): 'That takes the highest count as the modulus, forgetting that zero is a state.'
      M - 1: 'That stops the counter at its highest count instead of letting it roll over.'

  - stem: >-
      Two registers share a clock with no skew. The logic between them has a
      delay of {tL}. Their flip-flops have a clock-to-output delay of {tQ}, a
      setup time of {tS} and a hold time of {tH}. What is the highest usable
      clock frequency?
    cases:
      712: { tL: 22 ns, tQ: 14 ns, tS: 7 ns, tH: 3 ns }
      713: { tL: 9 ns, tQ: 5 ns, tS: 3 ns, tH: 2 ns }
      714: { tL: 36 ns, tQ: 25 ns, tS: 20 ns, tH: 5 ns }
    work:
      T: tQ + tL + tS | ns
      answer: 1 / T | MHz
    explain: |
      In one period, data must leave a register, cross the logic and arrive a setup time before the next edge.
      T = t~CQ~ + t~logic~ + t~setup~ = {tQ} + {tL} + {tS} = {T}
      f = 1 / T = 1 / {T} = {answer}
    wrong:
      1 / (T + tH): 'That adds the hold time, which runs alongside the other delays and does not lengthen the period.'
      1 / (tQ + tL): 'That leaves out the setup time of the receiving register.'
      1 / (T + tQ): 'That counts the clock-to-output delay of both registers, but the second belongs to the next period.'

  - id: 715
    stem: >-
      The three D flip-flops shown are cleared to 0 and then clocked together.
      What is the state ABC after the fourth clock pulse?
    figure: shift-counter
    answer: '011'
    explain: |
      At each pulse B copies A, C copies B, and A copies the complement of C. This is a Johnson counter.
      From 000 it runs 100, 110, 111, 011, 001 and back to 000: six states from three flip-flops.
    wrong:
      '111': 'That is the state after three pulses. The cleared state does not count as a pulse.'
      '100': 'That is four in binary, but a shift counter does not count in binary.'
      '000': 'It would stay cleared if the feedback came from Q instead of from Q′.'

  - id: 716
    stem: >-
      Which behavior shows that a clocked state machine is of the Mealy type and
      not of the Moore type?
    answer: 'An output follows an input while the state is unchanged'
    explain: |
      Moore outputs are decoded from the present state alone, so they change only when the state does.
      Mealy outputs depend on the inputs as well, so they can respond between clock edges.
    wrong:
      'The next state depends on the inputs and the present state': 'That is true of both types.'
      'An output changes just after an active clock edge': 'Both types do that when the edge changes the state.'
      'Two different states give the same output values': 'States may share output values in either type.'

  - id: 717
    stem: >-
      A decoder on the outputs of a 4-bit ripple counter gives brief false
      pulses as the count passes from 0111 to 1000. What is the cause?
    answer: 'The flip-flops change one after another'
    explain: |
      In a ripple counter each stage is clocked by the one before it, so the delays accumulate.
      The outputs pass through 0110, 0100 and 0000 on the way, and the decoder responds to each.
      Enabling the decoder only after the count has settled removes the false pulses.
    wrong:
      'The flip-flops all share one clock edge': 'That describes a synchronous counter.'
      'The count overflows the last flip-flop': 'A 4-bit counter overflows after 1111, not after 0111.'
      'The J and K inputs are in a forbidden state': 'A JK flip-flop has no forbidden input: J = K = 1 is its normal toggle mode.'
