import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Refusal } from '../fault';

const MICRO_SIGN = '\u00b5';
const GREEK_MU = '\u03bc';

/** Reads a content file so that every way of saving it gives the same text. */
export function readText(file: string): string {
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true })
      .decode(bytes)
      .normalize('NFC') // Also turns the ohm sign into a Greek omega.
      .replaceAll(MICRO_SIGN, GREEK_MU)
      .replaceAll('\u00a0', ' ')
      .replace(/[ \t]*(\r\n?|\n)/g, '\n');
  } catch {
    throw new Refusal('encoding', 'This is not UTF-8 text. Save it as UTF-8.');
  }
}

/** The files of a folder, in name order, without hidden ones. */
export const filesIn = (dir: string): string[] =>
  (existsSync(dir) ? readdirSync(dir, { withFileTypes: true }) : [])
    .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
    .map(entry => path.join(dir, entry.name))
    .sort();
