import { version } from '../package.json';
import type { Device } from '../src/services/device/types';
import { askInPage } from './PageDialog';

const RIGHT = new URL('../assets/sounds/answer_right.wav', import.meta.url);
const WRONG = new URL('../assets/sounds/answer_wrong.wav', import.meta.url);

const clips: Record<string, HTMLAudioElement> = {};
let wakeLock: Promise<WakeLockSentinel | null> | undefined;

/** A phone sounds and vibrates on another thread, so these too keep out of the tap's frame. */
const afterTheFrame = (work: () => void) => setTimeout(work);

/** Stands in for the phone. A browser may refuse sound or a wake lock, which does no harm. */
export const browserDevice: Device = {
  appVersion: () => version,
  vibrate: isCorrect =>
    afterTheFrame(() => navigator.vibrate?.(isCorrect ? 20 : [40, 60, 40])),
  playSound: isCorrect =>
    afterTheFrame(() => {
      const { href } = isCorrect ? RIGHT : WRONG;
      const clip = (clips[href] ??= new Audio(href));
      clip.currentTime = 0;
      clip.play().catch(() => {});
    }),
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
