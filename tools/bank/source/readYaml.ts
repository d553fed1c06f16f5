import {
  type Document,
  isMap,
  isNode,
  isScalar,
  LineCounter,
  parseDocument,
} from 'yaml';
import type { z } from 'zod';
import type { Faults } from '../fault';
import type { Locate } from '../model';
import { readText } from './readText';

export interface YamlFile {
  document: Document;
  data: unknown;
  at: Locate;
}

/** Where the deepest existing key of the path starts. */
function offsetOf(document: Document, keys: (string | number)[]): number {
  if (keys.length === 0) return 0;
  const parent = document.getIn(keys.slice(0, -1), true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && key.value === keys.at(-1))
        ?.key
    : document.getIn(keys, true);
  return isNode(node) && node.range
    ? node.range[0]
    : offsetOf(document, keys.slice(0, -1));
}

/** Parses with the failsafe schema, so `0.70` and `0110` stay as typed. */
export function readYaml(file: string, faults: Faults): YamlFile | undefined {
  const text = faults.attempt({ file, line: 1 }, () => readText(file));
  if (text === undefined) return undefined;

  const lineCounter = new LineCounter();
  const document = parseDocument(text, {
    schema: 'failsafe',
    lineCounter,
    prettyErrors: false,
    stringKeys: true,
  });
  const placeOf = (offset: number) => ({
    file,
    line: lineCounter.linePos(offset).line,
  });
  const refuse = (offset: number, message: string) =>
    faults.add(
      placeOf(offset),
      'shape',
      `${message}. Check the indentation, and quote text that holds a colon or starts with a symbol.`,
    );

  document.errors.forEach(error => refuse(error.pos[0], error.message));
  if (document.errors.length > 0) return undefined;
  try {
    return {
      document,
      data: document.toJS(),
      at: (...keys) => placeOf(offsetOf(document, keys)),
    };
  } catch (error) {
    refuse(0, (error as Error).message);
    return undefined;
  }
}

/** The data as the schema types it, or undefined with a fault for each flaw. */
export function conform<T>(
  schema: z.ZodType<T>,
  data: unknown,
  at: Locate,
  faults: Faults,
): T | undefined {
  const result = schema.safeParse(data);
  for (const issue of result.error?.issues ?? []) {
    const keys = issue.path as (string | number)[];
    const { message } = issue.code === 'invalid_key' ? issue.issues[0] : issue;
    faults.add(
      at(...keys),
      'shape',
      `${keys.join('.') || 'This entry'}: ${message}. See docs/writing-questions.md.`,
    );
  }
  return result.data;
}
