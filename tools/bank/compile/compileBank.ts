import { readdirSync } from 'node:fs';
import path from 'node:path';
import { readCodeTables } from '../calc/codeTables';
import { FUNCTIONS } from '../calc/functions';
import { Faults } from '../fault';
import { readFigure } from '../figures/readFigure';
import { readSymbols, type Symbols } from '../figures/symbols';
import { LEDGER_FILE } from '../ledger/ledger';
import type { CompiledTopic } from '../model';
import { applyRules } from '../rules';
import { type Outline, readOutline, topicIdsOf } from '../source/readOutline';
import { readSkill } from '../source/readSkill';
import { filesIn } from '../source/readText';
import { compileProblem, type TopicContext } from './compileProblem';

export interface CompiledBank {
  outline: Outline;
  symbols: Symbols;
  topics: CompiledTopic[];
  faults: Faults;
}

/** The files with this ending. Any other would be left out unnoticed, so it is a fault. */
function sourcesIn(dir: string, ending: string, faults: Faults): string[] {
  const files = filesIn(dir).filter(
    file => path.basename(file) !== LEDGER_FILE,
  );
  for (const file of files.filter(each => !each.endsWith(ending))) {
    faults.add(
      { file, line: 1 },
      'stray-file',
      `Only ${ending} files are read here. Rename or remove it.`,
    );
  }
  return files.filter(file => file.endsWith(ending));
}

function compileTopic(
  dir: string,
  context: Omit<TopicContext, 'figures'>,
): CompiledTopic {
  const { topicId, faults } = context;
  const figures = sourcesIn(path.join(dir, 'figures'), '.svg', faults).flatMap(
    file => faults.attempt({ file, line: 1 }, () => readFigure(file)) ?? [],
  );
  const problems = sourcesIn(dir, '.yaml', faults)
    .flatMap(file => readSkill(file, faults))
    .map(entry => compileProblem(entry, { ...context, figures }));
  return { id: topicId, dir, problems, figures };
}

/** Compiles and checks the named topics, or all of them, whatever state the others are in. */
export function compileBank(
  contentDir: string,
  only: string[] = [],
): CompiledBank {
  const faults = new Faults();
  const symbols = readSymbols(contentDir);
  const outline = readOutline(contentDir, faults);
  if (!outline)
    return { outline: { version: 0, exams: [] }, symbols, topics: [], faults };

  const listed = topicIdsOf(outline);
  const folders = readdirSync(contentDir, { withFileTypes: true }).filter(
    entry => entry.isDirectory(),
  );
  const wanted = only.length > 0 ? only : folders.map(folder => folder.name);
  for (const id of wanted.filter(each => !listed.includes(each))) {
    faults.add(
      { file: path.join(contentDir, 'bank.yaml'), line: 1 },
      'stray-file',
      `${id} is not a topic. List it here, or correct its name.`,
    );
  }

  const functions = { ...FUNCTIONS, ...readCodeTables(contentDir, faults) };
  const topics = listed
    .filter(id => wanted.includes(id))
    .map(topicId =>
      compileTopic(path.join(contentDir, topicId), {
        topicId,
        bankVersion: outline.version,
        functions,
        faults,
      }),
    );
  applyRules(topics, symbols, faults);
  return { outline, symbols, topics, faults };
}
