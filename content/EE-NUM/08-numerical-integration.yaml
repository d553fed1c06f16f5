skill: Numerical integration
problems:
  - stem: >-
      The load on a feeder is read every {h}. Five successive readings are {P0},
      {P1}, {P2}, {P3} and {P4}. By the trapezoidal rule, how much energy is
      delivered between the first reading and the last?
    cases:
      801: { h: 3 h, P0: 120 kW, P1: 185 kW, P2: 260 kW, P3: 235 kW, P4: 150 kW }
      802: { h: 4 h, P0: 45 kW, P1: 72 kW, P2: 96 kW, P3: 88 kW, P4: 64 kW }
      803: { h: 6 h, P0: 210 kW, P1: 275 kW, P2: 430 kW, P3: 395 kW, P4: 240 kW }
      804: { h: 0.5 h, P0: 320 kW, P1: 440 kW, P2: 580 kW, P3: 520 kW, P4: 400 kW }
    work:
      E: P0 + P4 | kW
      M: P1 + P2 + P3 | kW
      answer: h / 2 * (E + 2 * M) | kWh
    explain: |
      Energy is the area under the load curve. Each inner reading belongs to two trapezoids and each end reading to one.
      Ends = {P0} + {P4} = {E}
      Inner = {P1} + {P2} + {P3} = {M}
      W = (Δt / 2)(ends + 2 × inner) = ({h} / 2) × ({E} + 2 × {M}) = {answer}
    wrong:
      h / 2 * (E + M): 'That counts the inner readings once instead of twice.'
      4 * h / 5 / 2 * (E + 2 * M): 'That takes the strip width as a fifth of the whole time, but five readings make four strips.'
      h * (E + M): 'That gives each of the five readings a full interval.'

  - stem: >-
      Use Simpson's 1/3 rule with four equal segments to estimate
      ∫ √({k} + x³) dx from x = 0 to x = {b}.
    cases:
      805: { k: 4, b: 2 }
      806: { k: 9, b: 6 }
      807: { k: 5, b: 3.2 }
      808: { k: 2, b: 2.4 }
    work:
      h: b / 4
      x2: 2 * h
      x3: 3 * h
      f0: sqrt(k) | 6sf
      f1: sqrt(k + h^3) | 6sf
      f2: sqrt(k + x2^3) | 6sf
      f3: sqrt(k + x3^3) | 6sf
      f4: sqrt(k + b^3) | 6sf
      S: f0 + 4 * f1 + 2 * f2 + 4 * f3 + f4 | 6sf
      answer: h / 3 * S | 2dp
    explain: |
      The rule fits a parabola to each pair of segments, which gives the weights 1, 4, 2, 4, 1.
      h = {b} / 4 = {h}
      At x = 0, {h}, {x2}, {x3} and {b}, √({k} + x³) = {f0}, {f1}, {f2}, {f3} and {f4}
      S = {f0} + 4 × {f1} + 2 × {f2} + 4 × {f3} + {f4} = {S}
      I = hS / 3 = {h} × {S} / 3 = {answer}
    wrong:
      h / 3 * (f0 + 2 * f1 + 4 * f2 + 2 * f3 + f4): 'That exchanges the weights 4 and 2.'
      b / 5 / 3 * S: 'That finds h by dividing by the five points instead of the four segments.'
      h / 3 * (S - f2): 'That counts the middle ordinate once, though both parabolas share it.'

  - stem: >-
      Four readings of a battery's charging current, taken {h} apart, are {i0},
      {i1}, {i2} and {i3}. By Simpson's 3/8 rule, what charge flows between the
      first reading and the last?
    cases:
      809: { h: 1.5 h, i0: 24 A, i1: 17 A, i2: 11 A, i3: 6 A }
      810: { h: 0.5 h, i0: 45 A, i1: 34 A, i2: 21 A, i3: 13 A }
      811: { h: 2.5 h, i0: 15 A, i1: 12 A, i2: 7 A, i3: 3 A }
    work:
      S: i0 + 3 * i1 + 3 * i2 + i3 | A
      answer: 3 * h / 8 * S | Ah | 1dp
    explain: |
      The rule integrates the cubic through four equally spaced points, with weights 1, 3, 3, 1.
      S = i~0~ + 3i~1~ + 3i~2~ + i~3~ = {i0} + 3 × {i1} + 3 × {i2} + {i3} = {S}
      Q = 3 Δt S / 8 = 3 × {h} × {S} / 8 = {answer}
    wrong:
      9 * h / 8 * S: 'That multiplies 3/8 by the whole time instead of by the spacing of the readings.'
      h / 3 * S: 'That uses the multiplier Δt/3, which belongs to the 1/3 rule.'
      h / 2 * S: 'That uses the multiplier Δt/2, which belongs to the trapezoidal rule.'

  - stem: >-
      The trapezoidal rule gives {T1}, {T2} and {T3} for an integral with one,
      two and four segments. What is the most accurate entry of the Romberg table
      built from these?
    cases:
      812: { T1: 2.4000, T2: 1.8667, T3: 1.6833 }
      813: { T1: 31.6283, T2: 22.5367, T3: 19.9719 }
      814: { T1: 3.4286, T2: 2.4643, T3: 2.1049 }
    close: true
    work:
      R1: (4 * T2 - T1) / 3 | 5dp
      R2: (4 * T3 - T2) / 3 | 5dp
      answer: (16 * R2 - R1) / 15 | 3dp
    explain: |
      The first extrapolation removes the h² error with the factor 4, and the second removes the h⁴ error with the factor 16.
      R~1~ = (4 × {T2} − {T1}) / 3 = {R1}
      R~2~ = (4 × {T3} − {T2}) / 3 = {R2}
      I = (16R~2~ − R~1~) / 15 = (16 × {R2} − {R1}) / 15 = {answer}
    wrong:
      R2: 'That stops after the first level of extrapolation.'
      (16 * T3 - T2) / 15: 'That applies the factor 16 directly to the last two trapezoidal values.'
      (16 * R1 - R2) / 15: 'That gives the weight 16 to the coarser of the two extrapolated values.'

  - stem: >-
      What does two-point Gauss-Legendre quadrature give for ∫ dx/x from x = {a}
      to x = {b}?
    cases:
      815: { a: 1, b: 8 }
      816: { a: 2, b: 13 }
      817: { a: 0.5, b: 5.5 }
    work:
      m: (a + b) / 2
      c: (b - a) / 2
      x1: m - c / sqrt(3) | 6sf
      x2: m + c / sqrt(3) | 6sf
      answer: c * (1 / x1 + 1 / x2) | 3dp
    explain: |
      The points ±1/√3 on [−1, 1], each of weight 1, are mapped onto the interval.
      Center m = ({a} + {b}) / 2 = {m} and half-width c = ({b} − {a}) / 2 = {c}
      x~1~ = m − c/√3 = {m} − {c} / √3 = {x1}
      x~2~ = m + c/√3 = {m} + {c} / √3 = {x2}
      I = c(f(x~1~) + f(x~2~)) = {c} × (1 / {x1} + 1 / {x2}) = {answer}
    wrong:
      1 / x1 + 1 / x2: 'That leaves out the half-width {c}, which the change of variable brings in.'
      ln(b / a): 'That is the exact integral, which two points do not reproduce for 1/x.'
      c * (1 / a + 1 / b): 'That samples the function at the two ends, which is the trapezoidal rule.'

  - stem: >-
      A function with |f″| ≤ {M} is integrated from x = {a} to x = {b} by the
      composite trapezoidal rule. What is the least number of equal segments for
      which the error bound does not exceed {tol}?
    cases:
      818: { M: 5, a: 1, b: 4, tol: 0.01 }
      819: { M: 0.8, a: 2, b: 7, tol: 0.005 }
      820: { M: 7, a: 0.5, b: 3, tol: 0.02 }
    work:
      L: b - a
      x: sqrt(L^3 * M / (12 * tol))
      answer: ceil(x)
    explain: |
      With n segments over a length L, the error is at most L³M / (12n²), where M bounds |f″|.
      L = {b} − {a} = {L}
      n ≥ √(L³M / (12E)) = √({L}³ × {M} / (12 × {tol})) = {x}
      Rounding up, n = {answer}
    wrong:
      ceil(sqrt(L * M / (12 * tol))): 'That finds the step h correctly but takes n as 1/h instead of L/h.'
      ceil(sqrt(L^3 * M / (24 * tol))): 'That uses the divisor 24, which belongs to the midpoint rule.'
      floor(x): 'That rounds {x} down, which leaves the bound above {tol}.'

  - id: 821
    stem: >-
      The area under the curve shown is estimated from a to b with three strips,
      once by the trapezoidal rule and once by the midpoint rule. How do the
      results compare with the true area?
    figure: arched-curve
    answer: 'Trapezoidal too low, midpoint too high'
    explain: |
      The curve is concave down, so every chord lies below it and every tangent above it.
      Trapezoids follow the chords. A midpoint rectangle has the same area as the strip under the tangent at its center.
    wrong:
      'Trapezoidal too high, midpoint too low': 'That is the result for a curve that is concave up.'
      'Trapezoidal too low, midpoint too low': 'On a concave-down curve, the height at the center of a strip exceeds its mean height.'
      'Trapezoidal too high, midpoint too high': 'The chords pass under this curve, so the trapezoids miss some area.'

  - id: 822
    stem: >-
      Both Simpson's 1/3 rule and three-point Gauss-Legendre quadrature use three
      function values. Up to what degree does each integrate every polynomial
      exactly?
    answer: 'Simpson 3, Gauss 5'
    explain: |
      Simpson's rule fits a parabola, and the error of a cubic term cancels by symmetry.
      Gauss quadrature chooses its n points as well as its n weights, so it is exact up to degree 2n − 1.
    wrong:
      'Simpson 2, Gauss 5': "Simpson's rule gains one degree beyond its parabola, since its error depends on the fourth derivative."
      'Simpson 3, Gauss 6': 'Six free constants match six coefficients, which is a polynomial of degree five.'
      'Simpson 2, Gauss 6': "That misses the extra degree of Simpson's rule and takes 2n instead of 2n − 1 for Gauss."

  - id: 823
    stem: >-
      Six equally spaced readings are to be integrated from the first to the
      last, with a result that is exact for any cubic. Which plan does this?
    answer: 'The 1/3 rule on two segments and the 3/8 rule on three'
    explain: |
      Six readings make five segments.
      Simpson's 1/3 rule takes segments in twos and his 3/8 rule in threes, and both are exact for cubics.
    wrong:
      'The 1/3 rule on four segments and a trapezoid on one': 'The trapezoid is exact for a straight line but not for a cubic.'
      'The composite 1/3 rule on the whole set of segments': 'That needs an even number of segments, and there are five.'
      'The composite 3/8 rule on the whole set of segments': 'That needs a multiple of three segments, and six readings make five.'

  - id: 824
    stem: >-
      An adaptive quadrature routine integrates a surge current that has one
      sharp peak and a long flat tail. How does it decide which subintervals to
      split?
    answer: 'By comparing a coarse and a fine estimate on each'
    explain: |
      The gap between two estimates of the same piece measures the error on that piece.
      Pieces that fail their share of the tolerance are halved, so points gather at the peak and stay sparse on the tail.
    wrong:
      'By checking whether the integrand changes sign on each': 'A sign change matters in root finding but says nothing of integration error.'
      'By comparing the area of each with the average area': 'A large area under a flat stretch is already integrated accurately.'
      'By comparing each estimate with the exact integral': 'The exact value is unknown, or no numerical rule would be needed.'
