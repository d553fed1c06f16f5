import { type BankIndex, type Question, topicIdOf } from '../../domain/bank';
import { type Catalog, createCatalog } from '../../domain/catalog';
import type { BankSource, FigureAsset } from './types';

/** The read-only bank. Opening reads its index; a topic's text loads when first asked for. */
export class Bank {
  /** Empty until the bank is open. */
  catalog: Catalog = createCatalog({ version: 0, exams: [], topics: [] });
  private readonly questions = new Map<string, Question>();

  constructor(private readonly source: BankSource) {}

  async open(): Promise<void> {
    this.catalog = createCatalog(
      (await this.source.index()).default as BankIndex,
    );
  }

  /** The question, if its topic is loaded. */
  peek(questionId: string): Question | undefined {
    return this.questions.get(questionId);
  }

  async load(questionId: string): Promise<Question> {
    if (!this.questions.has(questionId)) {
      for (const question of await this.readTopic(topicIdOf(questionId)))
        this.questions.set(question.id, question);
    }
    const question = this.peek(questionId);
    if (!question) throw new Error(`${questionId} is not in the bank.`);
    return question;
  }

  figure(imageAsset: string): FigureAsset | undefined {
    return this.source.figures[imageAsset];
  }

  /** Whether every topic loads, with as many questions as the index lists. */
  async opensWhole(): Promise<boolean> {
    for (const { id } of this.catalog.topics) {
      const questions = await this.readTopic(id).catch(() => []);
      if (questions.length !== this.catalog.idsOf(id).length) return false;
    }
    return this.catalog.topics.length > 0;
  }

  private async readTopic(topicId: string): Promise<Question[]> {
    return (await this.source.topics[topicId]()).default as Question[];
  }
}
