skill: Ratings and loading
problems:
  - stem: >-
      A {S} single-phase transformer has a {V} secondary that now carries {I}.
      More load of the same power factor will be added. How much more current
      can the secondary supply before it reaches its full nameplate rating?
    cases:
      301: { S: 25 kVA, V: 240 V, I: 45 A }
      302: { S: 37.5 kVA, V: 230 V, I: 70 A }
      303: { S: 50 kVA, V: 240 V, I: 85 A }
    work:
      Ir: S / V | A | 5sf
      answer: Ir - I | A | 1dp
    explain: |
      The rated current of a single-phase winding is its volt-amperes divided by its voltage.
      I~rated~ = kVA × 1000 ÷ V = {S} × 1000 ÷ {V} = {Ir}
      I~spare~ = {Ir} − {I} = {answer}
    wrong:
      Ir: 'That is the whole rated current, of which {I} is already in use.'
      S / (sqrt(3) * V) - I: 'That divides by √3, which is for three-phase transformers.'
      0.8 * S / V - I: 'That applies a power factor of 0.8, but a kVA rating needs none.'

  - stem: >-
      A three-phase transformer is rated {S}, {V1} to {V2}. What is the
      full-load current in each primary line?
    cases:
      304: { S: 500 kVA, V1: 13800 V, V2: 400 V }
      305: { S: 75 kVA, V1: 480 V, V2: 230 V }
      306: { S: 300 kVA, V1: 4160 V, V2: 460 V }
    work:
      answer: S / (sqrt(3) * V1) | A
    explain: |
      A three-phase nameplate gives the total kVA and the line-to-line voltages. Use the voltage of the side that you want.
      I = kVA × 1000 ÷ (√3 × V) = {S} × 1000 ÷ (√3 × {V1}) = {answer}
    wrong:
      S / V1: 'That is the single-phase formula, which leaves out √3.'
      S / (sqrt(3) * V2): 'That is the current in each secondary line.'
      S / (3 * V1): 'That divides by 3, but the line-to-line voltage goes with √3.'

  - stem: >-
      The wye secondary of a transformer gives {VL} between lines and {Vn} from
      line to neutral. Your clamp meter reads {Ia}, {Ib} and {Ic} on the three
      lines. Adding the three phases, what load does the transformer carry?
    cases:
      307: { VL: 400 V, Vn: 230 V, Ia: 142 A, Ib: 118 A, Ic: 97 A }
      308: { VL: 380 V, Vn: 220 V, Ia: 86 A, Ib: 71 A, Ic: 55 A }
      309: { VL: 480 V, Vn: 277 V, Ia: 210 A, Ib: 185 A, Ic: 156 A }
    work:
      It: Ia + Ib + Ic | A
      answer: Vn * It | kVA
    explain: |
      Each winding of a wye carries its line current at the line-to-neutral voltage.
      Sum of currents = {Ia} + {Ib} + {Ic} = {It}
      S = V~N~ × sum ÷ 1000 = {Vn} × {It} ÷ 1000 = {answer}
    wrong:
      VL * It: 'That uses {VL}, but each winding has {Vn} across it.'
      sqrt(3) * VL * Ia: 'That treats all three lines as carrying the highest reading.'
      sqrt(3) * VL * It: 'That puts the sum into √3 × V × I, a formula that takes the current of one line.'

  - stem: >-
      A transformer will feed {n} pump motors of {P} each, all running at full
      load. Each is {eff} efficient and has a power factor of {pf}. Take 1 hp as
      746 W. What running load must the transformer carry?
    cases:
      310: { n: 3, P: 10 hp, eff: 88%, pf: 0.82 }
      311: { n: 4, P: 25 hp, eff: 91%, pf: 0.85 }
      312: { n: 5, P: 7.5 hp, eff: 86%, pf: 0.80 }
    work:
      Po: n * P | kW | 5sf
      ed: eff
      Pin: Po / ed | kW | 5sf
      answer: Pin / pf | kVA
    explain: |
      Horsepower is output at the shaft. The transformer must supply the input, counted in kVA.
      P~out~ = {n} × {P} × 746 ÷ 1000 = {Po}
      P~in~ = P~out~ ÷ efficiency = {Po} ÷ {ed} = {Pin}
      S = P~in~ ÷ pf = {Pin} ÷ {pf} = {answer}
    wrong:
      Pin: 'That is the input in kilowatts; it must still be divided by the power factor.'
      Po / pf: 'That leaves out the efficiency, so it misses the losses of the motors.'
      Pin * pf: 'That multiplies by the power factor instead of dividing.'

  - stem: >-
      A single-phase transformer is rated {S}, {V1} to {V2}, with {z}
      impedance. The primary voltage holds steady. What secondary current flows
      in a dead short across the {V2} terminals?
    cases:
      313: { S: 25 kVA, V1: 480 V, V2: 120 V, z: 3.5% }
      314: { S: 50 kVA, V1: 2400 V, V2: 240 V, z: 2.2% }
      315: { S: 37.5 kVA, V1: 4160 V, V2: 230 V, z: 2.4% }
    work:
      Ir: S / V2 | A | 6sf
      zd: z
      answer: Ir / zd | A | 0dp
    explain: |
      In a short at its terminals, the transformer's own impedance is all that limits the current. The breaker must be able to interrupt this much.
      I~rated~ = {S} × 1000 ÷ {V2} = {Ir}
      Z = {z} = {zd}
      I~short~ = I~rated~ ÷ Z = {Ir} ÷ {zd} = {answer}
    wrong:
      Ir / (sqrt(3) * zd): 'That finds the rated current with √3, but this unit is single-phase.'
      S / V1 / zd: 'That is the current in the primary during the short.'
      Ir: 'That is the full-load current; it must still be divided by the impedance.'

  - stem: >-
      Each house in a subdivision has {P} of connected load. At the evening
      peak, {df} of this load is on, at a power factor of {pf}. How many houses
      can one {S} transformer serve without going over its rating?
    cases:
      316: { P: 6 kW, df: 40%, pf: 0.85, S: 50 kVA }
      317: { P: 5 kW, df: 45%, pf: 0.80, S: 37.5 kVA }
      318: { P: 8 kW, df: 35%, pf: 0.90, S: 75 kVA }
    choice: '{answer} houses'
    work:
      Pd: P * df | kW
      Sd: Pd / pf | kVA
      x: S / Sd | 1dp
      answer: floor(x)
    explain: |
      A transformer is sized for the load that is on at one time, counted in kVA.
      Demand of one house = {df} of {P} = {Pd}
      S = P ÷ pf = {Pd} ÷ {pf} = {Sd}
      Houses = {S} ÷ {Sd} = {x}, rounded down to {answer}
    wrong:
      floor(S / Pd): 'That treats kilowatts as kVA and leaves out the power factor.'
      floor(S * pf / P): 'That counts the whole connected load as on at once.'
      floor(S / (Pd * pf)): 'That multiplies the kilowatts by the power factor instead of dividing.'

  - id: 319
    stem: >-
      A customer asks why his transformer is rated in kVA and not in
      kilowatts. What is the reason?
    answer: 'Voltage and current set its heating, at any power factor'
    explain: |
      Heat limits what a transformer can carry. Core loss depends on the voltage, and winding loss on the current.
      Rated current heats it just as much when the load takes few kilowatts at a poor power factor.
    wrong:
      'The kVA figure is its output with its own losses added': 'kVA is volts times amperes, not kilowatts plus losses.'
      'It passes reactive power rather than real power': 'It passes both, in whatever mix the load takes.'
      'It holds the power factor of its load at a fixed value': 'The load sets the power factor, and the transformer does not correct it.'

  - id: 320
    stem: >-
      A 10 kVA transformer has a 120/240 V three-wire secondary. Its whole load
      is 8 kVA of 120 V equipment, all connected between one line and the
      neutral. What is the condition of the transformer?
    answer: 'Half of the secondary is overloaded'
    explain: |
      Each 120 V half of the secondary is wound for half of the nameplate kVA, here 5 kVA.
      Divide the 120 V loads between the two lines so that neither half carries more than that.
    wrong:
      'The primary winding is overloaded': 'The primary carries 8 kVA, which is within its 10 kVA rating.'
      'Both secondary halves are overloaded': 'The half with no load on it carries no current.'
      'All the windings are within their ratings': 'The total is under 10 kVA, but a 5 kVA half is carrying 8 kVA.'

  - id: 321
    stem: >-
      A dry-type transformer feeds a floor full of computers. It overheats at
      85% of its rated current, although its voltage and ventilation are
      normal. Which replacement is made for this load?
    answer: 'A K-rated transformer'
    explain: |
      Many electronic power supplies draw current in pulses. The harmonics in these pulses add eddy-current heat in the windings.
      A K-rated unit is built to carry such current without overheating.
    wrong:
      'A buck-boost transformer': 'That corrects a small voltage error, and the voltage here is normal.'
      'An autotransformer': 'That saves copper but has no allowance for harmonic heating.'
      'A unit with more taps': 'Taps adjust the voltage and do nothing about harmonic currents.'

  - id: 322
    stem: >-
      The nameplate of a 480 V to 240 V transformer shows "Impedance 5%". Which
      factory test result does this figure describe?
    answer: 'With the secondary shorted, 24 V drives rated primary current'
    explain: |
      Percent impedance is the share of rated voltage that pushes rated current through the transformer's own windings.
      Here that is 5% of 480 V, or 24 V. A lower figure means less voltage drop but more fault current.
    wrong:
      'With the secondary open, 24 V drives rated primary current': 'With the secondary open, even the full 480 V drives very little current.'
      'With the secondary shorted, 480 V drives 5% of rated current': 'Full voltage on a shorted unit would drive 20 times the rated current.'
      'With the secondary open, 480 V drives 5% of rated current': 'That describes the exciting current, which is a different figure.'
