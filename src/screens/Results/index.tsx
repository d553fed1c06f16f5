import type { ReactElement } from 'react';
import { Notice } from '../../components/molecules/Notice';
import { ScrollScreen } from '../../components/templates/ScrollScreen';
import type { ScreenProps } from '../routes';
import { AttemptResults } from './components/AttemptResults';
import { useAttempt } from './hooks/useAttempt';

export function ResultsScreen({
  navigation,
  route,
}: ScreenProps<'Results'>): ReactElement {
  const quiz = useAttempt(route.params.attemptId);
  if (quiz) return <AttemptResults quiz={quiz} navigation={navigation} />;
  return (
    <ScrollScreen title="Results" onBack={navigation.goBack}>
      {quiz === null && (
        <Notice
          icon="alert"
          message="These results could not be read. Go back and try again."
        />
      )}
    </ScrollScreen>
  );
}
