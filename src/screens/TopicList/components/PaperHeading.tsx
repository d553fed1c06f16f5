import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '../../../components/atoms/Heading';
import { space } from '../../../theme';

const styles = StyleSheet.create({ later: { paddingTop: space.md } });

/** Opens a board paper's topics. */
export function PaperHeading({
  isFirst,
  ...heading
}: ComponentProps<typeof Heading> & { isFirst: boolean }): ReactElement {
  return (
    <View style={!isFirst && styles.later}>
      <Heading {...heading} />
    </View>
  );
}
