import { LABEL_SIZE } from '../../figures/render';
import { missingGlyphs } from '../problem/fontCoverage';
import { type FigureRule, findIn } from '../rule';

const LEAST_SHARE_OF_WIDTH = 13 / 320;

export const legibleLabels: FigureRule = {
  name: 'legible-labels',
  check({ figure }, report) {
    const sizes = [
      { found: String(LABEL_SIZE), place: { file: figure.file, line: 1 } },
      ...findIn(figure, /font-size(?:=["']|:\s*)([\d.]+)/g),
    ];
    for (const { found, place } of sizes) {
      if (Number(found) / figure.width < LEAST_SHARE_OF_WIDTH) {
        report(
          place,
          `Labels of size ${found} are too small on a phone. Draw 320 wide, with labels of 13 or more.`,
        );
      }
    }
    for (const { found, place } of findIn(
      figure,
      /<text[^>]*>(.*?)<\/text>/gs,
    )) {
      for (const character of missingGlyphs(found))
        report(
          place,
          `The bundled font has no "${character}". Use another character.`,
        );
    }
  },
};
