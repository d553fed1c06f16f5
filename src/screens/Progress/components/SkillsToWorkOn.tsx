import { type ReactElement, useMemo } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Heading } from '../../../components/atoms/Heading';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { SkillRow } from '../../../components/molecules/SkillRow';
import { useApp } from '../../../context/AppContext';
import type { ExamId } from '../../../domain/bank';
import { quickQuiz } from '../../../domain/draw';
import {
  FEWEST_FOR_SKILL,
  type SkillStanding,
  weakestSkills,
} from '../../../domain/progress';
import type { QuizRequest, Stats } from '../../../domain/records';

interface SkillsProps {
  examId: ExamId;
  stats: Stats;
  onStart(request: QuizRequest): void;
}

const captionOf = ({ right, attempted, topic }: SkillStanding): string =>
  `${right} of ${attempted} right · ${topic.name}`;

export function SkillsToWorkOn({
  examId,
  stats,
  onStart,
}: SkillsProps): ReactElement {
  const { catalog } = useApp().bank;
  const [weakest, ...others] = useMemo(
    () => weakestSkills(catalog.topicsOf(examId), stats, catalog),
    [catalog, examId, stats],
  );
  const quiz = ({ topic, skill }: SkillStanding) =>
    onStart(quickQuiz({ kind: 'skill', topicId: topic.id, skill }));

  if (!weakest) {
    return (
      <Card>
        <Stack gap="xs">
          <Heading title="Weakest skills" />
          <Text variant="caption" color="muted">
            None yet. A skill shows here once you have answered{' '}
            {FEWEST_FOR_SKILL} of its questions and missed one.
          </Text>
        </Stack>
      </Card>
    );
  }
  return (
    <>
      <Card highlighted>
        <Stack gap="xs">
          <Text variant="label" color="muted" role="heading" aria-level={2}>
            Weakest skill
          </Text>
          <Text variant="title">{weakest.skill}</Text>
          <Text variant="caption" color="muted">
            {captionOf(weakest)}
          </Text>
        </Stack>
        <Button label="Quiz this skill" onPress={() => quiz(weakest)} />
      </Card>
      {others.length > 0 && (
        <Card>
          <Text variant="label" color="muted" role="heading" aria-level={2}>
            Also weak
          </Text>
          {others.map(standing => (
            <SkillRow
              key={standing.topic.id + standing.skill}
              skill={standing.skill}
              caption={captionOf(standing)}
              onQuiz={() => quiz(standing)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
