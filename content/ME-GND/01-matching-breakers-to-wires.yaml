skill: Matching breakers to wires
problems:
  - id: 101
    stem: >-
      You are ordering a fixed-trip breaker for a feeder. Which of these is a
      standard ampere rating in the PEC?
    answer: '110 A'
    explain: |
      From 100 A, the standard ratings run 100, 110, 125, 150, 175 and 200 A.
      The list matters because rules that allow the next higher rating mean the next one on it.
    wrong:
      '115 A': 'That is the ampacity of 38 mm² THW copper, not a breaker rating.'
      '120 A': 'The list goes from 110 A straight to 125 A.'
      '160 A': 'Some makers sell this size, but the list goes from 150 A to 175 A.'
    source: 'PEC 2017, Article 2.40'

  - id: 102
    stem: >-
      A general-purpose branch circuit is wired with 3.5 mm² THHN copper. The
      90 °C column of the ampacity table lists 30 A for it. No derating applies.
      What is the largest breaker that the PEC allows?
    answer: '20 A'
    explain: |
      Small wires heat very fast in a fault, so their breakers are capped whatever the insulation.
      For copper the caps are 15 A for 2.0 mm², 20 A for 3.5 mm² and 30 A for 5.5 mm².
    wrong:
      '30 A': 'The 90 °C value is a starting point for derating. It does not lift the cap.'
      '25 A': 'That is the 75 °C ampacity, which is also above the cap.'
      '15 A': 'That is the cap for 2.0 mm² copper. It is safe here, but not the largest.'
    source: 'PEC 2017, Article 2.40'

  - stem: >-
      A {s} THW feeder has a table ampacity of {A}. It runs through a {T} room,
      where the correction factor is {k}. The wire is large enough for its load.
      What is the largest breaker allowed? Standard ratings: 50, 60, 70, 80, 90,
      100, 110, 125, 150, 175 A.
    cases:
      103: { s: 22 mm², T: 38 °C }
      104: { s: 50 mm², T: 43 °C }
      105: { s: 14 mm², T: 44 °C }
    work:
      A: ampacity(s, 75) | A
      k: ambientFactor(T, 75)
      Ac: A * k | A
      answer: breaker(Ac) | A
    explain: |
      The breaker protects the wire at its corrected ampacity. Between two standard ratings, a feeder may take the higher one, up to 800 A.
      Corrected ampacity = table value × factor = {A} × {k} = {Ac}
      Next standard rating above {Ac} = {answer}
    wrong:
      breaker(A): 'That rounds up from the table ampacity and ignores the hot room.'
      breakerBelow(Ac): 'That rounds down. It protects the wire, but the next higher rating is allowed.'
      breaker(A / k): 'That divides by the factor. Heat lowers the ampacity, so multiply.'
    source: 'PEC 2017, Article 2.40'

  - stem: >-
      A feeder on a {B} breaker carries a noncontinuous load of {I}. Terminals
      are rated 75 °C, and no derating applies. What is the smallest THW copper
      wire that the PEC allows? Ampacities: {s1}, {a1}; {s2}, {a2}; {s3}, {a3};
      {s4}, {a4}.
    const: { step: 1 A }
    cases:
      106: { B: 70 A, I: 48 A, s1: 8.0 mm², s2: 14 mm², s3: 22 mm², s4: 30 mm² }
      107: { B: 90 A, I: 62 A, s1: 14 mm², s2: 22 mm², s3: 30 mm², s4: 38 mm² }
      108: { B: 150 A, I: 112 A, s1: 38 mm², s2: 50 mm², s3: 60 mm², s4: 80 mm² }
    work:
      a1: ampacity(s1, 75) | A
      a2: ampacity(s2, 75) | A
      a3: ampacity(s3, 75) | A
      a4: ampacity(s4, 75) | A
      below: breakerBelow(B - step) | A
      answer: conductor(max(I, below + step), 75) | mm² | size
    explain: |
      The wire must carry the load. Its breaker may be the next standard rating up when the ampacity falls between two ratings.
      The standard rating just below {B} is {below}, so the ampacity must be more than {below}.
      Table row: {answer} carries {a2}, which is more than {below} and covers the {I} load.
    wrong:
      conductor(B, 75): 'That wire carries the full {B}. It is safe, but the next-higher-rating rule allows a smaller one.'
      conductor(I, 75): 'That wire carries the load, but a {B} breaker is too large to protect it.'
      conductor(1.25 * B, 75): 'That takes 125% of the breaker rating. The 125% factor is for continuous loads.'
    source: 'PEC 2017, Article 2.40'

  - id: 109
    stem: >-
      After derating, a 3.5 mm² copper wire has an ampacity of 17.5 A. Its load
      is 14 A, noncontinuous. On which circuit is it NOT allowed to round up to a
      20 A breaker?
    answer: 'One with several receptacles for portable tools'
    explain: |
      Rounding up is safe only while the load is known to stay within the ampacity.
      Anyone can plug more into a row of receptacles, so there the breaker must not exceed the ampacity.
    wrong:
      'One with several fixed ceiling luminaires': 'Fixed lights are a known load, so the next higher rating is allowed.'
      'One with a single, permanently wired hand dryer': 'One fixed appliance is a known load, so the next higher rating is allowed.'
      'One with two permanently wired food warmers': 'Fixed appliances are a known load, even when there are two.'
    source: 'Based on NEC Article 240'

  - stem: >-
      A single-phase transformer steps {Vp} down to a two-wire {Vs} circuit. The
      secondary wires have an ampacity of {A} and no fuses of their own. Looking
      only at these wires, what is the highest primary fuse rating that protects
      them, before a standard size is chosen?
    cases:
      110: { Vp: 400 V, Vs: 230 V, A: 40 A }
      111: { Vp: 460 V, Vs: 115 V, A: 140 A }
      112: { Vp: 440 V, Vs: 110 V, A: 100 A }
    work:
      answer: A * Vs / Vp | A
    explain: |
      With a two-wire secondary, the primary current always follows the secondary current by the voltage ratio. So a primary fuse can protect the secondary wires.
      Highest rating = ampacity × V~s~ ÷ V~p~ = {A} × {Vs} ÷ {Vp} = {answer}
    wrong:
      A: 'That is the secondary ampacity. The primary fuse sees a smaller current than the wires do.'
      A * Vp / Vs: 'That turns the ratio upside down. The high-voltage side carries the smaller current.'
      1.25 * A * Vs / Vp: 'That adds 25%, a margin for protecting the transformer. It would let the wires overload.'
    source: 'Based on NEC Article 240'

  - id: 113
    stem: >-
      A breaker has a 400 A frame. Its long-time dial runs from 150 A to 300 A
      and is set at 200 A. Anyone can reach the dial, since there is no seal,
      cover or locked door. What rating must you use when you check the wire size?
    answer: '300 A'
    explain: |
      An open dial can be turned up by anyone, so the breaker counts at its highest possible setting.
      The actual setting counts only when access to the dial is restricted.
    wrong:
      '200 A': 'The present setting counts only if access to the dial is restricted.'
      '400 A': 'That is the frame size. This trip unit cannot be set so high.'
      '150 A': 'Wire sized for the lowest setting is unprotected at every other setting.'
    source: 'Based on NEC Article 240'

  - id: 114
    stem: >-
      A 20 A kitchen breaker on 3.5 mm² copper wire trips after some minutes
      whenever all the appliances run. A clamp meter then reads 28 A, and the
      insulation tests good. What is the right cure?
    answer: 'Move some loads to a new circuit'
    explain: |
      A trip after some minutes at 28 A is an overload, and the breaker is doing its job.
      The wire sets the limit, so the current in this wire must come down.
    wrong:
      'Change the breaker to one rated 30 A': 'The tripping would stop, but 3.5 mm² wire would be left unprotected.'
      'Change to a breaker with a higher kA rating': 'The kA rating is for short circuits. The new breaker would trip on 28 A too.'
      'Add a ground rod for the kitchen circuit': 'Grounding carries no load current, so it cannot relieve an overload.'
