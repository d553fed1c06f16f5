import { Resvg } from '@resvg/resvg-js';
import { BANK_FONT_FILE } from './font';
import type { Symbols } from './symbols';

export const LABEL_SIZE = 14;
const PIXELS_WIDE = 960;
const PEN = `fill="none" stroke="black" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round" font-size="${LABEL_SIZE}"`;

/** Opens a drawing with the symbols inlined: resvg drops references to other files. */
export const openDrawing = (
  svg: string,
  symbols: Symbols,
  width = PIXELS_WIDE,
  background?: string,
): Resvg =>
  new Resvg(
    svg
      .trim()
      .replace(/<svg[^>]*>/, root => `${root}${symbols.defs}<g ${PEN}>`)
      .replace(/<\/svg>$/, '</g></svg>'),
    {
      background,
      fitTo: { mode: 'width', value: width },
      font: {
        loadSystemFonts: false,
        fontFiles: [BANK_FONT_FILE],
        defaultFontFamily: 'DejaVu Sans',
      },
    },
  );

export const renderPng = (...drawing: Parameters<typeof openDrawing>): Buffer =>
  openDrawing(...drawing)
    .render()
    .asPng();
