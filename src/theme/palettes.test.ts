import { hex } from 'wcag-contrast';
import { palettes } from './palettes';

const TEXT = 4.5;
const GRAPHIC = 3;

// Each colour that is drawn, on every ground that it is drawn on.
const PAIRS = [
  [
    TEXT,
    ['text', 'muted'],
    ['page', 'card', 'accentSoft', 'correctSoft', 'wrongSoft', 'border'],
  ],
  [
    TEXT,
    ['primary', 'correct', 'wrong', 'warning'],
    ['page', 'card', 'accentSoft'],
  ],
  [TEXT, ['correct'], ['correctSoft']],
  [TEXT, ['wrong'], ['wrongSoft']],
  [TEXT, ['onPrimary'], ['primary']],
  [TEXT, ['onHeader', 'onHeaderMuted'], ['header', 'headerControl']],
  [GRAPHIC, ['headerAccent'], ['header', 'headerControl']],
  [GRAPHIC, ['outline'], ['page', 'card']],
  [GRAPHIC, ['correct', 'wrong', 'warning'], ['border']],
];

test.each(Object.entries(palettes))(
  'every colour pair of %s is readable',
  (_, palette) => {
    const tooFaint = PAIRS.flatMap(([least, inks, grounds]) =>
      inks.flatMap(ink =>
        grounds
          .filter(ground => !(hex(palette[ink], palette[ground]) >= least))
          .map(ground => `${ink} on ${ground}`),
      ),
    );
    expect(tooFaint).toEqual([]);
  },
);
