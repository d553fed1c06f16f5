skill: Diode circuits and power supplies
problems:
  - stem: >-
      A secondary of {V} rms at {f} feeds a bridge rectifier with a {C} filter
      capacitor and a steady {I} load. Each diode drops {VD}. Assuming
      sawtooth ripple with instant recharging, what is the average output
      voltage?
    const: { f: 60 Hz, VD: 0.7 V }
    cases:
      201: { V: 12 V, C: 2200 μF, I: 0.8 A }
      202: { V: 18 V, C: 3300 μF, I: 1.5 A }
      203: { V: 9 V, C: 1500 μF, I: 0.4 A }
    work:
      Vp: sqrt(2) * V - 2 * VD | V | 5sf
      F: C | F
      Vr: I / (2 * f * F) | V
      answer: Vp - Vr / 2 | V
    explain: |
      The capacitor charges to the peak through two diodes twice a cycle, and the average lies halfway down the ripple.
      V~p~ = √2 V − 2V~D~ = √2 × {V} − 2 × {VD} = {Vp}
      C = {C} = {F}
      V~r~ = I / (2fC) = {I} / (2 × {f} × {F}) = {Vr}
      V~dc~ = V~p~ − V~r~ / 2 = {Vp} − {Vr} / 2 = {answer}
    wrong:
      Vp - Vr: 'That subtracts the whole ripple, which gives the lowest point of the output.'
      Vp: 'That is the peak output, with no allowance for the ripple.'
      Vp + VD - Vr / 2: 'That subtracts one diode drop, but a bridge conducts through two diodes in series.'

  - stem: >-
      An unfiltered full-wave rectifier with a center-tapped secondary and two
      ideal diodes gives an average of {V} across a resistor. What peak inverse
      voltage does each diode withstand?
    cases:
      204: { V: 24 V }
      205: { V: 36 V }
      206: { V: 110 V }
    work:
      Vm: pi * V / 2 | V | 5sf
      answer: 2 * Vm | V
    explain: |
      While one diode conducts, the other blocks the voltage of both halves of the secondary.
      Peak of each half: V~m~ = πV~dc~ / 2 = π × {V} / 2 = {Vm}
      PIV = 2V~m~ = 2 × {Vm} = {answer}
    wrong:
      Vm: 'That is the peak of one half winding, which would be the PIV in a bridge with this output.'
      2 * sqrt(2) * V: 'That treats the average output as the rms voltage of a half winding.'
      2 * Vm / sqrt(2): 'That is the rms voltage of the whole secondary, not its peak.'

  - stem: >-
      In the regulator shown, R~S~ = {Rs}, R~L~ = {RL} and the Zener diode
      holds a constant {Vz}. The supply V~s~ varies from {V1} to {V2}. With
      the load connected, what is the greatest power in the Zener diode?
    figure: zener-regulator
    cases:
      207: { Rs: 150 Ω, RL: 470 Ω, Vz: 9.1 V, V1: 15 V, V2: 20 V }
      208: { Rs: 220 Ω, RL: 680 Ω, Vz: 12 V, V1: 20 V, V2: 28 V }
      209: { Rs: 82 Ω, RL: 180 Ω, Vz: 5.6 V, V1: 11 V, V2: 14 V }
    work:
      Is: (V2 - Vz) / Rs | A | 6sf
      IL: Vz / RL | A | 5sf
      P: Vz * (Is - IL) | W
      answer: P | mW
    explain: |
      The Zener diode takes whatever current the load leaves, and this is greatest at the highest supply voltage.
      I~S~ = (V~s~ − V~Z~) / R~S~ = ({V2} − {Vz}) / {Rs} = {Is}
      I~L~ = V~Z~ / R~L~ = {Vz} / {RL} = {IL}
      P~Z~ = V~Z~(I~S~ − I~L~) = {Vz} × ({Is} − {IL}) = {P} = {answer}
    wrong:
      Vz * Is: 'That sends all the current through the Zener diode, as if the load were removed.'
      Vz * ((V1 - Vz) / Rs - IL): 'That uses the lowest supply voltage, which gives the least Zener power.'
      (V2 - Vz) * Is: 'That is the greatest power in the series resistor.'

  - stem: >-
      A sine wave of {V} rms drives the circuit shown. The diode drops {VD},
      and the time constant RC is much longer than the period. In the steady
      state, what is the highest instantaneous output voltage?
    figure: diode-capacitor
    const: { VD: 0.7 V }
    cases:
      210: { V: 6 V }
      211: { V: 9 V }
      212: { V: 4.5 V }
    work:
      Vm: sqrt(2) * V | V | 5sf
      Vc: Vm - VD | V | 5sf
      answer: Vm + Vc | V | 1dp
    explain: |
      This is a positive clamper: the capacitor charges on the negative peak, and its voltage then adds to the input.
      V~m~ = √2 V = √2 × {V} = {Vm}
      V~C~ = V~m~ − V~D~ = {Vm} − {VD} = {Vc}
      v~max~ = V~m~ + V~C~ = {Vm} + {Vc} = {answer}
    wrong:
      Vc: 'That is the capacitor voltage, which is the average of the output.'
      2 * V - VD: 'That uses the rms input as its peak.'
      2 * Vm + VD: 'That adds the diode drop, which in fact reduces the capacitor voltage.'

  - stem: >-
      A linear regulator holds {Vr} across R~1~ = {R1}, connected from its
      output to its adjust pin, and R~2~ = {R2} joins that pin to ground. Its
      input is {Vi} and its total output current is {I}. Neglecting the
      adjust-pin current, what power does the regulator dissipate?
    const: { Vr: 1.25 V }
    cases:
      213: { R1: 240 Ω, R2: 1500 Ω, I: 0.7 A, Vi: 15 V }
      214: { R1: 220 Ω, R2: 2000 Ω, I: 0.8 A, Vi: 18 V }
      215: { R1: 120 Ω, R2: 1300 Ω, I: 0.45 A, Vi: 24 V }
    work:
      Vo: Vr * (1 + R2 / R1) | V | 6sf
      answer: (Vi - Vo) * I | W
    explain: |
      The divider sets the output, and the regulator drops the rest of the input while passing the full current.
      V~o~ = V~ref~(1 + R~2~ / R~1~) = {Vr} × (1 + {R2} / {R1}) = {Vo}
      P = (V~in~ − V~o~)I = ({Vi} − {Vo}) × {I} = {answer}
    wrong:
      Vo * I: 'That is the power delivered at the output.'
      Vi * I: 'That is the whole input power, much of which reaches the load.'
      (Vi - Vr * R2 / R1) * I: 'That takes the adjust-pin voltage as the output, which is {Vr} higher.'

  - id: 216
    stem: >-
      A 60 Hz bridge rectifier feeds a filter capacitor and a steady load. One
      of its four diodes fails open. What happens to the output ripple?
    answer: 'It grows, and its frequency becomes 60 Hz'
    explain: |
      With one diode open, the bridge conducts on alternate half cycles and becomes a half-wave rectifier.
      The capacitor is recharged 60 times a second instead of 120, so it sags about twice as far.
    wrong:
      'It grows, and its frequency remains 120 Hz': 'One of the two charging pulses in each cycle is lost.'
      'It shrinks, and its frequency becomes 60 Hz': 'A longer wait between charging pulses lets the capacitor sag farther.'
      'It shrinks, and its frequency remains 120 Hz': 'That would follow from a larger capacitor or a lighter load.'

  - id: 217
    stem: >-
      A sine wave of 10 V peak drives the unloaded circuit shown. The battery
      voltage E is 4 V, and the diode drops 0.7 V when it conducts. Between
      which limits does the output swing?
    figure: diode-battery
    answer: 'From −10 V to +4.7 V'
    explain: |
      The battery holds the cathode at +4 V, so the diode conducts once the output reaches 4 V + 0.7 V and clips it there.
      Below that level no current flows in R, and the output follows the input.
    wrong:
      'From −10 V to +3.3 V': 'The anode must be above the cathode, so the diode drop adds to the battery voltage.'
      'From −4.7 V to +10 V': 'That needs both the diode and the battery reversed.'
      'From −3.3 V to +10 V': 'The diode is reverse biased throughout the negative half cycle, so it cannot clip there.'

  - id: 218
    stem: >-
      A 12 V linear regulator with a 2 V dropout follows a bridge rectifier and
      filter capacitor. At full load its input ripples between 13 V and 18 V,
      and its output dips 120 times a second. Which change removes the dips?
    answer: 'A larger filter capacitor ahead of the regulator'
    explain: |
      The regulator needs at least 12 V + 2 V = 14 V at every instant, and the ripple troughs fall below that.
      More filter capacitance makes the ripple smaller and lifts the troughs.
    wrong:
      'A larger heat sink on the regulator': 'Thermal shutdown does not keep time with the ripple; the input is simply too low.'
      'Bridge diodes of a higher voltage rating': 'A higher reverse rating does not raise the ripple troughs.'
      'A resistor in series with the regulator input': 'Its drop lowers the input further and deepens the dips.'
