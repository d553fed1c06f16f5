import {
  type BankIndex,
  type Exam,
  type ExamId,
  numberOf,
  type Paper,
  questionIdOf,
  type Skill,
  type Topic,
  topicIdOf,
} from './bank';

/** What is known of the bank without loading any question's text. */
export interface Catalog {
  version: number;
  exams: Exam[];
  /** Only the topics that have questions. */
  topics: Topic[];
  exam(examId: ExamId): Exam;
  topic(topicId: string): Topic | undefined;
  topicsOf(examId: ExamId): Topic[];
  /** An exam's board papers that have any topic. */
  papersOf(examId: ExamId): { paper: Paper; topics: Topic[] }[];
  has(questionId: string): boolean;
  skillOf(questionId: string): string | undefined;
  /** A topic's question ids, or those of one of its skills. */
  idsOf(topicId: string, skill?: string): string[];
  /** Every case of the question's problem, itself included. */
  casesOf(questionId: string): string[];
}

export function createCatalog(index: BankIndex): Catalog {
  const topics = index.topics.filter(topic => topic.questionCount > 0);
  const topicsById = new Map(topics.map(topic => [topic.id, topic]));
  const examsById = Object.fromEntries(
    index.exams.map(exam => [exam.id, exam]),
  );
  const skillsByNumber = new Map<string, Map<number, Skill>>();

  const topicsOf = (examId: ExamId) =>
    topics.filter(topic => topic.examId === examId);

  function findSkill(questionId: string): Skill | undefined {
    const topicId = topicIdOf(questionId);
    let skills = skillsByNumber.get(topicId);
    if (!skills) {
      skills = new Map();
      for (const skill of topicsById.get(topicId)?.skills ?? []) {
        for (const problem of skill.problems) {
          for (const number of problem) skills.set(number, skill);
        }
      }
      skillsByNumber.set(topicId, skills);
    }
    return skills.get(numberOf(questionId));
  }

  return {
    version: index.version,
    exams: index.exams,
    topics,
    exam: examId => examsById[examId],
    topic: topicId => topicsById.get(topicId),
    topicsOf,
    papersOf: examId =>
      examsById[examId].papers
        .map(paper => ({
          paper,
          topics: topicsOf(examId).filter(
            ({ paperId }) => paperId === paper.id,
          ),
        }))
        .filter(group => group.topics.length > 0),
    has: questionId => findSkill(questionId) !== undefined,
    skillOf: questionId => findSkill(questionId)?.name,
    idsOf: (topicId, skill) =>
      (topicsById.get(topicId)?.skills ?? [])
        .filter(({ name }) => skill === undefined || name === skill)
        .flatMap(({ problems }) => problems.flat())
        .map(number => questionIdOf(topicId, number)),
    casesOf(questionId) {
      const own = numberOf(questionId);
      const numbers =
        findSkill(questionId)?.problems.find(problem =>
          problem.includes(own),
        ) ?? [];
      return numbers.map(number => questionIdOf(topicIdOf(questionId), number));
    },
  };
}
