import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function writeFile(file: string, data: string | Buffer): string {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, data);
  return file;
}
