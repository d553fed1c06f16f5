skill: Long lines and natural loading
problems:
  - stem: >-
      A {V} three-phase line has an inductance of {L} and a capacitance to
      neutral of {C}. Neglecting losses, what is its surge impedance loading?
    cases:
      601: { V: 230 kV, L: 1.29 mH/km, C: 8.9 nF/km }
      602: { V: 500 kV, L: 0.86 mH/km, C: 13.3 nF/km }
      603: { V: 138 kV, L: 1.24 mH/km, C: 9.3 nF/km }
    work:
      LH: L | H/km
      CF: C | F/km
      Zc: sqrt(LH / CF) | Ω | 6sf
      answer: V^2 / Zc | MW
    explain: |
      The surge impedance loading is the power taken at rated voltage by a wye load equal to Z~c~ per phase.
      L = {L} = {LH}, and C = {C} = {CF}
      Z~c~ = √(L/C) = √({LH} / {CF}) = {Zc}
      SIL = 3(V/√3)²/Z~c~ = V²/Z~c~ = {V}² / {Zc} = {answer}
    wrong:
      V^2 / (3 * Zc): 'That is the power of one phase.'
      sqrt(3) * V^2 / Zc: 'That takes the line current as the line-to-line voltage over Z~c~.'
      V^2 / (sqrt(3) * Zc): 'That multiplies the line voltage by the line current and omits the √3.'

  - stem: >-
      A {len} line has a series impedance of {z} and a shunt admittance of {y}.
      What is its total attenuation αl, in nepers?
    cases:
      604: { len: 350 km, z: 0.50∠79° Ω/km, y: 3.3∠90° μS/km }
      605: { len: 420 km, z: 0.34∠86° Ω/km, y: 4.8∠90° μS/km }
      606: { len: 300 km, z: 0.52∠74° Ω/km, y: 3.3∠90° μS/km }
    work:
      yS: abs(y) | S/km
      g: sqrt(z * y * len^2) | polar | 6sf
      m: abs(g) | 6sf
      th: arg(g) | °
      answer: m * cos(th) | Np | 3sf
    explain: |
      The propagation constant is γ = √(zy) = α + jβ. Its real part is the attenuation, and its imaginary part is the phase shift.
      y = {y} = j{yS}
      γl = √({z} × j{yS}) × {len} = {g}
      αl = {m} × cos {th} = {answer}
    wrong:
      m * sin(th): 'That is the imaginary part βl, the phase shift in radians.'
      m * cos(arg(z)): 'That gives γ the angle of z instead of the mean of the angles of z and y.'
      20 * log10(e) * m * cos(th): 'That is the attenuation in decibels.'

  - stem: >-
      The input impedance per phase of a long line is {Zo} with the far end open
      and {Zs} with the far end shorted. What is its characteristic impedance?
    cases:
      607: { Zo: 820∠-89° Ω, Zs: 188∠79° Ω }
      608: { Zo: 470∠-89.5° Ω, Zs: 152∠85.5° Ω }
      609: { Zo: 960∠-89° Ω, Zs: 165∠75° Ω }
    work:
      N: Zo * Zs | Ω² | polar | 6sf
      answer: polar(sqrt(abs(N)), arg(N) / 2) | Ω | polar
    explain: |
      The open line shows Z~c~ coth γl and the shorted line Z~c~ tanh γl, so their product is Z~c~².
      Z~oc~Z~sc~ = {Zo} × {Zs} = {N}
      A square root halves the angle: Z~c~ = √({N}) = {answer}
    wrong:
      polar(sqrt(abs(N)), arg(N)): 'That takes the root of the magnitude but does not halve the angle.'
      polar((abs(Zo) + abs(Zs)) / 2, arg(N) / 2): 'That takes the arithmetic mean of the magnitudes instead of the geometric mean.'
      polar((abs(Zo) + abs(Zs)) / 2, arg(N)): 'That averages the magnitudes and adds the angles without halving them.'

  - stem: >-
      A lossless {f} line {len} long is energized at {V} with its far end open.
      Waves travel on it at {v}. What is the steady voltage at the open end?
    const: { f: 60 Hz, v: 295000 km/s }
    cases:
      610: { len: 380 km, V: 500 kV }
      611: { len: 320 km, V: 230 kV }
      612: { len: 450 km, V: 490 kV }
    work:
      lam: v / f | km | 6sf
      th: 2 * pi * len / lam | ° | 5sf
      answer: V / cos(th) | kV
    explain: |
      On an open lossless line V~S~ = V~R~ cos βl, where βl is the electrical length.
      λ = v/f = {v} / {f} = {lam}
      βl = 360° × l/λ = 360° × {len} / {lam} = {th}
      V~R~ = V~S~ / cos βl = {V} / cos {th} = {answer}
    wrong:
      V * cos(th): 'That multiplies by cos βl, which swaps the two ends.'
      V / cos(th / 2): 'That uses half the length, as for the midpoint of a line held at both ends.'
      V / cos(len / lam): 'That takes βl as l/λ radians, without the 2π.'

  - stem: >-
      A lossless line {len} long has a series reactance of {x} and a shunt
      susceptance of {b}. What is the series reactance of its exact equivalent π
      circuit?
    cases:
      613: { len: 480 km, x: 0.33 Ω/km, b: 4.9 μS/km }
      614: { len: 400 km, x: 0.48 Ω/km, b: 3.4 μS/km }
      615: { len: 540 km, x: 0.37 Ω/km, b: 4.4 μS/km }
    work:
      bS: b | S/km
      Zc: sqrt(x / bS) | Ω | 6sf
      th: sqrt(x * b * len^2) | rad | 6sf
      answer: Zc * sin(th) | Ω
    explain: |
      The series arm of the equivalent π is B = Z~c~ sinh γl, which becomes jZ~c~ sin βl without losses.
      b = {b} = {bS}
      Z~c~ = √(x/b) = √({x} / {bS}) = {Zc}
      βl = √(xb) × l = √({x} × {bS}) × {len} = {th}
      X′ = Z~c~ sin βl = {Zc} × sin({th}) = {answer}
    wrong:
      x * len: 'That is the nominal π value, with no correction for length.'
      Zc * sinh(th): 'That takes sinh βl, but γl is imaginary and sinh jβl = j sin βl.'
      Zc * tan(th): 'That is the input reactance of the line with its far end shorted.'

  - id: 616
    stem: >-
      Both ends of a long, nearly lossless line are held at rated voltage while
      it carries well above its surge impedance loading. What are its midpoint
      voltage and its net reactive power?
    answer: 'Below rated, and the line absorbs reactive power'
    explain: |
      At the surge impedance loading, the V²B generated equals the I²X absorbed and the voltage profile is flat.
      Above it I²X wins, so reactive power flows in from both ends and the voltage sags toward the middle.
    wrong:
      'Above rated, and the line supplies reactive power': 'That describes a line loaded below its surge impedance loading.'
      'Below rated, and the line supplies reactive power': 'Reactive power flows toward the low voltage in the middle, not out of it.'
      'Above rated, and the line absorbs reactive power': 'Reactive power drawn in through the series reactance lowers the midpoint voltage.'

  - id: 617
    stem: >-
      A 150 km overhead line is extended to 300 km with the same conductors,
      towers and voltage. What happens to its surge impedance loading?
    answer: 'It does not change'
    explain: |
      SIL = V²/Z~c~, and Z~c~ = √(L/C) depends on the cross-section of the line.
      Length scales L and C alike. What falls with length is the multiple of the SIL that the line can safely carry.
    wrong:
      'It is halved': 'The stability limit is roughly halved, but that is a different quantity.'
      'It is doubled': 'The charging power doubles, but so does the reactive power absorbed at a given current.'
      'It is divided by √2': 'That doubles L in √(L/C) and forgets that C doubles too.'

  - id: 618
    stem: >-
      Uncompensated 60 Hz overhead lines of 40 km and 600 km are compared. What
      usually limits the power that each can carry?
    answer: 'Heating on the short line, stability on the long line'
    explain: |
      The thermal rating does not depend on length, but the transfer limit V~S~V~R~/X falls as the reactance grows.
      Short lines therefore reach their temperature limit first, medium ones their voltage-drop limit and long ones their stability limit.
    wrong:
      'Stability on the short line, heating on the long line': 'A short line has so little reactance that its power angle stays small.'
      'Heating on the short line, corona on the long line': 'Corona depends on the voltage and the conductor surface, not on the load.'
      'Stability on the short line, corona on the long line': 'The short line overheats at a small angle, and corona does not depend on load.'
