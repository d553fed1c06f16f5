import type { Attempt, Quiz } from '../domain/records';
import type { AttemptPage, Repository } from '../services/storage/types';
import type { ProgressStore } from './progressStore';
import type { QuizStore } from './quizStore';

const SCREENFUL = 10;

/** Past attempts. They stay in storage and are read as screens need them. */
export interface History {
  /** Reads pages from `cursor` until `count` attempts match or none is left. */
  find(
    count: number,
    cursor?: number,
    matches?: (attempt: Attempt) => boolean,
  ): Promise<AttemptPage>;
  /** Reads `newest` afresh, so that History can open with its rows. */
  readAhead(): Promise<void>;
  /** The first attempts as last read ahead. Undefined while that is under way. */
  newest?: AttemptPage;
  open(id: string): Promise<Quiz | null>;
  /** False when the attempt could not be deleted. */
  remove(id: string): Promise<boolean>;
  clear(): void;
}

export const createHistory = (
  repository: Repository,
  progress: ProgressStore,
  quiz: QuizStore,
): History => ({
  async find(count, cursor, matches = () => true) {
    const attempts: Attempt[] = [];
    let next: number | null | undefined = cursor;
    do {
      const page: AttemptPage = await repository.listAttempts(next);
      attempts.push(...page.attempts.filter(matches));
      next = page.next;
    } while (next !== null && attempts.length < count);
    return { attempts, next };
  },

  async readAhead() {
    this.newest = undefined;
    this.newest = await this.find(SCREENFUL);
  },

  open: id => repository.getAttempt(id),

  async remove(id) {
    const [isDeleted] = await Promise.all([
      repository.deleteAttempt(id),
      progress.reload(),
    ]);
    return isDeleted;
  },

  clear() {
    quiz.discard();
    quiz.setState({ quiz: null });
    progress.setState({ stats: {}, bests: {} });
    repository.clearHistory();
  },
});
