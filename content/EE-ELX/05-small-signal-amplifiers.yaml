skill: Small-signal amplifiers
problems:
  - stem: >-
      The stage shown is biased at I~E~ = {IE}, with R~C~ = {RC}, R~L~ = {RL},
      R~E1~ = {Ra} and R~E2~ = {Rb}. Take the thermal voltage as {VT}, β as
      large and the capacitors as signal shorts. What is the magnitude of
      v~o~/v~i~?
    figure: common-emitter
    const: { VT: 26 mV }
    cases:
      501: { IE: 1.2 mA, RC: 4.7 kΩ, RL: 10 kΩ, Ra: 100 Ω, Rb: 680 Ω }
      502: { IE: 2.5 mA, RC: 2.2 kΩ, RL: 3.3 kΩ, Ra: 39 Ω, Rb: 330 Ω }
      503: { IE: 0.8 mA, RC: 6.8 kΩ, RL: 12 kΩ, Ra: 180 Ω, Rb: 910 Ω }
    work:
      rE: VT / IE | Ω | 5sf
      rk: parallel(RC, RL) | kΩ | 5sf
      rc: rk | Ω | 5sf
      answer: rc / (rE + Ra)
    explain: |
      The gain is the AC resistance at the collector divided by the unbypassed resistance in the emitter.
      r~e~ = V~T~ / I~E~ = {VT} / {IE} = {rE}
      r~c~ = R~C~R~L~ / (R~C~ + R~L~) = {RC} × {RL} / ({RC} + {RL}) = {rk} = {rc}
      |A~v~| = r~c~ / (r~e~ + R~E1~) = {rc} / ({rE} + {Ra}) = {answer}
    wrong:
      RC / (rE + Ra): 'That is the gain with no load connected.'
      rc / (rE + Ra + Rb): 'That includes R~E2~, which its capacitor shorts for signals.'
      rc / rE: 'That treats R~E1~ as bypassed too, but the capacitor is across R~E2~ alone.'

  - stem: >-
      An emitter follower has β = {b}, an emitter resistor of {RE} and an
      AC-coupled load of {RL}. One {RB} resistor from the supply biases its
      base. Neglecting r~e~, what midband input resistance does the signal
      source see?
    cases:
      504: { b: 120, RE: 3.3 kΩ, RL: 1.5 kΩ, RB: 390 kΩ }
      505: { b: 90, RE: 2.7 kΩ, RL: 1.2 kΩ, RB: 220 kΩ }
      506: { b: 150, RE: 1.8 kΩ, RL: 4.7 kΩ, RB: 240 kΩ }
    work:
      r: parallel(RE, RL) | kΩ | 6sf
      Z: (b + 1) * r | kΩ | 5sf
      answer: parallel(RB, Z) | kΩ
    explain: |
      The AC load on the emitter appears β + 1 times larger at the base, and the bias resistor shunts it.
      r = R~E~R~L~ / (R~E~ + R~L~) = {RE} × {RL} / ({RE} + {RL}) = {r}
      R~base~ = (β + 1)r = ({b} + 1) × {r} = {Z}
      R~in~ = R~B~R~base~ / (R~B~ + R~base~) = {RB} × {Z} / ({RB} + {Z}) = {answer}
    wrong:
      Z: 'That looks into the base alone and leaves out the bias resistor.'
      parallel(RB, (b + 1) * RE): 'That leaves out the load, which is in parallel with the emitter resistor for signals.'
      (b + 1) * RE: 'That reflects the emitter resistor alone, leaving out both the load and the bias resistor.'

  - stem: >-
      Two identical stages are cascaded. Each has a no-load voltage gain of
      {A}, an input resistance of {Ri} and an output resistance of {Ro}. The
      second feeds a {RL} load. What is the voltage gain from the first input
      to the load?
    cases:
      507: { A: 30, Ri: 4.7 kΩ, Ro: 2.2 kΩ, RL: 3.3 kΩ }
      508: { A: 25, Ri: 6.8 kΩ, Ro: 1.5 kΩ, RL: 2.2 kΩ }
      509: { A: 40, Ri: 2.7 kΩ, Ro: 3.9 kΩ, RL: 10 kΩ }
    work:
      A1: A * Ri / (Ro + Ri) | 5sf
      A2: A * RL / (Ro + RL) | 5sf
      answer: A1 * A2 | 0dp
    explain: |
      Each output resistance forms a divider with whatever follows it, and the loaded gains multiply.
      A~1~ = AR~i~ / (R~o~ + R~i~) = {A} × {Ri} / ({Ro} + {Ri}) = {A1}
      A~2~ = AR~L~ / (R~o~ + R~L~) = {A} × {RL} / ({Ro} + {RL}) = {A2}
      A~v~ = A~1~A~2~ = {A1} × {A2} = {answer}
    wrong:
      A * A: 'That multiplies the no-load gains and ignores all loading.'
      A * A2: 'That ignores the loading of the first stage by the second.'
      A1 * A: 'That ignores the loading of the second stage by the {RL} load.'

  - stem: >-
      A common-source stage with a gate-to-drain gain of −{A} has C~gs~ = {Cs}
      and C~gd~ = {Cd}. The total resistance seen from its gate is {R}. By the
      Miller approximation, what is the upper cutoff frequency of its input
      circuit?
    cases:
      510: { A: 12, Cs: 8 pF, Cd: 2.5 pF, R: 47 kΩ }
      511: { A: 18, Cs: 30 pF, Cd: 5 pF, R: 10 kΩ }
      512: { A: 9, Cs: 12 pF, Cd: 3 pF, R: 22 kΩ }
    work:
      C: Cs + (1 + A) * Cd | pF
      F: C | F
      Ro: R | Ω
      f: 1 / (2 * pi * Ro * F) | Hz | 6sf
      answer: f | kHz
    explain: |
      The drain swings opposite to the gate, so C~gd~ draws the current of a capacitor 1 + |A| times its size.
      C~in~ = C~gs~ + (1 + |A|)C~gd~ = {Cs} + (1 + {A}) × {Cd} = {C} = {F}
      R = {R} = {Ro}
      f~H~ = 1 / (2πRC~in~) = 1 / (2π × {Ro} × {F}) = {f} = {answer}
    wrong:
      1 / (2 * pi * R * (Cs + Cd)): 'That adds the two capacitances with no Miller multiplication.'
      1 / (2 * pi * R * (Cd + (1 + A) * Cs)): 'That multiplies C~gs~, but it is C~gd~ that bridges input and output.'
      1 / (2 * pi * R * (1 + A) * Cd): 'That uses the Miller capacitance alone and leaves out C~gs~.'

  - id: 513
    stem: >-
      A one-transistor RF stage must present a low input resistance to a
      coaxial cable and give a large voltage gain without inverting the signal.
      Which connection suits it?
    answer: 'Common base'
    explain: |
      A signal fed into the emitter meets a resistance of about r~e~, a few tens of ohms.
      Almost the same current leaves the collector through a much larger load, giving an in-phase voltage gain.
    wrong:
      'Common emitter': 'It has voltage gain, but it inverts and its input resistance is about β times higher.'
      'Common collector': 'It has a high input resistance and a voltage gain just under one.'
      'Common source': 'It inverts, and its gate has a very high input resistance.'

  - id: 514
    stem: >-
      An RC-coupled audio amplifier has its full gain at 1 kHz and at 15 kHz,
      but is 10 dB down at 50 Hz. Which change improves its response at 50 Hz?
    answer: 'Larger coupling and bypass capacitors'
    explain: |
      At low frequency the coupling capacitors drop part of the signal, and the bypass capacitors stop shorting the emitter resistors.
      Each corner lies at 1 / (2πRC), so more capacitance moves it lower.
    wrong:
      'Transistors with less junction capacitance': 'Junction capacitance limits the high end of the band.'
      'Shorter wiring between the stages': 'Stray wiring capacitance matters at high frequencies.'
      'Lower input resistance in each stage': 'A smaller R raises the corner of each coupling capacitor and loses more bass.'

  - id: 515
    stem: >-
      The shared emitter resistor of a differential pair is replaced by a
      constant-current source that carries the same current. What is the main
      improvement?
    answer: 'The common-mode gain falls'
    explain: |
      A signal common to both bases can move the collectors only by changing the total emitter current.
      A current source holds that total fixed, so common-mode rejection improves.
    wrong:
      'The differential gain rises': 'That depends on the bias current and the collector loads, which are unchanged.'
      'The output resistance falls': 'That is set mainly by the collector resistors.'
      'The bandwidth widens': 'The emitter node is a virtual ground for differential signals, whatever feeds it.'
