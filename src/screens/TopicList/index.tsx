import type { ReactElement } from 'react';
import { Heading } from '../../components/atoms/Heading';
import { Stack } from '../../components/atoms/Stack';
import { Text } from '../../components/atoms/Text';
import { Coverage } from '../../components/molecules/Coverage';
import { LinkCard } from '../../components/molecules/LinkCard';
import { ScrollScreen } from '../../components/templates/ScrollScreen';
import { useApp } from '../../context/AppContext';
import { tallyOf } from '../../domain/progress';
import { formatCount } from '../../domain/wording';
import { useGradualCount } from '../../hooks/useGradualCount';
import { useProgress } from '../../hooks/useScreenStore';
import type { ScreenProps } from '../routes';
import { TopicRow } from './components/TopicRow';
import { styles } from './styles';

const ROWS_IN_VIEW = 4;

export function TopicListScreen({
  navigation,
  route,
}: ScreenProps<'TopicList'>): ReactElement {
  const { examId } = route.params;
  const { catalog } = useApp().bank;
  const stats = useProgress(progress => progress.stats);
  const bests = useProgress(progress => progress.bests);
  const tally = tallyOf(catalog.topicsOf(examId), stats);

  const rows = catalog.papersOf(examId).flatMap(({ paper, topics }, index) => [
    <Stack key={paper.id} style={index > 0 && styles.laterPaper}>
      <Heading title={paper.name} remark={`${paper.weight}% of the exam`} />
    </Stack>,
    ...topics.map(topic => (
      <TopicRow
        key={topic.id}
        topic={topic}
        ownStats={stats[topic.id]}
        best={bests[topic.id]}
      />
    )),
  ]);
  const drawn = useGradualCount(rows.length, ROWS_IN_VIEW, ROWS_IN_VIEW);

  return (
    <ScrollScreen
      title={catalog.exam(examId).name}
      subtitle="Pick a topic"
      onBack={navigation.goBack}
    >
      <LinkCard
        icon="chart"
        title="Your progress"
        caption="Standing, weak skills and misses"
        onPress={() => navigation.navigate('Progress', { examId })}
      >
        <Coverage
          tally={tally}
          caption={`${formatCount(tally.attempted)} of ${formatCount(tally.total)} attempted`}
        />
      </LinkCard>
      {tally.attempted > 0 && (
        <Text variant="caption" color="muted">
          Accuracy counts all your answers, old and new.
        </Text>
      )}
      <Stack gap="sm">{rows.slice(0, drawn)}</Stack>
    </ScrollScreen>
  );
}
