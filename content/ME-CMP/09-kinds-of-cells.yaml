skill: Kinds of cells
problems:
  - id: 904
    stem: >-
      Two clean metal strips stand in a jar of liquid without touching. Which set
      makes a cell that can supply a current?
    answer: 'Copper and zinc in salt water'
    explain: |
      A cell needs two different electrodes and an electrolyte, which is a liquid or paste that carries ions.
      The difference between the two metals sets the voltage.
    wrong:
      'Copper and copper in dilute acid': 'Two strips of the same metal have no voltage between them.'
      'Copper and zinc in mineral oil': 'The metals differ, but oil is an insulator and carries no ions.'
      'Zinc and zinc in salt water': 'Salt water is an electrolyte, but the two electrodes must differ.'

  - id: 905
    stem: >-
      A customer brings four kinds of used cells and asks for chargers for them.
      Which is a primary cell, which must not be recharged?
    answer: 'Alkaline manganese'
    explain: |
      A primary cell uses up its materials once, and is not built for the reaction to be reversed.
      Charging an ordinary alkaline cell makes gas, so it may leak or burst.
    wrong:
      'Nickel-metal hydride': 'This is a secondary cell, sold as a rechargeable AA or AAA.'
      'Lithium iron phosphate': 'This is a secondary cell, common in solar storage.'
      'Sealed lead-acid': 'This is a secondary cell, common in emergency lights.'

  - id: 906
    stem: >-
      An old dry cell reads 1.45 V on a digital meter. It falls to 0.6 V when it
      feeds a small lamp that a new cell lights well. What has happened inside it?
    answer: 'Its internal resistance has risen'
    explain: |
      A digital meter draws almost no current, so it shows the full emf even of a weak cell.
      Under load, voltage is lost inside the cell. That is why cells are tested with a load.
    wrong:
      'Its emf has fallen by over half': 'The emf is the reading with no load, which is still 1.45 V.'
      'Its electrodes are shorted together': 'A shorted cell would read near zero even with no load.'
      'Its inner connection is fully open': 'An open cell could send no current through the lamp, so it would read zero under load.'

  - id: 907
    stem: >-
      Dead carbon-zinc cells left in a tester often leak paste through their
      sides. What makes the holes?
    answer: 'The can is used up as the negative electrode'
    explain: |
      In a carbon-zinc cell, the can is the negative electrode and the center rod is the positive terminal.
      The reaction uses up zinc, so the can gets thin. Remove dead cells from equipment.
    wrong:
      'Damp air rusts the can from the outside': 'The can is eaten from the inside, even in a dry place.'
      'The carbon rod swells until it splits the zinc can': 'The rod just collects current and does not change.'
      'The sulfuric acid in the paste burns through the can': 'The paste holds ammonium chloride or zinc chloride, not sulfuric acid.'

  - id: 908
    stem: >-
      A solar home uses half of its battery's charge every night. A car starting
      battery of the right ampere-hours fails there within months. Why does a
      deep-cycle lead-acid battery last longer?
    answer: 'Its plates are thicker and denser'
    explain: |
      A starting battery has many thin plates, for a short burst of high current. Deep cycles make them shed material.
      A deep-cycle battery has thick, dense plates that stand repeated discharge.
    wrong:
      'Its cranking current is higher': 'A high cranking current comes from thin plates, which wear quickly in deep cycles.'
      'Its cell voltage is higher': 'Both kinds give about 2 V for each cell.'
      'Its acid is much stronger': 'Much stronger acid would corrode the plates faster.'

  - id: 909
    stem: >-
      The management board (BMS) of a lithium-ion pack keeps stopping the charge
      early. The cells are in series, and the charger is good and correct for the
      pack. What is the danger during a charge with the board bypassed?
    answer: 'One cell could get too high a voltage'
    explain: |
      Series cells can drift apart, so one may be too high while the total looks right.
      The board watches each cell. Never bypass it: an overcharged lithium-ion cell can overheat and burn.
    wrong:
      'The whole pack could get too high a voltage': 'A correct charger limits the total voltage, but not how the cells share it.'
      'One cell could have its polarity reversed': 'That can happen to a weak cell in a deep discharge, not during a charge.'
      'The whole pack could get AC, not DC': 'The charger already gives DC; the board is not a rectifier.'

  - id: 910
    stem: >-
      A hydrometer gives almost the same reading in a vented nickel-cadmium cell
      whether the cell is charged or discharged. Why?
    answer: 'Its alkaline electrolyte is not used up'
    explain: |
      The potassium hydroxide in this cell carries ions between the plates but is not consumed.
      Keep a separate hydrometer for these cells, because traces of acid spoil them.
    wrong:
      'Its sulfuric acid is too weak to measure': 'The cell holds no acid. Its electrolyte is potassium hydroxide.'
      'Its electrolyte is pure distilled water': 'Water is used for topping up, but pure water hardly conducts.'
      'Its plates release acid as fast as it is used': 'No acid takes part in a nickel-cadmium cell.'
