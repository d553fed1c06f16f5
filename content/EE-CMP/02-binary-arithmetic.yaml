skill: Binary arithmetic
problems:
  - stem: >-
      How is the decimal number −{N} stored in an 8-bit two's complement
      register?
    cases:
      201: { N: 44 }
      202: { N: 38 }
      203: { N: 57 }
    close: true
    work:
      B: N | base2
      C: 255 - N | base2
      answer: C + 1 | base2
    explain: |
      To negate a number in two's complement, write it at full width, invert every bit and add 1.
      +{N} = 00{B}
      Inverted: {C}
      −{N} is stored as {C} + 1 = {answer}
    wrong:
      C: "That is the one's complement, with the final 1 not added."
      128 + N: 'That just sets the sign bit, which is sign-magnitude form.'
      C - 1: 'That subtracts 1 after inverting instead of adding it.'

  - stem: >-
      A power meter reports reactive power in kVAR as a 16-bit two's complement
      integer. The register reads {R}. What value does this represent?
    cases:
      204: { R: FF68~16~ }
      205: { R: FEC7~16~ }
      206: { R: FD9B~16~ }
    close: true
    choice: '{answer} kVAR'
    work:
      h3: floor(R / 4096)
      h2: mod(floor(R / 256), 16)
      h1: mod(floor(R / 16), 16)
      h0: mod(R, 16)
      U: R
      answer: U - 65536
    explain: |
      The top bit is 1, so the value is negative: it is the unsigned reading less 2^16^.
      U = {h3} × 4096 + {h2} × 256 + {h1} × 16 + {h0} = {U}
      Q = U − 2^16^ = {U} − 65,536 = {answer} kVAR
    wrong:
      U: 'That reads the register as unsigned, although its sign bit is set.'
      U - 65535: 'That inverts the bits to find the magnitude but does not add 1.'
      32768 - U: 'That reads the lower 15 bits as the magnitude, as in sign-magnitude form.'

  - stem: >-
      Working in hexadecimal, what is the difference {A} − {B}?
    cases:
      207: { A: C3~16~, B: 58~16~ }
      208: { A: D4~16~, B: 37~16~ }
      209: { A: A2~16~, B: 68~16~ }
    close: true
    work:
      a1: floor(A / 16)
      a0: mod(A, 16)
      b1: floor(B / 16)
      b0: mod(B, 16)
      d0: a0 + 16 - b0
      d1: a1 - 1 - b1
      answer: 16 * d1 + d0 | base16
    explain: |
      A borrow takes 1 from the next column and is worth 16 in this one. In decimal values:
      Right digit = {a0} + 16 − {b0} = {d0}
      Left digit = {a1} − 1 − {b1} = {d1}
      With A to F for 10 to 15, the difference is {answer}.
    wrong:
      16 * d1 + a0 + 10 - b0: 'That borrows 10, as in decimal, instead of 16.'
      16 * (a1 - b1) + d0: 'That borrows 16 but does not take 1 from the left column.'
      16 * (a1 - b1) + b0 - a0: 'That takes the smaller right digit from the larger instead of borrowing.'

  - stem: >-
      An IEEE 754 single-precision number has a sign bit of 0 and an exponent
      field of {E}. Its fraction field begins {a}{b}1, and all the remaining
      bits are 0. What is its decimal value?
    cases:
      210: { E: 10000100~2~, a: 0, b: 1 }
      211: { E: 10000101~2~, a: 1, b: 0 }
      212: { E: 10000110~2~, a: 0, b: 1 }
    work:
      Ed: E
      x: Ed - 127
      M: 1 + a / 2 + b / 4 + 1 / 8
      answer: M * 2 ^ x
    explain: |
      Single precision stores the exponent with a bias of 127, and leaves out the leading 1 of the significand.
      Exponent field E = {E} = {Ed}
      x = E − 127 = {Ed} − 127 = {x}
      M = 1.{a}{b}1~2~ = 1 + {a} × 0.5 + {b} × 0.25 + 0.125 = {M}
      Value = M × 2^x^ = {M} × 2^{x}^ = {answer}
    wrong:
      (M - 1) * 2 ^ x: 'That leaves out the hidden 1 before the binary point.'
      M * 2 ^ (Ed - 128): 'That removes a bias of 128 instead of 127.'
      (M - 1) * 2 ^ (Ed - 128): 'That uses a bias of 128 and also leaves out the hidden 1.'

  - id: 213
    stem: >-
      A converter delivers its result as a 12-bit two's complement integer. What
      range of values can the result take?
    answer: '−2048 to +2047'
    explain: |
      An n-bit two's complement number runs from −2^n−1^ to 2^n−1^ − 1, and 2^11^ = 2048.
      Zero takes one of the codes whose sign bit is 0, so there is one more negative value than positive.
    wrong:
      '−2047 to +2047': "That is the range of sign-magnitude or one's complement, which have two zeros."
      '−2047 to +2048': 'The extra value is on the negative side, since its code has a sign bit of 1.'
      '−2048 to +2048': 'With zero, that is 4097 values, one more than 12 bits can code.'

  - id: 214
    stem: >-
      A processor adds two numbers in two's complement. Which observation proves
      that the signed result has overflowed?
    answer: 'Operands of like sign give a sum of the other sign'
    explain: |
      Overflow means that the true sum lies outside the range of the word, which takes two operands of the same sign.
      The sign bit then comes out wrong: in 8 bits, 100 + 50 reads as −106.
    wrong:
      'A carry comes out of the most significant bit': 'That signals unsigned overflow. Adding −1 to −1 gives a carry and the correct sum.'
      'Operands of unlike sign give a sum with a sign bit of 1': 'Such a sum lies between its operands, so it always fits.'
      'A carry goes both into and out of the sign-bit position': 'Equal carries mean a valid sum. Overflow occurs when the two differ.'

  - id: 215
    stem: >-
      The signed byte 9C~16~, in two's complement, is copied into a 16-bit
      register. What must the register hold to keep the same value?
    answer: 'FF9C~16~'
    explain: |
      A signed number is widened by copying its sign bit into all the new upper bits.
      9C~16~ = 10011100~2~ has a sign bit of 1, so the upper byte is FF~16~. Both forms equal −100.
    wrong:
      '009C~16~': 'Filling with zeros suits unsigned data. It turns −100 into +156.'
      '809C~16~': "Setting just the top bit gives −32,612 in two's complement."
      'FF64~16~': 'That also negates the low byte, which gives −156.'

  - id: 216
    stem: >-
      A 4-bit binary adder adds the BCD digits 0111 and 0101 and outputs 1100.
      What must a BCD adder do next to this result?
    answer: 'Add 0110 and carry 1 to the next digit'
    explain: |
      Four bits have 16 codes but BCD uses 10, so a sum above 9 must skip the six unused codes.
      1100 + 0110 = 1 0010, which is a carry and the digit 2: decimal 12.
    wrong:
      'Add 1010 and carry 1 to the next digit': 'That leaves the digit 0110, so 7 + 5 would read 16.'
      'Subtract 0110 and pass on no carry': 'That leaves 0110, so 7 + 5 would read 6.'
      'Subtract 1010 and pass on no carry': 'That gives the digit 2 but loses the ten.'
