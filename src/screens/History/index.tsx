import type { ReactElement } from 'react';
import { Notice } from '../../components/molecules/Notice';
import { ListScreen } from '../../components/templates/ListScreen';
import type { ScreenProps } from '../routes';
import { AttemptRow } from './components/AttemptRow';
import { useAttempts } from './hooks/useAttempts';

export function HistoryScreen({
  navigation,
}: ScreenProps<'History'>): ReactElement {
  const { attempts, isEmpty, loadMore, remove } = useAttempts();
  return (
    <ListScreen
      title="History"
      subtitle={
        attempts.length > 0 ? 'Swipe a quiz left to delete it' : undefined
      }
      onBack={navigation.goBack}
      items={attempts}
      keyOf={attempt => attempt.id}
      renderItem={attempt => <AttemptRow attempt={attempt} onDelete={remove} />}
      firstRows={6}
      onEndReached={loadMore}
    >
      {isEmpty && (
        <Notice
          icon="history"
          message="No quizzes yet. Pick a topic to start."
        />
      )}
    </ListScreen>
  );
}
