import {
  calculation,
  compiled,
  drawing,
  skillFile,
  workspaceWith,
  written,
} from '../../../test/fixtures/content';

const rulesBrokenIn = bank => [
  ...new Set(bank.faults.list.map(fault => fault.rule)),
];
const withWrong = (choice, note = 'It divides.') =>
  written({
    wrong: { [choice]: note, Power: 'It varies.', Energy: 'It adds up.' },
  });
const withAnswer = answer => calculation({ work: { I: 'V / R | A', answer } });
const withCase = givens =>
  calculation({ cases: { 11: givens, 12: { V: '120 V', R: '30 Ω' } } });

test('sound problems break no rule', () => {
  expect(compiled(written(), calculation()).faults.lines()).toEqual([]);
});

test.each([
  ['shape', 'no explanation', written({ explain: undefined })],
  ['shape', 'an unknown key', written({ hint: 'Think.' })],
  ['shape', 'two wrong choices', written({ wrong: { A: 'One.', B: 'Two.' } })],
  ['shape', 'a missing note', withWrong('Voltage', '')],
  ['teaches', 'an empty note', withWrong('Voltage', 'This is incorrect.')],
  [
    'teaches',
    'a working without its result',
    calculation({ explain: 'Use P = VI.' }),
  ],
  [
    'filled-placeholders',
    'an unknown name',
    calculation({ explain: '{Z} gives {answer}' }),
  ],
  [
    'filled-placeholders',
    'a formula in braces',
    calculation({ explain: '{2*R} gives {answer}' }),
  ],
  [
    'balanced-markup',
    'an open subscript',
    written({ explain: 'R~1 is in series.' }),
  ],
  ['balanced-markup', 'two open exponents', written({ explain: 'x^2 + y^2' })],
  [
    'font-coverage',
    'a character that the font lacks',
    written({ explain: 'One path 電.' }),
  ],
  ['safe-to-shuffle', 'all of the above', withWrong('All of the above')],
  ['safe-to-shuffle', 'none of these', withWrong('None of these')],
  ['safe-to-shuffle', 'both A and B', withWrong('Both A and B')],
  [
    'safe-to-shuffle',
    'a letter in the explanation',
    written({ explain: 'So answer A is right.' }),
  ],
  [
    'safe-to-shuffle',
    'a place in a note',
    withWrong('Voltage', 'See the last option.'),
  ],
  [
    'distinct-choices',
    'the key among the wrong choices',
    withWrong('current.'),
  ],
  [
    'distinct-choices',
    'one number written two ways',
    { ...withWrong('2.50 A'), answer: '2.5 A' },
  ],
  [
    'distinct-cases',
    'two cases with one key',
    withCase({ V: '240 V', R: '120 Ω' }),
  ],
  [
    'givens-shown',
    'a hidden given',
    calculation({ stem: 'What power does {R} take?' }),
  ],
  ['known-unit', 'an unknown unit', withCase({ V: '230 volts', R: '20 Ω' })],
  ['dimensions', 'V²R as watts', withAnswer('V^2 * R | W')],
  ['dimensions', 'volts plus ohms', withAnswer('V + R | W')],
  ['declared-names', 'a unit in a formula', withAnswer('230 V * I | W')],
  ['declared-names', 'an unknown name', withAnswer('V * A | W')],
  ['declared-names', 'an unknown function', withAnswer('random() * V * I | W')],
  ['finite-result', 'division by zero', withCase({ V: '230 V', R: '0 Ω' })],
  [
    'finite-result',
    'the root of a negative',
    withAnswer('V * I * sqrt(-1) | W'),
  ],
  [
    'rounded-stem',
    'a stem that rounds a step',
    {
      ...withCase({ V: '230 V', R: '70 Ω' }),
      stem: '{R} takes {I} from {V}. Power?',
    },
  ],
  [
    'rounded-constant',
    'a stem that rounds a constant',
    {
      ...withAnswer('1.732 * V * I | W'),
      stem: 'With √3 as 1.73, {R} on {V}?',
    },
  ],
  [
    'steps-reproduce',
    'a step rounded too far',
    calculation({ work: { I: 'V / R | A | 2sf', answer: 'V * I | W' } }),
  ],
  [
    'distinct-mistakes',
    'a mistake within 2% of the key',
    calculation({
      wrong: {
        'answer * 1.01': 'A.',
        'answer * 2': 'B.',
        'answer * 3': 'C.',
        'answer * 4': 'D.',
      },
    }),
  ],
  [
    'distinct-mistakes',
    'two mistakes that coincide',
    calculation({
      wrong: {
        'answer * (2 + 2)': 'Added.',
        'answer * (2 * 2)': 'Multiplied.',
        'answer * 3': 'Tripled.',
      },
    }),
  ],
])('%s refuses %s', (rule, _, problem) => {
  expect(rulesBrokenIn(compiled(problem))).toEqual([rule]);
});

const SHOWING = skillFile(written({ figure: 'loop' }));
const withFigure = svg => ({
  'EE-CIR/a.yaml': SHOWING,
  'EE-CIR/figures/loop.svg': svg,
});

test.each([
  [
    'quoted-prose',
    'unquoted text',
    {
      'EE-CIR/a.yaml': skillFile(written()).replace(
        '"There is one path."',
        'Wire #12 is one path.',
      ),
    },
  ],
  [
    'shape',
    'a thousands comma',
    {
      'EE-CIR/a.yaml': skillFile(calculation({ const: 'HERE' })).replace(
        '"HERE"',
        '{ cost: ₱850,000 }',
      ),
    },
  ],
  [
    'font-coverage',
    'a skill name that the interface font lacks',
    { 'EE-CIR/a.yaml': skillFile(written()).replace('"Power"', '"Power ∠"') },
  ],
  ['shape', 'broken YAML', { 'EE-CIR/a.yaml': 'skill: [' }],
  [
    'encoding',
    'UTF-16',
    {
      'EE-CIR/a.yaml': Buffer.from(`\ufeff${skillFile(written())}`, 'utf16le'),
    },
  ],
  [
    'stray-file',
    'a file that would be skipped',
    { 'EE-CIR/a.yaml.txt': skillFile(written()) },
  ],
  [
    'stray-file',
    'an unlisted topic',
    { 'EE-XYZ/a.yaml': skillFile(written()) },
  ],
  [
    'unique-ids',
    'an id used in two files',
    {
      'EE-CIR/a.yaml': skillFile(written({ id: '12' })),
      'EE-CIR/b.yaml': skillFile(calculation()),
    },
  ],
  ['figures-match', 'a missing figure', { 'EE-CIR/a.yaml': SHOWING }],
  [
    'figures-match',
    'an unused figure',
    { 'EE-CIR/figures/loop.svg': drawing() },
  ],
  [
    'known-symbol',
    'an unknown symbol',
    withFigure(drawing('<use href="#resister"/>')),
  ],
  [
    'one-colour',
    'a white patch',
    withFigure(drawing('<rect width="9" height="9" fill="white"/>')),
  ],
  [
    'legible-labels',
    'a small label',
    withFigure(drawing('<text font-size="10">R</text>')),
  ],
  ['figure-shape', 'an unclosed tag', withFigure(drawing('<g>'))],
  [
    'figure-shape',
    'no description',
    withFigure(drawing().replace('A resistor.', '')),
  ],
  [
    'no-duplicates',
    'other numbers in another topic',
    {
      'EE-CIR/a.yaml': skillFile(calculation()),
      'ME-BAS/a.yaml': skillFile(withCase({ V: '24 V', R: '8 Ω' })),
    },
  ],
  [
    'no-duplicates',
    'another word order',
    {
      'EE-CIR/a.yaml': skillFile(
        written(),
        written({
          id: '2',
          stem: 'In a series circuit, which quantity is the same in each part?',
        }),
      ),
    },
  ],
])('%s refuses %s', (rule, _, files) => {
  expect(rulesBrokenIn(workspaceWith(files).compile())).toEqual([rule]);
});

describe('unguessable', () => {
  const many = (count, answer, ...wrong) =>
    compiled(
      ...Array.from({ length: count }, (_, index) =>
        written({
          id: String(index + 1),
          stem: `${'x'.repeat(index + 1)}?`,
          answer,
          wrong: Object.fromEntries(
            wrong.map(choice => [choice, `Not ${choice}.`]),
          ),
        }),
      ),
    ).faults.lines();

  test.each([
    ['longest choice', 'A careful answer', 'Short', 'Brief', 'Curt'],
    [
      'shortest choice',
      'Curt',
      'A longer one',
      'Another longer',
      'Longer again',
    ],
    ['second smallest number', '20 A', '10 A', '30 A', '40 A'],
  ])('refuses a topic where the %s pays', (pick, ...choices) => {
    expect(many(40, ...choices)).toEqual([
      expect.stringContaining(`the ${pick} scores 100.0%`),
    ]);
    expect(many(39, ...choices)).toEqual([]);
  });

  test('splits ties', () => {
    expect(many(40, 'Same', 'Size', 'Each', 'Time')).toEqual([]);
  });
});

test('one run reports every fault, each with its file, line and fix', () => {
  const text = skillFile(written({ explain: 'R~1' }), withAnswer('V * R | W'));
  const lineOf = part =>
    text.split('\n').findIndex(line => line.includes(part)) + 1;
  expect(
    workspaceWith({ 'EE-CIR/a.yaml': text }).compile().faults.lines(),
  ).toEqual(
    expect.arrayContaining([
      expect.stringMatching(`EE-CIR/a.yaml:${lineOf('R~1')}: .*Write R~1~`),
      expect.stringMatching(
        `EE-CIR/a.yaml:${lineOf('V * R')}: .*Mend the formula`,
      ),
    ]),
  );
});
