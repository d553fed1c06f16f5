skill: Fuses
problems:
  - id: 1101
    stem: >-
      A blown dual-element fuse is cut open. Its notched links are whole, but
      its spring-loaded solder joint has let go. The fuse clips are tight and
      clean. What should you look for in the circuit?
    answer: 'A load that stayed too high for a long time'
    explain: |
      A dual-element fuse has two parts in series. The notched links melt almost instantly on a heavy fault.
      The solder joint warms slowly, so it rides through a motor start but opens on a lasting overload.
    wrong:
      'A solid short circuit between two lines': 'That would have melted the notched links before the solder could warm up.'
      'A brief surge from a lightning strike': 'A surge is over far too soon to melt the solder.'
      'A transformer inrush of a few cycles': 'The solder joint is built to ride through brief inrush currents.'

  - id: 1102
    stem: >-
      A feeder has current-limiting fuses. What do they do to the current of a
      heavy short circuit?
    answer: 'They cut it off before it reaches its first peak'
    explain: |
      The link melts while the fault current is still rising, and the fuse clears in less than half a cycle.
      The equipment never feels the full peak, so heat and magnetic forces are much smaller.
    wrong:
      'They hold it steady at their ampere rating': 'A fuse does not regulate current; far more than its rating flows for an instant.'
      'They carry it for a few cycles, then open': 'By then the full peak has passed through the equipment.'
      'They reduce it, then reset when they are cool': 'Their links melt, and the fuses must be replaced.'

  - id: 1103
    stem: >-
      The body of a high-capacity cartridge fuse is cracked, and its sand has
      run out. It still shows continuity. Why must it be replaced?
    answer: 'It may not put out the arc of a fault'
    explain: |
      When the link melts, an arc carries on the current. The quartz sand absorbs its heat and fuses into an insulating glass.
      Without the sand the arc can keep burning and burst the fuse.
    wrong:
      'It may not melt until far above its rating': 'Sand draws heat from the link, so without it the link melts sooner, not later.'
      'It has lost part of its conducting path': 'The sand is an insulator; the link carries all the current.'
      'It can no longer show that it has blown': 'The sand is not there as an indicator.'

  - id: 1104
    stem: >-
      The fuses shown are fed by a healthy 230 V three-phase supply, with the
      load disconnected. A low-impedance tester reads 230 V from L1 to B, 0 V
      from L2 to C, and 230 V from L3 to A. What has blown?
    figure: three-fuse-test
    answer: 'Fuse F~3~ alone'
    explain: |
      Each test goes from the supply side of one line to the load side of another. It checks only the fuse above the load-side probe.
      Points A and B are live, so F~1~ and F~2~ are good. Point C is cut off from L3.
    wrong:
      'Fuse F~2~ alone': 'The probe on L2 is ahead of F~2~, and the 230 V at B proves that fuse good.'
      'Fuses F~2~ and F~3~': 'With F~2~ blown, the reading from L1 to B would also be zero.'
      'Fuses F~1~ and F~2~': 'Full voltage means a blown fuse only when you measure across that same fuse.'

  - id: 1105
    stem: >-
      The same fuse in a three-phase switch blows every few weeks. The three
      line currents are equal and well below its rating. One end cap of each
      blown fuse is discolored. What is the likely cause?
    answer: 'A weak or dirty fuse clip'
    explain: |
      A poor contact makes heat, which travels into the fuse and melts it at less than its rated current.
      Lock out the supply to the switch, test for voltage, and clean or replace the clip.
    wrong:
      'An overloaded motor': 'An overload would show in the line currents.'
      'A high supply voltage': 'A fuse is heated by current, and high voltage would not mark one cap.'
      'A low interrupting rating': 'That rating matters while a fault is being cleared, not at normal load.'

  - id: 1106
    stem: >-
      The graph shows the melting curve of a fuse. The dashed line shows the
      current of a motor from the moment it is switched on. What happens if this
      fuse is used for this motor?
    figure: fuse-and-motor-curves
    answer: 'It blows before the motor is up to speed'
    explain: |
      A fuse holds as long as the current and its duration stay below and to the left of its curve.
      Here the starting current lasts long enough to reach the curve. A time-delay fuse, whose curve passes above that corner, is needed.
    wrong:
      'It blows at the instant of switching on': 'At the shortest times the motor line is still to the left of the fuse curve.'
      'It blows after a long run at normal load': 'The running current, at the top of the graph, is to the left of the fuse curve.'
      'It holds through both starting and running': 'For that, the two lines must not cross anywhere.'

  - id: 1107
    stem: >-
      The SCRs of a heater controller were destroyed by a short circuit,
      although the general-purpose fuses cleared it. Which device is made to
      save the SCRs?
    answer: 'A high-speed fuse with a low I²t'
    explain: |
      An SCR has so little mass that a fault overheats it within milliseconds.
      I²t measures the heating that a fuse lets through. A semiconductor fuse is chosen with less I²t than the SCR can stand.
    wrong:
      'A time-delay fuse with a high I²t': 'A high I²t means that more fault energy reaches the SCRs.'
      'A Class 10 thermal overload relay': 'It takes far too long, and it cannot clear a short circuit.'
      'A surge arrester across the supply': 'It limits voltage spikes, not fault current.'

  - stem: >-
      A main fuse feeds three branches fused at {a}, {b} and {c}. The maker
      lists a selectivity ratio of {k} to 1 for these fuse types. What is the
      smallest main fuse that is sure to stay whole when any one branch fuse
      clears a fault?
    cases:
      1108: { a: 30 A, b: 100 A, c: 45 A, k: 2 }
      1109: { a: 60 A, b: 40 A, c: 150 A, k: 3 }
      1110: { a: 200 A, b: 40 A, c: 60 A, k: 2 }
    work:
      big: max(a, b, c) | A
      answer: k * big | A
    explain: |
      A branch fuse must clear before the main fuse melts. The largest branch fuse is the slowest, so the ratio is applied to it.
      Main = ratio × largest branch fuse = {k} × {big} = {answer}
    wrong:
      a + b + c: 'That adds the branch fuses, which is less than {k} times the largest one.'
      k * min(a, b, c): 'That applies the ratio to the smallest branch fuse.'
      big: 'A main equal to the largest branch fuse can blow together with it.'
