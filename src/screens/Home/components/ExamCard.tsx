import type { ReactElement } from 'react';
import type { IconName } from '../../../components/atoms/Icon';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { Coverage } from '../../../components/molecules/Coverage';
import { LinkCard } from '../../../components/molecules/LinkCard';
import { useApp } from '../../../context/AppContext';
import type { Exam, ExamId } from '../../../domain/bank';
import { tallyOf } from '../../../domain/progress';
import { formatCount } from '../../../domain/wording';
import { useProgress } from '../../../hooks/useScreenStore';

const ICONS: Record<ExamId, IconName> = { EE: 'bolt', ME: 'wrench' };

export function ExamCard({
  exam,
  onPress,
}: {
  exam: Exam;
  onPress(): void;
}): ReactElement {
  const topics = useApp().bank.catalog.topicsOf(exam.id);
  const stats = useProgress(progress => progress.stats);
  const tally = tallyOf(topics, stats);
  return (
    <LinkCard
      testID={`exam-${exam.id}`}
      icon={ICONS[exam.id]}
      title={exam.name}
      caption={`${topics.length} ${topics.length === 1 ? 'topic' : 'topics'}`}
      onPress={onPress}
    >
      <Stack gap="sm">
        <Text variant="display">
          {formatCount(tally.total)}
          <Text color="muted"> questions</Text>
        </Text>
        <Coverage
          tally={tally}
          caption={`${formatCount(tally.attempted)} attempted`}
        />
      </Stack>
    </LinkCard>
  );
}
