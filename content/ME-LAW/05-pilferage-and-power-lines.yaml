skill: Pilferage and power lines
problems:
  - id: 501
    stem: >-
      A stall owner pays an electrician to tap the overhead line of the utility. Both know
      that the utility has not agreed. The electrician uses none of the power. Who is
      criminally liable under the anti-pilferage act (RA 7832)?
    answer: 'Both the owner and the electrician'
    explain: |
      It is unlawful to make a connection to the lines of a utility without its consent, or to cause one to be made.
      The electrician made the tap, and the owner caused it.
    wrong:
      'The owner, but not the electrician': 'Making the tap is an offense, no matter who uses the power.'
      'The electrician, but not the owner': 'Ordering the tap is an offense too.'
      'Neither, until a warning is ignored': 'The offense is complete when the tap is made. No warning is needed.'
    source: 'RA 7832, Section 2'

  - id: 502
    stem: >-
      A new tenant finds that an earlier tenant bypassed the meter. He understands what the
      bypass does. He never touches it, and enjoys the low bills for a year. Has he broken the
      anti-pilferage act (RA 7832)?
    answer: 'Yes, because he knowingly took the benefit'
    explain: |
      The act punishes more than the person who tampers.
      Knowingly using electricity obtained through a tap or a tampered meter is itself illegal use. He should have reported the bypass.
    wrong:
      'Yes, but only because it lasted over six months': 'The act sets no such period. Knowing use is an offense from the first day.'
      'No, because another person installed the bypass': 'Installing the bypass and knowingly using it are separate offenses.'
      'No, because the account is not in his own name': 'The act covers any person, not just the registered customer.'
    source: 'RA 7832, Section 2'

  - id: 503
    stem: >-
      To move a meter during a repair, an electrician cuts its seal without telling the
      utility. Inspectors later find the cut seal, and a police officer witnesses and attests
      to it. Under RA 7832, what is the cut seal?
    answer: 'Evidence of illegal use, unless it is disproved'
    explain: |
      A broken, tampered or fake seal found in this way is prima facie evidence against the person who benefits. It stands unless he disproves it.
      To protect your customer, have the utility remove and replace its own seals.
    wrong:
      'Final proof of illegal use, with no defense': 'Prima facie evidence can still be answered with other evidence.'
      'No evidence, unless the meter tests slow': 'The broken seal counts by itself, with no meter test.'
      'No evidence, unless a jumper is found with it': 'Any one of the listed signs is enough, and a broken seal is one.'
    source: 'RA 7832, Section 4'

  - id: 504
    stem: >-
      A utility crew and a police officer catch a homeowner in the act of fitting a jumper
      across his meter. Under RA 7832, what does the utility need before it disconnects him?
    answer: 'A written notice served on him'
    explain: |
      When the owner is caught in the act, the utility may disconnect at once after serving a written notice or warning.
      It needs no order from a court or from any agency.
    wrong:
      'An order from the local court': 'The act allows this disconnection without a court order.'
      'A second discovery of a jumper': 'A second discovery is a separate ground. Being caught in the act is enough.'
      'A hearing at the barangay hall': 'The act calls for no hearing before this disconnection.'
    source: 'RA 7832, Section 6'

  - stem: >-
      A shop is caught with a jumper on its meter for the second time. Its current bill is
      {B}. The stolen electricity is valued at {D}. Under RA 7832, what surcharge may the
      utility add on top of these amounts?
    cases:
      505: { B: ₱6400, D: ₱38000 }
      506: { B: ₱9200, D: ₱54000 }
      507: { B: ₱4800, D: ₱26000 }
    const: { r1: 25%, r2: 50%, r3: 100% }
    work:
      answer: r2 * B | ₱
    explain: |
      The surcharge is a share of the current bill: {r1} the first time, {r2} the second time and {r3} after that.
      Surcharge = rate × current bill = {r2} × {B} = {answer}
      The stolen electricity must be paid for as well.
    wrong:
      r1 * B: 'That uses {r1}, the rate for the first time a customer is caught.'
      r2 * D: 'That applies the rate to the stolen electricity instead of the current bill.'
      r3 * B: 'That uses {r3}, the rate for the third time and after.'
    source: 'RA 7832, Section 8'

  - id: 508
    stem: >-
      An electrician employed by an electric cooperative helps one of its customers to slow a
      meter. Both are convicted under RA 7832. How is the employee punished?
    answer: 'One degree above the usual penalty, and barred from utility jobs for life'
    explain: |
      An employee of the utility is trusted to guard its system, so the act treats him more harshly.
      His penalty is one degree higher. He is also dismissed and can never again work for a utility or hold public office.
    wrong:
      'One degree above the usual penalty, and suspended for a year': 'He is dismissed, and the bar on utility work is permanent.'
      'With the usual penalty, and barred from utility jobs for life': 'His penalty is also raised by one degree.'
      'With the usual penalty, and suspended for a year': 'His penalty is raised by one degree, and he is dismissed for good.'
    source: 'RA 7832, Section 7'

  - id: 509
    stem: >-
      After a typhoon, a man finds a coil of conductor left by the crew repairing a 138 kV
      line. He takes it home without asking and stores it. He does not plan to sell it. Has
      he broken RA 7832?
    answer: 'Yes, because the owner did not consent'
    explain: |
      Taking or keeping transmission line material without the consent of its owner is theft under the act.
      This holds whether or not it is done for profit. The rule covers the material of lines of 69 kV and above.
    wrong:
      'Yes, if he keeps it for over 30 days': 'The act sets no waiting time. Taking it is already the offense.'
      'No, because he gains no money from it': 'The act applies whether or not there is profit or gain.'
      'No, because he did not cut it from a tower': 'Taking and storing the material are offenses too, apart from cutting it.'
    source: 'RA 7832, Section 3'

  - id: 511
    stem: >-
      A power line crosses a private lot, where trees could grow into it. Under the
      Anti-Obstruction of Power Lines Act (RA 11361), who has the primary duty to prevent such
      an obstruction, and who to remove one?
    answer: 'The lot owner prevents it; the line operator removes it'
    explain: |
      The land under a line and the space around it must be kept clear, even on private property.
      The lot owner must prevent obstructions, report any that appear, and let the line crew in. Removing them is the duty of the owner or operator of the line.
    wrong:
      'The lot owner prevents it; the lot owner also removes it': 'Removal is the duty of the line operator. Cutting trees near a live line can kill.'
      'The line operator prevents it; the lot owner removes it': 'That swaps the two duties.'
      'The line operator prevents it; the barangay removes it': 'Prevention falls on the lot owner. Local officials just assist the line operator when asked.'
    source: 'RA 11361, Sections 5, 8 and 9'
