skill: Plan sheets and schedules
problems:
  - id: 1201
    stem: >-
      Electrical plans for a commercial building are being printed for the
      permit. Which of these is one of the standard sheet sizes in the PEC?
    answer: '600 mm × 900 mm'
    explain: |
      The standard sheets are 760 mm × 1,000 mm, 600 mm × 900 mm and 500 mm × 760 mm.
      Uniform sheets are easier for the permit office to check, bind and file.
    wrong:
      '594 mm × 841 mm': 'That is the ISO A1 sheet. It is close, but it is not one of the three PEC sizes.'
      '500 mm × 900 mm': 'That mixes two sizes. The 500 mm sheet is 760 mm long.'
      '760 mm × 900 mm': 'That mixes two sizes. The largest sheet is 760 mm × 1,000 mm.'
    source: 'PEC 2017, Article 1.3'

  - id: 1202
    stem: >-
      You need to see where the nearest utility pole stands, and where the
      service drop will cross the lot. Which part of the electrical plans shows
      this to scale?
    answer: 'The site plan'
    explain: |
      The site plan shows the lot from above, with the building, the streets and the utility pole.
      It lets you check the route of the service and its distance from nearby structures.
    wrong:
      'The riser diagram': 'That shows how the service and panels are connected, not where they are on the lot.'
      'The power layout': 'That shows the outlets and circuits inside the building.'
      'The one-line diagram': 'That shows the path of power and the ratings, with no true positions.'

  - id: 1204
    stem: >-
      A plan gives a written dimension of 2,400 mm from a wall to a floor outlet.
      Your scale rule reads about 2,350 mm on the print. No other drawing
      disagrees. Which distance do you use?
    answer: '2,400 mm, because written dimensions govern'
    explain: |
      A written dimension states what the designer intends.
      Paper stretches and copies shrink, so scale a print only where no dimension is given.
    wrong:
      '2,350 mm, because the drawing is to scale': 'A print can be slightly off its scale. The written figure does not change.'
      '2,375 mm, because the errors then average out': 'That mixes an exact figure with a rough one.'
      'Either one, because the difference is small': 'A floor outlet may have to meet a desk or a machine, and its position is stated.'

  - id: 1205
    stem: >-
      A newly issued sheet has the wavy outline and the numbered triangle shown.
      What do they tell you about the two outlets inside the outline?
    figure: wavy-outline
    answer: 'They were added or changed in revision 2'
    explain: |
      A cloud surrounds what has changed since the last issue of the sheet. The triangle gives the revision number.
      Read that entry in the revision list, and stop using the older prints.
    wrong:
      'They are to be connected to circuit 2': 'Circuit numbers are written at the home run or beside the outlets, with no cloud.'
      'They are to be left out until phase 2': 'Future work is usually drawn in broken lines and labeled as future.'
      'They are in a wet area called zone 2': 'The cloud marks a change in the drawing. It says nothing about water.'

  - id: 1206
    stem: >-
      Years after a building was finished, you must drill through one of its
      floor slabs. Some conduits were rerouted during construction. Which
      drawings should show where they really are?
    answer: 'The as-built drawings'
    explain: |
      As-built drawings record the work as it was actually installed, with every change made on site.
      They are the best guide to hidden runs, but still scan the slab before you drill.
    wrong:
      'The permit drawings': 'They were approved before the work began, so they lack the later changes.'
      'The bidding drawings': 'They show the design that was priced, not what was built.'
      'The structural drawings': 'They show the concrete and its steel, not the final conduit routes.'

  - id: 1207
    stem: >-
      You are checking the load schedule shown. All four circuits are 230 V,
      single-phase. In which circuit does the current NOT agree with the load?
    figure: load-schedule
    answer: 'Circuit 3'
    explain: |
      In each row of a single-phase schedule, the current must equal the volt-amperes divided by the voltage.
      For circuit 3, I = 3,500 VA ÷ 230 V = 15.2 A, not 8.8 A. Such an error can lead to a wire and breaker that are too small.
    wrong:
      'Circuit 1': 'This row agrees: 900 VA ÷ 230 V = 3.9 A.'
      'Circuit 2': 'This row agrees: 1,440 VA ÷ 230 V = 6.3 A.'
      'Circuit 4': 'This row agrees: 2,760 VA ÷ 230 V = 12.0 A.'

  - id: 1208
    stem: >-
      The spaces of a three-phase panelboard are numbered as shown. The rows are
      on phases A, B and C in turn, and the pattern goes on down the panel.
      Which three single-pole circuits are on three different phases?
    figure: panel-spaces
    answer: 'Circuits 8, 9 and 12'
    explain: |
      The two spaces in one row share a phase, and the phases repeat every three rows.
      Circuits 7 and 8 are on A, 9 and 10 are on B, 11 and 12 are on C, and 13 and 14 are on A again.
    wrong:
      'Circuits 7, 8 and 9': 'Circuits 7 and 8 are in the same row, so both are on phase A.'
      'Circuits 7, 10 and 13': 'Circuits 7 and 13 are three rows apart, so both are on phase A.'
      'Circuits 4, 8 and 10': 'Circuits 4 and 10 are three rows apart, so both are on phase B.'

  - stem: >-
      A panel schedule lists {a} two-pole circuits and {b} three-pole circuits in
      use, plus {c} two-pole spare breakers. Each pole takes one space. The main
      breaker is mounted separately. How many spaces must the panelboard have,
      at least?
    cases:
      1209: { a: 8, b: 4, c: 3 }
      1210: { a: 11, b: 2, c: 4 }
      1211: { a: 9, b: 6, c: 2 }
    work:
      two: (a + c) * 2
      three: b * 3
      answer: two + three
    explain: |
      A panelboard is sized by its pole spaces, not by its number of circuits. Spare breakers take up spaces too.
      Two-pole spaces = (in use + spare) × 2 = ({a} + {c}) × 2 = {two}
      Three-pole spaces = circuits × 3 = {b} × 3 = {three}
      Total = {two} + {three} = {answer}
    wrong:
      a * 2 + b * 3: 'That leaves no spaces for the spare breakers.'
      a + b + c: 'That counts the breakers, but each one takes two or three spaces.'
      (a + b + c) * 2: 'That gives two spaces to every breaker, but a three-pole breaker takes three.'
