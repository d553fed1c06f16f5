import type { Problem } from '../../model';
import type { Rule } from '../rule';

export const distinctCases: Rule<Problem> = {
  name: 'distinct-cases',
  check({ variants, at }, report) {
    const stems = variants.map(({ question }) => question.stem);
    const keys = variants.map(
      ({ question }) => question.choices[question.correctIndex],
    );
    variants.forEach(({ number }, index) => {
      if (
        stems.indexOf(stems[index]) < index ||
        keys.indexOf(keys[index]) < index
      ) {
        report(
          at('cases', String(number)),
          `Case ${number} has the stem or the key of an earlier case, so memory would pass it. Change its numbers.`,
        );
      }
    });
  },
};
