import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Heading } from '../../../components/atoms/Heading';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { useApp } from '../../../context/AppContext';
import type { ExamId } from '../../../domain/bank';
import { TREND_LENGTH, trendOf } from '../../../domain/progress';
import { ScoreChart } from './ScoreChart';

export function RecentScores({ examId }: { examId: ExamId }): ReactElement {
  const { history } = useApp();
  const [percents, setPercents] = useState<number[]>();
  useFocusEffect(
    useCallback(() => {
      history
        .find(TREND_LENGTH, undefined, attempt => attempt.examId === examId)
        .then(({ attempts }) => setPercents(trendOf(attempts)));
    }, [history, examId]),
  );

  return (
    <Card>
      <Stack gap="xs">
        <Heading
          title="Recent quizzes"
          remark={percents?.length ? `Latest ${percents.at(-1)}%` : undefined}
        />
        {percents?.length === 0 && (
          <Text variant="caption" color="muted">
            Finish a quiz to start the chart of your last {TREND_LENGTH} scores.
          </Text>
        )}
        {percents && percents.length > 0 && <ScoreChart percents={percents} />}
      </Stack>
    </Card>
  );
}
