import { hasStrayMarkup, parseMarkup } from '../../../../src/domain/markup';
import type { Problem } from '../../model';
import { type Rule, textsOf } from '../rule';

/** Two unclosed marks pair up by accident, as in `x^2 + y^2`, and raise a phrase. */
const looksUnclosed = (shifted: string): boolean =>
  /[ =]/.test(shifted.replace(/^\w=/, '')) ||
  shifted.split('(').length !== shifted.split(')').length;

export const balancedMarkup: Rule<Problem> = {
  name: 'balanced-markup',
  check(problem, report) {
    for (const { text, key } of textsOf(problem)) {
      const line = text
        .split('\n')
        .find(
          each =>
            hasStrayMarkup(each) ||
            parseMarkup(each).some(
              span => span.shift !== 'none' && looksUnclosed(span.text),
            ),
        );
      if (line) {
        report(
          problem.at(key),
          `A ~ or ^ is unpaired in "${line}". Write R~1~ and x^n+1^, without spaces or nesting, or \\^ for the character itself.`,
        );
      }
    }
  },
};
