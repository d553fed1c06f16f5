skill: Diesel and gas turbine plants
problems:
  - stem: >-
      A gas turbine is {e1} efficient, and the rest of its fuel heat leaves in
      the exhaust. An unfired recovery boiler passes {k} of that heat to a steam
      cycle that is {e2} efficient. What is the efficiency of the combined
      cycle?
    cases:
      401: { e1: 36%, k: 82%, e2: 33% }
      402: { e1: 39%, k: 86%, e2: 35% }
      403: { e1: 32%, k: 78%, e2: 29% }
    work:
      s: (1 - e1) * k * e2 | %
      answer: e1 + s | % | 1dp
    explain: |
      The steam cycle works on just the heat that the gas turbine rejects and the boiler recovers.
      Steam output, as a share of the fuel heat = (1 − {e1}) × {k} × {e2} = {s}
      η = gas share + steam share = {e1} + {s} = {answer}
    wrong:
      e1 + (1 - e1) * e2: 'That assumes that the boiler recovers all of the exhaust heat.'
      e1 + e2: 'That adds the efficiencies, as if each cycle received all of the fuel heat.'
      e1 + k * e2: 'That applies the recovery to the whole fuel heat instead of to the exhaust heat.'

  - stem: >-
      A diesel set delivers {P} for {t} through a generator that is {eta}
      efficient. The engine's brake specific fuel consumption is {b}, and the
      density of the fuel is {rho}. How much fuel is used?
    cases:
      404: { P: 750 kW, t: 18 h, eta: 94%, b: 0.215 kg/kWh, rho: 0.85 kg/L }
      405: { P: 1600 kW, t: 12 h, eta: 95%, b: 0.205 kg/kWh, rho: 0.84 kg/L }
      406: { P: 320 kW, t: 16 h, eta: 92%, b: 0.225 kg/kWh, rho: 0.83 kg/L }
    work:
      W: P * t / eta | kWh | 6sf
      m: W * b | kg | 6sf
      answer: m / rho | L | 0dp
    explain: |
      Brake specific fuel consumption refers to the energy at the engine shaft, which exceeds the electrical output.
      Shaft energy = Pt / η = {P} × {t} / {eta} = {W}
      Fuel mass = {W} × {b} = {m}
      Volume = mass / density = {m} / {rho} = {answer}
    wrong:
      P * t * b / rho: 'That applies the consumption to the electrical output instead of the shaft output.'
      bare(m * rho): 'That multiplies the mass by the density instead of dividing by it.'
      bare(m): 'That is the mass in kilograms, not yet turned into liters.'

  - stem: >-
      A four-stroke diesel engine with a total displacement of {Vd} directly
      drives a {f} generator that has {p} poles and is {eta} efficient. At a
      brake mean effective pressure of {pm}, what is the electrical output?
    const: { f: 60 Hz }
    cases:
      407: { Vd: 0.193 m³, p: 10, eta: 96%, pm: 2200 kPa }
      408: { Vd: 0.079 m³, p: 8, eta: 95%, pm: 1900 kPa }
      409: { Vd: 0.052 m³, p: 6, eta: 94%, pm: 1700 kPa }
    work:
      N: 2 * f / p | rpm
      n: N / 2 | s⁻¹
      Pb: pm * Vd * n | kW | 6sf
      answer: Pb * eta | kW | 0dp
    explain: |
      The work of one cycle is mean effective pressure times displacement, and a four-stroke cycle takes two revolutions.
      N = 120f / poles = 120 × {f} / {p} = {N}
      Cycles per second = {N} / (60 × 2) = {n}
      Brake power = {pm} × {Vd} × {n} = {Pb}
      P = brake power × η = {Pb} × {eta} = {answer}
    wrong:
      pm * Vd * N * eta: 'That counts a power stroke in every revolution, as in a two-stroke engine.'
      Pb: 'That is the shaft power, before the losses of the generator.'
      pm * Vd * N / 4 * eta: 'That counts one cycle in four revolutions instead of in four strokes.'

  - stem: >-
      A cogeneration plant burns fuel at {F} to supply {P} of electricity and
      {Q} of process heat. Separately, these would come from a power plant that
      is {ee} efficient and a boiler that is {eb} efficient. What share of the
      fuel for separate supply does cogeneration save?
    cases:
      410: { F: 34 MW, P: 9.5 MW, Q: 14.5 MW, ee: 36%, eb: 82% }
      411: { F: 16 MW, P: 4.1 MW, Q: 8.8 MW, ee: 35%, eb: 80% }
      412: { F: 72 MW, P: 23 MW, Q: 31 MW, ee: 46%, eb: 85% }
    work:
      Fs: P / ee + Q / eb | MW | 5sf
      answer: (Fs - F) / Fs | % | 1dp
    explain: |
      Cogeneration saves fuel because heat that a power plant would reject takes the place of a boiler.
      Separate fuel = P / η~p~ + Q / η~b~ = {P} / {ee} + {Q} / {eb} = {Fs}
      Saving = ({Fs} − {F}) / {Fs} = {answer}
    wrong:
      (Fs - F) / F: 'That compares the saving with the fuel of the cogeneration plant.'
      1 - F / (P / ee + Q): 'That treats the separate boiler as lossless.'
      (P + Q) / F: 'That is the overall efficiency of the cogeneration plant, not its saving.'

  - id: 413
    stem: >-
      An open-cycle gas turbine at its rated firing temperature delivers clearly
      less power on a 35 °C afternoon than at 15 °C. What is the main reason?
    answer: 'The compressor takes in a smaller mass of air'
    explain: |
      At constant speed, the compressor draws a nearly constant volume of air.
      Hot air is less dense, so the mass flow through the turbine, and with it the output, falls. Inlet cooling wins some of it back.
    wrong:
      'The shaft turns more slowly in the warmer air': 'The grid holds the generator at synchronous speed.'
      'The fuel releases less heat per kilogram': 'The heating value of the fuel does not change with the weather.'
      'The compressor pressure ratio rises too high': 'At constant speed, the pressure ratio falls as the inlet air warms.'

  - id: 414
    stem: >-
      Duct burners in the recovery boiler of a combined-cycle plant can burn
      extra fuel with no fresh air supply. Why does the gas turbine exhaust
      still hold so much oxygen?
    answer: 'Excess air is needed to limit the turbine inlet temperature'
    explain: |
      Burning all the oxygen would make the gas hotter than the turbine blades can stand.
      A gas turbine therefore passes about three times the air that its fuel needs, and most of the oxygen is left.
    wrong:
      'Much of the fuel passes through the combustors unburned': 'Combustion in a gas turbine is very nearly complete.'
      'Water vapor splits into its elements as the gas expands': 'Expansion cools the gas, which is far too cold to split water.'
      'Outside air is drawn in by a vacuum in the exhaust duct': 'The duct ahead of the recovery boiler is slightly above atmospheric pressure.'

  - id: 415
    stem: >-
      In a diesel power plant, why is the air cooled after it leaves the
      turbocharger and before it enters the cylinders?
    answer: 'To let each stroke burn more fuel'
    explain: |
      Compression heats the air, and cooling it again makes it denser.
      Each cylinder then holds a greater mass of oxygen, so the same engine can deliver more power.
    wrong:
      'To keep the fuel from igniting in the intake': 'A diesel takes in air alone; the fuel is injected into the cylinder.'
      'To shorten the ignition delay of the fuel': 'Cooler air lengthens the ignition delay.'
      'To raise the pressure of the air further': 'The cooler raises density; it causes a small loss of pressure.'

  - id: 416
    stem: >-
      An island's oversized diesel set runs for weeks at about 15% of its
      rating. Black, oily liquid begins to seep from its exhaust joints. Which
      remedy addresses the cause?
    answer: 'Run it regularly at a much higher load'
    explain: |
      This is wet stacking: at light load the cylinders stay too cool to burn all the fuel, which collects in the exhaust with soot.
      A heavier load, from a load bank if necessary, raises the temperature and burns the deposits off.
    wrong:
      'Lower the temperature of its jacket water': 'A colder engine burns its fuel still less completely.'
      'Let it idle longer before each shutdown': 'More running without load adds to the unburned fuel.'
      'Raise the excitation of its generator': 'Excitation sets the voltage; it is no way to load the engine.'
