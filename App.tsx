import { type ReactElement, type ReactNode, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TapShield } from './src/components/organisms/TapShield';
import { Toast } from './src/components/organisms/Toast';
import { AppContext } from './src/context/AppContext';
import { PaletteContext } from './src/context/PaletteContext';
import { Launcher } from './src/navigation/Launcher';
import type { Services } from './src/services/types';
import { createAppModel } from './src/store';
import { palettes, statusBarStyleOf } from './src/theme';

interface AppProps {
  services: Services;
  /** Drawn over the screens, in the current theme. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
  const [app] = useState(() => createAppModel(services));
  const palette = useStore(app.settings, ({ theme }) => palettes[theme]);
  return (
    <AppContext value={app}>
      <PaletteContext value={palette}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle={statusBarStyleOf(palette)} />
            <Launcher />
            <Toast />
            {children}
            <TapShield />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PaletteContext>
    </AppContext>
  );
}
