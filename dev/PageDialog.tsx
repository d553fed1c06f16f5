import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../src/components/atoms/Button';
import { Card } from '../src/components/atoms/Card';
import { Stack } from '../src/components/atoms/Stack';
import { Text } from '../src/components/atoms/Text';
import { makeStyles } from '../src/hooks/makeStyles';
import type { Device, Dialog } from '../src/services/device/types';
import { space } from '../src/theme';

interface OpenDialog extends Dialog {
  /** Takes the index of the button pressed, or nothing when dismissed. */
  close(index?: number): void;
}

const useOpenDialog = create<OpenDialog | null>(() => null);

export const askInPage: Device['ask'] = dialog =>
  new Promise(resolve => {
    useOpenDialog.getState()?.close();
    const close = (index = -1) => {
      useOpenDialog.setState(null, true);
      resolve(dialog.buttons[index]?.label ?? null);
    };
    useOpenDialog.setState({ ...dialog, close }, true);
  });

const KINDS = { cancel: 'outlined', destructive: 'danger' } as const;

const useStyles = makeStyles(palette => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  center: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    padding: space.lg,
  },
}));

/** Stands in for native alerts, which do nothing in a browser. */
export function PageDialog(): ReactElement | null {
  const styles = useStyles();
  const dialog = useOpenDialog();

  useEffect(() => {
    const element = document.querySelector('[role=alertdialog]');
    const screens = element?.parentElement?.firstElementChild;
    if (!dialog || !screens) return;
    const dismiss = ({ key }: KeyboardEvent) =>
      key === 'Escape' && dialog.close();
    screens.toggleAttribute('inert', true);
    element.querySelector('button')?.focus();
    document.addEventListener('keydown', dismiss);
    return () => {
      screens.toggleAttribute('inert', false);
      document.removeEventListener('keydown', dismiss);
    };
  }, [dialog]);

  if (!dialog) return null;
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={dialog.title}
      style={styles.scrim}
    >
      <ScrollView contentContainerStyle={styles.center}>
        <Card>
          <Text variant="title">{dialog.title}</Text>
          <Text color="muted">{dialog.message}</Text>
          <Stack gap="sm">
            {dialog.buttons.map(({ label, style }, index) => (
              <Button
                key={label}
                label={label}
                kind={style && KINDS[style]}
                onPress={() => dialog.close(index)}
              />
            ))}
          </Stack>
        </Card>
      </ScrollView>
    </View>
  );
}
