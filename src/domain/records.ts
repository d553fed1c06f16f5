import type { ExamId } from './bank';

export const MODES = ['normal', 'timed', 'vitali3'] as const;
export const STATUSES = [
  'in_progress',
  'paused',
  'finished',
  'abandoned',
] as const;
export const TIMER_SECONDS = [30, 60, 90] as const;
export const THEME_NAMES = [
  'light',
  'dark',
  'yellow',
  'pink',
  'blue',
  'orange',
] as const;

export type Mode = (typeof MODES)[number];
export type TimerSeconds = (typeof TIMER_SECONDS)[number];
export type ThemeName = (typeof THEME_NAMES)[number];

/** Names the pool that a quiz is drawn from. */
export type Source =
  | { kind: 'topic'; topicId: string; missedOnly: boolean }
  | { kind: 'skill'; topicId: string; skill: string }
  | { kind: 'examMissed'; examId: ExamId }
  | { kind: 'bookmarks'; examId: ExamId | null }
  /** Both hold the questions that an attempt missed. */
  | { kind: 'retryMissed' | 'newNumbers'; questionIds: string[] };

export interface QuizRequest {
  source: Source;
  mode: Mode;
  requestedCount: number;
  secondsPerQuestion: number | null;
}

export interface QuizSession extends QuizRequest {
  id: string;
  /** Null when the questions span both exams. */
  examId: ExamId | null;
  topicId: string | null;
  questionIds: string[];
  /** For each position, the bank's choice indexes in the order shown. */
  choiceOrders: number[][];
  status: (typeof STATUSES)[number];
  currentIndex: number;
  score: number;
  mistakes: number;
  startedAt: string;
  finishedAt: string | null;
  /** Answering time, without feedback or pauses. */
  elapsedMs: number;
  /** Time spent so far on the current question. */
  questionElapsedMs: number;
  isNewBest: boolean;
}

export interface Answer {
  sessionId: string;
  questionId: string;
  position: number;
  /** In the bank's order; null when time ran out. */
  chosenIndex: number | null;
  isCorrect: boolean;
  /** Whether the question stood as missed before this answer. */
  wasMissed: boolean;
  answeredAt: string;
  msTaken: number;
}

export interface Quiz {
  session: QuizSession;
  answers: Answer[];
}

/** A finished quiz, as History lists it. */
export interface Attempt extends Pick<
  QuizSession,
  'id' | 'examId' | 'topicId' | 'mode' | 'score'
> {
  sourceKind: Source['kind'];
  skill: string | null;
  total: number;
  finishedAt: string;
}

export interface QuestionStat {
  questionId: string;
  timesSeen: number;
  timesCorrect: number;
  lastWrongAt: string | null;
  lastCorrect: boolean;
  lastChosenIndex: number | null;
}

/** One topic's stats, in the order first answered. A list is replaced, never changed. */
export type TopicStats = readonly QuestionStat[];
/** All stats, by topic id. */
export type Stats = Partial<Record<string, TopicStats>>;

export interface Bookmark {
  questionId: string;
  createdAt: string;
}

export interface BestScore {
  topicId: string;
  vitali3Best: number;
  achievedAt: string;
}

/** Best scores, by topic id. */
export type Bests = Partial<Record<string, BestScore>>;

export interface Settings {
  theme: ThemeName;
  defaultSecondsPerQuestion: TimerSeconds;
  feedbackEffects: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'light',
  defaultSecondsPerQuestion: 60,
  feedbackEffects: true,
};
