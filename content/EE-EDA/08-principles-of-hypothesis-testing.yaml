skill: Principles of hypothesis testing
problems:
  - stem: >-
      To test H₀: μ = {mu} against H₁: μ ≠ {mu}, {n} random regulators are
      measured, and their mean output is {x}. The output is normal with
      σ = {s}. What is the P-value? Areas to the left of z: Φ({z0}) = {F0},
      Φ({z}) = {F}.
    cases:
      801: { mu: 230 V, n: 25, x: 231.4 V, s: 4 V }
      802: { mu: 48 V, n: 36, x: 48.21 V, s: 0.6 V }
      803: { mu: 125 V, n: 16, x: 125.8 V, s: 2.5 V }
    work:
      se: s / sqrt(n) | V
      z: (x - mu) / se | 2dp
      z0: round((x - mu) / s, 2) | 2dp
      F: round(normalCdf(z), 4) | 4dp
      F0: round(normalCdf(z0), 4) | 4dp
      answer: 2 * (1 - F) | 4dp
    explain: |
      For a two-sided test, the P-value is the area in both tails beyond the observed statistic.
      SE = σ / √n = {s} / √{n} = {se}
      z = (x̄ − μ~0~) / SE = ({x} − {mu}) / {se} = {z}
      P = 2(1 − Φ(z)) = 2 × (1 − {F}) = {answer}
    wrong:
      1 - F: 'That is one tail, but the alternative is two-sided.'
      2 * (1 - F0): 'That standardizes with σ instead of σ/√n.'
      F: 'That is the area to the left of z, not the area in the tails.'

  - stem: >-
      Ballast loss is normal with σ = {s}. A test rejects H₀: μ = {mu} when the
      mean of {n} units exceeds {c}. What is the probability of a Type II error
      if the true mean is {m1}? Areas to the left
      of z: Φ({z0}) = {F0}, Φ({u}) = {F}, Φ({za}) = {Fa}.
    cases:
      804: { mu: 20 W, n: 16, c: 20.9 W, s: 2 W, m1: 21.5 W }
      805: { mu: 35 W, n: 25, c: 36.2 W, s: 3 W, m1: 37.1 W }
      806: { mu: 12 W, n: 9, c: 12.7 W, s: 1.2 W, m1: 13.0 W }
    work:
      se: s / sqrt(n) | W
      z: (c - m1) / se | 2dp
      u: -z | 2dp
      z0: round((m1 - c) / s, 2) | 2dp
      za: round((c - mu) / se, 2) | 2dp
      F: round(normalCdf(u), 4) | 4dp
      F0: round(normalCdf(z0), 4) | 4dp
      Fa: round(normalCdf(za), 4) | 4dp
      answer: 1 - F | 4dp
    explain: |
      A Type II error is a sample mean below the cutoff when H₀ is false, so work from the true mean.
      SE = σ / √n = {s} / √{n} = {se}
      z = (cutoff − true mean) / SE = ({c} − {m1}) / {se} = {z}
      β = 1 − Φ({u}) = 1 − {F} = {answer}
    wrong:
      1 - Fa: 'That is α, the chance of rejecting H₀ when it is true.'
      F: 'That is the power, the chance of correctly rejecting H₀.'
      1 - F0: 'That uses the spread of single units instead of the standard error.'

  - stem: >-
      A one-sided z test at α = {a} must have power {pw} to detect a drop of {d}
      in the mean output of a solar module. The output is normal with σ = {s}.
      How many modules must be tested? Upper-tail values: z~{b}~ = {zb},
      z~{a}~ = {za}, z~{h}~ = {zh}.
    cases:
      807: { a: 0.05, pw: 0.90, d: 3 W, s: 7 W }
      808: { a: 0.01, pw: 0.95, d: 4 W, s: 6.5 W }
      809: { a: 0.05, pw: 0.80, d: 2.5 W, s: 9 W }
    work:
      b: 1 - pw | 2dp
      h: a / 2
      za: round(normalInv(1 - a), 3) | 3dp
      zb: round(normalInv(pw), 3) | 3dp
      zh: round(normalInv(1 - h), 3) | 3dp
      x: ((za + zb) * s / d)^2 | 2dp
      answer: ceil(x)
    explain: |
      The shift δ must span z~α~ standard errors from the null mean to the cutoff, and z~β~ more beyond it.
      β = 1 − power = 1 − {pw} = {b}
      n = ((z~α~ + z~β~)σ / δ)² = (({za} + {zb}) × {s} / {d})² = {x}
      Rounded up, n = {answer}
    wrong:
      ceil((za * s / d)^2): 'That omits z~β~, which leaves a power of about 0.5.'
      ceil(((zh + zb) * s / d)^2): 'That uses z~α/2~, which belongs to a two-sided test.'
      ceil((za^2 + zb^2) * (s / d)^2): 'That adds the squares of the z values instead of squaring their sum.'

  - stem: >-
      An engineer runs {m} independent hypothesis tests, each at a significance
      level of {a}. If every null hypothesis is true, what is the probability of
      at least one Type I error?
    cases:
      810: { m: 10, a: 0.05 }
      811: { m: 6, a: 0.10 }
      812: { m: 24, a: 0.01 }
    work:
      Q: (1 - a)^m | 5dp
      answer: 1 - Q | 3dp
    explain: |
      Each test of a true H₀ avoids a false rejection with probability 1 − α, so the overall risk grows with the number of tests m.
      P(no error) = (1 − α)^m^ = (1 − {a})^{m}^ = {Q}
      P(at least one) = 1 − {Q} = {answer}
    wrong:
      m * a: 'That adds the risks, which counts outcomes with several errors more than once.'
      m * a * (1 - a)^(m - 1): 'That is the chance of exactly one Type I error.'
      Q: 'That is the chance of no Type I error.'

  - id: 813
    stem: >-
      A utility will buy a new cable only if tests give strong evidence that its
      mean breakdown voltage is above 60 kV. What should the alternative
      hypothesis be?
    answer: 'μ > 60 kV'
    explain: |
      A test can give strong evidence for the alternative alone, so the claim to be proved goes there.
      Hypotheses are statements about the population parameter.
    wrong:
      'μ < 60 kV': 'Then the cable would pass unless it was proved weak, the reverse of what is wanted.'
      'x̄ > 60 kV': 'The sample mean is known once the tests are run; a hypothesis concerns the population.'
      'x̄ < 60 kV': 'That points the wrong way and names a sample statistic instead of a parameter.'

  - id: 814
    stem: >-
      A meter laboratory tests H₀: "the meter is accurate" and sends a meter for
      repair when H₀ is rejected. Which outcome is a Type I error?
    answer: 'An accurate meter is sent for repair'
    explain: |
      A Type I error is the rejection of a true null hypothesis: a false alarm.
      The significance level α is the chance of it when H₀ is true.
    wrong:
      'A faulty meter is returned to service': 'That keeps a false H₀, which is a Type II error.'
      'A faulty meter is sent for repair': 'That is a correct rejection; its probability is the power.'
      'An accurate meter is returned to service': 'That correctly keeps a true H₀.'

  - id: 815
    stem: >-
      A test of H₀: "a new coating does not change mean contact resistance" gives
      a P-value of 0.03. This is the probability of what?
    answer: 'A result at least this extreme, if H₀ is true'
    explain: |
      A P-value is computed by assuming H₀ and asking how unusual the data would then be.
      It is also the smallest significance level at which these data reject H₀.
    wrong:
      'H₀ being true, given a result this extreme': 'That reverses the condition; the test assigns no probability to H₀ itself.'
      'A result at least this extreme, if H₀ is false': 'The calculation uses the distribution under H₀, not under an alternative.'
      'H₀ being false, given a result this extreme': 'A small P-value counts against H₀, and it is not the probability of either hypothesis.'

  - id: 816
    stem: >-
      Five motors are tested for H₀: mean efficiency = 92% against a two-sided
      alternative, and the P-value is 0.21. At α = 0.05, what may be concluded?
    answer: 'The data do not show that the mean differs from 92%'
    explain: |
      Since the P-value exceeds α, H₀ is not rejected.
      That is a lack of evidence, not a proof: a small sample can easily miss a real difference.
    wrong:
      'The data show that the mean is equal to 92%': 'Many nearby values of the mean would also survive this test.'
      'The data show that the mean differs from 92%': 'Rejection needs a P-value at or below α, not above it.'
      'The data do not agree with a mean efficiency of 92%': 'They are consistent with it: if H₀ holds, a result at least this extreme occurs 21% of the time.'

  - id: 817
    stem: >-
      Readings from 200,000 smart meters show a mean voltage 0.05 V above 230 V,
      with a P-value below 0.001. Deviations under 1 V do not matter in service.
      How is this difference best described?
    answer: 'Statistically significant but of no practical importance'
    explain: |
      A huge sample has a tiny standard error, so it detects even a trivial difference.
      The P-value measures the evidence that a difference exists; its size decides whether it matters.
    wrong:
      'Statistically significant and practically important': 'A small P-value does not mean a large effect; 0.05 V is far below 1 V.'
      'Not statistically significant but practically important': 'That reverses them: the evidence is strong and the effect is tiny.'
      'Not statistically significant and of no importance': 'A P-value below 0.001 is significant at the usual levels, however small the effect.'

  - id: 818
    stem: >-
      The figure shows the distribution of a sample mean under H₀ and under H₁.
      If the cutoff c is moved to the right, with the same sample size, what
      happens to the significance level α and to the power?
    figure: two-hypotheses
    answer: 'α falls, and the power falls'
    explain: |
      Both are areas to the right of c: α under the H₀ curve, and the power under the H₁ curve.
      Fewer false alarms are bought with more misses. Cutting both risks takes a larger sample.
    wrong:
      'α falls, and the power rises': 'It is β that rises, and the power is 1 − β.'
      'α rises, and the power falls': 'Less of the H₀ curve lies beyond c, so α cannot rise.'
      'α rises, and the power rises': 'That happens when c is moved to the left.'

  - id: 819
    stem: >-
      A 95% t interval for the mean pickup current of a relay is 5.1 A to 5.5 A.
      The same data are used for two-sided t tests at α = 0.05. Which null
      hypothesis is rejected?
    answer: 'μ = 5.05 A'
    explain: |
      A 95% confidence interval is the set of means that a two-sided test at α = 0.05 does not reject.
      So the test rejects exactly those values that lie outside the interval.
    wrong:
      'μ = 5.15 A': 'It is near the lower limit but still inside the interval.'
      'μ = 5.30 A': 'That equals the sample mean, so its test statistic is zero.'
      'μ = 5.45 A': 'It differs from the sample mean by less than the margin of 0.2 A.'
