import type { BankIndex, Skill } from '../../../src/domain/bank';
import type { CompiledBank } from '../compile/compileBank';
import type { Problem } from '../model';

const skillsOf = (problems: Problem[]): Skill[] =>
  [...new Set(problems.map(problem => problem.skill))].map(name => ({
    name,
    problems: problems
      .filter(({ skill }) => skill === name)
      .map(({ variants }) => variants.map(variant => variant.number)),
  }));

/** All that the app needs for stats and draws, without any question text. */
export function indexOf({ outline, topics }: CompiledBank): BankIndex {
  const listed = outline.exams.flatMap(exam =>
    exam.papers.flatMap(paper =>
      Object.entries(paper.topics).map(([id, name]) => ({
        id,
        examId: exam.id,
        paperId: paper.id,
        name,
      })),
    ),
  );
  return {
    version: outline.version,
    exams: outline.exams.map((exam, sortOrder) => ({
      ...exam,
      sortOrder,
      papers: exam.papers.map(({ id, name, weight }) => ({ id, name, weight })),
    })),
    topics: listed.map((topic, sortOrder) => {
      const problems = topics.find(({ id }) => id === topic.id)?.problems ?? [];
      return {
        ...topic,
        questionCount: problems.flatMap(({ variants }) => variants).length,
        sortOrder,
        skills: skillsOf(problems),
      };
    }),
  };
}
