import type { Faults } from '../fault';
import type { Locate } from '../model';
import { checkQuotedProse } from '../rules/source/quotedProse';
import { conform, readYaml } from './readYaml';
import {
  calculationSchema,
  isCalculation,
  type ProblemSource,
  skillSchema,
  writtenSchema,
} from './skillSchema';

export interface SourceEntry {
  skill: string;
  source: ProblemSource;
  at: Locate;
}

/** The well-formed problems of a skill file. One bad problem hides no other. */
export function readSkill(file: string, faults: Faults): SourceEntry[] {
  const yaml = readYaml(file, faults);
  const parsed = yaml && conform(skillSchema, yaml.data, yaml.at, faults);
  if (!yaml || !parsed) return [];

  return parsed.problems.flatMap((data, index) => {
    const at: Locate = (...keys) => yaml.at('problems', index, ...keys);
    const schema = isCalculation(data) ? calculationSchema : writtenSchema;
    const source = conform<ProblemSource>(schema, data, at, faults);
    if (!source) return [];
    checkQuotedProse(
      yaml.document.getIn(['problems', index]),
      source,
      at,
      faults,
    );
    return [{ skill: parsed.skill, source, at }];
  });
}
