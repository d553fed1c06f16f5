skill: Power quality and service standards
problems:
  - id: 701
    stem: >-
      A recorder shows that the rms voltage at a factory fell to 62% of nominal
      for nine cycles and then recovered. How do power quality standards class
      this event?
    answer: 'A voltage sag'
    explain: |
      Voltage events are classed by their depth and their duration.
      A brief, partial drop in rms voltage is a sag, or dip. It is typical of a fault being cleared elsewhere on the system.
    wrong:
      'An undervoltage': 'That term is kept for a long-duration drop, not one of a few cycles.'
      'An interruption': 'In an interruption the voltage is lost almost completely.'
      'A voltage notch': 'A notch lasts a small part of a cycle and comes from converter commutation.'

  - stem: >-
      The line-to-line voltages at a connection point are {V1}, {V2} and {V3}.
      The supply contract measures unbalance by the NEMA method, from the
      greatest deviation from the average. What is the voltage unbalance?
    cases:
      702: { V1: 407 V, V2: 401 V, V3: 386 V }
      703: { V1: 236 V, V2: 233 V, V3: 227 V }
      704: { V1: 473 V, V2: 467 V, V3: 458 V }
    work:
      Va: (V1 + V2 + V3) / 3 | V
      d: Va - V3 | V
      answer: d / Va | % | 3sf
    explain: |
      Unbalance is limited because it overheats motors. It is the greatest deviation, up or down, as a share of the average.
      Average = ({V1} + {V2} + {V3}) / 3 = {Va}
      Greatest deviation = {Va} − {V3} = {d}
      Unbalance = deviation / average = {d} / {Va} = {answer}
    wrong:
      (V1 - V3) / Va: 'That uses the spread from the highest reading to the lowest.'
      (V1 - Va) / Va: 'That uses the highest reading, but the lowest is farther from the average.'
      (abs(V1 - Va) + abs(V2 - Va) + d) / 3 / Va: 'That averages the three deviations instead of taking the greatest.'

  - stem: >-
      At light load a plant draws {I1} of fundamental current with a total
      harmonic distortion of {THD}. Its maximum demand current is {IL} at the
      fundamental, and its transformer is rated {Ir}. What is its total demand
      distortion (TDD) at this time?
    cases:
      705: { I1: 180 A, THD: 24.5%, IL: 640 A, Ir: 902 A }
      706: { I1: 260 A, THD: 18.4%, IL: 850 A, Ir: 1203 A }
      707: { I1: 135 A, THD: 31.6%, IL: 470 A, Ir: 722 A }
    work:
      Ih: THD * I1 | A
      answer: Ih / IL | % | 3sf
    explain: |
      TDD compares the harmonic current with the maximum demand current, so a small but distorted load is not judged harshly.
      I~h~ = THD × I~1~ = {THD} × {I1} = {Ih}
      TDD = I~h~ / I~L~ = {Ih} / {IL} = {answer}
    wrong:
      THD: 'That is the THD, which refers to the present fundamental current.'
      Ih / Ir: 'That refers the harmonics to the transformer rating instead of the maximum demand.'
      THD * IL / I1: 'That inverts the ratio of the present current to the maximum demand.'

  - stem: >-
      A customer with a maximum demand current I~L~ of {IL} connects at {V},
      where the three-phase fault level is {S}. Assume total demand distortion
      limits of {a} for I~sc~/I~L~ below 20, {b} from 20 to 50, {c} from 50 to
      100 and {d} above 100. How much rms harmonic current may it inject?
    const: { a: 5%, b: 8%, c: 12%, d: 15% }
    cases:
      708: { IL: 93 A, V: 13.8 kV, S: 160 MVA }
      709: { IL: 167 A, V: 34.5 kV, S: 380 MVA }
      710: { IL: 73 A, V: 13.2 kV, S: 70 MVA }
    work:
      Isc: S / (sqrt(3) * V) | kA
      Ia: Isc | A
      ratio: Ia / IL | 3sf
      limit: 'ratio < 20 ? a : ratio < 50 ? b : ratio < 100 ? c : d | %'
      higher: 'sqrt(3) * ratio < 100 ? c : d | %'
      answer: limit * IL | A
    explain: |
      A load that is small beside the strength of the system distorts the voltage less, so it is allowed a higher percentage.
      I~sc~ = S / (√3 V) = {S} / (√3 × {V}) = {Isc} = {Ia}
      I~sc~ / I~L~ = {Ia} / {IL} = {ratio}, so the limit is {limit}
      I~h~ = limit × I~L~ = {limit} × {IL} = {answer}
    wrong:
      higher * IL: 'That omits √3 from the fault current, which puts the ratio in the next band up.'
      limit * Ia: 'That takes the percentage of the fault current instead of the demand current.'
      a * IL: 'That leaves the fault current in kiloamperes, which puts the ratio below 20.'

  - id: 711
    stem: >-
      A factory with many drives must meet the harmonic limits of IEEE 519.
      Where are those limits meant to be applied?
    answer: 'Where the utility can also serve other customers'
    explain: |
      The limits keep one user from spoiling the voltage that others receive.
      They apply at the point of common coupling, the nearest point of the public system to which other loads are or could be connected.
    wrong:
      'Where each drive connects to its branch circuit': 'The standard limits the installation as a whole, not each piece of equipment.'
      'Where the largest drive connects to its motor': 'The output of a drive is not part of the supply system.'
      'Where the nearest power plant connects to the grid': 'Neighboring customers would be affected long before that point.'

  - id: 712
    stem: >-
      Four loads of equal kVA apply for connection to the same weak feeder.
      Which is most likely to break the limits on flicker severity?
    answer: 'An arc furnace melting scrap steel'
    explain: |
      Flicker comes from repeated changes in voltage, and the eye is most sensitive at several changes a second.
      An unsteady arc swings its reactive power at just such rates.
    wrong:
      'A rectifier feeding a plating line': 'A steady rectifier causes harmonics rather than flicker.'
      'A large pump started once a week': 'A rare start causes a single dip, not a repeated fluctuation.'
      'A single-phase oven left on all day': 'A steady single-phase load causes unbalance rather than flicker.'

  - stem: >-
      Long-term flicker severity, P~lt~, is the cube root of the mean of the
      cubes of the ten-minute P~st~ readings over two hours. Near a welding
      shop, P~st~ is {a} for {t} and {b} for the rest of the two hours. What is
      P~lt~?
    const: { step: 10 min }
    cases:
      713: { a: 1.6, b: 0.4, t: 30 min }
      714: { a: 1.9, b: 0.5, t: 20 min }
      715: { a: 1.3, b: 0.3, t: 40 min }
    work:
      n: t / step
      m: 12 - n
      s: n * a^3 + m * b^3 | 5sf
      answer: cbrt(s / 12) | 2dp
    explain: |
      Cubing gives extra weight to the worst periods, which are the ones that annoy people.
      High readings = {t} / {step} = {n}, which leaves {m} of the 12
      Sum of cubes = {n} × {a}³ + {m} × {b}³ = {s}
      P~lt~ = ({s} / 12)^1/3^ = {answer}
    wrong:
      (n * a + m * b) / 12: 'That is the plain average of the twelve readings.'
      cbrt((a^3 + b^3) / 2): 'That weights the two levels equally, although they last for different times.'
      cbrt(s): 'That takes the cube root of the sum without dividing by 12.'

  - stem: >-
      A utility has {N} customers. In one year, outages of {t1} and {t2} cut off
      {N1} and {N2} customers, respectively. Also, {k} recloser operations of a
      few seconds each cut off {N3} customers apiece. Assume that a sustained
      interruption is one over five minutes. What is the system average
      interruption frequency index (SAIFI)?
    cases:
      716: { N: 18400, t1: 3 h, t2: 1.5 h, N1: 7200, N2: 12900, k: 7, N3: 4100 }
      717: { N: 9600, t1: 6 h, t2: 2.5 h, N1: 2300, N2: 5900, k: 9, N3: 1700 }
      718: { N: 26500, t1: 2 h, t2: 5 h, N1: 21400, N2: 11800, k: 8, N3: 6300 }
    work:
      C: N1 + N2
      answer: C / N | 2dp
    explain: |
      SAIFI counts sustained interruptions per customer served. Momentary ones are reported separately, as MAIFI.
      Sustained customer interruptions = {N1} + {N2} = {C}
      SAIFI = interruptions / customers served = {C} / {N} = {answer}
    wrong:
      (C + k * N3) / N: 'That includes the momentary interruptions.'
      bare((N1 * t1 + N2 * t2) / N): 'That weights each outage by its hours, which gives the duration index SAIDI.'
      k * N3 / N: 'That counts the momentary interruptions alone, which gives MAIFI.'
