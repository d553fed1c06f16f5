skill: Solar photovoltaic systems
problems:
  - stem: >-
      A combiner box joins {n} solar strings in parallel. Each has a
      short-circuit current of {Isc} and a maximum-power current of {Imp}. No
      derating applies. Which value is nearest the minimum ampacity of the
      output conductors?
    const: { k: 156% }
    cases:
      1201: { n: 3, Isc: 9.8 A, Imp: 9.2 A }
      1202: { n: 4, Isc: 11.4 A, Imp: 10.7 A }
      1203: { n: 5, Isc: 13.7 A, Imp: 12.9 A }
    work:
      I: n * Isc | A
      answer: k * I | A | 1dp
    explain: |
      Take 125% for very strong sun, and 125% again for continuous current. Together they make about {k}.
      I = strings × I~sc~ = {n} × {Isc} = {I}
      Ampacity = {k} × I = {k} × {I} = {answer}
    wrong:
      1.25 * I: 'That applies 125% once instead of twice.'
      k * n * Imp: 'That uses the maximum-power current instead of the short-circuit current.'
      I: 'That is the total short-circuit current, with no margin.'
    source: 'PEC 2017, Article 6.90'

  - stem: >-
      An inverter accepts at most {M} DC. Each solar module has an open-circuit
      voltage of {Voc} and a maximum-power voltage of {Vmp}. Assume that the
      coldest morning at this mountain site multiplies module voltage by {f}.
      At most, how many modules may be in series?
    cases:
      1204: { M: 600 V, Voc: 49.5 V, Vmp: 41.2 V, f: 1.06 }
      1205: { M: 550 V, Voc: 41.2 V, Vmp: 34.3 V, f: 1.08 }
      1206: { M: 1000 V, Voc: 49.2 V, Vmp: 41.0 V, f: 1.06 }
    work:
      V: f * Voc | V
      n: M / V
      answer: floor(n)
    choice: '{answer} modules'
    explain: |
      A string reaches its highest voltage when it is cold and has no load.
      V~cold~ = factor × V~oc~ = {f} × {Voc} = {V}
      Number = limit ÷ V~cold~ = {M} ÷ {V} = {n}, rounded down to {answer}
    wrong:
      floor(M / Voc): 'That leaves out the rise in voltage on a cold morning.'
      floor(M / (f * Vmp)): 'That corrects the maximum-power voltage instead of the open-circuit voltage.'
      floor(M / Vmp): 'That uses the maximum-power voltage, with no correction for cold.'

  - stem: >-
      A panelboard has {B} busbars and a {M} main breaker. Assume that the main
      rating plus {k} of a solar inverter's output current may total at most {r}
      of the busbar rating. What is the largest inverter output current?
    const: { k: 125%, r: 120% }
    cases:
      1207: { B: 125 A, M: 100 A }
      1208: { B: 225 A, M: 200 A }
      1209: { B: 200 A, M: 175 A }
    work:
      T: r * B | A
      R: T - M | A
      answer: R / k | A
    explain: |
      The utility and the inverter both feed the busbars, so their sum is limited.
      Total allowed = {r} × busbar rating = {r} × {B} = {T}
      Room for solar = total − main = {T} − {M} = {R}
      Inverter current = room ÷ {k} = {R} ÷ {k} = {answer}
    wrong:
      R: 'That is the room left for solar, before dividing by {k}.'
      (B - M) / k: 'That leaves out the {r} allowance on the busbars.'
      T / k: 'That forgets to subtract the main breaker.'

  - id: 1210
    stem: >-
      A house has a grid-tied solar inverter and no battery. The utility supply
      fails at noon on a sunny day. What should the inverter do?
    answer: 'Stop its output until the utility supply returns'
    explain: |
      An inverter that kept running would back-feed lines that utility workers believe are dead.
      Its anti-islanding protection senses the outage and shuts off the AC output.
    wrong:
      'Keep feeding the house and export what is left over': 'Exported power would energize the failed utility line.'
      'Lower its output voltage until the utility supply returns': 'Even a low voltage is stepped up to a deadly one by the utility transformer.'
      'Trip the main breaker and go on feeding the house': 'A plain grid-tied inverter cannot work the main breaker or run by itself.'

  - id: 1211
    stem: >-
      In daylight, you open and lock both the AC and DC disconnects beside a
      string inverter, then wait the discharge time marked on it. The modules
      have no shutdown electronics. You test for voltage. Which wires should you
      expect to find live?
    answer: 'From the array to the DC disconnect'
    explain: |
      A module makes voltage whenever light falls on it, and no switch farther down can stop that.
      A string can hold hundreds of volts on these wires with no load connected.
    wrong:
      'From the DC disconnect to the inverter': 'These are cut off from the array, and the capacitors in the inverter have had time to discharge.'
      'From the inverter to the AC disconnect': 'These are cut off from both the array and the utility.'
      'From the module frames to the ground bar': 'That is the grounding wire, which has no voltage in a sound system.'

  - id: 1212
    stem: >-
      A breaker marked "400 V AC", with no DC rating, is offered as the disconnect
      for a 350 V solar string. Why is it unsafe?
    answer: 'It may fail to put out the arc when it opens'
    explain: |
      Alternating current passes through zero twice in each cycle, which helps an arc to die.
      Direct current does not, so it needs a device built and marked for that DC voltage.
    wrong:
      'Its insulation may break down at 350 V DC': 'The peak of 400 V AC is well above 350 V, so the insulation is not the problem.'
      'Its thermal element is not heated by DC': 'Direct current heats the element just as alternating current does.'
      'It may block the current while it is closed': 'Closed contacts pass direct current freely.'

  - id: 1213
    stem: 'Six solar strings are joined in parallel in a combiner box. Why does each string get its own fuse?'
    answer: 'The other five can feed a fault in one string'
    explain: |
      One string can supply little more than its normal current, even when shorted.
      Five strings feeding backward into a faulty one can overheat its wires and modules. The fuse stops that.
    wrong:
      'One string can surge to many times its rated current': 'A module limits its own current to about its short-circuit value.'
      'The inverter draws a large current when it starts': 'The strings cannot supply more than their short-circuit current.'
      'The string voltage rises too high on cool mornings': 'A fuse responds to current, not to voltage.'

  - id: 1214
    stem: >-
      Solar modules with anodized aluminum frames are clamped to grounded metal
      rails. Why are toothed bonding washers used at the clamps?
    answer: 'The coating on the frames is an insulator'
    explain: |
      Anodizing is a hard oxide layer, so plain contact may leave a frame ungrounded.
      The teeth cut through it. A fault to the frame can then be detected and cleared.
    wrong:
      'The frames carry the return current of the string': 'String current flows in the two insulated cables, not in the frames.'
      'The frames must be kept insulated from the rails': 'The frames must be joined to the rails so that they are grounded.'
      'The washers let the frames slide as they expand': 'The teeth bite into the metal and hold it still.'

  - id: 1215
    stem: >-
      A solar breaker will back-feed a panelboard whose main breaker is at the
      top. The two ratings add up to a little more than the busbar rating. Where
      should the solar breaker go?
    answer: 'At the bottom end of the busbars'
    explain: |
      With the sources at opposite ends, the loads draw current off between them.
      No part of the busbar then carries the current of both sources.
    wrong:
      'In the space next to the main breaker': 'The busbar just below would carry the current of both sources.'
      'At the middle of the busbars': 'Loads in the lower half could draw both currents through one section.'
      'In the space next to the largest load': 'When that load is off, both currents can still flow on to the loads beyond it.'

  - id: 1216
    stem: >-
      You must unplug the connectors of one module in a working, single-string array.
      What should you do first?
    answer: 'Lock the DC switch open; confirm zero current with a DC clamp'
    explain: |
      Module connectors are not switches. Pulled apart under load, they draw a DC arc that does not go out.
      Stop the current and prove it. Then test for voltage, and treat the leads as live while light falls on the modules.
    wrong:
      'Lock the DC switch open; confirm zero current with an AC clamp': 'An AC clamp reads zero even while direct current is flowing.'
      'Short the two ends of the string together to remove its voltage': 'The full short-circuit current would then flow through the connector.'
      'Cover that one module so that the current in the string stops': 'Its bypass diodes keep passing the current of the other modules.'
