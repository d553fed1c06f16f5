import { math } from './math';
import { NO_BREAK_SPACE } from './units';

export type Precision = { figures: number } | { decimals: number };

export interface Printed {
  value: number;
  text: string;
}

const DEFAULT_FIGURES = 4;
const TIMES_TEN = `${NO_BREAK_SPACE}×${NO_BREAK_SPACE}10`;

/** Sets typed digits for reading: a true minus, commas, powers of ten. */
export function typeset(digits: string, isMoney = false): string {
  const [mantissa, exponent] = digits.split('e');
  const grouped = mantissa.replace(
    isMoney ? /^(-?)(\d{4,})/ : /^(-?)([1-9]\d{4,})/,
    (_, sign, whole) => sign + BigInt(whole).toLocaleString('en-US'),
  );
  const power = exponent ? `${TIMES_TEN}^${Number(exponent)}^` : '';
  return (grouped + power).replaceAll('-', '−');
}

function digitsOf(value: number, precision?: Precision): string {
  // Twelve figures drop floating-point noise, so that a half always rounds up.
  const clean = Number(value.toPrecision(12));
  if (precision && 'decimals' in precision) {
    return math.format(clean, {
      notation: 'fixed',
      precision: precision.decimals,
    });
  }
  if (!precision && Number.isInteger(clean) && Math.abs(clean) < 1e9)
    return String(clean);
  return math.format(clean, {
    precision: precision?.figures ?? DEFAULT_FIGURES,
    lowerExp: -4,
    upperExp: 9,
  });
}

/** Rounds a number and prints it. Whole numbers are kept whole by default. */
export function printNumber(
  value: number,
  precision?: Precision,
  isMoney = false,
): Printed {
  const digits = digitsOf(value, precision).replace(/^-(?=[0.]+$)/, '');
  return { value: Number(digits), text: typeset(digits, isMoney) };
}
