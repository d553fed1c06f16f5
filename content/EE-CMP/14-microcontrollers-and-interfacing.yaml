skill: Microcontrollers and interfacing
problems:
  - stem: >-
      A 16-bit timer counts up from a preload value and interrupts when it rolls
      over to zero. It is driven by a clock of {f} through a divide-by-{p}
      prescaler. What decimal preload gives an interrupt after {t}?
    cases:
      1401: { f: 16 MHz, p: 8, t: 10 ms }
      1402: { f: 8 MHz, p: 64, t: 100 ms }
      1403: { f: 24 MHz, p: 12, t: 2.5 ms }
    close: true
    work:
      T: p / f | μs
      tu: t | μs
      N: round(tu / T)
      answer: 65536 - N
    explain: |
      The timer must start as many counts short of 2^16^ as there are ticks in the delay.
      Tick = prescaler / f = {p} / {f} = {T}
      N = t / tick = {tu} / {T} = {N}
      Preload = 65,536 − {N} = {answer}
    wrong:
      N: 'That is the number of ticks, which would suit a timer that counts down.'
      65535 - N: 'That counts up to 65,535, but the rollover comes one tick later.'
      N - 1: 'That is the compare value for a timer that starts from zero and resets after a match.'

  - stem: >-
      A UART sends {N} bytes back to back at {R}. Each character has 8 data
      bits, an even parity bit and one stop bit. How long does the message take?
    cases:
      1404: { N: 250, R: 9600 bps }
      1405: { N: 140, R: 19200 bps }
      1406: { N: 64, R: 4800 bps }
    work:
      B: 11 * N
      answer: B / R | ms
    explain: |
      Every asynchronous character also begins with a start bit, so each frame has 1 + 8 + 1 + 1 = 11 bits.
      Bits = 11 × {N} = {B}
      t = bits / rate = {B} / {R} = {answer}
    wrong:
      8 * N / R: 'That counts the data bits alone.'
      10 * N / R: 'That leaves out the start bit of each character.'
      9 * N / R: 'That counts data and parity but leaves out the start and stop bits.'

  - stem: >-
      A microcontroller clocked at {f} is interrupted at a rate of {r}. The
      service routine takes {a} clock cycles, and entering and leaving it take
      {b} more in all. What share of the processor time is left for the main
      program?
    cases:
      1407: { f: 16 MHz, r: 7.68 kHz, a: 420, b: 70 }
      1408: { f: 8 MHz, r: 3.84 kHz, a: 640, b: 60 }
      1409: { f: 20 MHz, r: 15.36 kHz, a: 180, b: 45 }
    work:
      n: f / r | 6sf
      u: (a + b) / n | % | 2dp
      answer: 1 - u | %
    explain: |
      Compare the cycles that each interrupt uses with the cycles between interrupts.
      Cycles between interrupts = {f} / {r} = {n}
      Share used = ({a} + {b}) / {n} = {u}
      Share left = 100% − {u} = {answer}
    wrong:
      1 - a / n: 'That leaves out the cycles spent entering and leaving the routine.'
      u: 'That is the share that the interrupts use.'
      a / n: 'That is the share used by the body of the service routine.'

  - id: 1410
    stem: >-
      A block of samples is moved from a peripheral into RAM by direct memory
      access (DMA). What part does the processor play?
    answer: 'It sets up the transfer and is told when it ends'
    explain: |
      The processor gives the DMA controller an address and a count.
      The controller then takes the bus and moves the data itself, with no instructions fetched for each byte, and signals when it is done.
    wrong:
      'It copies each sample through one of its registers': 'That is programmed input, which DMA is meant to avoid.'
      'It runs a service routine for each sample': 'That is interrupt-driven input. DMA needs just one interrupt for the block.'
      'It puts the address of each sample on the bus': 'The DMA controller generates the addresses while it holds the bus.'

  - id: 1411
    stem: >-
      A power-failure warning must get the immediate attention of a processor so
      that it can save its working data, even while the program has interrupts
      disabled. Which input should receive it?
    answer: 'The non-maskable interrupt'
    explain: |
      Disabling interrupts blocks the maskable ones, but a non-maskable interrupt is still accepted.
      It is therefore kept for events that cannot wait, such as loss of power or a memory error.
    wrong:
      'The top maskable interrupt': 'Its priority does not help while maskable interrupts are disabled.'
      'The hardware reset input': 'A reset abandons the running program instead of letting it save its data.'
      'The bus request input': 'That makes the processor give up the bus, and runs no routine.'

  - id: 1412
    stem: >-
      Electrical noise sometimes sends the program of an unattended controller
      into an endless loop. How does a watchdog timer restore operation?
    answer: 'It forces a reset when it is not serviced'
    explain: |
      A healthy program restarts the watchdog regularly, so it never times out.
      A hung program fails to do so, and the timeout forces a fresh start.
    wrong:
      'It resets the processor at fixed intervals in any case': 'That would disrupt a healthy program too.'
      'It checks each instruction against a stored copy': 'A watchdog is just a counter and knows nothing of the instructions.'
      'It holds the processor in reset while the supply is low': 'That is the job of a brownout detector.'

  - id: 1413
    stem: >-
      A microcontroller counts the presses of a pushbutton on an edge-triggered
      input with a proper pull-up resistor. The count holds while the button is
      untouched, but one press often adds three or four. Which software change
      cures this?
    answer: 'Accept a level after it is steady for about 20 ms'
    explain: |
      Mechanical contacts bounce for a few milliseconds, and the processor is fast enough to see each rebound as an edge.
      Debouncing waits until the level has stopped changing before it counts one press.
    wrong:
      'Accept a level after it is steady for about 2 μs': 'The rebounds are much longer than that, so each would still count.'
      'Count the rising edges instead of the falling edges': 'Bouncing contacts make as many edges of one kind as of the other.'
      'Give the input a higher interrupt priority': 'A quicker response catches the extra edges even more surely.'

  - id: 1414
    stem: >-
      Several sensors share one I²C bus with a microcontroller. How does the
      microcontroller pick the sensor that it wants to read?
    answer: 'It sends an address on the shared data line'
    explain: |
      I²C has just two signal lines, data and clock, shared by every device.
      After a start condition the controller sends an address, and the device that owns it acknowledges.
    wrong:
      'It pulls a separate chip-select line low': 'That is how SPI picks a device.'
      'It clocks the bus at a rate unique to the sensor': 'All devices see the same clock, and its rate selects nothing.'
      'It sets a code on parallel address lines': 'I²C has no address bus: everything travels serially.'
