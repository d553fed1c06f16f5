skill: Transformer principles
problems:
  - stem: >-
      A transformer winding of {N} is supplied at {V}, {f}. The core has a gross
      cross-section of {Ag} and a stacking factor of {k}. What is the peak flux
      density in the steel?
    cases:
      101: { N: 480 turns, V: 2400 V, f: 60 Hz, Ag: 140 cm², k: 0.95 }
      102: { N: 1150 turns, V: 7620 V, f: 60 Hz, Ag: 175 cm², k: 0.94 }
      103: { N: 96 turns, V: 230 V, f: 60 Hz, Ag: 74 cm², k: 0.92 }
    work:
      flux: V / (4.44 * f * N) | Wb
      A: k * Ag | cm²
      Am: A | m²
      answer: flux / Am | T | 3sf
    explain: |
      The emf equation E = 4.44fNΦ~m~ fixes the peak flux, which passes through the net area of steel.
      Φ~m~ = E / (4.44fN) = {V} / (4.44 × {f} × {N}) = {flux}
      A = kA~gross~ = {k} × {Ag} = {A} = {Am}
      B~m~ = Φ~m~ / A = {flux} / {Am} = {answer}
    wrong:
      flux / Ag: 'That uses the gross area, part of which is insulation between laminations.'
      V / (2 * pi * f * N * Am): 'That uses 2π in place of 4.44, which gives the rms flux density.'
      flux * k / Ag: 'That divides the gross area by the stacking factor instead of multiplying.'

  - stem: >-
      The ideal transformer shown has N~1~ = {N1} and N~2~ = {N2}. If V~s~ =
      {Vs}, R~1~ = {R1} and R~L~ = {RL}, what is the voltage across R~L~?
    figure: reflected-load
    cases:
      104: { N1: 600 turns, N2: 150 turns, Vs: 230 V, R1: 14 Ω, RL: 5 Ω }
      105: { N1: 450 turns, N2: 150 turns, Vs: 400 V, R1: 9 Ω, RL: 12 Ω }
      106: { N1: 500 turns, N2: 200 turns, Vs: 208 V, R1: 6 Ω, RL: 8 Ω }
    work:
      a: N1 / N2
      Rp: a^2 * RL | Ω
      V1: Vs * Rp / (R1 + Rp) | V | 5sf
      answer: V1 / a | V
    explain: |
      Seen from the primary, the load is multiplied by the square of the turns ratio and forms a divider with R~1~.
      a = N~1~ / N~2~ = {N1} / {N2} = {a}
      R~in~ = a²R~L~ = {a}^2^ × {RL} = {Rp}
      V~1~ = V~s~R~in~ / (R~1~ + R~in~) = {Vs} × {Rp} / ({R1} + {Rp}) = {V1}
      V~L~ = V~1~ / a = {V1} / {a} = {answer}
    wrong:
      Vs / a: 'That ignores the drop in R~1~ and puts the whole source voltage on the primary.'
      Vs * RL / (R1 + a * RL): 'That reflects the load by the turns ratio instead of its square.'
      V1: 'That is the primary voltage, not yet stepped down.'

  - stem: >-
      An ideal transformer with a {V} primary has two secondaries. One feeds a
      {P2} heater, and the other feeds {S3} at {pf} lagging power factor. What
      is the primary current?
    cases:
      107: { V: 460 V, P2: 6 kW, S3: 10 kVA, pf: 0.6 }
      108: { V: 2400 V, P2: 20 kW, S3: 27 kVA, pf: 0.7 }
      109: { V: 230 V, P2: 1.5 kW, S3: 3.2 kVA, pf: 0.65 }
    work:
      P: P2 + S3 * pf | kW
      Q: S3 * sin(acos(pf)) | kVAR | 5sf
      S: hypot(P, Q) | kVA | 5sf
      Sv: S | VA | 5sf
      answer: Sv / V | A
    explain: |
      The primary supplies the real and the reactive power of both secondaries, each summed separately.
      P = P~2~ + S~3~ cos θ = {P2} + {S3} × {pf} = {P}
      Q = S~3~ sin θ = {S3} × sin(cos^−1^ {pf}) = {Q}
      S = √(P² + Q²) = √({P}^2^ + {Q}^2^) = {S} = {Sv}
      I~1~ = S / V~1~ = {Sv} / {V} = {answer}
    wrong:
      (P2 + S3) / V: 'That adds the two loads arithmetically, although their power factors differ.'
      P / V: 'That counts the real power and leaves out the reactive power.'
      hypot(P2, S3) / V: 'That adds the loads at right angles, as if the second were purely reactive.'

  - stem: >-
      A small {V1} to {V2} transformer draws {I0} at {pf0} lagging power factor
      on no load. What is the primary current when the secondary delivers {I2}
      at {pf} lagging? Neglect the winding drops.
    cases:
      110: { V1: 460 V, V2: 115 V, I0: 0.5 A, pf0: 0.2, I2: 22 A, pf: 0.8 }
      111: { V1: 240 V, V2: 24 V, I0: 0.25 A, pf0: 0.25, I2: 21 A, pf: 0.85 }
      112: { V1: 600 V, V2: 240 V, I0: 0.6 A, pf0: 0.18, I2: 19 A, pf: 0.7 }
    work:
      Ip: I2 * V2 / V1 | A
      Ia: Ip * pf + I0 * pf0 | A | 5sf
      Ir: Ip * sin(acos(pf)) + I0 * sin(acos(pf0)) | A | 5sf
      answer: hypot(Ia, Ir) | A | 3sf
    explain: |
      The primary current is the phasor sum of the reflected load current and the no-load current.
      Reflected current = I~2~V~2~ / V~1~ = {I2} × {V2} / {V1} = {Ip}
      I~p~ = ΣI cos θ = {Ip} × {pf} + {I0} × {pf0} = {Ia}
      I~q~ = ΣI sin θ = {Ip} × sin(cos^−1^ {pf}) + {I0} × sin(cos^−1^ {pf0}) = {Ir}
      I~1~ = √(I~p~² + I~q~²) = √({Ia}^2^ + {Ir}^2^) = {answer}
    wrong:
      Ip: 'That is the reflected load current alone, without the no-load current.'
      abs(polar(Ip, acos(pf)) - polar(I0, acos(pf0))): 'That subtracts the no-load current, but the primary must supply it too.'
      Ia: 'That is just the component in phase with the voltage.'

  - stem: >-
      An imported transformer works at a peak flux density of {B1} on its rated
      {V1}, {f1} supply. What is the peak flux density when the same winding is
      connected to {V2}, {f2}?
    cases:
      113: { B1: 1.55 T, V1: 380 V, f1: 50 Hz, V2: 400 V, f2: 60 Hz }
      114: { B1: 1.32 T, V1: 220 V, f1: 50 Hz, V2: 230 V, f2: 60 Hz }
      115: { B1: 1.45 T, V1: 415 V, f1: 50 Hz, V2: 440 V, f2: 60 Hz }
    work:
      k1: V1 / f1 | V/Hz
      k2: V2 / f2 | V/Hz
      answer: B1 * k2 / k1 | T | 3sf
    explain: |
      With the turns and the core fixed, flux density is proportional to the volts per hertz.
      k~1~ = V~1~ / f~1~ = {V1} / {f1} = {k1}
      k~2~ = V~2~ / f~2~ = {V2} / {f2} = {k2}
      B~2~ = B~1~k~2~ / k~1~ = {B1} × ({k2}) / ({k1}) = {answer}
    wrong:
      B1 * V2 / V1: 'That allows for the voltage but not for the frequency.'
      B1 * V2 / V1 * f2 / f1: 'That makes flux rise with frequency, but a higher frequency needs less flux.'
      B1 * V1 / V2 * f2 / f1: 'That inverts the ratio of the two volts-per-hertz values.'

  - id: 116
    stem: >-
      A power transformer on a constant-voltage supply goes from half load to
      full load. What happens to its mutual flux and its leakage flux?
    answer: 'Mutual flux barely changes; leakage flux doubles'
    explain: |
      The applied voltage fixes the mutual flux, since extra secondary ampere-turns are canceled by extra primary ampere-turns.
      Leakage flux links one winding alone, so it is proportional to the current in that winding.
    wrong:
      'Mutual flux doubles; leakage flux barely changes': 'That swaps them: voltage sets the mutual flux and current sets the leakage.'
      'Mutual flux doubles; leakage flux doubles': 'Twice the mutual flux would induce twice the applied voltage.'
      'Mutual flux barely changes; leakage flux barely changes': 'Leakage flux follows the load current, which is why it acts as a series reactance.'

  - id: 117
    stem: >-
      The 230 V, 60 Hz primary of an unloaded transformer is connected by
      mistake to 230 V DC. What limits the steady primary current?
    answer: 'The winding resistance'
    explain: |
      A steady flux induces no counter emf, so nothing opposes the supply but the drop in the copper.
      The current is many times the rated value, and the winding burns out unless a fuse opens.
    wrong:
      'The magnetizing reactance': 'That limits the no-load current on AC, but it is zero at zero frequency.'
      'The primary leakage reactance': 'Leakage inductance slows the rise but has no effect on a steady current.'
      'The core-loss resistance': 'That models the losses of an alternating flux, and a steady flux causes none.'

  - id: 118
    stem: >-
      In a core-type transformer with concentric coils, why is the low-voltage
      winding usually placed next to the core?
    answer: 'It needs less insulation from the core'
    explain: |
      The core is grounded, so the clearance to it depends on the voltage of the nearest winding.
      A thin inner barrier reduces the diameter of both coils, which saves copper as well.
    wrong:
      'It links more of the flux in that position': 'Both coils encircle the same limb and link the same mutual flux.'
      'It is cooled by contact with the steel': 'The core is itself a source of heat; ducts cool the windings.'
      'It shields the core from eddy currents': 'Eddy currents come from the flux in the steel, whichever coil is inside.'

  - id: 119
    stem: >-
      An unloaded 60 Hz power transformer gives off a steady hum. What is the
      main source of the sound, and its fundamental frequency?
    answer: 'Magnetostriction of the core, at 120 Hz'
    explain: |
      Core steel changes length slightly when it is magnetized, in the same way for either polarity.
      It therefore vibrates twice in each cycle, with or without load.
    wrong:
      'Magnetostriction of the core, at 60 Hz': 'The steel strains on both half cycles, which doubles the frequency.'
      'Forces between the coils, at 120 Hz': 'Coil forces vary as current squared and are negligible at no load.'
      'Forces between the coils, at 60 Hz': 'Coil forces are negligible at no load, and they pulse at twice the supply frequency.'
