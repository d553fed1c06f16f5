import { chunksOf } from '../../domain/collections';
import type { KeyValueStore, Trouble } from './types';

/** One stored value: where it is, and how it reads and writes. */
export interface Doc<T> {
  key: string;
  /** What it reads as when absent or damaged. */
  empty: T;
  /** Throws on a wrong shape. */
  decode(json: unknown): T;
  encode?(value: T): unknown;
}

export class UnreadableError extends Error {}

/** A set and a remove share no transaction, so a removal is first written as this. */
const TOMBSTONE = '"removed"';
/** Below SQLite's 999. */
const BATCH_SIZE = 500;
/** Few enough to decode without holding up the screen. */
const SCAN_SIZE = 10;

/**
 * Typed values over a key-value store. A change waits until its value has been
 * read, so nothing unread is written over, and is kept until a write succeeds.
 * Callers take turns: no two calls may be under way at once.
 */
export class DocumentStore {
  private readonly values = new Map<string, unknown>();
  private readonly unsaved = new Map<string, () => string>();
  private deferred: { doc: Doc<unknown>; apply: () => void }[] = [];
  private isFailingToWrite = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly now: () => string,
    private readonly report: (trouble: Trouble, key?: string) => void,
  ) {}

  /** Reads values into memory. Those that cannot be read stay unknown. */
  async load(docs: Doc<unknown>[]): Promise<void> {
    for (const batch of chunksOf(docs, BATCH_SIZE)) {
      (await this.read(batch)).forEach((value, key) =>
        this.values.set(key, value),
      );
    }
  }

  /** The value in memory, or undefined while it is unknown. */
  peek<T>(doc: Doc<T>): T | undefined {
    return this.values.get(doc.key) as T | undefined;
  }

  async get<T>(doc: Doc<T>): Promise<T> {
    await this.load([doc]);
    if (!this.values.has(doc.key)) throw new UnreadableError(doc.key);
    return this.peek(doc) as T;
  }

  /** Visits many values in order, a batch at a time, without keeping them. */
  async scan<T>(
    docs: Doc<T>[],
    visit: (values: T[]) => unknown,
  ): Promise<void> {
    for (const batch of chunksOf(docs, SCAN_SIZE)) {
      const found = await this.read(batch);
      if (batch.some(({ key }) => !found.has(key))) throw new UnreadableError();
      await visit(batch.map(({ key }) => found.get(key) as T));
    }
  }

  /** Every key, saved or about to be. */
  async keys(): Promise<string[]> {
    try {
      return [
        ...new Set([
          ...(await this.store.getAllKeys()),
          ...this.unsaved.keys(),
        ]),
      ];
    } catch {
      this.report('readFailed');
      throw new UnreadableError();
    }
  }

  /** Sets a value that is new, or that has just been read. */
  put<T>(doc: Doc<T>, value: T): void {
    this.values.set(doc.key, value);
    this.unsaved.set(doc.key, () =>
      JSON.stringify(doc.encode ? doc.encode(value) : value),
    );
  }

  edit<T>(doc: Doc<T>, change: (value: T) => T): void {
    if (!this.values.has(doc.key)) {
      this.deferred.push({ doc, apply: () => this.edit(doc, change) });
      return;
    }
    const changed = change(this.peek(doc) as T);
    if (changed !== this.peek(doc)) this.put(doc, changed);
  }

  remove(doc: Doc<unknown>): void {
    this.values.set(doc.key, doc.empty);
    this.unsaved.set(doc.key, () => TOMBSTONE);
  }

  /** Drops all that is held in memory for these keys, saved or not. */
  forget(matches: (key: string) => boolean): void {
    this.deferred = this.deferred.filter(({ doc }) => !matches(doc.key));
    for (const held of [this.values, this.unsaved]) {
      [...held.keys()].filter(matches).forEach(key => held.delete(key));
    }
  }

  /** Applies the edits whose values can now be read, and returns the keys that still wait. */
  async catchUp(): Promise<string[]> {
    await this.load([
      ...new Map(this.deferred.map(({ doc }) => [doc.key, doc])).values(),
    ]);
    this.deferred.splice(0).forEach(({ apply }) => apply());
    return this.deferred.map(({ doc }) => doc.key);
  }

  /** Saves every unsaved value in one transaction, and says whether all is saved. */
  async flush(): Promise<boolean> {
    if (this.unsaved.size === 0) return true;
    const entries = [...this.unsaved].map(([key, text]) => [key, text()]);
    try {
      await this.store.setMany(Object.fromEntries(entries));
    } catch {
      if (!this.isFailingToWrite) this.report('writeFailed');
      this.isFailingToWrite = true;
      return false;
    }
    this.isFailingToWrite = false;
    this.unsaved.clear();
    await this.erase(
      entries.filter(([, text]) => text === TOMBSTONE).map(([key]) => key),
    );
    return true;
  }

  /** Frees the space of keys that no longer count. Failing to loses nothing. */
  async erase(keys: string[]): Promise<boolean> {
    try {
      for (const batch of chunksOf(keys, BATCH_SIZE))
        await this.store.removeMany(batch);
      return true;
    } catch {
      return false;
    }
  }

  private async read(docs: Doc<unknown>[]): Promise<Map<string, unknown>> {
    const texts = await this.fetch(
      docs.map(({ key }) => key).filter(key => !this.values.has(key)),
    );
    const found = new Map<string, unknown>();
    for (const doc of docs) {
      if (this.values.has(doc.key)) found.set(doc.key, this.peek(doc));
      else if (doc.key in texts)
        found.set(doc.key, this.decode(doc, texts[doc.key]));
    }
    return found;
  }

  /** One bad row fails its whole batch, so a failed batch is tried key by key. */
  private async fetch(keys: string[]): Promise<Record<string, string | null>> {
    try {
      return keys.length > 0 ? await this.store.getMany(keys) : {};
    } catch {
      if (keys.length > 1)
        return Object.assign(
          {},
          ...(await Promise.all(keys.map(key => this.fetch([key])))),
        );
      this.report('readFailed');
      return {};
    }
  }

  private decode(doc: Doc<unknown>, text: string | null): unknown {
    if (text === null || text === TOMBSTONE) return doc.empty;
    try {
      return doc.decode(JSON.parse(text));
    } catch {
      this.unsaved.set(`${doc.key}/damaged/${this.now()}`, () => text);
      this.remove(doc);
      this.report('damaged', doc.key);
      return doc.empty;
    }
  }
}
