import { useCallback } from 'react';
import { useApp } from '../context/AppContext';
import type { Device } from '../services/device/types';

/** Shows a dialog. A double tap neither opens it twice nor falls through it. */
export function useAsk(): Device['ask'] {
  const { device, shell } = useApp();
  return useCallback(
    dialog => {
      shell.shieldTaps();
      return device.ask(dialog).finally(shell.shieldTaps);
    },
    [device, shell],
  );
}

interface Warning {
  title: string;
  message: string;
  action: string;
}

/** Asks before something that cannot be undone. */
export function useConfirm(): (warning: Warning) => Promise<boolean> {
  const ask = useAsk();
  return useCallback(
    async ({ action, ...text }) =>
      action ===
      (await ask({
        ...text,
        buttons: [
          { label: 'Cancel', style: 'cancel' },
          { label: action, style: 'destructive' },
        ],
      })),
    [ask],
  );
}
