import type { Faults } from '../fault';
import type { Symbols } from '../figures/symbols';
import type { CompiledTopic } from '../model';
import { noDuplicates } from './bank/noDuplicates';
import { drawable } from './figure/drawable';
import { knownSymbol } from './figure/knownSymbol';
import { legibleLabels } from './figure/legibleLabels';
import { oneColour } from './figure/oneColour';
import { balancedMarkup } from './problem/balancedMarkup';
import { distinctCases } from './problem/distinctCases';
import { distinctChoices } from './problem/distinctChoices';
import { filledPlaceholders } from './problem/filledPlaceholders';
import { fontCoverage } from './problem/fontCoverage';
import { givensShown } from './problem/givensShown';
import { roundedConstant } from './problem/roundedConstant';
import { safeToShuffle } from './problem/safeToShuffle';
import { teaches } from './problem/teaches';
import type { Rule } from './rule';
import { figuresMatch } from './topic/figuresMatch';
import { unguessable } from './topic/unguessable';
import { uniqueIds } from './topic/uniqueIds';

const PROBLEM_RULES = [
  filledPlaceholders,
  balancedMarkup,
  fontCoverage,
  safeToShuffle,
  teaches,
  distinctChoices,
  distinctCases,
  givensShown,
  roundedConstant,
];
const FIGURE_RULES = [drawable, knownSymbol, oneColour, legibleLabels];
const TOPIC_RULES = [uniqueIds, figuresMatch, unguessable];
const BANK_RULES = [noDuplicates];

/** Runs the rules on compiled content. Those in `source/` and `formula/` run as it compiles. */
export function applyRules(
  topics: CompiledTopic[],
  symbols: Symbols,
  faults: Faults,
): void {
  const apply = <Subject>(rules: Rule<Subject>[], subjects: Subject[]) =>
    subjects.forEach(subject =>
      rules.forEach(rule =>
        rule.check(subject, (place, message) =>
          faults.add(place, rule.name, message),
        ),
      ),
    );

  const problems = topics.flatMap(topic => topic.problems);
  apply(PROBLEM_RULES, problems);
  apply(
    FIGURE_RULES,
    topics.flatMap(topic => topic.figures.map(figure => ({ figure, symbols }))),
  );
  apply(TOPIC_RULES, topics);
  apply(BANK_RULES, [problems]);
}
