import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_SETTINGS, type Settings } from '../domain/records';
import type { Repository } from '../services/storage/types';
import { readSettled } from './readSettled';

export interface SettingsStore extends StoreApi<Settings> {
  reload(): Promise<void>;
  change(changes: Partial<Settings>): void;
}

export function createSettingsStore(repository: Repository): SettingsStore {
  const store = createStore(() => DEFAULT_SETTINGS);
  return {
    ...store,
    reload: () =>
      readSettled(store, async () => (await repository.loadSettings()) ?? {}),
    change(changes) {
      store.setState(changes);
      repository.saveSettings(changes);
    },
  };
}
