skill: Number systems and codes
problems:
  - stem: >-
      A relay setting of decimal {N} must be entered as a hexadecimal number.
      What is the entry?
    cases:
      101: { N: 695 }
      102: { N: 468 }
      103: { N: 965 }
    close: true
    work:
      q1: floor(N / 16)
      r0: mod(N, 16)
      r1: mod(q1, 16)
      r2: floor(q1 / 16)
      answer: N | base16
    explain: |
      Divide by 16 repeatedly. The remainders are the digits, least significant first.
      {N} ÷ 16 = {q1}, remainder {r0}
      {q1} ÷ 16 = {r2}, remainder {r1}
      {r2} ÷ 16 = 0, remainder {r2}
      Reading upward, with A to F for 10 to 15, gives {answer}.
    wrong:
      256 * r0 + 16 * r1 + r2: 'That writes the first remainder on the left, but it is the least significant digit.'
      N - 16: 'That takes A as 11 when lettering the remainder {r1}, but A is 10.'
      16 * r1 + r0: 'That stops one division early and loses the leading digit.'

  - stem: >-
      What is the decimal value of the unsigned fixed-point number
      1{a}{b}{c}.{d}{f}1~2~?
    cases:
      104: { a: 1, b: 0, c: 1, d: 0, f: 1 }
      105: { a: 0, b: 1, c: 0, d: 1, f: 0 }
      106: { a: 1, b: 1, c: 0, d: 1, f: 1 }
    close: true
    work:
      W: 8 + 4 * a + 2 * b + c
      F: d / 2 + f / 4 + 1 / 8
      answer: W + F | 6sf
    explain: |
      Bit weights double to the left of the binary point, from 1, and halve to the right of it, from 0.5.
      Whole part = 1 × 8 + {a} × 4 + {b} × 2 + {c} × 1 = {W}
      Fraction = {d} × 0.5 + {f} × 0.25 + 1 × 0.125 = {F}
      Value = {W} + {F} = {answer}
    wrong:
      W + (4 * d + 2 * f + 1) / 10: 'That converts the fraction bits as a whole number and writes it after the point.'
      W + F / 2: 'That starts the fraction weights at 0.25 instead of 0.5.'
      1 + 2 * a + 4 * b + 8 * c + F: 'That weights the whole part from the left, giving the leftmost bit a weight of 1.'

  - stem: >-
      An old controller manual lists an address in octal as {N}. What is the
      same address in hexadecimal?
    cases:
      107: { N: 2753~8~ }
      108: { N: 1646~8~ }
      109: { N: 3275~8~ }
    work:
      B: N | base2
      h2: floor(N / 256)
      h1: mod(floor(N / 16), 16)
      h0: mod(N, 16)
      o3: floor(N / 512)
      o2: mod(floor(N / 64), 8)
      o1: mod(floor(N / 8), 8)
      o0: mod(N, 8)
      answer: N | base16
    explain: |
      Go through binary: an octal digit is three bits, and a hexadecimal digit is four.
      {N} = {B}
      Marked off in fours from the right, the groups are worth {h2}, {h1} and {h0}, most significant first.
      With A to F for 10 to 15, the address is {answer}.
    wrong:
      N * 2 ^ (11 - floor(log2(N))): 'That groups the bits from the leading 1 and pads zeros on the right, which changes the value.'
      1000 * o3 + 100 * o2 + 10 * o1 + o0: 'That converts the digits as if they were a decimal number.'
      4096 * o3 + 256 * o2 + 16 * o1 + o0: 'That expands each octal digit into four bits instead of three.'

  - stem: >-
      An absolute encoder must report the angle of a shaft over one full turn in
      steps no larger than {step}. What is the least number of bits in its
      output word?
    cases:
      110: { step: 0.1° }
      111: { step: 0.25° }
      112: { step: 0.02° }
    const: { turn: 360° }
    choice: '{answer} bits'
    work:
      N: turn / step
      x: log2(N)
      answer: ceil(x)
    explain: |
      A word of n bits has 2^n^ codes, and each position needs its own.
      N = {turn} / {step} = {N} positions
      n ≥ log~2~ N = log {N} / log 2 = {x}
      Rounding up gives {answer} bits.
    wrong:
      floor(x): 'That rounds down, which leaves fewer than {N} codes.'
      ceil(ln(N)): 'That takes the natural logarithm instead of the logarithm to base 2.'
      ceil(log10(N)): 'That takes the common logarithm, which counts decimal digits instead of bits.'

  - stem: >-
      What is the reflected Gray code word for the binary number {B}?
    cases:
      113: { B: 100110~2~ }
      114: { B: 101100~2~ }
      115: { B: 100011~2~ }
    close: true
    work:
      S: floor(B / 2) | base2
      u: bitXor(B, S)
      v: bitXor(u, floor(u / 4))
      answer: bitXor(B, S) | base2
    explain: |
      Keep the leftmost bit. Each remaining Gray bit is the XOR of its binary bit and the binary bit to the left.
      That is the number XORed with a copy shifted right by one place.
      G = {B} ⊕ 0{S} = {answer}
    wrong:
      bitXor(v, floor(v / 16)): 'That XORs each bit with the previous output bit, which converts Gray to binary.'
      bitOr(B, S): 'That uses OR, but two adjacent 1s must give 0.'
      bitXor(B, mod(2 * B, 64)): 'That keeps the rightmost bit and pairs each other bit with its right neighbor.'

  - stem: >-
      A clock chip stores {M} minutes in one byte as packed BCD. A faulty
      program treats that byte as an ordinary unsigned binary number and prints
      it in decimal. What does it print?
    cases:
      116: { M: 47 }
      117: { M: 36 }
      118: { M: 52 }
    work:
      t: floor(M / 10)
      u: mod(M, 10)
      H: 16 * t + u | base16
      answer: 16 * t + u
    explain: |
      Packed BCD puts the tens digit in the upper four bits and the units digit in the lower four, so the byte is {H}.
      Read as plain binary, the upper four bits weigh 16 instead of 10.
      Value = {t} × 16 + {u} = {answer}
    wrong:
      M: 'That is what a program would print after decoding the BCD properly.'
      16 * u + t: 'That puts the units digit in the upper four bits.'
      8 * t + u: 'That gives each digit three bits, as in octal, instead of four.'

  - id: 119
    stem: >-
      The sum 46 + 35 = 103 is correct when all three numbers are read in the
      same base. Which base is it?
    answer: 'Base 8'
    explain: |
      In base b the sum reads (4b + 6) + (3b + 5) = b² + 3.
      So b² − 7b − 8 = 0, whose positive root is 8.
      Check in decimal: 38 + 29 = 67.
    wrong:
      'Base 7': 'There the units column, eleven, leaves 4, and the sum is written 114.'
      'Base 9': 'There the units column, eleven, leaves 2, and the sum is written 82.'
      'Base 6': 'Base 6 has only the digits 0 to 5, so 46 cannot be written in it.'

  - id: 120
    stem: >-
      Why is the disk of an absolute position encoder usually patterned in Gray
      code instead of straight binary?
    answer: 'Neighboring positions differ in just one bit'
    explain: |
      The sensors never switch at exactly the same instant.
      In binary, the step from 0111 to 1000 changes four bits and can briefly read as any value.
      In Gray code, a reading on a boundary is one of the two adjacent positions.
    wrong:
      'Fewer tracks give the same resolution': 'Both codes need n tracks for 2^n^ positions.'
      'A failed track is corrected by the other tracks': 'Every bit pattern is a valid position, so there is no redundancy to correct from.'
      'Readings can be added without conversion': 'Gray code is unweighted and is converted to binary before arithmetic.'

  - id: 121
    stem: >-
      A terminal sends one decimal digit as an ASCII character. What must the
      receiving program do to the character code to get the numeric value of the
      digit?
    answer: 'Subtract 30~16~'
    explain: |
      ASCII gives the characters 0 to 9 the consecutive codes 30~16~ to 39~16~, which are 48 to 57 in decimal.
      Taking away the code of the character 0 leaves the value: 37~16~ − 30~16~ = 7.
    wrong:
      'Subtract 20~16~': 'That changes a lowercase letter to its capital.'
      'Add 30~16~': 'That goes the other way, from a value to its character.'
      'Add 20~16~': 'That changes a capital letter to lowercase.'
