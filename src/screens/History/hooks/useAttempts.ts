import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useApp } from '../../../context/AppContext';
import type { Attempt } from '../../../domain/records';
import { useConfirm } from '../../../hooks/useConfirm';

const BATCH = 30;

const DELETE = {
  title: 'Delete this attempt?',
  message: 'Its answers will no longer count in your statistics.',
  action: 'Delete',
};

interface Attempts {
  attempts: Attempt[];
  isEmpty: boolean;
  loadMore(): void;
  /** Asks first. The row goes at once, and comes back only if the deletion fails. */
  remove(id: string): Promise<void>;
}

export function useAttempts(): Attempts {
  const { history, shell } = useApp();
  const confirm = useConfirm();
  const [wanted, setWanted] = useState(BATCH);
  const [found, setFound] = useState(history.newest);
  const [deleted, setDeleted] = useState<string[]>([]);

  useFocusEffect(
    useCallback(() => {
      history.find(wanted).then(setFound);
    }, [history, wanted]),
  );

  const remove = useCallback(
    async (id: string) => {
      if (!(await confirm(DELETE))) return;
      setDeleted(ids => [...ids, id]);
      if (await history.remove(id)) return;
      setDeleted(ids => ids.filter(other => other !== id));
      shell.showToast('The attempt could not be deleted. Try again.');
    },
    [confirm, history, shell],
  );

  const attempts =
    found?.attempts.filter(({ id }) => !deleted.includes(id)) ?? [];
  return {
    attempts,
    isEmpty: found?.next === null && attempts.length === 0,
    loadMore() {
      if (found && found.next !== null)
        setWanted(found.attempts.length + BATCH);
    },
    remove,
  };
}
