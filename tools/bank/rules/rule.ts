import type { Place } from '../fault';
import type { Symbols } from '../figures/symbols';
import type { Figure, Problem } from '../model';

export type Report = (place: Place, message: string) => void;

/** A named check. Its message says what is wrong and how to mend it. */
export interface Rule<Subject> {
  name: string;
  check(subject: Subject, report: Report): void;
}

export type FigureRule = Rule<{ figure: Figure; symbols: Symbols }>;

export interface ShownText {
  text: string;
  /** The source key that it came from. */
  key: string;
}

/** Every piece of text that a student can see in a problem's questions. */
export const textsOf = ({ variants }: Problem): ShownText[] =>
  variants.flatMap(({ question }) => [
    { text: question.stem, key: 'stem' },
    { text: question.explanation ?? '', key: 'explain' },
    { text: question.source ?? '', key: 'source' },
    ...question.choices.map((text, index) => ({
      text,
      key: index === question.correctIndex ? 'answer' : 'wrong',
    })),
    ...question.choiceNotes.map(note => ({ text: note ?? '', key: 'wrong' })),
  ]);

/** Each match of a pattern in a drawing, with its first group and its line. */
export const findIn = (
  { svg, file }: Figure,
  pattern: RegExp,
): { found: string; place: Place }[] =>
  [...svg.matchAll(pattern)].map(match => ({
    found: match[1],
    place: { file, line: svg.slice(0, match.index).split('\n').length },
  }));
