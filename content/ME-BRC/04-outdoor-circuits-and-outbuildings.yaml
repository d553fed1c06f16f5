skill: Outdoor circuits and outbuildings
problems:
  - id: 401
    stem: >-
      A feeder from a breaker in a house supplies a detached workshop 30 m away.
      The workshop has ten branch circuits. What means of disconnection does the
      workshop need?
    answer: 'A main disconnect where the feeder enters it'
    explain: |
      Each building needs its own readily accessible disconnect, outside or just inside the point of entry.
      In a fire or an accident, a person there must be able to cut all power quickly.
    wrong:
      'The feeder breaker in the house, with a lock': 'The house may be shut, and it is too far away in an emergency.'
      'Its ten branch breakers, all grouped in one panel': 'Ten handles are too many to serve as the disconnect of a building.'
      'A main disconnect in any one of its rooms': 'Live feeder wires would run on through the building to reach it.'
    source: 'Based on NEC Article 225'

  - id: 402
    stem: >-
      A detached garage needs four ordinary 230 V circuits for its lights and
      receptacles. Its power will come from the panel of the house. How should
      it be supplied?
    answer: 'By one feeder to a panel in the garage'
    explain: |
      A second building is normally supplied by just one feeder or one branch circuit.
      Then nobody can turn off one supply and be caught by another that is still live.
    wrong:
      'By four branch circuits in one conduit': 'Sharing a conduit does not make four circuits one supply.'
      'By four branch circuits in separate conduits': 'The garage would still have four supplies instead of one.'
      'By two feeders, one at each end of it': 'Ordinary lights and receptacles do not justify two supplies in different places.'
    source: 'Based on NEC Article 225'

  - id: 403
    stem: >-
      A string of festoon lights will hang from a messenger wire across the yard
      of a restaurant. Each of these supports feels firm. To which one may the
      messenger be anchored?
    answer: 'An eyebolt set in a concrete column'
    explain: |
      A messenger is anchored to the structure, through a strain insulator.
      Fire escapes, downspouts and plumbing are ruled out. They are not built for the pull, and people touch them.
    wrong:
      'The steel railing of a fire escape': 'A fault could make the escape route live, and the wire could block it.'
      'A clamp on a steel downspout': 'A downspout can pull loose, and could carry a fault down to where people stand.'
      'A grounded steel water pipe': 'Plumbing may not hold a messenger, whether it is grounded or not.'
    source: 'Based on NEC Article 225'

  - id: 404
    stem: >-
      You are splicing pendant lampholders onto a pair of outdoor wires. Why must
      the two splices of each lampholder be staggered along the run?
    answer: 'So they cannot touch if their tape fails'
    explain: |
      Sun and rain break down the covering of outdoor splices, and wind swings the wires together.
      Two splices that are not side by side cannot meet and cause a short circuit.
    wrong:
      'So each lamp gets the same voltage': 'Moving a splice a short way makes no real change in voltage.'
      'So the two wires carry equal currents': 'The two wires of a circuit carry the same current wherever the splices are.'
      'So the lamps do not disturb nearby radios': 'The position of a sound splice has no effect on radio noise.'
    source: 'Based on NEC Article 225'

  - id: 405
    stem: >-
      A yard light will go on a private pole with a transformer and open live
      wires. These cannot be locked off, and no special guards or clearances are
      provided for changing the lamp. Where should the light be?
    answer: 'Below the wires and the transformer'
    explain: |
      Lamps are changed often, and not always by a lineman.
      With the light below everything that is live, the worker does not have to climb or reach past live parts.
    wrong:
      'Above the wires and the transformer': 'That lights a wider area, but the worker must climb past live parts.'
      'Between the wires and the transformer': 'The worker would have live parts both above and below him.'
      'Level with the wires, on the far side': 'The worker would be beside the live wires while changing the lamp.'
    source: 'Based on NEC Article 225'

  - id: 406
    stem: >-
      A feeder conduit runs along an outside wall, open to the rain. Its fittings
      and wires are all rated for wet locations. What else is required of this
      run?
    answer: 'It must be arranged so that water drains out'
    explain: |
      Even with raintight fittings, damp air gets in and condenses when the conduit cools.
      Trapped water corrodes the conduit and can run into equipment, so it needs a way out.
    wrong:
      'It must be made airtight at every joint': 'A conduit breathes as it warms and cools, so water still collects inside.'
      'It must slope down into the indoor panel': 'That leads any water straight to the live parts.'
      'It must have a low bend to trap water': 'A trap with no drain keeps the wires standing in water.'
    source: 'Based on NEC Article 225'

  - id: 407
    stem: >-
      An overhead feeder passes above a flat concrete roof. The tenants use this
      roof every day as a deck for drying clothes. Which clearance applies to the
      wires there?
    answer: 'The one for people on foot, measured from the deck'
    explain: |
      The ordinary roof clearance assumes that people seldom go up there.
      A roof that is in regular use is treated like the ground, and the height is taken from the surface where people stand.
    wrong:
      'The one for people on foot, measured from the ground': 'The wires could meet that height and still be within reach from the deck.'
      'The one for ordinary roofs, measured from the deck': 'That smaller clearance is for roofs with no regular foot traffic.'
      'The one for ordinary roofs, measured from the ground': 'The deck needs the clearance for people, taken from where they stand.'
    source: 'Based on NEC Article 225'
