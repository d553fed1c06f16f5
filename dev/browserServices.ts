import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { BankSource } from '../src/services/bank/types';
import { systemClock } from '../src/services/clock';
import { createAsyncStorageRepository } from '../src/services/storage/asyncStorageRepository';
import { DATABASE_NAME } from '../src/services/storage/format/layout';
import type { KeyValueStore } from '../src/services/storage/types';
import type { Services } from '../src/services/types';
import { browserDevice } from './browserDevice';

/** The real storage and clock, with a stand-in for the phone. */
export const browserServices = (
  bankSource: BankSource,
  store: KeyValueStore = createAsyncStorage(DATABASE_NAME),
): Services => ({
  bankSource,
  repository: createAsyncStorageRepository(store, systemClock),
  device: browserDevice,
  clock: systemClock,
  random: Math.random,
});
