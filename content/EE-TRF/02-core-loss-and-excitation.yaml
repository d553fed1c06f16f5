skill: Core loss and excitation
problems:
  - stem: >-
      The core loss of a transformer is {P1} at {f1} and {P2} at {f2}, with the
      same peak flux density in both tests. What is the eddy-current loss at
      {f1}?
    cases:
      201: { P1: 520 W, f1: 60 Hz, P2: 305 W, f2: 40 Hz }
      202: { P1: 1250 W, f1: 60 Hz, P2: 986 W, f2: 50 Hz }
      203: { P1: 840 W, f1: 60 Hz, P2: 285 W, f2: 25 Hz }
    work:
      y1: P1 / f1 | W/Hz | 6sf
      y2: P2 / f2 | W/Hz
      B: (y1 - y2) / (f1 - f2) | W/Hz² | 5sf
      answer: B * f1^2 | W
    explain: |
      At constant flux density P = Af + Bf², where Af is hysteresis loss and Bf² is eddy-current loss. So B is the slope of P/f against f.
      P~1~ / f~1~ = {P1} / {f1} = {y1}
      P~2~ / f~2~ = {P2} / {f2} = {y2}
      B = Δ(P/f) / Δf = ({y1} − {y2}) / ({f1} − {f2}) = {B}
      P~e~ = Bf~1~² = {B} × {f1}^2^ = {answer}
    wrong:
      P1 - answer: 'That is the hysteresis loss, the part proportional to frequency.'
      B * f2^2: 'That is the eddy-current loss at {f2}.'
      P1 - P2 * f1 / f2: 'That treats the whole loss at {f2} as hysteresis, scales it to {f1} and subtracts.'

  - stem: >-
      At rated voltage and {f1}, a transformer has a hysteresis loss of {Ph} and
      an eddy-current loss of {Pe}. What is its core loss at the same voltage
      and {f2}? Take the Steinmetz exponent as {n}.
    cases:
      204: { f1: 50 Hz, f2: 60 Hz, Ph: 615 W, Pe: 240 W, n: 1.6 }
      205: { f1: 50 Hz, f2: 60 Hz, Ph: 1120 W, Pe: 565 W, n: 1.8 }
      206: { f1: 50 Hz, f2: 60 Hz, Ph: 284 W, Pe: 135 W, n: 1.7 }
    work:
      r: f2 / f1
      Ph2: Ph * r / r^n | W | 5sf
      answer: Ph2 + Pe | W | 0dp
    explain: |
      At fixed voltage, B varies as 1/f. Eddy-current loss, proportional to f²B², is then unchanged, while hysteresis loss follows fB^n^.
      r = f~2~ / f~1~ = {f2} / {f1} = {r}
      P~h2~ = P~h1~r / r^n^ = {Ph} × {r} / {r}^{n}^ = {Ph2}
      P = P~h2~ + P~e~ = {Ph2} + {Pe} = {answer}
    wrong:
      Ph * r + Pe * r^2: 'That holds the flux density constant, but at the same voltage it falls as frequency rises.'
      Ph + Pe: 'That assumes both losses depend on voltage alone, which is true just of the eddy-current loss.'
      Ph2 + Pe * r^2: 'That raises the eddy-current loss by f² and forgets that B² falls by the same factor.'

  - stem: >-
      A core built of {t1} laminations has a loss of {P}, of which {Pe} is due to
      eddy currents. What is the core loss if it is rebuilt with {t2}
      laminations of the same steel, keeping the mass, flux density and
      frequency?
    cases:
      207: { t1: 0.50 mm, t2: 0.35 mm, P: 860 W, Pe: 340 W }
      208: { t1: 0.35 mm, t2: 0.23 mm, P: 1450 W, Pe: 680 W }
      209: { t1: 0.50 mm, t2: 0.30 mm, P: 420 W, Pe: 190 W }
    work:
      Ph: P - Pe | W
      Pe2: Pe * (t2 / t1)^2 | W
      answer: Ph + Pe2 | W | 0dp
    explain: |
      Eddy-current loss varies as the square of the lamination thickness, while hysteresis loss stays the same.
      P~h~ = P − P~e1~ = {P} − {Pe} = {Ph}
      P~e2~ = P~e1~(t~2~ / t~1~)² = {Pe} × ({t2} / {t1})² = {Pe2}
      P~2~ = P~h~ + P~e2~ = {Ph} + {Pe2} = {answer}
    wrong:
      Ph + Pe * t2 / t1: 'That scales the eddy-current loss by the thickness instead of its square.'
      P * (t2 / t1)^2: 'That scales the hysteresis loss as well as the eddy-current loss.'
      Pe2: 'That is the new eddy-current loss, without the hysteresis loss.'

  - stem: >-
      A transformer whose normal peak flux is {Fm} is energized {a} after a
      rising zero of the supply voltage. Its residual flux of {Fr} lies in the
      direction in which the flux starts to build. Neglecting resistance, what
      peak flux must link the winding?
    cases:
      210: { Fm: 24 mWb, a: 30°, Fr: 14 mWb }
      211: { Fm: 45 mWb, a: 20°, Fr: 18 mWb }
      212: { Fm: 16 mWb, a: 35°, Fr: 9 mWb }
    work:
      dF: Fm * (1 + cos(a)) | mWb
      answer: Fr + dF | mWb
    explain: |
      Flux is the integral of voltage, so it climbs from its residual value until the voltage next reverses. A peak this far above normal saturates the core and causes inrush.
      ΔΦ = Φ~m~(1 + cos α) = {Fm} × (1 + cos {a}) = {dF}
      Φ~peak~ = Φ~r~ + ΔΦ = {Fr} + {dF} = {answer}
    wrong:
      dF: 'That starts the flux from zero and leaves out the residual flux.'
      Fm + Fr: 'That adds the residual flux to the normal peak but omits the offset due to the switching instant.'
      Fm * cos(a) + Fr: 'That is the steady offset alone, without the alternating flux that rides on it.'

  - id: 213
    stem: >-
      A controlled switch is to energize a demagnetized single-phase transformer
      with the least inrush current. At what point of the voltage wave should it
      close?
    answer: 'At a crest of the wave'
    explain: |
      The steady flux lags the voltage by 90°, so it passes through zero when the voltage is greatest.
      Closing then matches the zero flux already in the core, and no offset drives it into saturation.
    wrong:
      'At a zero crossing': 'The flux then builds for a whole half cycle and reaches twice its normal peak.'
      'At 30° past a crest': 'The steady flux is at half its peak by then, so starting from zero leaves that much offset.'
      'At 45° past a zero crossing': 'That leaves an offset of about 71% of the normal peak flux.'

  - id: 214
    stem: >-
      A single-phase transformer works near the knee of its magnetization curve
      on a sinusoidal supply voltage. What is the shape of its steady exciting
      current?
    answer: 'Peaked, with a strong third harmonic'
    explain: |
      A sinusoidal voltage forces a sinusoidal flux, and near each crest the saturating steel needs a disproportionate current.
      Both half cycles are distorted alike, so the harmonics are odd.
    wrong:
      'Peaked, with a strong second harmonic': 'Even harmonics need unequal half cycles, as in inrush or with a DC bias.'
      'Flat-topped, with a strong third harmonic': 'It is the flux that turns flat-topped, when the current is forced to be sinusoidal.'
      'Flat-topped, with a strong second harmonic': 'Saturation sharpens the current, and equal half cycles hold no even harmonics.'
