import type { Random } from '../domain/random';
import type { BankSource } from './bank/types';
import type { Clock } from './clock';
import type { Device } from './device/types';
import type { Repository } from './storage/types';

/** Everything outside the app, as an entry point hands it in. */
export interface Services {
  bankSource: BankSource;
  repository: Repository;
  device: Device;
  clock: Clock;
  random: Random;
}
