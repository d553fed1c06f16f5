skill: Pressure vessels and rings
problems:
  - stem: >-
      A thin cylindrical air receiver with an inside diameter of {D} works at
      {p} gauge. The allowable stress of the plate is {S}, and its seams are
      {eta} efficient. With no corrosion allowance, what wall thickness does the
      cylinder need?
    cases:
      1101: { D: 1200 mm, p: 1.4 MPa, S: 95 MPa, eta: 85% }
      1102: { D: 750 mm, p: 1.8 MPa, S: 110 MPa, eta: 80% }
      1103: { D: 1600 mm, p: 1.2 MPa, S: 118 MPa, eta: 90% }
    work:
      Se: eta * S | MPa
      answer: p * D / (2 * Se) | mm | 2dp
    explain: |
      The hoop stress pD / (2t) governs, and a seam can carry only a fraction η of the plate's allowable stress.
      σ = η × allowable stress = {eta} × {S} = {Se}
      t = pD / (2σ) = {p} × {D} / (2 × {Se}) = {answer}
    wrong:
      p * D / (4 * Se): 'That designs for the longitudinal stress, which is only half the hoop stress.'
      p * D / (2 * S): 'That takes the seams to be as strong as the plate.'
      eta * p * D / (2 * S): 'That multiplies the thickness by the efficiency instead of dividing.'

  - stem: >-
      A thin spherical gas tank has an inside diameter of {D} and a wall {t}
      thick. Its steel yields at {Sy}. What gauge pressure gives a factor of
      safety of {N} against yielding?
    cases:
      1104: { D: 3.4 m, t: 14 mm, Sy: 260 MPa, N: 2.5 }
      1105: { D: 5.2 m, t: 18 mm, Sy: 345 MPa, N: 3 }
      1106: { D: 2.3 m, t: 12 mm, Sy: 245 MPa, N: 3.5 }
    work:
      Dm: D | mm
      S: Sy / N | MPa
      answer: 4 * t * S / Dm | MPa | 3dp
    explain: |
      Pressure on the area πD²/4 is held by a ring of wall of area πDt, so a sphere has σ = pD / (4t).
      σ = σ~y~ / FS = {Sy} / {N} = {S}
      D = {D} = {Dm}
      p = 4tσ / D = 4 × {t} × {S} / {Dm} = {answer}
    wrong:
      2 * t * S / Dm: 'That uses pD / (2t), the hoop stress of a cylinder.'
      4 * t * Sy / Dm: 'That is the pressure at which the wall yields.'
      8 * t * S / Dm: 'That puts the radius in place of D in pD / (4t).'

  - stem: >-
      A flat cover seals an opening {D} in diameter against {p} gauge. It is
      held by {n} bolts on a circle {Db} in diameter, each with a shank area of
      {As} and a thread stress area of {At}. Ignoring preload, what is the
      tensile stress at the threads?
    cases:
      1107: { D: 450 mm, Db: 540 mm, p: 1.6 MPa, n: 16, As: 314 mm², At: 245 mm² }
      1108: { D: 300 mm, Db: 380 mm, p: 2.2 MPa, n: 12, As: 201 mm², At: 157 mm² }
      1109: { D: 600 mm, Db: 710 mm, p: 1.8 MPa, n: 20, As: 452 mm², At: 353 mm² }
    work:
      F: p * pi * D^2 / 4 | N | 6sf
      answer: F / (n * At) | MPa
    explain: |
      The bolts share the force of the pressure on the sealed opening, and each is weakest at its threads.
      F = pπD² / 4 = {p} × π × {D}² / 4 = {F}
      σ = F / (nA) = {F} / ({n} × {At}) = {answer}
    wrong:
      p * pi * Db^2 / (4 * n * At): 'That lets the pressure act out to the bolt circle, beyond the seal.'
      F / (n * As): 'That is the stress in the plain shank.'
      p * pi * D^2 / (n * At): 'That uses the diameter of the opening as the radius in πr².'

  - stem: >-
      A closed, thin cylindrical steel tank has a diameter of {D} and a wall {t}
      thick. When it is pressurized, a gauge on the wall shows a hoop strain of
      {eps}. What is the pressure? Take E = {E} and Poisson's ratio as {nu}.
    const: { E: 200 GPa, nu: 0.30 }
    cases:
      1110: { D: 900 mm, t: 8 mm, eps: 340e-6 }
      1111: { D: 1400 mm, t: 12 mm, eps: 425e-6 }
      1112: { D: 650 mm, t: 6 mm, eps: 275e-6 }
    work:
      Em: E | MPa
      S: Em * eps / (1 - nu / 2) | MPa | 6sf
      answer: 2 * t * S / D | MPa
    explain: |
      The longitudinal stress is half the hoop stress σ, and its Poisson effect makes the hoop strain ε = σ(1 − ν/2) / E.
      E = {E} = {Em}
      σ = Eε / (1 − ν/2) = {Em} × {eps} / (1 − {nu} / 2) = {S}
      p = 2tσ / D = 2 × {t} × {S} / {D} = {answer}
    wrong:
      2 * t * Em * eps / D: 'That takes the hoop stress as Eε, ignoring the longitudinal stress.'
      2 * t * Em * eps / (D * (1 + nu / 2)): 'That adds the Poisson strain, but lengthwise tension reduces the hoop strain.'
      4 * t * S / D: 'That finds the pressure from pD / (4t), which is the longitudinal stress.'

  - stem: >-
      The thin end ring of a rotor has a mean diameter of {D} and a density of
      {rho}. Treating it as a free ring, at what speed does its own rotation
      cause a hoop stress of {S}?
    const: { g: 9.81 }
    cases:
      1113: { D: 0.42 m, rho: 8900 kg/m³, S: 60 MPa }
      1114: { D: 0.36 m, rho: 2700 kg/m³, S: 18 MPa }
      1115: { D: 0.95 m, rho: 7850 kg/m³, S: 260 MPa }
    work:
      Sp: S | Pa
      v: sqrt(Sp / rho) | m/s | 6sf
      answer: v / (pi * D) | rpm | 0dp
    explain: |
      The inertia of a spinning ring acts like an internal pressure and gives σ = ρv², where v is the rim speed.
      σ = {S} = {Sp}
      v = √(σ / ρ) = √({Sp} / {rho}) = {v}
      n = 60v / (πD) = 60 × {v} / (π × {D}) = {answer}
    wrong:
      v / (2 * pi * D): 'That uses the diameter as the radius.'
      bare(2 * v / D): 'That is the speed in rad/s, not converted to rpm.'
      v / (sqrt(g) * pi * D): 'That uses the weight density ρg in place of the mass density.'

  - stem: >-
      The closed cylinder of a hydraulic crimper has an inside radius of {a} and
      an outside radius of {b}. By Lamé's thick-wall equations, what hoop stress
      does an internal pressure of {p} cause at the bore?
    cases:
      1116: { a: 22 mm, b: 32 mm, p: 68 MPa }
      1117: { a: 28 mm, b: 41 mm, p: 70 MPa }
      1118: { a: 17 mm, b: 26 mm, p: 62 MPa }
    work:
      k: (b^2 + a^2) / (b^2 - a^2) | 6sf
      answer: k * p | MPa | 1dp
    explain: |
      In a thick wall the hoop stress is not uniform. At the bore it is k times the pressure.
      k = (r~o~² + r~i~²) / (r~o~² − r~i~²) = ({b}² + {a}²) / ({b}² − {a}²) = {k}
      σ = kp = {k} × {p} = {answer}
    wrong:
      p * a / (b - a): 'That is the thin-wall value pr/t, which is only the average across the wall.'
      2 * p * a^2 / (b^2 - a^2): 'That is the hoop stress at the outer surface.'
      p * a^2 / (b^2 - a^2): 'That is the longitudinal stress.'

  - id: 1119
    stem: >-
      A long, seamless, thin-walled pipe with capped ends is pressurized until
      its wall splits. Which way does the split run, and which stress opens it?
    answer: 'Along the pipe, opened by hoop stress'
    explain: |
      The hoop stress pD / (2t) is twice the axial stress pD / (4t).
      A crack opens at right angles to the greatest tension, so it runs lengthwise.
    wrong:
      'Around the pipe, opened by hoop stress': 'Hoop stress acts around the pipe, so it pulls apart a lengthwise cut.'
      'Along the pipe, opened by axial stress': 'Axial stress acts parallel to a lengthwise crack and cannot open it.'
      'Around the pipe, opened by axial stress': 'The axial stress is only half the hoop stress, so it does not govern.'

  - id: 1120
    stem: >-
      An open, upright cylindrical tank rests on the ground and is full of oil.
      Neglecting the weight of the wall and the restraint of the base, what
      stresses does the oil cause in the wall?
    answer: 'Hoop stress growing with depth, and no vertical stress'
    explain: |
      The pressure grows with depth, and the hoop stress pD / (2t) grows with it.
      The ground carries the oil's weight and there is no lid to push on, so nothing pulls the wall vertically.
    wrong:
      'Hoop stress growing with depth, and half as much vertically': 'The vertical stress pD / (4t) needs closed ends that pull on the wall.'
      'Uniform hoop stress, and no vertical stress': 'The pressure of a liquid is not uniform, but grows with depth.'
      'Uniform hoop stress, and half as much vertically': 'That describes a closed tank of gas.'
