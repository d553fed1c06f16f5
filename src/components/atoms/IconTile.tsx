import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { type ColorRole, radius } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  color?: ColorRole;
  ground?: ColorRole;
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radius.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export function IconTile({
  name,
  color,
  ground = 'accentSoft',
}: IconTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[ground] }]}>
      <Icon name={name} color={color} />
    </View>
  );
}
