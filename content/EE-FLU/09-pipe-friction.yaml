skill: Flow regimes and pipe friction
problems:
  - stem: >-
      Oil with a density of {rho} and a viscosity of {mu} flows in a pipe with a
      bore of {D}. Taking the critical Reynolds number as {Re}, what is the
      greatest discharge that is still laminar?
    const: { Re: 2000, rw: 1000 kg/m³ }
    cases:
      901: { rho: 870 kg/m³, mu: 0.038 Pa·s, D: 0.050 m }
      902: { rho: 910 kg/m³, mu: 0.072 Pa·s, D: 0.10 m }
      903: { rho: 850 kg/m³, mu: 0.021 Pa·s, D: 0.075 m }
    work:
      v: Re * mu / (rho * D) | m/s | 6sf
      Q: pi * D^2 / 4 * v | m³/s | 5dp
      answer: Q | L/s | 2dp
    explain: |
      The Reynolds number ρvD/μ uses the mean velocity and the diameter. Set it to the critical value.
      v = Re × μ / (ρD) = {Re} × {mu} / ({rho} × {D}) = {v}
      Q = πD²v / 4 = π × {D}² × {v} / 4 = {Q} = {answer}
    wrong:
      pi * D^2 / 4 * Re * mu / (rho * D / 2): 'That bases the Reynolds number on the radius.'
      pi * D^2 / 4 * v / 2: 'That treats the critical velocity as the centerline value and halves it, but it is already the mean.'
      pi * D^2 / 4 * Re * mu / (rw * D): 'That uses the density of water, {rw}, instead of that of the oil.'

  - stem: >-
      A water line {L} long must carry {Q} with a friction loss of no more than
      {hf}. With a Darcy friction factor of {f} and g = {g}, what is the
      smallest bore that will do?
    const: { g: 9.81 m/s² }
    cases:
      904: { L: 1200 m, Q: 0.15 m³/s, hf: 14 m, f: 0.020 }
      905: { L: 655 m, Q: 0.045 m³/s, hf: 9 m, f: 0.023 }
      906: { L: 2400 m, Q: 0.42 m³/s, hf: 18 m, f: 0.017 }
    work:
      X: bare(8 * f * L * Q^2 / (pi^2 * g * hf)) | 5sf
      D: bare(X^0.2) | m | 3dp
      answer: D | mm | 0dp
    explain: |
      Putting v = 4Q/(πD²) into h~f~ = f(L/D)v²/(2g) gives h~f~ = 8fLQ²/(π²gD^5^).
      D^5^ = 8fLQ² / (π²gh~f~) = 8 × {f} × {L} × {Q}² / (π² × {g} × {hf}) = {X} m^5^
      D = {X}^1/5^ = {D} = {answer}
    wrong:
      bare(1000 * (4 * X)^0.2): 'That uses 4f, which belongs with the Fanning factor, not the Darcy factor.'
      bare(1000 * (2 * X)^0.2): 'That takes the velocity head as v²/g instead of v²/(2g).'
      bare(1000 * (X / 16)^0.2): 'That takes the flow area as πD² instead of πD²/4.'

  - stem: >-
      Fuel oil with a kinematic viscosity of {nu} flows at {v} through {L} of
      smooth pipe with a bore of {D}. With g = {g}, what is the friction loss,
      in meters of oil?
    const: { g: 9.81 m/s² }
    cases:
      907: { nu: 1.8e-4 m²/s, v: 1.2 m/s, L: 140 m, D: 0.075 m }
      908: { nu: 2.5e-4 m²/s, v: 1.5 m/s, L: 320 m, D: 0.10 m }
      909: { nu: 1.2e-4 m²/s, v: 0.9 m/s, L: 60 m, D: 0.050 m }
    work:
      Re: v * D / nu
      f: 64 / Re | 5sf
      answer: f * L / D * v^2 / (2 * g) | m | 1dp
    explain: |
      The Reynolds number decides which friction factor applies. Below about 2000 the flow is laminar.
      Re = vD / ν = {v} × {D} / {nu} = {Re}
      f = 64 / Re = 64 / {Re} = {f}
      h~f~ = f(L / D)v² / (2g) = {f} × ({L} / {D}) × {v}² / (2 × {g}) = {answer}
    wrong:
      0.316 / Re^0.25 * L / D * v^2 / (2 * g): 'That uses the Blasius factor for turbulent flow in smooth pipe, but this flow is laminar.'
      16 / Re * L / D * v^2 / (2 * g): 'That puts the Fanning factor, 16/Re, into the Darcy equation.'
      f * L / D * v^2 / (4 * g): 'That halves the velocity as if it were the centerline value, but it is already the mean.'

  - stem: >-
      Air of {rho} flows at {v} through {L} of rectangular duct, {a} by {b}, that
      ventilates a transformer vault. The Darcy friction factor is {f}. What is
      the pressure drop due to friction?
    const: { rho: 1.18 kg/m³ }
    cases:
      910: { v: 8 m/s, L: 35 m, a: 0.60 m, b: 0.25 m, f: 0.019 }
      911: { v: 11 m/s, L: 48 m, a: 0.90 m, b: 0.40 m, f: 0.016 }
      912: { v: 6.5 m/s, L: 26 m, a: 0.50 m, b: 0.30 m, f: 0.020 }
    work:
      Dh: 4 * a * b / (2 * (a + b)) | m | 5sf
      answer: f * L / Dh * rho * v^2 / 2 | Pa | 1dp
    explain: |
      A noncircular duct is treated as a pipe with the hydraulic diameter, four times the area over the perimeter.
      D~h~ = 4ab / (2(a + b)) = 4 × {a} × {b} / (2 × ({a} + {b})) = {Dh}
      Δp = f(L / D~h~)ρv² / 2 = {f} × ({L} / {Dh}) × {rho} × {v}² / 2 = {answer}
    wrong:
      f * L / (Dh / 2) * rho * v^2 / 2: 'That takes the hydraulic diameter as twice the hydraulic radius instead of four times.'
      f * L / (Dh / 4) * rho * v^2 / 2: 'That uses the hydraulic radius, area over perimeter, as the diameter.'
      f * L / b * rho * v^2 / 2: 'That uses the short side of the duct as the diameter.'

  - stem: >-
      Oil is in fully developed laminar flow at a mean velocity of {v} in a pipe
      with a bore of {D}. What is the velocity {y} from the wall?
    cases:
      913: { v: 1.4 m/s, D: 80 mm, y: 15 mm }
      914: { v: 0.9 m/s, D: 50 mm, y: 10 mm }
      915: { v: 1.6 m/s, D: 100 mm, y: 12 mm }
    work:
      R: D / 2 | mm
      r: R - y | mm
      um: 2 * v | m/s
      answer: um * (1 - (r / R)^2) | m/s | 2dp
    explain: |
      The laminar profile is a parabola whose peak, on the axis, is twice the mean velocity.
      u~max~ = 2v = 2 × {v} = {um}
      R = {D} / 2 = {R}, so r = R − y = {R} − {y} = {r}
      u = u~max~(1 − (r / R)²) = {um} × (1 − ({r} / {R})²) = {answer}
    wrong:
      um * (1 - (y / R)^2): 'That measures the {y} from the axis instead of from the wall.'
      v * (1 - (r / R)^2): 'That uses the mean velocity as the peak of the parabola.'
      um * y / R: 'That assumes a straight-line profile from the wall to the axis.'

  - id: 916
    stem: >-
      A rough pipe operates far to the right on the Moody chart, in the zone of
      complete turbulence. If the discharge is doubled, what happens to the
      friction factor f and to the head loss?
    answer: 'f is unchanged and the loss quadruples'
    explain: |
      In fully rough flow the wall roughness pokes through the viscous sublayer, so f depends on relative roughness alone.
      With f fixed, the head loss varies as the square of the velocity.
    wrong:
      'f is halved and the loss doubles': 'That is laminar flow, where f = 64/Re.'
      'f is unchanged and the loss doubles': 'With a constant f, the loss follows the velocity head, not the velocity.'
      'f is halved and the loss quadruples': 'The Moody curves are flat in this zone, so f does not fall.'

  - id: 917
    stem: >-
      Varnish narrows a long oil passage to 80% of its original bore. The flow
      is laminar, and the pressure drop and viscosity stay the same. About what
      share of the original flow remains?
    answer: '41%'
    explain: |
      By the Hagen–Poiseuille law, Q = πD⁴Δp / (128μL).
      Both the area and the mean velocity vary as D², so the flow becomes 0.8⁴ ≈ 0.41 of what it was.
    wrong:
      '64%': 'That is 0.8², which allows for the smaller area but not for the lower velocity.'
      '57%': 'That is 0.8^2.5^, which applies to turbulent flow with a constant friction factor.'
      '33%': 'That is 0.8^5^, borrowing the fifth power from the turbulent head-loss formula.'

  - id: 918
    stem: >-
      A designer uses the Hazen–Williams formula, with the right C for the pipe,
      to size a line for heavy fuel oil. Why is the result unreliable?
    answer: 'The formula has no term for viscosity'
    explain: |
      Hazen–Williams is an empirical fit to turbulent flow of water at ordinary temperatures.
      Other liquids need the Darcy–Weisbach equation, whose friction factor follows the Reynolds number.
    wrong:
      'The formula has no term for roughness': 'The coefficient C stands for the condition of the pipe wall.'
      'The formula assumes that flow is laminar': 'It was fitted to turbulent flow, while heavy oil is often laminar.'
      'The formula assumes a partly full pipe': 'It is the usual formula for water mains flowing full under pressure.'
