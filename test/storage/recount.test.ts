import fc from 'fast-check';
import { createAsyncStorageRepository } from '../../src/services/storage/asyncStorageRepository';
import { countStats } from '../fixtures/memoryRepository';
import { FaultyStore } from './FaultyStore';
import { anySteps, takeSteps, tickingClock, TOPIC_IDS } from './studentRuns';

test('after any mix of answers, discards and deletions, the stats equal a recount of the remaining answers', async () => {
  await fc.assert(
    fc.asyncProperty(anySteps, async steps => {
      const store = new FaultyStore();
      const repository = createAsyncStorageRepository(store, tickingClock());
      await takeSteps(steps, repository, async app => {
        const { stats } = await repository.loadProgress(TOPIC_IDS);
        const recounted = countStats(
          store.quizzes().flatMap(quiz => quiz.answers),
          TOPIC_IDS,
        );
        expect(stats).toEqual(recounted);
        expect({
          ...countStats([], TOPIC_IDS),
          ...app.progress.getState().stats,
        }).toEqual(recounted);
      });
    }),
    { seed: 4, numRuns: 60 },
  );
});
