skill: Tracing programs
problems:
  - stem: |
      What value does this C statement store in the int variable x?
      x = {a} / {b} * {c} + {a} % {b};
    cases:
      901: { a: 23, b: 4, c: 7 }
      902: { a: 38, b: 5, c: 9 }
      903: { a: 47, b: 6, c: 4 }
    work:
      q: floor(a / b)
      r: mod(a, b)
      answer: q * c + r
    explain: |
      Integer division drops the fraction, and % gives the remainder. The operators /, * and % run left to right, before +.
      {a} / {b} = {q}, with the fraction dropped
      {a} % {b} = {a} − {q} × {b} = {r}
      x = {q} × {c} + {r} = {answer}
    wrong:
      floor(a * c / b) + r: 'That keeps the fraction of {a} / {b} until the end, but C drops it at once.'
      round(a / b) * c + r: 'That rounds the quotient to the nearest whole number instead of truncating it.'
      q * c + q: 'That takes % as the quotient instead of the remainder.'

  - stem: |
      What is s after this C fragment runs?
      int s = {s0}, k;
      for (k = {a}; k < {b}; k += {d})
        s += k;
    cases:
      904: { s0: 10, a: 2, b: 17, d: 3 }
      905: { s0: 8, a: 3, b: 27, d: 4 }
      906: { s0: 15, a: 4, b: 24, d: 5 }
    work:
      n: (b - a) / d
      L: b - d
      T: n * (a + L) / 2
      answer: s0 + T
    explain: |
      The body runs while k is below {b}, so k goes from {a} to {L} in steps of {d}.
      Passes: n = ({b} − {a}) / {d} = {n}
      Sum of k = n(first + last) / 2 = {n} × ({a} + {L}) / 2 = {T}
      s = {s0} + {T} = {answer}
    wrong:
      s0 + T + b: 'That also adds k = {b}, but the test fails at that value.'
      T: 'That starts s from 0 instead of from {s0}.'
      s0 + T + n * d: 'That steps k before each addition, but the step comes after the body.'

  - stem: |
      Both loops include their end values. How many times is TEST called?
      FOR i ← 1 TO {n}
        FOR k ← i TO {n}
          CALL TEST
        NEXT k
      NEXT i
    cases:
      907: { n: 8 }
      908: { n: 12 }
      909: { n: 15 }
    work:
      m: n - 1
      answer: n * (n + 1) / 2
    explain: |
      The inner loop starts at i, so it gets one pass shorter each time: {n}, then {m}, and so on down to 1.
      Calls = n(n + 1) / 2 = {n} × ({n} + 1) / 2 = {answer}
    wrong:
      n ^ 2: 'That starts the inner loop at 1 every time instead of at i.'
      n * (n - 1) / 2: 'That leaves out the passes in which k equals i.'
      2 * n: 'That adds two loops of {n} passes, as if one followed the other.'

  - stem: >-
      The flowchart shown is run with the inputs A = {A} and B = {B}. What
      number does it print?
    figure: flowchart
    cases:
      910: { A: 4, B: 30 }
      911: { A: 6, B: 60 }
      912: { A: 8, B: 75 }
    work:
      A1: 2 * A - 1
      A2: 2 * A1 - 1
      P: 2 * A2 - 1
      answer: 2 * P - 1
    explain: |
      The loop repeats while A is below {B}, so it prints the first value of A that is not.
      Pass 1: A = 2 × {A} − 1 = {A1}
      Pass 2: A = 2 × {A1} − 1 = {A2}
      Pass 3: A = 2 × {A2} − 1 = {P}, still below {B}
      Pass 4: A = 2 × {P} − 1 = {answer}
    wrong:
      P: 'That value is still below {B}, so the loop runs once more.'
      A1: 'That runs the box once, but its arrow leads back to the test.'
      2 * answer - 1: 'That runs the box once more after the test has failed.'

  - stem: |
      What does the call F({n}) return?
      FUNCTION F(n)
        IF n = 1 THEN RETURN {c}
        RETURN {m} × F(n − 1) + n
      END FUNCTION
    cases:
      913: { c: 5, m: 2 }
      914: { c: 2, m: 3 }
      915: { c: 3, m: 2 }
    const: { n: 4 }
    work:
      F2: m * c + 2
      F3: m * F2 + 3
      answer: m * F3 + 4
    explain: |
      The calls go down to the base case, F(1) = {c}, and the results are built on the way back.
      F(2) = {m} × {c} + 2 = {F2}
      F(3) = {m} × {F2} + 3 = {F3}
      F(4) = {m} × {F3} + 4 = {answer}
    wrong:
      F3: 'That is F(3), one level short.'
      m * (n - 1) + n: 'That uses the number n − 1 in place of the call F(n − 1).'
      m ^ 3 * c + n: 'That adds n in the outermost call but not in the inner calls.'

  - id: 916
    stem: |
      The variables start as a = 4 and b = 9. What are they after these three assignments run in order?
      a ← a + b
      b ← a − b
      a ← a − b
    answer: 'a = 9 and b = 4'
    explain: |
      Each assignment uses the latest values and overwrites its target.
      First a = 4 + 9 = 13, then b = 13 − 9 = 4, then a = 13 − 4 = 9.
      The values are exchanged without a third variable.
    wrong:
      'a = −5 and b = −5': 'That uses the starting values in every line.'
      'a = 4 and b = 4': 'That uses the old value of b in the last line.'
      'a = 18 and b = −5': 'That uses the old value of a in the second line.'

  - id: 917
    stem: |
      A C program has x = 10 and k = 2. It then runs switch (k) with the body below. What is x afterward?
      case 1: x += 1;
      case 2: x += 2;
      case 3: x += 4; break;
      default: x += 8;
    answer: '16'
    explain: |
      A switch jumps to the matching label and then runs on through later labels until it meets a break.
      Case 2 has no break, so case 3 runs too: x = 10 + 2 + 4.
    wrong:
      '12': 'That stops at the end of case 2, although it has no break.'
      '24': 'That runs on into the default, but the break leaves the switch.'
      '17': 'That starts at case 1, but the switch jumps straight to the matching label.'

  - id: 918
    stem: |
      What does this pseudocode print when T is 95?
      IF T > 60 THEN PRINT "Fan"
      ELSE IF T > 80 THEN PRINT "Alarm"
      ELSE IF T > 90 THEN PRINT "Trip"
      END IF
    answer: 'Fan, and nothing else'
    explain: |
      An ELSE IF chain runs the first branch whose test is true and skips the rest.
      Any T above 80 is also above 60, so the later branches can never run. The highest limit should be tested first.
    wrong:
      'Trip, and nothing else': 'The chain takes the first true test, not the closest limit.'
      'Fan, Alarm and Trip': 'That would need three separate IF statements, with no ELSE.'
      'Fan and then Trip': 'Once one branch has run, no later test in the chain is made.'

  - id: 919
    stem: |
      What is x after this C fragment runs? The int array v holds 10, 20, 35, 55 and 80, in that order.
      int *p = &v[1];
      int x = *(p + 2);
    answer: '55'
    explain: |
      Indexes start at 0, so p holds the address of the element 20.
      Adding 2 to a pointer moves it on by two whole elements, to v[3], and * fetches the value there.
    wrong:
      '22': 'That is *p + 2, which fetches first and adds afterward.'
      '35': 'That counts the elements from 1, but C counts them from 0.'
      '12': 'That takes v[1] as the first element and adds 2 to its value.'
