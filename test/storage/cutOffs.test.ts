import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { Bank } from '../../src/services/bank/Bank';
import { countStats, memoryRepository } from '../fixtures/memoryRepository';
import { contentsOf, reopen } from './reopen';
import { anySteps, BANKS, takeSteps, TOPIC_IDS } from './studentRuns';

const CUT_OFFS = Number(process.env.CUT_OFFS ?? 1000);

const snapshotOf = async repository =>
  JSON.parse(JSON.stringify(await contentsOf(repository)));

/**
 * Runs the steps on the real repository, with the in-memory one in step beside it.
 * Returns the rows after each write, with the truth before and after the call that made it.
 */
async function cutOffsIn(steps) {
  const { store, repository } = reopen();
  const truth = memoryRepository();
  const cutOffs = [];
  let before = await snapshotOf(truth);
  let turn = Promise.resolve();

  async function call(name, inputs) {
    const writes = [];
    store.onWrite = () => writes.push({ ...store.rows });
    const result = await repository[name](...inputs);
    await truth[name](...inputs);
    const after = await snapshotOf(truth);
    cutOffs.push(
      ...writes.map(rows => ({
        rows,
        allowed: rows === writes.at(-1) ? [after] : [before, after],
      })),
    );
    before = after;
    return result;
  }

  await takeSteps(
    steps,
    new Proxy(
      {},
      {
        get:
          (_, name) =>
          (...inputs) =>
            (turn = turn.then(() => call(name, inputs))),
      },
    ),
  );
  await turn;
  return cutOffs;
}

test(`killed after any of ${CUT_OFFS} writes, the app restarts with nothing missing`, async () => {
  let tried = 0;
  for (let seed = 0; tried < CUT_OFFS; seed++) {
    const [steps] = fc.sample(anySteps, { seed, numRuns: 1, unbiased: true });
    for (const { rows, allowed } of await cutOffsIn(steps)) {
      const { store, repository, troubles } = reopen(rows);
      const bank = new Bank(
        BANKS[(JSON.parse(rows.head).bankVersion ?? 1) - 1],
      );
      await bank.open();
      await repository.adoptBank({
        ...bank.catalog,
        opensWhole: () => bank.opensWhole(),
      });

      const found = await snapshotOf(repository);
      expect({ seed, found }).toEqual({
        seed,
        found:
          allowed.find(state => isDeepStrictEqual(state, found)) ??
          allowed.at(-1),
      });
      expect(found.stats).toEqual(
        countStats(
          store.quizzes().flatMap(quiz => quiz.answers),
          TOPIC_IDS,
        ),
      );
      expect(troubles).toEqual([]);
      tried++;
    }
  }
}, 900_000);
