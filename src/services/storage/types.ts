import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type {
  Answer,
  Attempt,
  Bests,
  BestScore,
  Bookmark,
  Quiz,
  Settings,
  Stats,
} from '../../domain/records';

export type KeyValueStore = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

export type Trouble = 'readFailed' | 'writeFailed' | 'damaged' | 'newerData';

/** Whatever could not be read is left out, down to a single topic's stats. */
export interface StoredProgress {
  stats: Stats;
  bests?: Bests;
  bookmarks?: Bookmark[];
}

export interface AttemptPage {
  /** Newest first. A page can be empty and still have a next. */
  attempts: Attempt[];
  /** The cursor for older attempts, or null at the end. */
  next: number | null;
}

export interface InstalledBank {
  version: number;
  has(questionId: string): boolean;
  opensWhole(): Promise<boolean>;
}

/**
 * The student's data. Calls take effect in the order made and never reject:
 * trouble goes to the listener, and a missed write is saved by the next one.
 */
export interface Repository {
  onTrouble(listener: (trouble: Trouble) => void): void;

  /** Undefined when they could not be read. */
  loadSettings(): Promise<Settings | undefined>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
  loadProgress(topicIds: string[]): Promise<StoredProgress>;

  saveSession(quiz: Quiz): Promise<void>;
  getPausedSession(): Promise<Quiz | null>;
  /** Saves the quiz, which already holds the answer, and the answer's stat in one write. */
  recordAnswer(quiz: Quiz, answer: Answer): Promise<void>;
  /** The same, with the best score. There is no answer when a bank update ends the quiz. */
  finishSession(quiz: Quiz, lastAnswer?: Answer): Promise<void>;
  /** Writes only a score above the stored best. */
  setBest(best: BestScore): Promise<void>;

  /** Takes the state that the student saw it change to, so a late save cannot flip it. */
  toggleBookmark(bookmark: Bookmark, isOn: boolean): Promise<void>;
  clearBookmarks(): Promise<void>;

  listAttempts(cursor?: number): Promise<AttemptPage>;
  getAttempt(id: string): Promise<Quiz | null>;
  /** Recounts stats from the remaining answers. False if they could not be read. */
  deleteAttempt(id: string): Promise<boolean>;
  clearHistory(): Promise<void>;

  /** Purges the records of removed questions, if this bank is the newest yet and opens whole. */
  adoptBank(bank: InstalledBank): Promise<void>;
}
