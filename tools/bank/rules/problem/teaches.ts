import { placeholdersIn } from '../../calc/fill';
import type { Problem } from '../../model';
import { isCalculation } from '../../source/skillSchema';
import type { Rule } from '../rule';

const EMPTY_NOTE =
  /^((this|that|it)( choice| answer)? is )?(incorrect|wrong|false|not (the )?(correct|right|true)( answer)?)\W*$/i;

export const teaches: Rule<Problem> = {
  name: 'teaches',
  check({ source, at }, report) {
    const notes = Object.values(source.wrong);
    Object.entries(source.wrong).forEach(([choice, note], index) => {
      if (EMPTY_NOTE.test(note) || notes.indexOf(note) < index) {
        report(
          at('wrong', choice),
          'This note says nothing of its own. Name the mistake that leads to this choice.',
        );
      }
    });
    if (
      isCalculation(source) &&
      !placeholdersIn(source.explain).includes('answer')
    ) {
      report(
        at('explain'),
        'The explanation never reaches the result. End its working with {answer}.',
      );
    }
  },
};
