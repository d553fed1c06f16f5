skill: Generated emf
problems:
  - stem: >-
      A DC generator with {P} poles has a simplex wave winding in {S} slots, with
      {c} conductors per slot. The flux per pole is {phi}. What emf is generated
      at {N}?
    cases:
      201: { P: 6, S: 61, c: 4, phi: 32 mWb, N: 1200 rpm }
      202: { P: 6, S: 47, c: 8, phi: 14 mWb, N: 900 rpm }
      203: { P: 8, S: 63, c: 6, phi: 35 mWb, N: 600 rpm }
      204: { P: 6, S: 55, c: 10, phi: 19 mWb, N: 1150 rpm }
    work:
      Z: S * c
      f: phi | Wb
      answer: P * f * Z * N / 2 | V
    explain: |
      The emf is that of the conductors in one path. A simplex wave winding has a = 2 paths.
      Z = slots × conductors per slot = {S} × {c} = {Z}
      Φ = {phi} = {f}
      E = PΦZN / (60a) = {P} × {f} × {Z} × {N} / (60 × 2) = {answer}
    wrong:
      f * Z * N: 'That uses {P} paths, as in a lap winding.'
      P * f * (Z / 2) * N / 2: 'That uses the number of turns for Z, which counts conductors.'
      P * f * S * N / 2: 'That uses the number of slots for Z, which counts conductors.'

  - stem: >-
      A DC generator with {P} poles has a simplex lap armature of {Z} conductors,
      {D} in diameter and {L} long. The pole faces cover {k} of its surface, and
      the flux density under them is {B}. What is the emf at {N}?
    cases:
      205: { P: 6, Z: 480, D: 0.5 m, L: 0.25 m, k: 70%, B: 0.8 T, N: 850 rpm }
      206: { P: 8, Z: 768, D: 0.9 m, L: 0.3 m, k: 68%, B: 0.9 T, N: 600 rpm }
      207: { P: 6, Z: 600, D: 0.6 m, L: 0.28 m, k: 72%, B: 0.85 T, N: 900 rpm }
    work:
      A: k * pi * D * L / P | m² | 5sf
      f: B * A | Wb | 5sf
      answer: f * Z * N | V
    explain: |
      The flux per pole is the flux density times the area of one pole face. A simplex lap winding has a = P.
      A = coverage × πDL / P = {k} × π × {D} × {L} / {P} = {A}
      Φ = BA = {B} × {A} = {f}
      E = PΦZN / (60a) = {P} × {f} × {Z} × {N} / (60 × {P}) = {answer}
    wrong:
      f / k * Z * N: 'That lets the pole faces cover the whole armature surface.'
      f * P * Z * N: 'That uses the flux of all the poles together as the flux per pole.'
      P * f * Z * N / 2: 'That uses two paths, as in a wave winding.'

  - stem: >-
      A separately excited DC generator gives {E1} on open circuit at {N1}. What
      does it give when the speed is raised to {N2} and the flux per pole is
      reduced by {x}?
    cases:
      208: { E1: 230 V, N1: 1150 rpm, N2: 1480 rpm, x: 12% }
      209: { E1: 125 V, N1: 1400 rpm, N2: 1800 rpm, x: 8% }
      210: { E1: 440 V, N1: 850 rpm, N2: 1150 rpm, x: 18% }
    work:
      k: 1 - x
      answer: E1 * k * N2 / N1 | V
    explain: |
      In a given machine the emf is proportional to the product of flux and speed.
      Φ~2~ / Φ~1~ = 1 − {x} = {k}
      E~2~ = E~1~(Φ~2~ / Φ~1~)(N~2~ / N~1~) = {E1} × {k} × {N2} / {N1} = {answer}
    wrong:
      E1 * N2 / N1: 'That allows for the higher speed but not for the weaker flux.'
      E1 * k: 'That allows for the weaker flux but not for the higher speed.'
      E1 * k * N1 / N2: 'That inverts the speed ratio, but emf rises with speed.'

  - stem: >-
      A simplex lap generator with {P} poles gives an emf of {E1} at {N1}. It is
      rewound as simplex wave, with practically the same number of conductors.
      At the same flux per pole, what speed gives {E2}?
    cases:
      211: { P: 6, E1: 125 V, N1: 900 rpm, E2: 450 V }
      212: { P: 8, E1: 120 V, N1: 720 rpm, E2: 600 V }
      213: { P: 6, E1: 220 V, N1: 1200 rpm, E2: 550 V }
    work:
      Ew: E1 * P / 2 | V
      answer: N1 * E2 / Ew | rpm
    explain: |
      The emf varies directly with speed and inversely with the number of paths, which falls from P to 2.
      At the old speed: E~wave~ = E~lap~P / 2 = {E1} × {P} / 2 = {Ew}
      N~2~ = N~1~E~2~ / E~wave~ = {N1} × {E2} / {Ew} = {answer}
    wrong:
      N1 * E2 / E1: 'That ignores the rewinding, which puts more conductors in series.'
      N1 * E2 / (E1 * P): 'That puts all the conductors in one path, but a wave winding has two.'
      N1 * Ew / E2: 'That inverts the voltage ratio, but the speed needed is proportional to the emf wanted.'

  - stem: >-
      A DC generator with {P} poles runs at {N}. At what frequency does the flux
      in its armature teeth alternate?
    cases:
      214: { P: 6, N: 900 rpm }
      215: { P: 4, N: 1680 rpm }
      216: { P: 8, N: 480 rpm }
    work:
      answer: P * N / 2 | Hz
    explain: |
      A tooth goes through one magnetic cycle each time it passes a pair of poles.
      f = PN / 120 = {P} × {N} / 120 = {answer}
    wrong:
      P * N: 'That counts a cycle for every pole instead of every pair.'
      N: 'That counts one cycle per revolution, which holds for two poles.'
      bare(P * N / 2): 'That is the number of cycles in a minute, not in a second.'

  - id: 218
    stem: >-
      At rated speed and rated field current, a separately excited DC generator
      of normal design gives 250 V on open circuit. With 50% more field current
      it gives just 285 V. Why is the rise so small?
    answer: 'The iron of the flux path is saturating'
    explain: |
      The emf is proportional to flux, and flux follows field current while the air gap takes most of the mmf.
      Machines are rated near the knee of the magnetization curve, where more mmf adds little flux.
    wrong:
      'Armature reaction opposes the field': 'On open circuit there is no armature current to react.'
      'The armature resistance drop has grown': 'With no armature current there is no resistance drop.'
      'The residual flux opposes the added flux': 'Residual flux is small and lies in the direction of the field that left it.'
