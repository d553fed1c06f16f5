import { placeholdersIn } from '../../calc/fill';
import type { Problem } from '../../model';
import { isCalculation } from '../../source/skillSchema';
import { type Rule, textsOf } from '../rule';

/** Braces around a formula, such as `{2*R}`. Sets and transforms look different. */
const FORMULA =
  /(?<![ℒℱLZ¹^])\{((?=[^}]*[A-Za-z])[\w.]+(?: ?[*/+-] ?[\w.]+)+)\}/g;

export const filledPlaceholders: Rule<Problem> = {
  name: 'filled-placeholders',
  check(problem, report) {
    for (const { text, key } of textsOf(problem)) {
      const formulas = isCalculation(problem.source)
        ? [...text.matchAll(FORMULA)].map(match => match[1])
        : [];
      for (const name of [...placeholdersIn(text), ...formulas]) {
        report(
          problem.at(key),
          `{${name}} has no value. Declare it in every case, under const or as a step; for literal braces write { ${name} }.`,
        );
      }
    }
  },
};
