import type { ReactElement } from 'react';
import { Button } from '../../../components/atoms/Button';
import { BookmarkButton } from '../../../components/organisms/BookmarkButton';
import { useApp } from '../../../context/AppContext';
import { useLeaving } from '../hooks/useLeaving';

interface ControlsProps {
  questionId: string;
  isAnswered: boolean;
  isFinished: boolean;
}

/** The footer. It holds the guard on leaving, which redraws its holder as the quiz opens and closes. */
export function Controls({
  questionId,
  isAnswered,
  isFinished,
}: ControlsProps): ReactElement {
  const { quiz } = useApp();
  const leave = useLeaving();
  return (
    <>
      <Button
        kind="outlined"
        label="Pause"
        aria-label="Pause / Quit"
        disabled={isFinished}
        onPress={leave}
      />
      <BookmarkButton questionId={questionId} />
      <Button
        wide
        label="Next"
        disabled={!isAnswered}
        onPress={isFinished ? leave : quiz.next}
      />
    </>
  );
}
