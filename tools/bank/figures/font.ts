import path from 'node:path';

/** The font that the app draws bank text in. Figures are lettered in it too. */
export const BANK_FONT_FILE = path.join(
  __dirname,
  '../../../assets/fonts/DejaVuSansCondensed.ttf',
);
