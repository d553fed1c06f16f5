import { compileBank } from './compile/compileBank';

test('a single motor’s conductors take 125% of the table current, not 115%', () => {
  const { variants } = compileBank('content', [
    'ME-EQP',
  ]).topics[0].problems.find(({ id }) => id === 'ME-EQP-0502');
  const keys = variants.map(
    ({ sizes, question }) => sizes[question.correctIndex],
  );
  expect(keys).toEqual([22, 42, 54].map(amperes => 1.25 * amperes));
});
