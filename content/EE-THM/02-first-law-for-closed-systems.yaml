skill: First law for closed systems
problems:
  - stem: >-
      A small heater inside a cylinder of gas draws {I} at {V} for {t}.
      Meanwhile the gas loses {Q} of heat through the wall and does {W} of work
      on the piston. By how much does its internal energy rise?
    cases:
      201: { I: 2.5 A, V: 24 V, t: 5 min, Q: 2.7 kJ, W: 4.4 kJ }
      202: { I: 0.6 A, V: 230 V, t: 4 min, Q: 4.8 kJ, W: 8.1 kJ }
      203: { I: 3.5 A, V: 48 V, t: 3 min, Q: 9.2 kJ, W: 6.0 kJ }
    work:
      ts: t | s
      EJ: V * I * ts | J
      E: EJ | kJ
      answer: E - Q - W | kJ
    explain: |
      The internal energy rises by the energy that enters less the energy that leaves as heat and as work.
      t = {t} = {ts}
      E~in~ = VIt = {V} × {I} × {ts} = {EJ} = {E}
      ΔU = E~in~ − Q~out~ − W~out~ = {E} − {Q} − {W} = {answer}
    wrong:
      E - Q + W: 'That adds the piston work, but work done by the gas takes energy out of it.'
      E + Q - W: 'That counts the heat as a gain, but it is lost through the wall.'
      E - Q: 'That leaves out the work done on the piston.'

  - stem: >-
      Going from state 1 to state 2 along path A, as shown, a gas absorbs {QA}
      of heat and does {WA} of work. It returns along path B while {WB} of work
      is done on it. What net heat does it reject along B?
    figure: two-paths
    cases:
      204: { QA: 150 kJ, WA: 55 kJ, WB: 32 kJ }
      205: { QA: 84 kJ, WA: 30 kJ, WB: 19 kJ }
      206: { QA: 260 kJ, WA: 95 kJ, WB: 58 kJ }
    work:
      dU: QA - WA | kJ
      answer: dU + WB | kJ
    explain: |
      Internal energy is a property, so the gas must give up along B all that it gained along A.
      U~2~ − U~1~ = Q~A~ − W~A~ = {QA} − {WA} = {dU}
      The work put in along B must leave as heat too.
      Q~out~ = (U~2~ − U~1~) + W~in~ = {dU} + {WB} = {answer}
    wrong:
      dU - WB: 'That treats the work along B as done by the gas instead of on it.'
      QA: 'That takes the heat to be the same on both paths, but heat depends on the path.'
      QA + WA + WB: 'That takes the gain in internal energy along A as Q + W, though the gas does that work.'

  - stem: >-
      A gas is heated behind a spring-loaded piston. Its absolute pressure rises
      linearly with volume, from {p1} at {V1} to {p2} at {V2}, and its internal
      energy rises by {dU}. How much heat is added?
    cases:
      207: { p1: 150 kPa, V1: 0.04 m³, p2: 400 kPa, V2: 0.09 m³, dU: 75 kJ }
      208: { p1: 200 kPa, V1: 0.05 m³, p2: 500 kPa, V2: 0.12 m³, dU: 125 kJ }
      209: { p1: 120 kPa, V1: 0.10 m³, p2: 320 kPa, V2: 0.25 m³, dU: 170 kJ }
    work:
      pm: (p1 + p2) / 2 | kPa
      W: pm * (V2 - V1) | kJ
      answer: dU + W | kJ
    explain: |
      Boundary work is the area under the p–V line, here a trapezoid, and 1 kPa·m³ is 1 kJ.
      p~mean~ = (p~1~ + p~2~) / 2 = ({p1} + {p2}) / 2 = {pm}
      W = p~mean~(V~2~ − V~1~) = {pm} × ({V2} − {V1}) = {W}
      Q = ΔU + W = {dU} + {W} = {answer}
    wrong:
      dU - W: 'That subtracts the work, but the heat must supply both the work and the rise in internal energy.'
      dU + p2 * (V2 - V1): 'That takes the final pressure as acting through the whole expansion.'
      dU + p1 * (V2 - V1): 'That holds the pressure at its first value and so misses the extra work on the spring.'

  - stem: >-
      A gas goes around the triangular cycle 1–2–3–1 shown. The absolute
      pressures are p~1~ = {p1} and p~2~ = {p2}, and the volumes are
      V~1~ = {V1} and V~3~ = {V3}. What net heat does the gas receive in one
      cycle?
    figure: triangle-cycle
    cases:
      210: { p1: 120 kPa, p2: 620 kPa, V1: 0.02 m³, V3: 0.07 m³ }
      211: { p1: 150 kPa, p2: 850 kPa, V1: 0.04 m³, V3: 0.10 m³ }
      212: { p1: 110 kPa, p2: 470 kPa, V1: 0.05 m³, V3: 0.14 m³ }
    work:
      dp: p2 - p1 | kPa
      dV: V3 - V1 | m³
      answer: dp * dV / 2 | kJ
    explain: |
      Over a cycle ΔU is zero, so the net heat equals the net work, which is the area enclosed on the p–V diagram.
      Δp = p~2~ − p~1~ = {p2} − {p1} = {dp}
      ΔV = V~3~ − V~1~ = {V3} − {V1} = {dV}
      Q~net~ = Δp ΔV / 2 = {dp} × {dV} / 2 = {answer}
    wrong:
      (p1 + p2) / 2 * dV: 'That is the work of expansion 2–3, before the work of compression 3–1 is subtracted.'
      dp * dV: 'That is the area of a rectangle; the triangle encloses half of it.'
      p1 * dV: 'That is the work done on the gas in compression 3–1 alone.'

  - id: 213
    stem: >-
      A refrigerator is left running with its door open in a sealed, perfectly
      insulated room. It is supplied from outside. What happens to the average
      temperature of the room over many hours?
    answer: 'It rises, since electrical energy keeps entering'
    explain: |
      Take the whole room as the system: electrical work crosses its boundary and no heat leaves.
      The condenser returns all the heat that the evaporator absorbs, plus the work of the compressor.
    wrong:
      'It falls, since the evaporator keeps absorbing heat': 'The condenser puts that heat back into the same room.'
      'It holds steady, since the two coils cancel each other': 'The condenser gives out more than the evaporator takes in, by the work input.'
      'It holds steady, since no heat passes through the walls': 'Energy still enters as electrical work through the supply wires.'

  - id: 214
    stem: >-
      A partition divides a rigid, insulated tank. One side holds an ideal gas
      and the other is evacuated. The partition breaks and the gas fills the
      tank. What work does the gas do, and how does its final temperature compare with
      the first?
    answer: 'No work; the same temperature'
    explain: |
      Nothing resists a free expansion, so no work is done, and the insulation passes no heat.
      The internal energy is therefore unchanged, and that of an ideal gas depends on temperature alone.
    wrong:
      'No work; a lower temperature': 'With no work and no heat, the internal energy and so the temperature cannot fall.'
      'Positive work; a lower temperature': 'That is an adiabatic expansion against a piston; a vacuum offers nothing to push.'
      'Positive work; the same temperature': 'That is an isothermal expansion against a piston, which needs heat from outside.'

  - id: 215
    stem: >-
      A fluid is heated slowly in a cylinder under a free, frictionless piston
      of fixed weight. The only work is that of moving the piston. The heat
      added equals the change in which quantity of the fluid?
    answer: 'Its enthalpy'
    explain: |
      A free piston of fixed weight keeps the pressure constant, so W = pΔV.
      Then Q = ΔU + pΔV = Δ(U + pV), and U + pV is the enthalpy H.
    wrong:
      'Its internal energy': 'That holds at constant volume; here part of the heat goes to lifting the piston.'
      'Its entropy': 'Along a reversible path, the change in entropy is the sum of dQ / T, not the heat itself.'
      'Its product pV': 'That change is the work alone and leaves out the rise in internal energy.'
