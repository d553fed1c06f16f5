skill: Losses, regulation and taps
problems:
  - stem: >-
      A transformer has a core loss of {Pi} and a full-load copper loss of
      {Pc}. What is its total loss at rated voltage and {k} of rated current?
    cases:
      401: { Pi: 180 W, Pc: 750 W, k: 60% }
      402: { Pi: 320 W, Pc: 1600 W, k: 75% }
      403: { Pi: 450 W, Pc: 2500 W, k: 40% }
    work:
      kd: k
      Pk: kd^2 * Pc | W
      answer: Pi + Pk | W | 0dp
    explain: |
      Core loss stays the same at any load. Copper loss is I²R, so it follows the square of the current.
      P~copper~ = {kd}^2^ × {Pc} = {Pk}
      P~total~ = {Pi} + {Pk} = {answer}
    wrong:
      Pi + k * Pc: 'That takes {k} of the copper loss without squaring the fraction.'
      Pi + Pc: 'That is the total loss at full load.'
      k^2 * (Pi + Pc): 'That scales the core loss too, but core loss does not change with load.'

  - stem: >-
      A shop's transformer has a core loss of {Pi} and a full-load copper loss
      of {Pc}. It stays energized with no load for {t} each night. Energy costs
      {c}. What do these idle hours cost over {n} nights?
    cases:
      404: { Pi: 350 W, Pc: 1800 W, t: 14 h, c: ₱11/kWh, n: 30 }
      405: { Pi: 240 W, Pc: 1300 W, t: 10 h, c: ₱12/kWh, n: 25 }
      406: { Pi: 550 W, Pc: 2900 W, t: 13 h, c: ₱10/kWh, n: 30 }
    work:
      E: Pi * t * n | kWh
      answer: E * c | ₱
    explain: |
      With no load there is almost no copper loss, but the core loss goes on as long as the primary is energized.
      Energy = {Pi} × {t} × {n} ÷ 1000 = {E}
      Cost = {E} × {c} = {answer}
    wrong:
      (Pi + Pc) * t * n * c: 'That includes the full-load copper loss, which needs load current.'
      Pc * t * n * c: 'That uses the copper loss, but the loss at no load is the core loss.'
      bare(Pi * 24 * n * c / 1000): 'That counts all 24 hours of each day, not just the idle ones.'

  - stem: >-
      A dry-type transformer delivers {S} to a load with a power factor of
      {pf}. At this load it is {eff} efficient. What real power does it take
      from the supply?
    cases:
      407: { S: 13.5 kVA, pf: 0.82, eff: 96% }
      408: { S: 27 kVA, pf: 0.85, eff: 97% }
      409: { S: 4.6 kVA, pf: 0.78, eff: 95% }
    work:
      Po: S * pf | kW
      ed: eff
      answer: Po / ed | kW
    explain: |
      Efficiency is kilowatts out divided by kilowatts in. The input is larger because it also feeds the losses.
      P~out~ = S × pf = {S} × {pf} = {Po}
      P~in~ = P~out~ ÷ efficiency = {Po} ÷ {ed} = {answer}
    wrong:
      Po * eff: 'That multiplies by the efficiency, which makes the input less than the output.'
      S / eff: 'That treats kVA as kilowatts and leaves out the power factor.'
      Po: 'That is the output and leaves out the losses of the transformer.'

  - stem: >-
      The secondary of a transformer reads {Vf} at full load. It rises to {Vn}
      when all the load is switched off, with the primary voltage unchanged.
      What is the voltage regulation, based on the full-load voltage?
    cases:
      410: { Vf: 230 V, Vn: 239 V }
      411: { Vf: 460 V, Vn: 476 V }
      412: { Vf: 220 V, Vn: 227 V }
    work:
      d: Vn - Vf | V
      answer: d / Vf | % | 2dp
    explain: |
      Regulation is the change in secondary voltage between full load and no load. A smaller figure means a steadier voltage.
      Change = {Vn} − {Vf} = {d}
      Regulation = change ÷ V~full~ × 100 = {d} ÷ {Vf} × 100 = {answer}
    wrong:
      d / Vn: 'That divides by the no-load voltage instead of the full-load voltage.'
      bare(d): 'That is the change in volts, read as a percent.'
      Vf / Vn: 'That compares the two readings instead of using the change between them.'

  - id: 413
    stem: >-
      A 480 V to 240 V transformer has the primary taps shown, marked in percent
      of rated primary turns. The supply is a steady 456 V. Which tap gives
      240 V at no load?
    figure: primary-taps
    answer: 'The 95% tap'
    explain: |
      Choose the tap that matches the supply: 456 V ÷ 480 V = 95%.
      Fewer primary turns give more volts per turn, which raises the secondary voltage.
    wrong:
      'The 105% tap': 'More primary turns lower the output further, to about 217 V.'
      'The 97.5% tap': 'That is the right direction, but it gives about 234 V.'
      'The 102.5% tap': 'That adds primary turns and lowers the output to about 222 V.'

  - id: 415
    stem: >-
      A shop applies rated voltage to the low-voltage winding of a transformer.
      The high-voltage terminals are open and guarded. What does a wattmeter in
      the supply mainly measure?
    answer: 'Hysteresis and eddy-current loss'
    explain: |
      This is the open-circuit test. Rated voltage gives the core its full flux, and so its full loss.
      The current is so small that the windings add almost nothing to the reading.
    wrong:
      'Full-load loss in the windings': 'That is found in the short-circuit test, with rated current flowing.'
      'Leakage through the insulation': 'Sound insulation takes far less power than the core does.'
      'The total loss at full load': 'That includes the copper loss, which needs load current.'
