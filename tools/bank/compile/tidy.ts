import { isUnitSymbol, NO_BREAK_SPACE } from '../calc/units';

/** Drops blank lines, and keeps each number on one line with its unit and its equals sign. */
export const tidy = (text: string): string =>
  text
    .replace(/\n{2,}/g, '\n')
    .replaceAll(' = ', ` =${NO_BREAK_SPACE}`)
    .replace(/( \p{L}(?:~[^~]+~)?) =/gu, `$1${NO_BREAK_SPACE}=`)
    .replace(/(\d) ([A-Za-zΩμ°]+)/g, (whole, digit, word) =>
      isUnitSymbol(word) ? digit + NO_BREAK_SPACE + word : whole,
    );
