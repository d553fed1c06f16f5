skill: Transformers and standby supplies
problems:
  - stem: >-
      One transformer will serve a workshop with {P1} connected at a demand
      factor of {d1}, and an office with {P2} connected at {d2}. The diversity
      factor between them is {dv}, and the power factor at peak is {pf}. What
      capacity is needed to allow {g} growth in load?
    cases:
      801: { P1: 340 kW, d1: 0.65, P2: 140 kW, d2: 0.80, dv: 1.15, pf: 0.85, g: 25% }
      802: { P1: 540 kW, d1: 0.60, P2: 210 kW, d2: 0.75, dv: 1.12, pf: 0.82, g: 20% }
      803: { P1: 180 kW, d1: 0.55, P2: 95 kW, d2: 0.85, dv: 1.20, pf: 0.90, g: 30% }
    work:
      D: P1 * d1 + P2 * d2 | kW | 5sf
      Pk: D / dv | kW | 6sf
      answer: Pk * (1 + g) / pf | kVA
    explain: |
      A transformer is sized for the coincident peak, which is less than the sum of the separate peaks.
      Sum of maximum demands = {P1} × {d1} + {P2} × {d2} = {D}
      Coincident peak P = sum / diversity factor = {D} / {dv} = {Pk}
      S = P(1 + growth) / pf = {Pk} × (1 + {g}) / {pf} = {answer}
    wrong:
      D * dv * (1 + g) / pf: 'That multiplies by the diversity factor instead of dividing.'
      D * (1 + g) / pf: 'That ignores diversity, as if both peaks came at the same time.'
      (P1 + P2) / dv * (1 + g) / pf: 'That uses the connected loads without their demand factors.'

  - stem: >-
      A {S} three-phase dry-type transformer steps {Vp} down to {Vs}. Its
      secondary has a main breaker within 125% of rated secondary current.
      Before choosing a standard size, what ceiling does the Code's transformer
      rule put on the primary breaker? There is no built-in thermal protection.
    const: { Vs: 230 V }
    cases:
      804: { S: 75 kVA, Vp: 480 V }
      805: { S: 112.5 kVA, Vp: 440 V }
      806: { S: 45 kVA, Vp: 480 V }
    work:
      Sv: S | VA
      Ip: Sv / (sqrt(3) * Vp) | A | 6sf
      answer: 2.5 * Ip | A
    explain: |
      The secondary breaker already guards against overload, so the primary one may be as large as 250% and ride through the magnetizing inrush.
      I~p~ = S / (√3 V~p~) = {Sv} / (√3 × {Vp}) = {Ip}
      Ceiling = 2.5 × {Ip} = {answer}
    wrong:
      1.25 * Ip: 'That is the 125% limit for a transformer with primary protection alone.'
      2.5 * Sv / (sqrt(3) * Vs): 'That takes 250% of the secondary current instead of the primary current.'
      2.5 * Sv / Vp: 'That leaves out √3, as if the transformer were single-phase.'
    source: 'PEC, Article 4.50'

  - stem: >-
      A three-phase generator is rated {P} at {V} and {pf} power factor. Nothing
      in its design prevents overloading. What least ampacity does the Code
      require from its terminals to the first overcurrent device?
    const: { pf: 0.8 }
    cases:
      807: { P: 220 kW, V: 400 V }
      808: { P: 80 kW, V: 230 V }
      809: { P: 350 kW, V: 460 V }
    work:
      S: P / pf | kVA
      Sv: S | VA
      I: Sv / (sqrt(3) * V) | A | 5sf
      answer: 1.15 * I | A
    explain: |
      These conductors lie ahead of any overcurrent device, so they are sized at 115% of the nameplate current to bear what the generator can deliver.
      S = P / pf = {P} / {pf} = {S} = {Sv}
      I = S / (√3 V) = {Sv} / (√3 × {V}) = {I}
      Ampacity = 1.15 × {I} = {answer}
    wrong:
      1.25 * I: 'That uses the 125% of a motor or a continuous load.'
      1.15 * P / (sqrt(3) * V): 'That finds the current from kilowatts instead of kilovolt-amperes.'
      I: 'That is the nameplate current, with no margin.'
    source: 'PEC 2017, Article 4.45'

  - stem: >-
      A UPS must carry {S} at {pf} power factor for {t}. Its inverter is {eff}
      efficient, and its battery averages {V} on discharge. At this high rate
      the battery delivers {u} of its rated ampere-hours. What rated capacity is
      needed?
    cases:
      810: { S: 40 kVA, pf: 0.80, t: 30 min, eff: 92%, V: 384 V, u: 55% }
      811: { S: 20 kVA, pf: 0.85, t: 45 min, eff: 91%, V: 240 V, u: 60% }
      812: { S: 100 kVA, pf: 0.90, t: 15 min, eff: 94%, V: 480 V, u: 42% }
    work:
      P: S * pf / eff | kW | 5sf
      Pw: P | W
      I: Pw / V | A | 5sf
      th: t | h
      answer: I * th / u | Ah
    explain: |
      The battery supplies the real power of the load plus the inverter's loss.
      P = S × pf / η = {S} × {pf} / {eff} = {P} = {Pw}
      I = P / V = {Pw} / {V} = {I}, for t = {t} = {th}
      Capacity = It / usable share = {I} × {th} / {u} = {answer}
    wrong:
      I * th: 'That is the charge delivered, but only {u} of the rating is available at this rate.'
      S * pf / V * th / u: 'That leaves out the loss in the inverter.'
      S * pf * eff / V * th / u: 'That multiplies by the efficiency, but the battery must supply more than the load takes.'

  - stem: >-
      A diesel generator at an altitude of {H} must supply {P} while loaded to
      no more than {ld} of the power available there. Its engine loses {d} of
      rated power for each {dH} above {H0}. Sets are rated in kVA at {pf} power
      factor. What rating is needed?
    const: { dH: 100 m, pf: 0.8 }
    cases:
      813: { H: 1500 m, P: 240 kW, ld: 85%, d: 1.2%, H0: 1000 m }
      814: { H: 1400 m, P: 130 kW, ld: 75%, d: 1.3%, H0: 500 m }
      815: { H: 2200 m, P: 360 kW, ld: 70%, d: 0.8%, H0: 1000 m }
    work:
      k: 1 - d * (H - H0) / dH
      Pr: P / (ld * k) | kW | 5sf
      answer: Pr / pf | kVA
    explain: |
      Thin air lowers the engine's output, so the nameplate must exceed the power needed at the site.
      Altitude factor k = 1 − {d} × ({H} − {H0}) / {dH} = {k}
      Rated power = P / (loading × k) = {P} / ({ld} × {k}) = {Pr}
      S = rated power / pf = {Pr} / {pf} = {answer}
    wrong:
      P / (ld * pf): 'That leaves out the loss of power with altitude.'
      P / (ld * pf * (1 - d * H / dH)): 'That derates from sea level instead of from {H0}.'
      P / (k * pf): 'That runs the set at all of its available power instead of at {ld}.'

  - id: 816
    stem: >-
      A four-wire standby generator has its neutral bonded and grounded at the
      set. The utility neutral is bonded at the service. Which transfer switch
      suits this system, and why?
    answer: 'Four-pole, to keep neutral current off the grounding wires'
    explain: |
      A generator with its own neutral bond must be connected as a separately derived system, with its neutral switched along with the phases.
      A solid neutral would be bonded at two points, so load current would also return through the grounding wires and confuse ground-fault sensing.
    wrong:
      'Four-pole, to let the two bonds share the neutral current evenly': 'Switching the neutral leaves just one bond in the circuit at a time.'
      'Three-pole, to keep neutral current off the grounding wires': 'A solid neutral with two bonds puts the grounding wires in parallel with it.'
      'Three-pole, to let the two bonds share the neutral current evenly': 'That sharing puts load current on conduits and frames, which is the thing to avoid.'
    source: 'Based on NEC Article 250'

  - id: 817
    stem: >-
      A building's only backup source is a generator that takes 25 s to start
      and accept load. For which systems does it meet the PEC's limit on the
      time to restore power?
    answer: 'Legally required standby, but not emergency'
    explain: |
      Emergency loads such as exit lighting must be restored within 10 s, because people need them to escape.
      Legally required standby loads may wait up to 60 s. The emergency loads here need batteries or a faster set.
    wrong:
      'Emergency, but not legally required standby': 'Emergency systems have the shorter limit, 10 s.'
      'Both emergency and legally required standby': 'A delay of 25 s is past the 10 s allowed for emergency systems.'
      'Neither emergency nor legally required standby': 'Legally required standby systems are allowed 60 s.'
    source: 'PEC 2017, Chapter 7'

  - id: 818
    stem: >-
      A delta–wye dry-type transformer feeding a call center's computers
      overheats at 80% of its rated rms current. Voltage, balance and
      ventilation are normal. Which replacement, of the same kVA, addresses the
      cause?
    answer: 'One with a higher K-factor rating'
    explain: |
      Computers draw harmonic currents, and eddy loss in the windings grows with the square of the harmonic order.
      A K-rated transformer has windings and a neutral built for that extra heat.
    wrong:
      'One with a higher impulse level': 'The impulse level concerns surges, not steady heating.'
      'One with a wider range of taps': 'Taps correct the voltage, which is already normal.'
      'One with a lower no-load loss': 'The extra heat comes from load current in the windings, not from magnetizing the core.'
