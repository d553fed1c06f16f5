import { createStore, type StoreApi } from 'zustand';
import { topicIdOf } from '../domain/bank';
import { bestOf, withBest } from '../domain/bests';
import { withBookmark } from '../domain/bookmarks';
import type { Answer, Bests, Bookmark, Quiz, Stats } from '../domain/records';
import { withAnswer } from '../domain/stats';
import type { Bank } from '../services/bank/Bank';
import type { Services } from '../services/types';
import { readSettled } from './readSettled';

/** Holds nothing of questions that the bank lacks. */
export interface Progress {
  stats: Stats;
  bests: Bests;
  bookmarks: Bookmark[];
}

export interface ProgressStore extends StoreApi<Progress> {
  reload(): Promise<void>;
  /** Saves a quiz, and counts the answer that it has just gained. */
  record(quiz: Quiz, answer?: Answer): void;
  setBookmark(questionId: string, isOn: boolean): void;
  clearBookmarks(): void;
}

export function createProgressStore(
  { repository, clock }: Services,
  bank: Bank,
): ProgressStore {
  const store = createStore<Progress>(() => ({
    stats: {},
    bests: {},
    bookmarks: [],
  }));

  async function read(): Promise<Progress> {
    const { topics, has } = bank.catalog;
    const stored = await repository.loadProgress(topics.map(topic => topic.id));
    const held = store.getState();
    const isInBank = ({ questionId }: { questionId: string }) =>
      has(questionId);
    const stats = Object.entries(stored.stats).map(([topicId, own = []]) => [
      topicId,
      own.filter(isInBank),
    ]);
    return {
      stats: { ...held.stats, ...Object.fromEntries(stats) },
      bests: stored.bests ?? held.bests,
      bookmarks: stored.bookmarks?.filter(isInBank) ?? held.bookmarks,
    };
  }

  return {
    ...store,
    reload: () => readSettled(store, read),

    record(quiz, answer) {
      if (answer) {
        const topicId = topicIdOf(answer.questionId);
        store.setState(({ stats }) => ({
          stats: {
            ...stats,
            [topicId]: withAnswer(stats[topicId] ?? [], answer),
          },
        }));
      }
      if (quiz.session.status === 'finished') {
        store.setState(({ bests }) => ({
          bests: withBest(bests, bestOf(quiz.session)),
        }));
        repository.finishSession(quiz, answer);
      } else if (answer) {
        repository.recordAnswer(quiz, answer);
      } else {
        repository.saveSession(quiz);
      }
    },

    setBookmark(questionId, isOn) {
      const bookmark = { questionId, createdAt: clock.now() };
      store.setState(({ bookmarks }) => ({
        bookmarks: withBookmark(bookmarks, bookmark, isOn),
      }));
      repository.toggleBookmark(bookmark, isOn);
    },

    clearBookmarks() {
      store.setState({ bookmarks: [] });
      repository.clearBookmarks();
    },
  };
}
