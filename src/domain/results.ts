import { topicIdOf } from './bank';
import type { Catalog } from './catalog';
import { distinct } from './collections';
import { otherCasesOf, quickQuiz } from './draw';
import { answeredCount } from './quiz';
import type {
  Answer,
  Attempt,
  Quiz,
  QuizRequest,
  QuizSession,
} from './records';

export function attemptOf(session: QuizSession): Attempt {
  const { id, examId, topicId, mode, score, source } = session;
  return {
    id,
    examId,
    topicId,
    mode,
    score,
    sourceKind: source.kind,
    skill: source.kind === 'skill' ? source.skill : null,
    total: answeredCount(session),
    finishedAt: session.finishedAt ?? session.startedAt,
  };
}

export const missesOf = (answers: Answer[]): Answer[] =>
  answers.filter(answer => !answer.isCorrect);

const missedIdsOf = (answers: Answer[]): string[] =>
  distinct(missesOf(answers).map(answer => answer.questionId));

/** How the quiz changed the list of missed questions. A repeated question counts once. */
export function changesOf(answers: Answer[]): {
  fixed: number;
  newlyMissed: number;
} {
  const spans = new Map<string, { before: boolean; after: boolean }>();
  for (const { questionId, wasMissed, isCorrect } of answers) {
    spans.set(questionId, {
      before: spans.get(questionId)?.before ?? wasMissed,
      after: !isCorrect,
    });
  }
  const changed = [...spans.values()].filter(
    ({ before, after }) => before !== after,
  );
  const newlyMissed = changed.filter(({ after }) => after).length;
  return { fixed: changed.length - newlyMissed, newlyMissed };
}

export interface SkillCost {
  topicId: string;
  skill: string;
  asked: number;
  lost: number;
}

/** The skills that cost marks, dearest first. */
export function costlySkills(answers: Answer[], catalog: Catalog): SkillCost[] {
  const costs = new Map<string, SkillCost>();
  for (const { questionId, isCorrect } of answers) {
    const topicId = topicIdOf(questionId);
    const skill = catalog.skillOf(questionId);
    if (!skill) continue;
    const { asked = 0, lost = 0 } = costs.get(topicId + skill) ?? {};
    costs.set(topicId + skill, {
      topicId,
      skill,
      asked: asked + 1,
      lost: lost + Number(!isCorrect),
    });
  }
  return [...costs.values()]
    .filter(({ lost }) => lost > 0)
    .sort((a, b) => b.lost - a.lost || a.asked - b.asked);
}

/** The attempt's misses again, or null when it had none. */
export function retryMissedRequest({
  session,
  answers,
}: Quiz): QuizRequest | null {
  const questionIds = missedIdsOf(answers);
  if (questionIds.length === 0) return null;
  return {
    ...quickQuiz({ kind: 'retryMissed', questionIds }),
    mode: session.mode === 'vitali3' ? 'normal' : session.mode,
    secondsPerQuestion: session.secondsPerQuestion,
  };
}

/** Other cases of the missed calculations, or null when there are none. */
export function newNumbersRequest(
  answers: Answer[],
  catalog: Catalog,
): QuizRequest | null {
  const questionIds = missedIdsOf(answers);
  return otherCasesOf(questionIds, catalog).length > 0
    ? quickQuiz({ kind: 'newNumbers', questionIds })
    : null;
}
