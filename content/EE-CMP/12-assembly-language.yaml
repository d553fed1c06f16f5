skill: Assembly language
problems:
  - stem: >-
      An 8086 has DS = {DS}, BX = {BX} and SI = {SI}. From which physical
      address does the instruction MOV AL, [BX + SI] read?
    cases:
      1201: { DS: 2A40~16~, BX: 1200~16~, SI: 0036~16~ }
      1202: { DS: 1C85~16~, BX: 0460~16~, SI: 001A~16~ }
      1203: { DS: 53B0~16~, BX: 2500~16~, SI: 0148~16~ }
    close: true
    work:
      S: 16 * DS | base16
      EA: BX + SI | base16
      answer: S + EA | base16
    explain: |
      The 8086 shifts the segment value left by one hexadecimal digit and adds the offset, to form a 20-bit address.
      Segment base = DS × 10~16~ = {DS} × 10~16~ = {S}
      Offset = BX + SI = {BX} + {SI} = {EA}
      Address = {S} + {EA} = {answer}
    wrong:
      DS + EA: 'That adds the segment value without shifting it.'
      DS + 16 * EA: 'That shifts the offset instead of the segment value.'
      16 * (DS + BX) + SI: 'That shifts BX along with the segment value, but BX is part of the offset.'

  - stem: >-
      An 8085 has its stack pointer at {SP}. It executes one CALL, and the
      subroutine then executes {a} PUSH and {b} POP instructions. What does the
      stack pointer hold at that point, before any return?
    cases:
      1204: { SP: 20F0~16~, a: 5, b: 3 }
      1205: { SP: 3FFF~16~, a: 5, b: 2 }
      1206: { SP: 8000~16~, a: 6, b: 2 }
    close: true
    work:
      n: 2 * (1 + a - b)
      h: n | base16
      answer: SP - n | base16
    explain: |
      The stack grows toward lower addresses. CALL and PUSH each store two bytes, and POP removes two.
      Bytes stored = 2 × (1 + {a} − {b}) = {n} = {h}
      SP = {SP} − {h} = {answer}
    wrong:
      SP - 2 * (a - b): 'That leaves out the return address stored by the CALL.'
      SP + n: 'That lets the stack grow toward higher addresses.'
      SP - (1 + a - b): 'That moves the pointer by one byte for each instruction instead of two.'

  - stem: >-
      A two-byte relative jump starts at address {A}. Its offset byte is {d}, in
      two's complement, and is counted from the address of the next instruction.
      What is the target address?
    cases:
      1207: { A: 2150~16~, d: F4~16~ }
      1208: { A: 1A36~16~, d: E9~16~ }
      1209: { A: 4208~16~, d: DC~16~ }
    close: true
    work:
      PC: A + 2 | base16
      m: 256 - d | base16
      answer: PC - m | base16
    explain: |
      The top bit of the offset is 1, so the jump goes backward from the next instruction.
      Next instruction = {A} + 2 = {PC}
      Distance back = 100~16~ − {d} = {m}
      Target = {PC} − {m} = {answer}
    wrong:
      PC + d: 'That treats the offset as unsigned and jumps forward.'
      A - m: 'That counts from the jump itself instead of from the next instruction.'
      A + d: 'That treats the offset as unsigned and also counts from the jump itself.'

  - stem: >-
      A delay loop starts with a register at decimal {N}. Each pass decrements
      it ({a} clock cycles), then jumps back if it is not zero ({b} cycles if
      taken, {c} if not). With a {f} clock, how long does the loop take?
    cases:
      1210: { N: 25, a: 4, b: 10, c: 7, f: 3 MHz }
      1211: { N: 40, a: 4, b: 12, c: 7, f: 3.5 MHz }
      1212: { N: 32, a: 3, b: 16, c: 4, f: 4.77 MHz }
    close: true
    work:
      n: N * a + (N - 1) * b + c
      answer: n / f | μs
    explain: |
      The decrement runs on every pass. The jump is taken on every pass but the last.
      Cycles = {N} × {a} + ({N} − 1) × {b} + {c} = {n}
      t = cycles / f = {n} / {f} = {answer}
    wrong:
      N * (a + b) / f: 'That counts the last jump as taken, although the register has reached zero.'
      (N * (a + b) + a + c) / f: 'That takes the jump {N} times and then adds a final pass, one pass too many.'
      N * (a + b + c) / f: 'That charges both jump times on every pass, but just one of them applies.'

  - id: 1213
    stem: >-
      A loop must read successive bytes of a table by repeating one unchanged
      load instruction. Which addressing mode suits that instruction?
    answer: 'Register indirect'
    explain: |
      In register indirect addressing, the instruction names a register that holds the address of the operand.
      Incrementing that register on each pass makes the same instruction reach the next byte.
    wrong:
      'Immediate': 'The operand is a constant inside the instruction, so every pass loads the same value.'
      'Memory direct': 'The address is fixed inside the instruction, so every pass reads the same byte.'
      'Register direct': 'The operand is the content of the register itself, and no memory is read.'

  - id: 1214
    stem: >-
      A program must turn off bits 2 and 5 of an 8-bit output register and leave
      the other bits as they are. Bit 0 is the least significant. Which
      operation does this, whatever the register holds?
    answer: 'AND with DB~16~'
    explain: |
      ANDing a bit with 0 clears it, and ANDing it with 1 leaves it unchanged.
      The mask therefore has 0s in positions 5 and 2 alone: 11011011~2~.
    wrong:
      'AND with 24~16~': 'That keeps bits 2 and 5 and clears all the others.'
      'XOR with 24~16~': 'That toggles bits 2 and 5, so a bit that was off turns on.'
      'XOR with DB~16~': 'That toggles the other six bits and leaves bits 2 and 5 alone.'

  - id: 1215
    stem: >-
      An 8085 has 35~16~ in its accumulator and 4A~16~ in register B. What are
      the accumulator and the carry flag after CMP B?
    answer: 'A = 35~16~, carry = 1'
    explain: |
      A compare subtracts the operand from the accumulator to set the flags, and discards the difference.
      Here A is smaller than B, so the subtraction needs a borrow, which the 8085 records by setting the carry flag.
    wrong:
      'A = 35~16~, carry = 0': 'The carry is cleared only when A is at least as large as B.'
      'A = EB~16~, carry = 1': 'That is the result of SUB B, which keeps the difference.'
      'A = EB~16~, carry = 0': 'A compare does not keep the difference, and this one does need a borrow.'
