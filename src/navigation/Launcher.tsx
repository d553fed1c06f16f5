import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { CrashBoundary } from '../components/organisms/CrashBoundary';
import { useApp } from '../context/AppContext';
import { RecoveryScreen } from '../screens/Recovery';
import { ScreenStack } from './ScreenStack';

const afterCrash = (recover: () => void) => (
  <RecoveryScreen cause="crash" onRecover={recover} />
);

/** Opens the app behind the splash, then shows the screens or what went wrong. */
export function Launcher(): ReactElement | null {
  const { device, launch, shell } = useApp();
  const stage = useStore(shell, state => state.launch);

  useEffect(() => {
    if (stage === 'opening') launch();
    else device.hideSplash();
  }, [device, launch, stage]);

  if (stage === 'opening') return null;
  if (stage === 'bankFailed')
    return <RecoveryScreen cause="bank" onRecover={launch} />;
  return (
    <CrashBoundary fallback={afterCrash}>
      <ScreenStack />
    </CrashBoundary>
  );
}
