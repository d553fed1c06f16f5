import type { Problem, Variant } from '../model';

function printVariant(
  { number, question }: Variant,
  seen: Set<string>,
): string {
  // The cases of a problem share most of their prose, which is read once.
  const isNew = (text: string) => !seen.has(text) && seen.add(text);
  const choices = question.choices.flatMap((choice, index) => {
    const note = question.choiceNotes[index];
    return note ? [`  ✗ ${choice}${isNew(note) ? `: ${note}` : ''}`] : [];
  });
  const steps = [
    ...(question.explanation ?? '').split('\n'),
    ...(question.source ? [`Source: ${question.source}`] : []),
  ];
  return [
    `[${number}] ${question.stem}`,
    `  ✓ ${question.choices[question.correctIndex]}`,
    ...choices,
    ...steps.filter(isNew).map(step => `  > ${step}`),
  ].join('\n');
}

/** Every case of a problem with its key, notes and steps. */
export function printProblem({ id, skill, source, variants }: Problem): string {
  const seen = new Set<string>();
  const figure = source.figure
    ? [`Figure ${source.figure}: ${variants[0]?.question.imageAlt}`]
    : [];
  return [
    `## ${id} (${skill})`,
    ...figure,
    ...variants.map(variant => printVariant(variant, seen)),
    '',
  ].join('\n');
}
