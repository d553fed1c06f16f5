import fc from 'fast-check';
import { parseMarkup, plainText, spokenText } from './markup';

test('subscripts and exponents are split out, and spoken', () => {
  expect(parseMarkup('I~L~^2^R')).toEqual([
    { text: 'I', shift: 'none' },
    { text: 'L', shift: 'sub' },
    { text: '2', shift: 'sup' },
    { text: 'R', shift: 'none' },
  ]);
  expect(spokenText('10^3^').trim()).toBe('10 to the power 3');
});

test('any text stays as it is once its marks are escaped', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(plainText(text.replace(/[~^]/g, '\\$&'))).toBe(text);
    }),
    { seed: 3 },
  );
});
