import { idsIn } from '../../figures/symbols';
import { type FigureRule, findIn } from '../rule';

export const knownSymbol: FigureRule = {
  name: 'known-symbol',
  check({ figure, symbols }, report) {
    const known = [...symbols.ids, ...idsIn(figure.svg)].map(id => `#${id}`);
    for (const { found, place } of findIn(
      figure,
      /(?:href=["']|url\()([^"')]*)/g,
    )) {
      if (!known.includes(found))
        report(
          place,
          `There is no symbol "${found}". Use an id from content/symbols.svg, as in href="#resistor".`,
        );
    }
  },
};
