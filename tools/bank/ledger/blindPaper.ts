import type { Question } from '../../../src/domain/bank';
import { shuffle } from '../../../src/domain/random';
import { seededBy } from '../hash';
import type { Problem } from '../model';

export const LETTERS = 'ABCD';

export interface BlindItem {
  question: Question;
  choices: string[];
  keyLetter: string;
}

/** The case and choice order that the solver is shown. A mend deals it anew. */
export function blindItemOf(problem: Problem): BlindItem {
  const random = seededBy(problem.fingerprint);
  const [{ question }] = shuffle(problem.variants, random);
  const order = shuffle([0, 1, 2, 3], random);
  return {
    question,
    choices: order.map(index => question.choices[index]),
    keyLetter: LETTERS[order.indexOf(question.correctIndex)],
  };
}
