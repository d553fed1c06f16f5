import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { type ColorRole, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface TagProps {
  label: string;
  color: ColorRole;
  icon?: IconName;
  /** Draws it as a pill of this colour. */
  ground?: ColorRole;
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%' },
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});

export function Tag({ label, color, icon, ground }: TagProps): ReactElement {
  const palette = usePalette();
  const words = (
    <Text variant="tag" color={color}>
      {label}
    </Text>
  );
  if (!icon && !ground) return words;
  return (
    <Row
      gap="xs"
      style={[
        styles.tag,
        ground && [styles.pill, { backgroundColor: palette[ground] }],
      ]}
    >
      {icon && <Icon name={icon} color={color} small />}
      {words}
    </Row>
  );
}
