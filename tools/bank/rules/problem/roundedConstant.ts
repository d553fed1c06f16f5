import type { Problem } from '../../model';
import { isCalculation } from '../../source/skillSchema';
import type { Rule } from '../rule';

const decimalsIn = (text: string): string[] => text.match(/\d+\.\d+/g) ?? [];

/** Catches a stem that says 9.8 m/s² above a working that uses 9.81. */
export const roundedConstant: Rule<Problem> = {
  name: 'rounded-constant',
  check({ source, at }, report) {
    if (!isCalculation(source)) return;
    const used = decimalsIn(
      [
        ...Object.values(source.const ?? {}),
        ...Object.values(source.work),
      ].join(' '),
    ).map(Number);
    for (const typed of decimalsIn(source.stem).filter(
      digits => !used.includes(Number(digits)),
    )) {
      const finer = used.find(
        value => value.toFixed(typed.split('.')[1].length) === typed,
      );
      if (finer)
        report(
          at('stem'),
          `The stem says ${typed}, but the working uses ${finer}. Declare it under const and show it with a placeholder.`,
        );
    }
  },
};
