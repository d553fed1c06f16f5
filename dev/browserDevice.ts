import { version } from '../package.json';
import type { Device } from '../src/services/device/types';
import { askInPage } from './PageDialog';

const right = new Audio(
  new URL('../assets/sounds/answer_right.wav', import.meta.url).href,
);
const wrong = new Audio(
  new URL('../assets/sounds/answer_wrong.wav', import.meta.url).href,
);
let wakeLock: Promise<WakeLockSentinel | null> | undefined;

/** Stands in for the phone. A browser may refuse sound or a wake lock, which does no harm. */
export const browserDevice: Device = {
  appVersion: () => version,
  vibrate: isCorrect => navigator.vibrate?.(isCorrect ? 20 : [40, 60, 40]),
  playSound(isCorrect) {
    const clip = isCorrect ? right : wrong;
    // A phone plays on another thread, so this too keeps out of the tap's frame.
    setTimeout(() => {
      clip.currentTime = 0;
      clip.play().catch(() => {});
    });
  },
  ask: askInPage,
  keepAwake(isOn) {
    if (isOn) {
      wakeLock ??= navigator.wakeLock?.request().catch(() => null);
    } else {
      wakeLock?.then(lock => lock?.release());
      wakeLock = undefined;
    }
  },
  hideSplash: () => document.body.classList.add('launched'),
};
