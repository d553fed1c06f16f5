import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { SkillRow } from '../../../components/molecules/SkillRow';
import { useApp } from '../../../context/AppContext';
import { quickQuiz } from '../../../domain/draw';
import type { Answer, QuizRequest } from '../../../domain/records';
import { costlySkills } from '../../../domain/results';

const SHOWN_AT_FIRST = 3;

export function CostlySkills({
  answers,
  onStart,
}: {
  answers: Answer[];
  onStart(request: QuizRequest): void;
}): ReactElement | null {
  const skills = costlySkills(answers, useApp().bank.catalog);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (skills.length === 0) return null;
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="label" color="muted" role="heading" aria-level={2}>
          Skills that cost marks
        </Text>
        {skills.slice(0, limit).map(({ topicId, skill, asked, lost }) => (
          <SkillRow
            key={topicId + skill}
            skill={skill}
            caption={`Lost ${lost} of ${asked}`}
            onQuiz={() => onStart(quickQuiz({ kind: 'skill', topicId, skill }))}
          />
        ))}
        {skills.length > limit && (
          <Button
            kind="outlined"
            label={`Show ${skills.length - limit} more`}
            onPress={() => setLimit(skills.length)}
          />
        )}
      </Stack>
    </Card>
  );
}
