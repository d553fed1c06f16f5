skill: Permits and inspections
problems:
  - id: 201
    stem: >-
      The electrical plans of a new store are signed and sealed. The permit has
      been applied for, but it is not yet issued. Under RA 7920, when may the
      installation start?
    answer: 'After the permit has been issued'
    explain: |
      The law asks for sealed plans and a permit that is secured first, before any installation.
      Errors in the plans can then be caught before they are built into walls and slabs.
    wrong:
      'Now, since the application is filed': 'Filing is not enough. The permit itself must be secured first.'
      'Now, if no circuit will be energized': 'The permit is needed for the installation work, not just for switching on.'
      'After the owner gives written consent': 'An owner cannot waive the permit.'
    source: 'RA 7920, Section 34'

  - id: 202
    stem: >-
      You will wire a new two-story house in a city. Where is the application
      for its electrical permit filed?
    answer: 'Office of the Building Official'
    explain: |
      Permits for building work come from the city or town where the building stands.
      Its Office of the Building Official checks the plans, issues the permit and inspects the work.
    wrong:
      'Board of Electrical Engineering': 'The Board examines and regulates practitioners. It does not issue permits for jobs.'
      'Energy Regulatory Commission': 'That body regulates the power industry and its rates, not the wiring of a house.'
      'Local distribution utility': 'The utility takes the application for service. It does not issue the permit.'

  - id: 203
    stem: >-
      You sign a permit form as the master electrician in charge of the work.
      Under RA 7920, what must you show there besides your license number?
    answer: 'Your registration date and license expiry date'
    explain: |
      A practitioner shows the license number, the date of registration and the date of expiry on the documents that he signs.
      The permit office can then see that the person in charge holds a valid license.
    wrong:
      'Your registration date and board exam rating': 'The exam rating is not asked for. The expiry date is, since it shows that the license is valid.'
      'Your personal seal and license expiry date': 'The seal is for professional electrical engineers. A master electrician has none under the act.'
      'Your personal seal and board exam rating': 'The act gives a master electrician no seal, and it does not ask for the rating.'
    source: 'RA 7920, Section 27'

  - id: 204
    stem: >-
      Midway through a job, the owner adds machines that need a larger service
      and new feeders. You are the master electrician in charge. Under RA 7920,
      what must the new work be built from?
    answer: 'Revised plans sealed by a professional electrical engineer'
    explain: |
      A larger service and new feeders are a new design, which the first plans do not cover.
      The design must be signed and sealed by a professional electrical engineer before it is installed.
    wrong:
      'Revised plans signed by you as the master electrician in charge': 'A master electrician installs and supervises, but does not prepare the design.'
      'Revised plans signed by a registered electrical engineer': 'That grade cannot seal plans. It takes a professional electrical engineer.'
      'The first sealed plans, with a change order from the owner': 'A change order settles the price. It is not a sealed design for the new load.'
    source: 'RA 7920, Sections 31 and 34'

  - id: 205
    stem: >-
      Conduits and boxes are being laid in the forms of a concrete floor slab.
      When is the right time to have this part of the work inspected?
    answer: 'After they are all tied in place, before the pour'
    explain: |
      Work that will be hidden is inspected while it is complete but still in view. This is the rough-in inspection.
      A loose joint or a crushed conduit is easy to fix then, and very costly afterward.
    wrong:
      'After the pour, before the forms are removed': 'The concrete already hides the conduits and their joints.'
      'After the wire pull, before the devices go in': 'By then the conduits are buried in the slab.'
      'After the devices go in, before energizing': 'That is the time for the final inspection, which cannot see inside the slab.'

  - id: 206
    stem: >-
      The wiring of a new house is finished. Before it connects the permanent
      service, the utility asks for official proof that the work passed. Which
      paper gives this proof?
    answer: 'The certificate of final electrical inspection'
    explain: |
      A permit lets the work begin. The certificate of final electrical inspection (CFEI) says that the finished work was checked and accepted.
      The utility asks for it so that unchecked wiring is not energized.
    wrong:
      'The electrical permit with its receipt': 'The permit is issued before the work, so it cannot show how the work turned out.'
      'The signed and sealed electrical plans': 'Plans show what was intended, not that it was built correctly.'
      'The barangay construction clearance': 'That clearance involves no inspection of the wiring.'

  - id: 207
    stem: >-
      The owner of a private house has his permit. To save money, he now asks you
      to skip some rules of the Philippine Electrical Code. Under RA 7920, what
      force does the Code have on this job?
    answer: 'It is binding by law, whatever the owner wants'
    explain: |
      RA 7920 makes it unlawful to do an installation unless the work follows the Philippine Electrical Code.
      A permit does not replace that duty. Unsafe wiring also endangers visitors, neighbors and later owners.
    wrong:
      'It is binding if the contract refers to it': 'The duty comes from the act, so it applies even when the contract is silent.'
      'It is a guide, since the house is private': 'The act makes no exception for the wiring of private houses.'
      'It is a guide, once the permit is issued': 'The permit and the Code are separate conditions, and both must be met.'
    source: 'RA 7920, Section 34'

  - id: 208
    stem: >-
      New wiring must be free of short circuits and unwanted grounds before it
      is first energized. The loads are not yet connected. Which check best
      shows this?
    answer: 'An insulation resistance test of the wires'
    explain: |
      Pulling can scrape insulation where nobody can see it.
      An insulation tester applies a high DC voltage between wires, and from each wire to ground. A low reading reveals the damage before power is applied.
    wrong:
      'An earth resistance test of the ground rod': 'That measures the contact of the rod with the soil, not the state of the wires.'
      'An end-to-end continuity test of each wire': 'A wire can be unbroken and still touch the conduit or another wire.'
      'A polarity check at each receptacle': 'That shows which wire is on which terminal, not whether the insulation is sound.'
