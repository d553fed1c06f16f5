import { Refusal } from '../fault';
import { type Precision, printNumber } from './digits';
import { DEGREE, math, type Scalar } from './math';
import { NO_BREAK_SPACE } from './units';

/** A result as printed, and the number that the print stands for. */
export interface Notated {
  value: Scalar;
  text: string;
  angle?: number;
}

type Notation = (
  value: Scalar,
  precision: Precision | undefined,
  unit: string,
) => Notated;

const NOISE = 1e-10;

function partsOf(value: Scalar): { re: number; im: number } {
  const { re, im } = math.complex(value);
  const clean = (part: number) =>
    Math.abs(part) < NOISE * Math.hypot(re, im) ? 0 : part;
  return { re: clean(re), im: clean(im) };
}

function real(value: Scalar): number {
  const { re, im } = partsOf(value);
  if (im === 0) return re;
  throw new Refusal(
    'finite-result',
    'The result is complex. Mend the formula, take abs(), or print it with "| polar" or "| rect".',
  );
}

const plain: Notation = (value, precision, unit) => {
  const isMoney = unit.startsWith('₱');
  const usual = isMoney ? { decimals: unit === '₱' ? 0 : 2 } : undefined;
  return printNumber(real(value), precision ?? usual, isMoney);
};

const polar: Notation = (value, precision) => {
  const { re, im } = partsOf(value);
  const size = printNumber(Math.hypot(re, im), precision);
  const angle = printNumber(math.round(Math.atan2(im, re) / DEGREE, 2), {
    figures: 5,
  });
  return {
    value: math.complex({ r: size.value, phi: angle.value * DEGREE }),
    text: `${size.text}∠${angle.text}°`,
  };
};

const rectangular =
  (imaginary: (digits: string) => string): Notation =>
  (value, precision, unit) => {
    const parts = partsOf(value);
    const re = printNumber(parts.re, precision);
    const im = printNumber(Math.abs(parts.im), precision);
    const text = [re.text, parts.im < 0 ? '−' : '+', imaginary(im.text)].join(
      NO_BREAK_SPACE,
    );
    return {
      value: math.complex(re.value, Math.sign(parts.im) * im.value),
      text: unit ? `(${text})` : text,
    };
  };

/** Takes the angle by which the current lags, and prints its power factor. */
const pf: Notation = (value, precision) => {
  const sign = Math.sign(math.round(real(value), 9));
  const factor = printNumber(Math.cos(real(value)), precision);
  const sense = [' leading', '', ' lagging'][sign + 1];
  return {
    value: factor.value,
    text: factor.text + sense,
    angle: sign * Math.acos(factor.value),
  };
};

const fraction: Notation = value => {
  const ratio = math.fraction(real(value));
  if (Number(ratio.d) > 1e5 || Math.abs(Number(ratio) - real(value)) > 1e-12) {
    throw new Refusal(
      'finite-result',
      `${value} is not a simple fraction. Print it as a decimal.`,
    );
  }
  return { value, text: ratio.toFraction().replace('-', '−') };
};

const inBase =
  (base: number): Notation =>
  value => {
    if (!Number.isInteger(value) || real(value) < 0) {
      throw new Refusal(
        'finite-result',
        `${value} is not a whole number. Print it as a decimal.`,
      );
    }
    return {
      value,
      text: `${real(value).toString(base).toUpperCase()}~${base}~`,
    };
  };

/** Conductor sizes as the Code lists them: 2.0, 5.5, 14. */
const size: Notation = value =>
  printNumber(real(value), real(value) < 10 ? { decimals: 1 } : undefined);

export const NOTATIONS: Record<string, Notation> = {
  plain,
  polar,
  rect: rectangular(digits => `j${digits}`),
  complex: rectangular(digits => (digits === '1' ? 'i' : `${digits}i`)),
  pf,
  fraction,
  size,
  base2: inBase(2),
  base8: inBase(8),
  base16: inBase(16),
};
