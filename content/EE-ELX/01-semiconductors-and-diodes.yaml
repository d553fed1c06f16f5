skill: Semiconductors and diodes
problems:
  - stem: >-
      A silicon diode with an ideality factor of {n} drops {V1} at {I1}. What
      does it drop at {I2} and the same temperature? Take the thermal voltage
      as {VT} and neglect bulk resistance.
    const: { VT: 26 mV }
    cases:
      101: { n: 1.8, V1: 620 mV, I1: 2 mA, I2: 50 mA }
      102: { n: 1.6, V1: 570 mV, I1: 0.5 mA, I2: 20 mA }
      103: { n: 1.7, V1: 640 mV, I1: 5 mA, I2: 80 mA }
    work:
      dV: n * VT * ln(I2 / I1) | mV
      answer: V1 + dV | mV
    explain: |
      Forward current grows exponentially with voltage, so a large current ratio needs only a small extra voltage.
      ΔV = nV~T~ ln(I~2~ / I~1~) = {n} × {VT} × ln({I2} / {I1}) = {dV}
      V~2~ = V~1~ + ΔV = {V1} + {dV} = {answer}
    wrong:
      V1 + VT * ln(I2 / I1): 'That leaves out the ideality factor of {n}.'
      V1 + n * VT * log10(I2 / I1): 'That uses the common logarithm instead of the natural logarithm.'
      V1 + n * VT * ln(I1 / I2): 'That inverts the current ratio, but more current needs more voltage.'

  - stem: >-
      The reverse leakage of a diode is {I1} at {T1} and doubles with every
      {D} rise. At what temperature does it reach {I2}?
    const: { D: 10 °C }
    cases:
      104: { I1: 15 nA, T1: 25 °C, I2: 200 nA }
      105: { I1: 22 nA, T1: 30 °C, I2: 500 nA }
      106: { I1: 35 nA, T1: 20 °C, I2: 650 nA }
    work:
      n: log2(I2 / I1)
      answer: T1 + n * D | °C
    explain: |
      The leakage is multiplied by 2 at each step of temperature, so count the doublings.
      n = log(I~2~ / I~1~) / log 2 = log({I2} / {I1}) / log 2 = {n}
      T~2~ = T~1~ + nΔT = {T1} + {n} × {D} = {answer}
    wrong:
      T1 + D * I2 / I1 / 2: 'That takes half the current ratio as the number of doublings, but doublings multiply.'
      T1 + D * ln(I2 / I1): 'That takes the natural logarithm of the ratio without dividing by ln 2.'
      n * D: 'That is the rise in temperature, which must be added to {T1}.'

  - stem: >-
      In the circuit shown, E = {E}, R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}.
      The diode drops {VD} when it conducts. What is the diode current?
    figure: diode-divider
    const: { VD: 0.7 V }
    cases:
      107: { E: 12 V, R1: 3.3 kΩ, R2: 2.2 kΩ, R3: 1.5 kΩ }
      108: { E: 9 V, R1: 1.8 kΩ, R2: 2.7 kΩ, R3: 1.2 kΩ }
      109: { E: 15 V, R1: 4.7 kΩ, R2: 3.3 kΩ, R3: 2.7 kΩ }
    work:
      Vt: E * R2 / (R1 + R2) | V | 5sf
      Rt: parallel(R1, R2) | kΩ | 5sf
      answer: (Vt - VD) / (Rt + R3) | mA
    explain: |
      Replace the source and divider by their Thévenin equivalent; the diode conducts if V~Th~ exceeds its drop.
      V~Th~ = ER~2~ / (R~1~ + R~2~) = {E} × {R2} / ({R1} + {R2}) = {Vt}
      R~Th~ = R~1~R~2~ / (R~1~ + R~2~) = {R1} × {R2} / ({R1} + {R2}) = {Rt}
      I = (V~Th~ − V~D~) / (R~Th~ + R~3~) = ({Vt} − {VD}) / ({Rt} + {R3}) = {answer}
    wrong:
      (Vt - VD) / R3: 'That holds the divider at its open-circuit voltage, but the diode branch loads it.'
      Vt / (Rt + R3): 'That treats the diode as ideal, with no forward drop.'
      (E - VD) / (R1 + R3): 'That leaves out R~2~, which takes part of the source current.'

  - id: 110
    stem: >-
      A bar of pure silicon is doped with a trace of phosphorus. What are its
      majority carriers, and what is the net charge of the bar?
    answer: 'Electrons, and the bar is neutral'
    explain: |
      Phosphorus has five valence electrons. Four form bonds and the fifth is set free, giving n-type silicon.
      Each freed electron leaves a fixed positive ion behind, so the charges still balance.
    wrong:
      'Electrons, and the bar is negative': 'Every donated electron is balanced by a positive donor ion.'
      'Holes, and the bar is neutral': 'Holes are the majority with a trivalent dopant such as boron.'
      'Holes, and the bar is negative': 'Phosphorus donates electrons, and adding neutral atoms adds no net charge.'

  - id: 111
    stem: >-
      A varactor diode is the capacitor of an LC tuned circuit. Its reverse
      bias is increased. What happens to its depletion layer and to the
      resonant frequency?
    answer: 'The layer widens and the frequency rises'
    explain: |
      More reverse bias pulls carriers farther from the junction, like moving capacitor plates apart.
      The capacitance falls, so f = 1 / (2π√(LC)) goes up.
    wrong:
      'The layer widens and the frequency falls': 'A wider layer has less capacitance, which raises the frequency.'
      'The layer narrows and the frequency rises': 'The layer narrows when the reverse bias is reduced.'
      'The layer narrows and the frequency falls': 'That is the result of reducing the reverse bias.'

  - id: 112
    stem: >-
      Why does a Schottky diode turn off much faster than an ordinary silicon
      p-n rectifier?
    answer: 'It stores almost no minority-carrier charge'
    explain: |
      A p-n diode keeps conducting in reverse until its injected minority carriers are swept out or recombine.
      A metal-semiconductor junction conducts by majority carriers, so it has practically no reverse recovery.
    wrong:
      'It has a higher forward barrier voltage': 'Its barrier is lower, which is why its forward drop is small.'
      'It has a thick intrinsic middle layer': 'That describes a PIN diode, which stores a large charge.'
      'It has a much smaller reverse leakage': 'Its leakage is larger than that of a p-n diode.'

  - id: 113
    stem: >-
      At the same small current, a blue LED needs about 3 V while a red LED
      needs about 1.8 V. What accounts for the difference?
    answer: 'The blue LED has a wider band gap'
    explain: |
      An electron that recombines gives a photon whose energy is close to the band gap.
      Blue photons carry more energy than red ones, so each electron must be given more volts.
    wrong:
      'The blue LED has a smaller junction area': 'Area changes the drop only slightly, and does not set the color.'
      'The blue LED emits a longer wavelength': 'Blue light has the shorter wavelength.'
      'The blue LED has a hotter junction': 'Heating a junction lowers its forward drop.'

  - id: 114
    stem: >-
      A PIN photodiode works at 5 V reverse bias, far from breakdown, and its
      dark current is negligible. The light on it is tripled and the bias is
      doubled. About how much current does it now pass?
    answer: 'Three times as much'
    explain: |
      The reverse current is set by the rate at which light creates electron-hole pairs.
      The field already collects nearly all of them, so more bias adds speed but hardly any current.
    wrong:
      'Six times as much': 'That treats it as a photoresistor, whose current also follows the voltage.'
      'Twice as much': 'That follows the bias and ignores the light, as in a fixed resistor.'
      'Nine times as much': 'Photocurrent is proportional to the light power, not to its square.'
