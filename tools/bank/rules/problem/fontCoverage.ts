import { type Font, openSync } from 'fontkit';
import { BANK_FONT_FILE, INTERFACE_FONT_FILE } from '../../figures/font';
import type { Problem } from '../../model';
import { type Rule, textsOf } from '../rule';

const charactersOf = (file: string) =>
  new Set((openSync(file) as Font).characterSet);
const inBankFont = charactersOf(BANK_FONT_FILE);
const inInterfaceFont = charactersOf(INTERFACE_FONT_FILE);

export const missingGlyphs = (text: string, drawable = inBankFont): string[] =>
  (text.match(/[^ -~\n]/gu) ?? []).filter(
    character => !drawable.has(character.codePointAt(0) as number),
  );

export const fontCoverage: Rule<Problem> = {
  name: 'font-coverage',
  check(problem, report) {
    for (const character of missingGlyphs(problem.skill, inInterfaceFont)) {
      report(
        { ...problem.at(), line: 1 },
        `The font of skill names has no ${JSON.stringify(character)}. Spell it out.`,
      );
    }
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
