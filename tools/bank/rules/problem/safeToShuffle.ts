import type { Problem } from '../../model';
import { type Rule, textsOf } from '../rule';

const ANYWHERE = [
  /\b(all|none|both|neither|any|either) of the (above|below|foregoing|preceding|(other )?(choices|options|answers))\b/i,
  /\b([Aa]nswers?|[Cc]hoices?|[Oo]ptions?) \(?[A-D]\b(?![~^′'’·-])/,
  /\b(answer|choice|option) \([a-d1-4]\)/i,
  /\b([Aa]nswer|[Cc]hoice|[Oo]ption) is \(?[A-D]\)?(\.|$)/,
  /\bthe (first|second|third|fourth|last|previous|next) (option|answer)\b/i,
  /\bthe (second|third|fourth|previous) choice\b/i,
  /\b(choices?|options?|answers?) (above|below)\b(?! \d)/i,
];

const AS_A_CHOICE = [
  /^(all|none|both|neither|any|either)( of (these|them|those))?( (is|are) (correct|true|right))?\.?$/i,
  /^(both|neither|either) \(?[A-D]\)? (and|n?or) \(?[A-D]\)?( (is|are) (correct|true|right))?\.?$/i,
];

export const safeToShuffle: Rule<Problem> = {
  name: 'safe-to-shuffle',
  check(problem, report) {
    for (const { text, key } of textsOf(problem)) {
      for (const pattern of [...ANYWHERE, ...AS_A_CHOICE]) {
        const found = pattern.exec(text)?.[0];
        if (found)
          report(
            problem.at(key),
            `"${found}" points at other choices, which are shuffled. Say the thing itself.`,
          );
      }
    }
  },
};
