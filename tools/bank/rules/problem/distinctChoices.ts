import type { Problem } from '../../model';
import type { Rule } from '../rule';

/** Evens out spelling only. Capitals inside a choice matter: 5 mW is not 5 MW. */
const reading = (choice: string): string =>
  choice
    .replace(/\d[\d,]*\.\d+|[1-9]\d{0,2}(,\d{3})+/g, digits =>
      String(Number(digits.replaceAll(',', ''))),
    )
    .replace(/^[A-Z](?=[a-z]{2})/, letter => letter.toLowerCase())
    .replace(/\s|\.$/g, '');

export const distinctChoices: Rule<Problem> = {
  name: 'distinct-choices',
  check({ variants, at }, report) {
    for (const { question } of variants) {
      const readings = question.choices.map(reading);
      const repeat = question.choices.find(
        (_, index) => readings.indexOf(readings[index]) < index,
      );
      if (repeat)
        report(
          at('wrong'),
          `Two choices of ${question.id} read "${repeat}". Replace one.`,
        );
    }
  },
};
