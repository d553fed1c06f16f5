skill: Welders, pools and special places
problems:
  - stem: >-
      A transformer arc welder has a rated primary current of {I} and a duty
      cycle of {d}. Assume that its supply wires must carry the primary current
      times the square root of the duty cycle. What is their minimum ampacity?
    cases:
      1101: { I: 47 A, d: 60% }
      1102: { I: 63 A, d: 40% }
      1103: { I: 38 A, d: 30% }
    work:
      x: d
      m: sqrt(x) | 4dp
      answer: m * I | A | 1dp
    explain: |
      The wires cool between welds, so they may be rated below the primary current.
      Duty cycle = {d} = {x}
      Multiplier = √{x} = {m}
      Ampacity = multiplier × I = {m} × {I} = {answer}
    wrong:
      d * I: 'That multiplies by the duty cycle without taking its square root.'
      1.25 * m * I: 'That adds the 25% for a continuous load, which a welder is not.'
      I / m: 'That divides by the multiplier, as if it were a derating factor.'

  - stem: >-
      A transformer arc welder has a rated primary current of {I} and a rated
      welding output of {O}. Its supply wires are rated for the full primary
      current. What is the calculated maximum for its overcurrent device, before
      a standard size is chosen?
    const: { k: 200% }
    cases:
      1104: { I: 44 A, O: 200 A }
      1105: { I: 56 A, O: 250 A }
      1106: { I: 72 A, O: 300 A }
    work:
      answer: k * I | A
    explain: |
      The device may be up to {k} of the primary current, so that striking an arc does not trip it.
      The output current flows in the welding cables and plays no part.
      Limit = {k} × primary current = {k} × {I} = {answer}
    wrong:
      2.5 * I: 'That uses 250%, the figure for a motor breaker.'
      3 * I: 'That uses 300%, the figure for an ordinary motor fuse.'
      k * O: 'That uses the welding output instead of the primary current.'
    source: 'PEC 2017, Article 6.30'

  - stem: >-
      Four arc welders on one feeder have effective currents of {A}, {B}, {C} and
      {D}. Assume that the two largest count in full, the third largest at {f3}
      and the smallest at {f4}. What is the minimum ampacity of the feeder?
    const: { f3: 85%, f4: 70% }
    cases:
      1107: { A: 22 A, B: 34 A, C: 45 A, D: 58 A }
      1108: { A: 18 A, B: 26 A, C: 41 A, D: 52 A }
      1109: { A: 27 A, B: 38 A, C: 55 A, D: 73 A }
    work:
      answer: D + C + f3 * B + f4 * A | A
    explain: |
      Welders seldom all hold an arc at once, so the smaller ones count at less than their full current.
      Ampacity = two largest + {f3} × third + {f4} × smallest = {D} + {C} + {f3} × {B} + {f4} × {A} = {answer}
    wrong:
      A + B + f3 * C + f4 * D: 'That applies the factors in the order listed, which reduces the two largest welders.'
      A + B + C + D: 'That counts all four welders in full.'
      1.25 * D + A + B + C: 'That uses the rule for motors: 125% of the largest plus the rest.'

  - stem: >-
      To size the wires of a spot welder you need its duty cycle. It makes {n}
      welds an hour on a {f} supply, and each weld lasts {c} cycles. What is the
      duty cycle?
    const: { f: 60 Hz, H: 3600 s }
    cases:
      1110: { n: 450, c: 12 }
      1111: { n: 720, c: 18 }
      1112: { n: 540, c: 15 }
    work:
      t: c / f | s
      T: n * t | s
      answer: T / H | %
    explain: |
      The duty cycle is the share of the time in which current flows.
      Time for one weld = cycles ÷ frequency = {c} ÷ {f} = {t}
      Welding time in an hour = {n} × {t} = {T}
      Duty cycle = {T} ÷ {H} × 100% = {answer}
    wrong:
      bare(c / f * 100): 'That is the share of one second that a weld takes, as if there were a weld every second.'
      bare(n / H * 100): 'That counts each weld as one full second.'
      T / (H - T): 'That divides by the resting time instead of the whole hour.'

  - id: 1113
    stem: >-
      A welder clamps his work lead to a nearby electrical conduit instead of to
      the grounded machine frame that he is welding. What is the main danger to
      the wiring?
    answer: 'Welding current can burn the grounding wires'
    explain: |
      The welding current must get back to the clamp, and it now does so through conduit and equipment grounding wires.
      They are not sized for a lasting current of hundreds of amperes. Clamp the lead to the work, near the weld.
    wrong:
      'Welding voltage can puncture the wire insulation': 'Welding voltage is far below the rating of building wire.'
      'Welding current can overload the neutral of the welder': 'The welding circuit is isolated from the supply wires of the welder.'
      'Welding voltage can add to the voltage at the outlets': 'The welding circuit is not in series with the supply.'

  - id: 1114
    stem: >-
      The ladders, reinforcing steel and pump motor of a swimming pool are joined
      by a solid copper wire. What is the purpose of this wire?
    answer: 'To keep all these parts at the same voltage'
    explain: |
      A few volts between two things that a wet swimmer touches can stop the muscles from working.
      Bonding removes that difference. The pump still needs its own equipment grounding wire.
    wrong:
      'To carry fault current back to the pump breaker': 'That is the job of the equipment grounding wire of the circuit.'
      'To serve as the grounding electrode of the house': 'The house has its own electrode, and pool steel is not used as one.'
      'To lead a lightning strike away from the water': 'Bonding is not lightning protection. Swimmers must leave the pool in a storm.'

  - id: 1115
    stem: 'Which supply is suitable for the 12 V underwater lights of a swimming pool?'
    answer: 'A pool-rated transformer with separate windings'
    explain: |
      A low voltage is not enough by itself. A fault must not be able to bring the 230 V supply to the lights.
      A pool transformer has isolated windings, with a grounded barrier or double insulation between them.
    wrong:
      'An autotransformer in a weatherproof enclosure': 'Its one winding joins the lights directly to the 230 V supply.'
      'A wall dimmer that is turned down to 12 V': 'A dimmer does not isolate, and it passes the full voltage if it fails.'
      'A dropping resistor in a sealed metal box': 'If the lamp burns out, the full 230 V appears at its holder.'

  - id: 1116
    stem: >-
      A wet-niche pool light comes with a long cord. Why is the spare cord coiled
      inside the niche instead of being cut off?
    answer: 'So the light can be lifted to the deck for service'
    explain: |
      A wet-niche light is a sealed unit that sits in a flooded shell in the pool wall.
      With the circuit locked out and tested dead, it is raised and opened in the dry, without draining the pool.
    wrong:
      'So the coil can limit the current during a fault': 'A few turns of cord do almost nothing to limit current.'
      'So the cord can be spliced inside the niche later': 'The niche is full of water, and the cord must have no splice there.'
      'So the coil can keep water out of the conduit': 'A coil seals nothing. The conduit normally holds water up to the pool level.'

  - id: 1117
    stem: >-
      Swimmers feel a tingle when they touch the ladder of a pool. It goes on even
      with the main breaker of the house open. The house has no other power source.
      What is the likely cause?
    answer: 'Stray voltage from outside, with poor pool bonding'
    explain: |
      Current in the utility neutral and in the earth can raise one part of a pool above another.
      Opening the main does not remove it. Close the pool, repair the bonding and call the utility.
    wrong:
      'A ground fault in the winding of the pool pump motor': 'With the main open, the pump has no supply to leak.'
      'Water leaking into the housing of an underwater light': 'With the main open, the light circuit is dead.'
      'Static charge made by water moving through the filter': 'The pump has stopped, and static charge does not build up on wet parts.'

  - id: 1118
    stem: >-
      An operating room has an isolated power system with a line isolation
      monitor. One line of a device faults to ground during surgery. What should
      happen?
    answer: 'An alarm sounds, and the power stays on'
    explain: |
      Neither line of an isolated system is grounded, so a first fault draws very little current.
      Life-support equipment keeps running, and the monitor warns the staff to remove the faulty device.
    wrong:
      'An alarm sounds, and the breaker trips': 'A first fault draws far too little current to trip a breaker.'
      'No alarm sounds, and the power stays on': 'The monitor is there to report this fault before a second one occurs.'
      'No alarm sounds, and the breaker trips': 'That is how an ordinary grounded circuit behaves.'

  - id: 1119
    stem: 'Why are the lights and fan of an elevator car fed by a circuit separate from that of the drive motor?'
    answer: 'So they stay on when the motor supply is opened'
    explain: |
      The motor supply may trip, or be opened for repair, while people are in the car.
      Passengers and mechanics still need light and air, so the car circuit has its own disconnect.
    wrong:
      'So they can keep the brake released during an outage': 'The brake must set when power fails, and it is not on the lighting circuit.'
      'So they do not lower the power factor of the motor': 'A small lighting load does not change the power factor of the motor.'
      'So they can be wired without any overcurrent device': 'The car circuit needs overcurrent protection like any other.'

  - id: 1120
    stem: >-
      An electric sign on a pole is turned on by a photocell. The sign is off at noon,
      when you come to replace its power supply. What makes it safe to work on?
    answer: 'Lock its disconnect open, then test for voltage'
    explain: |
      A photocell or timer is a control. It can close at any moment, and it may open just one line.
      A sign therefore has a disconnect that opens all its ungrounded wires.
    wrong:
      'Shine a lamp on its photocell, then test for voltage': 'The sign becomes live again if the lamp moves or fails.'
      'Unplug its photocell, then test for voltage': 'The supply still reaches the photocell socket, and nothing is locked out.'
      'Tape its wall switch off, then test for voltage': 'Tape is not a lock, and a wall switch may leave one line connected.'

  - id: 1121
    stem: >-
      Receptacles at hospital beds are wired in metal conduit, with an insulated
      copper grounding wire inside as well. Why are both used?
    answer: 'One path still grounds the equipment if the other fails'
    explain: |
      A patient connected to medical equipment can be harmed by a very small leakage current.
      The conduit and the wire are two separate grounding paths, so one loose joint does not remove the ground.
    wrong:
      'One path carries load current and the other fault current': 'Neither path may carry load current.'
      'One path is for normal power and one for emergency': 'Both paths serve the receptacle, whichever source feeds it.'
      'The two paths let the circuit use a larger breaker': 'The breaker is sized for the circuit wires, not for the grounding paths.'

  - id: 1122
    stem: >-
      Workers on a wet construction site plug hand tools into temporary
      receptacles. Which device best protects a worker who grabs a cord with a
      bare live wire?
    answer: 'A ground-fault circuit interrupter'
    explain: |
      A deadly current through the body is far too small to trip a breaker or blow a fuse.
      A GFCI senses a few milliamperes leaking to ground and cuts the power at once.
    wrong:
      'An arc-fault circuit interrupter': 'It is made to prevent fires from arcing, not to protect against shock.'
      'A fast current-limiting fuse': 'It is fast on a short circuit but ignores the small current of a shock.'
      'A surge protective device': 'It limits voltage spikes and does nothing at the normal voltage.'
