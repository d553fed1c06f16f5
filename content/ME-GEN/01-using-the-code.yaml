skill: Using the Code
problems:
  - id: 101
    stem: >-
      The wiring of a new house meets every rule of the electrical code. The
      owner complains that the panel has no room for future circuits. Which
      reply is correct?
    answer: 'A code sets minimum safety; spare capacity is a design choice'
    explain: |
      An electrical code exists to protect people and property from shock and fire.
      Wiring can be safe and still be inconvenient or too small for later loads. Spare capacity has to be asked for in the design.
    wrong:
      'A code covers future loads; the inspection was faulty': 'An inspection checks the safety of what is installed, not loads that may come later.'
      'A code sets maximum sizes; a larger panel was not allowed': 'A code sets the least that is acceptable. A panel with spare spaces is allowed.'
      'A code aims at lowest cost; spare capacity counts as waste': 'The aim of a code is safety. It does not forbid spending more.'

  - id: 102
    stem: >-
      A rule in an electrical code says that a certain method "shall be
      permitted". What does this wording mean for the installer?
    answer: 'He may use the method, but need not'
    explain: |
      "Shall" and "shall not" mark what is required or forbidden.
      "Shall be permitted" marks an option. Any other method that meets the rules is just as acceptable.
    wrong:
      'He must use the method wherever it fits': 'That would be written with "shall" alone, as in "shall be used".'
      'He needs a special permit for the method': 'The rule itself gives the permission, so no extra paper is needed.'
      'He may use the method for temporary work alone': 'The words put no time limit on the method.'

  - id: 103
    stem: >-
      In an electrical code, a rule is followed by a fine print note (FPN), also
      called an informational note. The note suggests a stricter value. How is
      the note treated?
    answer: 'As advice that is not enforced'
    explain: |
      Notes explain a rule, recommend good practice or point to other standards.
      An inspector enforces the rule itself. The value in a note binds you when the plans or the contract adopt it.
    wrong:
      'As an exception to the rule': 'An exception is labeled as one, and it is part of the rule.'
      'As a value that replaces the rule': 'A note cannot change the rule that it follows.'
      'As a rule for large buildings': 'A note is information, whatever the size of the building.'

  - id: 104
    stem: >-
      You need the rules for bending and supporting rigid metal conduit. Which
      chapter of PEC Part 1 should you open?
    answer: 'Chapter 3'
    explain: |
      Chapter 3 covers wiring methods and materials: wires, cables, raceways and boxes.
      The first number of an article is its chapter, so the articles on raceways all start with 3.
    wrong:
      'Chapter 2': 'That is wiring and protection: circuits, services, overcurrent devices and grounding.'
      'Chapter 4': 'That is equipment for general use, such as luminaires, motors and transformers.'
      'Chapter 5': 'That is special occupancies, such as hazardous locations.'
    source: 'PEC, Chapter 3'

  - id: 105
    stem: >-
      To size a conduit, you need the tables of raceway areas and insulated wire
      areas. Where are they in the 2017 edition of PEC Part 1?
    answer: 'Chapter 10'
    explain: |
      Tables that serve many articles are gathered in one chapter near the end of the book.
      In the 2017 edition that is Chapter 10. It gives percent fill, raceway areas, wire areas and wire impedance.
    wrong:
      'Chapter 9': 'Earlier editions kept the tables there. In the 2017 edition, Chapter 9 covers watercraft.'
      'Chapter 8': 'That chapter covers communications systems.'
      'Chapter 2': 'Its tables give loads, demand factors and grounding wire sizes, not areas for conduit fill.'
    source: 'PEC 2017, Chapter 10'

  - id: 106
    stem: >-
      A wiring rule calls for an "approved" fitting. Whose acceptance makes a
      fitting approved?
    answer: 'The authority that enforces the code'
    explain: |
      Approval is the decision of the office that inspects the work. For Philippine buildings, that is the Office of the Building Official.
      A test laboratory's listing or label is evidence that this office relies on.
    wrong:
      'The laboratory that tested it': 'A laboratory lists or labels a product. That supports approval but is not approval.'
      'The company that made the product': 'A maker states the ratings, but cannot approve its own product.'
      'The contractor who installs it': 'The contractor chooses the fitting, and the inspector may still reject it.'
    source: 'Based on NEC Article 100'

  - id: 107
    stem: >-
      The instructions that are part of a heater's listing say "Mount
      horizontally". The code article on heaters gives no position. The heater
      was mounted upright, and it works. How should the inspector treat this?
    answer: 'As a violation, even if the plans allow it'
    explain: |
      A general rule requires listed equipment to be installed and used as its listing or label directs. A plan cannot set this rule aside.
      It was tested for safety in that way. In another position it may overheat, or its thermal cutout may not work.
    wrong:
      'As acceptable, even if the warranty is lost': 'More than the warranty is at stake. A general rule makes listing instructions binding.'
      'As acceptable, only if the owner signs a waiver': 'The signature of an owner does not make an untested position safe.'
      'As a violation, only if a test shows overheating': 'No proof of harm is needed. Going against the listing is itself the violation.'
    source: 'Based on NEC Article 110'

  - id: 108
    stem: >-
      A wiring rule gives a minimum wire size but does not name the metal. You
      plan to use aluminum wire. How do you read the size in the rule?
    answer: 'It is for copper, so aluminum must be larger'
    explain: |
      Where no metal is named, a wire size means copper.
      Aluminum has more resistance for the same area, so it takes a larger size to do the same job.
    wrong:
      'It is for copper, so aluminum may be smaller': 'Aluminum conducts less well than copper, so it cannot be smaller.'
      'It is for aluminum, so copper may be smaller': 'The unnamed metal is copper. A smaller copper wire would break the rule.'
      'It is for any metal, so aluminum may be the same': 'The size is for copper, and it must be changed for another metal.'
    source: 'Based on NEC Article 110'
