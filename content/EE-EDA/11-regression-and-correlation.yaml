skill: Regression and correlation
problems:
  - stem: >-
      A set of {n} paired readings gives Σx = {Sx}, Σy = {Sy}, Σx² = {Qx} and
      Σxy = {Pxy}. What is the slope of the least-squares line y = a + bx?
    cases:
      1101: { n: 6, Sx: 42, Sy: 150, Qx: 364, Pxy: 1216 }
      1102: { n: 8, Sx: 36, Sy: 124, Qx: 204, Pxy: 632 }
      1103: { n: 5, Sx: 30, Sy: 145, Qx: 220, Pxy: 1004 }
      1104: { n: 10, Sx: 55, Sy: 96, Qx: 385, Pxy: 597 }
    work:
      Sxy: Pxy - Sx * Sy / n
      Sxx: Qx - Sx^2 / n
      answer: Sxy / Sxx | 2dp
    explain: |
      The slope is the sum of cross products over the sum of squares of x, both taken about the means.
      S~xy~ = Σxy − ΣxΣy/n = {Pxy} − {Sx} × {Sy} / {n} = {Sxy}
      S~xx~ = Σx² − (Σx)²/n = {Qx} − {Sx}² / {n} = {Sxx}
      b = S~xy~ / S~xx~ = {Sxy} / {Sxx} = {answer}
    wrong:
      Pxy / Qx: 'That is the slope of a line forced through the origin.'
      Sy / Sx: 'That is the ratio of the means, which ignores the intercept.'
      (Sy - Sxy / Sxx * Sx) / n: 'That is the intercept a.'

  - stem: >-
      Daily peak temperature has mean {mx} and standard deviation {sx}. A
      substation's daily peak load has mean {my} and standard deviation {sy}.
      Their correlation is {r}. What peak load does the least-squares line
      predict for a {x} day?
    cases:
      1105: { mx: 31 °C, sx: 2.5 °C, my: 24 MW, sy: 4.2 MW, r: 0.72, x: 35 °C }
      1106: { mx: 32 °C, sx: 1.8 °C, my: 18 MW, sy: 3.1 MW, r: 0.65, x: 35 °C }
      1107: { mx: 30 °C, sx: 2.2 °C, my: 36 MW, sy: 5.4 MW, r: 0.78, x: 26 °C }
    work:
      b: r * sy / sx | MW/°C | 5sf
      answer: my + b * (x - mx) | MW | 2dp
    explain: |
      The least-squares line passes through the point of the means, with slope rs~y~/s~x~.
      b = rs~y~ / s~x~ = {r} × {sy} / {sx} = {b}
      ŷ = ȳ + b(x − x̄) = {my} + {b} × ({x} − {mx}) = {answer}
    wrong:
      my + sy / sx * (x - mx): 'That leaves r out of the slope, as if the correlation were perfect.'
      bare(my + r * (x - mx)): 'That uses the correlation itself as the slope.'
      bare(my + r * sx / sy * (x - mx)): 'That inverts the ratio of the standard deviations.'

  - stem: >-
      Five cables aged x = {xs} years have insulation resistances of y = {ys} GΩ,
      respectively. What is the Pearson correlation coefficient?
    cases:
      1108: { xs: [2, 4, 6, 8, 10], ys: [11, 7, 8, 4, 5] }
      1109: { xs: [1, 3, 4, 7, 10], ys: [8, 11, 6, 7, 3] }
      1110: { xs: [3, 5, 8, 9, 15], ys: [14, 8, 12, 9, 7] }
    work:
      Sx: sum(xs)
      Sy: sum(ys)
      Qx: dot(xs, xs)
      Qy: dot(ys, ys)
      P: dot(xs, ys)
      Sxy: P - Sx * Sy / 5
      Sxx: Qx - Sx^2 / 5
      Syy: Qy - Sy^2 / 5
      answer: Sxy / sqrt(Sxx * Syy) | 3dp
    explain: |
      Correlation scales the sum of cross products by the spread of both variables, and keeps its sign.
      S~xy~ = Σxy − ΣxΣy/n = {P} − {Sx} × {Sy} / 5 = {Sxy}
      S~xx~ = Σx² − (Σx)²/n = {Qx} − {Sx}² / 5 = {Sxx}
      S~yy~ = Σy² − (Σy)²/n = {Qy} − {Sy}² / 5 = {Syy}
      r = S~xy~ / √(S~xx~S~yy~) = {Sxy} / √({Sxx} × {Syy}) = {answer}
    wrong:
      Sxy / Sxx: 'That is the slope of the regression line, in GΩ per year.'
      Sxy^2 / (Sxx * Syy): 'That is r², the coefficient of determination.'
      P / sqrt(Qx * Qy): 'That uses the raw sums without correcting them for the means.'

  - stem: >-
      A least-squares line with an intercept, fitted to {n} points, has a slope
      of {b}. The residual sum of squares is {SSE}, and Σ(x − x̄)² = {Sxx}. What
      is the t statistic for testing that the true slope is zero?
    cases:
      1111: { n: 10, b: 0.85, SSE: 46, Sxx: 82.5 }
      1112: { n: 8, b: 1.40, SSE: 75, Sxx: 42 }
      1113: { n: 12, b: 0.62, SSE: 34, Sxx: 143 }
    work:
      v: SSE / (n - 2)
      se: sqrt(v / Sxx) | 5sf
      answer: b / se | 2dp
    explain: |
      Fitting a slope and an intercept leaves n − 2 degrees of freedom for the error variance.
      s² = SSE / (n − 2) = {SSE} / ({n} − 2) = {v}
      SE of the slope = √(s² / S~xx~) = √({v} / {Sxx}) = {se}
      t = b / SE = {b} / {se} = {answer}
    wrong:
      b / sqrt(SSE / (n - 1) / Sxx): 'That uses n − 1 degrees of freedom, but two coefficients were fitted.'
      b / sqrt(v): 'That divides by the residual standard deviation instead of the standard error of the slope.'
      b / (v / Sxx): 'That divides by the variance of the slope, without taking its root.'

  - stem: >-
      The energy use of {n} buildings is regressed on {k} predictors and an
      intercept. The total sum of squares about the mean is {SST}, and the
      residual sum of squares is {SSE}. What is the adjusted R²?
    cases:
      1114: { n: 14, k: 4, SST: 860, SSE: 235 }
      1115: { n: 12, k: 3, SST: 1450, SSE: 310 }
      1116: { n: 16, k: 5, SST: 720, SSE: 227 }
    work:
      a: SSE / (n - k - 1) | 5sf
      b: SST / (n - 1) | 5sf
      answer: 1 - a / b | 3dp
    explain: |
      Adjusted R² compares mean squares, so each of the k predictors costs a degree of freedom.
      Residual mean square = SSE / (n − k − 1) = {SSE} / ({n} − {k} − 1) = {a}
      Total mean square = SST / (n − 1) = {SST} / ({n} − 1) = {b}
      Adjusted R² = 1 − {a} / {b} = {answer}
    wrong:
      1 - SSE / SST: 'That is the ordinary R², with no penalty for the predictors.'
      1 - SSE / (n - k) / b: 'That forgets the degree of freedom used by the intercept.'
      1 - SSE / (n - 2) / b: 'That uses n − 2, the residual degrees of freedom for a single predictor.'

  - stem: >-
      A motor's insulation resistance R, in MΩ, is fitted against its temperature
      T, in °C, by regressing ln R on T. The line has an intercept of {a} and a
      slope of −{b}. What resistance does the fitted curve give at {T} °C?
    cases:
      1117: { a: 7.6, b: 0.065, T: 55 }
      1118: { a: 8.2, b: 0.072, T: 45 }
      1119: { a: 6.9, b: 0.058, T: 60 }
    work:
      y: a - b * T
      answer: exp(y) | 1dp
    choice: '{answer} MΩ'
    explain: |
      A straight line in ln R is an exponential curve in R, so predict the logarithm and then undo it.
      ln R = {a} − {b} × {T} = {y}
      R = e^{y}^ = {answer} MΩ
    wrong:
      y: 'That is ln R, which must still be converted back.'
      exp(a) - exp(b * T): 'That takes the exponential of each term separately and subtracts them.'
      10^y: 'That undoes a common logarithm, but the fit uses the natural logarithm.'

  - stem: >-
      One engineer ranks six substation sites 1, 2, 3, 4, 5, 6. A second engineer
      ranks the same sites {ys}, respectively. What is Spearman's rank
      correlation coefficient?
    const: { xs: [1, 2, 3, 4, 5, 6] }
    cases:
      1120: { ys: [2, 1, 5, 3, 6, 4] }
      1121: { ys: [3, 1, 2, 4, 6, 5] }
      1122: { ys: [2, 4, 1, 6, 3, 5] }
    work:
      d: ys - xs
      Q: dot(d, d)
      answer: 1 - 6 * Q / 210 | 3dp
    explain: |
      Spearman's coefficient measures the agreement of two rankings from their differences d.
      d = {d}, so Σd² = {Q}
      r~s~ = 1 − 6Σd² / (n(n² − 1)) = 1 − 6 × {Q} / (6 × (6² − 1)) = {answer}
    wrong:
      6 * Q / 210: 'That forgets to subtract the fraction from 1.'
      1 - 6 * sum(abs(d)) / 210: 'That adds the sizes of the differences without squaring them.'
      1 - Q / 210: 'That omits the factor 6 in the numerator.'

  - id: 1123
    stem: >-
      The figure shows the residuals from a regression of monthly energy use on
      floor area. Which assumption of the model does it call into doubt?
    figure: residual-plot
    answer: 'The errors have a constant variance'
    explain: |
      A sound model leaves residuals in a level band of even width. A funnel shows scatter that grows with the response.
      A logarithmic transformation or weighted least squares is the usual remedy.
    wrong:
      'The relation is a straight line': 'A wrong form would bend the band of residuals into an arch or a trough.'
      'The errors have a mean of zero': 'The points stay balanced about zero all along the plot.'
      'The errors are independent in time': 'That is judged from residuals in time order, which this plot does not show.'

  - id: 1124
    stem: >-
      A line fitted to a generator's open-circuit voltage, for field currents of
      0.2 A to 1.0 A, has r² = 0.998. What is the main risk in using it to
      predict the voltage at 3 A?
    answer: 'The relation may curve beyond the data'
    explain: |
      A fit is evidence about the range that was measured and no more.
      Here the iron may saturate at higher field currents, and the extrapolated line would then read far too high.
    wrong:
      'The high r² shows that the line is overfitted': 'A close straight-line fit is expected on the unsaturated part of the curve.'
      'The field current may not be the true cause': 'The field current does set the voltage, and a prediction does not need causation anyway.'
      'The scatter about the line is too large': 'Just 0.2% of the variation in the data is unexplained.'

  - id: 1125
    stem: >-
      Across 60 feeders, the number of surge arresters and the yearly number of
      outages have a significant correlation of +0.7. Longer feeders have more of
      both. What is the best way to study the effect of arresters with these data?
    answer: 'Add feeder length as a second predictor'
    explain: |
      Length is a confounding variable: it raises both counts, so they can correlate even if arresters prevent outages.
      Multiple regression compares feeders as if they had the same length.
    wrong:
      'Retest the correlation at a stricter level': 'The association is real; a stricter test cannot say what produces it.'
      'Regress arresters on outages instead': 'Swapping the axes leaves the same correlation and the same confounding.'
      'Replace both of the counts by their ranks': 'Long feeders would rank high on both, so the confounding remains.'

  - id: 1126
    stem: >-
      In an ordinary least-squares regression of y on x, which sum over the data
      points does the fitted line minimize?
    answer: 'Squared vertical distances to the line'
    explain: |
      The model takes x as known and puts all the error in y, so each residual is y − ŷ.
      Squaring gives large residuals great weight, which is why one outlier can tilt the line.
    wrong:
      'Squared perpendicular distances to the line': 'That is orthogonal regression, which allows for error in x too.'
      'Absolute vertical distances to the line': 'That is least absolute deviations, a different and more robust fit.'
      'Absolute perpendicular distances to the line': 'Least squares neither uses plain distances nor measures them at right angles to the line.'

  - id: 1127
    stem: >-
      In a simple linear regression of battery capacity on age, the correlation
      is r = −0.80. What share of the variation in capacity is left unexplained
      by the line?
    answer: '36%'
    explain: |
      The line explains the share r² = (−0.80)² = 0.64 of the total sum of squares.
      The residuals hold the rest: 1 − 0.64 = 0.36.
    wrong:
      '20%': 'That subtracts the size of r from 1 without squaring it.'
      '64%': 'That is r², the share that the line explains.'
      '80%': 'That is the size of r, which is not a share of the variation.'

  - id: 1128
    stem: >-
      Transformer temperature is regressed on both load current and load kVA, at
      nearly constant voltage. The overall F test is highly significant, yet
      neither slope has a significant t test. What is the likely cause?
    answer: 'The two predictors are strongly correlated'
    explain: |
      This is multicollinearity: at constant voltage, current and kVA carry almost the same information.
      Each t test asks what one predictor adds to the other, which is little. Dropping one of them cures it.
    wrong:
      'The temperature does not depend on the load': 'Then the overall F test would be unlikely to be significant.'
      'The two predictors are given in different units': 'A change of units rescales a slope and its standard error alike, leaving t unchanged.'
      'The variance of the residuals is very small': 'A small residual variance makes the t statistics larger, not smaller.'
