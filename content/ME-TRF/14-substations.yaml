skill: Substations
problems:
  - id: 1401
    stem: >-
      In the one-line diagram shown, device X is connected from the incoming
      line to ground, beside the transformer. How does it behave?
    figure: small-substation
    answer: 'It conducts during a voltage surge, then blocks again'
    explain: |
      X is a surge (lightning) arrester. At normal voltage it is almost an open circuit.
      A surge makes it conduct to ground, which limits the voltage on the transformer. It works best close by, with short leads.
    wrong:
      'It melts during an overload, then stays open': 'That is the fuse, which is in series with the line.'
      'It carries the unbalanced load current to ground': 'Unbalanced current returns on the neutral, and X carries no load.'
      'It draws a leading current to raise the power factor': 'That is a capacitor, which is drawn as two plates.'

  - id: 1402
    stem: >-
      The feeder shown is ready to return to service. The crew is clear, and
      the grounds and locks are off. Breaker B and the plain disconnect switches
      S~1~ and S~2~ are open. In what order do you close them?
    figure: breaker-and-disconnects
    answer: 'S~1~, then S~2~, then B'
    explain: |
      A plain disconnect switch moves slowly and cannot control an arc, so it must move while no current can flow.
      The breaker closes last, because it is built to pick up load or even a fault. For a shutdown, it opens first.
    wrong:
      'S~1~, then B, then S~2~': 'That makes S~2~ pick up the load.'
      'B, then S~1~, then S~2~': 'With the breaker already closed, the last switch completes the circuit.'
      'S~2~, then B, then S~1~': 'That makes S~1~ pick up the load.'

  - id: 1403
    stem: >-
      A substation has AC power for its lights and fans. Why are the trip coils
      of its breakers fed from a battery instead?
    answer: 'The AC voltage can collapse during a fault'
    explain: |
      A short circuit pulls the station voltage down at the very moment when a breaker must trip.
      A battery does not depend on the power system. If it is dead, the relays cannot open the breakers.
    wrong:
      'An AC coil cannot pull a trip latch': 'AC coils pull well, as they do in contactors, as long as they have voltage.'
      'The DC helps to put out the arc in the breaker': 'The trip coil releases a latch and plays no part in the arc.'
      'The coils draw current all day and would hum': 'A trip coil is energized for just a moment.'

  - id: 1404
    stem: >-
      A drawout breaker in metal-clad switchgear is racked to its TEST position.
      What is the state of its connections?
    answer: 'Power contacts apart; control circuit connected'
    explain: |
      In the test position, the breaker is pulled clear of the busbars but keeps its control power.
      You can close and trip it to prove the controls without energizing the feeder. The busbars behind the shutters are still live.
    wrong:
      'Power contacts engaged; control circuit connected': 'That is the connected, or service, position.'
      'Power contacts apart; control circuit cut off': 'That is the disconnected position, where it cannot be operated electrically.'
      'Power contacts engaged; control circuit cut off': 'That could leave a feeder live while its relays are unable to trip the breaker.'

  - id: 1405
    stem: >-
      A double-ended substation has two transformers, two secondary main
      breakers and a tie breaker between their buses. Each of the three breakers
      needs a key to close, but there are just two keys. What does this prevent?
    answer: 'Running the two transformers in parallel'
    explain: |
      A key stays trapped while its breaker is closed, so one main must be opened before the tie can close.
      With all three closed, both transformers would feed a fault, and the current could exceed the rating of the switchgear.
    wrong:
      'Feeding both buses from one transformer': 'That takes one main and the tie, which two keys allow.'
      'Running each transformer on its own bus': 'That takes the two mains, and it is the normal way to run.'
      'Opening both main breakers at one time': 'The keys limit how many breakers are closed, not how many are open.'

  - id: 1406
    stem: >-
      You are terminating a shielded 15 kV cable at a substation. Why must a
      stress cone or stress-control tube be fitted where the shield is cut back?
    answer: 'To spread out the electric field at the edge of the shield'
    explain: |
      Along the cable, the grounded shield keeps the electric field even. Where the shield ends, the field crowds at its edge.
      Without stress control, small discharges eat into the insulation there until it fails.
    wrong:
      'To take the weight of the cable off the terminal lug': 'The stress meant here is electrical; clamps carry the weight.'
      'To carry fault current from the shield to the ground bus': 'A separate ground braid does that.'
      'To keep the cable from bending too sharply near the lug': 'The cone controls the electric field, and it is no bend support.'

  - id: 1407
    stem: >-
      A high-voltage capacitor bank has just been switched off, isolated and
      locked out. What must be done before anyone touches its terminals?
    answer: 'Wait, test for voltage, then short and ground it'
    explain: |
      Capacitors hold a charge after the supply is removed. Built-in resistors drain it in about five minutes, but they can fail open.
      Wait the time on the nameplate. The trapped charge is DC, so test with a high-voltage tester that responds to DC.
      Then short and ground each unit, using a hot stick.
    wrong:
      'Short and ground it at once, then test for voltage': 'Shorting a fully charged bank makes a violent arc.'
      'Wait five minutes, then rely on its discharge resistors': 'A broken resistor leaves a unit fully charged, with no outward sign.'
      'Confirm zero current with a clamp meter on each lead': 'An isolated capacitor carries no current even when it is fully charged.'
