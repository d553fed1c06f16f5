import path from 'node:path';
import { fonts } from '../../../src/theme/typography';

const fileOf = (name: string): string =>
  path.join(__dirname, `../../../assets/fonts/${name}.ttf`);

/** The font that the app draws bank text in. Figures are lettered in it too. */
export const BANK_FONT_FILE = fileOf(fonts.bank);
export const INTERFACE_FONT_FILE = fileOf(fonts.bold);
