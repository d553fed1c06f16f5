import { bookmarkedIds } from './bookmarks';
import type { Catalog, Problem } from './catalog';
import { distinct } from './collections';
import { MAX_COUNT, MIN_COUNT } from './count';
import { type Random, shuffle } from './random';
import type { Bookmark, QuizRequest, Source, Stats } from './records';
import { missedIn, statsById } from './stats';

export interface DrawContext {
  catalog: Catalog;
  stats: Stats;
  bookmarks: Bookmark[];
  random: Random;
}

/** The Normal quiz that starts without Quiz Setup. */
export const quickQuiz = (source: Source): QuizRequest => ({
  source,
  mode: 'normal',
  requestedCount: source.kind === 'skill' ? MIN_COUNT : MAX_COUNT,
  secondsPerQuestion: null,
});

/**
 * Deals a pool at random: the missed if `missedFirst`, then the unseen, then the
 * rest. Among equals, problems that the quiz does not hold yet come first.
 */
function deal(
  pool: string[],
  { catalog, stats, random }: DrawContext,
  { count = Infinity, missedFirst = false } = {},
): string[] {
  const seen = statsById(stats, pool);
  function tierOf(id: string): number {
    const stat = seen.get(id);
    if (!stat) return 1;
    return missedFirst && !stat.lastCorrect ? 0 : 2;
  }
  const tiers: string[][] = [[], [], []];
  shuffle(pool, random).forEach(id => tiers[tierOf(id)].push(id));

  const held = new Map<Problem | undefined, number>();
  const dealt = tiers.flatMap(tier => {
    const byRepeat: string[][] = [];
    for (const id of tier) {
      const problem = catalog.problemOf(id);
      const repeat = held.get(problem) ?? 0;
      held.set(problem, repeat + 1);
      (byRepeat[repeat] ??= []).push(id);
      if (byRepeat[0]?.length === count) break;
    }
    return byRepeat.flat();
  });
  return dealt.slice(0, count);
}

/** For each missed calculation that has any, its cases with other numbers. */
export const otherCasesOf = (
  missedIds: string[],
  catalog: Catalog,
): string[][] =>
  distinct(missedIds.flatMap(id => catalog.casesOf(id).slice(0, 1)))
    .map(problem =>
      catalog.casesOf(problem).filter(id => !missedIds.includes(id)),
    )
    .filter(cases => cases.length > 0);

function poolOf(source: Source, context: DrawContext): string[] {
  const { catalog, stats, bookmarks } = context;
  switch (source.kind) {
    case 'topic':
      return source.missedOnly
        ? missedIn(stats, source.topicId).map(stat => stat.questionId)
        : catalog.idsOf(source.topicId);
    case 'skill':
      return catalog.idsOf(source.topicId, source.skill);
    case 'examMissed':
      return catalog
        .topicsOf(source.examId)
        .flatMap(({ id }) =>
          poolOf({ kind: 'topic', topicId: id, missedOnly: true }, context),
        );
    case 'bookmarks':
      return bookmarkedIds(bookmarks, source.examId, catalog);
    case 'retryMissed':
      return source.questionIds.filter(catalog.has);
    case 'newNumbers':
      return otherCasesOf(source.questionIds, catalog).map(
        cases => deal(cases, context)[0],
      );
  }
}

/** The one draw that every quiz goes through. Empty when the pool is. */
export function draw(
  { source, mode, requestedCount }: QuizRequest,
  context: DrawContext,
): string[] {
  const pool = poolOf(source, context);
  if (mode !== 'vitali3' || source.kind !== 'topic' || pool.length === 0) {
    return deal(pool, context, { count: requestedCount });
  }
  // A run always covers the whole topic, so one memorised question cannot farm a best.
  return deal(context.catalog.idsOf(source.topicId), context, {
    missedFirst: source.missedOnly,
  });
}

/** Another pass through a topic, which does not open with the question just asked. */
export function reshuffle(
  topicId: string,
  lastId: string | undefined,
  context: DrawContext,
): string[] {
  const ids = deal(context.catalog.idsOf(topicId), context);
  return ids[0] === lastId ? [...ids.slice(1), ...ids.slice(0, 1)] : ids;
}
