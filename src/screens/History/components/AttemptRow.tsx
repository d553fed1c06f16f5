import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { Row } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { bandColor } from '../../../components/bandColor';
import { Captioned } from '../../../components/molecules/Captioned';
import { ListRow } from '../../../components/molecules/ListRow';
import { useApp } from '../../../context/AppContext';
import type { Attempt } from '../../../domain/records';
import { percentOf } from '../../../domain/stats';
import {
  examNameOf,
  MODE_NAMES,
  scoreOf,
  subjectOf,
} from '../../../domain/wording';
import { SwipeToDelete } from './SwipeToDelete';

interface AttemptRowProps {
  attempt: Attempt;
  onDelete(id: string): Promise<void>;
}

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const AttemptRow = memo(function SwipeableAttempt({
  attempt,
  onDelete,
}: AttemptRowProps): ReactElement {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Results', { attemptId: attempt.id });
  const remove = () => onDelete(attempt.id);
  const { catalog } = useApp().bank;
  const date = format(attempt.finishedAt, 'MMM d, yyyy, h:mm a');
  return (
    <SwipeToDelete onDelete={remove}>
      {isSwiping => (
        <ListRow
          stripe={bandColor(percentOf(attempt.score, attempt.total))}
          onPress={() => isSwiping() || open()}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && remove()
          }
        >
          <Row spread>
            <Captioned
              title={subjectOf(attempt, catalog)}
              caption={`${examNameOf(attempt, catalog)} · ${MODE_NAMES[attempt.mode]}\n${date}`}
            />
            <Text variant="title">
              {attempt.mode === 'vitali3' && (
                <Text variant="caption" color="muted">
                  Score{' '}
                </Text>
              )}
              {scoreOf(attempt)}
            </Text>
          </Row>
        </ListRow>
      )}
    </SwipeToDelete>
  );
});
