skill: Innovation and testing ideas
problems:
  - id: 1001
    stem: >-
      A university laboratory has invented a new kind of fault indicator. Which
      event turns this invention into an innovation?
    answer: 'Utilities begin using it on their lines'
    explain: |
      An invention is a new technical idea; an innovation is one put into use so that it creates value.
      Carrying technology across that gap is the work of the technopreneur.
    wrong:
      'The patent office grants a patent for it': 'A patent protects an invention, and many patented ideas are never used.'
      'A leading journal publishes its design': 'Publication spreads knowledge but puts nothing into service.'
      'A prototype passes its laboratory tests': 'That shows that it works, not that anyone has adopted it.'

  - id: 1002
    stem: >-
      Established firms sell precise power analyzers to large utilities. Which
      new product fits the pattern that Christensen called disruptive innovation?
    answer: 'A crude, cheap analyzer for small shops that had none'
    explain: |
      A disruptive product starts out worse by the usual measures, but is cheap or simple enough for overlooked customers.
      Leaders ignore it, and it improves until it takes their main market.
    wrong:
      'A far more precise analyzer for the largest utilities': 'A better product for the best customers is a sustaining innovation, however big the leap.'
      'A similar analyzer sold to utilities at a small discount': 'That is ordinary price competition for the same customers.'
      'An updated analyzer with features that utilities asked for': 'That is an incremental, sustaining improvement.'

  - id: 1003
    stem: >-
      Researchers create a flexible thermoelectric film, form a company and then
      start looking for uses for it. What is this route to innovation called, and
      what is its typical danger?
    answer: 'Technology push; nobody may need the product'
    explain: |
      Technology push starts with a capability and searches for a problem, so demand is the great unknown.
      Market pull starts with a known need and searches for a solution.
    wrong:
      'Technology push; buyers may dictate the design': 'There are no buyers yet, and finding some is the difficulty.'
      'Market pull; nobody may need the product': 'Market pull begins from a need that customers have already shown.'
      'Market pull; buyers may dictate the design': 'This venture began in the laboratory, not with requests from buyers.'

  - id: 1004
    stem: >-
      A smart breaker sold well to enthusiasts and visionaries. Sales have now
      stalled, because practical buyers want references from users like
      themselves. Which group of adopters must the firm win next?
    answer: 'The early majority'
    explain: |
      Adoption runs from innovators to early adopters, early majority, late majority and laggards.
      The chasm lies between visionaries, who accept risk, and pragmatists, who want a proven and complete product.
    wrong:
      'The early adopters': 'These are the visionaries, who have already bought.'
      'The late majority': 'These skeptics wait until most of the market has adopted.'
      'The innovators': 'These are the enthusiasts, who bought first.'

  - id: 1005
    stem: >-
      A team will use design thinking to create a better lighting product for
      night fishers. Which activity should come first?
    answer: 'Joining fishers at sea to watch how they work'
    explain: |
      Design thinking runs: empathize, define, ideate, prototype, test.
      Observing users comes first, so that the team solves their real problem and not the one it imagined.
    wrong:
      'Brainstorming as many lamp concepts as possible': 'That is ideation, which needs a defined problem.'
      'Writing a precise statement of the design problem': 'The problem is defined from what is learned about the users.'
      'Building a rough lamp for the fishers to try out': 'A prototype tests an idea, and comes after the need is understood.'

  - id: 1006
    stem: >-
      Founders believe that shop owners will pay for weekly energy-saving advice
      from an automated platform. Which is the best minimum viable product for
      testing this belief?
    answer: 'Reports prepared by hand and sold to ten shops'
    explain: |
      A minimum viable product is the least effort that tests the riskiest assumption on real customers.
      Here the assumption is willingness to pay, which can be tested before anything is automated.
    wrong:
      'Reports prepared by hand and given free to ten shops': 'Free reports test interest, not willingness to pay.'
      'The finished platform, launched for sale nationwide': 'That spends the most before anything is learned.'
      'A working algorithm, tested on simulated shop data': 'That tests the technology and involves no customer.'

  - id: 1007
    stem: >-
      Trials show that households will not pay for a startup's outage alarm.
      Which response is a pivot, in the sense of the lean startup method?
    answer: 'Offering the same alarm to cold storage firms instead'
    explain: |
      A pivot changes a basic hypothesis of the business, such as who the customer is, while keeping what has been learned.
      Tuning the product or its promotion under the old hypothesis is persevering.
    wrong:
      'Doubling the budget for advertising the alarm': 'That perseveres with the hypothesis that the trials refuted.'
      'Giving the alarm a slimmer case and a neater app': 'That tunes the product and leaves the strategy unchanged.'
      'Closing the firm and returning the unspent funds': 'That ends the venture instead of redirecting it.'

  - id: 1008
    stem: >-
      A founder is interviewing plant managers to learn whether motor failures
      are a problem worth solving. Which question gives the most reliable
      evidence?
    answer: 'What did you do when a motor last failed?'
    explain: |
      Customer discovery relies on specific past behavior, which shows what a problem really costs.
      Opinions and promises about the future are cheap, and people give them to be polite.
    wrong:
      'Would you buy a sensor that predicts failures?': 'A hypothetical yes costs nothing and predicts little.'
      'Do you agree that motor failures are costly?': 'A leading question invites agreement.'
      'What do you think of our idea for a sensor?': 'Pitching the idea draws compliments instead of facts.'
