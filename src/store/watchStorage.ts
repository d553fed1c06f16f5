import type { Repository } from '../services/storage/types';
import type { ShellStore } from './shellStore';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Tells the student of storage trouble, and reads again what could not be read. */
export function watchStorage(
  repository: Repository,
  shell: ShellStore,
  reload: () => Promise<unknown>,
): void {
  let failures = 0;
  let isRetryDue = false;

  async function retry(): Promise<void> {
    isRetryDue = false;
    await reload();
    if (isRetryDue) return;
    failures = 0;
    shell.setState({ hasUnreadData: false });
  }

  repository.onTrouble(trouble => {
    switch (trouble) {
      case 'newerData':
        return shell.setState({ hasNewerData: true });
      case 'writeFailed':
        return shell.showToast('Could not save. Check your free space.');
      case 'damaged':
        return shell.showToast(
          'Some saved data was damaged. The rest is safe.',
        );
      case 'readFailed':
        if (isRetryDue) return;
        if (failures === 0)
          shell.showToast('Could not read some saved data. Trying again soon.');
        shell.setState({ hasUnreadData: true });
        isRetryDue = true;
        setTimeout(
          retry,
          Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS),
        );
    }
  });
}
