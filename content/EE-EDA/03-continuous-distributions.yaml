skill: Continuous distributions
problems:
  - stem: >-
      The time X to restore a feeder, in hours, has the density f(x) = k({L} − x)
      for 0 ≤ x ≤ {L} and zero elsewhere, where k is a constant. What is the
      probability that restoring it takes more than {a} hours?
    cases:
      301: { L: 8, a: 3 }
      302: { L: 12, a: 7 }
      303: { L: 9, a: 4 }
    work:
      A: L^2 / 2
      k: 1 / A | 5sf
      answer: k * (L - a)^2 / 2 | 4dp
    explain: |
      Probability is area under the density, and the whole area, here a triangle, must equal 1.
      k × {L}² / 2 = 1, so k = 1 / {A} = {k}
      The area beyond {a} is a smaller triangle.
      P = k({L} − {a})² / 2 = {k} × ({L} − {a})² / 2 = {answer}
    wrong:
      (L - a) / L: 'That treats the time as uniform, but this density falls as x grows.'
      1 - answer: 'That is the chance of taking less than {a} hours.'
      k * (L - a): 'That is the height of the density at {a}, not the area beyond it.'

  - stem: >-
      The delay before a data logger responds is uniformly distributed between
      {a} and {b}. What is the standard deviation of the delay?
    cases:
      304: { a: 10 ms, b: 26 ms }
      305: { a: 15 ms, b: 40 ms }
      306: { a: 4 ms, b: 14 ms }
    work:
      w: b - a | ms
      answer: w / sqrt(12) | ms
    explain: |
      A uniform distribution of width w has the variance w²/12.
      w = b − a = {b} − {a} = {w}
      σ = w / √12 = {w} / √12 = {answer}
    wrong:
      bare(w^2 / 12): 'That is the value of the variance, before the square root is taken.'
      w / 12: 'That takes the root of w² but not of the 12.'
      w / 6: 'That treats the range as six standard deviations, a rule for the normal curve.'

  - stem: >-
      The life of an LED driver is exponentially distributed with a mean of {m}.
      What is the probability that a new driver fails between {a} and {b} of
      service?
    cases:
      307: { m: 40000 h, a: 10000 h, b: 30000 h }
      308: { m: 50000 h, a: 20000 h, b: 70000 h }
      309: { m: 25000 h, a: 15000 h, b: 28000 h }
    work:
      x: a / m
      y: b / m
      Ra: exp(-x) | 6dp
      Rb: exp(-y) | 6dp
      answer: Ra - Rb | 4dp
    explain: |
      With mean life θ, the chance of surviving to time t is R = e^−t/θ^. The driver must reach the first time but not the second.
      t~1~/θ = {a} / {m} = {x}, so R~1~ = e^−{x}^ = {Ra}
      t~2~/θ = {b} / {m} = {y}, so R~2~ = e^−{y}^ = {Rb}
      P = R~1~ − R~2~ = {Ra} − {Rb} = {answer}
    wrong:
      1 - exp(x - y): 'That is the chance for a driver already known to have survived {a}.'
      1 - Rb: 'That includes the failures before {a}.'
      Ra: 'That includes the drivers that last beyond {b}.'

  - stem: >-
      An inverter has a constant failure rate and a mean time to failure of {m}
      months. What warranty period would see {p} of the inverters fail under
      warranty?
    cases:
      310: { m: 160, p: 12% }
      311: { m: 180, p: 8% }
      312: { m: 210, p: 15% }
    work:
      R: 1 - p
      answer: -m * ln(R) | 1dp
    choice: '{answer} months'
    explain: |
      A constant failure rate means an exponential life, with survival R = e^−t/θ^.
      R = 1 − {p} = {R}
      t = −θ ln R = −{m} × ln {R} = {answer} months
    wrong:
      m * p: 'That lets failures build up in a straight line, although fewer units remain to fail.'
      -m * ln(p): 'That is the time at which just {p} still survive.'
      -m * log10(R): 'That uses the common logarithm instead of the natural logarithm.'

  - stem: >-
      The life of a motor bearing has a Weibull distribution with shape
      parameter {b} and characteristic life (scale) {eta}. What is the
      probability that a bearing lasts beyond {t}?
    cases:
      313: { b: 1.5, eta: 40000 h, t: 16000 h }
      314: { b: 2.5, eta: 25000 h, t: 15000 h }
      315: { b: 1.8, eta: 30000 h, t: 21000 h }
    work:
      x: t / eta
      u: x^b | 5sf
      answer: exp(-u) | 4dp
    explain: |
      Weibull survival is R = e^−u^, where u = (t/η)^β^ for scale η and shape β.
      t/η = {t} / {eta} = {x}
      u = {x}^{b}^ = {u}
      R = e^−{u}^ = {answer}
    wrong:
      1 - answer: 'That is the chance of failing before {t}.'
      exp(-x): 'That ignores the shape parameter, which makes the life exponential.'
      exp(-b * x): 'That multiplies t/η by the shape parameter instead of raising it to that power.'

  - stem: >-
      The time T to repair a cable fault, in hours, is lognormal: ln T is normal
      with mean {mu} and standard deviation {s}. What is the mean repair time?
    cases:
      316: { mu: 1.5, s: 0.8 }
      317: { mu: 2.1, s: 0.6 }
      318: { mu: 1.2, s: 0.7 }
    work:
      u: mu + s^2 / 2
      answer: exp(u) | 2dp
    choice: '{answer} h'
    explain: |
      The long right tail of a lognormal distribution puts its mean above its median, e^μ^.
      u = μ + σ²/2 = {mu} + {s}²/2 = {u}
      E(T) = e^u^ = e^{u}^ = {answer} h
    wrong:
      exp(mu): 'That is the median repair time.'
      exp(mu + s^2): 'That adds the whole variance in the exponent instead of half of it.'
      exp(mu + s / 2): 'That does not square the standard deviation.'

  - stem: >-
      A beacon has one lamp burning and one unlit spare, which cannot fail while
      unlit and is switched in without fail. Each lamp has an independent
      exponential life with a mean of {m}. What is the probability that the
      beacon is still lit after {t}?
    cases:
      319: { m: 5000 h, t: 4000 h }
      320: { m: 4000 h, t: 6000 h }
      321: { m: 2500 h, t: 3000 h }
    work:
      x: t / m
      answer: exp(-x) * (1 + x) | 4dp
    explain: |
      The sum of two such lives has a gamma (Erlang) distribution. The beacon stays lit if a Poisson count of failures is 0 or 1.
      μ = t/θ = {t} / {m} = {x}
      R = e^−μ^(1 + μ) = e^−{x}^ × (1 + {x}) = {answer}
    wrong:
      1 - (1 - exp(-x))^2: 'That has both lamps burning from the start.'
      exp(-x / 2): 'That treats the total life as exponential with twice the mean.'
      x * exp(-x): 'That counts exactly one failure and omits the case of none.'

  - id: 322
    stem: >-
      The life of a relay is exponentially distributed with a mean of 10 years.
      One relay has already worked for 4 years. What is its expected remaining
      life?
    answer: '10 years'
    explain: |
      The exponential distribution has no memory, because its failure rate is the same at every age.
      A survivor is as good as new, so replacing it early gains nothing.
    wrong:
      '6 years': 'That subtracts the age, as if the relay used up a fixed life.'
      '14 years': 'That is its expected total life, including the 4 years already served.'
      '6.7 years': 'That multiplies the mean by the chance of surviving 4 years, but the relay is known to have survived.'

  - id: 323
    stem: >-
      A model for the error X of a gauge, in millimeters, has the probability
      density f(0.1) = 2.5. What does this value mean?
    answer: 'A band 0.01 mm wide there has probability near 0.025'
    explain: |
      A density is probability per unit of x, so a narrow band has probability of about f(x)Δx.
      The height may exceed 1 as long as the total area is 1.
    wrong:
      'An error of exactly 0.1 mm has a probability of 2.5%': 'Any single value of a continuous variable has probability zero.'
      'An error of 0.1 mm or less has a probability of 2.5%': 'That would be read from the cumulative distribution F, not from the density.'
      'The model is invalid, since a density cannot be above 1': 'The limit of 1 applies to the area under the curve, not to its height.'

  - id: 324
    stem: >-
      The figure shows the failure rate of a type of equipment against its age. A
      separate Weibull distribution is fitted to each period. Which shape
      parameter β could fit period A?
    figure: bathtub
    answer: 'β = 0.5'
    explain: |
      The Weibull failure rate varies as t^β−1^: it falls for β < 1, is constant for β = 1 and rises for β > 1.
      Period A is early life, when weak units fail and leave a stronger population.
    wrong:
      'β = 1.0': 'That gives the constant failure rate of period B.'
      'β = 2.0': 'That gives a failure rate that rises in proportion to age.'
      'β = 3.5': 'That gives a steeply rising rate, like the wear-out of period C.'
