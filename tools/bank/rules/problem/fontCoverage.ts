import { type Font, openSync } from 'fontkit';
import { BANK_FONT_FILE } from '../../figures/font';
import type { Problem } from '../../model';
import { type Rule, textsOf } from '../rule';

const drawable = new Set((openSync(BANK_FONT_FILE) as Font).characterSet);

export const missingGlyphs = (text: string): string[] =>
  (text.match(/[^ -~\n]/gu) ?? []).filter(
    character => !drawable.has(character.codePointAt(0) as number),
  );

export const fontCoverage: Rule<Problem> = {
  name: 'font-coverage',
  check(problem, report) {
    for (const { text, key } of textsOf(problem)) {
      for (const character of missingGlyphs(text)) {
        report(
          problem.at(key),
          `The bundled font has no ${JSON.stringify(character)}. Use another character.`,
        );
      }
    }
  },
};
