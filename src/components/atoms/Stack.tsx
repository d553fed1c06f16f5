import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { mapValues } from '../../domain/collections';
import { space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});

const gaps = StyleSheet.create(mapValues(space, gap => ({ gap })));

export function Stack({
  gap,
  fill,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View {...props} style={[gap && gaps[gap], fill && styles.fill, style]} />
  );
}

/** `spread` pushes the children apart, and onto more lines when large text needs them. */
export function Row({
  gap = 'sm',
  spread,
  style,
  ...props
}: StackProps & { spread?: boolean }): ReactElement {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, spread && styles.spread, style]}
    />
  );
}
