import { isUnitSymbol, NO_BREAK_SPACE } from '../calc/units';

/** What a line may not break within. */
const WHOLES = [
  /(?<= )[=≈<>≤≥+−×÷/] /g, // An operator and what follows, so a continued line opens with it.
  /(?<= )\p{L}(?:~[^~]+~)? =/gu, // A symbol and its equals sign.
  /\((?=[^()]*\d)[^()\n]{1,12}\)/g, // A short bracket.
];

/** Drops blank lines, and keeps numbers with their units and formulas readable on a narrow screen. */
export const tidy = (text: string): string =>
  WHOLES.reduce(
    (result, pattern) =>
      result.replace(pattern, whole => whole.replaceAll(' ', NO_BREAK_SPACE)),
    text,
  )
    .replace(/(\d) ([A-Za-zΩμ°]+)/g, (whole, digit, word) =>
      isUnitSymbol(word) ? digit + NO_BREAK_SPACE + word : whole,
    )
    .replace(/\n{2,}/g, '\n');
