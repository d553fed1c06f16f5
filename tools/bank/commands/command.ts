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

/** Prints the lines, then fails with every fault if there is any. */
export function withFaults(lines: string[], faults: Faults): Outcome {
  const found = faults.lines();
  return found.length > 0
    ? { ok: false, lines: [...lines, ...found, `${found.length} to mend.`] }
    : { ok: true, lines };
}

/** Does what is left only if nothing is at fault. */
export const unlessFaulty = (faults: Faults, finish: () => string[]): Outcome =>
  withFaults(faults.list.length > 0 ? [] : finish(), faults);
