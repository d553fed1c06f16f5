import type { Question } from '../../src/domain/bank';
import type { Place } from './fault';
import type { ProblemSource } from './source/skillSchema';

/** Where the content is read and the built bank is written. */
export interface Workspace {
  contentDir: string;
  outDir: string;
}

/** A choice before it is placed. `size` is set when it is a real number. */
export interface Choice {
  text: string;
  note: string | null;
  size?: number;
}

/** One question's text, with the key as its first choice. */
export interface Draft {
  number: number;
  stem: string;
  explanation: string;
  choices: Choice[];
}

export interface Variant {
  number: number;
  question: Question;
  /** The four choices as numbers, in the bank's order, when they all are. */
  sizes: number[] | null;
}

export interface Figure {
  name: string;
  file: string;
  svg: string;
  alt: string;
  width: number;
  height: number;
}

/** The place of a key below a node: `at('wrong', 'Q1')`. */
export type Locate = (...keys: (string | number)[]) => Place;

export interface Problem {
  /** The id of its first question. */
  id: string;
  skill: string;
  source: ProblemSource;
  variants: Variant[];
  fingerprint: string;
  at: Locate;
}

export interface CompiledTopic {
  id: string;
  dir: string;
  problems: Problem[];
  figures: Figure[];
}
