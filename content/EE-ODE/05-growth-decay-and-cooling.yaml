skill: Growth, decay and cooling
problems:
  - stem: >-
      The peak load of a substation grows at a rate proportional to the load. It
      was {P0} exactly {t1} ago and is {P1} now. How long from now will it reach
      {P2}?
    cases:
      501: { P0: 20 MVA, P1: 26 MVA, P2: 40 MVA, t1: 5 years }
      502: { P0: 42 MVA, P1: 50 MVA, P2: 75 MVA, t1: 3 years }
      503: { P0: 8 MVA, P1: 11 MVA, P2: 18 MVA, t1: 4 years }
    work:
      k: ln(P1 / P0) / t1 | yr⁻¹ | 6sf
      answer: ln(P2 / P1) / k | years
    explain: |
      The equation dP/dt = kP gives P = P~0~e^kt^, and the two known loads fix k.
      k = ln(P~1~ / P~0~) / t~1~ = ln({P1} / {P0}) / {t1} = {k}
      t = ln(P~2~ / P~1~) / k = ln({P2} / {P1}) / {k} = {answer}
    wrong:
      ln(P2 / P0) / k: 'That counts from the earlier reading, {t1} ago.'
      t1 * (P2 - P1) / (P1 - P0): 'That adds the same load every year, which is linear growth.'
      (P2 / P1 - 1) / k: 'That divides the fractional increase by k, without taking a logarithm.'

  - stem: >-
      A radioactive source decays at a rate proportional to the amount present.
      It loses {f} of its activity in {t1}. What is its half-life?
    cases:
      504: { f: 23%, t1: 2 years }
      505: { f: 13%, t1: 6 years }
      506: { f: 36%, t1: 8 years }
    work:
      r: 1 - f
      k: -ln(r) / t1 | yr⁻¹ | 6sf
      answer: ln(2) / k | years
    explain: |
      The equation dN/dt = −kN makes the fraction that remains equal to e^−kt^.
      Fraction left = 1 − {f} = {r}
      k = −ln({r}) / {t1} = {k}
      Half-life = (ln 2) / k = (ln 2) / {k} = {answer}
    wrong:
      t1 * 0.5 / f: 'That assumes the same amount is lost every year.'
      t1 * ln(0.5) / ln(f): 'That takes {f} as the part that remains, not the part lost.'
      1 / k: 'That is the mean life 1/k, without the factor ln 2.'

  - stem: >-
      A motor is stopped at {T0} in a room held at {Ta}. After {t1} it is at
      {T1}. By Newton's law of cooling, what is its temperature {t2} after it
      was stopped?
    cases:
      507: { T0: 95 °C, Ta: 30 °C, T1: 78 °C, t1: 20 min, t2: 50 min }
      508: { T0: 110 °C, Ta: 28 °C, T1: 91 °C, t1: 15 min, t2: 40 min }
      509: { T0: 85 °C, Ta: 25 °C, T1: 68 °C, t1: 30 min, t2: 70 min }
      510: { T0: 120 °C, Ta: 32 °C, T1: 100 °C, t1: 12 min, t2: 40 min }
    work:
      d0: T0 - Ta | °C
      d1: T1 - Ta | °C
      k: ln(d0 / d1) / t1 | min⁻¹ | 6sf
      x: k * t2 | 6sf
      answer: Ta + d0 * exp(-x) | °C | 1dp
    explain: |
      It is the excess θ over the room temperature that decays exponentially.
      θ~0~ = {T0} − {Ta} = {d0}, and θ~1~ = {T1} − {Ta} = {d1}
      k = ln(θ~0~ / θ~1~) / t~1~ = ln({d0} / {d1}) / {t1} = {k}
      kt = {k} × {t2} = {x}
      T = T~room~ + θ~0~e^−kt^ = {Ta} + {d0} × e^−{x}^ = {answer}
    wrong:
      T0 * (T1 / T0)^(t2 / t1): 'That lets the temperature decay toward 0 °C instead of toward the room temperature.'
      T0 - (T0 - T1) * t2 / t1: 'That keeps the early rate of cooling, although the rate falls as the motor cools.'
      d0 * exp(-x): 'That is the excess over the room; the room temperature must be added back.'
      Ta + d1 * exp(-x): 'That counts the {t2} from the second reading.'

  - stem: >-
      In a heat run at constant load, transformer oil obeys dT/dt = k(T~f~ − T).
      Three readings taken one hour apart are {T1}, {T2} and {T3}. What is the
      final temperature T~f~?
    cases:
      511: { T1: 40 °C, T2: 53 °C, T3: 62 °C }
      512: { T1: 35 °C, T2: 52 °C, T3: 63 °C }
      513: { T1: 44 °C, T2: 55 °C, T3: 63 °C }
    work:
      d1: T2 - T1 | °C
      d2: T3 - T2 | °C
      r: d2 / d1 | 6sf
      answer: T1 + d1 / (1 - r) | °C
    explain: |
      In an exponential approach, the rises in equal intervals form a geometric series.
      First rise = {T2} − {T1} = {d1}; second rise = {T3} − {T2} = {d2}
      r = {d2} / {d1} = {r}
      T~f~ = T~1~ + (first rise)/(1 − r) = {T1} + {d1} / (1 − {r}) = {answer}
    wrong:
      T3 + d2 * r: 'That is the reading one hour later; the oil is still warming then.'
      d1 / (1 - r): 'That is the total rise after the first reading, not the temperature.'
      T1 + d2 / (1 - r): 'That starts the series with the second rise, leaving out the first.'

  - stem: >-
      The number of homes with rooftop solar in a town follows dN/dt = rN(1 −
      N/K), with r = {r} per year and K = {K}. There are {N0} now. How long will
      it take to reach {N1}?
    cases:
      514: { r: 0.4, K: 5000, N0: 500, N1: 3000 }
      515: { r: 0.3, K: 8000, N0: 1000, N1: 6400 }
      516: { r: 0.25, K: 6000, N0: 1200, N1: 4000 }
    work:
      u0: N0 / (K - N0) | 6sf
      u1: N1 / (K - N1) | 6sf
      answer: ln(u1 / u0) / r
    choice: '{answer} years'
    explain: |
      Separating the logistic equation shows that the ratio u = N/(K − N) grows as e^rt^.
      u~0~ = {N0} / ({K} − {N0}) = {u0}
      u~1~ = {N1} / ({K} − {N1}) = {u1}
      t = ln(u~1~ / u~0~) / r = ln({u1} / {u0}) / {r} = {answer} years
    wrong:
      ln(N1 / N0) / r: 'That is unlimited exponential growth, which ignores the ceiling K.'
      ln((K - N0) / (K - N1)) / r: 'That solves dN/dt = r(K − N), keeping only one of the two partial fractions.'
      (N1 - N0) / (r * N0 * (1 - N0 / K)): 'That holds dN/dt at its present value.'

  - stem: >-
      A maintenance fund of {S} earns {r} a year, compounded continuously, while
      money is drawn from it continuously at {W} a year. How long does the fund
      last?
    cases:
      517: { S: ₱900000, r: 6%, W: ₱130000 }
      518: { S: ₱2000000, r: 5%, W: ₱180000 }
      519: { S: ₱1500000, r: 4%, W: ₱140000 }
    work:
      i: r
      I: i * S | ₱
      answer: ln(W / (W - I)) / i
    choice: '{answer} years'
    explain: |
      The balance obeys dS/dt = rS − W, so S = W/r − (W/r − S~0~)e^rt^. Set this to zero.
      rS~0~ = {i} × {S} = {I} a year
      t = ln[W / (W − rS~0~)] / r = ln[{W} / ({W} − {I})] / {i} = {answer} years
    wrong:
      S / W: 'That ignores the interest that the fund earns.'
      S / (W - I): 'That keeps the interest at its starting value, although the balance falls.'
      ln(1 + I / W) / i: 'That is the time for deposits at this rate to build up such a fund from nothing.'

  - stem: >-
      A ball of dry ice stays spherical and loses mass at a rate proportional to
      its surface area. Its mass falls from {m0} to {m1} in {t1}. How long does
      it last in all, counted from the start?
    cases:
      520: { m0: 500 g, m1: 290 g, t1: 2 h }
      521: { m0: 800 g, m1: 350 g, t1: 4 h }
      522: { m0: 300 g, m1: 160 g, t1: 1.5 h }
    work:
      q: cbrt(m1 / m0) | 6sf
      answer: t1 / (1 - q) | h
    explain: |
      Mass varies as r^3^ and area as r^2^, so dm/dt = −kA makes the radius shrink at a constant rate.
      r~1~/r~0~ = (m~1~ / m~0~)^1/3^ = ({m1} / {m0})^1/3^ = {q}
      t = t~1~ / (1 − r~1~/r~0~) = {t1} / (1 − {q}) = {answer}
    wrong:
      t1 / (1 - m1 / m0): 'That lets the mass fall at a constant rate, although the surface shrinks.'
      t1 / (1 - q^2): 'That lets the area, instead of the radius, fall at a constant rate.'
      t1 * q / (1 - q): 'That is the time left after the second weighing.'

  - stem: >-
      A reactant is used up at a rate proportional to the square of the amount
      left. The amount falls from {a0} to {a1} in {t1}. How much is left {t2}
      after the start?
    cases:
      523: { a0: 80 g, a1: 50 g, t1: 10 min, t2: 22 min }
      524: { a0: 50 g, a1: 40 g, t1: 6 min, t2: 20 min }
      525: { a0: 125 g, a1: 100 g, t1: 15 min, t2: 50 min }
    work:
      k: bare((1 / a1 - 1 / a0) / t1) | g⁻¹·min⁻¹ | 6sf
      answer: 1 / (1 / a0 + k * t2) | g
    explain: |
      Separating dm/dt = −km^2^ gives 1/m = 1/m~0~ + kt.
      k = (1/m~1~ − 1/m~0~) / t~1~ = [1/({a1}) − 1/({a0})] / {t1} = {k}
      m = 1 / (1/m~0~ + kt) = 1 / [1/({a0}) + {k} × {t2}] = {answer}
    wrong:
      a0 * (a1 / a0)^(t2 / t1): 'That is exponential decay, with the rate proportional to the amount itself.'
      a0 - (a0 - a1) * t2 / t1: 'That uses up the reactant at a constant rate.'
      1 / (1 / a1 + k * t2): 'That counts the {t2} from the second measurement.'

  - id: 526
    stem: >-
      A hot bus bar at temperature T cools in air at a constant 30 °C. If
      Newton's law of cooling holds, which plot of the readings is a straight
      line?
    answer: 'ln(T − 30) against t'
    explain: |
      The law dT/dt = −k(T − 30) gives T − 30 = Ce^−kt^.
      Taking logarithms leaves ln C − kt on the right, a line whose slope is −k.
    wrong:
      'ln T against t': 'That is straight only if T decays toward zero, but it levels off at 30 °C.'
      'ln(T − 30) against ln t': 'A log-log plot straightens a power law, not an exponential.'
      'ln T against ln t': 'That would need T to be a power of t, with no leveling off at 30 °C.'

  - id: 527
    stem: >-
      A software update spreads among 900 networked meters according to dN/dt =
      kN(900 − N), where N meters have it and k is a positive constant. It starts
      with N = 20. At what N does it spread fastest?
    answer: 'N = 450'
    explain: |
      The rate kN(900 − N) is a downward parabola in N, with zeros at 0 and 900.
      It peaks midway between them. A spread that starts below that level passes through it, at the inflection point of the S-shaped curve.
    wrong:
      'N = 20': 'The start is fastest for dN/dt = k(900 − N); here few meters can yet pass the update on.'
      'N = 569': 'The 63.2% mark belongs to the time constant of a linear equation.'
      'N = 460': 'That is midway between the start and the limit, but the peak lies midway between the zeros of the rate.'
