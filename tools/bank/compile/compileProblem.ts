import { questionIdOf } from '../../../src/domain/bank';
import { shuffle } from '../../../src/domain/random';
import type { Functions } from '../calc/functions';
import type { Faults } from '../fault';
import { assetNameOf } from '../figures/readFigure';
import { hash, seededBy } from '../hash';
import type { Draft, Figure, Problem, Variant } from '../model';
import type { SourceEntry } from '../source/readSkill';
import { isCalculation, numbersOf } from '../source/skillSchema';
import { draftCalculation } from './draftCalculation';
import { draftWritten } from './draftWritten';
import { tidy } from './tidy';

export interface TopicContext {
  topicId: string;
  bankVersion: number;
  figures: Figure[];
  functions: Functions;
  faults: Faults;
}

/** A problem with a question for each of its cases that could be worked. */
export function compileProblem(
  { skill, source, at }: SourceEntry,
  { topicId, bankVersion, figures, functions, faults }: TopicContext,
): Problem {
  const problemId = questionIdOf(topicId, numbersOf(source)[0]);
  const figure = figures.find(({ name }) => name === source.figure);
  const drafts = isCalculation(source)
    ? Object.keys(source.cases).flatMap(
        number =>
          draftCalculation(topicId, {
            source,
            number,
            functions,
            at,
            faults,
          }) ?? [],
      )
    : [draftWritten(source)];

  const variantOf = (draft: Draft): Variant => {
    const id = questionIdOf(topicId, draft.number);
    const choices = shuffle(draft.choices, seededBy(`order ${id}`));
    const sizes = choices.flatMap(choice => choice.size ?? []);
    return {
      number: draft.number,
      sizes: sizes.length === choices.length ? sizes : null,
      question: {
        id,
        topicId,
        problemId,
        skill,
        stem: tidy(draft.stem),
        choices: choices.map(choice => tidy(choice.text)),
        correctIndex: choices.indexOf(draft.choices[0]),
        choiceNotes: choices.map(({ note }) => note && tidy(note)),
        explanation: tidy(draft.explanation),
        source: source.source ?? null,
        imageAsset: figure ? assetNameOf(topicId, figure) : null,
        imageAlt: figure?.alt ?? null,
        bankVersion,
      },
    };
  };

  const variants = drafts.map(variantOf);
  return {
    id: problemId,
    skill,
    source,
    variants,
    fingerprint: fingerprintOf(variants, figure),
    at,
  };
}

/** Covers all that a student sees, so a changed Code table also shows. Spacing is left out. */
function fingerprintOf(variants: Variant[], figure?: Figure): string {
  const seen = variants.map(({ question: q }) => [
    q.id,
    q.stem,
    q.choices,
    q.correctIndex,
    q.choiceNotes,
    q.explanation,
    q.source,
  ]);
  return hash(
    [JSON.stringify(seen), figure?.svg].map(text =>
      text?.replace(/\s+/g, ' ').trim(),
    ),
  );
}
