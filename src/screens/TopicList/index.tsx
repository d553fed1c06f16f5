import type { ReactElement } from 'react';
import { Text } from '../../components/atoms/Text';
import { Coverage } from '../../components/molecules/Coverage';
import { LinkCard } from '../../components/molecules/LinkCard';
import { ListScreen } from '../../components/templates/ListScreen';
import { useApp } from '../../context/AppContext';
import type { Paper, Topic } from '../../domain/bank';
import { tallyOf } from '../../domain/progress';
import { formatCount } from '../../domain/wording';
import { useProgress } from '../../hooks/useScreenStore';
import type { ScreenProps } from '../routes';
import { PaperHeading } from './components/PaperHeading';
import { TopicRow } from './components/TopicRow';

export function TopicListScreen({
  navigation,
  route,
}: ScreenProps<'TopicList'>): ReactElement {
  const { examId } = route.params;
  const { catalog } = useApp().bank;
  const stats = useProgress(progress => progress.stats);
  const bests = useProgress(progress => progress.bests);
  const tally = tallyOf(catalog.topicsOf(examId), stats);
  const items = catalog
    .papersOf(examId)
    .flatMap<Paper | Topic>(({ paper, topics }) => [paper, ...topics]);

  return (
    <ListScreen
      title={catalog.exam(examId).name}
      subtitle="Pick a topic"
      onBack={navigation.goBack}
      items={items}
      keyOf={item => item.id}
      firstRows={5}
      renderItem={(item, index) =>
        'weight' in item ? (
          <PaperHeading
            title={item.name}
            remark={`${item.weight}% of the exam`}
            isFirst={index === 0}
          />
        ) : (
          <TopicRow
            topic={item}
            stats={stats}
            best={bests[item.id]}
            onPress={() =>
              navigation.navigate('QuizSetup', { topicId: item.id })
            }
          />
        )
      }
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
    </ListScreen>
  );
}
