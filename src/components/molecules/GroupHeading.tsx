import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Heading } from '../atoms/Heading';

const styles = StyleSheet.create({ later: { paddingTop: space.md } });

/** Opens a group of rows in a list. */
export function GroupHeading({
  isFirst,
  ...heading
}: ComponentProps<typeof Heading> & { isFirst: boolean }): ReactElement {
  return (
    <View style={!isFirst && styles.later}>
      <Heading {...heading} />
    </View>
  );
}
