skill: Distribution layout and planning
problems:
  - stem: >-
      A substation will serve {A} with a coincident load density of {D}. Its
      {V} three-phase feeders are each rated {I}, but are normally loaded to no
      more than {k} of that, to leave room for transfers. What is the least
      number of feeders?
    choice: '{answer} feeders'
    cases:
      1101: { A: 28 km², D: 1450 kVA/km², V: 13.8 kV, I: 400 A, k: 65% }
      1102: { A: 32 km², D: 4300 kVA/km², V: 34.5 kV, I: 450 A, k: 60% }
      1103: { A: 45 km², D: 640 kVA/km², V: 13.2 kV, I: 340 A, k: 70% }
    work:
      S: A * D | kVA
      Sf: sqrt(3) * V * I * k | kVA | 0dp
      x: S / Sf | 2dp
      answer: ceil(x)
    explain: |
      The load of the area is shared among feeders held to their planning limit, not their full rating.
      Load = area × density = {A} × {D} = {S}
      Limit per feeder = √3 × {V} × {I} × {k} = {Sf}
      n = {S} / {Sf} = {x}, which rounds up to {answer}
    wrong:
      ceil(S / (sqrt(3) * V * I)): 'That loads each feeder to its full rating.'
      ceil(S / (V * I * k)): 'That leaves √3 out of the three-phase capacity.'
      floor(x): 'That rounds down, which takes the feeders past {k} of their rating.'

  - stem: >-
      A three-phase, four-wire line carries {Ia}, {Ib} and {Ic} to linear loads
      of equal power factor at its far end. Each of its four conductors has a
      resistance of {R}, and no current returns through the earth. How much loss
      is saved by sharing the same load equally among the phases?
    cases:
      1104: { Ia: 165 A, Ib: 110 A, Ic: 70 A, R: 0.065 Ω }
      1105: { Ia: 128 A, Ib: 64 A, Ic: 48 A, R: 0.09 Ω }
      1106: { Ia: 215 A, Ib: 170 A, Ic: 95 A, R: 0.045 Ω }
    work:
      N2: ((Ia - Ib)^2 + (Ib - Ic)^2 + (Ia - Ic)^2) / 2 | A²
      P1: (Ia^2 + Ib^2 + Ic^2 + N2) * R | W | 6sf
      I: (Ia + Ib + Ic) / 3 | A
      P2: 3 * I^2 * R | W | 6sf
      answer: P1 - P2 | W | 0dp
    explain: |
      Balancing lowers the loss in the phases and removes the neutral current, the phasor sum of three currents 120° apart.
      I~n~² = [({Ia} − {Ib})² + ({Ib} − {Ic})² + ({Ia} − {Ic})²] / 2 = {N2}
      Loss now = [{Ia}² + {Ib}² + {Ic}² + {N2}] × {R} = {P1}
      Balanced current = ({Ia} + {Ib} + {Ic}) / 3 = {I}
      Balanced loss = 3I²R = 3 × {I}² × {R} = {P2}
      Saving = {P1} − {P2} = {answer}
    wrong:
      (Ia^2 + Ib^2 + Ic^2) * R - P2: 'That leaves out the loss in the neutral.'
      N2 * R: 'That is the saving in the neutral alone; the phase conductors also lose less.'
      P1: 'That is the whole loss before balancing.'

  - stem: >-
      A utility values transformer no-load loss at {A} and rated load loss at
      {B}, over the unit's life. A silicon-steel unit has {N1} of no-load loss
      and {L1} of load loss. An amorphous-core unit has {N2} and {L2}. At what
      extra price for the amorphous unit are their total owning costs equal?
    cases:
      1107: { A: ₱420/W, B: ₱110/W, N1: 135 W, L1: 510 W, N2: 38 W, L2: 585 W }
      1108: { A: ₱380/W, B: ₱130/W, N1: 215 W, L1: 940 W, N2: 64 W, L2: 1050 W }
      1109: { A: ₱460/W, B: ₱140/W, N1: 78 W, L1: 295 W, N2: 22 W, L2: 330 W }
    work:
      a: A * (N1 - N2) | ₱
      b: B * (L2 - L1) | ₱
      answer: a - b | ₱
    explain: |
      Total owning cost is the price plus the lifetime value of both losses. No-load loss is worth more because it runs all the time.
      No-load loss saved = {A} × ({N1} − {N2}) = {a}
      Load loss added = {B} × ({L2} − {L1}) = {b}
      Extra price = {a} − {b} = {answer}
    wrong:
      a: 'That ignores the higher load loss of the amorphous unit.'
      a + b: 'That counts the higher load loss as a saving.'
      A * N2 + B * L2: 'That is the value of all the losses of the amorphous unit, not the difference between the units.'

  - id: 1110
    stem: >-
      In a downtown secondary network, several primary feeders supply one
      low-voltage grid through many transformers. A fault occurs on one primary
      feeder, and its substation breaker opens. What stops the grid from feeding
      the fault?
    answer: 'Network protectors open on reverse power'
    explain: |
      Each transformer joins the grid through a network protector, which trips when power flows back toward the primary.
      The faulted feeder is isolated from both sides while the other feeders carry the load without a break.
    wrong:
      'Cable limiters melt in the secondary mains': 'Limiters isolate faults in the low-voltage cables themselves.'
      'The breakers of the other feeders also open': 'That would black out the grid, which the network is built to avoid.'
      'The transformers block flow toward the primary': 'A transformer passes power equally well in either direction.'

  - id: 1111
    stem: >-
      Transformers T~1~ to T~4~ are on the open loop shown, in which each cable
      section can be switched at both ends. The cable fails at F, and breaker A
      trips. Which switching restores all four transformers?
    figure: open-loop
    answer: 'Open both ends of that section, then close A and the tie'
    explain: |
      The faulted section must be cut off from both directions before anything is energized.
      Breaker A then feeds T~1~, and T~2~ is fed from B through the tie.
      Before any repair, the section is locked out at both ends, tested for voltage and grounded.
    wrong:
      'Open the T~1~ end of that section, then close A and the tie': 'The tie would feed the fault from the T~2~ end and trip breaker B.'
      'Open both ends of that section, then close just the tie': 'T~1~ lies between A and the open section, so it would stay dead.'
      'Open the T~1~ end of that section, then close just the tie': 'That leaves T~1~ dead and closes the tie onto the fault.'

  - id: 1112
    stem: >-
      A utility converts a 7.62 kV three-wire delta feeder to 13.2 kV four-wire
      wye. It keeps the phase conductors and reconnects its 7.62 kV transformers
      from phase to neutral. For the same balanced load, what does the line loss
      become?
    answer: 'About 33% of what it was'
    explain: |
      The line voltage rises by √3 while each transformer still gets its rated voltage.
      The same load then draws 1/√3 of the line current, and loss varies as the square of the current: (1/√3)² = 1/3, or about 33%.
    wrong:
      'About 58% of what it was': 'That is the ratio of the currents; loss goes with its square.'
      'About the same as it was': 'Each transformer draws the same current, but a line no longer carries the currents of two phases of the delta.'
      'About 44% of what it was': 'That counts a fourth loaded wire, but with a balanced load the neutral carries no current.'

  - id: 1113
    stem: >-
      A nearly unloaded transformer with a delta primary is fed through a long
      underground cable. When the fused cutouts at the source end of the cable
      are closed one at a time, the transformer rumbles loudly and an arrester
      fails. Which practice prevents this?
    answer: 'Switching all three phases together'
    explain: |
      With one or two phases open, the cable capacitance is in series with the saturable magnetizing inductance.
      The resulting ferroresonance can give several times normal voltage. Three-pole switching removes that series path.
    wrong:
      'Removing all load before switching': 'Load damps the oscillation, so removing it makes matters worse.'
      'Pausing longer between the phases': 'The overvoltage persists for as long as a phase is open.'
      'Fitting larger fuses in the cutouts': 'The trouble is an overvoltage at a small current, which fuse size does not affect.'
