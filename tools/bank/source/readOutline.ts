import path from 'node:path';
import { z } from 'zod';
import { EXAM_IDS } from '../../../src/domain/bank';
import type { Faults } from '../fault';
import { conform, readYaml } from './readYaml';

const count = z.coerce.number().int().positive();
const topics = z.record(
  z.string().regex(/^[A-Z]{2}-[A-Z]{3}$/, 'a topic id looks like EE-CIR'),
  z.string(),
);
const paper = z.strictObject({
  id: z.string(),
  name: z.string(),
  weight: count,
  topics,
});
const exam = z.strictObject({
  id: z.enum(EXAM_IDS),
  name: z.string(),
  papers: z.array(paper),
});
const outlineSchema = z.strictObject({ version: count, exams: z.array(exam) });

/** The bank's version, and its exams, papers and topics in order. */
export type Outline = z.infer<typeof outlineSchema>;

export function readOutline(
  contentDir: string,
  faults: Faults,
): Outline | undefined {
  const yaml = readYaml(path.join(contentDir, 'bank.yaml'), faults);
  return yaml && conform(outlineSchema, yaml.data, yaml.at, faults);
}

export const topicIdsOf = (outline: Outline): string[] =>
  outline.exams.flatMap(({ papers }) =>
    papers.flatMap(each => Object.keys(each.topics)),
  );
