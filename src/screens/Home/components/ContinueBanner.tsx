import type { ReactElement } from 'react';
import { LinkCard } from '../../../components/molecules/LinkCard';
import { MODE_NAMES, positionOf, subjectOf } from '../../../components/wording';
import { useApp } from '../../../context/AppContext';
import type { QuizSession } from '../../../domain/records';
import { attemptOf } from '../../../domain/results';

export function ContinueBanner({
  session,
  onPress,
}: {
  session: QuizSession;
  onPress(): void;
}): ReactElement {
  const subject = subjectOf(attemptOf(session), useApp().bank.catalog);
  return (
    <LinkCard
      highlighted
      icon="play"
      title="Continue quiz"
      caption={`${subject}\n${MODE_NAMES[session.mode]} · ${positionOf(session)}`}
      onPress={onPress}
    />
  );
}
