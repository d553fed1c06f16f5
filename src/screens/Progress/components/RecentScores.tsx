import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Heading } from '../../../components/atoms/Heading';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { useApp } from '../../../context/AppContext';
import type { ExamId } from '../../../domain/bank';
import { tallyOf, TREND_LENGTH, trendOf } from '../../../domain/progress';
import type { Stats } from '../../../domain/records';
import { ScoreChart } from './ScoreChart';

export function RecentScores({
  examId,
  stats,
}: {
  examId: ExamId;
  stats: Stats;
}): ReactElement {
  const { bank, history } = useApp();
  const isUntried =
    tallyOf(bank.catalog.topicsOf(examId), stats).attempted === 0;
  const [percents, setPercents] = useState<number[]>();
  useFocusEffect(
    useCallback(() => {
      // Searching for an exam that was never tried would read the whole history.
      if (isUntried) return setPercents([]);
      history
        .find(TREND_LENGTH, undefined, attempt => attempt.examId === examId)
        .then(({ attempts }) => setPercents(trendOf(attempts)));
    }, [history, examId, isUntried]),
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
