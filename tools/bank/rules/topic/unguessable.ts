import { guessByLength, guessByRank } from '../../guessing';
import type { CompiledTopic } from '../../model';
import type { Rule } from '../rule';

const FEWEST_PROBLEMS = 40;
const EVEN_OUT = 'Even out the lengths of the choices';
const SPREAD = 'Use real mistakes that all come out too high, or all too low,';

const STRATEGIES = [
  {
    guess: guessByLength,
    rank: 0,
    limit: 32,
    pick: 'shortest choice',
    fix: EVEN_OUT,
  },
  {
    guess: guessByLength,
    rank: 3,
    limit: 32,
    pick: 'longest choice',
    fix: EVEN_OUT,
  },
  {
    guess: guessByRank,
    rank: 0,
    limit: 40,
    pick: 'smallest number',
    fix: 'Add a mistake that comes out too low',
  },
  {
    guess: guessByRank,
    rank: 1,
    limit: 40,
    pick: 'second smallest number',
    fix: SPREAD,
  },
  {
    guess: guessByRank,
    rank: 2,
    limit: 40,
    pick: 'second largest number',
    fix: SPREAD,
  },
  {
    guess: guessByRank,
    rank: 3,
    limit: 40,
    pick: 'largest number',
    fix: 'Add a mistake that comes out too high',
  },
];

export const unguessable: Rule<CompiledTopic> = {
  name: 'unguessable',
  check({ id, problems }, report) {
    for (const { guess, rank, limit, pick, fix } of STRATEGIES) {
      const { problems: count, scores } = guess(problems);
      if (count < FEWEST_PROBLEMS || scores[rank] <= limit) continue;
      const paying = problems.filter(
        problem => guess([problem]).scores[rank] >= 50,
      );
      const numbers = paying
        .map(problem => problem.variants[0].number)
        .join(', ');
      report(
        (paying[0] ?? problems[0]).at(),
        `Always taking the ${pick} scores ${scores[rank].toFixed(1)}% in ${id}, over the ${limit}% limit. ${fix} in some of: ${numbers}.`,
      );
    }
  },
};
