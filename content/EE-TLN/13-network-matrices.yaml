skill: Network matrices
problems:
  - stem: >-
      In the network shown, lossless lines a, b and c have series reactances of
      {xa}, {xb} and {xc} pu. Their total charging susceptances are {ba}, {bb}
      and {bc} pu. Counting the lines alone, what is Y~22~ of the bus admittance
      matrix?
    figure: three-bus
    choice: '−j{answer}'
    cases:
      1301: { xa: 0.20, xb: 0.16, xc: 0.25, ba: 0.40, bb: 0.32, bc: 0.50 }
      1302: { xa: 0.18, xb: 0.12, xc: 0.22, ba: 0.36, bb: 0.24, bc: 0.44 }
      1303: { xa: 0.24, xb: 0.28, xc: 0.15, ba: 0.46, bb: 0.54, bc: 0.30 }
    work:
      s: 1 / xa + 1 / xc | pu | 6sf
      h: (ba + bc) / 2 | pu
      answer: s - h | pu | 2dp
    explain: |
      A diagonal element is the sum of all admittances that meet at the bus: here lines a and c, with half the charging of each.
      Series branches: 1/(j{xa}) + 1/(j{xc}) = −j{s}
      Shunt branches: j({ba} + {bc}) / 2 = j{h}
      Y~22~ = −j{s} + j{h} = −j{answer}
    wrong:
      s - 2 * h: 'That puts the whole charging of each line at bus 2 instead of half.'
      s + h: 'That gives the capacitive susceptance the same sign as the inductive one.'
      s + 2 * h: 'That uses the whole charging of each line and also gives it an inductive sign.'

  - stem: >-
      Two identical, uncoupled circuits join buses 4 and 7. Each has a series
      impedance of {z}. What is the element Y~47~ of the bus admittance matrix?
    cases:
      1304: { z: 0.03 + j0.14 pu }
      1305: { z: 0.05 + j0.18 pu }
      1306: { z: 0.02 + j0.09 pu }
    work:
      ys: 1 / z | pu | rect | 6sf
      answer: -2 * ys | pu | rect | 2dp
    explain: |
      An off-diagonal element is the negative of the total admittance that directly joins the two buses.
      y = 1/z = 1 / {z} = {ys}
      Y~47~ = −2y = −2 × {ys} = {answer}
    wrong:
      2 * ys: 'That is the admittance between the buses, without the minus sign.'
      0 - ys / 2: 'That adds the two impedances as if the circuits were in series.'
      ys / 2: 'That puts the circuits in series and also omits the minus sign.'

  - stem: >-
      A three-bus admittance matrix has Y~12~ = j{a}, Y~13~ = j{b}, Y~23~ = j{c}
      and Y~33~ = −j{d}, in per unit. No current is injected at bus 3, which is
      eliminated by Kron reduction. What is the new Y~12~?
    choice: 'j{answer}'
    cases:
      1307: { a: 6.5, b: 4, c: 5, d: 10.7 }
      1308: { a: 8, b: 2.5, c: 6, d: 10.3 }
      1309: { a: 12.5, b: 8, c: 10, d: 20.5 }
    work:
      t: b * c / d | pu | 5sf
      answer: a + t | pu | 2dp
    explain: |
      Eliminating a bus replaces the paths through it by direct branches: Y′~12~ = Y~12~ − Y~13~Y~32~/Y~33~.
      Y~13~Y~32~/Y~33~ = j{b} × j{c} / (−j{d}) = −j{t}
      Y′~12~ = j{a} + j{t} = j{answer}
    wrong:
      a - t: 'That loses a sign among the j factors; a second path must strengthen the tie between the buses.'
      t: 'That is the path through bus 3 without the direct branch.'
      a + b * c / (b + c): 'That puts the two branches at bus 3 in series, ignoring the shunt admittance contained in Y~33~.'

  - stem: >-
      A network has bus impedance elements Z~33~ = j{z3}, Z~23~ = j{z23} and
      Z~22~ = j{z2}. Buses 2 and 3 are in phase, at {V2} and {V3}. A shunt
      capacitor of reactance {Xc} is switched on at bus 3. All values are in per
      unit. What does the voltage of bus 2 become?
    close: true
    cases:
      1310: { z3: 0.24, z23: 0.11, z2: 0.18, V2: 0.97, V3: 0.93, Xc: 3.2 }
      1311: { z3: 0.30, z23: 0.14, z2: 0.22, V2: 0.96, V3: 0.92, Xc: 4.0 }
      1312: { z3: 0.18, z23: 0.07, z2: 0.13, V2: 0.98, V3: 0.94, Xc: 2.5 }
    work:
      I: V3 / (Xc - z3) | pu | 5sf
      answer: V2 + z23 * I | pu | 3dp
    explain: |
      The driving-point impedance Z~33~ sets the capacitor current, and the transfer impedance Z~23~ gives the rise that it causes at bus 2.
      I~C~ = V~3~ / (X~C~ − X~33~) = {V3} / ({Xc} − {z3}) = {I}
      V′~2~ = V~2~ + X~23~I~C~ = {V2} + {z23} × {I} = {answer}
    wrong:
      V2 + z3 * I: 'That gives bus 2 the same rise as bus 3.'
      V2 + z2 * I: 'That uses Z~22~, which applies to a current drawn at bus 2 itself.'
      V2 - z23 * I: 'That takes the change as a drop, but a leading current in a reactive network raises the voltage.'

  - stem: >-
      In the model shown, an ideal transformer of off-nominal ratio t = {t} lies
      next to bus 1, in series with a leakage reactance X = {X}. What does this
      branch add to Y~11~ of the bus admittance matrix?
    figure: off-nominal-tap
    choice: '−j{answer}'
    cases:
      1313: { t: 1.05, X: 0.12 pu }
      1314: { t: 1.075, X: 0.09 pu }
      1315: { t: 0.95, X: 0.14 pu }
    work:
      ys: 1 / X | pu | 6sf
      answer: ys / t^2 | pu | 2dp
    explain: |
      With bus 2 grounded, bus 1 sees the leakage reactance through the ideal transformer, multiplied by t².
      y = 1/(jX) = 1/(j{X}) = −j{ys}
      Y~11~ = y/t² = −j{ys} / {t}² = −j{answer}
    wrong:
      ys / t: 'That divides by t once, which gives the size of the mutual term Y~12~.'
      ys: 'That is what the branch adds to Y~22~, on the side away from the tap.'
      ys * t^2: 'That multiplies the admittance by t², which is how the impedance transfers.'

  - id: 1316
    stem: >-
      A shunt reactor is connected from bus 5 to ground in an interconnected
      network. In general, which elements of the bus admittance and bus
      impedance matrices change?
    answer: 'One element of Y~bus~ and all elements of Z~bus~'
    explain: |
      Y~bus~ records direct connections, so a branch to ground alters just the diagonal element of its bus.
      Z~bus~ is its inverse and records the response of the whole network, so the change spreads through it.
    wrong:
      'One element of Y~bus~ and one element of Z~bus~': 'Z~bus~ is a matrix inverse, not a table of reciprocals.'
      'All elements of Y~bus~ and one element of Z~bus~': 'That swaps them; it is the admittance matrix that is built branch by branch.'
      'All elements of Y~bus~ and all elements of Z~bus~': 'The reactor touches no other bus, so the other admittance elements stay as they were.'

  - id: 1317
    stem: >-
      In the bus admittance matrix of a 2000-bus grid, more than 99% of the
      elements are zero. Why?
    answer: 'Each bus is joined to just a few others'
    explain: |
      An off-diagonal element is nonzero only where a line or transformer directly joins the two buses.
      A typical bus has about three neighbors, however large the grid, so programs store just the nonzero terms.
    wrong:
      'Most of the buses have no generator connected': 'Injections appear in the current vector and do not decide which buses are joined.'
      'The resistance of most lines is neglected': 'A lossless line still has a large imaginary admittance.'
      'The mutual terms cancel under balanced load': 'The matrix describes the branches and does not depend on how they are loaded.'

  - id: 1318
    stem: >-
      A student builds Y~bus~ for a connected network from the series impedances
      of its lines alone, and finds that it cannot be inverted to give Z~bus~.
      What does the model lack?
    answer: 'A branch to the reference node'
    explain: |
      With series branches alone, every row of Y~bus~ sums to zero and the matrix is singular.
      The network floats, so bus voltages to ground are undefined until a shunt path, such as a generator reactance, is added.
    wrong:
      'A closed loop among the buses': 'A grounded radial network has a Z~bus~, and a meshed one that floats has none.'
      'A branch between every pair of buses': 'More series branches still leave each row summing to zero.'
      'A mutual coupling between the lines': 'Coupling between series branches adds no path to ground.'
