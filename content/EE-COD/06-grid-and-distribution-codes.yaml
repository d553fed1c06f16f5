skill: Grid and distribution codes
problems:
  - id: 601
    stem: >-
      Under EPIRA (RA 9136), which body promulgates and enforces both the Grid
      Code and the Distribution Code?
    answer: 'The Energy Regulatory Commission'
    explain: |
      The two codes set performance and financial standards for the companies in the power industry.
      They therefore come from the independent regulator, not from a company that must obey them.
    source: 'RA 9136, Section 43'
    wrong:
      'The Department of Energy': 'It sets energy policy and plans, but the act gives the codes to the regulator.'
      'The National Transmission Corporation': 'It is bound by the Grid Code and does not issue it.'
      'The Board of Electrical Engineering': 'It regulates the profession, not the power industry.'

  - id: 602
    stem: >-
      A small biomass plant will connect to a 13.2 kV feeder of an electric
      cooperative. Under EPIRA (RA 9136), which document defines the technical
      relationship between the plant and that network?
    answer: 'The Distribution Code'
    explain: |
      The network at the point of connection decides which code governs the connection.
      The Distribution Code covers distribution systems and the facilities connected to them, including generators.
    source: 'RA 9136, Section 4'
    wrong:
      'The Grid Code': 'That governs the high-voltage backbone transmission system.'
      'The spot market rules': 'Those govern how energy is traded and priced.'
      'The Power Development Program': 'That is a national supply plan, not a set of connection rules.'

  - id: 603
    stem: >-
      A distribution utility finds that several of its feeders fall short of the
      technical specifications in the Distribution Code. What does EPIRA
      (RA 9136) require it to submit?
    answer: 'A plan to comply, to the ERC'
    explain: |
      Each utility states its compliance to the Energy Regulatory Commission (ERC), and one that falls short must show how it will comply.
      Failing to submit a credible plan, or to carry it out, is a ground for penalties.
    source: 'RA 9136, Section 23'
    wrong:
      'A plan to comply, to the DOE': 'The DOE receives development plans, but the ERC enforces the code.'
      'A waiver request, to the ERC': 'The act calls for a plan that closes the gap, not for a waiver.'
      'A waiver request, to the DOE': 'The act calls for a plan to comply, and the DOE does not enforce the code.'

  - id: 604
    stem: >-
      A hydro plant earns revenue in four ways. Which is an ancillary service in
      the sense of EPIRA (RA 9136)?
    answer: 'Holding capacity ready to correct the grid frequency'
    explain: |
      Ancillary services support the transmission of power and keep the grid reliable, as distinct from supplying the energy itself.
      Reserves, reactive power support and black start are the usual examples.
    source: 'RA 9136, Section 4'
    wrong:
      'Selling surplus energy in the spot market at peak hours': 'That is a sale of energy, however useful its timing.'
      'Supplying a cooperative under a bilateral contract': 'That is an ordinary sale of energy to a utility.'
      'Releasing stored water to an irrigation system': 'That is a side business that gives the grid no support.'

  - id: 605
    stem: >-
      A city's only supply is three identical parallel transmission lines.
      Planners must meet the N − 1 criterion with no loss of load. What must
      their study show?
    answer: 'Any two of the lines can carry the peak load within limits'
    explain: |
      The N − 1 criterion requires the system to stay within its limits after losing any single element.
      With three lines, the two that remain must carry the whole peak.
    wrong:
      'Any one of the lines can carry the peak load within limits': 'That covers the loss of two lines, which is the stricter N − 2 criterion.'
      'Any two of the lines can carry the mean load within limits': 'A line can trip at the peak, so the average is not enough.'
      'Any one of the lines can carry the mean load within limits': 'The test removes one line, not two, and it must hold at the peak.'

  - id: 606
    stem: >-
      The system operator places the Luzon grid on yellow alert, but not red
      alert, for the afternoon. What does this tell a plant engineer?
    answer: 'Supply covers demand, but reserves are too thin'
    explain: |
      A yellow alert means that the operating margin is less than the grid needs to cover a contingency.
      No load has to be dropped yet, but the trip of a large unit could change that.
    wrong:
      'Supply is short of demand, so outages will rotate': 'A generation deficiency brings a red alert.'
      'Reserves are ample, but spot prices are very high': 'The alerts describe the security of supply, not its price.'
      'The grid has collapsed and is now being restored': 'An alert is a warning given while the grid is still running.'

  - id: 607
    stem: >-
      A developer applies to connect a 300 MW plant to a 230 kV substation, and
      a grid impact study is required. Which question is that study mainly meant
      to answer?
    answer: 'Will flows, fault levels and stability stay within limits?'
    explain: |
      A new plant changes power flows, adds fault current and affects stability for other users.
      Load flow, short-circuit and stability studies show whether the grid can accept it, and with what reinforcement.
    wrong:
      'What will the new switchyard bay and its tie line cost?': 'Designing and pricing the connection come later, once the grid is shown to accept the plant.'
      'Do the installed governors and exciters work as declared?': 'Commissioning tests show that, after the plant is built.'
      'How will dispatch and spot prices on the grid be changed?': 'That is a market study. The impact study is a technical one.'

  - id: 608
    stem: >-
      Grid codes require large wind and solar farms to have low-voltage
      ride-through capability. Which event is this meant to prevent?
    answer: 'A mass loss of generation after one line fault'
    explain: |
      A transmission fault depresses the voltage over a wide area until it is cleared.
      If every plant that saw the dip tripped, a routine fault would become a large shortage of generation.
    wrong:
      'A live island on a feeder that has been opened': 'That is the job of anti-islanding protection, which disconnects a plant.'
      'A fast drop in output when the wind or sun fades': 'That is handled by forecasts and reserves.'
      'A surge of inrush current when a farm is energized': 'Ride-through concerns plants that are already running.'

  - stem: >-
      Assume that a connection agreement requires a generator to deliver its
      full {P} at any power factor from {p1} lagging to {p2} leading. How wide
      is the range of reactive power that it must cover?
    cases:
      609: { P: 150 MW, p1: 0.85, p2: 0.90 }
      610: { P: 82 MW, p1: 0.85, p2: 0.95 }
      611: { P: 300 MW, p1: 0.90, p2: 0.95 }
    work:
      Q1: P * tan(acos(p1)) | MVAR | 5sf
      Q2: P * tan(acos(p2)) | MVAR | 5sf
      answer: Q1 + Q2 | MVAR
    explain: |
      To control grid voltage, a generator supplies reactive power when lagging and absorbs it when leading. The range spans both.
      Q~out~ = P tan θ~1~ = {P} × tan(cos^−1^ {p1}) = {Q1}
      Q~in~ = P tan θ~2~ = {P} × tan(cos^−1^ {p2}) = {Q2}
      Range = Q~out~ + Q~in~ = {Q1} + {Q2} = {answer}
    wrong:
      Q1 - Q2: 'That subtracts the two limits, but they lie on opposite sides of zero.'
      P * (sin(acos(p1)) + sin(acos(p2))): 'That uses P sin θ, treating the megawatts as apparent power.'
      2 * Q1: 'That uses the lagging limit in both directions.'
