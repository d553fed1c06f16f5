skill: Field of practice
problems:
  - id: 201
    stem: >-
      A registered master electrician is offered repair work on four separate installations.
      Under RA 7920, on which one may he work with no engineer supervising him?
    answer: '450 kVA at 480 V'
    explain: |
      A master electrician may work on his own up to 500 kVA and up to 600 V.
      Both limits must be met. Going over either one calls for the supervision of an engineer.
    wrong:
      '600 kVA at 230 V': 'The voltage is within the limit, but the size is over 500 kVA.'
      '150 kVA at 2,400 V': 'The size is within the limit, but the voltage is over 600 V.'
      '550 kVA at 400 V': 'The limits are 500 kVA and 600 V, not 600 kVA and 500 V.'
    source: 'RA 7920, Section 31'

  - id: 202
    stem: >-
      A factory wants its registered master electrician to help install a 1,500 kVA,
      13.8 kV transformer. Does RA 7920 let him do this work?
    answer: 'Yes, under a professional or registered electrical engineer'
    explain: |
      The limits of 500 kVA and 600 V do not shut a master electrician out of larger jobs.
      Above either limit he may still install, operate and repair, but a licensed electrical engineer must supervise.
    wrong:
      'Yes, under a master electrician with ten years of practice': 'Years of practice do not raise the limits of the grade.'
      'Yes, on his own if the factory agrees to it in writing': 'An owner cannot waive the supervision that the act requires.'
      'No, equipment of this size is closed to his grade': 'His field includes substations and power plants, under supervision at this size.'
    source: 'RA 7920, Section 31'

  - id: 203
    stem: >-
      You are a registered master electrician. A customer wants you to wire his new 12 kVA,
      230 V house, and he needs electrical plans for the permit. Under RA 7920, who must sign
      and seal the plans?
    answer: 'A professional electrical engineer'
    explain: |
      A master electrician installs, wires, operates, maintains and repairs. Preparing plans is outside his field.
      The professional electrical engineer has the sole authority to seal electrical plans, whatever the size of the job.
    wrong:
      'A registered electrical engineer': 'That grade may supervise the work, but it has no authority to seal plans.'
      'The master electrician in charge': 'The 500 kVA limit is for doing the work. It gives no right to seal plans.'
      'The architect who designed the house': 'The seal of an architect does not cover electrical plans.'
    source: 'RA 7920, Sections 31 and 34'

  - id: 204
    stem: >-
      A 200 kVA machine is rated 690 V between lines. Its supply is 400 V from each line to
      ground. Under RA 7920, does a master electrician need the supervision of an engineer
      to repair it?
    answer: 'Yes, because the 690 V figure counts'
    explain: |
      The act defines voltage as the highest effective (rms) value between any two conductors of the circuit.
      Here that is 690 V, which is over the 600 V limit for unsupervised work.
    wrong:
      'No, because the 400 V figure counts': 'The act uses the highest voltage between conductors, not the voltage to ground.'
      'No, because it is rated under 500 kVA': 'Being within the kVA limit is not enough when the voltage is over its limit.'
      'Yes, because it is rated over 50 kVA': 'The size limit for a master electrician is 500 kVA, not 50 kVA.'
    source: 'RA 7920, Sections 2 and 31'

  - stem: >-
      A 400 V factory has connected loads of {M} in motors and {L} in other equipment. Its
      peak demand is {D}. A master electrician is in charge. Under RA 7920, how much more
      load can be connected before the factory must employ an engineer?
    cases:
      205: { M: 265 kVA, L: 90 kVA, D: 230 kVA }
      206: { M: 310 kVA, L: 115 kVA, D: 280 kVA }
      207: { M: 185 kVA, L: 145 kVA, D: 215 kVA }
    const: { limit: 500 kVA, mixed: 600 kVA }
    work:
      C: M + L | kVA
      answer: limit - C | kVA
    explain: |
      Up to 600 V, a master electrician is enough for a connected load of up to {limit}. The act counts connected load, not demand.
      Connected load = motors + others = {M} + {L} = {C}
      Room left = limit − connected load = {limit} − {C} = {answer}
    wrong:
      limit - D: 'That starts from the peak demand. The act counts the connected load.'
      mixed - C: 'That takes the limit as {mixed}. The figure 600 is the limit in volts.'
      limit - M: 'That counts the motors and leaves out the other equipment.'
    source: 'RA 7920, Sections 2 and 33'

  - id: 208
    stem: >-
      An ice plant has a connected load of 320 kVA at 460 V. It needs operators on three
      shifts a day. What is the least licensed staff that RA 7920 accepts?
    answer: 'One master electrician on each shift'
    explain: |
      Up to 500 kVA and 600 V, a registered master electrician meets the minimum.
      The hazard is there whenever the plant runs, so the minimum applies to every shift.
    wrong:
      'One master electrician on the day shift': 'The other two shifts would run with no licensed person.'
      'One electrical engineer on each shift': 'That is allowed, but an engineer is not required at this size and voltage.'
      'One electrical engineer on the day shift': 'A higher grade on one shift does not cover the other two.'
    source: 'RA 7920, Section 33'

  - id: 209
    stem: >-
      A bakery has a connected load of 35 kVA at 230 V. It calls a master electrician
      whenever it needs maintenance or repairs. What else does RA 7920 require of it?
    answer: 'A yearly inspection, which a master electrician may certify'
    explain: |
      An installation of up to 50 kVA and 250 V need not keep licensed staff on site.
      It must still be inspected every year and certified as safe. A master electrician or a licensed electrical engineer may do this.
    wrong:
      'A yearly inspection, which an engineer must certify': 'The act also accepts a registered master electrician for this inspection.'
      'An inspection every three years, certified by the utility': 'The inspection is yearly, and a licensed practitioner certifies it.'
      'A master electrician on duty during all of its working hours': 'The staffing rule does not apply up to 50 kVA and 250 V.'
    source: 'RA 7920, Section 33'

  - id: 210
    stem: >-
      A farm caretaker has no electrical license and works alone. He will tend a generator
      kept for the private use of the farm and inspected every year. Under RA 7920, of which
      set may he take charge?
    answer: '40 kVA at 230 V'
    explain: |
      No registration is needed to tend a private generating set of up to 50 kVA and up to 250 V.
      Both limits must be met, and the owner must have the set inspected at least once a year.
    wrong:
      '25 kVA at 400 V': 'The size is within the exemption, but the voltage is over 250 V.'
      '75 kVA at 230 V': 'The voltage is within the exemption, but the size is over 50 kVA.'
      '60 kVA at 400 V': 'That is over both limits, 50 kVA and 250 V.'
    source: 'RA 7920, Section 14'

  - id: 211
    stem: >-
      A helper has a TESDA certificate in electrical installation, but no PRC license. A
      small store is to be wired from approved plans. Under RA 7920, what part may he take
      in the job?
    answer: 'He may work under a licensed person'
    explain: |
      Apprentices and subordinates need no registration while they work under a licensed person.
      The job itself must be in the charge of a master electrician or a licensed electrical engineer. A skills certificate is not a license.
    wrong:
      'He may take charge if it is under 50 kVA': 'Even a small installation must be done under a licensed person.'
      'He may take charge if the owner agrees': 'The consent of the owner cannot replace a license.'
      'He may carry materials but do no wiring': 'A supervised helper may do wiring. That is how apprentices are trained.'
    source: 'RA 7920, Sections 14 and 34'
