skill: Analog meters
problems:
  - stem: >-
      The coil of a moving-coil meter has {N} turns, measures {l} by {w} and
      turns in a radial field of {B}. The springs have a combined constant of
      {k}. What is the deflection for {I}?
    cases:
      201: { N: 100, l: 20 mm, w: 15 mm, B: 0.2 T, k: 40 μN·m/rad, I: 5 mA }
      202: { N: 80, l: 25 mm, w: 18 mm, B: 0.15 T, k: 12 μN·m/rad, I: 2 mA }
      203: { N: 60, l: 16 mm, w: 12 mm, B: 0.25 T, k: 18 μN·m/rad, I: 4 mA }
    work:
      A: l * w | m²
      T: N * B * A * I | μN·m
      th: T / k | rad
      answer: th | °
    explain: |
      The pointer rests where the spring torque kθ equals the coil torque NBAI.
      A = {l} × {w} = {A}
      T = NBAI = {N} × {B} × {A} × {I} = {T}
      θ = T / k = {T} / {k} = {th}
      In degrees, θ = {th} × 180 / π = {answer}
    wrong:
      N * B * I * l * (w / 2) / k: 'That counts the force on just one side of the coil.'
      2 * N * B * I * l * w / k: 'That gives each side a lever arm of the full coil width instead of half.'
      bare(th): 'That is the angle in radians, read as degrees.'

  - stem: >-
      The Ayrton shunt shown gives a {Im}, {Rm} movement two ranges: {I1} at
      terminal Low and {I2} at terminal High. What is R~1~?
    figure: ayrton-shunt
    cases:
      204: { Im: 1 mA, Rm: 75 Ω, I1: 5 mA, I2: 50 mA }
      205: { Im: 2 mA, Rm: 45 Ω, I1: 10 mA, I2: 150 mA }
      206: { Im: 0.5 mA, Rm: 220 Ω, I1: 3 mA, I2: 25 mA }
    work:
      Rs: Im * Rm / (I1 - Im) | Ω
      answer: Im * (Rm + Rs) / I2 | Ω
    explain: |
      On Low, both resistors shunt the movement. On High, R~1~ alone is the shunt and R~2~ is in series with the movement.
      R~1~ + R~2~ = I~m~R~m~ / (I~Low~ − I~m~) = {Im} × {Rm} / ({I1} − {Im}) = {Rs}
      By current division, I~m~ = I~High~R~1~ / (R~m~ + R~1~ + R~2~).
      R~1~ = {Im} × ({Rm} + {Rs}) / {I2} = {answer}
    wrong:
      Im * Rm / (I2 - Im): 'That is a simple shunt, which ignores R~2~ in series with the movement.'
      Rs: 'That is the whole shunt, R~1~ + R~2~.'
      Rs - answer: 'That is R~2~, the part that joins the movement on the high range.'

  - stem: >-
      An ammeter's copper coil of {Rc} is in series with a swamping resistor of
      {Rs}, across a shunt of far lower resistance. Only the coil is affected by
      temperature, with α = {al} per °C. By how much does the meter read low
      after warming by {dT}?
    cases:
      207: { Rc: 5 Ω, Rs: 15 Ω, al: 0.00393, dT: 20 °C }
      208: { Rc: 2 Ω, Rs: 9 Ω, al: 0.00393, dT: 15 °C }
      209: { Rc: 4 Ω, Rs: 21 Ω, al: 0.00393, dT: 25 °C }
    work:
      dR: bare(Rc * al * dT) | Ω
      answer: dR / (Rc + Rs + dR) | % | 3sf
    explain: |
      The shunt fixes the voltage, so the reading varies inversely with the resistance of the whole coil branch.
      ΔR = R~c~αΔT = {Rc} × {al} × {dT} = {dR}
      Error = ΔR / (R~c~ + R~s~ + ΔR) = {dR} / ({Rc} + {Rs} + {dR}) = {answer}
    wrong:
      dR / (Rc + dR): 'That is the error with no swamping resistor.'
      dR / Rs: 'That compares the change with the swamping resistor alone, not the whole branch.'
      (Rs * dR / Rc) / (Rc + Rs + Rs * dR / Rc): 'That applies the coefficient to the swamping resistor instead of the coil.'

  - stem: >-
      Voltmeter A has a range of {Va} and a sensitivity of {Sa}. Voltmeter B has
      a range of {Vb} and a sensitivity of {Sb}. What is the highest DC voltage
      that the two can measure in series with neither going off scale?
    cases:
      210: { Va: 150 V, Sa: 2 kΩ/V, Vb: 300 V, Sb: 1.25 kΩ/V }
      211: { Va: 200 V, Sa: 5 kΩ/V, Vb: 500 V, Sb: 4 kΩ/V }
      212: { Va: 300 V, Sa: 2.5 kΩ/V, Vb: 100 V, Sb: 2 kΩ/V }
    work:
      R: Va * Sa + Vb * Sb | kΩ
      I: 1 / Sa | mA
      answer: I * R | V
    explain: |
      Both carry one current, so the more sensitive meter, A, reaches full scale first.
      R = V~A~S~A~ + V~B~S~B~ = {Va} × {Sa} + {Vb} × {Sb} = {R}
      I = 1 / S~A~ = 1 / ({Sa}) = {I}
      V = IR = {I} × {R} = {answer}
    wrong:
      Va + Vb: 'The ranges add only when the two sensitivities are equal.'
      R / Sb: 'That uses the full-scale current of B, which overdrives A.'
      R * (1 / Sa + 1 / Sb) / 2: 'That averages the two full-scale currents, but the smaller one sets the limit.'

  - stem: >-
      A {Im}, {Rm} moving-coil movement, one ideal diode and a multiplier are in
      series as a half-wave AC voltmeter. What multiplier gives full-scale
      deflection on a sine wave of {V} rms?
    cases:
      213: { Im: 2 mA, Rm: 0.15 kΩ, V: 10 V }
      214: { Im: 0.5 mA, Rm: 0.6 kΩ, V: 25 V }
      215: { Im: 0.2 mA, Rm: 1.2 kΩ, V: 15 V }
    work:
      Vd: sqrt(2) * V / pi | V | 6sf
      answer: Vd / Im - Rm | kΩ
    explain: |
      The movement responds to the average, which for a half-wave rectified sine is the peak divided by π.
      V~av~ = √2 V / π = √2 × {V} / π = {Vd}
      R~s~ = V~av~ / I~m~ − R~m~ = {Vd} / {Im} − {Rm} = {answer}
    wrong:
      V / Im - Rm: 'That is the multiplier for a DC range of {V}.'
      2 * Vd / Im - Rm: 'That uses the full-wave average, but one diode passes alternate half cycles.'
      sqrt(2) * V / 2 / Im - Rm: 'That uses the rms of the half wave, peak/2, instead of its average.'

  - stem: >-
      A series ohmmeter has a {E} battery and an unshunted {Im} movement, and is
      zeroed with its leads shorted. What resistance across the leads gives {f}
      of full-scale deflection?
    cases:
      216: { E: 3 V, Im: 0.5 mA, f: 40% }
      217: { E: 9 V, Im: 2 mA, f: 25% }
      218: { E: 1.5 V, Im: 0.1 mA, f: 20% }
    work:
      Ri: E / Im | kΩ
      Rt: E / (f * Im) | kΩ
      answer: Rt - Ri | kΩ
    explain: |
      Zeroing sets the internal resistance for full-scale current. The unknown then adds to it.
      R~i~ = E / I~m~ = {E} / {Im} = {Ri}
      R~i~ + R~x~ = E / I = {E} / ({f} × {Im}) = {Rt}
      R~x~ = {Rt} − {Ri} = {answer}
    wrong:
      Rt: 'That includes the internal resistance of the ohmmeter.'
      Ri * (1 - f): 'That treats the ohms scale as linear, running from zero to R~i~.'
      Ri * f / (1 - f): 'That measures the deflection from the zero-ohm end of the scale.'

  - stem: >-
      A full-wave, average-responding voltmeter is scaled by 1.11 to show the rms
      value of a sine wave. It reads {V} on a symmetrical triangular wave. What is
      the true rms voltage?
    cases:
      219: { V: 12.35 V }
      220: { V: 47.62 V }
      221: { V: 6.284 V }
    work:
      Va: V / 1.11 | V | 6sf
      answer: 2 * Va / sqrt(3) | V
    explain: |
      The meter really measures the rectified average. A triangle's peak is twice that average, and its rms is the peak over √3.
      V~av~ = reading / 1.11 = {V} / 1.11 = {Va}
      V~rms~ = 2V~av~ / √3 = 2 × {Va} / √3 = {answer}
    wrong:
      V: 'The reading is the rms value only for a wave whose form factor is 1.11.'
      Va: 'That is the rectified average, which would equal the rms of a square wave.'
      V * 1.11 / (2 / sqrt(3)): 'That applies the ratio of the two form factors upside down.'

  - stem: >-
      The inductance of a moving-iron ammeter rises uniformly with deflection, at
      {dL}. Its spring constant is {k}. What current deflects the pointer by {th}?
    cases:
      222: { dL: 4 μH/rad, k: 12 μN·m/rad, th: 80° }
      223: { dL: 3 μH/rad, k: 25 μN·m/rad, th: 75° }
      224: { dL: 6 μH/rad, k: 16 μN·m/rad, th: 40° }
    work:
      r: th | rad | 6sf
      answer: sqrt(2 * k * r / dL) | A
    explain: |
      The deflecting torque, (I²/2)(dL/dθ), balances the spring torque kθ.
      θ = {th} × π / 180 = {r}
      I = √(2kθ / (dL/dθ)) = √(2 × {k} × {r} / ({dL})) = {answer}
    wrong:
      sqrt(k * r / dL): 'That leaves the factor 1/2 out of the torque.'
      bare(2 * k * r / dL): 'That is I²; the square root is still to be taken.'
      bare(sqrt(2 * k * th / dL)): 'That puts the angle in degrees, although the constants are per radian.'

  - id: 225
    stem: >-
      A moving-coil voltmeter is rebuilt with an identical coil wound on a plastic
      former instead of the original aluminum one. How does it now behave?
    answer: 'It swings longer before settling on the right reading'
    explain: |
      The aluminum former is a shorted turn. Eddy currents in it brake the coil while the coil moves.
      That torque vanishes at rest, so it affects the settling and not the final deflection.
    wrong:
      'It creeps more slowly up to the right reading': 'Creeping shows too much damping, and the plastic former gives less.'
      'It swings longer before settling on a high reading': 'The final deflection depends on the coil, the magnet and the springs, which are unchanged.'
      'It creeps more slowly up to a high reading': 'Damping falls rather than rises, and it has no effect on the steady reading.'

  - id: 226
    stem: >-
      Which instrument correctly reads the rms value of a distorted 5 MHz current
      in an induction heater?
    answer: 'A thermocouple ammeter'
    explain: |
      A short heater wire warms a junction in proportion to I²R, whatever the waveform.
      Having no coil, it has almost no inductance or capacitance to upset it at radio frequency.
    wrong:
      'A moving-iron ammeter': 'It reads rms at power frequency, but eddy currents and inductance spoil it far below 5 MHz.'
      'An electrodynamic ammeter': 'The reactance of its coils limits it to power and low audio frequencies.'
      'A rectifier ammeter': 'It senses the average, so its rms scale holds for a sine wave alone.'

  - id: 227
    stem: >-
      The voltage of a 10 kV DC source must be read while drawing practically no
      steady current from it. Which voltmeter suits?
    answer: 'Electrostatic'
    explain: |
      Its torque comes from the attraction between charged vanes, which depends on voltage and needs no current.
      Once its small capacitance has charged, nothing but insulation leakage flows.
    wrong:
      'Moving-coil': 'Its torque needs a steady current through the coil and multiplier.'
      'Electrodynamic': 'Its weak air-cored field needs several milliamperes or more.'
      'Moving-iron': 'Its coil must carry a sizable current to magnetize the vanes.'
