import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { BANK_FONT_FILE } from '../figures/font';
import { hash } from '../hash';
import { type Command, withFaults } from './command';

const ROOT = path.join(__dirname, '../../..');

const filesUnder = (dir: string): string[] =>
  existsSync(dir)
    ? readdirSync(dir, { recursive: true, withFileTypes: true })
        .filter(entry => entry.isFile())
        .map(entry => path.join(entry.parentPath, entry.name))
        .sort()
    : [];

/** Builds the whole bank, unless its inputs and its output are as the last build left them. */
export const build: Command = async ({ contentDir, outDir }) => {
  const bankDir = path.join(outDir, 'bank');
  const stampFile = path.join(outDir, 'bank.stamp');
  const stamp = () => {
    const folders = [
      contentDir,
      bankDir,
      path.join(ROOT, 'tools/bank'),
      path.join(ROOT, 'src/domain'),
    ];
    const files = [
      ...folders.flatMap(filesUnder),
      BANK_FONT_FILE,
      path.join(ROOT, 'package-lock.json'),
    ];
    return hash(files.map(file => [file, hash(readFileSync(file, 'base64'))]));
  };
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp()) {
    return { ok: true, lines: ['The bank is up to date.'] };
  }

  // Loaded only now, because mathjs takes longer to load than the comparison above.
  const { compileBank } = await import('../compile/compileBank');
  const { writeBank } = await import('../output/writeBank');
  const bank = compileBank(contentDir);
  if (bank.faults.list.length > 0) return withFaults([], bank.faults);

  await writeBank(bank, bankDir);
  writeFileSync(stampFile, stamp());
  const problems = bank.topics.flatMap(topic => topic.problems);
  const questions = problems.flatMap(({ variants }) => variants);
  return {
    ok: true,
    lines: [
      `Built ${questions.length} questions from ${problems.length} problems.`,
    ],
  };
};
