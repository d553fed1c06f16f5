skill: Nuclear chemistry
problems:
  - stem: >-
      The bare nucleus of {el}-{A} (atomic number {Z}) has a mass of {m} u. A proton is
      {mp} u, a neutron is {mn} u, and 1 u is equivalent to {k}. What is the binding
      energy per nucleon?
    const: { mp: 1.00728, mn: 1.00866, k: 931.5 MeV }
    cases:
      1301: { el: beryllium, A: 9, Z: 4, m: 9.00999 }
      1302: { el: iron, A: 56, Z: 26, m: 55.92068 }
      1303: { el: boron, A: 11, Z: 5, m: 11.00656 }
    work:
      N: A - Z
      dm: Z * mp + N * mn - m | 5dp
      E: dm * k | MeV | 5sf
      answer: E / A | MeV | 2dp
    explain: |
      A nucleus has less mass than its separate nucleons, and the missing mass is its binding energy.
      N = A − Z = {A} − {Z} = {N}
      Δm = Zm~p~ + Nm~n~ − m = {Z} × {mp} + {N} × {mn} − {m} = {dm} u
      E = Δmc² = {dm} × {k} = {E}
      E / A = {E} / {A} = {answer}
    wrong:
      E: 'That is the binding energy of the whole nucleus.'
      E / Z: 'That divides by the protons alone, but neutrons are nucleons too.'
      (A * mn - m) * k / A: 'That gives every nucleon the mass of a neutron.'

  - stem: >-
      A sealed source holds {m} of {iso} ({M}), whose half-life is {T}. What is its
      activity? One mole is {NA} atoms, and a year is 365 days.
    const: { NA: 6.022e23 }
    cases:
      1304: { iso: cobalt-60, m: 0.45 mg, M: 59.93 g/mol, T: 5.27 years }
      1305: { iso: cesium-137, m: 3.5 mg, M: 136.9 g/mol, T: 30.1 years }
      1306: { iso: strontium-90, m: 1.4 mg, M: 89.91 g/mol, T: 28.8 years }
    work:
      mg: m | g
      N: bare(mg / M * NA) | 5sf
      Ts: T | s | 5sf
      act: ln(2) * N / Ts | Bq | 5sf
      answer: act | GBq | 1dp
    explain: |
      Activity is the number of nuclei times the decay constant, λ = (ln 2) / T, where T is the half-life. One becquerel is one decay per second.
      m = {m} = {mg} and T = {T} × 31,536,000 s per year = {Ts}
      N = (m / M)N~A~ = ({mg} / {M}) × {NA} per mole = {N}
      A = N(ln 2) / T = {N} × (ln 2) / {Ts} = {act} = {answer}
    wrong:
      N / Ts: 'That takes the decay constant as 1 / T, leaving out ln 2.'
      N / 2 / Ts: 'That is the average rate over the first half-life, which is below the present rate.'
      N / (ln(2) * Ts): 'That divides by ln 2 instead of multiplying by it.'

  - stem: >-
      A radiography source of {iso}, with a half-life of {T}, has an activity of {A0}.
      It must be replaced when its activity has fallen to {A1}. How long can it be
      used?
    cases:
      1307: { iso: iridium-192, T: 74 days, A0: 2600 GBq, A1: 450 GBq }
      1308: { iso: selenium-75, T: 120 days, A0: 2200 GBq, A1: 600 GBq }
      1309: { iso: ytterbium-169, T: 32 days, A0: 370 GBq, A1: 55 GBq }
    work:
      n: ln(A0 / A1) / ln(2)
      answer: n * T | days | 0dp
    explain: |
      The activity halves in each half-life, so after n half-lives A~0~ / A = 2^n^.
      n = ln(A~0~ / A) / ln 2 = ln({A0} / {A1}) / ln 2 = {n}
      t = n × half-life = {n} × {T} = {answer}
    wrong:
      2 * T * (1 - A1 / A0): 'That lets the activity fall in a straight line, reaching zero in two half-lives.'
      T * ln(A0 / A1): 'That uses the half-life as the time constant, leaving out the division by ln 2.'
      T * log10(A0 / A1) / ln(2): 'That divides a base-10 logarithm by the natural logarithm of 2.'

  - id: 1310
    stem: >-
      Thorium-232 (atomic number 90) decays in a series of alpha and beta-minus steps
      to lead-208 (atomic number 82). How many steps of each kind are there?
    answer: '6 alpha and 4 beta'
    explain: |
      An alpha decay lowers the mass number by 4 and the atomic number by 2. A beta decay raises the atomic number by 1.
      Alpha steps = (232 − 208) / 4 = 6, which alone would leave atomic number 90 − 12 = 78.
      Beta steps = 82 − 78 = 4
    wrong:
      '6 alpha and 8 beta': 'That takes the whole fall in atomic number, 90 − 82, as the count of beta steps.'
      '4 alpha and 8 beta': 'Four alpha steps remove just 16 of the 24 mass units, and beta steps remove none.'
      '4 alpha and 4 beta': 'That would end at mass number 216 and atomic number 86.'

  - id: 1311
    stem: >-
      Most fission products have too many neutrons for their number of protons. By which
      kind of decay do they usually move toward stability?
    answer: 'Beta-minus emission'
    explain: |
      In beta-minus decay a neutron becomes a proton, and an electron and an antineutrino leave.
      The mass number is unchanged, and the ratio of neutrons to protons falls.
    wrong:
      'Positron emission': 'That turns a proton into a neutron, which makes the excess worse.'
      'Electron capture': 'That also makes a neutron from a proton, so it suits nuclei short of neutrons.'
      'Alpha emission': 'Removing two protons and two neutrons would raise their ratio of neutrons to protons.'

  - id: 1312
    stem: >-
      How do alpha particles compare with gamma rays of similar energy, in the ionization
      that they cause per millimeter of path and in the depth that they penetrate?
    answer: 'More ionization and less penetration'
    explain: |
      A heavy, doubly charged alpha particle ionizes densely, so it spends its energy within a few centimeters of air or a sheet of paper.
      Uncharged gamma rays interact rarely, and need thick lead or concrete as a shield.
    wrong:
      'More ionization and more penetration': 'Each ionization costs energy, so dense ionization means a short range.'
      'Less ionization and less penetration': 'Alpha particles stop quickly precisely because they ionize so much.'
      'Less ionization and more penetration': 'That describes gamma rays compared with alpha particles.'

  - id: 1313
    stem: >-
      Fusing deuterium with tritium releases energy. Why must the fuel of a fusion reactor
      still be heated to about 100 million kelvins?
    answer: 'To overcome the repulsion between the nuclei'
    explain: |
      The attractive nuclear force acts only at very short range, while positive nuclei repel each other from afar.
      They must collide at very high speed to come close enough to fuse.
    wrong:
      'To split the nuclei into protons and neutrons': 'The nuclei fuse whole, without being broken up first.'
      'To break the chemical bonds in the fuel molecules': 'A few thousand kelvins is enough to break chemical bonds.'
      'To speed up the decay of the tritium': 'Fusion does not rely on decay, which only removes tritium from the fuel.'
