import { isMap, isScalar } from 'yaml';
import type { Faults } from '../../fault';
import type { Locate } from '../../model';
import type { ProblemSource } from '../../source/skillSchema';

/** YAML silently cuts unquoted text at a `#`, and at a comma between braces. */
export function checkQuotedProse(
  node: unknown,
  source: ProblemSource,
  at: Locate,
  faults: Faults,
): void {
  const paths = [
    ['stem'],
    ['answer'],
    ['explain'],
    ['source'],
    ...Object.keys(source.wrong).map(choice => ['wrong', choice]),
  ];
  for (const keys of paths) {
    const value = isMap(node) && node.getIn(keys, true);
    if (isScalar(value) && value.type === 'PLAIN') {
      faults.add(
        at(...keys),
        'quoted-prose',
        'YAML can cut unquoted text short. Put it in quotes or in a block.',
      );
    }
  }
}
