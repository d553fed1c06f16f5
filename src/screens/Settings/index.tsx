import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../components/atoms/Card';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { TimerChips } from '../../components/molecules/TimerChips';
import { ScrollScreen } from '../../components/templates/ScrollScreen';
import { useApp } from '../../context/AppContext';
import type { ScreenProps } from '../routes';
import { About } from './components/About';
import { ClearData } from './components/ClearData';
import { ThemePicker } from './components/ThemePicker';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { settings } = useApp();
  const current = useStore(settings);
  return (
    <ScrollScreen title="Settings" onBack={navigation.goBack}>
      <ThemePicker
        value={current.theme}
        onChange={theme => settings.change({ theme })}
      />
      <Card>
        <TimerChips
          label="Default timer"
          value={current.defaultSecondsPerQuestion}
          onChange={defaultSecondsPerQuestion =>
            settings.change({ defaultSecondsPerQuestion })
          }
        />
        <SwitchRow
          title="Sound and vibration"
          caption="On each answer."
          isOn={current.feedbackEffects}
          onChange={feedbackEffects => settings.change({ feedbackEffects })}
        />
      </Card>
      <ClearData />
      <About />
    </ScrollScreen>
  );
}
