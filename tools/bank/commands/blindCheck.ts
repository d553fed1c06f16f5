import path from 'node:path';
import { compileBank } from '../compile/compileBank';
import type { Faults } from '../fault';
import { writeFigureSheets } from '../figures/contactSheet';
import type { Symbols } from '../figures/symbols';
import { blindItemOf, LETTERS } from '../ledger/blindPaper';
import {
  type Entry,
  type Ledger,
  readLedger,
  stateOf,
  writeLedger,
} from '../ledger/ledger';
import { readSheet } from '../ledger/readSheet';
import { vanishedIds } from '../ledger/verifyLedger';
import type { CompiledTopic, Problem } from '../model';
import { printProblem } from '../output/printProblem';
import {
  type Command,
  type Outcome,
  unlessFaulty,
  withFaults,
} from './command';

interface Check {
  topic: CompiledTopic;
  ledger: Ledger;
  symbols: Symbols;
  faults: Faults;
  outDir: string;
  /** The solver's file, for the steps that take one. */
  file: string;
  inState(...states: ReturnType<typeof stateOf>[]): Problem[];
}

/** A step of the blind check, which runs on one topic that breaks no rule. */
const step =
  (run: (check: Check) => Outcome): Command =>
  ({ contentDir, outDir }, [topicId = '', file = '']) => {
    const { topics, symbols, faults } = compileBank(contentDir, [topicId]);
    const [topic] = topics;
    const ledger = topic && readLedger(topic, faults);
    if (faults.list.length > 0) return withFaults([], faults);
    return run({
      topic,
      ledger,
      symbols,
      faults,
      outDir,
      file,
      inState: (...states) =>
        topic.problems.filter(problem =>
          states.includes(stateOf(problem, ledger)),
        ),
    });
  };

export const blind = step(({ topic, symbols, outDir, inState }) => {
  const problems = inState('unchecked');
  const figures = topic.figures.filter(({ name }) =>
    problems.some(({ source }) => source.figure === name),
  );
  const items = problems.map(problem => {
    const { question, choices } = blindItemOf(problem);
    const figure =
      figures.findIndex(({ name }) => name === problem.source.figure) + 1;
    return [
      `[${problem.variants[0].number}] ${question.stem}`,
      ...(figure ? [`  Figure ${figure}: ${question.imageAlt}`] : []),
      ...choices.map((choice, index) => `  ${LETTERS[index]}. ${choice}`),
    ].join('\n');
  });
  // Figures go by number here, because a file name can give the answer away.
  const numbered = figures.map((figure, index) => ({
    ...figure,
    name: `Figure ${index + 1}`,
  }));
  const sheets = writeFigureSheets(
    path.join(outDir, 'sheets', `${topic.id}-blind`),
    numbered,
    symbols,
  );
  return {
    ok: true,
    lines: [
      `${problems.length} to solve.`,
      ...sheets.map(file => `Figures: ${file}`),
      ...items,
    ],
  };
});

export const mark = step(({ topic, ledger, faults, file, inState }) => {
  const answers = readSheet(file, topic.id, inState('unchecked'), faults);
  for (const { place } of answers.filter(
    ({ text }) => !/^([A-D]|\? .+)$/i.test(text),
  )) {
    faults.add(
      place,
      'sheet',
      'Answer with one letter from A to D, or with ? and what is wrong with the problem.',
    );
  }
  return unlessFaulty(faults, () => {
    const disputes = answers.flatMap(({ problem, text }) => {
      const { keyLetter } = blindItemOf(problem);
      const agreed = text.toUpperCase() === keyLetter;
      const before: Entry | undefined = ledger.problems[problem.id];
      const finding = text.startsWith('?')
        ? text.slice(2)
        : 'The blind answer differed from the key.';
      ledger.problems[problem.id] = {
        state: agreed ? 'solved' : 'disputed',
        fingerprint: problem.fingerprint,
        first: before?.first ?? (agreed ? 'agreed' : 'differed'),
        ids: before?.ids ?? [],
        caught: agreed ? before?.caught : finding,
      };
      return agreed
        ? []
        : [`${problem.id}: answered ${text}; the key is ${keyLetter}.`];
    });
    writeLedger(topic, ledger);
    return [
      ...disputes,
      `${answers.length - disputes.length} of ${answers.length} agreed. ${inState('unchecked').length} left to solve.`,
    ];
  });
});

export const read = step(({ inState }) => ({
  ok: true,
  lines: inState('solved', 'disputed').map(printProblem),
}));

export const pass = step(({ topic, ledger, faults, file, inState }) => {
  const flags = readSheet(
    file,
    topic.id,
    inState('solved', 'disputed', 'passed'),
    faults,
  );
  return unlessFaulty(faults, () => {
    flags.forEach(({ problem, text }) =>
      Object.assign(ledger.problems[problem.id], {
        state: 'disputed',
        caught: text,
      }),
    );
    const passed = inState('solved');
    for (const { id, variants } of passed) {
      const entry = ledger.problems[id];
      entry.state = 'passed';
      entry.ids = [
        ...new Set([...entry.ids, ...variants.map(({ number }) => number)]),
      ];
    }
    writeLedger(topic, ledger);
    return [
      `${passed.length} passed. ${inState('disputed').length} to mend or drop.`,
    ];
  });
});

export const retire = step(({ topic, ledger }) => {
  const ids = vanishedIds(topic, ledger);
  writeLedger(topic, {
    ...ledger,
    retired: [...new Set([...ledger.retired, ...ids])].sort((a, b) => a - b),
  });
  return {
    ok: true,
    lines: [
      `Retired ${ids.join(', ') || 'nothing'}. If any was released, raise the version in content/bank.yaml.`,
    ],
  };
});
