skill: Generation cost and tariffs
problems:
  - stem: >-
      A plant costs {c} to build, and its annual fixed charges are {r} of that
      cost. Fuel and other running costs come to {v}. At a capacity factor of
      {CF} over a year of {T}, what is the total cost of its energy?
    const: { T: 8760 h }
    cases:
      201: { c: ₱105000/kW, r: 14%, v: ₱3.40/kWh, CF: 72% }
      202: { c: ₱62000/kW, r: 15%, v: ₱4.80/kWh, CF: 55% }
      203: { c: ₱165000/kW, r: 12%, v: ₱0.60/kWh, CF: 46% }
    work:
      F: c * r | ₱/kW
      t: T * CF | h | 5sf
      f: F / t | ₱/kWh | 3dp
      answer: f + v | ₱/kWh | 2dp
    explain: |
      The yearly fixed charge on each kilowatt is spread over the energy that the kilowatt really generates.
      Fixed charge = {c} × {r} = {F}
      Equivalent full-load hours = {T} × {CF} = {t}
      Fixed cost of energy = {F} / {t} = {f}
      Total = fixed + running = {f} + {v} = {answer}
    wrong:
      F / T + v: 'That spreads the fixed charges as if the plant ran at full output all year.'
      f: 'That leaves out the running costs.'
      F * CF / T + v: 'That multiplies the fixed cost by the capacity factor instead of dividing by it.'

  - stem: >-
      A base-load plant has an annual fixed cost of {F1} and a running cost of
      {v1}. For a peaking plant, the figures are {F2} and {v2}. Beyond how many
      hours of use a year is a block of load cheaper to serve from the
      base-load plant?
    cases:
      204: { F1: ₱16000/kW, v1: ₱3.60/kWh, F2: ₱6500/kW, v2: ₱8.90/kWh }
      205: { F1: ₱28000/kW, v1: ₱1.20/kWh, F2: ₱7200/kW, v2: ₱10.50/kWh }
      206: { F1: ₱18500/kW, v1: ₱3.10/kWh, F2: ₱5800/kW, v2: ₱7.80/kWh }
    work:
      dF: F1 - F2 | ₱/kW
      dv: v2 - v1 | ₱/kWh | 2dp
      answer: dF / dv | h | 0dp
    explain: |
      The plants break even when the saving in running cost has repaid the extra fixed cost.
      Extra fixed cost = {F1} − {F2} = {dF}
      Running cost saved = {v2} − {v1} = {dv}
      t = ({dF}) / ({dv}) = {answer}
    wrong:
      F1 / dv: 'That ignores the fixed cost of the peaking plant.'
      dF / v2: 'That ignores the running cost of the base-load plant.'
      dF / (v1 + v2): 'That adds the two running costs instead of taking their difference.'

  - stem: >-
      In a month of {T}, a factory has a maximum demand of {P}, a load factor of
      {LF} and a constant power factor of {pf}. Its tariff is {d} of maximum
      demand plus {c}. What is its bill?
    const: { T: 720 h }
    cases:
      207: { P: 360 kW, LF: 45%, pf: 0.75, d: ₱620/kVA, c: ₱6.50/kWh }
      208: { P: 640 kW, LF: 55%, pf: 0.80, d: ₱710/kVA, c: ₱5.75/kWh }
      209: { P: 195 kW, LF: 35%, pf: 0.78, d: ₱540/kVA, c: ₱7.50/kWh }
    work:
      S: P / pf | kVA
      E: P * LF * T | kWh
      answer: S * d + E * c | ₱
    explain: |
      A two-part tariff bills the peak apparent power and the real energy separately.
      S = P / pf = {P} / {pf} = {S}
      E = P × load factor × T = {P} × {LF} × {T} = {E}
      Bill = {S} × {d} + {E} × {c} = {answer}
    wrong:
      P * d + E * c: 'That applies the demand rate to kilowatts instead of kilovolt-amperes.'
      P * pf * d + E * c: 'That multiplies by the power factor to get kVA instead of dividing by it.'
      E * c: 'That is the energy charge without the demand charge.'

  - stem: >-
      A block tariff charges {r1} for the first {E1} in a month, {r2} for the
      next {E2}, and {r3} for the rest. There are no other charges. How much
      energy did a household use if its bill is {B}?
    cases:
      210: { r1: ₱8.20/kWh, E1: 50 kWh, r2: ₱9.60/kWh, E2: 150 kWh, r3: ₱11.50/kWh, B: ₱3322 }
      211: { r1: ₱7.50/kWh, E1: 80 kWh, r2: ₱9.80/kWh, E2: 120 kWh, r3: ₱12.40/kWh, B: ₱4814 }
      212: { r1: ₱8.80/kWh, E1: 100 kWh, r2: ₱10.40/kWh, E2: 250 kWh, r3: ₱12.50/kWh, B: ₱5630 }
    work:
      B2: E1 * r1 + E2 * r2 | ₱
      E3: (B - B2) / r3 | kWh
      answer: E1 + E2 + E3 | kWh | 0dp
    explain: |
      Each rate applies just to the energy inside its own block.
      Cost of the first two blocks = {E1} × {r1} + {E2} × {r2} = {B2}
      Energy in the last block = ({B} − {B2}) / {r3} = {E3}
      E = {E1} + {E2} + {E3} = {answer}
    wrong:
      B / r3: 'That prices all of the energy at the rate of the last block.'
      E3: 'That is the energy in the last block alone.'
      B / r1: 'That prices all of the energy at the rate of the first block.'

  - stem: >-
      A plant with a fixed kilowatt demand and a poor power factor pays {d} of
      maximum demand each month.
      Correction equipment costs {c} installed, and its annual charges
      are {r} of that cost. Which power factor gives the lowest total annual
      cost?
    cases:
      213: { d: ₱150/kVA, c: ₱3200/kVAR, r: 18% }
      214: { d: ₱180/kVA, c: ₱2800/kVAR, r: 20% }
      215: { d: ₱125/kVA, c: ₱3600/kVAR, r: 16% }
    work:
      a: 12 * d | ₱/kVA
      b: c * r | ₱/kVAR
      s: b / a
      answer: sqrt(1 - s^2) | 3dp
    explain: |
      One more kVAR of correction removes sin θ kVA of demand, so correction pays until sin θ equals the ratio of the annual costs.
      Annual cost of demand, a = 12 × {d} = {a}
      Annual cost of correction, b = {c} × {r} = {b}
      sin θ = b / a = ({b}) / ({a}) = {s}
      pf = √(1 − sin² θ) = √(1 − {s}²) = {answer}
    wrong:
      cos(0): 'Near unity, the last kVAR of correction costs more than the demand that it saves.'
      1 - s^2: 'That is cos² θ; the square root was left out.'
      1 - s: 'That takes cos θ as 1 − sin θ.'

  - stem: >-
      Under a time-of-use tariff, a mall pays {rp} on peak and {ro} off peak.
      Its battery, with a round-trip efficiency of {eta}, charges off peak and
      delivers {E} on peak each day. By how much does this cut the daily energy
      bill?
    cases:
      216: { rp: ₱9.80/kWh, ro: ₱5.20/kWh, eta: 86%, E: 640 kWh }
      217: { rp: ₱11.40/kWh, ro: ₱6.30/kWh, eta: 88%, E: 1260 kWh }
      218: { rp: ₱8.70/kWh, ro: ₱4.90/kWh, eta: 82%, E: 385 kWh }
    work:
      Ec: E / eta | kWh | 6sf
      answer: E * rp - Ec * ro | ₱ | 0dp
    explain: |
      The battery avoids peak purchases, but it must take in more energy than it gives back.
      Charging energy = E / η = {E} / {eta} = {Ec}
      Saving = cost avoided − cost of charging = {E} × {rp} − {Ec} × {ro} = {answer}
    wrong:
      E * (rp - ro): 'That ignores the energy lost in the round trip.'
      E * rp - E * eta * ro: 'That multiplies by the efficiency, so the battery takes in less than it delivers.'
      E * rp: 'That leaves out the cost of charging.'

  - id: 219
    stem: >-
      A grid has a geothermal plant, a diesel plant, an open-cycle gas turbine
      and a storage hydro plant with water for about four hours a day. Which is
      best placed at the base of the load curve?
    answer: 'The geothermal plant'
    explain: |
      Base load goes to a plant that is cheap to run and can hold its output around the clock.
      A geothermal plant is costly to build but burns no fuel, and its wells work best at a steady flow.
    wrong:
      'The storage hydro plant': 'It is cheap to run, but its limited water is worth most during the peak.'
      'The open-cycle gas turbine': 'Its low capital cost and high fuel cost suit short runs at the peak.'
      'The diesel plant': 'It starts quickly, but its fuel is too costly for running all day.'

  - id: 220
    stem: >-
      A tariff has a ratchet: the billing demand is the greater of the month's
      own peak and 80% of the highest peak in the previous 11 months. Whose
      bills does this clause raise the most, in proportion?
    answer: 'A cannery that packs for three months a year'
    explain: |
      A ratchet makes a customer pay all year for the capacity kept ready for its highest peak.
      It takes effect when monthly peaks differ widely, as with a seasonal load. The pattern within a day or a week does not matter.
    wrong:
      'A bakery that bakes for three hours every day': 'Its load factor is poor, but it sets about the same peak every month.'
      'A market that opens for two days every week': 'It reaches about the same peak in every month, so the ratchet never applies.'
      'A data center that runs near its peak all year': 'Each month’s own peak is already above the ratchet level.'

  - id: 221
    stem: >-
      A three-part tariff has a customer charge, a demand charge and an energy
      charge. Which of the utility's costs is the demand charge meant to
      recover?
    answer: 'Fixed charges on its substation capacity'
    explain: |
      Each part of the tariff follows what causes the cost.
      Plant, lines and substations are sized for peak demand, so their interest and depreciation are billed per kW or kVA.
    wrong:
      'Fuel burned in its peaking plants': 'Fuel varies with the kilowatt-hours generated, so it belongs to the energy charge.'
      'Reading and billing its demand meters': 'Those costs vary with the number of accounts, so they belong to the customer charge.'
      'Energy lost as heat in its feeders': 'Lost kilowatt-hours are recovered with the energy charge.'
