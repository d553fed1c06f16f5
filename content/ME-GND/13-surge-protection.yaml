skill: Surge protection
problems:
  - id: 1301
    stem: >-
      A surge protective device (SPD) with metal-oxide varistors is connected from
      line to ground in a panel. What does it do when a surge arrives?
    answer: 'Its resistance falls, and it diverts the surge current'
    explain: |
      At normal voltage a varistor is almost an open circuit.
      Above its clamping level it conducts heavily, which holds down the voltage on the loads. Then it recovers.
    wrong:
      'Its resistance rises, and it blocks the surge current': 'It is in parallel with the loads, so it cannot block anything.'
      'Its contacts open, and it disconnects the loads': 'A surge is over in microseconds, long before contacts could move.'
      'Its coil pulls in, and it trips the main breaker': 'An SPD works without cutting off the supply.'

  - id: 1302
    stem: >-
      A surge protective device comes with leads much longer than you need to
      reach its breaker. What should you do with the extra length?
    answer: 'Cut it off, and run the leads straight'
    explain: |
      Surge current rises so fast that even a short wire drops a large voltage in its inductance.
      That drop reaches the loads, so the leads must be short and free of needless bends.
    wrong:
      'Coil it neatly, and tie it beside the device': 'A coil adds even more inductance than the straight wire.'
      'Run it around the gutter with square bends': 'It looks neat, but the length and the bends raise the surge voltage.'
      'Use it to mount the device farther away': 'The device protects best when it is close to the bus.'
    source: 'Based on NEC Article 242'

  - stem: >-
      During a surge, the protective device shown holds {Vp} across its own
      terminals. Lead a is {a} long, and lead b is {b} long. Assume that the leads
      drop {k} at the same instant. What is the voltage from the line bus to the
      ground bar?
    figure: spd-leads
    cases:
      1303: { Vp: 1200 V, a: 0.35 m, b: 0.55 m, k: 800 V/m }
      1304: { Vp: 900 V, a: 0.25 m, b: 0.45 m, k: 1000 V/m }
      1305: { Vp: 1500 V, a: 0.4 m, b: 0.7 m, k: 600 V/m }
    work:
      L: a + b | m
      Vl: k * L | V
      answer: Vp + Vl | V
    explain: |
      The surge current passes through both leads and the device in series, so their voltages add.
      Lead length = a + b = {a} + {b} = {L}
      V~leads~ = {k} × {L} = {Vl}
      V~bus~ = V~SPD~ + V~leads~ = {Vp} + {Vl} = {answer}
    wrong:
      Vp + k * a: 'That counts lead a, but the same current also flows in lead b.'
      Vp: 'That is the voltage at the device. The bus also gets the drop in the leads.'
      Vp - Vl: 'That subtracts the drop in the leads, but the bus is on their supply side.'

  - id: 1306
    stem: >-
      A surge protective device will be connected on the supply side of the
      service disconnect. Which type is made for that place?
    answer: 'Type 1'
    explain: |
      Ahead of the service disconnect, no breaker of the building protects the device.
      It must be a type that is tested for use there.
    wrong:
      'Type 2': 'That type is for the load side of the service overcurrent device.'
      'Type 3': 'That type is for the point of use, on a branch circuit.'
      'Type 4': 'That is a component, which a manufacturer builds into equipment.'
    source: 'Based on NEC Article 242'

  - id: 1307
    stem: >-
      Surge protective devices will go from each line to neutral on a solidly
      grounded 400/230 V system. The supply can run 10% high. Which is the lowest
      maximum continuous operating voltage (MCOV) that is suitable?
    answer: '275 V'
    explain: |
      A device must not conduct at the highest normal voltage across its own terminals.
      Here that is 1.10 × 230 V = 253 V, so take the first rating above it.
    wrong:
      '150 V': 'The device would conduct on the normal 230 V and burn out.'
      '230 V': 'That leaves no room for a supply that runs 10% high.'
      '440 V': 'That is based on the line-to-line voltage, which these devices do not get.'

  - id: 1308
    stem: >-
      A shop on a 400/230 V supply has a surge protective device in its main panel.
      Each event below can raise the voltage on its appliances. Against which one
      should the owner NOT expect the device to protect them?
    answer: 'The service neutral breaks at the pole'
    explain: |
      A surge device can absorb a very large current, but only for a tiny fraction of a second.
      A broken neutral leaves a lasting overvoltage on the more lightly loaded phases.
      That either stays below the clamping level or burns the device out. It calls for an overvoltage relay.
    wrong:
      'Lightning strikes near the utility line': 'That makes a brief surge, which is what the device is made for.'
      'A large motor nearby is switched off': 'Switching surges are brief, so the device can clamp them.'
      'A fast fuse cuts off a short circuit': 'The sudden cut makes a brief surge, which the device can clamp.'
