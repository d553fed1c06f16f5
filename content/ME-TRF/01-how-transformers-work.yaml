skill: How transformers work
problems:
  - id: 101
    stem: >-
      No wire joins the primary of a two-winding transformer to its secondary.
      What produces the secondary voltage?
    answer: 'A changing magnetic flux in the core'
    explain: |
      Alternating current in the primary makes a flux that keeps rising, falling and reversing.
      This flux passes through the secondary and induces a voltage in every turn. The effect is called mutual induction.
    wrong:
      'A steady magnetic flux in the core': 'A flux that does not change induces no voltage, which is why steady DC does not work.'
      'An electric current through the core': 'The windings are insulated from the core, so it passes no current between them.'
      'An electric field between the windings': 'The capacitance between the windings is far too small to carry the load.'

  - id: 102
    stem: >-
      An imported machine is marked 110 V, 50 Hz. The owner feeds it from a
      220 V, 60 Hz outlet through a 2:1 step-down transformer. What does the
      machine receive?
    answer: '110 V at 60 Hz'
    explain: |
      The flux in the core follows the supply, cycle for cycle, so both windings have the same frequency.
      A transformer changes voltage and current. To change frequency you need a converter.
    wrong:
      '110 V at 30 Hz': 'The turns ratio divides the voltage, not the frequency.'
      '110 V at 50 Hz': 'The supply sets the frequency; the nameplate of the load does not.'
      '110 V at 120 Hz': 'It is the current that is doubled on the secondary side, not the frequency.'

  - id: 103
    stem: >-
      A repair shop restacks a transformer core. A helper first sands the
      coating off all the thin steel sheets, so they now touch metal to metal.
      What is the result?
    answer: 'Larger eddy currents heat the core'
    explain: |
      The changing flux induces currents in the steel itself, called eddy currents.
      Thin sheets, insulated from each other, keep these currents small. Bare sheets act more like one solid block.
    wrong:
      'Better contact lowers the core loss': 'Flux runs along the sheets and needs no contact between them; the loss goes up.'
      'Extra flux raises the output voltage': 'The supply voltage and the turns set the flux and the output.'
      'The primary draws less no-load current': 'The primary must feed the added core loss, so this current rises.'

  - id: 104
    stem: >-
      A healthy 230 V to 24 V transformer on your bench has lost its lead
      marks. One pair of leads measures 38 Ω and the other pair 0.6 Ω. Which
      pair is the 230 V winding, and why?
    answer: 'The 38 Ω pair: it has more turns of thinner wire'
    explain: |
      The high-voltage winding needs more turns. It carries less current, so its wire is thinner.
      A longer, thinner wire has more resistance.
    wrong:
      'The 38 Ω pair: it has fewer turns of thinner wire': 'The pair is right, but a higher voltage needs more turns.'
      'The 0.6 Ω pair: it has more turns of thicker wire': 'Thick wire is for the larger current, which flows on the 24 V side.'
      'The 0.6 Ω pair: it has fewer turns of thicker wire': 'That describes the 24 V winding, which would burn out on 230 V.'

  - id: 105
    stem: >-
      A healthy 50 kVA transformer is energized at rated voltage with its
      secondary breaker open. What current flows in its primary?
    answer: 'A few percent of rated current, or less'
    explain: |
      The primary induces a back voltage in itself that almost equals the supply voltage.
      Just a small exciting current flows. It magnetizes the core and feeds the core loss.
    wrong:
      'None, until a load is switched on': 'The primary is still a closed circuit, and it must magnetize the core.'
      'About one half of its rated current': 'That much flows when the secondary carries about half load.'
      'Several times its rated current, steadily': 'The winding resistance is low, but the back voltage holds the current down.'

  - id: 106
    stem: >-
      An unloaded dry-type transformer passes all its tests. Its primary
      breaker sometimes trips at the instant of closing. At other times the
      breaker holds, and the unit then runs normally. What is the likely cause?
    answer: 'Magnetizing inrush current'
    explain: |
      At switch-on the core can saturate for a few cycles and draw many times the rated current.
      The size of this inrush depends on where in the voltage wave the contacts close, so it differs each time.
    wrong:
      'Shorted turns in the primary': 'Shorted turns would fail the tests and overheat the unit whenever it ran.'
      'Eddy currents in the enclosure': 'These cause a small, steady loss and no surge at switch-on.'
      'Reversed secondary polarity': 'With nothing on the secondary, its polarity has no effect on the current.'

  - id: 107
    stem: >-
      Both windings of the single-phase transformer shown are on the center
      leg. What is this construction called, and how much of the center leg's
      flux passes through each outer leg?
    figure: three-leg-core
    answer: 'Shell type; half of the flux'
    explain: |
      In a shell type, the steel surrounds the windings. In a core type, the windings surround the two legs of one loop.
      The flux leaves the center leg and divides between two return paths, so the outer legs can be half as wide.
    wrong:
      'Shell type; all of the flux': 'The outer legs are parallel paths, so they share the flux.'
      'Core type; half of the flux': 'A single-phase core type is one loop of steel, with coils on both of its legs.'
      'Core type; all of the flux': 'That describes a single loop of steel, but this core has two loops.'

  - id: 108
    stem: >-
      A small transformer has a 115 V, 60 Hz primary and no fuse. By mistake it
      is plugged into 230 V, 60 Hz, with no load on its secondary. What happens?
    answer: 'The core saturates and the primary overheats'
    explain: |
      Twice the voltage calls for twice the flux, which is more than the steel can carry.
      Once the core saturates, the exciting current grows many times over and can burn the winding, even with no load.
    wrong:
      'It stays cool until a load is connected': 'The damaging current is exciting current, which flows without any load.'
      'The small no-load current simply doubles': 'Past saturation, the current rises far faster than the voltage.'
      'The primary current falls to one half': 'That holds for a winding made for 230 V, which has twice the turns.'
