import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { makeStyles } from '../../hooks/makeStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space } from '../../theme';
import { Text } from '../atoms/Text';

const useStyles = makeStyles(palette => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
}));

export function Toast(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const message = useStore(useApp().shell, shell => shell.toast);
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View role="alert" style={[styles.toast, { top: top + space.sm }]}>
      <Text variant="strong">{message}</Text>
    </View>
  );
}
