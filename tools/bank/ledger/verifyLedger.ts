import type { Faults } from '../fault';
import type { CompiledTopic } from '../model';
import { numbersOf } from '../source/skillSchema';
import { type Ledger, ledgerFileOf, stateOf } from './ledger';

const NEXT_STEP = {
  unchecked:
    'is new or has changed since its blind check. Run `npm run bank blind`',
  solved: 'was solved but not read. Run `npm run bank read`',
  disputed: 'is disputed. Mend or drop it, then run `npm run bank blind`',
};

/** The ids that once passed and are no longer in the source. */
export function vanishedIds(topic: CompiledTopic, ledger: Ledger): number[] {
  const present = new Set(
    topic.problems.flatMap(({ source }) => numbersOf(source)),
  );
  return Object.values(ledger.problems).flatMap(({ ids }) =>
    ids.filter(id => !present.has(id) && !ledger.retired.includes(id)),
  );
}

/** Refuses a topic in which anything would ship on its writer's word. */
export function verifyLedger(
  topic: CompiledTopic,
  ledger: Ledger,
  faults: Faults,
): void {
  for (const problem of topic.problems) {
    const state = stateOf(problem, ledger);
    if (state !== 'passed')
      faults.add(
        problem.at(),
        'blind-checked',
        `${problem.id} ${NEXT_STEP[state]} for ${topic.id}.`,
      );
    for (const id of numbersOf(problem.source).filter(number =>
      ledger.retired.includes(number),
    )) {
      faults.add(
        problem.at(),
        'retired-ids',
        `The id ${id} is retired, and students' records may point at it. Use a new one.`,
      );
    }
  }
  for (const id of vanishedIds(topic, ledger)) {
    faults.add(
      { file: ledgerFileOf(topic), line: 1 },
      'retired-ids',
      `The id ${id} has left the source. Put it back, or run \`npm run bank retire ${topic.id}\`.`,
    );
  }
}
