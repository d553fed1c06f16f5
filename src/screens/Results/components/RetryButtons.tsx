import type { ReactElement } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Stack } from '../../../components/atoms/Stack';
import { useApp } from '../../../context/AppContext';
import type { Quiz, QuizRequest } from '../../../domain/records';
import { newNumbersRequest, retryMissedRequest } from '../../../domain/results';

export function RetryButtons({
  quiz,
  onStart,
}: {
  quiz: Quiz;
  onStart(request: QuizRequest): void;
}): ReactElement {
  const missed = retryMissedRequest(quiz);
  const newNumbers = newNumbersRequest(quiz.answers, useApp().bank.catalog);
  return (
    <Stack gap="sm">
      {newNumbers && (
        <Button
          kind="outlined"
          label="Same problems, new numbers"
          onPress={() => onStart(newNumbers)}
        />
      )}
      <Button
        kind="outlined"
        label="Retry missed only"
        disabled={!missed}
        onPress={() => missed && onStart(missed)}
      />
      <Button
        kind="outlined"
        label="Retry same settings"
        onPress={() => onStart(quiz.session)}
      />
    </Stack>
  );
}
