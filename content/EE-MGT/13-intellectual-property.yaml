skill: Intellectual property
problems:
  - id: 1301
    stem: >-
      An engineer independently devises a surge suppressor. A search then shows
      that a stranger fully described the same device in a foreign journal five
      years ago, but never patented or built it. Can the engineer patent it in
      the Philippines under RA 8293?
    answer: 'No, because the article destroys its novelty'
    source: 'RA 8293, Sections 23 and 24'
    explain: |
      An invention must be new against the prior art: all that was made public anywhere in the world before filing.
      It does not matter whether the applicant knew of the earlier disclosure.
    wrong:
      'No, because the copyright in the article covers it': 'Copyright covers the text and drawings, not the device that they describe.'
      'Yes, because the article was published abroad': 'Prior art is worldwide.'
      'Yes, because nobody has patented it before': 'Prior art includes publications as well as patents.'

  - id: 1302
    stem: >-
      A technician's improved cable clamp is new and can be made in industry, but
      the improvement would be obvious to a person skilled in the field. Which
      form of protection under RA 8293 can still cover the way it works?
    answer: 'A utility model'
    source: 'RA 8293, Section 109'
    explain: |
      An invention patent needs novelty, an inventive step and industrial applicability.
      A utility model drops the inventive step, and in return gives a shorter term of protection.
    wrong:
      'An invention patent': 'An obvious improvement lacks the inventive step that a patent needs.'
      'An industrial design': 'That protects appearance, not technical function.'
      'A copyright': 'That would cover a drawing of the clamp, not the way it works.'

  - id: 1303
    stem: >-
      A firm has developed a new desk lamp. Which of its features is a proper
      subject for registration as an industrial design under RA 8293?
    answer: 'The ornamental shape of its housing'
    source: 'RA 8293, Sections 112 and 113'
    explain: |
      An industrial design protects the appearance of an article: its shape, lines or pattern.
      Features dictated by a technical result are left to patents and utility models.
    wrong:
      'The circuit that dims it without flicker': 'A technical solution is a matter for a patent or utility model.'
      'The brand name under which it is sold': 'A name that identifies the source of goods is a trademark.'
      'The screw thread that makes its parts fit': 'A shape dictated by function is excluded from design protection.'

  - id: 1304
    stem: >-
      A startup's program for sizing feeders is protected by copyright alone.
      Under RA 8293, which act by a rival, done without permission, infringes
      that right?
    answer: 'Copying its source code into a product given away free'
    source: 'RA 8293, Sections 172, 175 and 177'
    explain: |
      Copyright protects the expression of a work, such as its code, from the moment of creation.
      It does not reach ideas, methods or formulas, and copying can infringe even when no price is charged.
    wrong:
      'Writing new code that performs the same calculations': 'Function is not protected, so an independently written program is lawful.'
      'Explaining its sizing method in a textbook for sale': 'A method may be described by anyone in their own words.'
      'Using the same formulas in a commercial spreadsheet': 'Formulas are ideas, which copyright leaves free.'

  - id: 1305
    stem: >-
      A firm must choose between patenting and trade secrecy for each of four
      inventions. For which one is secrecy the most workable?
    answer: 'A curing process that leaves no trace in the product'
    explain: |
      A trade secret lasts as long as it stays secret, but gives no right against reverse engineering or independent discovery.
      It suits know-how that stays inside the plant and cannot be worked out from what is sold.
    wrong:
      'A latch mechanism inside a breaker sold in stores': 'Any buyer may open the breaker and lawfully learn the mechanism.'
      'A circuit that can be traced from the board of the product': 'Secrecy gives no protection against reverse engineering.'
      'A signaling method to be published in an industry standard': 'Publication ends the secret.'

  - id: 1306
    stem: >-
      A charger was patented ten years ago in Japan, and protection was never
      sought anywhere else. The patent is in force. Which act by an unlicensed
      Philippine firm can the owner stop with it?
    answer: 'Shipping the chargers to Japan for sale there'
    explain: |
      A patent is territorial: it gives rights only in the country that granted it.
      There it covers making, using, selling and importing, wherever the goods were made.
    wrong:
      'Selling the chargers to a Japanese-owned hotel in Cebu': 'A Japanese patent has no force in the Philippines, whoever the buyer is.'
      'Exporting the chargers from Cebu to Vietnam': 'Neither country has granted a patent on the charger.'
      'Studying the Japanese patent to design a rival charger': 'Patents are published so that anyone may learn from them.'

  - id: 1307
    stem: >-
      Two engineers independently make the same invention, and both apply for a
      Philippine patent. Neither disclosed it earlier or has applied abroad. Who
      has the right to the patent under RA 8293?
    answer: 'The one who first filed an application'
    source: 'RA 8293, Section 29'
    explain: |
      The Philippines, like nearly every country, follows the first-to-file rule.
      A filing date is certain and public, and the rule rewards prompt disclosure.
    wrong:
      'The one who first recorded the idea': 'A dated notebook shows who conceived it first, which does not set priority.'
      'The one who first built a prototype': 'Building the invention gives no priority over an earlier application.'
      'The two engineers, as joint owners': 'Joint ownership arises when people make an invention together.'

  - id: 1308
    stem: >-
      A startup is choosing a brand for its LED lamps. If nobody else uses any of
      these names, which would make the strongest trademark under RA 8293?
    answer: 'An invented word with no meaning'
    source: 'RA 8293, Sections 121 and 123'
    explain: |
      A mark is protected because it distinguishes the goods of one seller from those of others.
      Coined words are the most distinctive; words that describe or name the goods must stay free for all sellers.
    wrong:
      'A phrase that describes their brightness': 'A descriptive term is weak until buyers have come to link it with one seller.'
      'The everyday local word for a lamp': 'The generic name of a product cannot be reserved for one seller.'
      'The name of the city that makes them': 'A term of geographic origin describes the goods and is open to other makers there.'

  - id: 1309
    stem: >-
      Ana holds a broad patent on an inverter. Ben later patents an improvement
      that cannot be built without using her invention. Both patents are in force
      under RA 8293. With no license of any kind, who may sell the improved
      inverter in the Philippines?
    answer: 'Neither Ana nor Ben'
    source: 'RA 8293, Section 71'
    explain: |
      A patent is a right to exclude others, not a permission to practice the invention.
      The improved inverter falls under both patents, so each owner can block the other. The usual cure is a cross-license.
    wrong:
      'Ben but not Ana': 'His own patent gives him no right to use her invention.'
      'Ana but not Ben': 'She may sell the basic inverter, but the improvement is his.'
      'Either Ana or Ben': 'Each would infringe the patent of the other.'

  - id: 1310
    stem: >-
      A university wants to keep ownership of its patent on a battery monitor and
      earn royalties from several competing manufacturers in the same market.
      What should it offer each of them?
    answer: 'A nonexclusive license'
    explain: |
      A license permits use while the owner keeps title; an assignment transfers the title itself.
      Unless a license promises exclusivity, the owner may grant the same rights to others.
    wrong:
      'An exclusive license': 'That promises the market to one licensee and shuts out the rest.'
      'A deed of assignment': 'That gives up ownership of the patent.'
      'A nondisclosure agreement': 'That protects confidential information and grants no right to manufacture.'
