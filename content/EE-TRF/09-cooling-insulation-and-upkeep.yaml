skill: Cooling, insulation and upkeep
problems:
  - stem: >-
      At its rated {S}, a transformer has a core loss of {Pi}, a copper loss of
      {Pc} and a top-oil rise of {T}. The rise varies as the total loss to the
      power {n}. What steady rise results from a load of {SL}?
    const: { n: 0.8 }
    cases:
      901: { S: 1000 kVA, Pi: 1.8 kW, Pc: 9.5 kW, T: 50 °C, SL: 1250 kVA }
      902: { S: 500 kVA, Pi: 1.5 kW, Pc: 5.2 kW, T: 45 °C, SL: 650 kVA }
      903: { S: 2000 kVA, Pi: 3.4 kW, Pc: 16 kW, T: 48 °C, SL: 2700 kVA }
    work:
      P1: Pi + Pc | kW
      P2: Pi + Pc * (SL / S)^2 | kW | 5sf
      answer: T * (P2 / P1)^n | °C | 1dp
    explain: |
      The oil carries away both losses, but only the copper loss grows with the load.
      P~1~ = P~core~ + P~cu~ = {Pi} + {Pc} = {P1}
      P~2~ = P~core~ + P~cu~(S / S~rated~)² = {Pi} + {Pc} × ({SL} / {S})² = {P2}
      ΔT~2~ = ΔT~1~(P~2~ / P~1~)^{n}^ = {T} × ({P2} / {P1})^{n}^ = {answer}
    wrong:
      T * (SL / S)^(2 * n): 'That scales the core loss by the square of the load too.'
      T * P2 / P1: 'That makes the rise proportional to the loss, leaving out the exponent.'
      T * ((Pi + Pc * SL / S) / P1)^n: 'That scales the copper loss by the load instead of its square.'

  - stem: >-
      The insulation of a transformer ages at its normal rate with a hot spot of
      {T0}, and the rate doubles for every {dT} increase. One day the hot spot
      is {T1} for {t1} and {T2} for the other {t2}. How many hours of normal
      life are used up?
    const: { T0: 98 °C, dT: 6 °C }
    cases:
      904: { T1: 114 °C, t1: 4 h, T2: 90 °C, t2: 20 h }
      905: { T1: 120 °C, t1: 3 h, T2: 88 °C, t2: 21 h }
      906: { T1: 112 °C, t1: 6 h, T2: 85 °C, t2: 18 h }
    work:
      n1: (T1 - T0) / dT | 5sf
      n2: (T0 - T2) / dT | 5sf
      answer: t1 * 2^n1 + t2 / 2^n2 | h | 1dp
    explain: |
      Each period uses up life at its own rate. Count the doublings above the normal temperature and the halvings below it.
      m = ({T1} − {T0}) / {dT} = {n1}
      n = ({T0} − {T2}) / {dT} = {n2}
      Life used = t~1~ × 2^m^ + t~2~ / 2^n^ = {t1} × 2^{n1}^ + {t2} / 2^{n2}^ = {answer}
    wrong:
      (t1 + t2) * 2^((n1 * t1 - n2 * t2) / (t1 + t2)): 'That uses the average temperature of the day, but aging is exponential in temperature.'
      t1 * 2^n1: 'That counts the hot period and ignores the slower aging for the rest of the day.'
      t1 * 2^n1 + t2: 'That counts the cool hours at the normal rate, but they age the insulation more slowly.'

  - stem: >-
      A dry-type transformer feeds a load that draws {I1} of fundamental, {I5} of
      fifth-harmonic and {I7} of seventh-harmonic current, all rms. What is the
      K-factor of the load, based on its total rms current?
    cases:
      907: { I1: 120 A, I5: 42 A, I7: 18 A }
      908: { I1: 250 A, I5: 70 A, I7: 30 A }
      909: { I1: 80 A, I5: 36 A, I7: 20 A }
    work:
      A: I1^2 + I5^2 + I7^2 | A²
      B: I1^2 + 25 * I5^2 + 49 * I7^2 | A²
      answer: B / A | 3sf
    explain: |
      Winding eddy-current loss varies as the squares of both current and frequency, so the K-factor weights each I~h~² by h².
      ΣI~h~² = {I1}^2^ + {I5}^2^ + {I7}^2^ = {A}
      Σh²I~h~² = {I1}^2^ + 25 × {I5}^2^ + 49 × {I7}^2^ = {B}
      K = Σh²I~h~² / ΣI~h~² = {B} / {A} = {answer}
    wrong:
      B / I1^2: 'That takes the fundamental as the base instead of the total rms current.'
      (I1^2 + 5 * I5^2 + 7 * I7^2) / A: 'That weights each term by the harmonic order instead of its square.'
      (I1 + 25 * I5 + 49 * I7) / sqrt(A): 'That does not square the per-unit currents.'

  - id: 910
    stem: >-
      The silica gel in the breather of a conservator-type transformer has
      changed color throughout. If it is left in service, what is the likely
      result?
    answer: 'The dielectric strength of the oil will fall'
    explain: |
      The oil contracts whenever it cools, drawing outside air into the conservator.
      The color change means that the gel is saturated, so the moisture of that air now reaches the oil and the paper.
    wrong:
      'Pressure will build up inside the main tank': 'Spent gel still lets air pass in both directions.'
      'The flash point of the oil will drop sharply': 'That comes from light hydrocarbons, as after arcing, not from damp air.'
      'The oil will stop circulating in the radiators': 'Circulation is driven by heat or pumps and does not pass through the breather.'

  - id: 911
    stem: >-
      A transformer is rated 15/20 MVA, ONAN/ONAF. What must be running for it
      to carry 20 MVA continuously?
    answer: 'Radiator fans, with no oil pumps'
    explain: |
      The first two letters give the internal coolant and how it moves: oil, by natural convection.
      The last two give the external coolant: air, natural for the lower rating and forced for the higher.
    wrong:
      'Oil pumps, with no radiator fans': 'Forced oil with natural air would be written OFAN.'
      'Both oil pumps and radiator fans': 'That is OFAF; in ONAF the oil still moves by convection.'
      'Both oil pumps and water coolers': 'That is OFWF; the A stands for air.'

  - id: 912
    stem: >-
      Dissolved-gas analysis of the oil from a transformer’s main tank shows a
      sharp rise in acetylene, along with hydrogen. What does this most likely
      indicate?
    answer: 'Arcing under the oil'
    explain: |
      The gases formed from oil depend on the temperature of the fault.
      Acetylene forms in quantity only at the extreme temperature of an electric arc, so it calls for prompt investigation.
    wrong:
      'Overheated paper': 'Hot cellulose gives mainly carbon monoxide and carbon dioxide.'
      'Low-energy corona': 'Corona gives hydrogen and some methane, with almost no acetylene.'
      'Mildly heated oil': 'Mild overheating gives methane and ethane.'

  - id: 913
    stem: >-
      In a DC insulation test on a dry-type transformer, the resistance is low
      and reads almost the same after ten minutes as after one. What does this
      suggest?
    answer: 'The insulation is damp or dirty'
    explain: |
      In sound insulation the absorption current dies away, so the reading climbs with time.
      A steady leakage current through moisture or dirt swamps that effect and leaves the polarization index near 1.
    wrong:
      'The insulation is dry and stable': 'Dry insulation gives a high reading, and one that usually rises with time.'
      'Adjacent turns are short-circuited': 'The test stresses insulation to ground and between windings, not between turns.'
      'The core holds residual magnetism': 'Residual flux affects exciting current, not insulation resistance.'

  - id: 914
    stem: >-
      Why are concentric layers of metal foil embedded in the insulation of a
      high-voltage transformer bushing?
    answer: 'To even out the electric stress'
    explain: |
      In plain insulation the field crowds near the conductor and the grounded flange.
      The foils form capacitors in series, sized to share the voltage evenly, so a slimmer bushing will serve.
    wrong:
      'To share the load current': 'The central conductor carries the load; the foils carry just charging current.'
      'To screen the magnetic field': 'Thin nonmagnetic foil does almost nothing to a 60 Hz magnetic field.'
      'To conduct heat to the flange': 'The foils are insulated from one another and are no path for heat.'

  - id: 915
    stem: >-
      A heavy through-fault flows in a core-type transformer with concentric
      windings. In which directions do the radial forces act?
    answer: 'Inward on the inner coil, outward on the outer'
    explain: |
      The two windings carry opposite ampere-turns, and opposite currents repel.
      The force varies as current squared, tending to buckle the inner coil and to stretch the outer one.
    wrong:
      'Outward on the inner coil, inward on the outer': 'The coils would attract only if their currents ran the same way.'
      'Outward on the inner coil, outward on the outer': 'A lone coil expands, but the leakage flux between these two pushes the inner one in.'
      'Inward on the inner coil, inward on the outer': 'The force comes from the leakage flux between the coils, not from the pull of the core.'
