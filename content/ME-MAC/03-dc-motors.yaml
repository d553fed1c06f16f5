skill: DC motors
problems:
  - stem: >-
      The shunt motor shown draws {IL} from a {V} line. Its field takes {If}, and
      its armature resistance is {Ra}. Ignore the brush drop. What is the counter
      emf of the armature?
    figure: shunt-motor
    close: true
    cases:
      301: { IL: 22 A, V: 230 V, If: 1.5 A, Ra: 0.8 Ω }
      302: { IL: 26 A, V: 120 V, If: 2 A, Ra: 0.4 Ω }
      303: { IL: 38 A, V: 240 V, If: 1.8 A, Ra: 0.5 Ω }
    work:
      Ia: IL - If | A
      answer: V - Ia * Ra | V
    explain: |
      The counter emf is the line voltage less the drop in the armature resistance.
      I~a~ = I~line~ − I~field~ = {IL} − {If} = {Ia}
      E = V − I~a~ × R~a~ = {V} − {Ia} × {Ra} = {answer}
    wrong:
      V + Ia * Ra: 'That adds the drop, as for a generator; the counter emf of a motor is below the line voltage.'
      V - IL * Ra: 'That sends the whole line current through the armature, but the field takes part of it.'
      Ia * Ra: 'That is the drop in the armature resistance, not the counter emf.'

  - stem: >-
      A {V} shunt motor has an armature resistance of {Ra}. Its starter puts {Rs}
      in series with the armature. The field is directly across the line and takes
      {If}. What line current flows before the shaft begins to turn?
    cases:
      304: { V: 230 V, Ra: 0.8 Ω, Rs: 6.5 Ω, If: 1.2 A }
      305: { V: 120 V, Ra: 0.4 Ω, Rs: 2.7 Ω, If: 1.6 A }
      306: { V: 240 V, Ra: 0.5 Ω, Rs: 3.8 Ω, If: 1.8 A }
    work:
      Ia: V / (Ra + Rs) | A | 1dp
      answer: Ia + If | A | 1dp
    explain: |
      At standstill there is no counter emf, so resistance alone limits the armature current.
      I~a~ = V ÷ (R~a~ + R~starter~) = {V} ÷ ({Ra} + {Rs}) = {Ia}
      I~line~ = I~a~ + I~field~ = {Ia} + {If} = {answer}
    wrong:
      V / Rs + If: 'That leaves out the resistance of the armature.'
      V / Ra + If: 'That is the current with no starter in the circuit.'
      Ia: 'That is the armature current alone; the line feeds the field too.'

  - id: 307
    stem: >-
      The armature of a 180 V permanent-magnet motor measures 2 Ω. A helper
      expects it to draw 90 A, but it runs on 5 A. What keeps the running current
      so low?
    answer: 'A voltage generated in the armature'
    explain: |
      A turning armature cuts the field and generates a counter emf that opposes the supply.
      Here the counter emf is 170 V, which leaves 10 V to drive 5 A through 2 Ω.
    wrong:
      'The inductive reactance of the armature': 'Reactance does not limit a steady direct current.'
      'The higher resistance of the hot winding': 'Heat adds some tens of percent to the resistance, far too little to explain this.'
      'The contact resistance of the brushes': 'The brushes drop just a volt or two.'

  - id: 308
    stem: >-
      The cumulative compound motor shown runs well but turns the wrong way. It is
      isolated, locked out and tested for voltage. Which change reverses it and
      keeps it cumulative?
    figure: compound-motor
    answer: 'Swap leads A1 and A2'
    explain: |
      A DC motor reverses when the armature current or the whole field is reversed, but not both.
      Reversing the armature leaves the shunt and series fields still helping each other.
    wrong:
      'Swap leads F1 and F2': 'The shunt field would then oppose the series field, making the motor differential.'
      'Swap leads S1 and S2': 'That makes the motor differential, and the shunt field still sets the running direction.'
      'Swap lines L1 and L2': 'That reverses the armature and both fields together, so the direction stays the same.'

  - id: 309
    stem: >-
      A crane needs a DC motor that pulls very hard at starting, lifts heavy loads
      slowly and lifts light loads much faster. Which type does this by itself?
    answer: 'Series-wound'
    explain: |
      In a series motor, the armature current also flows in the field.
      A heavy load gives a strong field, high torque and low speed. A light load gives a weak field and high speed.
    wrong:
      'Shunt-wound': 'Its field is constant, so its speed changes little with load.'
      'Permanent-magnet': 'Its field cannot grow with load, so it behaves much like a shunt motor.'
      'Differential compound': 'Its field weakens as the current rises, so its starting torque is poor.'

  - id: 310
    stem: >-
      A DC shunt motor drives a lightly loaded lathe. You turn its field rheostat
      to add a little resistance. What happens?
    answer: 'The field weakens and the speed rises'
    explain: |
      More resistance means less field current and less flux.
      The armature must then turn faster to generate nearly the same counter emf.
    wrong:
      'The field weakens and the speed falls': 'A weaker field lowers the counter emf, so more current flows and the motor speeds up.'
      'The field strengthens and the speed rises': 'More resistance lowers the field current.'
      'The field strengthens and the speed falls': 'That happens when resistance is taken out of the field circuit.'

  - id: 311
    stem: >-
      A separately excited DC motor drives a conveyor at its base speed. The
      conveyor must now run at half that speed with the same full torque. What
      should be changed?
    answer: 'Lower the armature voltage'
    explain: |
      With the field at full strength, speed follows the armature voltage.
      Torque depends on flux and armature current, so full torque is still available at the lower speed.
    wrong:
      'Lower the field voltage': 'A weaker field raises the speed and gives less torque per ampere.'
      'Raise the armature voltage': 'That makes the motor run faster.'
      'Raise the field voltage': 'The field is already at its rating; the iron would saturate and the coils would overheat.'

  - id: 312
    stem: >-
      A compound DC motor used to slow down a little under load. After being
      reconnected, it idles normally and turns the right way. Under load it now
      speeds up and draws a heavy current. What is the likely error?
    answer: 'The series field is reversed'
    explain: |
      A reversed series field opposes the shunt field, so the motor is now differential compound.
      More load current then weakens the flux, and the speed and current climb.
    wrong:
      'The shunt field is left open': 'The motor would race at no load instead of idling normally.'
      'The armature is reversed': 'That would make the motor turn the other way.'
      'The supply lines are swapped': 'That reverses every winding together and changes nothing in the running.'

  - id: 313
    stem: >-
      The field switch of a large DC motor connects a resistor across the shunt
      field just as it opens the supply. What does this resistor prevent?
    answer: 'A voltage surge that punctures the coil insulation'
    explain: |
      A shunt field has many turns and stores much magnetic energy. Breaking its current suddenly induces a very high voltage.
      The discharge resistor lets the current die away gradually.
    wrong:
      'A loss of the residual magnetism in the poles': 'The poles keep their residual magnetism with or without the resistor.'
      'A heavy armature current at the next start': 'That is limited by the starter in the armature circuit.'
      'A buildup of moisture in the idle field coils': 'The resistor carries current for a moment and cannot keep the coils warm.'

  - id: 314
    stem: >-
      The armature current of a DC shunt motor rises from 20 A to 30 A as its load
      grows. The field stays the same. How much more torque does the motor develop?
    answer: '50% more'
    explain: |
      Torque is proportional to flux times armature current.
      With constant flux, 30 A ÷ 20 A = 1.5 times the torque, which is 50% more.
    wrong:
      '125% more': 'That squares the current ratio, as for an unsaturated series motor.'
      '33% more': 'That divides the 10 A rise by the new current instead of the old one.'
      '150% more': 'The new torque is 150% of the old torque, which is a rise of 50%.'
