import { Refusal } from '../fault';
import { typeset } from './digits';
import { DEGREE, math, type Quantity, type Scalar, type Value } from './math';
import { NO_BREAK_SPACE, oneOf, withUnit } from './units';

const NUMBER = String.raw`-?\d+(?:\.\d+)?(?:e-?\d+)?`;
const pattern = (source: string): RegExp =>
  new RegExp(`^${source.replaceAll('#', `(${NUMBER})`)}$`);

/** A printed number with a unit's label, as a value. */
export function measured(numeral: Scalar, text: string, label: string): Value {
  const one = oneOf(label);
  if (one === undefined) {
    throw new Refusal(
      'known-unit',
      `"${label}" is not a known unit. Use one from tools/bank/calc/units.ts, or give the bare number, without commas, and put the word in the text.`,
    );
  }
  return {
    amount: math.multiply(numeral, one) as Quantity,
    numeral,
    text: withUnit(text, label),
  };
}

export const listOf = (values: Value[]): Value => ({
  amount: values.map(value => value.amount),
  numeral: values.map(value => value.numeral),
  text: values.map(value => value.text).join(', '),
});

function rectangular(
  re: string,
  sign: string,
  im: string,
  written: string,
  unit: string,
): Value {
  const text = [typeset(re), typeset(sign), written].join(NO_BREAK_SPACE);
  return measured(
    math.complex(Number(re), Number(sign + im)),
    unit ? `(${text})` : text,
    unit,
  );
}

/** The forms that a given can take; the first that matches reads it. */
const FORMS: [RegExp, (...parts: string[]) => Value][] = [
  [
    /^([01]+~2~|[0-7]+~8~|[\dA-F]+~16~)$/,
    text => measured(parseInt(text, Number(text.split('~')[1])), text, ''),
  ],
  [
    pattern('# (lagging|leading)'),
    (factor, sense) => ({
      ...measured(Number(factor), `${factor} ${sense}`, ''),
      angle: Math.acos(Number(factor)) * (sense === 'lagging' ? 1 : -1),
    }),
  ],
  [
    pattern('#∠#° ?(.*)'),
    (size, angle, unit) =>
      measured(
        math.complex({ r: Number(size), phi: Number(angle) * DEGREE }),
        `${typeset(size)}∠${typeset(angle)}°`,
        unit,
      ),
  ],
  [
    pattern('# ?([+-]) ?j# ?(.*)'),
    (re, sign, im, unit) => rectangular(re, sign, im, `j${im}`, unit),
  ],
  [
    pattern('# ?([+-]) ?#?i'),
    (re, sign, im = '') => rectangular(re, sign, im || '1', `${im}i`, ''),
  ],
  [
    pattern('#/# ?(.*)'),
    (top, bottom, unit) =>
      measured(Number(top) / Number(bottom), `${typeset(top)}/${bottom}`, unit),
  ],
  [
    pattern('₱#(.*)'),
    (digits, per) => measured(Number(digits), typeset(digits, true), `₱${per}`),
  ],
  [
    pattern('# ?(.*)'),
    (digits, unit) => measured(Number(digits), typeset(digits), unit),
  ],
];

/** Reads a given. It prints with the digits typed, so the stem never rounds. */
export function parseGiven(typed: string | string[]): Value {
  if (Array.isArray(typed)) return listOf(typed.map(parseGiven));
  const ascii = typed.replaceAll('−', '-').replace(/\s+/g, ' ');
  for (const [form, read] of FORMS) {
    const match = form.exec(ascii);
    if (match) return read(...match.slice(1));
  }
  return { amount: typed, numeral: typed, text: typed };
}
