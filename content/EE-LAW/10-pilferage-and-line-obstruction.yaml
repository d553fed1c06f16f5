skill: Pilferage and line obstruction
problems:
  - id: 1001
    stem: >-
      A utility engineer plans to inspect a meter suspected of tampering. Under
      RA 7832, whose witnessing and attestation would make the discovery prima
      facie evidence of illegal use?
    answer: 'An officer of the law or an ERC representative'
    explain: |
      The utility is an interested party, so its own finding does not raise the presumption.
      An officer of the law or an authorized representative of the regulator, now the ERC, must personally witness and attest it.
    wrong:
      'A licensed engineer or lawyer of the utility': 'Staff of the utility are not the independent witnesses that the act names.'
      'Two adult residents of the same neighborhood': 'Private witnesses may testify, but do not raise the legal presumption.'
      'A technician or agent of the meter manufacturer': 'Expertise is not the test. The witness must hold public authority.'
    source: 'RA 7832, Section 4; RA 9136, Section 44'

  - id: 1002
    stem: >-
      A shop is disconnected under RA 7832 for meter tampering, which its owner
      denies. What entitles the owner to immediate reconnection while the case
      is heard?
    answer: 'Depositing the amount of the differential billing'
    explain: |
      The differential billing is the estimated value of the unbilled electricity.
      Depositing it with the utility or the court restores service, and it is credited back with interest if the court finds no illegal use.
    wrong:
      'Paying for a new meter and the reconnection fee': 'That does not secure the value of the electricity in dispute.'
      'Filing a sworn denial with the city prosecutor': 'A denial is a defense in the case and does not restore service.'
      'Paying a surcharge of 25% of the current bill': 'That surcharge for a first apprehension is in addition to the value of the electricity.'
    source: 'RA 7832, Section 6'

  - stem: >-
      A customer is finally convicted under RA 7832. For {n} months a tampered
      meter billed {billed} a month, while true use is estimated at {used} a
      month. At {rate}, what must the court order paid to the utility for this
      electricity, apart from fines and surcharges?
    cases:
      1003: { n: 14, billed: 340 kWh, used: 910 kWh, rate: ₱11.50/kWh }
      1004: { n: 22, billed: 1260 kWh, used: 3150 kWh, rate: ₱10.80/kWh }
      1005: { n: 19, billed: 180 kWh, used: 740 kWh, rate: ₱12.25/kWh }
    work:
      unbilled: (used - billed) * n | kWh
      differential: unbilled * rate | ₱
      answer: 2 * differential | ₱
    explain: |
      The differential billing is the value of the unbilled electricity. On final conviction the customer pays the utility double that value.
      Unbilled energy = (true − billed) × months = ({used} − {billed}) × {n} = {unbilled}
      Differential billing = energy × rate = {unbilled} × {rate} = {differential}
      Payment = 2 × {differential} = {answer}
    wrong:
      differential: 'That is the differential billing itself, which a conviction doubles.'
      used * n * rate: 'That charges once for all the energy used, instead of twice for the unbilled part.'
      2 * (used - billed) * 12 * rate: 'That counts one year, which is the least period of recovery and not a limit.'
    source: 'RA 7832, Section 6'

  - id: 1006
    stem: >-
      A corporation's plant is found drawing power through a meter bypass. On
      whom does RA 7832 impose the criminal penalty?
    answer: 'The officers who knowingly allowed it'
    explain: |
      A corporation cannot be imprisoned, so the act reaches the people who run it.
      The penalty falls on the president, manager and officers who knowingly permitted the offense, failed to prevent it or were otherwise responsible.
    wrong:
      'The stockholders, by size of holding': 'Owning shares does not by itself make a person responsible for the offense.'
      'The corporation, but none of its officers': 'The corporate form does not shield the responsible officers.'
      'The worker who wired it, and nobody else': 'Those in charge cannot escape by leaving the work to an employee.'
    source: 'RA 7832, Section 7'

  - id: 1007
    stem: >-
      Under the Anti-Obstruction of Power Lines Act (RA 11361), who determines
      the clearances that make up a power line corridor, for approval by the
      DOE?
    answer: 'The Board of Electrical Engineering'
    explain: |
      The corridor is the land beneath a line and the air space around it, out to the required clearances.
      The Board sets those clearances in accordance with the current Philippine Electrical Code.
    wrong:
      'The Energy Regulatory Commission': 'It issues the Grid and Distribution Codes, but this act does not give it the corridor.'
      'The owner or operator of the line': 'It keeps the corridor clear but does not define it.'
      'The building official of the locality': 'That official sees that builders near the corridor coordinate with the line owner.'
    source: 'RA 11361, Section 5'

  - id: 1008
    stem: >-
      A power line corridor crosses a private farm. Under RA 11361, who has the
      primary duty to prevent obstructions there, and who to remove them?
    answer: 'The landowner prevents, and the line operator removes'
    explain: |
      The landowner controls what is planted or built, so must prevent obstructions and report any.
      Removal near live lines is the duty of the line owner or operator, to whom the landowner gives access.
    wrong:
      'The line operator prevents, and the landowner removes': 'That reverses the duties, and would put a landowner to work near live lines.'
      'The landowner must both prevent and remove them': 'The landowner assists removal by giving access, but does not bear the duty.'
      'The line operator must both prevent and remove them': 'The operator assists prevention, but the primary duty is on the landowner.'
    source: 'RA 11361, Section 8'

  - id: 1009
    stem: >-
      After a storm, a tree in a power line corridor on private land is about to
      fall on a 69 kV line. The landowner cannot be reached. What does RA 11361
      allow the line crew to do?
    answer: 'Enter and clear it without notice to the owner'
    explain: |
      Entry to private land normally follows due notice to, and coordination with, its owner.
      Neither is required when the entry is needed to avert an imminent danger.
    wrong:
      'Enter once a court has issued an order of access': 'The act itself gives the right of access.'
      'Enter once the DENR has issued a cutting permit': 'Clearing the corridor needs notice to the DENR, but no prior permit.'
      'Stay outside until the owner has been notified': 'Notice is the usual rule, but imminent danger is the exception.'
    source: 'RA 11361, Sections 7 and 8'

  - id: 1010
    stem: >-
      A power line corridor crosses private land that the line owner has not
      bought, leased or made any other arrangement for. What is the status of
      that strip under RA 11361?
    answer: 'It bears a legal easement, with compensation'
    explain: |
      The landowner keeps the title, but the strip must stay clear for the line.
      For that burden the landowner is paid an easement fee.
    wrong:
      'It bears a legal easement, without compensation': 'The landowner is entitled to an easement fee.'
      'It passes to the line owner, with compensation': 'An easement limits the use of land and does not transfer it.'
      'It passes to the line owner, without compensation': 'The title stays with the landowner, who is paid for the easement.'
    source: 'RA 11361, Section 5'

  - id: 1011
    stem: >-
      A warehouse is to be built right beside a power line corridor. What does
      RA 11361 require of its owner before the building permit is issued?
    answer: 'Notifying and coordinating with the line operator'
    explain: |
      Cranes, scaffolds and excavation beside a corridor can endanger the line.
      The building official must require this coordination first, and is penalized for issuing the permit without it.
    wrong:
      'Obtaining a written clearance from the ERC': 'The act gives the ERC no part in building permits.'
      'Posting a bond against damage to the line': 'The act asks for coordination, not security.'
      'Paying to have the nearby conductors insulated': 'The act imposes no such work as a condition for the permit.'
    source: 'RA 11361, Sections 14 and 15'
