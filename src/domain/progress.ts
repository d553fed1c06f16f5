import type { Topic } from './bank';
import type { Catalog } from './catalog';
import type { Attempt, QuestionStat, Stats, TopicStats } from './records';
import { missedIn, percentOf, timesMissed } from './stats';

/** RA 7920, Section 19: a weighted average of 70%, with no paper under 50%. */
export const PASS_MARK = 70;
export const PAPER_FLOOR = 50;

export const FEWEST_FOR_STANDING = 20;
export const FEWEST_FOR_SKILL = 5;
export const TREND_LENGTH = 20;
const MOST_WEAK_SKILLS = 5;

/** Distinct questions by how their last answer went. */
export interface Tally {
  total: number;
  attempted: number;
  right: number;
  missed: number;
}

const statsIn = (topic: Topic, stats: Stats): TopicStats =>
  stats[topic.id] ?? [];

// Four screens count the same lists, and an answer replaces only one of them.
const rightCounts = new WeakMap<TopicStats, number>();

function rightIn(own: TopicStats): number {
  const count =
    rightCounts.get(own) ?? own.filter(stat => stat.lastCorrect).length;
  rightCounts.set(own, count);
  return count;
}

export function tallyOf(topics: Topic[], stats: Stats): Tally {
  let total = 0;
  let attempted = 0;
  let right = 0;
  for (const topic of topics) {
    const own = statsIn(topic, stats);
    total += topic.questionCount;
    attempted += own.length;
    right += rightIn(own);
  }
  return { total, attempted, right, missed: attempted - right };
}

/** Right answers as a percent of all answers ever given in the topic. */
export function accuracyOf(topic: Topic, stats: Stats): number | null {
  const own = statsIn(topic, stats);
  const sum = (field: 'timesCorrect' | 'timesSeen') =>
    own.reduce((total, stat) => total + stat[field], 0);
  return percentOf(sum('timesCorrect'), sum('timesSeen'));
}

/** The percent of answered questions right on the last try, once enough are answered. */
export const standingOf = ({ right, attempted }: Tally): number | null =>
  attempted < FEWEST_FOR_STANDING ? null : percentOf(right, attempted);

export type Band = 'passing' | 'belowPass' | 'belowFloor';

export const bandOf = (percent: number): Band =>
  percent >= PASS_MARK
    ? 'passing'
    : percent >= PAPER_FLOOR
      ? 'belowPass'
      : 'belowFloor';

export interface SkillStanding {
  topic: Topic;
  skill: string;
  attempted: number;
  right: number;
}

/** The skills with the lowest share right on the last try. One with no miss is not weak. */
export function weakestSkills(
  topics: Topic[],
  stats: Stats,
  catalog: Catalog,
): SkillStanding[] {
  return topics
    .flatMap(topic => {
      const skills = new Map<string | undefined, SkillStanding>(
        topic.skills.map(({ name }) => [
          name,
          { topic, skill: name, attempted: 0, right: 0 },
        ]),
      );
      for (const { questionId, lastCorrect } of statsIn(topic, stats)) {
        const standing = skills.get(catalog.skillOf(questionId));
        if (!standing) continue;
        standing.attempted++;
        standing.right += Number(lastCorrect);
      }
      return [...skills.values()];
    })
    .filter(
      ({ attempted, right }) =>
        attempted >= FEWEST_FOR_SKILL && right < attempted,
    )
    .sort(
      (a, b) =>
        a.right / a.attempted - b.right / b.attempted ||
        b.attempted - a.attempted,
    )
    .slice(0, MOST_WEAK_SKILLS);
}

export interface MissedGroup {
  topic: Topic;
  missed: QuestionStat[];
}

/** Every missed question by topic; topics and questions both come most missed first. */
export const missedByTopic = (topics: Topic[], stats: Stats): MissedGroup[] =>
  topics
    .map(topic => ({
      topic,
      missed: missedIn(stats, topic.id).sort(
        (a, b) => timesMissed(b) - timesMissed(a),
      ),
    }))
    .filter(({ missed }) => missed.length > 0)
    .sort((a, b) => b.missed.length - a.missed.length);

/** The percent scored in the latest quizzes, oldest first, from attempts listed newest first. */
export const trendOf = (attempts: Attempt[]): number[] =>
  attempts
    .slice(0, TREND_LENGTH)
    .map(({ score, total }) => percentOf(score, total) ?? 0)
    .reverse();
