import path from 'node:path';
import { compileBank } from '../compile/compileBank';
import { figureSheet, symbolSheet } from '../figures/contactSheet';
import { readSymbols } from '../figures/symbols';
import { readLedger } from '../ledger/ledger';
import { verifyLedger } from '../ledger/verifyLedger';
import { printProblem } from '../output/printProblem';
import { reportOf } from '../output/report';
import { writeFile } from '../output/writeBank';
import { type Command, unlessFaulty } from './command';

export const check: Command = ({ contentDir }, topicIds) => {
  const bank = compileBank(contentDir, topicIds);
  const report = reportOf(bank);
  const { ok, lines } = unlessFaulty(bank.faults, () => []);
  return { ok, lines: [report, ...lines] };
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
  const { ok, lines } = unlessFaulty(faults, () => []);
  return { ok, lines: [...problems.map(printProblem), ...lines] };
};

export const sheet: Command = ({ contentDir, outDir }, [topicId]) => {
  const file = path.join(outDir, 'sheets', `${topicId ?? 'symbols'}.png`);
  if (!topicId)
    return {
      ok: true,
      lines: [writeFile(file, symbolSheet(readSymbols(contentDir)))],
    };
  const { topics, symbols, faults } = compileBank(contentDir, [topicId]);
  return unlessFaulty(faults, () => [
    writeFile(file, figureSheet(topics[0].figures, symbols)),
  ]);
};
