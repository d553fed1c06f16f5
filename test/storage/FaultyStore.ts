import { decodeQuiz } from '../../src/services/storage/format/quizFormat';

const ROW_LIMIT = 2 * 1024 * 1024;
const BATCH_LIMIT = 999;

/** A key-value store with Android's limits, which fails on demand. */
export class FaultyStore {
  /** Whether reading this key fails. */
  isUnreadable = () => false;
  isFull = false;
  /** Called after each write, which is each moment at which a kill leaves something different. */
  onWrite = () => {};

  constructor(rows = {}) {
    this.rows = { ...rows };
  }

  async getMany(keys) {
    if (keys.length > BATCH_LIMIT) throw new Error('too many SQL variables');
    if (
      keys.some(
        key => this.isUnreadable(key) || this.rows[key]?.length > ROW_LIMIT,
      )
    )
      throw new Error('cannot read row');
    return Object.fromEntries(keys.map(key => [key, this.rows[key] ?? null]));
  }

  async setMany(entries) {
    if (Object.keys(entries).length > BATCH_LIMIT)
      throw new Error('too many SQL variables');
    if (
      this.isFull ||
      Object.values(entries).some(text => text.length > ROW_LIMIT)
    )
      throw new Error('cannot write row');
    Object.assign(this.rows, entries);
    this.onWrite(entries);
  }

  async removeMany(keys) {
    if (keys.length > BATCH_LIMIT) throw new Error('too many SQL variables');
    keys.forEach(key => delete this.rows[key]);
    this.onWrite({});
  }

  async getAllKeys() {
    return Object.keys(this.rows).sort();
  }

  /** The quizzes that count, oldest first, read straight from the rows. */
  quizzes() {
    const pattern = new RegExp(
      `^history/${JSON.parse(this.rows.head).era}/quiz/[^/]+$`,
    );
    return Object.entries(this.rows)
      .filter(([key, text]) => pattern.test(key) && text.startsWith('{'))
      .map(([, text]) => decodeQuiz(JSON.parse(text)))
      .sort((a, b) => a.sequence - b.sequence);
  }
}
