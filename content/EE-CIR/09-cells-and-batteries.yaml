skill: Cells and batteries
problems:
  - stem: >-
      A battery reads {E} on open circuit and {V} with a {R} load. If its emf
      and internal resistance stay constant, what current would a short circuit
      at its terminals draw?
    cases:
      901: { E: 12.6 V, V: 11.7 V, R: 0.15 Ω }
      902: { E: 6.4 V, V: 6.0 V, R: 0.5 Ω }
      903: { E: 25.2 V, V: 24.0 V, R: 0.6 Ω }
    work:
      I: V / R | A
      r: (E - V) / I | Ω
      answer: E / r | A
    explain: |
      The voltage lost under load gives the internal resistance, which alone limits a short circuit.
      I = V / R = {V} / {R} = {I}
      r = (E − V) / I = ({E} − {V}) / {I} = {r}
      I~sc~ = E / r = {E} / {r} = {answer}
    wrong:
      V / r: 'That drives the short with the loaded terminal voltage instead of the emf.'
      E / R: 'That divides the emf by the load resistance instead of by the internal resistance.'
      I: 'That is the current in the test load.'

  - stem: >-
      A battery has {m} parallel strings, each of {n} cells in series. Every
      cell has an emf of {E} and an internal resistance of {r}. What current
      does the battery send through a {R} load?
    cases:
      904: { m: 3, n: 8, E: 1.5 V, r: 0.3 Ω, R: 5 Ω }
      905: { m: 2, n: 12, E: 2.1 V, r: 0.02 Ω, R: 1.5 Ω }
      906: { m: 4, n: 10, E: 3.7 V, r: 0.06 Ω, R: 2.2 Ω }
    work:
      Eb: n * E | V
      rb: n * r / m | Ω
      answer: Eb / (R + rb) | A
    explain: |
      Cells in series add emf and resistance. Parallel strings divide the resistance but add no emf.
      E~b~ = nE = {n} × {E} = {Eb}
      r~b~ = nr / m = {n} × {r} / {m} = {rb}
      I = E~b~ / (R + r~b~) = {Eb} / ({R} + {rb}) = {answer}
    wrong:
      Eb / (R + n * r): 'That uses the resistance of one string, although {m} strings are in parallel.'
      Eb / (R + r / m): 'That counts the resistance of just one cell in each string.'
      m * Eb / (R + rb): 'That adds the emfs of the parallel strings.'

  - stem: >-
      A string of {n} cells, each of {E} and {r}, feeds a {R} resistor. By
      mistake, {k} of these cells were put in backward. What current flows?
    cases:
      907: { n: 10, k: 2, E: 1.5 V, r: 0.4 Ω, R: 16 Ω }
      908: { n: 12, k: 3, E: 1.5 V, r: 0.25 Ω, R: 15 Ω }
      909: { n: 16, k: 2, E: 1.2 V, r: 0.05 Ω, R: 5.2 Ω }
    work:
      En: (n - 2 * k) * E | V
      answer: En / (R + n * r) | A
    explain: |
      Each reversed cell cancels the emf of one good cell, but every cell still adds its resistance.
      E~net~ = (n − 2k)E = ({n} − 2 × {k}) × {E} = {En}
      I = E~net~ / (R + nr) = {En} / ({R} + {n} × {r}) = {answer}
    wrong:
      (n - k) * E / (R + n * r): 'That gives the reversed cells no emf, but they actively oppose the others.'
      En / (R + (n - 2 * k) * r): 'That cancels resistance along with emf, but resistance has no polarity.'
      En / R: 'That leaves out the internal resistance of the cells.'

  - stem: >-
      A battery of {n} cells in series is to be charged at {I} from a {V} DC
      supply. Each cell has an emf of {E} and an internal resistance of {r}.
      What series resistance must be added?
    cases:
      910: { n: 48, I: 10 A, V: 125 V, E: 2.1 V, r: 0.005 Ω }
      911: { n: 24, I: 5 A, V: 72 V, E: 2.05 V, r: 0.01 Ω }
      912: { n: 20, I: 4 A, V: 36 V, E: 1.35 V, r: 0.015 Ω }
    work:
      Vn: V - n * E | V
      Rt: Vn / I | Ω
      answer: Rt - n * r | Ω
    explain: |
      On charge the battery emf opposes the supply, and the difference drives the current.
      V − nE = {V} − {n} × {E} = {Vn}
      R~T~ = (V − nE) / I = {Vn} / {I} = {Rt}
      R = R~T~ − nr = {Rt} − {n} × {r} = {answer}
    wrong:
      Rt: 'That is the total resistance, part of which is already inside the cells.'
      Rt + n * r: 'That takes the battery voltage as emf minus internal drop, which is the rule for discharge.'
      V / I - n * r: 'That ignores the opposing emf of the battery.'

  - stem: >-
      Each available cell has an emf of {E} and an internal resistance of {r}.
      What is the least number of them in series that will send at least {I}
      through a {R} coil?
    choice: '{answer} cells'
    cases:
      913: { E: 1.5 V, r: 0.5 Ω, I: 0.6 A, R: 45 Ω }
      914: { E: 1.5 V, r: 0.3 Ω, I: 0.8 A, R: 29 Ω }
      915: { E: 1.2 V, r: 0.08 Ω, I: 2 A, R: 16 Ω }
    work:
      V: I * R | V
      Vc: E - I * r | V
      x: V / Vc
      answer: ceil(x)
    explain: |
      At the required current, each cell contributes its emf less its own internal drop.
      Coil voltage = IR = {I} × {R} = {V}
      Voltage per cell = E − Ir = {E} − {I} × {r} = {Vc}
      n = {V} / {Vc} = {x}, which rounds up to {answer} cells
    wrong:
      ceil(V / E): 'That credits each cell with its full emf, ignoring the internal drop.'
      floor(x): 'That rounds down, which leaves the current short of {I}.'
      ceil(V / (E + I * r)): 'That adds the internal drop to the emf, as for a cell on charge.'

  - stem: >-
      A battery delivers {Id} for {td} at an average of {Vd}. Restoring its
      charge takes {Ic} for {tc} at an average of {Vc}. What is its watt-hour
      efficiency?
    cases:
      916: { Id: 5 A, td: 18 h, Vd: 12.0 V, Ic: 10 A, tc: 10 h, Vc: 13.8 V }
      917: { Id: 12 A, td: 14 h, Vd: 23.8 V, Ic: 20 A, tc: 9 h, Vc: 27.4 V }
      918: { Id: 8 A, td: 10 h, Vd: 6.0 V, Ic: 15 A, tc: 6 h, Vc: 7.3 V }
    work:
      Wo: Vd * Id * td | Wh | 5sf
      Wi: Vc * Ic * tc | Wh | 5sf
      answer: Wo / Wi | % | 1dp
    explain: |
      Watt-hour efficiency compares energies, so it counts the voltages as well as the ampere-hours.
      W~out~ = VIt = {Vd} × {Id} × {td} = {Wo}
      W~in~ = VIt = {Vc} × {Ic} × {tc} = {Wi}
      η = W~out~ / W~in~ × 100% = {Wo} / {Wi} × 100% = {answer}
    wrong:
      Id * td / (Ic * tc): 'That is the ampere-hour efficiency, which ignores the higher voltage on charge.'
      Vd / Vc: 'That is the ratio of the voltages, which ignores the charge that is lost.'
      Vd * Id / (Vc * Ic): 'That compares the powers and ignores how long each one lasts.'

  - stem: >-
      A bank has {m} parallel strings, each of {n} batteries in series. Every
      battery is rated {V}, {Q}. Starting full, how long can the bank supply a
      {P} DC load if the depth of discharge is limited to {dod}? Assume rated
      voltage and capacity.
    cases:
      919: { m: 2, n: 4, V: 12 V, Q: 100 Ah, P: 600 W, dod: 80% }
      920: { m: 3, n: 2, V: 12 V, Q: 150 Ah, P: 400 W, dod: 60% }
      921: { m: 2, n: 8, V: 6 V, Q: 220 Ah, P: 1200 W, dod: 70% }
    work:
      Vb: n * V | V
      Qb: m * Q | Ah
      k: dod
      answer: k * Vb * Qb / P | h
    explain: |
      Batteries in series add voltage, and strings in parallel add ampere-hours.
      V~b~ = {n} × {V} = {Vb}
      Q~b~ = {m} × {Q} = {Qb}
      t = depth × V~b~Q~b~ / P = {k} × {Vb} × {Qb} / {P} = {answer}
    wrong:
      Vb * Qb / P: 'That drains the bank completely instead of stopping at {dod}.'
      (1 - k) * Vb * Qb / P: 'That reads {dod} as the charge to be left, but depth of discharge is the part used.'
      k * Vb * Q / P: 'That counts the capacity of one string.'

  - stem: >-
      A lead-acid battery is rated {Q} at the {H} rate. It obeys Peukert's law,
      I^k^t = constant, with k = {k}. How long will it last from full charge at
      a steady {I}?
    cases:
      922: { Q: 100 Ah, H: 20 h, k: 1.2, I: 25 A }
      923: { Q: 200 Ah, H: 10 h, k: 1.15, I: 80 A }
      924: { Q: 150 Ah, H: 20 h, k: 1.25, I: 30 A }
    work:
      Ir: Q / H | A
      answer: H * (Ir / I)^k | h
    explain: |
      Capacity shrinks at currents above the rated one, and the rated discharge fixes Peukert's constant.
      I~r~ = Q / t~r~ = {Q} / {H} = {Ir}
      t = t~r~(I~r~ / I)^k^ = {H} × ({Ir} / {I})^{k}^ = {answer}
    wrong:
      Q / I: 'That assumes that the full rated capacity is available at the higher current.'
      bare(Q / I^k): 'That uses {Q} as the constant, which is right only for a capacity rated at 1 A.'
      Q / (k * I): 'That divides by k instead of using it as an exponent.'

  - stem: >-
      All {N} cells of a set, each of {E} and {r}, are arranged in equal
      parallel strings to feed a {R} load for a brief pulse. What is the
      greatest load current that any such arrangement gives?
    cases:
      925: { N: 24, E: 1.5 V, r: 0.6 Ω, R: 1.6 Ω }
      926: { N: 36, E: 1.5 V, r: 0.4 Ω, R: 0.9 Ω }
      927: { N: 48, E: 1.2 V, r: 0.2 Ω, R: 0.6 Ω }
    work:
      n: sqrt(N * R / r)
      m: N / n
      answer: n * E / (R + n * r / m) | A
    explain: |
      With m strings of n cells, the current is greatest when the battery resistance nr/m equals the load.
      n = √(NR / r) = √({N} × {R} / {r}) = {n}
      m = N / n = {N} / {n} = {m}
      I = nE / (R + nr/m) = {n} × {E} / ({R} + {n} × {r} / {m}) = {answer}
    wrong:
      N * E / (R + N * r): 'That puts all the cells in series, where their own resistance limits the current.'
      E / (R + r / N): 'That puts all the cells in parallel, which leaves the emf of a single cell.'
      n * E / R: 'That finds the best arrangement but leaves out the resistance of the cells.'

  - id: 928
    stem: >-
      Why does the specific gravity of the electrolyte in a lead-acid cell fall
      as the cell discharges?
    answer: 'Acid is used up in forming lead sulfate and water'
    explain: |
      On discharge, both plates take sulfate from the acid, and water is produced.
      The electrolyte grows weaker and lighter, so a hydrometer shows the state of charge.
    wrong:
      'Water is split into hydrogen and oxygen gas': 'Gassing belongs to the end of charge, and losing water makes the acid denser.'
      'Acid evaporates through the vents of the cell': 'Sulfuric acid hardly evaporates, and it returns from the plates on charge.'
      'Dissolved lead is plated onto the negative grid': 'Discharge turns the lead of the negative plate into sulfate and plates out no metal.'

  - id: 929
    stem: >-
      The voltage of a simple zinc-copper cell in dilute acid sags under load as
      bubbles coat the copper plate. It recovers when the plate is wiped. What is
      the usual remedy for this defect?
    answer: 'Adding an oxidizer at the positive plate'
    explain: |
      This is polarization: hydrogen on the positive plate adds resistance and an opposing emf.
      A depolarizer is an oxidizing agent that keeps hydrogen from collecting there.
    wrong:
      'Amalgamating the surface of the zinc plate': 'That cures local action, in which impurities waste the zinc even on open circuit.'
      'Making the negative plate from purer zinc': 'Purer zinc lasts longer, but hydrogen still forms on the copper under load.'
      'Sealing the cell to stop evaporation': 'That keeps water in but does nothing about the gas on the plate.'

  - id: 930
    stem: >-
      A cell is rebuilt with plates of twice the area. The materials, plate
      thickness, spacing and electrolyte strength are unchanged. Which pair of
      results follows?
    answer: 'Same emf and lower internal resistance'
    explain: |
      The emf is set by the chemistry, not by the size of the cell.
      Larger plates give the current a wider path and hold more active material, so resistance falls and capacity rises.
    wrong:
      'Higher emf and lower internal resistance': 'Size does not change the energy that the reaction gives each coulomb.'
      'Same emf and higher internal resistance': 'More area widens the path through the electrolyte instead of lengthening it.'
      'Higher emf and greater ampere-hour capacity': 'The capacity does rise, but the emf depends on the materials.'

  - id: 931
    stem: >-
      One cell in a long series string has much less capacity than the rest. The
      string keeps feeding its load after that cell is exhausted. What happens to
      the weak cell?
    answer: 'It is driven into reverse polarity'
    explain: |
      The other cells keep forcing the load current through the empty one in the discharge direction.
      Its voltage passes through zero and reverses, which damages it. The weakest cell therefore sets the usable capacity of a string.
    wrong:
      'It is recharged by the stronger cells': 'Charging needs current in the opposite direction, as from a parallel cell.'
      'It is bypassed by the load current': 'A plain series string offers no path around a cell.'
      'It is held at the average cell voltage': 'Series cells share one current; it is parallel cells that share one voltage.'
