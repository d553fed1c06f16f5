import { all, type Complex, create, type Unit } from 'mathjs';

export const math = create(all, { matrix: 'Array', absTol: 1e-60 });
math.createUnit('peso');

export type Scalar = number | Complex;
export type Quantity = Scalar | Unit;
/** Anything that a formula can take or give. */
export type Amount = Quantity | string | boolean | Amount[];

/** A given or a worked step, as both the formulas and the student see it. */
export interface Value {
  /** The printed value with its unit. */
  amount: Amount;
  /** The printed number alone, as keyed into a calculator. */
  numeral: Amount;
  text: string;
  /** For a power factor, its angle: positive when lagging. */
  angle?: number;
}

export const DEGREE = Math.PI / 180;
