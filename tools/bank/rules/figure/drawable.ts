import { parseDrawing } from '../../figures/render';
import type { FigureRule } from '../rule';

export const drawable: FigureRule = {
  name: 'figure-shape',
  check({ figure }, report) {
    const place = { file: figure.file, line: 1 };
    if (!figure.alt)
      report(
        place,
        'A screen reader has nothing to say here. Describe the drawing in a <desc>.',
      );
    try {
      parseDrawing(figure.svg);
    } catch (error) {
      report(
        place,
        `The drawing is not valid SVG (${(error as Error).message}). Close every tag, and write &lt; and &amp;.`,
      );
    }
  },
};
