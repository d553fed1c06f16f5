import { DocumentStore, UnreadableError } from './DocumentStore';
import {
  FORMAT,
  formatDoc,
  type Head,
  headDoc,
  type HistoryDocs,
  historyDocs,
  isHistoryKey,
  settingsDoc,
} from './format/layout';
import { rebuild } from './rebuild';
import type { KeyValueStore, Trouble } from './types';

/** Stands between the app and data that it must leave untouched. */
const NOWHERE: KeyValueStore = {
  getMany: async keys => Object.fromEntries(keys.map(key => [key, null])),
  getAllKeys: async () => [],
  setMany: async () => {},
  removeMany: async () => {},
};

const unlessUnreadable = <T>(work: Promise<T>, fallback: T): Promise<T> =>
  work.catch(error => {
    if (error instanceof UnreadableError) return fallback;
    throw error;
  });

/** Runs reads and changes one at a time, on data whose format and head are known. */
export class Database {
  docs: DocumentStore;
  private onTrouble: (trouble: Trouble) => void = () => {};
  private hasNewerData = false;
  private turn: Promise<unknown> = Promise.resolve();
  private stopYielding = () => {};
  /** Changes made before the head could be read. */
  private readonly held: (() => void)[] = [];

  constructor(
    store: KeyValueStore,
    private readonly now: () => string,
  ) {
    this.docs = this.documentsIn(store);
  }

  get head(): Head {
    return this.docs.peek(headDoc) as Head;
  }

  get history(): HistoryDocs {
    return historyDocs(this.head.era);
  }

  /** Android can make the screens anew over the same data, so a later listener is caught up. */
  listen(listener: (trouble: Trouble) => void): void {
    this.onTrouble = listener;
    if (this.hasNewerData) listener('newerData');
  }

  updateHead(changes: Partial<Head>): void {
    this.docs.put(headDoc, { ...this.head, ...changes });
  }

  /** Makes a change that needs no read of its own, and saves it in one write. */
  change(apply: () => void): Promise<void> {
    return this.inTurn(undefined, async () => {
      this.held.push(apply);
      await this.open();
      await this.commit();
    });
  }

  /**
   * The same, but the screen draws first. Any later call ends the wait, so the
   * pause on leaving the app saves it, although Android then stops timers.
   */
  changeAfterDrawing(apply: () => void): Promise<void> {
    let start = () => {};
    const started = new Promise<void>(resolve => (start = resolve));
    const timer = setTimeout(start, 0);
    this.turn = this.turn.then(() => started);
    const saved = this.change(apply);
    this.stopYielding = () => {
      clearTimeout(timer);
      start();
    };
    return saved;
  }

  /** Runs work that reads. If it meets damage, that is repaired and the work runs again. */
  run<T>(ifUnreadable: T, work: () => Promise<T>): Promise<T> {
    return this.inTurn(ifUnreadable, async () => {
      await this.open();
      const waiting = await this.docs.catchUp();
      let result = await unlessUnreadable(work(), ifUnreadable);
      if (this.head.needsRebuild && !waiting.some(isHistoryKey)) {
        result = await unlessUnreadable(
          rebuild(this.docs, this.head).then(work),
          result,
        );
      }
      await this.commit();
      return result;
    });
  }

  /** Saves all changes so far, and says whether it could. */
  async commit(): Promise<boolean> {
    // A quiz is saved even when its stats cannot be read; they then lag behind it.
    if ((await this.docs.catchUp()).some(isHistoryKey))
      this.updateHead({ needsRebuild: true });
    return this.docs.flush();
  }

  private inTurn<T>(ifUnreadable: T, task: () => Promise<T>): Promise<T> {
    this.stopYielding();
    const result = unlessUnreadable(this.turn.then(task), ifUnreadable);
    this.turn = result.catch(() => {});
    return result;
  }

  private async open(): Promise<void> {
    if (!this.docs.peek(headDoc)) {
      if (((await this.docs.get(formatDoc)) ?? FORMAT) > FORMAT) {
        this.docs = this.documentsIn(NOWHERE);
        this.hasNewerData = true;
        this.onTrouble('newerData');
      }
      await this.docs.load([headDoc, settingsDoc]);
      if (!(await this.docs.get(headDoc))) await rebuild(this.docs, null);
      this.docs.edit(formatDoc, () => FORMAT);
    }
    this.held.splice(0).forEach(apply => apply());
  }

  private documentsIn(store: KeyValueStore): DocumentStore {
    return new DocumentStore(store, this.now, (trouble, damagedKey) => {
      // Without a head, a rebuild is already under way.
      if (damagedKey && isHistoryKey(damagedKey) && this.docs.peek(headDoc))
        this.updateHead({ needsRebuild: true });
      this.onTrouble(trouble);
    });
  }
}
