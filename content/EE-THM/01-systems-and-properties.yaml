skill: Systems and properties
problems:
  - stem: >-
      A frictionless {m} piston, {d} in diameter, rests on the gas in a vertical
      cylinder. The atmosphere above it is at {pa}. What is the absolute
      pressure of the gas? Use g = {g}.
    const: { pa: 101.3 kPa, g: 9.81 m/s² }
    cases:
      101: { m: 45 kg, d: 90 mm }
      102: { m: 70 kg, d: 160 mm }
      103: { m: 135 kg, d: 150 mm }
    work:
      dm: d | m
      A: pi * dm^2 / 4 | m² | 5sf
      pp: m * g / A | Pa | 5sf
      pk: pp | kPa | 5sf
      answer: pa + pk | kPa
    explain: |
      The gas holds up both the weight of the piston and the atmosphere above it.
      A = πd² / 4 = π × {dm}² / 4 = {A}
      p~piston~ = mg / A = {m} × {g} / {A} = {pp} = {pk}
      p = p~atm~ + p~piston~ = {pa} + {pk} = {answer}
    wrong:
      pk: 'That is the gauge pressure; it leaves out the atmosphere.'
      pa - pk: 'That subtracts the pressure of the piston, but its weight presses down on the gas.'
      pa + m * g / (pi * dm^2): 'That uses the diameter as the radius in πr².'

  - stem: >-
      The suction gauge of a gas compressor reads a vacuum of {vac}, and its
      discharge gauge reads {pg}. The barometer reads {B}, which is {pa}. What
      is the pressure ratio of the compressor?
    const: { B: 760 mmHg, pa: 101.3 kPa }
    cases:
      104: { vac: 150 mmHg, pg: 420 kPa }
      105: { vac: 220 mmHg, pg: 280 kPa }
      106: { vac: 110 mmHg, pg: 550 kPa }
    work:
      pv: pa * vac / B | kPa | 5sf
      p1: pa - pv | kPa | 5sf
      p2: pa + pg | kPa
      answer: p2 / p1
    explain: |
      A pressure ratio needs absolute pressures: a vacuum lies below the atmosphere and a gauge pressure above it.
      p~vac~ = {pa} × {vac} / {B} = {pv}
      p~1~ = p~atm~ − p~vac~ = {pa} − {pv} = {p1}
      p~2~ = p~atm~ + p~gauge~ = {pa} + {pg} = {p2}
      r~p~ = p~2~ / p~1~ = {p2} / {p1} = {answer}
    wrong:
      p2 / (pa + pv): 'That adds the vacuum to the atmospheric pressure instead of subtracting it.'
      pg / pv: 'That divides the two gauge readings without making either absolute.'
      pg / p1: 'That leaves the discharge pressure as a gauge reading.'

  - stem: >-
      The data sheet of an imported engine gives its {what} temperature as
      {F} °F. What is this temperature in kelvins, to the nearest kelvin?
    const: { K0: 273 K }
    cases:
      107: { what: coolant, F: 185 }
      108: { what: exhaust, F: 842 }
      109: { what: oil, F: 221 }
    work:
      t: bare((F - 32) / 1.8) | °C
      answer: t + K0 | K | 0dp
    explain: |
      The Fahrenheit scale puts the ice point at 32 and has 1.8 degrees to each kelvin.
      t = (F − 32) / 1.8 = ({F} − 32) / 1.8 = {t}
      T = t + 273 = {t} + 273 = {answer}
    wrong:
      bare(F + 460): 'That is the absolute temperature in degrees Rankine, not in kelvins.'
      bare(F + 273): 'That adds 273 to the Fahrenheit reading without converting it to Celsius.'
      bare(F / 1.8 + 273): 'That divides by 1.8 without first subtracting 32.'

  - id: 110
    stem: >-
      A tank of gas in equilibrium is divided by an imaginary plane into two
      equal halves. Which two properties have the same value for one half as for
      the whole tank?
    answer: 'Density and specific enthalpy'
    explain: |
      Intensive properties do not depend on the amount of matter, while extensive ones are proportional to it.
      A ratio of two extensive properties, such as mass per volume or enthalpy per mass, is intensive.
    wrong:
      'Temperature and total internal energy': 'Temperature is intensive, but each half holds only half of the internal energy.'
      'Pressure and total entropy': 'Pressure is intensive, but each half holds only half of the entropy.'
      'Specific volume and number of moles': 'Specific volume is intensive, but each half holds only half of the moles.'

  - id: 111
    stem: >-
      The oil in a sealed transformer circulates by itself, taking heat from the
      windings and giving it to the tank wall. If all of the oil is taken as the
      system, what kind of system is it?
    answer: 'Closed, since energy crosses its boundary but not mass'
    explain: |
      A system is classed by what crosses its boundary, not by what moves inside it.
      An open system exchanges mass, a closed one exchanges only energy, and an isolated one exchanges neither.
    wrong:
      'Open, since the oil keeps flowing around the tank': 'The flow is inside the boundary; no oil enters or leaves.'
      'Isolated, since the tank is sealed from the outside air': 'The seal stops mass, but heat still enters and leaves the oil.'
      'Adiabatic, since it loses as much heat as it receives': 'Adiabatic means that no heat crosses the boundary, not that the flows balance.'

  - id: 112
    stem: >-
      A thermometer settles at the same reading in an oil bath as in a water
      bath. Which law of thermodynamics states that the two baths must then be
      in thermal equilibrium with each other?
    answer: 'The zeroth law'
    explain: |
      Two bodies that are each in thermal equilibrium with a third are in thermal equilibrium with each other.
      The thermometer is that third body, so this law is the basis of all temperature measurement.
    wrong:
      'The first law': 'That law conserves energy; it does not define equal temperature.'
      'The second law': 'That law gives the direction of processes and limits the work obtainable from heat.'
      'The third law': 'That law concerns entropy at absolute zero.'

  - id: 113
    stem: >-
      A fixed mass of gas goes from one known equilibrium state to another by a
      process that was not recorded. Which quantity can still be found?
    answer: 'The change in its enthalpy'
    explain: |
      A property depends on the state alone, so its change is the same along every path.
      Heat, work and entropy generation are path functions: they depend on how the change was made.
    wrong:
      'The heat that it received': 'Heat differs from one path to another between the same states.'
      'The work that it did': 'Work depends on how the pressure varied along the way.'
      'The entropy generated within it': 'The change in entropy is fixed, but the part generated depends on how irreversible the path was.'
