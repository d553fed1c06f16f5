import path from 'node:path';
import { readText } from '../source/readText';

/** The shared `<defs>`: the drawing style, and a group for each symbol. */
export interface Symbols {
  defs: string;
  ids: string[];
}

export const idsIn = (svg: string): string[] =>
  [...svg.matchAll(/\sid="([^"]+)"/g)].map(match => match[1]);

export function readSymbols(contentDir: string): Symbols {
  const defs =
    /<defs>.*<\/defs>/s.exec(
      readText(path.join(contentDir, 'symbols.svg')),
    )?.[0] ?? '';
  return { defs, ids: idsIn(defs) };
}
