import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { bandColor } from '../../../components/bandColor';
import { Captioned } from '../../../components/molecules/Captioned';
import { Coverage } from '../../../components/molecules/Coverage';
import { ListRow } from '../../../components/molecules/ListRow';
import type { Topic } from '../../../domain/bank';
import { accuracyOf, tallyOf } from '../../../domain/progress';
import type { BestScore, Stats } from '../../../domain/records';
import { formatPercent, questionCount } from '../../../domain/wording';

interface TopicRowProps {
  topic: Topic;
  stats: Stats;
  best: BestScore | undefined;
  onPress(): void;
}

const styles = StyleSheet.create({ accuracy: { alignItems: 'flex-end' } });

export function TopicRow({
  topic,
  stats,
  best,
  onPress,
}: TopicRowProps): ReactElement {
  const accuracy = accuracyOf(topic, stats);
  return (
    <ListRow
      testID={`topic-${topic.id}`}
      stripe={bandColor(accuracy)}
      onPress={onPress}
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
}
