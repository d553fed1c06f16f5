import { z } from 'zod';

const prose = z.string('write this text').trim().min(1, 'write this text');
const number = z
  .string('give the problem an id')
  .regex(/^[1-9]\d{0,3}$/, 'an id is a number from 1 to 9999');
const name = z
  .string()
  .regex(
    /^[A-Za-z]\w*$/,
    'a name starts with a letter, and numbers take no thousands commas',
  );
const given = z.union([prose, z.array(prose).min(1)], 'give a value');
const sizeWithin = (least: number, most: number) => (entries: object) =>
  Object.keys(entries).length >= least && Object.keys(entries).length <= most;

const shared = {
  stem: prose,
  explain: prose,
  figure: prose.optional(),
  source: prose.optional(),
};

export const writtenSchema = z.strictObject({
  ...shared,
  id: number,
  answer: prose,
  wrong: z
    .record(prose, prose)
    .refine(sizeWithin(3, 3), 'list exactly three wrong choices'),
});

export const calculationSchema = z.strictObject({
  ...shared,
  cases: z
    .record(number, z.record(name, given))
    .refine(sizeWithin(2, 4), 'give two to four cases'),
  const: z.record(name, given).optional(),
  work: z
    .record(name, prose)
    .refine(steps => 'answer' in steps, 'name the last step "answer"'),
  choice: prose.includes('{answer}', 'put {answer} in it').optional(),
  close: z.literal('true').optional(),
  wrong: z
    .record(prose, prose)
    .refine(sizeWithin(3, 6), 'list three to six mistakes'),
});

export const skillSchema = z.strictObject(
  {
    skill: prose,
    problems: z.array(z.record(z.string(), z.unknown())).min(1),
  },
  'a skill file holds "skill:" and "problems:", and nothing else',
);

export type Written = z.infer<typeof writtenSchema>;
export type Calculation = z.infer<typeof calculationSchema>;
export type ProblemSource = Written | Calculation;

export const isCalculation = (source: object): source is Calculation =>
  'cases' in source;

export const numbersOf = (source: ProblemSource): number[] =>
  (isCalculation(source) ? Object.keys(source.cases) : [source.id]).map(Number);
