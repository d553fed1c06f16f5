skill: Motor branch circuits
problems:
  - stem: |-
      A continuous-duty {P}, {V} three-phase motor has a nameplate current of {In} and a Code table current of {It}. What is the smallest branch-circuit conductor, with 75 °C wire and terminals and no derating?
      {rows}.
    const: { V0: 230 V }
    cases:
      601:
        P: 50 hp
        V: 230 V
        In: 114 A
        rows: 'Sizes in mm², with table ampacities: 38 (115 A), 50 (140 A), 60 (155 A), 80 (190 A), 100 (220 A)'
      602:
        P: 60 hp
        V: 230 V
        In: 138 A
        rows: 'Sizes in mm², with table ampacities: 50 (140 A), 60 (155 A), 80 (190 A), 100 (220 A), 125 (255 A)'
      603:
        P: 60 hp
        V: 400 V
        In: 79 A
        rows: 'Sizes in mm², with table ampacities: 22 (85 A), 30 (100 A), 38 (115 A), 50 (140 A), 60 (155 A)'
    work:
      It: 'motorCurrent(P, V > V0 ? "3ph400" : "3ph230") | A'
      need: 1.25 * It | A | 5sf
      answer: conductor(need, 75) | mm² | size
      Ia: ampacity(answer, 75) | A
    explain: |
      The conductors must carry what the overload relay lets through, so they are sized at 125% of the table current.
      Ampacity needed = 1.25 × {It} = {need}
      The first size that reaches it is {answer}, listed at {Ia}.
    wrong:
      conductor(1.25 * In, 75): 'That takes 125% of the nameplate current, which is the basis for the overload relay.'
      conductor(It, 75): 'That uses the table current without the 125%.'
      conductor(In, 75): 'That uses the nameplate current with no margin.'
    source: 'PEC 2017, Article 4.30'

  - stem: |-
      A {P}, 230 V three-phase cage motor has a Code table current of {It}. It cannot start on an inverse-time breaker sized by the usual percentage. What is the largest rating that the Code then allows?
      Standard ratings: 110, 125, 150, 175, 200, 225, 250, 300, 350, 400, 450, 500 and 600 A.
    const: { I0: 100 A }
    cases:
      604: { P: 15 hp }
      605: { P: 25 hp }
      606: { P: 60 hp }
    work:
      It: motorCurrent(P, "3ph230") | A
      k: 'It > I0 ? 3 : 4 | %'
      other: 'It > I0 ? 4 : 3 | %'
      top: k * It | A
      answer: breakerBelow(top) | A
    explain: |
      The breaker may be raised from 250% to let the motor start, but a ceiling keeps it sensitive to faults: 400% for motor currents up to {I0}, and 300% above.
      Ceiling = {k} × {It} = {top}
      A ceiling may not be exceeded, so take the standard rating below it, {answer}.
    wrong:
      breaker(top): 'That rounds up, past the ceiling of {top}.'
      breakerBelow(other * It): 'That uses {other}, the ceiling for motor currents on the other side of {I0}.'
      breaker(2.5 * It): 'That is the usual 250%, rounded up, on which this motor cannot start.'
    source: 'PEC 2017, Article 4.30'

  - stem: >-
      A motor's nameplate shows {In}, power factor {pf1} and service factor
      1.15. A capacitor C, connected as shown, raises the full-load power factor
      to {pf2} lagging. What is the highest normal trip current for the overload
      relay OL, with no increase for hard starting?
    figure: capacitor-after-overload
    cases:
      607: { In: 52 A, pf1: 0.80, pf2: 0.95 }
      608: { In: 27 A, pf1: 0.78, pf2: 0.94 }
      609: { In: 98 A, pf1: 0.82, pf2: 0.96 }
    work:
      I: In * pf1 / pf2 | A | 5sf
      answer: 1.25 * I | A
    explain: |
      The relay carries the corrected line current, not the motor current, so its setting must come down or the motor is underprotected.
      Real power is unchanged: I = I~n~ × pf~1~ / pf~2~ = {In} × {pf1} / {pf2} = {I}
      A service factor of 1.15 allows 125%: trip current = 1.25 × {I} = {answer}
    wrong:
      1.25 * In: 'That ignores the capacitor, which lowers the current through the relay.'
      1.4 * I: 'That uses 140%, which is for a motor that cannot start or run at the normal setting.'
      1.25 * In * pf2 / pf1: 'That inverts the ratio of the power factors, but correction lowers the current.'
    source: 'PEC 2017, Article 4.30; capacitor rule based on NEC Article 460'

  - stem: >-
      A continuous-duty {P}, 400 V motor with a Code table current of {It} is
      started in wye and runs in delta. Six leads join the starter to the motor.
      Before any derating, about what ampacity must each of them have?
    cases:
      610: { P: 50 hp }
      611: { P: 60 hp }
      612: { P: 100 hp }
    work:
      It: motorCurrent(P, "3ph400") | A
      Iw: It / sqrt(3) | A | 5sf
      answer: 1.25 * Iw | A | 0dp
    explain: |
      The six leads lie inside the delta, so each carries a winding current. Like any motor conductor, each needs a 25% margin for sustained overload.
      I~w~ = I / √3 = {It} / √3 = {Iw}
      Ampacity = 1.25I~w~ = 1.25 × {Iw} ≈ {answer}
    wrong:
      1.25 * It: 'That is for the three conductors on the supply side of the starter.'
      Iw: 'That is the winding current without the 125%.'
      1.25 * It / 2: 'That halves the line current, but the two winding currents that form it are out of phase.'
    source: 'Based on NEC Article 430'

  - stem: >-
      The code letter of a {P}, {V} three-phase motor indicates {c} with the
      rotor locked. DC offset raises the rms current of the first cycle to {k}
      times the symmetrical value. Above what rms current must an instantaneous
      trip be set to ride through a full-voltage start?
    cases:
      613: { P: 25 hp, V: 230 V, c: 5.6 kVA/hp, k: 1.5 }
      614: { P: 50 hp, V: 400 V, c: 5.0 kVA/hp, k: 1.6 }
      615: { P: 75 hp, V: 400 V, c: 6.3 kVA/hp, k: 1.4 }
    work:
      S: c * P | kVA
      Sv: S | VA
      I: Sv / (sqrt(3) * V) | A | 6sf
      answer: k * I | A
    explain: |
      An instantaneous trip has no delay, so it must sit above the first-cycle inrush and not just the steady locked-rotor current.
      S = {c} × {P} = {S} = {Sv}
      I~LR~ = S / (√3 V) = {Sv} / (√3 × {V}) = {I}
      Inrush = {k} × {I} = {answer}
    wrong:
      I: 'That is the symmetrical locked-rotor current, without the offset.'
      k * Sv / V: 'That leaves out √3, as if the motor were single-phase.'
      k * Sv / (3 * V): 'That divides by 3 instead of √3, which gives the current in one delta winding.'

  - id: 616
    stem: >-
      A plan shows conductors of 35 A ampacity on a 70 A breaker, feeding a
      motor with a table current of 28 A through a magnetic starter. What guards
      these conductors against a sustained current of 55 A?
    answer: 'The overload relay in the starter'
    explain: |
      A motor circuit splits its protection. The breaker, at up to 250% so that the motor can start, clears short circuits and ground faults.
      The overload relay is in series with the conductors and limits their sustained current.
    wrong:
      'The thermal element of the breaker': 'It is calibrated for 70 A, so it carries 55 A without tripping.'
      'The magnetic element of the breaker': 'It picks up at several times the 70 A rating, to clear short circuits.'
      'The holding coil of the contactor': 'The coil drops out when its voltage fails; it does not sense the load current.'
    source: 'PEC 2017, Article 4.30'

  - id: 617
    stem: >-
      A general-purpose motor is replaced by a more efficient one of the same
      horsepower, voltage and design letter, with a lower nameplate current.
      Which item must be selected again from the new current?
    answer: 'The setting of the overload relay'
    explain: |
      Overload protection guards one particular winding, so it follows that motor's nameplate.
      The rest of the circuit is sized from the Code's table current, so that it suits any ordinary motor of that horsepower.
    wrong:
      'The size of the circuit wires': 'They are sized from the table current, which has not changed.'
      'The rating of the branch fuses': 'Their limit is a percentage of the table current, which has not changed.'
      'The rating of the feeder breaker': 'It is worked out from table currents, not from nameplates.'
    source: 'PEC 2017, Article 4.30'

  - id: 618
    stem: >-
      A designer wants to protect a motor branch circuit with an adjustable
      breaker that has an instantaneous trip and no thermal element. Where is
      that acceptable?
    answer: 'In a listed combination starter with overload relays'
    explain: |
      Such a breaker ignores every current below its pickup, which is many times full load.
      The overload relay and contactor must handle that whole range, so the three are tested and listed as one assembly.
    wrong:
      'In any panelboard, if the wires are sized at 125%': 'Nothing would then be proven to clear currents between overload and the pickup.'
      'In place of the overload relay, if set at 125%': 'At that setting it would trip on every start.'
      'In any enclosure that is within sight of the motor': 'Being in sight matters for a disconnect, and does nothing for overload protection.'
    source: 'Based on NEC Article 430'

  - id: 619
    stem: >-
      A saw must not restart by itself after either a power failure or an
      overload trip. Which control arrangement ensures this?
    answer: 'Momentary buttons with a seal-in contact'
    explain: |
      In three-wire control the contactor holds itself in through its own auxiliary contact.
      Any loss of coil current, from an outage or the overload contact, opens that path until someone presses start again.
    wrong:
      'Maintained switch with a manual-reset overload': 'It stays off after an overload, but restarts as soon as power returns.'
      'Momentary buttons with a mechanically held contactor': 'That contactor stays closed through an outage, so the saw restarts when power returns.'
      'Maintained switch with an on-delay timer': 'The timer postpones the restart but does not prevent it.'
