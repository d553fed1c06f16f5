skill: Road lighting and floodlighting
problems:
  - stem: >-
      A road of width W = {W} needs a maintained average of {E} from staggered
      poles, as shown. Each pole has one luminaire of {F}, with a coefficient of
      utilization of {CU} and a light loss factor of {LLF}. What is the greatest
      distance D between poles on the same side?
    figure: staggered-poles
    cases:
      1401: { W: 10.5 m, E: 15 lx, F: 12000 lm, CU: 0.44, LLF: 0.80 }
      1402: { W: 14 m, E: 22 lx, F: 28000 lm, CU: 0.41, LLF: 0.75 }
      1403: { W: 7.5 m, E: 11 lx, F: 6500 lm, CU: 0.38, LLF: 0.78 }
    work:
      Fu: F * CU * LLF | lm | 5sf
      S: Fu / (E * W) | m | 5sf
      answer: 2 * S | m
    explain: |
      Each luminaire lights the full width for a length S, up to the next pole on the other side.
      Useful flux = Φ × CU × LLF = {F} × {CU} × {LLF} = {Fu}
      S = useful flux / (EW) = {Fu} / ({E} × {W}) = {S}
      D = 2S = 2 × {S} = {answer}
    wrong:
      S: 'That is the distance along the road to the next pole, which is on the other side.'
      2 * F * CU / (E * W): 'That leaves out the light loss factor.'
      2 * F * LLF / (E * W): 'That leaves out the coefficient of utilization.'

  - stem: >-
      A yard {L} by {W} needs a maintained {E}. Each floodlight has a {F} lamp
      and puts {bf} of that flux into its beam. Allow a waste-light factor of
      {wf} for spill and a maintenance factor of {mf}. What is the least number
      of floodlights?
    cases:
      1404: { L: 90 m, W: 60 m, E: 50 lx, F: 48000 lm, bf: 55%, wf: 1.2, mf: 0.75 }
      1405: { L: 120 m, W: 75 m, E: 30 lx, F: 28000 lm, bf: 60%, wf: 1.25, mf: 0.70 }
      1406: { L: 70 m, W: 45 m, E: 200 lx, F: 110000 lm, bf: 48%, wf: 1.5, mf: 0.80 }
    work:
      Fn: E * L * W * wf | lm
      F1: F * bf * mf | lm
      x: Fn / F1
      answer: ceil(x)
    choice: '{answer} floodlights'
    explain: |
      The beams must supply the flux on the yard plus what spills past it, even when the floodlights are aged and dirty.
      Beam flux needed = EA × waste factor = {E} × {L} × {W} × {wf} = {Fn}
      From one floodlight = {F} × {bf} × {mf} = {F1}
      N = {Fn} / {F1} = {x}, rounded up to {answer}
    wrong:
      ceil(Fn / (F * mf)): 'That counts all the lamp flux as if it were in the beam.'
      ceil(Fn / (F * bf)): 'That leaves out the maintenance factor.'
      ceil(E * L * W / F1): 'That makes no allowance for the light that spills past the yard.'

  - stem: >-
      A floodlight h = {h} above level ground is aimed θ = {a} from the
      vertical, as shown. Its beam spread, from edge to edge, is {b}. What is
      the length L of the lit patch?
    figure: floodlight-beam
    cases:
      1407: { h: 12 m, a: 40°, b: 30° }
      1408: { h: 18 m, a: 52°, b: 24° }
      1409: { h: 9 m, a: 43°, b: 44° }
    work:
      far: h * tan(a + b / 2) | m | 6sf
      near: h * tan(a - b / 2) | m | 6sf
      answer: far - near | m
    explain: |
      The edges of the beam lie half the spread β on either side of the aiming line, and each meets the ground at h times the tangent of its angle.
      Far edge = h tan(θ + β/2) = {h} × tan({a} + {b} / 2) = {far}
      Near edge = h tan(θ − β/2) = {h} × tan({a} − {b} / 2) = {near}
      L = {far} − {near} = {answer}
    wrong:
      2 * h / cos(a) * tan(b / 2): 'That is the width of the beam square to its axis, not its length along the ground.'
      2 * h * tan(b / 2): 'That is the patch of a floodlight aimed straight down.'
      2 * (h * tan(a) - near): 'That doubles the part short of the aiming point, but the part beyond it is longer.'

  - stem: >-
      A solar streetlight runs at {P} for {t1}, then at {k} of that power for
      {t2}. The site gets {ts} of peak sun a day, and {eff} of the panel's rated
      yield reaches the lamp. What panel rating just replaces a night's energy?
    cases:
      1410: { P: 60 W, t1: 5 h, k: 30%, t2: 7 h, ts: 4.3 h, eff: 72% }
      1411: { P: 40 W, t1: 4 h, k: 35%, t2: 8 h, ts: 4.7 h, eff: 68% }
      1412: { P: 90 W, t1: 6.5 h, k: 25%, t2: 5.5 h, ts: 3.9 h, eff: 74% }
    work:
      W: P * (t1 + k * t2) | Wh | 5sf
      answer: W / (ts * eff) | W
    explain: |
      A panel yields its rated power for the peak sun hours, and that yield, less the losses, must equal the night's use.
      Energy = {P} × ({t1} + {k} × {t2}) = {W}
      Rating = energy / (sun hours × efficiency) = {W} / ({ts} × {eff}) = {answer}
    wrong:
      P * (t1 + t2) / (ts * eff): 'That runs the lamp at full power all night.'
      P * (t1 + (1 - k) * t2) / (ts * eff): 'That dims the lamp by {k} instead of to {k}.'
      W / ts: 'That leaves out the losses between the panel and the lamp.'

  - id: 1413
    stem: >-
      A street has more than enough average illuminance, but there are bright
      pools under the poles and dark patches between them. With the same pole
      positions and optics, which change improves the uniformity?
    answer: 'Mounting the luminaires higher'
    explain: |
      Uniformity depends on the ratio of spacing to mounting height and on the shape of the beam.
      A higher mounting weakens the pool below each pole and lets neighboring beams overlap.
    wrong:
      'Mounting the luminaires lower': 'That makes the pools smaller and brighter.'
      'Fitting lamps of more lumens': 'Every point rises in the same proportion, so the ratio is unchanged.'
      'Dimming all the lamps equally': 'Every point falls in the same proportion, so the ratio is unchanged.'

  - id: 1414
    stem: >-
      A town replaces its globe streetlights with full-cutoff luminaires that
      give the same illuminance on the road. What is the main gain?
    answer: 'Less sky glow and glare'
    explain: |
      A full-cutoff luminaire sends no light at or above the horizontal, and little just below it.
      Those are the rays that brighten the sky and strike the eyes of distant drivers.
    wrong:
      'Truer colors on the road': 'Color rendering depends on the spectrum of the lamp, not on the optics.'
      'More light on upper facades': 'That takes upward light, which these luminaires remove.'
      'Less flicker from the lamps': 'Flicker depends on the ballast or driver.'

  - id: 1415
    stem: >-
      A concrete highway is resurfaced with dark asphalt, and its lighting is
      left as it was. What happens to the direct illuminance on the road and to
      the luminance that drivers see?
    answer: 'Illuminance stays the same, and luminance falls'
    explain: |
      Illuminance is the light that arrives; luminance is what the surface sends toward the eye.
      Drivers see obstacles against the bright road, so highway design works in luminance and depends on the pavement.
    wrong:
      'Illuminance falls, and luminance stays the same': 'The light arriving does not depend on the surface that it lands on.'
      'Illuminance falls, and luminance falls with it': 'The luminaires still deliver the same flux to the road.'
      'Illuminance and luminance both stay the same': 'A darker surface reflects less of the same light.'
