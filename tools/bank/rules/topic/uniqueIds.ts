import type { CompiledTopic } from '../../model';
import { numbersOf } from '../../source/skillSchema';
import type { Rule } from '../rule';

export const uniqueIds: Rule<CompiledTopic> = {
  name: 'unique-ids',
  check({ problems }, report) {
    const taken = new Set<number>();
    for (const { source, at } of problems) {
      for (const number of numbersOf(source)) {
        if (taken.has(number))
          report(
            at(),
            `The id ${number} is used twice in this topic. Give this one an unused id.`,
          );
        taken.add(number);
      }
    }
  },
};
