skill: Position, shape and graphs
problems:
  - stem: >-
      The times to restore service have a first quartile of {a}, a median of
      {m} and a third quartile of {b}. By the usual box-plot rule, with a
      multiplier of 1.5, above what time is a restoration an outlier?
    cases:
      1301: { a: 34 min, m: 46 min, b: 62 min }
      1302: { a: 45 min, m: 59 min, b: 84 min }
      1303: { a: 28 min, m: 36 min, b: 50 min }
    work:
      I: b - a | min
      answer: b + 1.5 * I | min
    explain: |
      The upper fence lies 1.5 interquartile ranges above the third quartile.
      IQR = Q~3~ − Q~1~ = {b} − {a} = {I}
      Fence = Q~3~ + 1.5 × IQR = {b} + 1.5 × {I} = {answer}
    wrong:
      m + 1.5 * I: 'That measures from the median instead of from the third quartile.'
      1.5 * b: 'That multiplies the third quartile itself by 1.5.'
      1.5 * I: 'That is the distance to the fence, not yet added to the third quartile.'

  - stem: >-
      A trainee scores {x} on a test with a mean of {m1} and a standard
      deviation of {s1}. A second test has a mean of {m2} and a standard
      deviation of {s2}. What mark on the second test has the same standard
      score?
    cases:
      1304: { x: 74, m1: 65, s1: 6, m2: 58, s2: 14 }
      1305: { x: 82, m1: 72, s1: 8, m2: 61, s2: 12 }
      1306: { x: 77, m1: 69, s1: 5, m2: 57, s2: 15 }
    work:
      z: (x - m1) / s1
      answer: m2 + z * s2 | 0dp
    explain: |
      A standard score counts the standard deviations by which a value lies above its own mean.
      z = (x − μ~1~)/σ~1~ = ({x} − {m1})/{s1} = {z}
      Mark = μ~2~ + zσ~2~ = {m2} + {z} × {s2} = {answer}
    wrong:
      m2 + x - m1: 'That keeps the same lead in points, though the second test has a wider spread.'
      m1 + z * s2: 'That starts from the mean of the first test.'
      m2 + (x - m1) * s1 / s2: 'That inverts the ratio of the two standard deviations.'

  - stem: >-
      The ages of a fleet of transformers have a mean of {m} years, a median of
      {d} years and a variance of {v} years². What is Pearson's second (median)
      coefficient of skewness?
    cases:
      1307: { m: 14.2, d: 12.5, v: 42 }
      1308: { m: 21.4, d: 23.5, v: 58 }
      1309: { m: 18.6, d: 19.8, v: 31 }
    work:
      s: sqrt(v)
      answer: 3 * (m - d) / s | 2dp
    explain: |
      A long tail pulls the mean away from the median. The coefficient is positive for a right tail and negative for a left one.
      s = √{v} = {s} years
      Sk = 3(mean − median)/s = 3 × ({m} − {d})/{s} = {answer}
    wrong:
      3 * (d - m) / s: 'That subtracts the mean from the median, which reverses the sign.'
      3 * (m - d) / v: 'That divides by the variance instead of the standard deviation.'
      3 * (d - m) / v: 'That reverses the subtraction and also divides by the variance.'

  - stem: >-
      Of {N} homes, {F} use less than {L} a month, and another {f} use from {L}
      to {U}. Taking the homes in this class to be evenly spread, what is the
      percentile rank of a home that uses {x}?
    cases:
      1310: { N: 250, F: 132, f: 65, L: 150 kWh, U: 200 kWh, x: 165 kWh }
      1311: { N: 400, F: 157, f: 112, L: 120 kWh, U: 160 kWh, x: 148 kWh }
      1312: { N: 320, F: 205, f: 72, L: 200 kWh, U: 250 kWh, x: 240 kWh }
    work:
      r: (x - L) / (U - L)
      B: F + r * f
      answer: 100 * B / N | 0dp
    explain: |
      A percentile rank is the percentage of all the values that lie below the given one.
      Part of the class below it = ({x} − {L})/({U} − {L}) = {r}
      Homes below it = {F} + {r} × {f} = {B}
      Rank = 100 × {B}/{N} = {answer}, to the nearest whole number
    wrong:
      100 * (F + f) / N: 'That counts the whole class as below {x}.'
      100 * F / N: 'That counts none of the class as below {x}.'
      100 * r * f / N: 'That leaves out the {F} homes below the class.'

  - id: 1313
    stem: >-
      The box plots show the repair times of crews A and B. Compared with crew
      A, what does crew B have?
    figure: two-box-plots
    answer: 'A higher median and a smaller interquartile range'
    explain: |
      The line inside a box is the median, and the box runs from the first quartile to the third.
      A has a median of 4 h and a box from 3 h to 8 h. B has a median of 5 h and a box from 4 h to 6 h.
    wrong:
      'A higher median and a larger interquartile range': 'The whiskers of B span a larger range, but the interquartile range is the box alone.'
      'A lower median and a smaller interquartile range': 'The median is the line inside the box, not the center or the top of the box.'
      'A lower median and a larger interquartile range': 'That describes crew A compared with crew B.'

  - id: 1314
    stem: >-
      The curve shows the distribution of monthly energy use among the
      customers of a utility. In what order do its three measures of center
      lie, from least to greatest?
    figure: frequency-curve
    answer: 'Mode, median, mean'
    explain: |
      The mode is at the peak. More than half of the area lies to its right, so the median is higher.
      The few very large values in the long tail pull the mean higher still.
    wrong:
      'Mean, median, mode': 'That is the order when the long tail is on the left.'
      'Mode, mean, median': 'A long tail pulls the mean farther than it pulls the median.'
      'Median, mode, mean': 'Less than half of the area lies left of the peak, so the median is above the mode.'

  - id: 1315
    stem: >-
      The figure is the "less than" ogive of the loads on 100 transformers.
      Which class of load holds the most transformers?
    figure: ogive
    answer: '20 to 30 kVA'
    explain: |
      An ogive plots cumulative frequency, so the frequency of a class is the rise across it.
      The steepest segment climbs from 25 to 70, which is 45 transformers.
    wrong:
      '40 to 50 kVA': 'The curve is highest there because it is a running total; that class adds just 10.'
      '30 to 40 kVA': 'The curve rises from 70 to 90 there, so that class holds 20.'
      '10 to 20 kVA': 'The curve rises from 10 to 25 there, so that class holds 15.'

  - id: 1316
    stem: >-
      In a histogram of cable ages, the class from 0 to 5 years holds 40 cables
      and its bar is 4 cm tall. The class from 20 to 40 years holds 60 cables.
      How tall should its bar be for areas to represent frequencies?
    answer: '1.5 cm'
    explain: |
      With unequal classes, the height of a bar is proportional to its frequency divided by its class width.
      The first class has 40/5 = 8 cables per year of width, and the wide class has 60/20 = 3.
      Height = 4 cm × 3/8 = 1.5 cm
    wrong:
      '6.0 cm': 'That makes height follow frequency, so the wide bar has four times its proper area.'
      '1.0 cm': 'That allows for the greater width, but not for the greater frequency.'
      '3.0 cm': 'That is the frequency per year of width, not yet put on the scale of the first bar.'

  - id: 1317
    stem: >-
      An engineer wants a display of 30 two-digit test readings that shows the
      shape of their distribution and still lets every reading be recovered
      exactly. Which display does both?
    answer: 'A stem-and-leaf display'
    explain: |
      Each tens digit heads a row, and the units digits of its readings are listed beside it.
      The lengths of the rows show the shape, and no digit is lost.
    wrong:
      'A box-and-whisker plot': 'It keeps just five summary values and any outliers.'
      'A grouped histogram': 'It shows how many readings fall in each class, but not their values.'
      'A frequency polygon': 'It plots class counts at the class midpoints, so single readings are lost.'
