import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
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
  onOpen(): void;
  onDelete(): Promise<void>;
}

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function AttemptRow({
  attempt,
  onOpen,
  onDelete,
}: AttemptRowProps): ReactElement {
  const { catalog } = useApp().bank;
  const date = format(attempt.finishedAt, 'MMM d, yyyy, h:mm a');
  return (
    <SwipeToDelete onDelete={onDelete}>
      {isSwiping => (
        <ListRow
          stripe={bandColor(percentOf(attempt.score, attempt.total))}
          onPress={() => isSwiping() || onOpen()}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && onDelete()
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
}
