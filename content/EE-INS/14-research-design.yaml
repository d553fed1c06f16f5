skill: Research design
problems:
  - id: 1401
    stem: >-
      A researcher mounts identical solar panels at tilts of 5°, 15° and 25° on one
      roof, all facing south, and records the daily energy of each. What are tilt
      and facing direction, respectively?
    answer: 'An independent variable and a controlled variable'
    explain: |
      The researcher deliberately varies the independent variable and measures the dependent one, here the energy.
      Other influences are held constant, or controlled, so that they cannot explain the differences.
    wrong:
      'A dependent variable and a controlled variable': 'The tilt is set by the researcher; the energy is what depends on it.'
      'An independent variable and a confounding variable': 'A confounder varies along with the treatment, but the direction is the same for all.'
      'A dependent variable and a confounding variable': 'The tilt is not an outcome, and the direction does not vary.'

  - id: 1402
    stem: >-
      A cooperative installs prepaid meters in one town that its manager picks. A
      researcher compares consumption there, before and after, with that of a
      similar town that keeps its old meters. Which design is this?
    answer: 'Quasi-experiment'
    explain: |
      There is an intervention and a comparison group, but chance did not decide who received the treatment.
      The towns may differ in other ways, so a claim of cause is weaker than under random assignment.
    wrong:
      'True experiment': 'That requires random assignment to the treatment and control groups.'
      'Cross-sectional survey': 'That observes at one time, with no intervention.'
      'Case-control study': 'That selects subjects by their outcome and looks back for causes.'

  - id: 1403
    stem: >-
      The ten feeders with the most outages last year, out of 200, get a new
      inspection routine. Their outages fall this year. Which threat to the
      conclusion arises from the way they were chosen?
    answer: 'Regression toward the mean'
    explain: |
      Units picked for an extreme result owe part of it to chance, and tend to be less extreme next time even if untreated.
      A control group drawn from equally bad feeders would reveal the real effect.
    wrong:
      'Attrition from the sample': 'That needs units to drop out, and all ten were followed.'
      'Drift in the instrumentation': 'That is a change in how outages are recorded, not in how feeders are picked.'
      'Practice from repeated testing': 'Counting outages one year does not train a feeder for the next.'

  - id: 1404
    stem: >-
      A randomized, well-controlled test in a clean, dry laboratory shows that a
      coating cuts insulator leakage. A reviewer doubts that the result will hold on
      coastal lines. What is being questioned?
    answer: 'External validity'
    explain: |
      A finding may be sound where it was obtained and still fail to generalize to other settings.
      Tight control removes rival causes but also removes salt, rain and sunlight, so a field trial is the next step.
    wrong:
      'Internal validity': 'That asks whether the coating caused the laboratory result, which is not in doubt.'
      'Test-retest reliability': 'That asks whether repeating the same measurement gives the same values.'
      'Statistical power': 'That is the chance of detecting a real effect, and one was detected.'

  - id: 1405
    stem: >-
      Which of these statements is a testable research hypothesis?
    answer: 'Weekly washing raises the monthly energy yield of rooftop panels'
    explain: |
      A hypothesis predicts a relation between measurable variables, so that data could show it to be false.
      Recommendations, aims and claims that fit any result do not qualify.
    wrong:
      'Building owners ought to wash their rooftop panels every week': 'That is a recommendation resting on values, not a prediction.'
      'This study will examine the weekly washing of rooftop panels': 'That states an aim and predicts nothing.'
      'Weekly washing may or may not alter the yield of rooftop panels': 'No possible result could contradict that.'

  - id: 1406
    stem: >-
      Little is known about why some island households abandon their solar home
      systems. A researcher wants to uncover reasons that no one has yet listed.
      Which method fits best?
    answer: 'Open-ended interviews, coded for themes'
    explain: |
      An exploratory question calls for a qualitative method, which lets the participants supply the categories.
      A survey can afterward measure how common each reason is.
    wrong:
      'A fixed-choice survey, tallied by reason': 'It can count just the reasons that the researcher already thought of.'
      'A randomized trial of two battery types': 'That tests one suspected cause instead of discovering new ones.'
      'A regression on existing billing records': 'That is limited to the variables already recorded.'

  - id: 1407
    stem: >-
      A study needs the views of engineers who have led a black start. The
      researcher reviews staff records and handpicks the 12 with the most relevant
      experience. Which sampling method is this?
    answer: 'Purposive'
    explain: |
      Participants are chosen by judgment, because they have the knowledge that the question needs.
      It is a nonprobability method, so no margin of error for a wider population can be claimed.
    wrong:
      'Convenience': 'That takes whoever is easiest to reach, whatever their experience.'
      'Snowball': 'That has each participant refer the next ones.'
      'Stratified': 'That draws at random from each subgroup of the population.'

  - id: 1408
    stem: >-
      Office workers are told that their use of electricity is being studied. Their
      consumption falls at once, before the energy-saving device under test has been
      switched on or even mentioned. What best explains this?
    answer: 'The Hawthorne effect'
    explain: |
      People change their behavior when they know that they are being observed.
      A control group that is watched just as closely separates this from the effect of the device.
    wrong:
      'The placebo effect': 'That needs belief in a treatment, and the workers know of none.'
      'The halo effect': "That is one good trait coloring a rater's judgment of others."
      'The ceiling effect': 'That is scores bunching at the top of a measuring scale.'

  - id: 1409
    stem: >-
      A study finds that a safety course reduces accidents because it increases the
      use of lockout, which in turn prevents accidents. What role does the use of
      lockout play in this framework?
    answer: 'Mediating variable'
    explain: |
      A mediator, or intervening variable, lies on the causal path: the treatment changes it, and it changes the outcome.
      It explains how the effect comes about.
    wrong:
      'Moderating variable': 'A moderator alters the strength of an effect without being a step in it.'
      'Confounding variable': 'A confounder influences both treatment and outcome; lockout use follows the course.'
      'Control variable': 'Holding it constant would hide the very effect being studied.'
