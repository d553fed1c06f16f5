import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../atoms/Text';

// In a spread row, a neighbour that would leave less than this moves to the next line.
const styles = StyleSheet.create({
  words: { flexGrow: 1, flexBasis: 170 },
});

/** A title over a quieter line, filling the middle of a row. */
export function Captioned({
  title,
  caption,
}: {
  title: string;
  caption: string;
}): ReactElement {
  return (
    <View style={styles.words}>
      <Text variant="heading" maxFontSizeMultiplier={1.75}>
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );
}
