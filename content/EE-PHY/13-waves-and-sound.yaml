skill: Waves and sound
problems:
  - stem: >-
      A guy wire {L} long is fixed at both ends and has a total mass of {m}.
      When struck, it vibrates at a fundamental frequency of {f}. Treating it as
      a flexible string, what is its tension?
    cases:
      1301: { L: 14 m, m: 5.6 kg, f: 4.2 Hz }
      1302: { L: 22 m, m: 13.2 kg, f: 2.7 Hz }
      1303: { L: 9 m, m: 2.7 kg, f: 6.4 Hz }
    work:
      mu: m / L | kg/m
      v: 2 * L * f | m/s
      answer: mu * v^2 | N
    explain: |
      At the fundamental the wire holds half a wavelength, and waves travel along it at v = √(T/μ).
      μ = m / L = {m} / {L} = {mu}
      v = 2Lf = 2 × {L} × {f} = {v}
      T = μv² = {mu} × {v}² = {answer}
    wrong:
      mu * (L * f)^2: 'That takes the wavelength as the length of the wire instead of twice that.'
      mu * (4 * L * f)^2: 'That takes the wavelength as 4L, which needs one free end.'
      bare(m * v^2): 'That uses the total mass in place of the mass per meter.'

  - stem: >-
      A wave on a rope is described by y = {A} sin({k}x − {w}t), with x and y in
      meters, t in seconds and the angle in radians. How fast does the wave
      travel along the rope?
    cases:
      1304: { A: 0.045, k: 3.5, w: 47 }
      1305: { A: 0.065, k: 2.6, w: 55 }
      1306: { A: 0.035, k: 4.2, w: 39 }
    work:
      la: bare(2 * pi / k) | m | 6sf
      f: bare(w / (2 * pi)) | Hz | 6sf
      answer: f * la | m/s
    explain: |
      In y = A sin(kx − ωt), the coefficient of x gives the wavelength and that of t gives the frequency.
      λ = 2π / k = 2π / {k} = {la}
      f = ω / (2π) = {w} / (2π) = {f}
      v = fλ = {f} × {la} = {answer}
    wrong:
      bare(A * w): 'That is the greatest sideways speed of a point on the rope.'
      bare(w * la): 'That takes {w} as the frequency in hertz, but it is in radians per second.'
      bare(f * k): 'That takes {k} as the wavelength, but it is 2π/λ.'

  - stem: >-
      An ambulance moving at {vs} sounds a {f} siren. A car approaches it from
      the opposite direction at {vo}. Sound travels at {c} in the still air.
      What frequency does the car's driver hear?
    const: { c: 346 m/s }
    cases:
      1307: { vs: 28 m/s, f: 750 Hz, vo: 16 m/s }
      1308: { vs: 18 m/s, f: 960 Hz, vo: 25 m/s }
      1309: { vs: 24 m/s, f: 650 Hz, vo: 13 m/s }
    work:
      la: (c - vs) / f | m | 6sf
      answer: (c + vo) / la | Hz
    explain: |
      The moving source shortens the waves ahead of it, and the approaching listener meets them faster.
      λ = (v − v~s~) / f = ({c} − {vs}) / {f} = {la}
      f~o~ = (v + v~o~) / λ = ({c} + {vo}) / {la} = {answer}
    wrong:
      f * c / (c - vs): 'That is what a listener standing ahead of the ambulance hears.'
      f * (c - vo) / (c + vs): 'That is what the driver hears after the vehicles have passed each other.'
      f * (c - vo) / (c - vs): 'That has the car driving ahead of the ambulance, in the same direction.'

  - stem: >-
      One cooling fan gives a sound level of {L1} at {r1}. What level do {N}
      such fans, grouped together, give at {r2}? Treat them as independent point
      sources in open air.
    cases:
      1310: { L1: 72 dB, r1: 2 m, N: 4, r2: 15 m }
      1311: { L1: 68 dB, r1: 3 m, N: 6, r2: 40 m }
      1312: { L1: 80 dB, r1: 1.5 m, N: 3, r2: 25 m }
    work:
      up: 10 * log10(N) | dB | 3dp
      down: 20 * log10(r2 / r1) | dB | 3dp
      answer: L1 + up - down | dB | 1dp
    explain: |
      The intensities of independent sources add, and intensity falls with the square of the distance.
      Gain = 10 log N = 10 × log {N} = {up}
      Loss = 20 log(r~2~ / r~1~) = 20 × log({r2} / {r1}) = {down}
      L = L~1~ + gain − loss = {L1} + {up} − {down} = {answer}
    wrong:
      L1 + up - down / 2: 'That lets the intensity fall as 1/r instead of 1/r².'
      L1 + 2 * up - down: 'That adds 20 log N, which holds only for sources that are exactly in phase.'
      L1 + up: 'That is the level of all the fans at {r1}.'

  - stem: >-
      A pipe {L} long is closed at one end and open at the other. Sound travels
      at {c} in the air inside. Neglecting the end correction, what is its next
      resonant frequency above the fundamental?
    cases:
      1313: { L: 0.65 m, c: 346 m/s }
      1314: { L: 1.3 m, c: 349 m/s }
      1315: { L: 0.45 m, c: 343 m/s }
    work:
      f1: c / (4 * L) | Hz | 6sf
      answer: 3 * f1 | Hz
    explain: |
      A pipe closed at one end holds an odd number of quarter wavelengths, so it has only odd harmonics.
      f~1~ = v / (4L) = {c} / (4 × {L}) = {f1}
      f~3~ = 3f~1~ = 3 × {f1} = {answer}
    wrong:
      2 * f1: 'That doubles the fundamental, but this pipe has no even harmonics.'
      c / L: 'That is the second resonance of a pipe open at both ends.'
      5 * f1: 'That is the fifth harmonic, the second resonance above the fundamental.'

  - stem: >-
      A hammer blow on a long steel pipe is heard twice at the far end, {t}
      apart: first through the steel, then through the air. Sound travels at
      {vs} in the steel and {va} in air. How long is the pipe?
    cases:
      1316: { t: 1.2 s, vs: 5100 m/s, va: 346 m/s }
      1317: { t: 0.65 s, vs: 5050 m/s, va: 343 m/s }
      1318: { t: 0.42 s, vs: 5150 m/s, va: 349 m/s }
    work:
      k: 1 / va - 1 / vs | s/m | 6sf
      answer: t / k | m
    explain: |
      Both sounds cover the same length, so the delay is L / v~air~ − L / v~steel~.
      Delay per meter: k = 1 / v~air~ − 1 / v~steel~ = 1 / ({va}) − 1 / ({vs}) = {k}
      L = Δt / k = {t} / ({k}) = {answer}
    wrong:
      va * t: 'That takes the delay as the whole travel time in air, as if the steel took no time.'
      (vs - va) * t: 'That multiplies the delay by the difference in speed, but it is the travel times that subtract.'
      t / (1 / va + 1 / vs): 'That adds the two travel times instead of subtracting them.'

  - id: 1319
    stem: >-
      A steady tone passes from air into water, where sound travels about four
      times as fast. What happens to its frequency and its wavelength?
    answer: 'Same frequency, longer wavelength'
    explain: |
      The water surface is driven at the rate at which waves arrive, so the frequency cannot change.
      Since λ = v/f, the higher speed stretches the wavelength in proportion.
    wrong:
      'Same frequency, shorter wavelength': 'That is true of light, which slows on entering water.'
      'Higher frequency, longer wavelength': 'The source sets the frequency; a boundary cannot add cycles.'
      'Higher frequency, shorter wavelength': 'That describes a higher note in the same medium, not a change of medium.'

  - id: 1320
    stem: >-
      A string sounded with a 440 Hz tuning fork gives 6 beats per second.
      As the string is tightened slightly, the beats slow steadily to 4 per
      second. What was the string's original frequency?
    answer: '434 Hz'
    explain: |
      The beat rate is the difference between the frequencies, so the string was 6 Hz above or below the fork.
      Tightening raises its frequency. That narrowed the difference, so the string was below the fork.
    wrong:
      '446 Hz': 'From above the fork, tightening would make the beats faster.'
      '436 Hz': 'That is the frequency after the string is tightened.'
      '444 Hz': 'That uses the final beat rate and puts the string above the fork.'

  - id: 1321
    stem: 'Which effect can be produced with light waves but not with sound waves in air?'
    answer: 'Polarization'
    explain: |
      Polarizing a wave selects one direction of vibration across its path, so the wave must be transverse.
      Sound in air is longitudinal: the air moves only along the direction of travel.
    wrong:
      'Diffraction': 'Sound diffracts readily, which is why it is heard around corners.'
      'Interference': 'Beats and quiet spots between loudspeakers are interference of sound.'
      'Total reflection': 'Sound in air is totally reflected at a glancing angle from water, where it travels faster.'

  - id: 1322
    stem: >-
      Wind sets up a standing wave on an overhead conductor. A node is 1.5 m
      from the nearest antinode. What is the wavelength?
    answer: '6.0 m'
    explain: |
      Neighboring nodes are half a wavelength apart, with an antinode midway between them.
      A node and the nearest antinode are thus a quarter wavelength apart, so λ = 4 × 1.5 m.
    wrong:
      '3.0 m': 'That is the distance between neighboring nodes, half a wavelength.'
      '1.5 m': 'That distance is only a quarter of a wavelength.'
      '4.5 m': 'That reaches from the node to the second antinode, three quarters of a wavelength.'

  - id: 1323
    stem: 'Which change makes an ordinary sound travel noticeably faster through dry air?'
    answer: 'Raising the temperature at constant pressure'
    explain: |
      In a gas the speed of sound is √(γp/ρ), and p/ρ is proportional to the absolute temperature.
      Near room temperature, sound gains about 0.6 m/s for each degree Celsius.
    wrong:
      'Increasing the pressure at constant temperature': 'The density rises in the same ratio, so p/ρ and the speed are unchanged.'
      'Raising the frequency at constant amplitude': 'The wavelength shortens in proportion; all audible notes travel together.'
      'Raising the amplitude at constant frequency': 'A louder sound carries more energy, but at the same speed.'
