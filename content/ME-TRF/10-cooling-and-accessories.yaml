skill: Cooling and accessories
problems:
  - id: 1001
    stem: >-
      The core and coils of a pole transformer sit in a tank of mineral oil.
      Which two jobs does the oil do?
    answer: 'It insulates the coils and carries heat to the tank'
    explain: |
      Oil soaks the paper and fills the gaps, where it withstands far more voltage than air.
      Warm oil also rises from the coils and cools at the tank wall, so a low level risks both flashover and overheating.
    wrong:
      'It insulates the coils and carries flux between them': 'Oil is not magnetic; the steel core carries the flux.'
      'It grounds the core and carries heat to the tank': 'Oil does not conduct; a metal strap grounds the core.'
      'It grounds the core and carries flux between the coils': 'Oil is neither a conductor nor a magnetic material.'

  - id: 1002
    stem: >-
      On the oil-filled transformer shown, drum A is kept partly full of oil.
      What is its purpose?
    figure: oil-transformer
    answer: 'To give the oil room to expand'
    explain: |
      Drum A is the conservator. Oil swells as it warms and shrinks as it cools.
      The level rises and falls in the drum while the main tank stays full, so little oil is exposed to air.
    wrong:
      'To give off most of the heat': 'The radiators do that, with their large surface.'
      'To filter sludge out of the oil': 'It holds no filter; oil is cleaned by a separate machine.'
      'To hold oil for the tap changer': 'Its pipe leads to the main tank, whose oil it keeps topped up.'

  - id: 1003
    stem: >-
      The Buchholz relay of a transformer has slowly filled with gas and gives
      an alarm. The oil level is normal, and a test shows that the gas can
      burn. What does this point to?
    answer: 'A small fault developing inside the tank'
    explain: |
      Sparking or a hot spot breaks oil and paper down into gas, which rises toward the conservator and is trapped in the relay.
      Slow gas gives an alarm. A violent fault pushes a surge of oil through the relay and trips the unit.
    wrong:
      'Air left over from the last oil filling': 'Trapped air can cause the alarm, but air does not burn.'
      'A flashover on the outside of a bushing': 'An arc in the open air makes no gas inside the tank.'
      'Moist air drawn in through the breather': 'That air stays above the oil in the conservator, and it does not burn.'

  - id: 1004
    stem: >-
      A self-cooled transformer has lost some oil through a leak. The coils are
      still covered, but the level is below the upper pipes of the radiators.
      What happens under load?
    answer: 'The tank runs hot and the radiators stay cool'
    explain: |
      Hot oil rises, enters the radiators at the top, sinks as it cools and returns at the bottom.
      With the level below the upper pipes, this loop is broken and the heat stays in the tank.
    wrong:
      'The tank stays cool and the radiators run hot': 'The heat is made in the tank, and no hot oil now reaches the radiators.'
      'The tank and the radiators both run hotter': 'That is the sign of an overload, with the oil still circulating.'
      'The tank and the radiators both run as before': 'Covering the coils is not enough; the oil must also circulate.'

  - stem: >-
      The insulation of a dry-type transformer is rated for {Tm}. The room is at
      {Ta}, and the average winding temperature rise is {Tr}. The hottest spot
      runs {Th} above the winding average. How far is that spot below the
      insulation limit?
    cases:
      1005: { Tm: 220 °C, Ta: 34 °C, Tr: 115 °C, Th: 30 °C }
      1006: { Tm: 180 °C, Ta: 38 °C, Tr: 100 °C, Th: 25 °C }
      1007: { Tm: 150 °C, Ta: 32 °C, Tr: 76 °C, Th: 20 °C }
    work:
      T: Ta + Tr + Th | °C
      answer: Tm - T | °C
    explain: |
      Temperature rise is counted above the surrounding air, so a hotter room means a hotter winding.
      Hottest spot = {Ta} + {Tr} + {Th} = {T}
      Margin = {Tm} − {T} = {answer}
    wrong:
      Tm - Tr - Th: 'That treats the rise as the winding temperature and leaves out the room.'
      Tm - Ta - Tr: 'That is the margin of the winding average, not of the hottest spot.'
      Tm - Tr: 'That leaves out both the room temperature and the hottest spot.'

  - id: 1008
    stem: >-
      A transformer is needed on the tenth floor of an office building. Why is
      a dry type usually chosen instead of a mineral-oil type?
    answer: 'It has no liquid that can leak or burn'
    explain: |
      Mineral oil can spill and feed a fire, so indoors it generally needs a fire-resistant vault.
      A dry type is cooled by air and can stand in an electrical room near its load.
    wrong:
      'It needs no flow of air around it': 'Air is its coolant, so its vents must be kept clear.'
      'It runs more quietly at the same rating': 'Dry types are usually louder, since no oil and tank muffle the core.'
      'Its windings run cooler at the same load': 'Air cools less well than oil, so its windings run hotter.'

  - id: 1009
    stem: >-
      A sealed transformer has tripped. A spring-loaded disk on its cover has
      lifted and closed again, raising a flag and spraying oil. What is this
      device there to prevent?
    answer: 'Bursting of the tank during an internal fault'
    explain: |
      This is the pressure-relief device. An arc under oil makes gas very quickly, and the disk lets the pressure out.
      A raised flag is a sign of a serious fault. Do not energize the unit until it has been tested.
    wrong:
      'Collapse of the tank when the oil cools': 'Cooling lowers the pressure, and this disk opens outward on high pressure.'
      'Flashover of the bushings during a storm': 'Surge arresters protect against that.'
      'Overheating of the oil during a long overload': 'A temperature switch guards against that; this disk responds to pressure.'

  - id: 1010
    stem: >-
      On your morning round, the oil thermometer of a transformer points to
      55 °C. Its red drag pointer, which you reset yesterday, rests at 95 °C.
      What does the red pointer tell you?
    answer: 'The oil reached 95 °C at some time since the reset'
    explain: |
      The main pointer pushes the drag pointer up the scale and leaves it at the highest reading.
      It reveals a heavy load or a cooling failure that happened while nobody was watching.
    wrong:
      'The windings are at 95 °C now, while the oil is at 55 °C': 'Winding temperature needs its own indicator; this one senses the oil.'
      'The cooling fans are set to start when the oil is at 95 °C': 'Fan contacts have fixed settings, which are not reset on each round.'
      'The oil has averaged 95 °C over the time since the reset': 'The pointer cannot move down by itself, so it holds the peak, not an average.'
