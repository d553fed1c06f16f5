skill: Boolean algebra and maps
problems:
  - id: 401
    stem: >-
      What does the Boolean expression XY + XY′ + X′Z reduce to? A prime marks a
      complement.
    answer: 'X + Z'
    explain: |
      Terms that differ in one variable combine: XY + XY′ = X(Y + Y′) = X.
      OR distributes over AND, so X + X′Z = (X + X′)(X + Z), and the first factor is 1.
    wrong:
      'X': 'Absorption removes a term such as XZ, but X′Z is 1 where X is 0.'
      'X′ + Z': 'That is 1 for X = 0 and Z = 0, where all three terms are 0.'
      'X′Z': 'That takes Y + Y′ as 0 and cancels the first two terms, but Y + Y′ = 1.'

  - id: 402
    stem: >-
      A ready lamp follows F = A(B + C′). A second lamp must be on exactly when
      the ready lamp is off. Which expression drives the second lamp?
    answer: 'A′ + B′C'
    explain: |
      De Morgan's theorem complements an expression by swapping AND with OR and complementing every literal.
      F′ = A′ + (B + C′)′, and (B + C′)′ = B′C.
    wrong:
      'A′(B′ + C)': 'That complements the literals but does not swap AND with OR.'
      'A + BC′': 'That is the dual: it swaps the operations but leaves the literals as they were.'
      'A′ + B′ + C': 'That changes the outer AND to OR but does not change the inner OR to AND.'

  - id: 403
    stem: >-
      Which term can be removed from F = PQ + Q′R + PR + P′S without changing
      the truth table of F?
    answer: 'PR'
    explain: |
      When P = R = 1, either Q is 1 and PQ is true, or Q is 0 and Q′R is true.
      So PR covers nothing new. This is the consensus theorem.
    wrong:
      'PQ': 'It is the only true term when P = 1, Q = 1 and R = 0.'
      'Q′R': 'It is the only true term when R = 1 and the other variables are 0.'
      'P′S': 'It is the only true term when S = 1 and the other variables are 0.'

  - id: 404
    stem: >-
      What is the minimal sum of products for the function plotted on the
      Karnaugh map shown?
    figure: karnaugh-map
    answer: 'B′D′ + ABD'
    explain: |
      Opposite edges of the map are adjacent, so the four corners form one group, in which B = 0 and D = 0.
      The pair in row AB = 11 has D = 1 while C changes.
      Each group keeps just the variables that stay constant within it.
    wrong:
      'B′D′ + AB′D': 'That reads the third row as AB = 10, but the rows run in Gray order and it is 11.'
      'A′C′ + ABD': 'A and C both change among the corners, so they are the variables to drop.'
      'A′C′ + AB′D': 'That keeps the variables that change among the corners, and reads the third row as 10.'

  - id: 405
    stem: >-
      A circuit built directly from Y = AB + A′C has B = C = 1. When A falls
      from 1 to 0, Y dips briefly to 0. Which change removes this glitch but
      keeps the same logic function?
    answer: 'OR in the extra term BC'
    explain: |
      The inverter delays A′, so AB turns off before A′C turns on. This is a static-1 hazard.
      A redundant term that bridges the two groups on the map does not depend on A, and holds Y at 1 during the change.
    wrong:
      'OR in the extra term AC': 'That changes the function, making Y = 1 for A = 1, B = 0 and C = 1.'
      'Use a slower inverter for A′': 'That widens the gap during which neither term is true.'
      'OR in the extra term AA′': 'That term stays at 0 while A falls, so it cannot fill the gap.'

  - id: 406
    stem: >-
      Lines ABCD carry one BCD digit, with A the most significant bit. The codes
      1010 to 1111 never occur. What is the simplest expression that is 1 for
      the digit 9 and 0 for every other digit?
    answer: 'AD'
    explain: |
      Codes that never occur are don't-cares, which may be grouped with the 1s.
      Minterm 9 joins the don't-cares 11, 13 and 15 in a group of four, so B and C drop out.
    wrong:
      'AB′C′D': "That detects 9, but it uses none of the don't-cares and is not the simplest."
      'A': 'That is also 1 for the digit 8.'
      'B′D': 'That is also 1 for the digits 1 and 3.'

  - id: 407
    stem: >-
      A function is given as the sum of minterms F(A, B, C) = Σm(0, 2, 3, 5, 7),
      with A the most significant bit. Which product of sums equals F?
    answer: '(A + B + C′)(A′ + C)'
    explain: |
      F is 0 in the missing rows 1, 4 and 6. In a maxterm, a variable is complemented where its bit is 1.
      F = (A + B + C′)(A′ + B + C)(A′ + B′ + C)
      The last two factors differ only in B, so they combine into A′ + C.
    wrong:
      '(A′ + B′ + C)(A + C′)': 'That complements the variables whose bits are 0, which is the rule for minterms.'
      '(A + B + C′)(A + C′)': 'The factor A + C′ is 0 in row 3, where F must be 1.'
      '(A′ + B′ + C)(A′ + C)': 'Both factors are 1 in row 1, where F must be 0.'

  - id: 408
    stem: >-
      A pump must run when the tank is low (L = 1) or the manual switch is on
      (M = 1), but in neither case while the overload relay is tripped (T = 1).
      Which expression gives the run signal?
    answer: '(L + M)T′'
    explain: |
      Alternative requests are ORed together.
      A condition that must block every request is complemented and ANDed with the whole sum.
    wrong:
      'L + MT′': 'AND is done before OR, so a low tank would run the pump despite a trip.'
      'LMT′': 'That needs a low tank and the manual switch at the same time.'
      '(L + M) + T′': 'That runs the pump whenever the relay is not tripped, even with no request.'
