import { topicIdOf } from './bank';
import type { Answer, QuestionStat, Stats, TopicStats } from './records';

export const percentOf = (part: number, whole: number): number | null =>
  whole > 0 ? Math.round((100 * part) / whole) : null;

export const statOf = (
  stats: Stats,
  questionId: string,
): QuestionStat | undefined =>
  stats[topicIdOf(questionId)]?.find(stat => stat.questionId === questionId);

/** The stats of these questions' topics by id, for when there are many to look up. */
export function statsById(
  stats: Stats,
  questionIds: string[],
): Map<string, QuestionStat> {
  const found = new Map<string, QuestionStat>();
  for (const topicId of new Set(questionIds.map(topicIdOf)))
    stats[topicId]?.forEach(stat => found.set(stat.questionId, stat));
  return found;
}

/** Missed means that the last answer was wrong. */
export const isMissed = (stats: Stats, questionId: string): boolean =>
  statOf(stats, questionId)?.lastCorrect === false;

export const missedIn = (stats: Stats, topicId: string): QuestionStat[] =>
  stats[topicId]?.filter(stat => !stat.lastCorrect) ?? [];

export const timesMissed = (stat: QuestionStat): number =>
  stat.timesSeen - stat.timesCorrect;

const statAfter = (
  before: QuestionStat | undefined,
  answer: Answer,
): QuestionStat => ({
  questionId: answer.questionId,
  timesSeen: (before?.timesSeen ?? 0) + 1,
  timesCorrect: (before?.timesCorrect ?? 0) + Number(answer.isCorrect),
  lastWrongAt: answer.isCorrect
    ? (before?.lastWrongAt ?? null)
    : answer.answeredAt,
  lastCorrect: answer.isCorrect,
  lastChosenIndex: answer.chosenIndex,
});

export function withAnswer(stats: TopicStats, answer: Answer): TopicStats {
  const before = stats.find(stat => stat.questionId === answer.questionId);
  const after = statAfter(before, answer);
  return before
    ? stats.map(stat => (stat === before ? after : stat))
    : [...stats, after];
}

/** Counts stats afresh, from answers that come in batches, oldest first. */
export class Recount {
  private readonly counted = new Map<string, QuestionStat>();

  add(answers: Answer[]): this {
    for (const answer of answers) {
      const { questionId } = answer;
      this.counted.set(
        questionId,
        statAfter(this.counted.get(questionId), answer),
      );
    }
    return this;
  }

  stats(): Stats {
    const byTopic: Record<string, QuestionStat[]> = {};
    this.counted.forEach((stat, id) =>
      (byTopic[topicIdOf(id)] ??= []).push(stat),
    );
    return byTopic;
  }
}
