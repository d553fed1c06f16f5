skill: Mesh and nodal analysis
problems:
  - stem: >-
      The two-mesh circuit shown has E~1~ = {E1}, E~2~ = {E2}, R~1~ = {R1},
      R~2~ = {R2} and R~3~ = {R3}. What current does E~1~ deliver?
    figure: two-meshes
    cases:
      601: { E1: 36 V, E2: 12 V, R1: 4 Ω, R2: 6 Ω, R3: 8 Ω }
      602: { E1: 48 V, E2: 18 V, R1: 5 Ω, R2: 4 Ω, R3: 10 Ω }
      603: { E1: 60 V, E2: 24 V, R1: 3 Ω, R2: 8 Ω, R3: 12 Ω }
    work:
      A: R1 + R3 | Ω
      B: R2 + R3 | Ω
      D: A * B - R3^2 | Ω²
      answer: (E1 * B - E2 * R3) / D | A
    explain: |
      With clockwise mesh currents, KVL gives R~11~I~1~ − R~3~I~2~ = E~1~ and −R~3~I~1~ + R~22~I~2~ = −E~2~.
      R~11~ = R~1~ + R~3~ = {R1} + {R3} = {A}
      R~22~ = R~2~ + R~3~ = {R2} + {R3} = {B}
      Δ = R~11~R~22~ − R~3~² = {A} × {B} − {R3}² = {D}
      I~1~ = (E~1~R~22~ − E~2~R~3~) / Δ = ({E1} × {B} − {E2} × {R3}) / {D} = {answer}
    wrong:
      (E1 * B + E2 * R3) / D: 'That takes E~2~ as aiding the clockwise current, although it opposes it.'
      E1 * B / D: 'That is the current with E~2~ replaced by a short circuit.'
      E1 / A: 'That solves the left mesh alone, ignoring the second mesh current in R~3~.'

  - stem: >-
      In the circuit shown, I~1~ = {I1}, I~2~ = {I2}, R~1~ = {R1}, R~2~ = {R2}
      and R~3~ = {R3}. What is the voltage of node a?
    figure: two-nodes
    cases:
      604: { I1: 4 A, I2: 3 A, R1: 2 Ω, R2: 5 Ω, R3: 10 Ω }
      605: { I1: 3 A, I2: 2 A, R1: 5 Ω, R2: 10 Ω, R3: 20 Ω }
      606: { I1: 5 A, I2: 4 A, R1: 4 Ω, R2: 8 Ω, R3: 20 Ω }
    work:
      Ga: 1 / R1 + 1 / R2 | S
      Gb: 1 / R2 + 1 / R3 | S
      G: 1 / R2 | S
      answer: (I1 * Gb + I2 * G) / (Ga * Gb - G^2) | V
    explain: |
      KCL at the two nodes gives G~a~V~a~ − GV~b~ = I~1~ and −GV~a~ + G~b~V~b~ = I~2~.
      G~a~ = 1/R~1~ + 1/R~2~ = 1 / {R1} + 1 / {R2} = {Ga}
      G~b~ = 1/R~2~ + 1/R~3~ = 1 / {R2} + 1 / {R3} = {Gb}
      G = 1/R~2~ = 1 / {R2} = {G}
      V~a~ = (I~1~G~b~ + I~2~G) / (G~a~G~b~ − G²) = ({I1} × {Gb} + {I2} × {G}) / ({Ga} × {Gb} − {G}²) = {answer}
    wrong:
      (I1 * Gb - I2 * G) / (Ga * Gb - G^2): 'That takes I~2~ as leaving node b, although its arrow points into the node.'
      I1 * R1: 'That gives R~1~ exactly I~1~, as if no current flowed in R~2~.'
      I1 / Ga: 'That drops the V~b~ term, as if node b were grounded.'

  - stem: >-
      In the circuit shown, an ideal battery E = {E} joins nodes a and b. If
      I~s~ = {I}, R~1~ = {R1} and R~2~ = {R2}, what is the voltage of node a?
    figure: supernode
    cases:
      607: { E: 12 V, I: 6 A, R1: 10 Ω, R2: 5 Ω }
      608: { E: 6 V, I: 4 A, R1: 4 Ω, R2: 8 Ω }
      609: { E: 24 V, I: 3 A, R1: 20 Ω, R2: 25 Ω }
    work:
      G: 1 / R1 + 1 / R2 | S
      answer: (I + E / R2) / G | V
    explain: |
      Treat a and b as one supernode: I~s~ = V~a~/R~1~ + V~b~/R~2~, with V~b~ = V~a~ − E.
      G = 1/R~1~ + 1/R~2~ = 1 / {R1} + 1 / {R2} = {G}
      V~a~ = (I~s~ + E/R~2~) / G = ({I} + {E} / {R2}) / {G} = {answer}
    wrong:
      (I - E / R2) / G: 'That reverses the battery, putting b above a in potential.'
      I / G: 'That gives a and b the same voltage, as if the battery were a wire.'
      I * R1: 'That assumes that no current passes through the battery.'

  - stem: >-
      The two meshes shown share a current source I~s~ = {I}. If E = {E},
      R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}, what current flows downward in
      R~2~?
    figure: supermesh
    cases:
      610: { I: 2 A, E: 36 V, R1: 6 Ω, R2: 10 Ω, R3: 4 Ω }
      611: { I: 3 A, E: 48 V, R1: 8 Ω, R2: 12 Ω, R3: 5 Ω }
      612: { I: 1.5 A, E: 24 V, R1: 5 Ω, R2: 7 Ω, R3: 3 Ω }
    work:
      I1: (E - I * R2) / (R1 + R2) | A
      answer: I1 + I | A
    explain: |
      Write KVL around the outer loop, avoiding the current source: E = I~1~R~1~ + I~2~R~2~, with I~2~ = I~1~ + I~s~.
      I~1~ = (E − I~s~R~2~) / (R~1~ + R~2~) = ({E} − {I} × {R2}) / ({R1} + {R2}) = {I1}
      I~2~ = I~1~ + I~s~ = {I1} + {I} = {answer}
      R~3~ changes only the voltage across the current source.
    wrong:
      (E - I * R1) / (R1 + R2): 'That writes I~1~ − I~2~ = I~s~, as if the source pointed down.'
      E / (R1 + R2): 'That gives both meshes the same current and ignores the current source.'
      I1: 'That is the left mesh current, which flows in R~1~.'

  - stem: >-
      The loop shown contains a voltage-controlled voltage source with k = {k}.
      If E = {E}, R~1~ = {R1} and R~2~ = {R2}, what is V~x~?
    figure: dependent-loop
    cases:
      613: { k: 2, E: 24 V, R1: 3 Ω, R2: 11 Ω }
      614: { k: 3, E: 60 V, R1: 4 Ω, R2: 24 Ω }
      615: { k: 1.5, E: 36 V, R1: 6 Ω, R2: 15 Ω }
    work:
      I: E / ((1 + k) * R1 + R2) | A
      answer: I * R1 | V
    explain: |
      Write KVL with the dependent source, E = IR~1~ + IR~2~ + k·V~x~, then substitute V~x~ = IR~1~.
      I = E / ((1 + k)R~1~ + R~2~) = {E} / ((1 + {k}) × {R1} + {R2}) = {I}
      V~x~ = IR~1~ = {I} × {R1} = {answer}
    wrong:
      E * R1 / ((1 - k) * R1 + R2): 'That has the dependent source aiding E, although it opposes E.'
      E * R1 / (R1 + R2): 'That sets the dependent source to zero.'
      E * R1 / (k * R1 + R2): 'That counts the dependent source but leaves out the drop across R~1~ itself.'

  - stem: >-
      The circuit shown contains a current-controlled current source with β =
      {b}. If E = {E}, R~1~ = {R1} and R~2~ = {R2}, what is the voltage across
      the open terminals a and b?
    figure: dependent-node
    cases:
      616: { b: 3, E: 12 V, R1: 40 Ω, R2: 5 Ω }
      617: { b: 4, E: 24 V, R1: 100 Ω, R2: 12 Ω }
      618: { b: 2, E: 18 V, R1: 60 Ω, R2: 10 Ω }
    work:
      Ix: E / (R1 + (1 + b) * R2) | A
      answer: (1 + b) * Ix * R2 | V
    explain: |
      By KCL, R~2~ carries I~x~ + βI~x~, so KVL gives E = I~x~R~1~ + (1 + β)I~x~R~2~.
      I~x~ = E / (R~1~ + (1 + β)R~2~) = {E} / ({R1} + (1 + {b}) × {R2}) = {Ix}
      V~ab~ = (1 + β)I~x~R~2~ = (1 + {b}) × {Ix} × {R2} = {answer}
    wrong:
      E * b * R2 / (R1 + b * R2): 'That gives R~2~ the current βI~x~ and forgets I~x~ itself.'
      E * R2 / (R1 + R2): 'That ignores the dependent source and uses a plain voltage divider.'
      (1 + b) * E / R1 * R2: 'That takes I~x~ as E/R~1~, but R~1~ has only E − V~ab~ across it.'

  - stem: >-
      In the bridged-T network shown, E = {E}, R~1~ = R~2~ = {R}, R~3~ = {R3},
      R~4~ = {R4} and R~5~ = {R5}. What is the voltage of node b?
    figure: bridged-tee
    cases:
      619: { E: 24 V, R: 10 Ω, R3: 20 Ω, R4: 40 Ω, R5: 10 Ω }
      620: { E: 36 V, R: 5 Ω, R3: 10 Ω, R4: 25 Ω, R5: 8 Ω }
      621: { E: 60 V, R: 4 Ω, R3: 10 Ω, R4: 20 Ω, R5: 5 Ω }
    work:
      G: 1 / R | S
      Ga: 2 * G + 1 / R3 | S
      Gb: G + 1 / R4 + 1 / R5 | S
      answer: E * (Ga / R4 + G^2) / (Ga * Gb - G^2) | V
    explain: |
      The source fixes one node, leaving two equations: G~a~V~a~ − GV~b~ = GE and −GV~a~ + G~b~V~b~ = E/R~4~.
      G = 1/R~1~ = 1/R~2~ = 1 / {R} = {G}
      G~a~ = 2G + 1/R~3~ = 2 × {G} + 1 / {R3} = {Ga}
      G~b~ = G + 1/R~4~ + 1/R~5~ = {G} + 1 / {R4} + 1 / {R5} = {Gb}
      V~b~ = E(G~a~/R~4~ + G²) / (G~a~G~b~ − G²) = {E} × ({Ga} / {R4} + {G}²) / ({Ga} × {Gb} − {G}²) = {answer}
    wrong:
      E * G^2 / (Ga * (G + 1 / R5) - G^2): 'That leaves out R~4~, which also feeds node b.'
      E * R5 / (R4 + R5): 'That treats R~4~ and R~5~ as a plain divider, ignoring the current in R~2~.'
      E * G^2 / (Ga * Gb - G^2): 'That drops the term E/R~4~, as if R~4~ ran from b to ground.'

  - stem: >-
      Two adjacent meshes share a {R} resistor. Both mesh currents are assumed
      clockwise, and the equations give I~1~ = {I1} and I~2~ = {I2}. What power
      does the shared resistor dissipate?
    cases:
      622: { R: 6 Ω, I1: 3 A, I2: -2 A }
      623: { R: 10 Ω, I1: 2.5 A, I2: -1 A }
      624: { R: 12 Ω, I1: 4 A, I2: 1.5 A }
    work:
      I: I1 - I2 | A
      answer: I^2 * R | W
    explain: |
      Two clockwise mesh currents cross their shared branch in opposite directions, so they subtract, signs included.
      I = I~1~ − I~2~ = {I1} − {I2} = {I}
      P = I²R = {I}² × {R} = {answer}
    wrong:
      (I1 + I2)^2 * R: 'That takes the branch current as I~1~ + I~2~ instead of I~1~ − I~2~.'
      (I1^2 + I2^2) * R: 'That adds a separate power for each mesh current, but the currents must be combined first.'
      I1^2 * R: 'That uses I~1~ alone, although the resistor lies in both meshes.'

  - id: 625
    stem: >-
      A circuit is solved by nodal analysis, then solved again with a different
      reference node that was not at zero volts before. How do the two solutions
      compare?
    answer: 'Node voltages all shift equally; branch currents are unchanged'
    explain: |
      The reference only sets the level from which potentials are measured.
      A branch current depends on the difference between two node voltages, which a common shift leaves alone.
    wrong:
      'Node voltages all reverse sign; branch currents are reversed': 'Moving the reference subtracts a constant and does not reverse any source.'
      'Node voltages are unchanged; branch currents are unchanged': 'The new reference node must now read zero, so the node voltages do change.'
      'Node voltages all scale equally; branch currents scale too': 'Scaling follows from changing the sources, not the reference.'

  - id: 626
    stem: >-
      The nodal equations of a DC circuit are written correctly in the standard
      form GV = I, one KCL equation per node. The matrix G is not symmetric.
      What in the circuit explains this?
    answer: 'A dependent source'
    explain: |
      A resistor between two nodes adds the same term to both of their equations, which keeps G symmetric.
      A controlled source can make the current at one node depend on the voltage of another, with no matching reverse term.
    wrong:
      'An unbalanced bridge': 'Any network of resistors gives a symmetric matrix, balanced or not.'
      'An independent current source': 'Its value goes in the column I and does not enter G.'
      'A resistor to the reference node': 'That adds to one diagonal entry, which cannot spoil the symmetry.'

  - id: 627
    stem: >-
      A linear network cannot be drawn on a flat page without some branches
      crossing, however it is rearranged. Which method cannot be applied to it
      in its usual form?
    answer: 'Mesh analysis'
    explain: |
      Meshes are the windows of a circuit drawn flat with no crossings, so they exist only in planar networks.
      A nonplanar network is solved with node voltages or with general loop currents.
    wrong:
      'Nodal analysis': 'Node equations depend on the connections, not on how they are drawn.'
      'Superposition': 'Superposition needs linearity, and this network is linear.'
      'Thévenin reduction': 'A Thévenin equivalent does not depend on the network being planar.'
