skill: Conduit fill
problems:
  - id: 601
    stem: >-
      Four wires will be pulled into a 12 m conduit. Under the PEC, what is the
      largest share of its inside area that they may fill?
    answer: '40%'
    explain: |
      Three or more wires may fill up to 40% of a conduit, counting their insulation.
      The free space lets heat escape, and lets the wires be pulled in or out without damage.
    wrong:
      '60%': 'That is too tight for a full run. The wires would jam and scrape at bends.'
      '80%': 'That is the ampacity factor for four loaded wires, not a fill limit.'
      '25%': 'That is well below the limit, so more wire may go in.'
    source: 'PEC 2017, Chapter 10'

  - id: 602
    stem: >-
      A conduit holds three insulated phase wires and one bare grounding wire.
      Which areas do you add up to check its fill?
    answer: 'All four wires, with any insulation'
    explain: |
      Fill is about space, not about current.
      Everything that takes up room counts: copper, insulation, and a grounding wire whether bare or covered.
    wrong:
      'All four wires, copper area alone': 'Insulation takes up room too. On a small wire it takes more than the copper.'
      'The phase wires, with any insulation': 'The grounding wire is left out for derating, but not for fill.'
      'The phase wires, copper area alone': 'That leaves out both the insulation and the grounding wire.'

  - id: 603
    stem: >-
      Four raceways all have the same 25 mm trade size. Which one has the
      least room for wires?
    answer: 'Schedule 80 PVC conduit'
    explain: |
      A trade size is a name, not the true bore. Schedule 80 has the same outside diameter as Schedule 40, but a thicker wall.
      At 40% fill, the 25 mm size takes 214 mm² of wire in Schedule 40 but 178 mm² in Schedule 80.
    wrong:
      'Rigid metal conduit': 'It is heavy, but it takes 229 mm² of wire, the most of these four.'
      'Electrical metallic tubing': 'It is slimmer outside, but its thin wall leaves room for 222 mm².'
      'Schedule 40 PVC conduit': 'A lower schedule number means a thinner wall, and so more room.'
    source: 'PEC 2017, Chapter 10'

  - id: 604
    stem: >-
      A conduit cast in concrete is at its fill limit with old 3.5 mm² TW
      wires. You must add one more wire of this size. Ampacity is not a problem.
      Which step makes room?
    answer: 'Rewire the run with THHN of the same size'
    explain: |
      THHN has thinner insulation than TW, so the same copper takes less room.
      A 3.5 mm² wire takes 11.9 mm² in TW but 8.6 mm² in THHN.
    wrong:
      'Use more lubricant on the new wire': 'Lubricant eases the pull, but the conduit is still over its limit.'
      'Tape all the wires into a tight bundle': 'Fill is the sum of the wire areas, however tightly they are packed.'
      'Put smaller breakers on the circuits': 'The fill limit does not depend on the current.'
    source: 'PEC 2017, Chapter 10'

  - stem: >-
      A {D} PVC conduit has {U} of usable area at 40% fill. One {s} THHN wire
      takes {a} with its insulation. How many of these wires fit without going
      over the usable area?
    cases:
      610: { D: 20 mm, s: 8.0 mm² }
      611: { D: 40 mm, s: 22 mm² }
      612: { D: 25 mm, s: 14 mm² }
    choice: '{answer} wires'
    work:
      U: conduitArea(D, "PVC40") | mm²
      a: wireArea(s, "THHN") | mm²
      q: U / a | 2dp
      answer: floor(q)
    explain: |
      Divide the usable area by the overall area of one wire, and keep the whole wires.
      Table rows: {D} conduit, {U}; {s} THHN, {a}.
      Wires = {U} ÷ {a} = {q}, so {answer} fit.
    wrong:
      ceil(q): 'That rounds up, and the last wire takes the fill over 40%.'
      floor(U / s): 'That uses the copper area and leaves out the insulation.'
      floor(0.4 * U / a): 'That takes 40% again. The {U} is already 40% of the conduit.'
    source: 'PEC 2017, Chapter 10'

  - stem: |
      A feeder has {n} wires of {s} THHN ({a} each overall) and one {sg} grounding wire ({ag} overall). What is the smallest PVC conduit for it?
      Usable area at 40% fill: {D1}, {U1}; {D2}, {U2}; {D3}, {U3}; {D4}, {U4}.
    cases:
      613: { n: 3, s: 50 mm², sg: 14 mm², D1: 25 mm, D2: 32 mm, D3: 40 mm, D4: 65 mm }
      614: { n: 4, s: 22 mm², sg: 8.0 mm², D1: 20 mm, D2: 25 mm, D3: 32 mm, D4: 50 mm }
      615: { n: 4, s: 50 mm², sg: 22 mm², D1: 32 mm, D2: 40 mm, D3: 50 mm, D4: 80 mm }
    work:
      a: wireArea(s, "THHN") | mm²
      ag: wireArea(sg, "THHN") | mm²
      U1: conduitArea(D1, "PVC40") | mm²
      U2: conduitArea(D2, "PVC40") | mm²
      U3: conduitArea(D3, "PVC40") | mm²
      U4: conduitArea(D4, "PVC40") | mm²
      total: n * a + ag | mm²
      row: conduitArea(conduit(total, "PVC40"), "PVC40") | mm²
      answer: conduit(total, "PVC40") | mm
    explain: |
      Add the overall areas of all the wires, then take the first conduit with that much usable area.
      Wire area = {n} × {a} + {ag} = {total}
      Table row: {answer} conduit takes {row}, which is enough.
    wrong:
      conduit(n * a, "PVC40"): 'That leaves out the grounding wire, which also takes up room.'
      conduit(n * s + sg, "PVC40"): 'That adds the copper sizes and leaves out the insulation.'
      conduit(total / 0.4, "PVC40"): 'That allows for 40% twice. The listed areas already include it.'
    source: 'PEC 2017, Chapter 10'

  - stem: >-
      An inspector measures a conduit as {d} inside diameter. It holds {n} wires
      of {s} THHN, each taking {a} with its insulation. What is the percent
      fill?
    cases:
      616: { d: 20.9 mm, n: 8, s: 5.5 mm² }
      617: { d: 26.6 mm, n: 6, s: 14 mm² }
      618: { d: 35.1 mm, n: 8, s: 22 mm² }
    work:
      a: wireArea(s, "THHN") | mm²
      bore: 0.7854 * d^2 | mm² | 5sf
      total: n * a | mm²
      answer: total / bore | % | 1dp
    explain: |
      Fill is the overall area of the wires as a share of the inside area of the conduit.
      Conduit area = 0.7854 × d^2^ = 0.7854 × {d}^2^ = {bore}
      Wire area = {n} × {a} = {total}
      Fill = {total} ÷ {bore} × 100% = {answer}
    wrong:
      n * s / bore: 'That uses the copper area and leaves out the insulation.'
      total / (4 * bore): 'That puts the diameter into πr², where the radius belongs.'
      total / d^2: 'That leaves out 0.7854, as if the conduit were square.'
    source: 'PEC 2017, Chapter 10'

  - stem: >-
      A {D} EMT run has {U} of usable area at 40% fill. It holds {n} wires that
      take {a1} each. How many {s2} wires, taking {a2} each, can be added
      without going over the usable area?
    cases:
      619: { D: 25 mm, n: 4, a1: 33.2 mm², s2: 5.5 mm² }
      620: { D: 20 mm, n: 4, a1: 23.8 mm², s2: 5.5 mm² }
      621: { D: 32 mm, n: 4, a1: 52.8 mm², s2: 8.0 mm² }
    choice: '{answer} wires'
    work:
      U: conduitArea(D, "EMT") | mm²
      a2: wireArea(s2, "THHN") | mm²
      free: U - n * a1 | mm²
      q: free / a2 | 2dp
      answer: floor(q)
    explain: |
      New wires may take the usable area that the old wires leave free.
      Table rows: {D} EMT, {U}; {s2} THHN, {a2}.
      Free area = {U} − {n} × {a1} = {free}
      Wires = {free} ÷ {a2} = {q}, so {answer} more fit. Their derating is a separate check.
    wrong:
      floor(U / a2) - n: 'That subtracts {n} wires as if the old ones were as small as the new ones.'
      floor(U / a2): 'That is the number for an empty conduit.'
      floor(free / s2): 'That uses the copper area of the new wires and leaves out their insulation.'
    source: 'PEC 2017, Chapter 10'

  - stem: >-
      Assume that a short nipple may be filled to 60%. The table gives {U} as
      the usable area of {D} rigid conduit at 40% fill. How much wire area may
      a nipple of this size hold?
    cases:
      622: { D: 20 mm }
      623: { D: 25 mm }
      624: { D: 40 mm }
    work:
      U: conduitArea(D, "RMC") | mm²
      bore: U / 0.4 | mm² | 5sf
      answer: 0.6 * bore | mm²
    explain: |
      A fill limit is a share of the whole inside area, so find that area first.
      Table row: {D} rigid conduit takes {U} at 40%.
      Whole area = {U} ÷ 0.40 = {bore}
      Nipple limit = 0.60 × {bore} = {answer}
    wrong:
      0.6 * U: 'That takes 60% of the usable area instead of the whole area.'
      1.2 * U: 'That adds 20% of the usable area. The extra 20% is of the whole area.'
      U * 0.4 / 0.6: 'That turns the ratio upside down. A higher fill allows more wire.'

  - stem: >-
      One round jacketed cable, {d} in outside diameter, will be pulled into a
      conduit. It counts as a single wire. The fill limits are 53% for one wire
      and 40% for three or more. What is the least inside area of the conduit?
    cases:
      625: { d: 18 mm }
      626: { d: 24 mm }
      627: { d: 15 mm }
    work:
      a: 0.7854 * d^2 | mm² | 5sf
      answer: a / 0.53 | mm² | 0dp
    explain: |
      A lone cable has no other wires to jam against, so it may fill 53% of the conduit.
      Cable area = 0.7854 × d^2^ = 0.7854 × {d}^2^ = {a}
      Conduit area = {a} ÷ 0.53 = {answer}
    wrong:
      a / 0.4: 'That uses the limit for three or more wires.'
      4 * a / 0.53: 'That puts the diameter into πr², where the radius belongs.'
      d^2 / 0.53: 'That leaves out 0.7854, as if the cable were square.'
    source: 'PEC 2017, Chapter 10'
