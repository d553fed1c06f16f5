import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Tag } from '../../../components/atoms/Tag';
import { Text } from '../../../components/atoms/Text';
import { RingRow } from '../../../components/molecules/RingRow';
import { Statistic } from '../../../components/molecules/Statistic';
import type { Quiz } from '../../../domain/records';
import { attemptOf, changesOf } from '../../../domain/results';
import { percentOf } from '../../../domain/stats';
import { MODE_NAMES, scoreOf } from '../../../domain/wording';
import { makeStyles } from '../../../hooks/makeStyles';
import { space } from '../../../theme';
import { formatElapsed } from '../formatElapsed';

const useStyles = makeStyles(palette => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));

export function ScoreCard({
  quiz: { session, answers },
}: {
  quiz: Quiz;
}): ReactElement {
  const styles = useStyles();
  const attempt = attemptOf(session);
  const { fixed, newlyMissed } = changesOf(answers);
  return (
    <Card>
      <RingRow
        percent={percentOf(attempt.score, attempt.total)}
        label="Correct"
      >
        <View accessible>
          <Text variant="label" color="muted">
            Score
          </Text>
          <Text variant="display" testID="score">
            {scoreOf(attempt)}
          </Text>
        </View>
        {session.isNewBest && (
          <Tag
            icon="trophy"
            label="New best!"
            color="text"
            ground="accentSoft"
          />
        )}
        <Text variant="caption" color="muted">
          {fixed + session.mistakes > 0
            ? `${fixed} fixed, ${newlyMissed} newly missed`
            : 'Nothing missed'}
        </Text>
      </RingRow>
      <View style={styles.facts}>
        <Statistic
          variant="heading"
          value={formatElapsed(session.elapsedMs)}
          label="Time used"
        />
        <Statistic
          variant="heading"
          value={MODE_NAMES[session.mode]}
          label="Mode"
        />
      </View>
    </Card>
  );
}
