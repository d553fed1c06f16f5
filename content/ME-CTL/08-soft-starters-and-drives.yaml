skill: Soft starters and drives
problems:
  - id: 801
    stem: >-
      The drawing shows the power path through a variable-frequency drive. What
      does block 2 do?
    figure: drive-blocks
    answer: 'It switches DC into AC'
    explain: |
      Block 1 rectifies the supply, and capacitor C smooths the resulting DC.
      Block 2 is the inverter. Its transistors chop the DC into pulses that act on the motor as AC of the chosen frequency.
    wrong:
      'It rectifies AC into DC': 'That is done by block 1, ahead of the capacitor.'
      'It smooths the DC ripple': 'That is the job of capacitor C.'
      'It steps the AC down': 'Its input is DC, and the drive sets its output voltage by pulse width.'

  - id: 802
    stem: >-
      An owner wants to use the soft starter of a conveyor to run it all day at
      half speed. Why will this not work?
    answer: 'It varies the voltage but not the frequency'
    explain: |
      A soft starter uses SCRs to pass only part of each half cycle, so the motor still gets 60 Hz.
      The running speed of an induction motor follows the frequency. A steady half speed needs a variable-frequency drive.
    wrong:
      'It varies the frequency but not the voltage': 'Its output stays at the supply frequency.'
      'Its starting resistors would soon overheat': 'A solid-state soft starter has SCRs in the lines, not resistors.'
      'Its transformer has just a few fixed taps': 'That describes an autotransformer starter.'

  - id: 803
    stem: >-
      A contactor is wired across the SCRs of a soft starter. It closes when the
      motor reaches full speed. What is its purpose?
    answer: 'To cut the heat that is made in the starter'
    explain: |
      A conducting SCR drops a volt or so, which at motor current makes a lot of heat.
      After the ramp the SCRs have nothing to control, so a bypass contactor carries the current with far less loss.
    wrong:
      'To isolate the motor for repair work': 'A contact in parallel with the SCRs cannot disconnect anything.'
      'To brake the motor when it is stopped': 'The bypass just passes the normal supply to the motor.'
      'To limit the current in a short circuit': 'Closed contacts limit nothing; fuses or a breaker deal with faults.'

  - stem: >-
      A drive keeps the volts per hertz constant on a conveyor motor rated {V},
      {f}. What voltage does it give the motor at {f2}?
    const: { f: 60 Hz }
    cases:
      804: { V: 460 V, f2: 36 Hz }
      805: { V: 230 V, f2: 42 Hz }
      806: { V: 400 V, f2: 25 Hz }
    work:
      k: V / f | V/Hz
      answer: k * f2 | V | 0dp
    explain: |
      A drive lowers the voltage in step with the frequency, so that the magnetic flux in the motor stays the same.
      Volts per hertz = {V} ÷ {f} = {k}
      V~out~ = {k} × {f2} = {answer}
    wrong:
      V: 'Full voltage at a lower frequency would saturate the iron and overheat the motor.'
      V * (f2 / f)^2: 'That squares the frequency ratio, as the special curve for fans does.'
      V * f / f2: 'That turns the frequency ratio upside down; the voltage must fall with the frequency.'

  - stem: >-
      The output of a drive rises evenly with its speed signal, from 0 Hz at
      {lo} to {F} at {hi}. What signal makes it run at {f}?
    const: { lo: 4 mA, hi: 20 mA, F: 60 Hz }
    cases:
      807: { f: 42 Hz }
      808: { f: 27 Hz }
      809: { f: 35 Hz }
    work:
      span: hi - lo | mA
      r: f / F
      answer: lo + r * span | mA | 1dp
    explain: |
      The signal starts from {lo}, not from zero. Only the part above that sets the speed.
      Span = {hi} − {lo} = {span}
      Share of full speed = {f} ÷ {F} = {r}
      Signal = {lo} + {r} × {span} = {answer}
    wrong:
      r * hi: 'That treats the signal as running from zero to {hi}.'
      r * span: 'That is the rise above {lo}, which must still be added.'
      lo + r * hi: 'That takes the span as {hi} instead of {span}.'

  - stem: >-
      The acceleration setting of a drive is the time for a straight ramp from
      0 Hz to {F}. A bottle conveyor must take {t} to go from {f1} to {f2}. What
      setting is needed?
    const: { F: 60 Hz }
    cases:
      810: { t: 6 s, f1: 20 Hz, f2: 45 Hz }
      811: { t: 8 s, f1: 10 Hz, f2: 48 Hz }
      812: { t: 9 s, f1: 25 Hz, f2: 45 Hz }
    work:
      df: f2 - f1 | Hz
      answer: t * F / df | s | 1dp
    explain: |
      The setting fixes the slope of the ramp. A change over part of the range takes the same part of the set time.
      Change = {f2} − {f1} = {df}
      Setting = time × full range ÷ change = {t} × {F} ÷ {df} = {answer}
    wrong:
      t * F / f2: 'That has the ramp begin at 0 Hz instead of {f1}.'
      t: 'With that setting the whole range takes {t}, so this change would be over sooner.'
      t * df / F: 'That turns the ratio of the frequencies upside down.'

  - id: 813
    stem: >-
      A drive trips on DC bus overvoltage each time it slows a heavy fan. It
      starts and runs the fan with no trouble. Which change should you try
      first?
    answer: 'A longer deceleration time'
    explain: |
      When it is slowed quickly, a heavy load drives the motor as a generator. That energy charges the DC bus.
      A gentler ramp returns it more slowly. If the stop must be quick, the drive needs a braking resistor.
    wrong:
      'A shorter deceleration time': 'The energy would come back faster and raise the bus voltage more.'
      'A longer acceleration time': 'That helps with overcurrent trips during starting.'
      'A higher overload setting': 'The trip is on voltage, and the motor would lose its protection.'

  - id: 814
    stem: >-
      You have just opened and locked out the supply to a drive. Its input tests
      dead, and the motor is at rest. What must you do before touching its power
      terminals?
    answer: 'Wait the marked time, then measure the DC bus'
    explain: |
      The DC bus capacitors can hold hundreds of volts for minutes after the supply is removed.
      Their discharge resistors can fail, so waiting is not enough. Prove with a meter that the charge is gone.
    wrong:
      'Wait until the display is dark, then start the work': 'The display can go out while the bus still holds a dangerous voltage.'
      'Short the DC bus terminals with an insulated tool': 'Shorting charged capacitors makes a violent arc.'
      'Press STOP, then test the output for AC voltage': 'An AC reading at the output does not show the DC stored on the bus.'

  - id: 815
    stem: >-
      A motor has power-factor capacitors at its terminals. You are replacing
      its magnetic starter with a variable-frequency drive. What should be done
      with the capacitors?
    answer: 'Remove them from the motor circuit'
    explain: |
      A drive puts out fast voltage pulses. To these a capacitor is almost a short circuit, which can trip or ruin the drive.
      The drive itself supplies the magnetizing current of the motor, so the capacitors are not needed.
    wrong:
      'Keep them, to smooth the drive output': 'They would draw large current spikes at every pulse.'
      'Move them to the drive output terminals': 'That is electrically the same place as the motor terminals.'
      'Reconnect them from delta to wye': 'They would still be across the pulsed output.'
