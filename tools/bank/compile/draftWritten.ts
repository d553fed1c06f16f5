import type { Draft } from '../model';
import type { Written } from '../source/skillSchema';

const NUMBER = /−?\d[\d,]*(?:\.\d+)?/;

/** A written problem as its one question. */
export function draftWritten(source: Written): Draft {
  const entries: [string, string | null][] = [
    [source.answer, null],
    ...Object.entries(source.wrong),
  ];
  // Choices that differ in one number alone can be guessed by rank.
  const frames = new Set(
    entries.map(([text]) => text.replace(NUMBER, '#').replace(/s$/, '')),
  );
  const sizeOf = (text: string) =>
    Number(NUMBER.exec(text)?.[0].replace('−', '-').replaceAll(',', ''));
  return {
    number: Number(source.id),
    stem: source.stem,
    explanation: source.explain,
    choices: entries.map(([text, note]) => ({
      text,
      note,
      size: frames.size === 1 ? sizeOf(text) : undefined,
    })),
  };
}
