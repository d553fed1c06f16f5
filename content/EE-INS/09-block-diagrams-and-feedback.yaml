skill: Block diagrams and feedback
problems:
  - stem: >-
      The blocks in the diagram are pure gains: G~1~ = {G1}, G~2~ = {G2}, H~1~ =
      {H1} and H~2~ = {H2}. What is C/R?
    figure: nested-loops
    cases:
      901: { G1: 4, G2: 6, H1: 0.25, H2: 0.2 }
      902: { G1: 7, G2: 8, H1: 0.5, H2: 0.1 }
      903: { G1: 5, G2: 12, H1: 0.25, H2: 0.4 }
    work:
      Gi: G2 / (1 + G2 * H1)
      G: G1 * Gi
      answer: G / (1 + G * H2)
    explain: |
      Reduce the inner loop first. Each negative feedback loop becomes G/(1 + GH).
      G~inner~ = G~2~ / (1 + G~2~H~1~) = {G2} / (1 + {G2} × {H1}) = {Gi}
      G = G~1~G~inner~ = {G1} × {Gi} = {G}
      C/R = G / (1 + GH~2~) = {G} / (1 + {G} × {H2}) = {answer}
    wrong:
      G1 * G2 / (1 + G1 * G2 * (H1 + H2)): 'That closes H~1~ around both blocks, although it encloses G~2~ alone.'
      G / (1 + G): 'That closes the outer loop with unity feedback, leaving out H~2~.'
      (G1 + Gi) / (1 + (G1 + Gi) * H2): 'That adds the blocks in cascade instead of multiplying them.'

  - stem: >-
      In the signal-flow graph shown, a = {a}, b = {b}, c = {c}, f = {f} and g =
      {g}. Unmarked branches have unity gain. What is the overall gain C/R?
    figure: signal-flow
    cases:
      904: { a: 4, b: 3, c: 5, f: 0.6, g: 0.3 }
      905: { a: 6, b: 2, c: 7, f: 0.4, g: 0.5 }
      906: { a: 8, b: 5, c: 3, f: 0.4, g: 0.9 }
    work:
      P: a * b * c
      L1: a * f
      L2: c * g
      D: 1 + L1 + L2 + L1 * L2
      answer: P / D
    explain: |
      By Mason's rule, Δ = 1 − (sum of loop gains) + (products of nontouching pairs). The loops −af and −cg share no node.
      Path P = abc = {a} × {b} × {c} = {P}
      af = {a} × {f} = {L1}, and cg = {c} × {g} = {L2}
      Δ = 1 + af + cg + (af)(cg) = 1 + {L1} + {L2} + {L1} × {L2} = {D}
      The path touches both loops, so C/R = P / Δ = {P} / {D} = {answer}
    wrong:
      P / (1 + L1 + L2): 'That leaves out the product of the two nontouching loops.'
      P / (D - 1): 'That leaves the leading 1 out of Δ.'
      P / (1 + L1 * L2): 'That keeps the product of the loops but leaves out the loops themselves.'

  - stem: >-
      Without feedback, full load lowers a generator's voltage by {d0}. A regulator
      feeds back {H} of the terminal voltage to an error amplifier, each output
      volt of which generates {Kg} volts. What amplifier gain cuts the drop to {d1}?
    cases:
      907: { d0: 30 V, d1: 2 V, H: 0.02, Kg: 8 }
      908: { d0: 48 V, d1: 3 V, H: 0.025, Kg: 12 }
      909: { d0: 36 V, d1: 4 V, H: 0.04, Kg: 5 }
    work:
      L: d0 / d1 - 1
      answer: L / (Kg * H)
    explain: |
      Negative feedback divides the effect of a disturbance by 1 + L, where the loop gain L = K~A~K~g~H.
      L = open-loop drop / closed-loop drop − 1 = {d0} / {d1} − 1 = {L}
      K~A~ = L / (K~g~H) = {L} / ({Kg} × {H}) = {answer}
    wrong:
      d0 / d1 / (Kg * H): 'That divides the disturbance by L instead of by 1 + L.'
      L: 'That is the gain of the whole loop, not of the amplifier.'
      L / H: 'That leaves the gain of the generator out of the loop.'

  - stem: >-
      A plant G(s) = {K}/({T}s + 1), with time in seconds, is placed in a negative
      feedback loop with H = {H}. What is the time constant of the closed loop?
    cases:
      910: { K: 25, T: 9, H: 0.2 }
      911: { K: 6, T: 8.4, H: 0.5 }
      912: { K: 15, T: 4.5, H: 0.1 }
    work:
      L: K * H
      answer: bare(T / (1 + L)) | s
    explain: |
      The closed loop is K/(Ts + 1 + KH), so feedback divides both the gain and the time constant by 1 + KH.
      KH = {K} × {H} = {L}
      τ = T / (1 + KH) = {T} / (1 + {L}) = {answer}
    wrong:
      bare(T / (1 + K)): 'That assumes unity feedback.'
      bare(T / L): 'That divides by KH instead of by 1 + KH.'
      bare(T): 'That is the open-loop time constant, but feedback moves the pole.'

  - id: 913
    stem: >-
      In a block diagram, a branch with gain H is taken off at the input of a block
      G. The takeoff point is moved to the output of G. What gain must the branch
      now have to deliver the same signal?
    answer: 'H/G'
    explain: |
      The branch used to carry H times the input X. It now starts from GX.
      Dividing by G undoes the block that the takeoff point has passed.
    wrong:
      'GH': 'That is the rule for moving a takeoff point from the output back to the input.'
      'G/H': 'That would deliver G²X/H instead of HX.'
      'H/(1 + GH)': 'That form comes from closing a loop, and no loop is being reduced.'

  - id: 914
    stem: >-
      A speed control has a loop gain of 99. Which of these changes the steady
      speed by about 2%?
    answer: 'A 2% change in the tachometer constant'
    explain: |
      With a large loop gain, G/(1 + GH) is nearly 1/H, so the sensor sets the accuracy.
      Changes in the forward path are divided by 1 + GH, here 100.
    wrong:
      'A 2% change in the error amplifier gain': 'That is in the forward path, so the speed changes by about 0.02%.'
      'A 2% change in the power converter gain': 'The loop corrects it, leaving about 0.02%.'
      'A 2% change in the field flux of the motor': 'That alters the gain of the motor, which the loop also corrects.'

  - id: 915
    stem: >-
      Which of these is a closed-loop control system?
    answer: 'A flatiron switched by a bimetal strip on its soleplate'
    explain: |
      A loop is closed when the controlled quantity itself is measured and used to correct the input.
      The strip senses the very temperature that the heater produces.
    wrong:
      'A street lamp switched by a photocell facing the sky': 'The cell senses daylight, not the light that the lamp produces.'
      'A traffic signal switched by a programmed digital timer': 'The timing takes no account of the traffic that results.'
      'A stepper motor positioned by counting its command pulses': 'Nothing measures the shaft, so a missed step goes uncorrected.'
