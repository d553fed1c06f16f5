import { type FigureRule, findIn } from '../rule';

export const oneColour: FigureRule = {
  name: 'one-colour',
  check({ figure }, report) {
    for (const { found, place } of findIn(
      figure,
      /\b(?:fill|stroke)(?:=["']|:\s*)([^"';]+)/g,
    )) {
      if (!['none', 'black'].includes(found)) {
        report(
          place,
          `The theme paints every colour alike, "${found}" too. Use black or none, and leave a gap in a line in place of covering it.`,
        );
      }
    }
  },
};
