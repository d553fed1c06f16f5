import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { type ColorRole, radius } from '../../theme';

interface BarProps {
  /** From 0 to 1. */
  share: number;
  color?: ColorRole;
  track?: ColorRole;
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});

/** Pictures a share that the text beside it also states. */
export function Bar({
  share,
  color = 'accent',
  track = 'border',
}: BarProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: palette[track] }]}>
      <View
        style={[
          styles.bar,
          {
            backgroundColor: palette[color],
            width: `${Math.ceil(100 * share)}%`,
          },
        ]}
      />
    </View>
  );
}
