import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { type ColorRole, type TextVariant, textVariants } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
}

const styles = StyleSheet.create({
  ...textVariants,
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

/** All text goes through here, so that all of it is in a bundled font. */
export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        styles[variant],
        centered && styles.centered,
        { color: palette[color] },
        style,
      ]}
    />
  );
}
