import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { bandColor } from '../../../components/bandColor';
import { Captioned } from '../../../components/molecules/Captioned';
import { Coverage } from '../../../components/molecules/Coverage';
import { ListRow } from '../../../components/molecules/ListRow';
import type { Topic } from '../../../domain/bank';
import { accuracyOf, tallyOf } from '../../../domain/progress';
import type { BestScore, TopicStats } from '../../../domain/records';
import { formatPercent, questionCount } from '../../../domain/wording';

interface TopicRowProps {
  topic: Topic;
  ownStats: TopicStats | undefined;
  best: BestScore | undefined;
}

const styles = StyleSheet.create({ accuracy: { alignItems: 'flex-end' } });

export const TopicRow = memo(function TopicSummary({
  topic,
  ownStats,
  best,
}: TopicRowProps): ReactElement {
  const navigation = useNavigation();
  const stats = { [topic.id]: ownStats };
  const accuracy = accuracyOf(topic, stats);
  return (
    <ListRow
      testID={`topic-${topic.id}`}
      stripe={bandColor(accuracy)}
      onPress={() => navigation.navigate('QuizSetup', { topicId: topic.id })}
    >
      <Row spread>
        <Captioned
          title={topic.name}
          caption={questionCount(topic.questionCount)}
        />
        <View style={styles.accuracy}>
          <Text variant="title">{formatPercent(accuracy)}</Text>
          <Text variant="caption" color="muted">
            accuracy
          </Text>
        </View>
      </Row>
      <Coverage
        tally={tallyOf([topic], stats)}
        caption={`Vitali-3 best: ${best?.vitali3Best ?? 'none yet'}`}
      />
    </ListRow>
  );
});
