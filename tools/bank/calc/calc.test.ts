import { calculation, compiled } from '../../../test/fixtures/content';
import { Faults } from '../fault';
import { readCodeTables } from './codeTables';
import { fill } from './fill';
import { evaluate } from './formula';
import { FUNCTIONS } from './functions';
import { parseGiven } from './given';
import { parseStep, present } from './step';

const functions = { ...FUNCTIONS, ...readCodeTables('content', new Faults()) };
const scopeOf = givens =>
  new Map(
    Object.entries(givens).map(([name, typed]) => [name, parseGiven(typed)]),
  );
const spaced = text => text.replace(/\u00a0/g, ' ');

function printed(line, givens) {
  const step = parseStep(line);
  return spaced(
    present(evaluate(step.formula, scopeOf(givens), functions), step).text,
  );
}

test.each([
  ['hypot(P, Q) | kVA', { P: '80 kW', Q: '60 kVAR' }, '100 kVA'],
  ['P / (2 * pi * n) | N·m', { P: '10 hp', n: '1750 rpm' }, '40.71 N·m'],
  ['w * L | Ω', { w: '377 rad/s', L: '100 mH' }, '37.7 Ω'],
  ['F / A | lx', { F: '6000 lm', A: '12 m²' }, '500 lx'],
  ['pi * d^2 / 4 | cmil', { d: '100 mil' }, '10,000 cmil'],
  ['P * (1 + i)^3 | ₱', { P: '₱850000', i: '7%' }, '₱1,041,287'],
  ['x * 2 | pu', { x: '0.15 pu' }, '0.3 pu'],
  ['V / Z | A | polar', { V: '230∠0° V', Z: '3 + j4 Ω' }, '46∠−53.13° A'],
  ['conj(Z) | Ω | rect', { Z: '3 + j4 Ω' }, '(3 − j4) Ω'],
  ['z^2 | complex', { z: '2 - 3i' }, '−5 − 12i'],
  ['pf_angle | pf', { pf: '0.8 leading' }, '0.8 leading'],
  ['std(xs)', { xs: ['2', '4', '9'] }, '3.606'],
  ['z > 1.96 ? "reject H₀" : "keep H₀"', { z: '2.1' }, 'reject H₀'],
  ['root(fn(x) = x^3 - a, 0, 9) | 6sf', { a: '2' }, '1.25992'],
  [
    '[normalCdf(1.96), tInv(0.975, 9), binomialPmf(2, 4, 0.5)]',
    {},
    '0.975, 2.262, 0.375',
  ],
  ['a / 16 | fraction', { a: '0110~2~' }, '3/8'],
  ['q | C', { q: '2.5 nC' }, '2.5 × 10^−9^ C'],
  ['bare(120 * f / 4) | rpm', { f: '60 Hz' }, '1800 rpm'],
  ['breaker(I) | A', { I: '61 A' }, '70 A'],
  ['breakerBelow(I) | A', { I: '69 A' }, '60 A'],
  ['conductor(I, 75) | mm² | size', { I: '50 A' }, '8.0 mm²'],
])('%s with %j prints %s', (line, givens, text) => {
  expect(printed(line, givens)).toBe(text);
});

test('the Code tables hold the Philippine values that public material gets wrong', () => {
  expect(printed('ampacity(size, 75) | A', { size: '30 mm²' })).toBe('100 A');
  expect(printed('ampacity(size, 75) | A', { size: '50 mm²' })).toBe('140 A');
  expect(printed('lightingLoad("dwelling") | VA/m²', {})).toBe('24 VA/m²');
});

test('givens keep their typed digits, and are bracketed where they would be misread', () => {
  const scope = scopeOf({ pf: '0.70', x: '-3', V: '230 V', z: '2 + 3i' });
  expect(
    spaced(fill('{pf}, {x}, 2 × {x}, {V}^2^, {z} × 2, e^{x}^', scope)),
  ).toBe('0.70, −3, 2 × (−3), (230 V)^2^, (2 + 3i) × 2, e^−3^');
});

test('each step uses the rounded values printed before it', () => {
  const { topics } = compiled(
    calculation({
      cases: { 1: { V: '900 V', R: '700 Ω' }, 2: { V: '9 V', R: '3 Ω' } },
    }),
  );
  expect(
    spaced(topics[0].problems[0].variants[0].question.explanation),
  ).toContain('900 V × 1.286 A = 1157 W');
  const finer = compiled(
    calculation({
      cases: { 1: { V: '100 V', R: '30 Ω' }, 2: { V: '9 V', R: '3 Ω' } },
      work: { I: 'V / R | A', answer: 'V * I | W | 6sf' },
    }),
  );
  expect(
    spaced(finer.topics[0].problems[0].variants[0].question.explanation),
  ).toContain('100 V × 3.333 A = 333.3 W');
});

test('every case offers the commonest mistake, and drops one that collides', () => {
  const wrong = {
    'answer / 2': 'Commonest.',
    'answer * 1.001': 'Collides.',
    'answer * 2': 'B.',
    'answer * 3': 'C.',
    'answer * 4': 'D.',
  };
  const notes = compiled(
    calculation({ wrong }),
  ).topics[0].problems[0].variants.flatMap(
    ({ question }) => question.choiceNotes,
  );
  expect(notes.filter(note => note === 'Commonest.')).toHaveLength(2);
  expect(notes).not.toContain('Collides.');
});
