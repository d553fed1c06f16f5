skill: Momentum and water hammer
problems:
  - stem: >-
      A water jet {d} in diameter, moving at {v}, strikes a single smooth vane
      that moves in the same direction at {u}. Relative to the vane, the jet is
      turned through {th}. With ρ = {rho}, what force acts on the vane along its
      motion?
    const: { rho: 1000 kg/m³ }
    cases:
      801: { d: 0.050 m, v: 32 m/s, u: 12 m/s, th: 150° }
      802: { d: 0.040 m, v: 45 m/s, u: 14 m/s, th: 135° }
      803: { d: 0.075 m, v: 26 m/s, u: 8 m/s, th: 160° }
    work:
      vr: v - u | m/s
      m: rho * pi * d^2 / 4 * vr | kg/s | 6sf
      answer: m * vr * (1 - cos(th)) | N | 0dp
    explain: |
      For a single moving vane, the relative velocity sets both the mass that arrives and its change of velocity.
      v~r~ = v − u = {v} − {u} = {vr}
      Mass flow = ρπd²v~r~ / 4 = {rho} × π × {d}² × {vr} / 4 = {m}
      F = mass flow × v~r~(1 − cos θ) = {m} × {vr} × (1 − cos {th}) = {answer}
    wrong:
      m * v * (1 - cos(th)): 'That uses the whole nozzle flow, which a wheel of many vanes catches but a single vane does not.'
      rho * pi * d^2 / 4 * v^2 * (1 - cos(th)): 'That is the force on a vane held still.'
      m * vr: 'That is the force on a flat plate, which turns the jet through 90°.'

  - stem: >-
      A level 90° bend with a uniform bore of {D} carries {Q} of water at {p}
      gauge. With ρ = {rho} and no losses, what resultant horizontal force does
      the water exert on the bend?
    const: { rho: 1000 kg/m³ }
    cases:
      804: { D: 0.60 m, Q: 1.2 m³/s, p: 110 kPa }
      805: { D: 0.45 m, Q: 0.62 m³/s, p: 85 kPa }
      806: { D: 0.75 m, Q: 2.1 m³/s, p: 120 kPa }
    work:
      pp: p | Pa
      A: pi * D^2 / 4 | m² | 5sf
      v: Q / A | m/s | 5sf
      FN: pp * A + rho * Q * v | N | 0dp
      Fx: FN | kN | 5sf
      answer: sqrt(2) * Fx | kN | 1dp
    explain: |
      Pressure and momentum flow push on the bend along each of its two legs, which are at right angles.
      A = πD² / 4 = π × {D}² / 4 = {A}
      v = Q / A = {Q} / {A} = {v}
      F~x~ = F~y~ = pA + ρQv = {pp} × {A} + {rho} × {Q} × {v} = {FN} = {Fx}
      F = √2 × F~x~ = √2 × {Fx} = {answer}
    wrong:
      sqrt(2) * rho * Q * v: 'That counts the change of momentum but not the pressure forces.'
      sqrt(2) * p * A: 'That counts the pressure forces but not the change of momentum.'
      Fx: 'That is the component along one leg, not the resultant.'

  - stem: >-
      A jet boat moves at {u} through still water of {rho}. It takes in {Q} at
      the bow and ejects it astern as a jet {d} in diameter. What is the net
      thrust?
    const: { rho: 1000 kg/m³ }
    cases:
      807: { u: 8 m/s, Q: 0.18 m³/s, d: 0.10 m }
      808: { u: 9 m/s, Q: 0.27 m³/s, d: 0.12 m }
      809: { u: 6 m/s, Q: 0.11 m³/s, d: 0.08 m }
    work:
      vj: 4 * Q / (pi * d^2) | m/s | 6sf
      answer: rho * Q * (vj - u) | N | 0dp
    explain: |
      Seen from the boat, water arrives at the boat speed u and leaves at the jet speed. Thrust is the mass flow times that gain.
      v~jet~ = 4Q / (πd²) = 4 × {Q} / (π × {d}²) = {vj}
      F = ρQ(v~jet~ − u) = {rho} × {Q} × ({vj} − {u}) = {answer}
    wrong:
      rho * Q * vj: 'That is the thrust with the boat tied up, when the water brings no momentum in.'
      rho * Q * (vj + u): 'That adds the speeds, but relative to the boat both streams move astern.'
      rho * Q * u: 'That is the momentum flow entering at the bow, not the gain in it.'

  - stem: >-
      Water flows at {v1} in a long, rigid pipe, with {p0} gauge at the valve.
      The valve partly closes in an instant, cutting the velocity to {v2}. Water
      has ρ = {rho} and a bulk modulus of {K}. To what gauge pressure does the
      water at the valve jump?
    const: { rho: 1000 kg/m³, K: 2.2e9 Pa }
    cases:
      810: { v1: 2.4 m/s, v2: 0.9 m/s, p0: 0.65 MPa }
      811: { v1: 1.8 m/s, v2: 0.5 m/s, p0: 0.42 MPa }
      812: { v1: 3.1 m/s, v2: 1.2 m/s, p0: 0.88 MPa }
    work:
      c: sqrt(K / rho) | m/s | 5sf
      dpa: rho * c * (v1 - v2) | Pa | 5sf
      dp: dpa | MPa | 5sf
      answer: p0 + dp | MPa | 2dp
    explain: |
      A sudden loss of velocity adds ρcΔv to the existing pressure, where c is the speed of the pressure wave.
      c = √(K / ρ) = √({K} / {rho}) = {c}
      Δp = ρc(v~1~ − v~2~) = {rho} × {c} × ({v1} − {v2}) = {dpa} = {dp}
      p = p~0~ + Δp = {p0} + {dp} = {answer}
    wrong:
      dp: 'That is the rise alone, without the pressure already in the pipe.'
      p0 + rho * c * v1: 'That stops the flow completely, but the valve closes only partly.'
      p0 + rho * c * v2: 'That uses the remaining velocity instead of the change in velocity.'

  - id: 813
    stem: >-
      A pipe of length L runs from a reservoir to a valve, and pressure waves
      travel in it at speed c. Why does closing the valve over a time much
      longer than 2L/c reduce the water hammer?
    answer: 'Relief waves return from the reservoir during closure'
    explain: |
      A pressure wave reflects from the reservoir with its sign reversed and is back at the valve after 2L/c.
      If the valve is still closing then, the reflections cancel part of the rise.
    wrong:
      'The pressure waves travel more slowly along the pipe': 'Wave speed depends on the water and the pipe wall, not on the valve.'
      'Friction absorbs each wave before it reaches the reservoir': 'Friction takes many round trips to damp the waves.'
      'The moving column of water has less momentum to give up': 'The same momentum is lost, over a longer time.'

  - id: 814
    stem: >-
      A steel water line is replaced by a more flexible plastic line with the
      same bore and flow. After an instant valve closure, how do the pressure
      wave and the pressure surge compare with before?
    answer: 'A slower wave and a smaller surge'
    explain: |
      A wall that stretches makes room for water, lowering the effective bulk modulus and so the wave speed c.
      The surge ρcΔv falls in the same proportion.
    wrong:
      'A slower wave and a larger surge': 'The surge is proportional to the wave speed, so the two fall together.'
      'A faster wave and a smaller surge': 'The wave is fastest in a perfectly rigid pipe.'
      'A faster wave and a larger surge': 'That is the result of a stiffer wall, not a more flexible one.'

  - id: 815
    stem: >-
      The momentum equation gives the greatest force when a bucket turns a jet
      through 180°. Why do Pelton buckets turn it through about 165° instead?
    answer: 'So the spent water clears the next bucket'
    explain: |
      Fully reversed water would strike the back of the following bucket and brake the wheel.
      Force varies as 1 − cos θ, so throwing the water slightly sideways costs under 2%.
    wrong:
      'So the two halves cancel the axial thrust': 'The symmetry of the split bucket does that at any angle.'
      'So the water leaves with no velocity': 'The smaller angle leaves the water with some sideways velocity.'
      'So the pressure drops across the bucket': 'An impulse wheel works at atmospheric pressure throughout.'
