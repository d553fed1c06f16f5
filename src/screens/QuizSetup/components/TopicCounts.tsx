import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { Statistic } from '../../../components/molecules/Statistic';
import type { Tally } from '../../../domain/progress';
import { space } from '../../../theme';

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingVertical: space.sm,
  },
});

export function TopicCounts({
  tally,
  onShowMissed,
}: {
  tally: Tally;
  onShowMissed(): void;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <Statistic value={tally.total - tally.attempted} label="Unseen" />
      <Statistic value={tally.right} label="Right" />
      {tally.missed > 0 ? (
        <Touchable
          aria-label={`${tally.missed} missed. Show the list`}
          onPress={onShowMissed}
        >
          <Row gap="xs">
            <Statistic value={tally.missed} label="Missed" color="wrong" />
            <Icon name="forward" color="wrong" small />
          </Row>
        </Touchable>
      ) : (
        <Statistic value={0} label="Missed" />
      )}
    </Card>
  );
}
