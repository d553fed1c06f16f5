import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { mapValues } from '../../domain/collections';
import { makeStyles } from '../../hooks/makeStyles';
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

const useColors = makeStyles(palette =>
  mapValues(palette, color => ({ color })),
);

/** All text goes through here, so that all of it is in a bundled font. */
export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        styles[variant],
        centered && styles.centered,
        colors[color],
        style,
      ]}
    />
  );
}
