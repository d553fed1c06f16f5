skill: Magnets and magnetic circuits
problems:
  - stem: >-
      The pole face of an electromagnet measures {a} by {b}. A flux of {F} passes
      through it. What is the flux density?
    cases:
      1201: { a: 15 cm, b: 4 cm, F: 7.2 mWb }
      1202: { a: 8 cm, b: 5 cm, F: 3.2 mWb }
      1203: { a: 15 cm, b: 8 cm, F: 9 mWb }
    work:
      A: a * b | m²
      Fw: F | Wb
      answer: Fw / A | T
    explain: |
      Flux density is flux per unit of area. One tesla is one weber per square meter.
      A = {a} × {b} ÷ 10,000 = {A}
      Φ = {F} ÷ 1000 = {Fw}
      B = Φ ÷ A = {Fw} ÷ {A} = {answer}
    wrong:
      bare(F / (a * b)): 'That divides milliwebers by square centimeters without converting either.'
      bare(Fw / (a * b / 100)): 'That takes 100 cm² as one square meter; it takes 10,000 cm².'
      bare(A / Fw): 'That divides the area by the flux, which is upside down.'

  - stem: >-
      A contactor coil has {N} turns and a resistance of {R}. It is fed from
      {V} DC through a series resistor of {Rs}. What magnetomotive force, in
      ampere-turns, does the coil make?
    cases:
      1204: { N: 2000, R: 80 Ω, V: 24 V, Rs: 40 Ω }
      1205: { N: 4500, R: 300 Ω, V: 48 V, Rs: 100 Ω }
      1206: { N: 8000, R: 880 Ω, V: 110 V, Rs: 220 Ω }
    work:
      I: V / (R + Rs) | A
      answer: N * I | At
    explain: |
      Magnetomotive force (mmf) drives the flux. It is the number of turns times the current.
      I = V ÷ R~T~ = {V} ÷ ({R} + {Rs}) = {I}
      mmf = N × I = {N} × {I} = {answer}
    wrong:
      N * V / R: 'That leaves out the series resistor and puts the full supply on the coil.'
      N * V / Rs: 'That finds the current from the series resistor alone, without the resistance of the coil.'
      bare(N * V): 'That multiplies the turns by the voltage instead of the current.'

  - stem: >-
      An iron ring has an average magnetic path of {l}. It needs a magnetizing
      force of {H}. What current must flow in its coil of {N} turns?
    cases:
      1207: { l: 40 cm, H: 1500 At/m, N: 250 }
      1208: { l: 60 cm, H: 800 At/m, N: 400 }
      1209: { l: 25 cm, H: 1200 At/m, N: 200 }
    work:
      lm: l | m
      F: H * lm | At
      answer: F / N | A
    explain: |
      Magnetizing force H is the ampere-turns for each meter of magnetic path.
      Length = {l} ÷ 100 = {lm}
      mmf = H × length = {H} × {lm} = {F}
      I = mmf ÷ N = {F} ÷ {N} = {answer}
    wrong:
      bare(H / N): 'That leaves out the length of the path.'
      bare(H / lm / N): 'That divides by the length of the path instead of multiplying.'
      bare(N / F): 'That divides the turns by the ampere-turns, which is upside down.'

  - id: 1210
    stem: >-
      You test a steel bar with a compass. Which result proves that the bar is
      itself a magnet?
    answer: 'One end repels the north tip of the needle'
    explain: |
      Like poles repel and unlike poles attract, but plain steel also attracts either pole of a magnet.
      So repulsion is the sure test: it needs a pole on both objects.
    wrong:
      'One end attracts the north tip of the needle': 'Unmagnetized steel attracts the north tip too.'
      'One end attracts the south tip of the needle': 'The needle magnetizes plain steel nearby and is drawn to it.'
      'Both ends attract the same needle tip': 'That is just how an unmagnetized bar behaves.'

  - id: 1211
    stem: 'A bar magnet falls and snaps in two, halfway between its poles. What are the pieces?'
    answer: 'Two magnets, each with both poles'
    explain: |
      A magnet is made of tiny magnetic regions, called domains, that point the same way.
      They still do so after the break, so a new north and a new south pole appear at the broken faces.
    wrong:
      'One north pole and one south pole': 'Poles come in pairs and cannot be separated by breaking.'
      'Two plain bars with no poles': 'The domains in each piece stay lined up.'
      'One magnet and one plain bar': 'Both halves were magnetized alike, and both stay so.'

  - id: 1212
    stem: 'Why is the core of a DC relay made of soft iron instead of hardened steel?'
    answer: 'It keeps little magnetism after the current stops'
    explain: |
      Soft iron is easy to magnetize and easy to demagnetize.
      A hardened steel core would become a permanent magnet and could hold the relay closed.
    wrong:
      'It keeps strong magnetism after the current stops': 'That describes hardened steel, and it could stop the relay from releasing.'
      'It carries the coil current with less heating': 'The coil is insulated from the core, which carries flux and not the coil current.'
      'It offers more reluctance to the magnetic flux': 'Soft iron has low reluctance, which is what a core needs.'

  - id: 1213
    stem: >-
      The DC current in an iron-core electromagnet is raised in equal steps. At
      first the flux rises quickly, but later it hardly rises at all. Why?
    answer: 'The core has reached saturation'
    explain: |
      Iron adds to the flux as its magnetic domains line up with the field of the coil.
      Once nearly all are lined up, more current gives much more heat but little more flux.
    wrong:
      'Eddy currents now cancel the flux': 'Eddy currents die away whenever the DC current is steady.'
      'The core has lost its retentivity': 'Retentivity concerns the magnetism left after the current is turned off.'
      'The reluctance has fallen': 'Lower reluctance would give more flux for each ampere, not less.'

  - id: 1214
    stem: >-
      Dirt holds the armature of a DC electromagnet slightly away from its core.
      The coil current is unchanged. What does this gap do to the magnetic circuit?
    answer: 'Reluctance rises and flux falls'
    explain: |
      Reluctance opposes flux as resistance opposes current: flux = mmf ÷ reluctance.
      Air passes flux far less easily than iron, so even a small gap weakens the pull.
    wrong:
      'Reluctance falls and flux rises': 'That is what happens when the gap closes.'
      'Reluctance rises and flux rises': 'With the same ampere-turns, more reluctance must give less flux.'
      'Reluctance falls and flux falls': 'The flux does fall, but that is because the gap adds reluctance.'

  - id: 1215
    stem: 'A scrap-yard DC magnet is held over pieces of four pure metals. Which one will it lift?'
    answer: 'Nickel'
    explain: |
      Iron, nickel and cobalt are ferromagnetic, so a magnet attracts them strongly.
      Being a good conductor of current does not make a metal magnetic.
    wrong:
      'Copper': 'Copper conducts well, but a steady magnet has no useful pull on it.'
      'Aluminum': 'Aluminum is light, but it is attracted far too weakly to be lifted.'
      'Zinc': 'A magnet holds galvanized sheet by the steel under the zinc.'

  - id: 1216
    stem: >-
      An instrument is disturbed by the steady magnetic field of a nearby DC
      busbar. Which enclosure shields it best?
    answer: 'A box of soft iron'
    explain: |
      Magnetic flux passes through ordinary conductors and insulators alike.
      A box of high permeability gives the flux an easier path and leads it around the instrument.
    wrong:
      'A box of grounded copper': 'Copper screens electric fields, but a steady magnetic field passes through it.'
      'A box of thick rubber': 'Rubber stops current, but not magnetic flux.'
      'A box of sheet lead': 'Lead stops X-rays, but carries flux no better than air.'

  - id: 1217
    stem: >-
      A DC lifting magnet is switched off, but a few small steel washers still
      cling to it minutes later. What holds them?
    answer: 'Residual magnetism in the core'
    explain: |
      Some domains in the iron stay lined up after the current stops.
      The flux left behind is residual magnetism, and the ability to keep it is called retentivity.
    wrong:
      'Eddy currents in the core': 'Eddy currents flow only while the flux is changing.'
      'Static charge on the core': 'The washers touch the metal core, so no difference of charge can remain between them.'
      'Induced current in the coil': 'That current dies away within seconds of switching off.'

  - id: 1218
    stem: 'Which way do the lines of magnetic flux of a bar magnet run?'
    answer: 'North to south outside, south to north inside'
    explain: |
      Flux lines are closed loops that do not cross.
      They leave the north pole, curve through the air to the south pole, and return through the magnet.
    wrong:
      'South to north outside, north to south inside': 'That is reversed; flux leaves a magnet at its north pole.'
      'North to south outside, north to south inside': 'The lines would then end at the south pole instead of closing into loops.'
      'South to north outside, south to north inside': 'Outside the magnet, a compass points away from the north pole.'

  - id: 1219
    stem: >-
      An iron rod is slid into an air-core coil that carries a steady DC current.
      The magnetic field becomes much stronger. Which property of the iron causes
      this?
    answer: 'Its high permeability'
    explain: |
      Permeability tells how easily a material carries magnetic flux.
      Iron has hundreds to thousands of times the permeability of air, so the same ampere-turns give much more flux.
    wrong:
      'Its high reluctance': 'Reluctance opposes flux, and the iron lowers it.'
      'Its high conductivity': 'A copper rod conducts better, yet would not strengthen the field.'
      'Its high retentivity': 'Retentivity is about the magnetism kept after the current stops.'
