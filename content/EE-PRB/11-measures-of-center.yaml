skill: Measures of center
problems:
  - stem: >-
      The {N} customers on a feeder use a mean of {M} a month. The {n}
      residential customers among them use a mean of {m}. What is the mean
      monthly use of the other customers?
    cases:
      1101: { N: 250, M: 265 kWh, n: 210, m: 165 kWh }
      1102: { N: 180, M: 232 kWh, n: 150, m: 143 kWh }
      1103: { N: 320, M: 284 kWh, n: 256, m: 178 kWh }
    work:
      T: N * M | kWh
      R: n * m | kWh
      k: N - n
      answer: (T - R) / k | kWh | 0dp
    explain: |
      Means of unequal groups cannot be subtracted directly, but their totals can.
      Total for all = {N} × {M} = {T}
      Residential total = {n} × {m} = {R}
      Other customers = {N} − {n} = {k}
      Mean = ({T} − {R})/{k} = {answer}
    wrong:
      2 * M - m: 'That puts the overall mean midway between the group means, as if the groups were equal in size.'
      (T - R) / N: 'That divides the remaining energy by all {N} customers.'
      (T - R) / n: 'That divides the remaining energy by the {n} residential customers.'

  - stem: >-
      The mean of {n} current readings was reported as {m}. It is then found
      that one reading of {t} was entered as {w}. What is the correct mean?
    cases:
      1104: { n: 9, m: 46.5 A, t: 38 A, w: 83 A }
      1105: { n: 15, m: 34.6 A, t: 29 A, w: 92 A }
      1106: { n: 10, m: 31.8 A, t: 27 A, w: 72 A }
    work:
      S: n * m | A
      C: S - w + t | A
      answer: C / n | A | 1dp
    explain: |
      Recover the sum from the mean, exchange the wrong entry for the right one, and divide again.
      Reported sum = n x̄ = {n} × {m} = {S}
      Correct sum = {S} − {w} + {t} = {C}
      Correct mean = {C}/{n} = {answer}
    wrong:
      (S + w - t) / n: 'That applies the correction in the wrong direction.'
      (S + t) / n: 'That adds the true reading without removing the wrong one.'
      (S - w) / n: 'That removes the wrong entry without putting the true reading in.'

  - stem: >-
      A line truck covers three stretches of equal length at {a}, {b} and {c}.
      What is its average speed for the whole trip?
    cases:
      1107: { a: 20 km/h, b: 45 km/h, c: 80 km/h }
      1108: { a: 15 km/h, b: 40 km/h, c: 60 km/h }
      1109: { a: 25 km/h, b: 60 km/h, c: 70 km/h }
    work:
      S: 1 / a + 1 / b + 1 / c | h/km | 5sf
      answer: 3 / S | km/h | 1dp
    explain: |
      Over equal distances, the slow stretches take more of the time, and the average speed is the harmonic mean.
      Σ(1/v) = 1/({a}) + 1/({b}) + 1/({c}) = {S}
      H = n/Σ(1/v) = 3/({S}) = {answer}
    wrong:
      (a + b + c) / 3: 'That is the arithmetic mean, which applies to equal times, not equal distances.'
      bare(cbrt(a * b * c)): 'That is the geometric mean, which suits growth factors, not speeds.'
      1 / S: 'That divides the length of one stretch by the time for all three.'

  - stem: >-
      The peak demand of an industrial park rose {a} in one year, rose {b} in
      the next and fell {c} in the third. What constant yearly growth rate,
      compounded, would give the same overall change?
    cases:
      1110: { a: 30%, b: 14%, c: 10% }
      1111: { a: 25%, b: 40%, c: 15% }
      1112: { a: 12%, b: 35%, c: 18% }
    work:
      F: (1 + a) * (1 + b) * (1 - c) | 6sf
      answer: cbrt(F) - 1 | % | 1dp
    explain: |
      Growth factors multiply, so their average is the geometric mean.
      Overall factor = (1 + {a})(1 + {b})(1 − {c}) = {F}
      Rate = (overall factor)^1/3^ − 1 = {F}^1/3^ − 1 = {answer}
    wrong:
      (a + b - c) / 3: 'That is the arithmetic mean of the rates, which overstates compound growth.'
      cbrt(a * b * c): 'That takes the geometric mean of the percentages instead of the growth factors.'
      cbrt((1 + a) * (1 + b) * (1 + c)) - 1: 'That treats the fall in the third year as a rise.'

  - stem: >-
      Outage durations are grouped in the classes 0–20, 20–40, 40–60 and 60–100
      minutes. The frequencies are {a}, {b}, {c} and {d}, respectively. What is
      the mean duration estimated from these grouped data?
    cases:
      1113: { a: 14, b: 22, c: 9, d: 6 }
      1114: { a: 25, b: 18, c: 11, d: 7 }
      1115: { a: 9, b: 17, c: 12, d: 5 }
    choice: '{answer} min'
    work:
      n: a + b + c + d
      S: 10 * a + 30 * b + 50 * c + 80 * d
      answer: S / n | 1dp
    explain: |
      Each class is represented by its midpoint, here 10, 30, 50 and 80, weighted by its frequency.
      Σf = {a} + {b} + {c} + {d} = {n}
      Σfx = {a} × 10 + {b} × 30 + {c} × 50 + {d} × 80 = {S}
      x̄ = Σfx/Σf = {S}/{n} = {answer} min
    wrong:
      (10 + 30 + 50 + 80) / 4: 'That averages the four midpoints without weighting them by frequency.'
      (S - 10 * d) / n: 'That takes 70 as the last midpoint, but the last class is wider than the others.'
      (20 * b + 40 * c + 60 * d) / n: 'That uses the lower end of each class instead of its midpoint.'

  - stem: >-
      Ground resistances, read to the nearest ohm, are grouped in the classes
      1–5, 6–10, 11–15 and 16–20 Ω. The frequencies are {a}, {b}, {c} and {d},
      respectively. What is the median by interpolation in the grouped data?
    cases:
      1116: { a: 6, b: 14, c: 21, d: 9 }
      1117: { a: 9, b: 18, c: 22, d: 11 }
      1118: { a: 4, b: 10, c: 19, d: 7 }
    choice: '{answer} Ω'
    work:
      h: (a + b + c + d) / 2
      F: a + b
      answer: 10.5 + 5 * (h - F) / c | 1dp
    explain: |
      The median lies where the cumulative frequency reaches n/2. Interpolate from the lower boundary of that class.
      n/2 = ({a} + {b} + {c} + {d})/2 = {h}
      The class 11–15 holds it, with boundary L = 10.5, width w = 5 and F = {a} + {b} = {F} readings below.
      Median = L + w(n/2 − F)/f = 10.5 + 5 × ({h} − {F})/{c} = {answer} Ω
    wrong:
      11 + 5 * (h - F) / c: 'That starts from the class limit 11 instead of the class boundary 10.5.'
      (11 + 15) / 2: 'That is the midpoint of the median class, with no interpolation.'
      10.5 + 5 * (h - b) / c: 'That subtracts the frequency of the previous class instead of the cumulative frequency.'

  - stem: >-
      Monthly consumption is grouped in classes of equal width. The most
      frequent class has boundaries of {L} and {U} and holds {f} homes. The
      class just below holds {a}, and the class just above holds {b}. What is
      the mode by the grouped-data formula that uses frequency differences?
    cases:
      1119: { L: 100 kWh, U: 150 kWh, f: 48, a: 19, b: 37 }
      1120: { L: 80 kWh, U: 120 kWh, f: 62, a: 25, b: 53 }
      1121: { L: 120 kWh, U: 180 kWh, f: 55, a: 21, b: 42 }
    work:
      w: U - L | kWh
      d1: f - a
      d2: f - b
      answer: L + w * d1 / (d1 + d2) | kWh | 1dp
    explain: |
      The mode lies in the most frequent class, nearer to its more frequent neighbor.
      w = {U} − {L} = {w}
      d~1~ = {f} − {a} = {d1}, and d~2~ = {f} − {b} = {d2}
      Mode = L + w d~1~/(d~1~ + d~2~) = {L} + {w} × {d1}/({d1} + {d2}) = {answer}
    wrong:
      L + w * d2 / (d1 + d2): 'That swaps the two differences, which moves the mode toward the less frequent neighbor.'
      (L + U) / 2: 'That is the class midpoint, which ignores the neighboring classes.'
      bare(L + d1 / (d1 + d2)): 'That forgets to multiply the fraction by the class width.'

  - id: 1122
    stem: >-
      Nine repair times, all different, are on record. The longest is then
      corrected from 12 hours to 30 hours. What happens to the mean and the
      median?
    answer: 'The mean rises by 2 h, and the median stays'
    explain: |
      The mean uses every value, so it rises by the added 18 h shared among 9 repairs.
      The median is the fifth value in order, which a change in the longest one does not touch.
    wrong:
      'The mean rises by 2 h, and the median rises': 'The fifth value in order is the same repair as before.'
      'The mean rises by 9 h, and the median stays': 'Half of the added 18 h is the rise in the midrange, not in the mean.'
      'The mean rises by 9 h, and the median rises': 'It is the midrange that rises by 9 h, and the middle value does not move.'

  - id: 1123
    stem: >-
      A log codes the cause of each outage as 1 for trees, 2 for lightning, 3
      for animals and 4 for equipment. Which measure of center is meaningful
      for these codes?
    answer: 'The mode'
    explain: |
      The codes are nominal: labels with no order and no distance between them.
      The mode needs only a count of each cause, so it names the same cause however the causes are numbered.
    wrong:
      'The median': 'A median needs categories that have a natural order.'
      'The weighted mean': 'A mean of 2.5 would not lie between lightning and animals in any real sense.'
      'The midrange': 'That averages the lowest and highest codes, which are labels, not amounts.'

  - id: 1124
    stem: >-
      Five loads lie along a straight corridor at 0, 10, 20, 70 and 100 m. Each
      gets its own cable along the corridor from one panel. Where should the
      panel be for the least total length of cable?
    answer: 'At 20 m'
    explain: |
      The sum of absolute deviations is least about the median, here 20 m.
      Moving away from it lengthens at least three cables and shortens at most two. The total there is 160 m.
    wrong:
      'At 40 m': 'That is the mean, which minimizes the sum of squared distances; the cable needed there is 180 m.'
      'At 50 m': 'That is the midrange, which minimizes the longest single run; the total there is 190 m.'
      'At 70 m': 'Three loads lie to one side and just one to the other; the total there is 210 m.'
