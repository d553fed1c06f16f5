import type { ReactElement } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { ScrollScreen } from '../../components/templates/ScrollScreen';

const CAUSES = {
  bank: {
    message:
      'The question bank could not be opened. Your history and bookmarks are safe.',
    action: 'Retry',
  },
  crash: {
    message:
      'Something went wrong on that screen. Your answers are kept, and you can continue an unfinished quiz from Home.',
    action: 'Go to Home',
  },
};

/** Takes the place of the whole stack when the app cannot go on. */
export function RecoveryScreen({
  cause,
  onRecover,
}: {
  cause: keyof typeof CAUSES;
  onRecover(): void;
}): ReactElement {
  const { message, action } = CAUSES[cause];
  return (
    <ScrollScreen
      title="Ohmstretch"
      footer={<Button wide label={action} onPress={onRecover} />}
    >
      <Notice icon="alert" message={message} />
    </ScrollScreen>
  );
}
