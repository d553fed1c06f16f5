import { questionIdOf } from '../../../src/domain/bank';
import { shuffle } from '../../../src/domain/random';
import { fill } from '../calc/fill';
import { evaluate, parseFormula } from '../calc/formula';
import type { Value } from '../calc/math';
import { parseStep, present } from '../calc/step';
import { seededBy } from '../hash';
import type { Choice, Draft } from '../model';
import {
  type Mistake,
  usableMistakes,
} from '../rules/formula/distinctMistakes';
import { type CaseContext, workCase } from './workCase';

/** One case of a calculation as a question. */
export function draftCalculation(
  topicId: string,
  context: CaseContext,
): Draft | undefined {
  const { source, number, functions, at, faults } = context;
  const scope = workCase(context);
  const key = scope?.get('answer');
  if (!scope || !key) return undefined;

  const inCase = `Case ${number}: `;
  const answerStep = parseStep(source.work.answer);
  const mistakes = Object.entries(source.wrong).map(([text, note]) =>
    faults.attempt(
      at('wrong', text),
      (): Mistake => {
        const formula = parseFormula(text);
        return {
          value: present(evaluate(formula, scope, functions), {
            ...answerStep,
            formula,
          }),
          note,
        };
      },
      inCase,
    ),
  );
  if (!mistakes.every(mistake => mistake !== undefined)) return undefined;
  const usable = faults.attempt(
    at('wrong'),
    () => usableMistakes(key, mistakes, Boolean(source.close)),
    inCase,
  );
  if (!usable) return undefined;

  const [commonest, ...others] = usable;
  const picked = shuffle(
    others,
    seededBy(`mistakes ${questionIdOf(topicId, Number(number))}`),
  ).slice(0, 2);
  const choiceOf = (value: Value, note: string | null): Choice => ({
    text: fill(
      source.choice ?? '{answer}',
      new Map(scope).set('answer', value),
    ),
    note: note && fill(note, scope),
    size: typeof value.numeral === 'number' ? value.numeral : undefined,
  });
  return {
    number: Number(number),
    stem: fill(source.stem, scope),
    explanation: fill(source.explain, scope),
    choices: [
      choiceOf(key, null),
      ...[commonest, ...picked].map(({ value, note }) => choiceOf(value, note)),
    ],
  };
}
