import path from 'node:path';
import { compileBank } from '../compile/compileBank';
import { symbolSheet, writeFigureSheets } from '../figures/contactSheet';
import { readSymbols } from '../figures/symbols';
import { readLedger } from '../ledger/ledger';
import { verifyLedger } from '../ledger/verifyLedger';
import { printProblem } from '../output/printProblem';
import { reportOf } from '../output/report';
import { writeFile } from '../output/writeFile';
import { type Command, unlessFaulty, withFaults } from './command';

export const check: Command = ({ contentDir }, topicIds) => {
  const bank = compileBank(contentDir, topicIds);
  return withFaults([reportOf(bank)], bank.faults);
};

export const verify: Command = ({ contentDir }, topicIds) => {
  const { topics, faults } = compileBank(contentDir, topicIds);
  topics.forEach(topic =>
    verifyLedger(topic, readLedger(topic, faults), faults),
  );
  return unlessFaulty(faults, () => [
    `All ${topics.flatMap(({ problems }) => problems).length} problems have passed the blind check.`,
  ]);
};

export const show: Command = ({ contentDir }, [topicId = '', ...numbers]) => {
  const { topics, faults } = compileBank(contentDir, [topicId]);
  const problems = topics
    .flatMap(topic => topic.problems)
    .filter(
      ({ variants }) =>
        numbers.length === 0 ||
        variants.some(({ number }) => numbers.map(Number).includes(number)),
    );
  return withFaults(problems.map(printProblem), faults);
};

export const sheet: Command = ({ contentDir, outDir }, [topicId]) => {
  const stem = path.join(outDir, 'sheets', topicId ?? 'symbols');
  if (!topicId)
    return {
      ok: true,
      lines: [writeFile(`${stem}.png`, symbolSheet(readSymbols(contentDir)))],
    };
  const { topics, symbols, faults } = compileBank(contentDir, [topicId]);
  const sound = topics
    .flatMap(({ figures }) => figures)
    .filter(({ file }) => !faults.list.some(fault => fault.file === file));
  return withFaults(writeFigureSheets(stem, sound, symbols), faults);
};
