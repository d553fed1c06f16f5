skill: Memory and storage
problems:
  - stem: >-
      A memory of {W}K words, each of {B} bits, is to be built from chips
      organized as {w}K × {b} bits. How many chips are needed?
    cases:
      1301: { W: 40, B: 16, w: 8, b: 4 }
      1302: { W: 48, B: 32, w: 16, b: 8 }
      1303: { W: 384, B: 24, w: 64, b: 8 }
    work:
      r: W / w
      c: B / b
      answer: r * c
    explain: |
      Chips side by side widen the word, and further banks of them add more words.
      Chips in a bank = {B} / {b} = {c}
      Banks = {W}K / {w}K = {r}
      Chips = {c} × {r} = {answer}
    wrong:
      r: 'That gives enough words, but each is just {b} bits wide.'
      c: 'That gives the full word width, but just {w}K words.'
      r + c: 'That adds the banks to the chips in a bank instead of multiplying.'

  - stem: >-
      A memory chip of {K}K × 8 bits, where 1K is 1024, is mapped into a
      byte-addressed system starting at {A}. What is its last address?
    cases:
      1304: { K: 8, A: 6000~16~ }
      1305: { K: 2, A: 4800~16~ }
      1306: { K: 4, A: B000~16~ }
    close: true
    work:
      N: K * 1024
      H: N | base16
      answer: A + N - 1 | base16
    explain: |
      The first byte takes the starting address itself, so the last is at the start plus the size, less 1.
      Size = {K} × 1024 = {N} = {H}
      Last address = {A} + {H} − 1 = {answer}
    wrong:
      A + N: 'That is the first address after the chip.'
      A + K * 4096 - 1: 'That takes 1K as 1000~16~, but 1024 is 400~16~.'
      A + K * 4096: 'That takes 1K as 1000~16~ and also does not subtract 1.'

  - stem: >-
      Every memory access first checks a cache, which takes {tc}. The hit ratio
      is {h}. A miss takes a further {tm} to reach main memory. What is the
      average access time?
    cases:
      1307: { tc: 4 ns, h: 92%, tm: 70 ns }
      1308: { tc: 5 ns, h: 88%, tm: 60 ns }
      1309: { tc: 10 ns, h: 94%, tm: 120 ns }
    work:
      m: 1 - h
      answer: tc + m * tm | ns
    explain: |
      Every access pays the cache time, and the misses pay the memory time as well.
      Miss ratio: m = 1 − {h} = {m}
      t = t~c~ + m × t~m~ = {tc} + {m} × {tm} = {answer}
    wrong:
      h * tc + m * tm: 'That leaves out the time that a miss spends checking the cache.'
      tc + h * tm: 'That applies the memory time to the hits instead of to the misses.'
      tc + tm / 2: 'That averages a hit and a miss as if they were equally likely.'

  - stem: >-
      A computer uses {A}-bit byte addresses. Its direct-mapped cache has {L}
      lines, each holding {B} bytes of data. How many address bits are stored as
      the tag of each line?
    cases:
      1310: { A: 32, L: 512, B: 64 }
      1311: { A: 24, L: 256, B: 32 }
      1312: { A: 32, L: 1024, B: 16 }
    choice: '{answer} bits'
    work:
      x: log2(L)
      o: log2(B)
      answer: A - x - o
    explain: |
      An address splits into an offset that picks the byte, an index that picks the line, and a tag made of the rest.
      Offset = log~2~ {B} = {o} bits
      Index = log~2~ {L} = {x} bits
      Tag = {A} − {x} − {o} = {answer} bits
    wrong:
      A - x: 'That does not remove the bits that pick a byte within the line.'
      A - o: 'That does not remove the index bits, as in a fully associative cache.'
      A - x - log2(8 * B): 'That sizes the offset for the bits in a line, but addresses pick bytes.'

  - stem: >-
      A hard disk spins at {n} and has an average seek time of {ts}.
      Transferring one block takes {tt}. With no other overhead, what is the
      average time to read a block at a random location?
    cases:
      1313: { n: 7200 rpm, ts: 8.5 ms, tt: 0.6 ms }
      1314: { n: 5400 rpm, ts: 12 ms, tt: 0.9 ms }
      1315: { n: 10000 rpm, ts: 4.7 ms, tt: 0.4 ms }
    work:
      T: 1 / n | ms | 5sf
      answer: ts + T / 2 + tt | ms
    explain: |
      The head seeks the track, waits half a turn on average for the block, and then transfers it.
      One turn: T = (60,000 ms/min) / {n} = {T}
      t = t~seek~ + T / 2 + t~transfer~ = {ts} + {T} / 2 + {tt} = {answer}
    wrong:
      ts + T + tt: 'That waits a full turn, which is the worst case and not the average.'
      ts + tt: 'That leaves out the wait for the block to come around.'
      ts + T / 2: 'That reaches the block but leaves out the time to transfer it.'

  - id: 1316
    stem: >-
      Dynamic RAM must be refreshed many times a second even while its power
      stays on, but static RAM need not be. Why does dynamic RAM need this?
    answer: 'Its cells are capacitors that leak charge'
    explain: |
      A dynamic cell is one transistor and one tiny capacitor, which must be read and recharged before its charge fades.
      A static cell is a latch that holds its state while powered, but it takes more chip area for each bit.
    wrong:
      'Its cells are latches that drift out of state': 'Latches are the cells of static RAM, and they hold while powered.'
      'Its cells are magnetic and slowly weaken': 'Dynamic RAM stores nothing magnetically.'
      'Its cells are floating gates that wear out': 'Floating gates belong to flash and EEPROM, which hold data for years without power.'

  - id: 1317
    stem: >-
      A meter with no battery must keep a few calibration bytes through power
      failures. Its own program must be able to rewrite any one of them from
      time to time. Which memory suits this?
    answer: 'EEPROM'
    explain: |
      The bytes need a memory that is both nonvolatile and erasable in the circuit.
      EEPROM traps charge on floating gates, and is erased and rewritten electrically a byte at a time.
    wrong:
      'SRAM': 'It is easily rewritten but loses its contents without power.'
      'EPROM': 'It is erased as a whole, under ultraviolet light.'
      'PROM': 'It can be programmed just once.'

  - id: 1318
    stem: >-
      A matrix much larger than the cache is stored row by row. A program sums
      it far faster by going along the rows than by going down the columns. Why?
    answer: 'Each cache line loaded brings the next elements needed'
    explain: |
      A miss loads a whole line of neighboring bytes, so a program that uses consecutive addresses then gets several hits. This is spatial locality.
      Going down a column jumps a full row at each step and may miss every time.
    wrong:
      'Each element is used many times while it is in the cache': 'That is temporal locality, but a sum reads each element once.'
      'Going along the rows takes fewer additions in all': 'Both orders add every element once.'
      'The rows are kept in cache and the columns on disk': 'Rows and columns are the same elements in the same memory.'

  - id: 1319
    stem: >-
      In a system with virtual memory, a program reads a valid address whose
      page is not at present in RAM. What does the operating system do?
    answer: 'Loads the page from disk and retries the instruction'
    explain: |
      The access raises a page fault. The system brings the page into a free frame, evicting another if need be, and updates the page table.
      The program then resumes, and notices nothing but the delay.
    wrong:
      'Ends the program and reports an illegal memory access': 'That is the response to an invalid address, and this one is valid.'
      'Loads the page from the processor cache and goes on': 'The cache holds copies of what is in RAM, so it lacks the page too.'
      'Reloads the program from disk and starts it again': 'Just the missing page is needed, and the program keeps its state.'

  - id: 1320
    stem: >-
      A processor has address lines A~0~ to A~15~. A RAM chip uses A~0~ to
      A~10~, and its chip select is decoded from A~14~ and A~15~ alone. The
      remaining lines are ignored. At how many different addresses does each RAM
      byte appear?
    answer: '8'
    explain: |
      Lines A~11~, A~12~ and A~13~ reach neither the chip nor the decoder, so their values make no difference.
      Their 2³ combinations all select the same byte. This repetition is the price of partial decoding.
    wrong:
      '3': 'That counts the ignored lines instead of their combinations.'
      '4': 'That counts the combinations of the two decoded lines, but just one of those selects the chip.'
      '1': 'That would need every upper address line to be decoded.'
