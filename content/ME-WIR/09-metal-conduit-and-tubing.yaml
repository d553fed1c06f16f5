skill: Metal conduit and tubing
problems:
  - id: 901
    stem: >-
      A threaded rigid conduit enters a steel box as shown. What is the job of
      the plastic part marked X?
    figure: conduit-at-box
    answer: 'To keep the wires from being scraped'
    explain: |
      Part X is a bushing. Its smooth, rounded throat covers the hard edge of the conduit.
      Wires press on that edge during a pull, and afterward where they bend into the box.
    wrong:
      'To hold the conduit tight to the box': 'The locknuts do that. A plastic bushing must not be used to secure a conduit.'
      'To bond the conduit to the steel box': 'Plastic does not conduct. The locknuts make the metal contact.'
      'To seal the conduit against moisture': 'Part X is open in the middle, so it seals nothing.'
    source: 'Based on NEC Article 344'

  - id: 902
    stem: >-
      You must join two cut lengths of electrical metallic tubing (EMT) in a dry
      ceiling. Which method is correct?
    answer: 'Ream the ends and use a set-screw coupling'
    explain: |
      The wall of EMT is too thin for threads, so it takes set-screw or compression fittings.
      The joint must be tight metal to metal, because the tubing may have to carry fault current.
    wrong:
      'Thread the ends and use a rigid coupling': 'A die would cut almost through the thin wall.'
      'Butt the ends and weld all around the joint': 'Welding burns off the zinc and leaves sharp metal inside.'
      'Clean the ends and cement on a PVC coupling': 'A plastic coupling breaks the metal path, and its cement does not bond to steel.'
    source: 'Based on NEC Article 358'

  - id: 903
    stem: >-
      Two fixed runs of rigid steel conduit meet end to end, and neither can be
      turned. Which way of joining them is not allowed?
    answer: 'A coupling on a long running thread'
    explain: |
      Conduit threads are tapered, so that a joint wedges tight.
      A running thread is long and straight. It leaves a loose, weak joint that rusts and carries fault current poorly.
    wrong:
      'A three-piece threaded conduit union': 'A union is made for this job. It tightens without turning either conduit.'
      'A bolted split coupling made for conduit': 'It clamps over both threaded ends, so it is an accepted fitting.'
      'A threadless coupling on plain ends': 'Threadless couplings are allowed on rigid conduit when made up tight.'
    source: 'Based on NEC Article 344'

  - id: 904
    stem: >-
      Rigid metal conduit with threadless couplings runs horizontally along a
      wall. What is the greatest distance that the PEC allows between its
      supports?
    answer: '3,000 mm'
    explain: |
      Supports keep the weight of a run from bending it and loosening its couplings.
      Rigid conduit is stiff, so the general rule is about one support for each standard length.
    wrong:
      '900 mm': 'That is the distance from a box to the first strap.'
      '1,800 mm': 'That is the spacing for metal-clad cable, which is less stiff.'
      '1,500 mm': 'That is the spacing for a horizontal sheet-metal wireway.'
    source: 'PEC, Article 3.44'

  - id: 905
    stem: >-
      A raceway must run down a warehouse column where forklifts may hit it
      hard. Which type suits this place?
    answer: 'Rigid steel conduit'
    explain: |
      A crushed raceway cuts into its wires and can become live.
      Severe physical damage calls for a thick metal wall. Thin-wall and flexible raceways are not allowed there.
    wrong:
      'Electrical metallic tubing': 'EMT stands ordinary knocks, but a hard blow flattens its thin wall.'
      'Flexible steel conduit': 'Its spiral strip crushes or pulls open when struck.'
      'Schedule 40 PVC conduit': 'This plastic conduit cracks under a hard blow.'
    source: 'Based on NEC Articles 344 and 358'

  - id: 906
    stem: >-
      Bare aluminum conduit is fixed with copper straps on a damp seaside wall.
      What will happen at the straps over time?
    answer: 'The aluminum will corrode quickly'
    explain: |
      Two different metals in contact form a small battery when they are wet. This is galvanic action.
      The more active metal is eaten away, so conduit and hardware should be of matching metals.
    wrong:
      'The copper will be eaten away first': 'Copper is the less active metal, so it is the one protected.'
      'The straps will heat by induction': 'The currents in the conduit cancel, and neither metal is magnetic.'
      'The oxide will protect both metals': 'Salt water breaks down the oxide film on aluminum.'
    source: 'Based on NEC Article 344'

  - id: 907
    stem: >-
      You cut new threads on galvanized conduit that will lie in wet soil. What
      should go on the threads before the joint is made up?
    answer: 'A conductive anti-rust compound'
    explain: |
      The die cuts away the zinc, so new threads are the first place to rust.
      Their coating must stop corrosion and still let fault current cross the joint.
    wrong:
      'Several turns of plumbing tape': 'The tape is an insulator and can weaken the fault path.'
      'A thick coat of enamel paint': 'Enamel insulates the joint where it should conduct.'
      'A fresh film of thread-cutting oil': 'Oil washes away and gives no lasting protection.'
    source: 'Based on NEC Article 300'

  - id: 909
    stem: >-
      A conduit run between two boxes needs six 90° bends. What does the PEC
      require?
    answer: 'A pull point partway along the run'
    explain: |
      Every bend multiplies the pulling force and presses the wires against the conduit wall.
      Bends between pull points may total four quarter bends, or 360°. A box or conduit body starts a new count.
    wrong:
      'A conduit that is one trade size larger': 'The limit on bends is the same for every size.'
      'A longer radius on each of the bends': 'A long sweep still counts as 90°.'
      'Factory elbows in place of field bends': 'Factory elbows count the same as bends made on site.'
    source: 'PEC, Chapter 3'

  - id: 910
    stem: >-
      A bend in EMT has kinked, and the tubing is partly flat there. A fish tape
      still passes through. What should you do?
    answer: 'Replace that piece of tubing'
    explain: |
      A bend must not damage a raceway or reduce its inside diameter.
      A flat spot squeezes and scrapes the wires, and the fill tables assume a round bore.
    wrong:
      'Pull slowly with extra lubricant': 'Lubricant does not restore the bore or remove the crease.'
      'Heat the kink and press it round': 'Heat destroys the zinc coating, and the creased wall stays weak.'
      'Add a strap on each side of it': 'Straps hold the tubing, but the wires still meet the flat spot.'
    source: 'Based on NEC Article 358'

  - stem: >-
      The conduit shown leaves a box and makes two 90° bends and one offset,
      with θ = {t}. The limit between pull points is 360°. How many more degrees
      of bend are allowed before the next box?
    figure: run-with-offset
    const: { limit: 360°, quarter: 90° }
    cases:
      920: { t: 30° }
      921: { t: 45° }
      922: { t: 15° }
    work:
      used: 2 * quarter + 2 * t | °
      answer: limit - used | °
    explain: |
      Every change of direction adds friction. An offset is two bends, and both count.
      Used = 2 × {quarter} + 2 × {t} = {used}
      Left = {limit} − {used} = {answer}
    wrong:
      limit - 2 * quarter - t: 'That counts the offset as one bend.'
      limit - 2 * quarter: 'That lets the two bends of the offset cancel, but both add friction.'
      used: 'That is the amount already used, not the amount left.'
    source: 'PEC, Chapter 3'

  - stem: >-
      A straight IMC run joins two boxes. It needs a strap within {near} of each
      box, and straps no more than {span} apart. You have {n} straps. What is
      the longest run that they can hold?
    const: { near: 0.9 m, span: 3 m }
    cases:
      923: { n: 5 }
      924: { n: 7 }
      925: { n: 9 }
    work:
      gaps: n - 1
      answer: gaps * span + 2 * near | m | 1dp
    explain: |
      Straps near the boxes keep the weight of the run off its fittings. The rest share the length between them.
      Spaces between straps = {n} − 1 = {gaps}
      Length = spaces + two ends = {gaps} × {span} + 2 × {near} = {answer}
    wrong:
      n * span + 2 * near: 'That counts {n} spaces, but {n} straps have just {gaps} between them.'
      n * span: 'That allows {span} for every strap and ignores the limit at the boxes.'
      (n + 1) * span: 'That treats each box as a support, {span} from the nearest strap.'
    source: 'PEC, Article 3.42'
