import { topicIdOf } from './bank';
import type { Answer, QuestionStat, Stats, TopicStats } from './records';

export const percentOf = (part: number, whole: number): number | null =>
  whole > 0 ? Math.round((100 * part) / whole) : null;

export const statOf = (
  stats: Stats,
  questionId: string,
): QuestionStat | undefined => stats[topicIdOf(questionId)]?.[questionId];

/** Missed means that the last answer was wrong. */
export const isMissed = (stats: Stats, questionId: string): boolean =>
  statOf(stats, questionId)?.lastCorrect === false;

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

export const withAnswer = (
  stats: TopicStats | undefined,
  answer: Answer,
): TopicStats => ({
  ...stats,
  [answer.questionId]: statAfter(stats?.[answer.questionId], answer),
});

/** Counts answers, oldest first. Pass `running` to carry on a count, which is changed in place. */
export function recount(answers: Answer[], running: Stats = {}): Stats {
  for (const answer of answers) {
    const topic = (running[topicIdOf(answer.questionId)] ??= {});
    topic[answer.questionId] = statAfter(topic[answer.questionId], answer);
  }
  return running;
}
