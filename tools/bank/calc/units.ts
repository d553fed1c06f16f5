import { math, type Quantity } from './math';

// Each symbol is given its meaning in mathjs units, because mathjs's own VAR is
// imaginary, its radian is a dimension and its horsepower is not 746 W.
const PREFIXABLE: Record<string, string> = {
  V: 'V',
  A: 'A',
  Ω: 'ohm',
  S: 'S',
  F: 'F',
  H: 'H',
  W: 'W',
  VA: 'W',
  VAR: 'W',
  J: 'J',
  Wh: 'W h',
  VAh: 'W h',
  VARh: 'W h',
  Ah: 'A h',
  Hz: 's^-1',
  C: 'C',
  Wb: 'Wb',
  T: 'T',
  N: 'N',
  Pa: 'Pa',
  m: 'm',
  g: 'g',
  s: 's',
  L: 'L',
  mol: 'mol',
  eV: '1.602e-19 J',
  cal: '4.186 J',
  cd: 'cd',
  lm: 'cd',
  lx: 'cd / m^2',
  rad: '1',
  bps: 's^-1',
  Bq: 's^-1',
};

const PLAIN: Record<string, string> = {
  '%': '0.01',
  '°': 'pi / 180',
  pu: '1',
  ppm: '1e-6',
  sr: '1',
  rev: '1',
  turns: '1',
  dB: '1',
  dBm: '1',
  Np: '1',
  // Celsius is kelvin without the offset, so that a formula adds 273 K in plain sight.
  K: 'K',
  '°C': 'K',
  min: 'minute',
  h: 'h',
  day: 'day',
  days: 'day',
  yr: '365 day',
  years: '365 day',
  rpm: 'minute^-1',
  hp: '746 W',
  At: 'A',
  t: '1000 kg',
  ha: '1e4 m^2',
  bar: 'bar',
  atm: 'atm',
  mmHg: 'mmHg',
  psi: 'psi',
  in: 'inch',
  ft: 'ft',
  mi: 'mi',
  lb: 'lbm',
  Btu: 'BTU',
  fc: 'cd / ft^2',
  mil: '0.001 inch',
  cmil: 'pi / 4 * (0.001 inch)^2',
  kcmil: '250 * pi * (0.001 inch)^2',
  '₱': 'peso',
};

const PREFIXES = {
  p: 1e-12,
  n: 1e-9,
  μ: 1e-6,
  m: 1e-3,
  c: 1e-2,
  '': 1,
  k: 1e3,
  M: 1e6,
  G: 1e9,
  T: 1e12,
};

const MEANINGS = new Map([
  ...Object.entries(PREFIXES).flatMap(([prefix, factor]) =>
    Object.entries(PREFIXABLE).map(
      ([symbol, meaning]) =>
        [prefix + symbol, `${factor} * (${meaning})`] as const,
    ),
  ),
  ...Object.entries(PLAIN),
]);

const POWERS: Record<string, string> = {
  '²': '^2',
  '³': '^3',
  '⁴': '^4',
  '⁻¹': '^-1',
};
const SYMBOL = /[^\d\s·/()²³⁴⁻¹]+/g;

export const isUnitSymbol = (symbol: string): boolean => MEANINGS.has(symbol);

function evaluateUnit(label: string): Quantity | undefined {
  if (/\s/.test(label) || !label.match(SYMBOL)?.every(isUnitSymbol))
    return undefined;
  const expression = label
    .replace(SYMBOL, symbol => `(1 * (${MEANINGS.get(symbol)}))`)
    .replace(/[²³⁴]|⁻¹/g, power => POWERS[power])
    .replaceAll('·', '*');
  try {
    return math.evaluate(expression);
  } catch {
    return undefined;
  }
}

const known = new Map<string, Quantity | undefined>([['', 1]]);

/** One of a unit written like `Ω·mm²/m`, or undefined when it is no unit. */
export function oneOf(label: string): Quantity | undefined {
  if (!known.has(label)) known.set(label, evaluateUnit(label));
  return known.get(label);
}

export const NO_BREAK_SPACE = '\u00a0';

/** Writes a number with its unit: 5 kW, 5%, 30°, ₱5/kWh. */
export function withUnit(number: string, label: string): string {
  if (label.startsWith('₱'))
    return number.replace(/^−?/, '$&₱') + label.slice(1);
  return number + (/^($|%|°(?!C))/.test(label) ? '' : NO_BREAK_SPACE) + label;
}
