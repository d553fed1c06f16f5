import type { Faults } from '../fault';
import type { Workspace } from '../model';

export interface Outcome {
  lines: string[];
  ok: boolean;
}

export type Command = (
  workspace: Workspace,
  words: string[],
) => Outcome | Promise<Outcome>;

/** Fails with every fault, or else does what is left and succeeds with its lines. */
export function unlessFaulty(faults: Faults, finish: () => string[]): Outcome {
  const lines = faults.lines();
  return lines.length > 0
    ? { ok: false, lines: [...lines, `${lines.length} to mend.`] }
    : { ok: true, lines: finish() };
}
