import { plainText } from '../../src/domain/markup';
import type { Problem, Variant } from './model';

/** What a student scores by always taking the same rank, smallest first. */
export interface Guessing {
  problems: number;
  scores: number[];
}

function guessBy(
  problems: Problem[],
  measure: (variant: Variant) => number[] | null,
): Guessing {
  const totals = [0, 0, 0, 0];
  let counted = 0;
  for (const { variants } of problems) {
    const measured = variants.flatMap(variant => {
      const sizes = measure(variant);
      return sizes
        ? [{ sizes, key: sizes[variant.question.correctIndex] }]
        : [];
    });
    if (measured.length > 0) counted++;
    for (const { sizes, key } of measured) {
      const below = sizes.filter(size => size < key).length;
      const tied = sizes.filter(size => size === key).length;
      for (let rank = below; rank < below + tied; rank++)
        totals[rank] += 1 / tied / measured.length;
    }
  }
  return {
    problems: counted,
    scores: totals.map(total => (counted ? (100 * total) / counted : 0)),
  };
}

/** Guessing by length, over the problems whose choices are text. */
export const guessByLength = (problems: Problem[]): Guessing =>
  guessBy(problems, ({ sizes, question }) =>
    sizes ? null : question.choices.map(choice => plainText(choice).length),
  );

/** Guessing by size, over the problems whose choices are four numbers. */
export const guessByRank = (problems: Problem[]): Guessing =>
  guessBy(problems, ({ sizes }) => sizes);
