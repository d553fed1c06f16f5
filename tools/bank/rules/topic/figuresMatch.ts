import type { CompiledTopic } from '../../model';
import type { Rule } from '../rule';

export const figuresMatch: Rule<CompiledTopic> = {
  name: 'figures-match',
  check({ problems, figures }, report) {
    for (const { source, at } of problems) {
      if (
        source.figure &&
        !figures.some(({ name }) => name === source.figure)
      ) {
        report(
          at('figure'),
          `There is no figures/${source.figure}.svg in this topic. Draw it, or correct the name.`,
        );
      }
    }
    for (const { name, file } of figures) {
      if (!problems.some(({ source }) => source.figure === name)) {
        report(
          { file, line: 1 },
          'No problem shows this figure. Use it or remove it.',
        );
      }
    }
  },
};
