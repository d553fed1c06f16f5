import bisect from 'bisect';
import jStat from 'jstat';
import type { Complex } from 'mathjs';
import { type Amount, math, type Quantity, type Scalar } from './math';

export type Functions = Record<string, (...inputs: never[]) => Amount>;

/** The mathjs functions that a formula may call as they are. */
export const BUILT_IN = new Set(
  `sqrt cbrt nthRoot abs sign exp log10 log2 sin cos tan sec csc cot asin acos atan sinh cosh tanh asinh acosh atanh
   round floor ceil mod gcd lcm min max sum prod mean median std variance count sort factorial combinations permutations gamma
   det inv transpose trace dot cross norm bitAnd bitOr bitXor`.split(/\s+/),
);

const valueOf = (quantity: Quantity): Scalar =>
  math.isUnit(quantity) ? quantity.value : quantity;

/** Lifts a function of complex numbers to phasors that carry a unit. */
const keepingUnit =
  (change: (value: Complex) => Scalar) =>
  (quantity: Quantity): Quantity => {
    const value = change(math.complex(valueOf(quantity)));
    return math.isUnit(quantity)
      ? Object.assign(quantity.clone(), { value })
      : value;
  };

const total = (terms: Quantity[]): Quantity =>
  terms.reduce((sum, term) => math.add(sum, term) as Quantity);
const power = (base: Quantity, exponent: number) =>
  math.pow(base, exponent) as Quantity;

function root(fn: (x: number) => number, low: number, high: number): number {
  const sign = Math.sign(fn(high));
  if (sign * fn(low) >= 0 || Number.isNaN(sign)) {
    throw new Error(
      'root() needs a unitless function that changes sign between its bounds',
    );
  }
  return bisect(
    x => sign * fn(x) > 0,
    low,
    high,
    1e-14 * Math.max(Math.abs(low), Math.abs(high)),
  );
}

export const FUNCTIONS: Functions = {
  ln: (x: Scalar) => math.log(x),
  logb: (x: number, base: number) => math.log(x, base),
  root,

  re: keepingUnit(value => value.re),
  im: keepingUnit(value => value.im),
  conj: keepingUnit(value => math.conj(value)),
  arg: (phasor: Quantity) => math.arg(valueOf(phasor)),
  polar: (size: Quantity, phi: number) =>
    math.multiply(size, math.complex({ r: 1, phi })) as Quantity,
  atan2: (y: Quantity, x: Quantity) =>
    math.arg(
      valueOf(total([x, math.multiply(y, math.complex(0, 1)) as Quantity])),
    ),
  hypot: (...sides: Quantity[]) =>
    power(total(sides.map(side => power(side, 2))), 0.5),
  parallel: (...branches: Quantity[]) =>
    power(total(branches.map(branch => power(branch, -1))), -1),

  normalCdf: (z: number) => jStat.normal.cdf(z, 0, 1),
  normalInv: (p: number) => jStat.normal.inv(p, 0, 1),
  tCdf: jStat.studentt.cdf,
  tInv: jStat.studentt.inv,
  chi2Cdf: jStat.chisquare.cdf,
  chi2Inv: jStat.chisquare.inv,
  fCdf: jStat.centralF.cdf,
  fInv: jStat.centralF.inv,
  binomialPmf: jStat.binomial.pdf,
  binomialCdf: jStat.binomial.cdf,
  poissonPmf: jStat.poisson.pdf,
  poissonCdf: jStat.poisson.cdf,
  correlation: jStat.corrcoeff,
};
