import { placeholdersIn } from '../../calc/fill';
import type { Problem } from '../../model';
import { isCalculation } from '../../source/skillSchema';
import type { Rule } from '../rule';

export const givensShown: Rule<Problem> = {
  name: 'givens-shown',
  check({ source, at }, report) {
    if (!isCalculation(source)) return;
    const shown = placeholdersIn(source.stem);
    for (const name of new Set(
      Object.values(source.cases).flatMap(Object.keys),
    )) {
      if (!shown.includes(name))
        report(
          at('stem'),
          `The stem never shows the given "${name}". Add {${name}}, or work it out as a step.`,
        );
    }
  },
};
