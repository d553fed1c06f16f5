import { createStore, type StoreApi } from 'zustand';

const TOAST_MS = 3000;
/** Android and iOS both take two taps within this time for a double tap. */
const DOUBLE_TAP_MS = 300;

/** What surrounds the screens. */
export interface Shell {
  launch: 'opening' | 'ready' | 'bankFailed';
  hasNewerData: boolean;
  hasUnreadData: boolean;
  toast: string | null;
  isShielded: boolean;
}

export interface ShellStore extends StoreApi<Shell> {
  showToast(message: string): void;
  /** Swallows taps for a moment. Call it when another control comes under the finger. */
  shieldTaps(): void;
}

export function createShellStore(): ShellStore {
  const store = createStore<Shell>(() => ({
    launch: 'opening',
    hasNewerData: false,
    hasUnreadData: false,
    toast: null,
    isShielded: false,
  }));
  const timers: Partial<Record<keyof Shell, ReturnType<typeof setTimeout>>> =
    {};

  function setFor<Key extends keyof Shell>(
    ms: number,
    key: Key,
    value: Shell[Key],
  ): void {
    clearTimeout(timers[key]);
    store.setState({ [key]: value });
    timers[key] = setTimeout(
      () => store.setState({ [key]: store.getInitialState()[key] }),
      ms,
    );
  }

  return {
    ...store,
    showToast: message => setFor(TOAST_MS, 'toast', message),
    shieldTaps: () => setFor(DOUBLE_TAP_MS, 'isShielded', true),
  };
}
