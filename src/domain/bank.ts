export const EXAM_IDS = ['EE', 'ME'] as const;
export type ExamId = (typeof EXAM_IDS)[number];

/** One paper of a board exam. `weight` is its percent of the final rating. */
export interface Paper {
  id: string;
  name: string;
  weight: number;
}

export interface Exam {
  id: ExamId;
  name: string;
  sortOrder: number;
  papers: Paper[];
}

/** `problems` holds, for each problem, the numbers of its questions. */
export interface Skill {
  name: string;
  problems: number[][];
}

export interface Topic {
  id: string;
  examId: ExamId;
  paperId: string;
  name: string;
  questionCount: number;
  sortOrder: number;
  skills: Skill[];
}

export interface BankIndex {
  version: number;
  exams: Exam[];
  topics: Topic[];
}

export interface Question {
  id: string;
  topicId: string;
  problemId: string;
  skill: string;
  stem: string;
  choices: string[];
  correctIndex: number;
  /** Why each choice is wrong; null at the key. */
  choiceNotes: (string | null)[];
  /** One step a line. */
  explanation: string | null;
  source: string | null;
  imageAsset: string | null;
  imageAlt: string | null;
  bankVersion: number;
}

const NUMBER_WIDTH = 4;

export const questionIdOf = (topicId: string, number: number): string =>
  `${topicId}-${String(number).padStart(NUMBER_WIDTH, '0')}`;

export const topicIdOf = (questionId: string): string =>
  questionId.slice(0, -NUMBER_WIDTH - 1);

export const numberOf = (questionId: string): number =>
  Number(questionId.slice(-NUMBER_WIDTH));
