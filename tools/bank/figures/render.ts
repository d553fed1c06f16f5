import {
  renderAsync,
  type RenderedImage,
  Resvg,
  type ResvgRenderOptions,
} from '@resvg/resvg-js';
import { BANK_FONT_FILE } from './font';
import type { Symbols } from './symbols';

export const LABEL_SIZE = 14;
const PEN = `fill="none" stroke="black" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round" font-size="${LABEL_SIZE}"`;

/** Inlines the pen and the symbols: resvg drops references to other files. */
const complete = (svg: string, symbols: Symbols): string =>
  svg
    .trim()
    .replace(/<svg[^>]*>/, root => `${root}${symbols.defs}<g ${PEN}>`)
    .replace(/<\/svg>$/, '</g></svg>');

const optionsFor = (width = 960): ResvgRenderOptions => ({
  fitTo: { mode: 'width', value: width },
  font: {
    loadSystemFonts: false,
    fontFiles: [BANK_FONT_FILE],
    defaultFontFamily: 'DejaVu Sans',
  },
});

/** Throws if the drawing is not valid SVG. */
export const parseDrawing = (svg: string): Resvg =>
  new Resvg(svg.trim(), { logLevel: 'off', font: { loadSystemFonts: false } });

/** Black on nothing, for the app to tint. Several render at once. */
export const renderFigure = (
  svg: string,
  symbols: Symbols,
): Promise<RenderedImage> => renderAsync(complete(svg, symbols), optionsFor());

export const renderOnWhite = (
  svg: string,
  symbols: Symbols,
  width?: number,
): Buffer =>
  new Resvg(complete(svg, symbols), {
    ...optionsFor(width),
    background: 'white',
  })
    .render()
    .asPng();
