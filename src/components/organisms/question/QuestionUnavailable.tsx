import type { ReactElement } from 'react';
import { Button } from '../../atoms/Button';
import { Notice } from '../../molecules/Notice';

export function QuestionUnavailable({
  onRetry,
}: {
  onRetry(): void;
}): ReactElement {
  return (
    <Notice icon="alert" message="This question could not be opened.">
      <Button label="Retry" onPress={onRetry} />
    </Notice>
  );
}
