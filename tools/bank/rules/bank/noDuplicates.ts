import { plainText } from '../../../../src/domain/markup';
import type { Problem } from '../../model';
import { isCalculation } from '../../source/skillSchema';
import type { Rule } from '../rule';

const NEARLY = 0.8;
const FILLERS = /\b(an?|the|of|in|is|are|its?|that|what|which|each|every)\b/g;

/** Words and signs with numbers masked. Repeats are numbered, so they count. */
function tokensOf(text: string): Set<string> {
  const seen = new Map<string, number>();
  const masked = plainText(text)
    .toLowerCase()
    .replace(FILLERS, '')
    .replace(/−?\d(?:[\d,]*\d)?(?:\.\d+)?/g, '#');
  return new Set(
    (masked.match(/\p{L}+|[^\s\p{L}.,?:;]/gu) ?? []).map(token => {
      seen.set(token, (seen.get(token) ?? 0) + 1);
      return token + seen.get(token);
    }),
  );
}

function likeness(a: Set<string>, b: Set<string>): number {
  const shared = [...a].filter(token => b.has(token)).length;
  return shared / (a.size + b.size - shared);
}

function profileOf(problem: Problem) {
  const { source, variants } = problem;
  const { stem, choices, correctIndex, imageAlt } = variants[0].question;
  // A calculation's key masks to little more than a unit, so its method counts too.
  const method = isCalculation(source)
    ? Object.values(source.work)
        .map(step =>
          step.split('|')[0].replace(/\b[A-Za-z]\w*\b(?!\()|\s/g, ''),
        )
        .join(';')
    : '';
  return {
    problem,
    stem: tokensOf(`${stem} ${imageAlt ?? ''}`),
    key: tokensOf(choices[correctIndex]),
    method,
  };
}

type Profile = ReturnType<typeof profileOf>;

function areAlike(a: Profile, b: Profile): boolean {
  const needed = a.method === b.method ? NEARLY : 1;
  return likeness(a.key, b.key) >= NEARLY && likeness(a.stem, b.stem) >= needed;
}

export const noDuplicates: Rule<Problem[]> = {
  name: 'no-duplicates',
  check(problems, report) {
    const profiles = problems
      .filter(({ variants }) => variants.length > 0)
      .map(profileOf);
    const uses = new Map<string, number>();
    profiles.forEach(({ stem }) =>
      stem.forEach(token => uses.set(token, (uses.get(token) ?? 0) + 1)),
    );

    // Stems this alike must share one of their rarest tokens, so only those are indexed.
    const earlier = new Map<string, Profile[]>();
    for (const profile of profiles) {
      const rarest = [...profile.stem]
        .sort(
          (a, b) =>
            Number(uses.get(a)) - Number(uses.get(b)) || (a < b ? -1 : 1),
        )
        .slice(
          0,
          profile.stem.size - Math.floor(profile.stem.size * NEARLY) + 1,
        );
      const twin = rarest
        .flatMap(token => earlier.get(token) ?? [])
        .find(other => areAlike(profile, other));
      if (twin) {
        report(
          profile.problem.at('stem'),
          `${profile.problem.id} asks what ${twin.problem.id} asks. Drop it, or make it need another fact, unknown or method.`,
        );
      }
      rarest.forEach(token =>
        earlier.set(token, [...(earlier.get(token) ?? []), profile]),
      );
    }
  },
};
