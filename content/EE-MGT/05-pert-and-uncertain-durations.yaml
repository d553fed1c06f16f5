skill: PERT and uncertain durations
problems:
  - stem: >-
      The optimistic, most likely and pessimistic times for erecting poles are
      {a1}, {m1} and {b1} days. For the stringing that follows, they are {a2},
      {m2} and {b2} days. By PERT, what is the expected time for the two
      activities in series?
    cases:
      501: { a1: 8, m1: 11, b1: 20, a2: 5, m2: 7, b2: 21 }
      502: { a1: 12, m1: 15, b1: 30, a2: 9, m2: 12, b2: 27 }
      503: { a1: 16, m1: 20, b1: 42, a2: 10, m2: 14, b2: 24 }
    work:
      t1: (a1 + 4 * m1 + b1) / 6
      t2: (a2 + 4 * m2 + b2) / 6
      answer: t1 + t2
    choice: '{answer} days'
    explain: |
      PERT gives the most likely time four times the weight of each extreme, and expected times add along a path.
      t~1~ = (a + 4m + b) / 6 = ({a1} + 4 × {m1} + {b1}) / 6 = {t1} days
      t~2~ = ({a2} + 4 × {m2} + {b2}) / 6 = {t2} days
      T~e~ = t~1~ + t~2~ = {t1} + {t2} = {answer} days
    wrong:
      (a1 + m1 + b1 + a2 + m2 + b2) / 3: 'That gives the three estimates equal weight.'
      m1 + m2: 'That adds the most likely times and ignores the long pessimistic tails.'
      (a1 + b1 + a2 + b2) / 2: 'That takes the middle of each range and ignores the most likely times.'

  - stem: >-
      A critical path has three independent activities. Their optimistic and
      pessimistic times are {a1} and {b1} days, {a2} and {b2} days, and {a3} and
      {b3} days. By PERT, what is the standard deviation of the duration of the
      path?
    cases:
      504: { a1: 6, b1: 14, a2: 10, b2: 23, a3: 4, b3: 14 }
      505: { a1: 12, b1: 28, a2: 8, b2: 19, a3: 15, b3: 35 }
      506: { a1: 5, b1: 12, a2: 14, b2: 31, a3: 9, b3: 22 }
    work:
      s1: (b1 - a1) / 6 | 3dp
      s2: (b2 - a2) / 6 | 3dp
      s3: (b3 - a3) / 6 | 3dp
      answer: sqrt(s1^2 + s2^2 + s3^2) | 2dp
    choice: '{answer} days'
    explain: |
      The variances of independent activities add; their standard deviations do not.
      σ~1~ = (b − a) / 6 = ({b1} − {a1}) / 6 = {s1} days
      σ~2~ = ({b2} − {a2}) / 6 = {s2} days
      σ~3~ = ({b3} − {a3}) / 6 = {s3} days
      σ = √({s1}² + {s2}² + {s3}²) = {answer} days
    wrong:
      s1 + s2 + s3: 'That adds the standard deviations instead of the variances.'
      s1^2 + s2^2 + s3^2: 'That is the variance of the path, before the square root is taken.'
      (s1 + s2 + s3) / 3: 'That averages the three standard deviations, but uncertainty builds up along a path.'

  - stem: >-
      The one dominant path of a PERT network has an expected length of {T} days
      and a variance of {V} days². What is the probability of finishing within
      {D} days? The standard normal distribution has Φ({zw}) = {Pw} and
      Φ({z}) = {Pz}.
    cases:
      507: { T: 84, V: 25, D: 90, Pz: 0.8849, Pw: 0.5948 }
      508: { T: 56, V: 6.25, D: 60, Pz: 0.9452, Pw: 0.7389 }
      509: { T: 171, V: 100, D: 180, Pz: 0.8159, Pw: 0.5359 }
    work:
      s: sqrt(V)
      z: (D - T) / s | 2dp
      zw: (D - T) / V | 2dp
      answer: normalCdf(z) | % | 2dp
    explain: |
      PERT treats the length of the path as normal, and Φ(z) is the area to the left of the deadline.
      σ = √variance = √{V} = {s} days
      z = (deadline − T~e~) / σ = ({D} − {T}) / {s} = {z}
      P = Φ({z}) = {Pz} = {answer}
    wrong:
      Pw: 'That divides by the variance instead of the standard deviation.'
      1 - Pz: 'That is the probability of missing the deadline.'
      Pz - 0.5: 'That is the area between the mean and the deadline, without the half below the mean.'

  - stem: >-
      A plant overhaul has an expected duration of {T} days, normally distributed
      with a standard deviation of {s} days. The owner wants {P} confidence
      (z = {z}) of finishing within {D} days. If the spread stays the same, by
      how much must the expected duration be cut?
    cases:
      510: { T: 48.5, s: 3.2, P: 95%, z: 1.645, D: 45 }
      511: { T: 62.5, s: 4.4, P: 90%, z: 1.282, D: 60 }
      512: { T: 79.5, s: 3.6, P: 98%, z: 2.054, D: 75 }
    work:
      need: D - z * s | 2dp
      answer: T - need | 1dp
    choice: '{answer} days'
    explain: |
      The expected duration must lie z standard deviations before the deadline.
      T~needed~ = deadline − zσ = {D} − {z} × {s} = {need} days
      Cut = T~e~ − T~needed~ = {T} − {need} = {answer} days
    wrong:
      T - D: 'That moves the mean to the deadline, which gives just a 50% chance.'
      z * s: 'That is the safety margin alone, and the mean now lies beyond the deadline.'
      T - D + s: 'That allows one standard deviation, which gives about 84% confidence.'

  - id: 513
    stem: >-
      Three independent paths of nearly equal expected length merge at the end of
      a project. Ordinary PERT analyzes just the longest of them. How do its
      estimates of the mean duration and of the chance of finishing on time err?
    answer: 'Duration too short, chance too high'
    explain: |
      The project ends when the last path ends, and any of the three may turn out to be the last.
      If each has a 50% chance of being on time, all three together have 12.5%. This is merge bias.
    wrong:
      'Duration too short, chance too low': 'Needing three paths to be on time is less likely than needing one.'
      'Duration too long, chance too high': 'On average, the latest of three finishes is later than any one of them.'
      'Duration too long, chance too low': 'Ignoring paths that may overrun makes PERT optimistic, not cautious.'

  - id: 514
    stem: >-
      A Monte Carlo simulation of a project schedule gives the activity "Deliver
      transformer" a criticality index of 70%. What does this figure mean?
    answer: 'It lay on the longest path in 70% of the runs'
    explain: |
      Each run draws a duration for every activity and finds the critical path afresh.
      The index shows how often an activity governs the finish date, and so where attention pays most.
    wrong:
      'It overran its own estimate in 70% of the runs': 'An activity with ample float can overrun often and yet not be critical.'
      'It took up 70% of the duration of the project': 'The index counts runs; it is not a share of time.'
      'It used up 70% of its float in the average run': 'An activity with float left over is not critical in that run.'
