skill: Research data, reporting and ethics
problems:
  - stem: >-
      A questionnaire of {k} items is pilot-tested. The variances of the separate
      items add up to {si}, and the standard deviation of the respondents' total
      scores is {st}. What is Cronbach's alpha?
    cases:
      1501: { k: 8, si: 7.4, st: 5.2 }
      1502: { k: 5, si: 4.6, st: 3.4 }
      1503: { k: 10, si: 8.5, st: 6.5 }
    work:
      vt: st^2
      answer: k / (k - 1) * (1 - si / vt) | 3dp
    explain: |
      Alpha measures internal consistency. When items move together, the variance of the totals far exceeds the sum of the item variances.
      s~T~² = {st}² = {vt}
      α = (k / (k − 1))(1 − Σs~i~² / s~T~²) = ({k} / ({k} − 1)) × (1 − {si} / {vt}) = {answer}
    wrong:
      1 - si / vt: 'That leaves out the factor k/(k − 1).'
      (k - 1) / k * (1 - si / vt): 'That inverts the factor k/(k − 1).'
      k / (k - 1) * si / vt: 'That uses the ratio of the variances without subtracting it from 1.'

  - id: 1504
    stem: >-
      Before using a test of electrical safety knowledge, a researcher asks five
      experts whether its items cover every part of the subject. What is being
      assessed?
    answer: 'Content validity'
    explain: |
      A test must sample the whole domain that it claims to measure.
      This is judged from the items themselves, so it can be done before any scores exist.
    wrong:
      'Predictive validity': 'That compares scores with a later outcome, such as accident records.'
      'Internal consistency': "That is computed from respondents' answers to the items."
      'Concurrent validity': 'That compares scores with an established measure taken at the same time.'

  - id: 1505
    stem: >-
      Inspectors grade poles as 1 (sound), 2 (fair), 3 (poor) or 4 (unsafe). The
      steps between grades are not known to be equal. Which level of measurement is
      this, and which average suits it?
    answer: 'Ordinal, and the median'
    explain: |
      The grades have an order, but the numbers do not measure how far apart they are.
      The middle grade depends on order alone, whereas adding grades assumes equal steps.
    wrong:
      'Ordinal, and the mean': 'A mean changes with the arbitrary numbers given to the grades.'
      'Interval, and the median': 'An interval scale needs equal steps.'
      'Interval, and the mean': 'Numbering the grades does not make their steps equal.'

  - id: 1506
    stem: >-
      A customer survey asks: "How satisfied or dissatisfied are you with the price
      and reliability of your electricity?" One rating is allowed. What is the main
      flaw of this item?
    answer: 'It asks about two things at once'
    explain: |
      A customer may like the reliability and dislike the price, and a single rating cannot show which is meant.
      Such a double-barreled item should be split in two.
    wrong:
      'It steers toward a favorable reply': 'It offers satisfaction and dissatisfaction evenly.'
      'It relies on a confusing double negative': 'Naming both ends of a scale is not a double negative.'
      'It calls for technical expertise to answer': 'Customers are asked for their own satisfaction, which needs none.'

  - id: 1507
    stem: >-
      A researcher really runs 20 breakdown tests, but raises three low readings in
      the report so that they agree with the hypothesis. Which misconduct is this?
    answer: 'Falsification'
    explain: |
      Changing or hiding real results makes the record misrepresent the research.
      Suspect readings may be set aside for a stated technical reason, and the report must say so.
    wrong:
      'Fabrication': 'That is making up results for tests that were never run.'
      'Plagiarism': "That is presenting another's words or ideas as one's own."
      'Ghostwriting': 'That is concealing who really wrote a paper.'

  - id: 1508
    stem: >-
      A thesis describes a fault-location method taken from a journal paper,
      rewritten entirely in the student's own words. What does proper attribution
      require?
    answer: 'A citation in the text and an entry in the references'
    explain: |
      Credit is owed for ideas as well as for wording, so a paraphrase still needs its source.
      The citation marks which passage is borrowed, and the reference lets the reader find it.
    wrong:
      'An entry in the references, with nothing in the text': 'The reader could not tell which idea was borrowed.'
      'Quotation marks around the whole rewritten passage': 'Quotation marks are for exact words, and they name no source.'
      'A note of thanks to the authors in the front matter': 'Acknowledgments credit help; they do not identify a source.'

  - id: 1511
    stem: >-
      In a study of fatigue, linemen's answer sheets carry code numbers instead of
      names. The researcher keeps a locked list that links codes to names, and
      reports only group totals. Which protection does this give the linemen?
    answer: 'Confidentiality, but not anonymity'
    explain: |
      Data are confidential when the researcher can tell who gave them but does not disclose it.
      They are anonymous only when nobody, the researcher included, can link them to a person.
    wrong:
      'Anonymity, but not confidentiality': 'That swaps the terms: the identities are known here, but kept secret.'
      'Both anonymity and confidentiality': 'Coded sheets are not anonymous while a list links the codes to names.'
      'Neither anonymity nor confidentiality': 'Locking the list and reporting totals keeps each answer confidential.'
