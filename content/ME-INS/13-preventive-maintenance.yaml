skill: Preventive maintenance
problems:
  - stem: >-
      A heat scan shows a lug at {T1} while it carries {I1} in air at {Ta}. Assume that its
      temperature rise follows the square of the current. How hot will the lug be at {I2}
      in the same air?
    cases:
      1301: { T1: 42 °C, I1: 80 A, Ta: 30 °C, I2: 200 A }
      1302: { T1: 60 °C, I1: 200 A, Ta: 32 °C, I2: 300 A }
      1303: { T1: 53 °C, I1: 125 A, Ta: 28 °C, I2: 200 A }
    work:
      d1: T1 - Ta | °C
      d2: d1 * (I2 / I1)^2 | °C
      answer: Ta + d2 | °C
    explain: |
      The current sets the rise above the air, so a joint that is just warm at light load can be very hot at full load.
      Rise now = {T1} − {Ta} = {d1}
      New rise = {d1} × ({I2} ÷ {I1})^2^ = {d2}
      Temperature = {Ta} + {d2} = {answer}
    wrong:
      Ta + d1 * I2 / I1: 'That scales the rise with the current instead of with its square.'
      d2: 'That is the new rise, before the air temperature is added.'
      T1 * (I2 / I1)^2: 'That scales the whole temperature instead of the rise above the air.'

  - id: 1304
    stem: >-
      A factory asks you to plan an infrared scan of its switchboards, to find bad
      connections. When should the scan be made?
    answer: 'During steady, heavy production'
    explain: |
      A bad connection shows itself by its I²R heat, so it must have carried a good load long enough to warm up.
      The equipment is live, so scan through infrared windows or with the proper arc-flash protection.
    wrong:
      'During the yearly plant shutdown': 'With no current, good and bad joints are at the same temperature.'
      'In the first minute after start-up': 'The joints have not yet had time to warm up.'
      'On a cool night with the machines idle': 'Voltage alone does not heat a joint; it takes load current.'

  - id: 1306
    stem: >-
      An infrared thermometer reads 38 °C on a shiny copper busbar. On a patch of flat black
      paint on the same bar, right beside that spot, it reads 85 °C. What explains this?
    answer: 'Shiny metal radiates poorly, so 85 °C is right'
    explain: |
      The instrument judges temperature from the heat that a surface radiates.
      Bright metal has a low emissivity: it radiates little and mostly reflects the cooler room. Aim at paint, tape or insulation.
    wrong:
      'Black paint radiates too much, so 38 °C is right': 'The instrument is set for dull surfaces such as paint, and reads them correctly.'
      'Paint holds the heat in, so both are right': 'Copper conducts heat too well for two neighboring spots to differ by 47 °C.'
      'Black paint absorbs the laser, so 38 °C is right': 'The laser is just a pointer and is far too weak to heat the bar.'

  - id: 1307
    stem: >-
      A switchboard is locked out and tested dead for cleaning. It is coated inside with dry
      dust. What is the best way to remove the dust?
    answer: 'A vacuum cleaner and dry, lint-free cloths'
    explain: |
      Dust holds moisture and can form a leakage path across insulation.
      The aim is to take it out of the equipment, without driving it deeper or leaving anything behind.
    wrong:
      'A strong jet from the shop air line': 'It drives dust into breakers and insulation, and shop air often carries water and oil.'
      'Fine steel wool and a stiff wire brush': 'They scratch insulation and plating, and leave bits of metal behind.'
      'Cotton rags dampened with light oil': 'An oil film collects more dust and can harm insulation.'

  - id: 1308
    stem: >-
      An outdoor switchgear cabinet near the sea has small heaters that stay on, even in warm
      weather. The owner wants them off to save energy. What trouble would follow?
    answer: 'Dew would form on the insulation'
    explain: |
      When humid air cools at night, water condenses on the surfaces inside and causes tracking and rust.
      The heaters keep the inside a few degrees above the dew point. Check them at every inspection.
    wrong:
      'The breakers would trip too early': 'A cooler cabinet makes a thermal breaker trip a little later, not earlier.'
      'The grease on the mechanisms would freeze': 'Grease stays soft at any lowland temperature in the tropics.'
      'The busbar joints would shrink and loosen': 'A few degrees is far less than the change that the load itself causes.'

  - id: 1309
    stem: >-
      A molded-case breaker has stayed closed for years. The maintenance plan says to open
      and close it several times and press its trip button at each shutdown. What is the
      purpose?
    answer: 'To keep its mechanism from sticking'
    explain: |
      Grease hardens and pivots stick in a breaker that does not move, so it may open slowly on a fault, or not at all.
      Working it spreads the grease, wipes the contacts and frees the trip latch.
    wrong:
      'To check the current at which it trips': 'The button releases the latch directly; checking the trip current takes a current test set.'
      'To prove its interrupting rating': 'Opening with no fault current proves nothing about that rating.'
      'To recalibrate its thermal element': 'The calibration is set at the factory and is not changed by switching.'

  - id: 1310
    stem: >-
      A plant wants to move toward predictive maintenance. Which of these jobs is an example
      of it?
    answer: 'Changing a bearing when its vibration starts rising'
    explain: |
      Predictive maintenance measures the condition of equipment and acts when the readings show wear.
      The repair can be planned before a failure, and good parts are not thrown away.
    wrong:
      'Changing a bearing after every 10,000 running hours': 'Work at fixed intervals, whatever the condition, is preventive maintenance.'
      'Changing a bearing as soon as it has seized': 'Repair after a failure is corrective, or breakdown, maintenance.'
      'Changing a bearing at each yearly shutdown': 'That follows the calendar, so it is preventive maintenance.'
