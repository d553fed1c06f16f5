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

/** The cases of a problem share one of these. */
export interface Problem {
  skill: string;
  numbers: number[];
}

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
  problemOf(questionId: string): Problem | undefined;
  skillOf(questionId: string): string | undefined;
  /** A topic's question ids, or those of one of its skills. */
  idsOf(topicId: string, skill?: string): string[];
  /** Every case of the question's problem, itself included. */
  casesOf(questionId: string): string[];
}

function problemsByNumber(skills: Skill[]): Map<number, Problem> {
  const found = new Map<number, Problem>();
  skills.forEach(({ name, problems }) =>
    problems.forEach(numbers => {
      const problem = { skill: name, numbers };
      numbers.forEach(number => found.set(number, problem));
    }),
  );
  return found;
}

export function createCatalog(index: BankIndex): Catalog {
  const topics = index.topics.filter(topic => topic.questionCount > 0);
  const topicsById = new Map(topics.map(topic => [topic.id, topic]));
  const examsById = Object.fromEntries(
    index.exams.map(exam => [exam.id, exam]),
  );
  const problemsByTopic = new Map<string, Map<number, Problem>>();

  const topicsOf = (examId: ExamId) =>
    topics.filter(topic => topic.examId === examId);

  function problemsIn(topicId: string): Map<number, Problem> {
    let problems = problemsByTopic.get(topicId);
    if (!problems) {
      problems = problemsByNumber(topicsById.get(topicId)?.skills ?? []);
      problemsByTopic.set(topicId, problems);
    }
    return problems;
  }

  const problemOf = (questionId: string) =>
    problemsIn(topicIdOf(questionId)).get(numberOf(questionId));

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
    has: questionId => problemOf(questionId) !== undefined,
    problemOf,
    skillOf: questionId => problemOf(questionId)?.skill,
    idsOf(topicId, skill) {
      const problems = problemsIn(topicId);
      return [...problems.keys()]
        .filter(
          number =>
            skill === undefined || problems.get(number)?.skill === skill,
        )
        .map(number => questionIdOf(topicId, number));
    },
    casesOf: questionId =>
      problemOf(questionId)?.numbers.map(number =>
        questionIdOf(topicIdOf(questionId), number),
      ) ?? [],
  };
}
