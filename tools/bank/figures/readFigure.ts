import path from 'node:path';
import { Refusal } from '../fault';
import type { Figure } from '../model';
import { readText } from '../source/readText';

const ENTITIES: Record<string, string> = {
  lt: '<',
  gt: '>',
  amp: '&',
  quot: '"',
  apos: "'",
};

export function readFigure(file: string): Figure {
  const svg = readText(file);
  const box = /<svg[^>]*\sviewBox="0 0 (\d+) (\d+)"/.exec(svg);
  if (!box)
    throw new Refusal(
      'figure-shape',
      'Give the <svg> a viewBox such as "0 0 320 160".',
    );
  const description = /<desc>(.*?)<\/desc>/s.exec(svg)?.[1] ?? '';
  return {
    name: path.basename(file, '.svg'),
    file,
    svg,
    alt: description
      .replace(/&(\w+);/g, (whole, name) => ENTITIES[name] ?? whole)
      .replace(/\s+/g, ' ')
      .trim(),
    width: Number(box[1]),
    height: Number(box[2]),
  };
}

/** Lower case with underscores, as Android resource names must be. */
export const assetNameOf = (topicId: string, figure: Figure): string =>
  `${`${topicId}_${figure.name}`.toLowerCase().replace(/\W/g, '_')}.png`;
