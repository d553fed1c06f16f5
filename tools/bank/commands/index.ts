import type { Workspace } from '../model';
import type { Command, Outcome } from './command';

const USAGE = `npm run bank                       build the bank into generated/bank
npm run bank check [TOPIC…]        apply the rules and print the report
npm run bank show TOPIC [ID…]      print problems with keys, steps and notes
npm run bank sheet [TOPIC]         draw a topic's figures, or the symbols, on contact sheets
npm run bank blind TOPIC           print unchecked problems without their keys
npm run bank mark TOPIC FILE       mark blind answers: "412 B" or "412 ? reason" on each line
npm run bank read TOPIC            print the marked problems for a critical reading
npm run bank pass TOPIC FILE       pass what was read, except the flags: "412 reason" on each line
npm run bank retire TOPIC          retire the ids that have left the source
npm run bank verify [TOPIC…]       fail unless every problem has passed the blind check`;

const MODULES: (() => Promise<Record<string, Command>>)[] = [
  () => import('./build'),
  () => import('./inspect'),
  () => import('./blindCheck'),
];

export async function runCommand(
  workspace: Workspace,
  [name = 'build', ...words]: string[],
): Promise<Outcome> {
  for (const load of MODULES) {
    const commands = await load();
    if (Object.hasOwn(commands, name)) return commands[name](workspace, words);
  }
  return { ok: name === 'help', lines: [USAGE] };
}
