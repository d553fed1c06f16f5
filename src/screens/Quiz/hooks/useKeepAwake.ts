import { useEffect } from 'react';
import { useApp } from '../../../context/AppContext';

const IDLE_LIMIT_MS = 10 * 60 * 1000;

/** Keeps the screen on while the student works a problem, until `activity` has not changed for ten minutes. */
export function useKeepAwake(activity: unknown): void {
  const { device } = useApp();
  useEffect(() => {
    device.keepAwake(true);
    const timer = setTimeout(() => device.keepAwake(false), IDLE_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [device, activity]);
  useEffect(() => () => device.keepAwake(false), [device]);
}
