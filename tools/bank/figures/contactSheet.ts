import { chunksOf } from '../../../src/domain/collections';
import type { Figure } from '../model';
import { writeFile } from '../output/writeFile';
import { renderOnWhite } from './render';
import type { Symbols } from './symbols';

interface Tile {
  caption: string;
  drawing: string;
}

const CAPTION_HEIGHT = 28;

function sheetOf(
  tiles: Tile[],
  width: number,
  height: number,
  columns: number,
  symbols: Symbols,
): Buffer {
  const pitch = height + CAPTION_HEIGHT;
  const cells = tiles.map(
    ({ caption, drawing }, index) =>
      `<g transform="translate(${(index % columns) * width} ${Math.floor(index / columns) * pitch})">
        <rect width="${width}" height="${pitch}" stroke="silver" stroke-width="0.5"/>${drawing}
        <text x="${width / 2}" y="${pitch - 8}" font-size="12" text-anchor="middle">${caption}</text>
      </g>`,
  );
  const rows = Math.max(1, Math.ceil(tiles.length / columns));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${columns * width} ${rows * pitch}">${cells.join('')}</svg>`;
  return renderOnWhite(svg, symbols, 1500);
}

export function symbolSheet(symbols: Symbols): Buffer {
  const tiles = symbols.ids.map(id => ({
    caption: id,
    drawing: `<use href="#${id}" x="55" y="40"/>`,
  }));
  return sheetOf(tiles, 110, 74, 10, symbols);
}

function figureSheet(figures: Figure[], symbols: Symbols): Buffer {
  const heightOf = (figure: Figure) => (320 * figure.height) / figure.width;
  const tiles = figures.map(figure => ({
    caption: figure.name,
    drawing: `<image x="10" y="5" width="320" height="${heightOf(figure)}" href="data:image/png;base64,${renderOnWhite(figure.svg, symbols).toString('base64')}"/>`,
  }));
  return sheetOf(tiles, 340, Math.max(0, ...figures.map(heightOf)), 3, symbols);
}

/** Writes `<stem>-1.png` and onward, twelve figures to a sheet, and returns their paths. */
export const writeFigureSheets = (
  stem: string,
  figures: Figure[],
  symbols: Symbols,
): string[] =>
  chunksOf(figures, 12).map((page, index) =>
    writeFile(`${stem}-${index + 1}.png`, figureSheet(page, symbols)),
  );
