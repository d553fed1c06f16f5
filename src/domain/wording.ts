import type { Catalog } from './catalog';
import type {
  Answer,
  Attempt,
  Mode,
  QuestionStat,
  QuizSession,
} from './records';
import { attemptOf } from './results';
import { timesMissed } from './stats';

export const MODE_NAMES: Record<Mode, string> = {
  normal: 'Normal',
  timed: 'Timed',
  vitali3: 'Vitali-3',
};

// Not Intl, whose first use loads locale data and would delay the start.
export const formatCount = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatPercent = (percent: number | null): string =>
  percent === null ? '—' : `${percent}%`;

export const questionCount = (count: number): string =>
  `${formatCount(count)} ${count === 1 ? 'question' : 'questions'}`;

export const missRecord = (stat: QuestionStat): string =>
  timesMissed(stat) === 0
    ? 'Never missed'
    : stat.timesSeen === 1
      ? 'Missed once'
      : `Missed ${timesMissed(stat)} of ${stat.timesSeen} times`;

export const verdictOf = ({
  isCorrect,
  chosenIndex,
}: Pick<Answer, 'isCorrect' | 'chosenIndex'>): string =>
  isCorrect ? 'Correct' : chosenIndex === null ? "Time's up" : 'Incorrect';

export const positionOf = ({
  mode,
  score,
  currentIndex,
  questionIds,
}: QuizSession): string =>
  mode === 'vitali3'
    ? `Score ${score}`
    : `Question ${currentIndex + 1} of ${questionIds.length}`;

/** What a quiz was on. */
export function subjectOf(
  { sourceKind, skill, topicId }: Attempt,
  catalog: Catalog,
): string {
  if (sourceKind === 'bookmarks') return 'Bookmarks';
  if (sourceKind === 'newNumbers') return 'New numbers';
  if (sourceKind === 'examMissed' || !topicId) return 'Missed questions';
  const name = skill ?? catalog.topic(topicId)?.name ?? 'Removed topic';
  return sourceKind === 'retryMissed' ? `Retry: ${name}` : name;
}

export const examNameOf = ({ examId }: Attempt, catalog: Catalog): string =>
  examId ? catalog.exam(examId).name : 'Both exams';

/** A Vitali-3 run has no total to be out of. */
export const scoreOf = ({ mode, score, total }: Attempt): string =>
  mode === 'vitali3' ? String(score) : `${score} / ${total}`;

/** Where an unfinished quiz stands, on two lines. */
export const summaryOf = (session: QuizSession, catalog: Catalog): string =>
  `${subjectOf(attemptOf(session), catalog)}\n${MODE_NAMES[session.mode]} · ${positionOf(session)}`;
