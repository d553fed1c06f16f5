skill: Pumps and fans
problems:
  - stem: >-
      A pump lifts {Q} of water, weighing {w}, between two open tanks whose
      levels differ by {z}. The piping loses {hf} of head. The pump is {ep}
      efficient and its motor {em}. What power does the motor draw from the
      line?
    const: { w: 9.81 kN/m³ }
    cases:
      1301: { Q: 45 L/s, z: 38 m, hf: 6.5 m, ep: 74%, em: 92% }
      1302: { Q: 12 L/s, z: 26 m, hf: 7.2 m, ep: 65%, em: 88% }
      1303: { Q: 110 L/s, z: 47 m, hf: 9.0 m, ep: 81%, em: 94% }
    work:
      Qm: Q | m³/s
      H: z + hf | m
      Pw: w * Qm * H | kW | 5sf
      answer: Pw / (ep * em) | kW | 1dp
    explain: |
      The pump must supply the lift plus the piping loss, and the line must also supply the losses of the pump and the motor.
      H = lift + loss = {z} + {hf} = {H}
      P~water~ = γQH = {w} × {Qm} × {H} = {Pw}
      P~in~ = P~water~ / (η~p~η~m~) = {Pw} / ({ep} × {em}) = {answer}
    wrong:
      Pw / ep: 'That is the shaft power, before the losses of the motor.'
      w * Qm * z / (ep * em): 'That leaves out the head lost in the piping.'
      Pw * ep * em: 'That multiplies by the efficiencies instead of dividing by them.'

  - stem: >-
      A fan takes {P} at its shaft while developing {p1} across a fixed duct
      system. A drive slows it until it develops {p2}. By the fan laws, what
      shaft power does it now take?
    cases:
      1304: { P: 30 kW, p1: 1300 Pa, p2: 800 Pa }
      1305: { P: 55 kW, p1: 2100 Pa, p2: 1500 Pa }
      1306: { P: 18 kW, p1: 950 Pa, p2: 550 Pa }
    work:
      k: sqrt(p2 / p1) | 5sf
      answer: P * k^3 | kW | 1dp
    explain: |
      Flow varies as the speed, pressure as its square and power as its cube.
      n~2~ / n~1~ = √(p~2~ / p~1~) = √({p2} / {p1}) = {k}
      P~2~ = P~1~(n~2~ / n~1~)³ = {P} × {k}³ = {answer}
    wrong:
      P * p2 / p1: 'That scales the power with the pressure alone, although the flow also falls.'
      P * (p2 / p1)^3: 'That cubes the pressure ratio instead of the speed ratio.'
      P * k: 'That makes power proportional to speed, as for a constant-torque load.'

  - stem: >-
      A pump needs a net positive suction head of {N}. It draws water weighing
      {w}, with a vapor pressure of {pv}, from an open sump where the barometer
      reads {pa}. The suction line loses {hf}. With no safety margin, how high
      above the water can the pump be set?
    cases:
      1307: { N: 3.5 m, w: 9.73 kN/m³, pv: 7.4 kPa, pa: 101 kPa, hf: 1.3 m }
      1308: { N: 2.8 m, w: 9.69 kN/m³, pv: 12.3 kPa, pa: 98 kPa, hf: 0.8 m }
      1309: { N: 4.2 m, w: 9.77 kN/m³, pv: 4.2 kPa, pa: 86 kPa, hf: 1.1 m }
    work:
      h: (pa - pv) / w | m | 5sf
      answer: h - hf - N | m | 2dp
    explain: |
      The head of the atmosphere above vapor pressure must cover the lift, the suction loss and the NPSH that the pump needs.
      h = (p~atm~ − p~v~) / γ = ({pa} − {pv}) / {w} = {h}
      Lift = h − loss − NPSH = {h} − {hf} − {N} = {answer}
    wrong:
      pa / w - hf - N: 'That leaves out the vapor pressure of the water.'
      h - N: 'That leaves out the loss in the suction line.'
      h - hf: 'That leaves no suction head above vapor pressure for the pump itself.'

  - stem: >-
      Each of two identical pumps has the curve H = {H0} − {a}q², where q is its
      own flow. They run in parallel on a system that needs H = {Hs} + {k}Q².
      Heads are in meters and flows in m³/s. What is the total flow Q?
    cases:
      1310: { H0: 60, a: 800, Hs: 25, k: 300 }
      1311: { H0: 45, a: 1200, Hs: 18, k: 500 }
      1312: { H0: 80, a: 360, Hs: 42, k: 110 }
    work:
      a2: a / 4
      answer: bare(sqrt((H0 - Hs) / (a2 + k))) | m³/s | 3dp
    explain: |
      Pumps in parallel develop the same head and share the flow. They settle where their joint curve meets the system curve.
      With q = Q / 2: H = {H0} − {a}(Q / 2)² = {H0} − {a2}Q²
      {H0} − {a2}Q² = {Hs} + {k}Q²
      Q = √(({H0} − {Hs}) / ({a2} + {k})) = {answer}
    wrong:
      bare(2 * sqrt((H0 - Hs) / (a + k))): 'That doubles the flow of one pump running alone, ignoring the extra friction in the system.'
      bare(sqrt((H0 - Hs) / (a + k))): 'That is the flow with one pump running.'
      bare(sqrt((H0 - Hs) / (a / 2 + k))): 'That takes (Q/2)² as Q²/2 instead of Q²/4.'

  - stem: >-
      A single-suction pump with {z} identical stages runs at {n}. At best
      efficiency it delivers {Q} against a total head of {H}. What is the
      specific speed of each impeller, based on rpm, m³/s and meters?
    cases:
      1313: { z: 3, n: 1750 rpm, Q: 0.085 m³/s, H: 126 m }
      1314: { z: 5, n: 3500 rpm, Q: 0.030 m³/s, H: 240 m }
      1315: { z: 4, n: 1770 rpm, Q: 0.14 m³/s, H: 152 m }
    work:
      h: H / z | m
      answer: bare(n * sqrt(Q) / h^0.75) | 1dp
    explain: |
      The stages are in series, so each passes the whole flow and develops an equal share of the head.
      H~stage~ = H / stages = {H} / {z} = {h}
      N~s~ = n√Q / H~stage~^0.75^ = {n} × √({Q}) / {h}^0.75^ = {answer}
    wrong:
      bare(n * sqrt(Q) / H^0.75): 'That uses the head of the whole pump instead of the head of one stage.'
      bare(n * sqrt(Q / z) / h^0.75): 'That divides the flow among the stages as well as the head.'
      bare(n * sqrt(Q) / h^1.25): 'That uses the exponent 5/4, which belongs to the power-based formula for turbines.'

  - stem: >-
      On test, a pump takes {P} at its shaft and delivers {Q} of water weighing
      {w}. The suction gauge shows a vacuum of {ps}. The discharge gauge, {z}
      higher on a pipe of the same bore, shows {pd}. What is the efficiency of
      the pump?
    const: { w: 9.81 kN/m³ }
    cases:
      1316: { P: 15 kW, Q: 0.042 m³/s, ps: 32 kPa, z: 1.2 m, pd: 235 kPa }
      1317: { P: 7.2 kW, Q: 0.025 m³/s, ps: 26 kPa, z: 0.9 m, pd: 170 kPa }
      1318: { P: 34 kW, Q: 0.080 m³/s, ps: 41 kPa, z: 1.5 m, pd: 290 kPa }
    work:
      dp: pd + ps + w * z | kPa | 5sf
      Pw: Q * dp | kW | 5sf
      answer: Pw / P | % | 1dp
    explain: |
      With equal bores the velocity heads cancel. The pump raises the water from below atmospheric pressure, so the vacuum adds.
      γH = p~discharge~ + vacuum + γz = {pd} + {ps} + {w} × {z} = {dp}
      P~water~ = QγH = {Q} × {dp} = {Pw}
      η = P~water~ / P~shaft~ = {Pw} / {P} = {answer}
    wrong:
      Q * (pd - ps + w * z) / P: 'That subtracts the suction reading as if it were above atmospheric pressure.'
      Q * (pd + ps) / P: 'That leaves out the difference in height between the gauges.'
      Q * pd / P: 'That uses the discharge gauge alone.'

  - id: 1319
    stem: >-
      A radial-flow centrifugal pump is driven by an induction motor. Its
      discharge valve is partly closed. What happens to the pressure at the pump
      outlet, ahead of the valve, and to the motor current?
    answer: 'The pressure rises and the current falls'
    explain: |
      Throttling moves the operating point back along the pump curve, to less flow and more head.
      A radial impeller takes less power at lower flow, which is why such pumps are often started with the valve closed.
    wrong:
      'The pressure rises and the current rises': 'That is how an axial-flow or positive-displacement pump responds.'
      'The pressure falls and the current falls': 'Pressure falls beyond the valve, but the pump itself develops more head.'
      'The pressure falls and the current rises': 'That happens when the valve is opened wider.'

  - id: 1320
    stem: >-
      A centrifugal pump set 3 m above its sump is started with its casing full
      of air. It reaches full speed but draws up no water. Why?
    answer: 'Its head, in meters of air, is a tiny pressure'
    explain: |
      An impeller develops about the same head in any fluid, but the pressure is ρgH.
      Air is about 800 times lighter than water, so the suction lifts water a few centimeters. The pump must be primed.
    wrong:
      'Its impeller cannot give any velocity to air': 'It throws the air out at about the same speed as it would water.'
      'Its lift is more than the atmosphere can support': 'The atmosphere can support about 10 m of cold water.'
      'Its suction falls below the vapor pressure of water': 'With air in the casing, the suction hardly falls below atmospheric pressure.'

  - id: 1321
    stem: >-
      A motor-driven gear pump supplies lubricating oil, and its relief valve
      has stuck shut. What will the pump do if its discharge line becomes
      blocked?
    answer: 'Build pressure until something stalls or bursts'
    explain: |
      A positive-displacement pump moves nearly the same volume each turn, whatever the pressure.
      Oil hardly compresses, so with no way out the pressure climbs almost at once.
    wrong:
      'Churn the oil at a modest shutoff pressure': 'That is a centrifugal pump, whose head is limited by its impeller speed.'
      'Lose its load and let the driving motor overspeed': 'The torque rises with the pressure, so the motor is loaded more heavily.'
      'Cavitate at the inlet and lose its prime': 'That comes from low pressure at the inlet, as when the suction strainer clogs.'

  - id: 1322
    stem: >-
      A flood-control station must lift 6 m³/s of water through a head of just
      3 m. Which type of pump suits this duty best?
    answer: 'Axial-flow propeller'
    explain: |
      A very large flow at a low head means a high specific speed.
      As specific speed rises, the most efficient impeller changes from radial to mixed flow to axial.
    wrong:
      'Radial-flow volute': 'A radial impeller has a low specific speed, suited to more head and less flow.'
      'Multistage diffuser': 'Stages are added to reach high heads, as in boiler feed service.'
      'Reciprocating plunger': 'That suits small flows at very high pressure.'

  - id: 1323
    stem: >-
      A centrifugal pump drawing hot water from an open tank rattles as if it
      were pumping gravel, and its impeller is pitted near the eye. Which change
      helps?
    answer: 'Raising the water level in the tank'
    explain: |
      The noise and pitting come from vapor bubbles that form at the eye and then collapse.
      The cure for this cavitation is more suction head above vapor pressure, or a pump that needs less.
    wrong:
      'Throttling the suction valve': 'The added loss lowers the pressure at the eye still further.'
      'Opening the discharge valve wider': 'More flow raises both the suction loss and the suction head that the pump needs.'
      'Running the pump at a higher speed': 'A faster impeller needs more suction head, not less.'
