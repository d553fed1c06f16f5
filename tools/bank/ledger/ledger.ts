import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Document, isMap, visit } from 'yaml';
import { z } from 'zod';
import type { Faults } from '../fault';
import type { CompiledTopic, Problem } from '../model';
import { conform, readYaml } from '../source/readYaml';

export const LEDGER_FILE = 'ledger.yml';

const entrySchema = z.strictObject({
  /** `solved`: the blind answer agreed. `passed`: the reading then found no fault. */
  state: z.enum(['solved', 'disputed', 'passed']),
  /** The problem as it was when it reached that state. */
  fingerprint: z.string(),
  /** Whether the first blind answer that it ever got agreed with its key. */
  first: z.enum(['agreed', 'differed']),
  /** The ids of its questions that have passed at any time. */
  ids: z.array(z.coerce.number()),
  /** What the check last found, kept after the mend. */
  caught: z.string().optional(),
});

const ledgerSchema = z.strictObject({
  retired: z.array(z.coerce.number()),
  problems: z.record(z.string(), entrySchema),
});

export type Entry = z.infer<typeof entrySchema>;
export type Ledger = z.infer<typeof ledgerSchema>;

export const ledgerFileOf = (topic: CompiledTopic): string =>
  path.join(topic.dir, LEDGER_FILE);

export function readLedger(topic: CompiledTopic, faults: Faults): Ledger {
  const file = ledgerFileOf(topic);
  const yaml = existsSync(file) ? readYaml(file, faults) : undefined;
  return (
    (yaml && conform(ledgerSchema, yaml.data, yaml.at, faults)) ?? {
      retired: [],
      problems: {},
    }
  );
}

/** One line a problem, in id order, so that a diff shows what was checked. */
export function writeLedger(
  topic: CompiledTopic,
  { retired, problems }: Ledger,
): void {
  const sorted = Object.entries(problems).sort(([a], [b]) => (a < b ? -1 : 1));
  const document = new Document({
    retired,
    problems: Object.fromEntries(sorted),
  });
  document.commentBefore =
    ' Written by `npm run bank`. See "The blind check" in docs/writing-questions.md.';
  visit(document, {
    Collection(_, node) {
      node.flow = !isMap(node) || node.has('state');
    },
  });
  writeFileSync(ledgerFileOf(topic), document.toString({ lineWidth: 0 }));
}

/** Any change to a problem sends it back to the start of the check. */
export function stateOf(
  problem: Problem,
  ledger: Ledger,
): Entry['state'] | 'unchecked' {
  const entry: Entry | undefined = ledger.problems[problem.id];
  return entry?.fingerprint === problem.fingerprint ? entry.state : 'unchecked';
}
