import type { ReactElement } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Heading } from '../../../components/atoms/Heading';
import { useApp } from '../../../context/AppContext';
import { useConfirm } from '../../../hooks/useConfirm';

export function ClearData(): ReactElement {
  const { history, progress, shell } = useApp();
  const confirm = useConfirm();
  const actions = [
    {
      label: 'Clear history and statistics',
      message:
        'This removes every attempt, the paused quiz, your statistics and your best scores. It cannot be undone.',
      done: 'History and statistics cleared.',
      clear: history.clear,
    },
    {
      label: 'Clear bookmarks',
      message: 'This removes every bookmark. It cannot be undone.',
      done: 'Bookmarks cleared.',
      clear: progress.clearBookmarks,
    },
  ];

  async function run({
    label,
    message,
    done,
    clear,
  }: (typeof actions)[number]): Promise<void> {
    if (!(await confirm({ title: `${label}?`, message, action: 'Clear' })))
      return;
    clear();
    shell.showToast(done);
  }

  return (
    <Card>
      <Heading title="Your data" />
      {actions.map(action => (
        <Button
          key={action.label}
          kind="danger"
          label={action.label}
          onPress={() => run(action)}
        />
      ))}
    </Card>
  );
}
