import type { CompiledBank } from '../compile/compileBank';
import { guessByLength, guessByRank, type Guessing } from '../guessing';
import { type Entry, readLedger } from '../ledger/ledger';
import type { Problem } from '../model';
import { isCalculation } from '../source/skillSchema';

const HEADINGS = [
  'Topic',
  'Questions',
  'Problems',
  'Calculations',
  'Multi-step',
  'With figure',
  'Key by length, % shortest to longest',
  'Key by rank, % smallest to largest',
  'First blind answer agreed',
  'Mended after the check',
];

const spread = ({ problems, scores }: Guessing): string =>
  problems ? `${scores.map(Math.round).join(' / ')} of ${problems}` : '—';

/** A line that only restates a value in another unit is no step. */
const isWorking = (line: string): boolean => !/^\w+\s*(\||$)/.test(line);

function rowOf(
  name: string,
  problems: Problem[],
  entries: Entry[],
): (string | number)[] {
  const calculations = problems
    .map(({ source }) => source)
    .filter(isCalculation);
  return [
    name,
    problems.flatMap(({ variants }) => variants).length,
    problems.length,
    calculations.length,
    calculations.filter(
      ({ work }) => Object.values(work).filter(isWorking).length > 1,
    ).length,
    problems.filter(({ source }) => source.figure).length,
    spread(guessByLength(problems)),
    spread(guessByRank(problems)),
    `${entries.filter(({ first }) => first === 'agreed').length} of ${entries.length}`,
    entries.filter(({ state, caught }) => caught && state === 'passed').length,
  ];
}

/** A Markdown table with a row for each topic, and a total for each exam that has several. */
export function reportOf({ outline, topics, faults }: CompiledBank): string {
  const rows = outline.exams.flatMap(exam => {
    const own = topics
      .filter(({ id }) => id.startsWith(exam.id))
      .map(topic => ({
        ...topic,
        entries: Object.values(readLedger(topic, faults).problems),
      }));
    const total = rowOf(
      `**${exam.id}**`,
      own.flatMap(({ problems }) => problems),
      own.flatMap(({ entries }) => entries),
    );
    return [
      ...own.map(({ id, problems, entries }) => rowOf(id, problems, entries)),
      ...(own.length > 1 ? [total] : []),
    ];
  });
  return [HEADINGS, HEADINGS.map(() => '---'), ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}
