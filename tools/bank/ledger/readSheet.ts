import { existsSync } from 'node:fs';
import { questionIdOf } from '../../../src/domain/bank';
import type { Faults, Place } from '../fault';
import type { Problem } from '../model';
import { readText } from '../source/readText';

export interface SheetLine {
  problem: Problem;
  text: string;
  place: Place;
}

/** Reads a solver's file: on each line, the number of a waiting problem and some text. */
export function readSheet(
  file: string,
  topicId: string,
  waiting: Problem[],
  faults: Faults,
): SheetLine[] {
  if (!existsSync(file)) {
    faults.add(
      { file, line: 1 },
      'sheet',
      'There is no such file. Name the file that holds your lines.',
    );
    return [];
  }
  const left = new Map(waiting.map(problem => [problem.id, problem]));
  const lines =
    faults.attempt({ file, line: 1 }, () => readText(file).split('\n')) ?? [];
  return lines.flatMap((line, index) => {
    if (!line.trim()) return [];
    const place = { file, line: index + 1 };
    const [, number, text] = /^\s*(\d+)\s+(.*\S)/.exec(line) ?? [];
    const problem = left.get(questionIdOf(topicId, Number(number)));
    if (!problem) {
      faults.add(
        place,
        'sheet',
        'Start the line with the number of a problem that waits for this step, once each, then a space and your text.',
      );
      return [];
    }
    left.delete(problem.id);
    return [{ problem, text, place }];
  });
}
