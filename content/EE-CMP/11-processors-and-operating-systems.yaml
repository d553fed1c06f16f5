skill: Processors and operating systems
problems:
  - stem: >-
      A routine executes {N} instructions on a processor clocked at {f}. Of
      these, {p} take {c1} clock cycles each and the rest take {c2} each, with
      no overlap. How long does the routine run?
    cases:
      1101: { N: 50000, f: 12 MHz, p: 70%, c1: 2, c2: 5 }
      1102: { N: 84000, f: 16 MHz, p: 65%, c1: 4, c2: 9 }
      1103: { N: 250000, f: 48 MHz, p: 80%, c1: 3, c2: 7 }
    work:
      q: 1 - p | %
      CPI: p * c1 + q * c2
      answer: N * CPI / f | ms
    explain: |
      Run time is the instruction count times the average cycles per instruction (CPI), divided by the clock rate.
      CPI = {p} × {c1} + {q} × {c2} = {CPI}
      t = N × CPI / f = {N} × {CPI} / {f} = {answer}
    wrong:
      N * (c1 + c2) / 2 / f: 'That averages the two cycle counts without weighting them by their shares.'
      N * (q * c1 + p * c2) / f: 'That gives each share to the wrong kind of instruction.'
      N * c2 / f: 'That lets every instruction take as long as the slower kind.'

  - stem: >-
      A processor has a {k}-stage pipeline and a clock period of {T}. The
      pipeline starts empty and never stalls. How long does it take to complete
      {n} instructions?
    cases:
      1104: { k: 5, T: 4 ns, n: 18 }
      1105: { k: 4, T: 10 ns, n: 25 }
      1106: { k: 6, T: 3 ns, n: 14 }
    work:
      c: k + n - 1
      answer: c * T | ns
    explain: |
      The first instruction takes one cycle in each stage. After it, one instruction finishes in every cycle.
      Cycles = k + (n − 1) = {k} + ({n} − 1) = {c}
      t = cycles × T = {c} × {T} = {answer}
    wrong:
      n * k * T: 'That lets each instruction finish before the next starts, with no pipelining.'
      n * T: 'That leaves out the cycles needed to fill the pipeline.'
      (n + k) * T: 'That counts the first instruction twice, once in filling the pipeline and once after.'

  - stem: >-
      On one processor core, {p} of the run time of a program is work that can
      be shared evenly among cores. The rest must run on a single core. Ignoring
      overhead, what speedup do {n} cores give?
    cases:
      1107: { p: 85%, n: 4 }
      1108: { p: 90%, n: 8 }
      1109: { p: 65%, n: 6 }
    work:
      s: 1 - p
      pp: p
      T: s + pp / n | 6sf
      answer: 1 / T | 1dp
    explain: |
      By Amdahl's law, only the shared part of the time shrinks, so the serial part limits the gain.
      New time, as a fraction of the old: T = (1 − p) + p / n = {s} + {pp} / {n} = {T}
      Speedup = 1 / T = 1 / {T} = {answer}
    wrong:
      p * n: 'That multiplies the number of cores by the shared fraction instead of adding up the times.'
      1 / s: 'That is the limit with unlimited cores, when the shared part takes no time.'
      n / p: 'That leaves the serial part out of the new run time.'

  - id: 1110
    stem: >-
      A processor executes an unconditional jump. Which register receives the
      target address so that the program continues from there?
    answer: 'The program counter'
    explain: |
      Every instruction fetch takes its address from the program counter, which normally advances to the next instruction.
      A jump simply overwrites it, so the next fetch comes from the target.
    wrong:
      'The index register': 'It holds an offset for reaching data, such as the elements of a table.'
      'The stack pointer': 'It marks the top of the stack, and a jump saves nothing there.'
      'The accumulator': 'It holds operands and results of the arithmetic unit.'

  - id: 1111
    stem: >-
      Why can a Harvard-architecture processor fetch an instruction and read a
      memory operand in the same cycle, when a basic von Neumann processor
      cannot?
    answer: 'Code and data have separate memories and buses'
    explain: |
      A von Neumann machine keeps program and data in one memory, so fetches and data transfers take turns on one bus.
      The Harvard design gives each its own path and removes that bottleneck.
    wrong:
      'Code and data share a bus of twice the width': 'One bus carries one address at a time, however wide it is.'
      'Addresses and data travel on separate buses': 'Von Neumann machines commonly have separate address and data buses too.'
      'The processor has two arithmetic units': 'Extra arithmetic units add no path to memory.'

  - id: 1112
    stem: >-
      Which feature is typical of a RISC instruction set rather than of a CISC
      one?
    answer: 'Arithmetic on registers, with separate loads and stores'
    explain: |
      RISC keeps instructions simple and uniform, so that they are quick to decode and easy to pipeline.
      Data is loaded into registers, worked on there, and stored back by separate instructions.
    wrong:
      'Instructions that vary widely in length and timing': 'That is typical of CISC, and it makes pipelining harder.'
      'Many addressing modes for most instructions': 'That is typical of CISC. RISC offers a few simple modes.'
      'Complex operations carried out by long microprograms': 'That is typical of CISC. RISC control is mostly hardwired.'

  - id: 1113
    stem: >-
      A simple pipelined processor keeps fetching instructions in address order.
      Why does it lose cycles when a conditional branch is taken?
    answer: 'Instructions fetched after the branch must be discarded'
    explain: |
      The outcome of a branch is known only some stages after its fetch.
      By then the instructions that follow it in memory have entered the pipeline, and they must be flushed.
      This is a control hazard, which branch prediction makes less costly.
    wrong:
      'Registers must be saved on the stack before the branch': 'A branch saves nothing. Registers are saved for calls and interrupts.'
      'Two stages need the arithmetic unit at the same time': 'That is a structural hazard, which does not depend on a branch being taken.'
      'The branch instruction must be fetched a second time': 'The branch is already in the pipeline. It is the instruction at the target that must now be fetched.'

  - id: 1114
    stem: >-
      On a single-core computer, one program is stuck in an endless loop that
      makes no system calls, yet the other programs keep running. What makes
      this possible?
    answer: 'A timer interrupt returns control to the scheduler'
    explain: |
      In preemptive multitasking, a hardware timer ends each time slice whether the program cooperates or not.
      The operating system saves the registers of that program and resumes another.
    wrong:
      'The looping program yields after each pass': 'Yielding takes a system call, and this loop makes none.'
      'Virtual memory gives each program its own space': 'That protects their data but gives them no processor time.'
      'The DMA controller runs the other programs': 'It moves blocks of data and cannot execute programs.'

  - id: 1115
    stem: >-
      Task 1 locks a log file and then waits for the serial port. Task 2 has
      locked the serial port and waits for the log file. Both hang. Which design
      rule prevents this?
    answer: 'Have all tasks take the locks in the same order'
    explain: |
      This is a deadlock: each task holds what the other needs, so the waiting forms a circle.
      If every task must lock the file before the port, no task can hold the port while waiting for the file.
    wrong:
      'Give one of the two tasks a higher priority': 'A blocked task cannot run, whatever its priority.'
      'Give both of the tasks a longer time slice': 'That may make the hang rarer, but a switch can still fall between the two locks.'
      'Have each task keep its lock while it retries': 'Holding one lock while waiting for the other is what causes the hang.'

  - id: 1116
    stem: >-
      A numerical protective relay runs on a hard real-time operating system.
      Which property makes a system hard real-time?
    answer: 'A guaranteed worst-case response time'
    explain: |
      In a hard real-time system, a correct result that comes after its deadline is a failure.
      The design must therefore bound the longest delay, even at some cost in average speed.
    wrong:
      'A very short average response time': 'A good average still allows a rare late trip.'
      'An equal share of time for every task': 'Urgent tasks must be able to displace the others.'
      'A clock that keeps the true time of day': 'That serves to time-stamp events and does nothing to meet deadlines.'
