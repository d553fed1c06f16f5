import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Span } from '../../../domain/markup';
import type { ColorRole } from '../../../theme';
import { Text } from '../Text';

const WORD_JOINER = '\u2060';

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'flex-end' },
  text: { fontSize: 11.5, lineHeight: 14 },
});

/** A subscript or exponent as an inline view, because nested text takes no baseline shift on phones. */
export function Script({
  span,
  color,
}: {
  span: Span;
  color?: ColorRole;
}): ReactElement {
  const translateY =
    (span.shift === 'sub' ? 5.5 : -3) * PixelRatio.getFontScale();
  return (
    <>
      {WORD_JOINER}
      <View style={[styles.box, { transform: [{ translateY }] }]}>
        {/* With an empty first child, every renderer stands the box's bottom edge on the baseline. */}
        <View />
        <Text variant="bank" color={color} style={styles.text}>
          {span.text}
        </Text>
      </View>
    </>
  );
}
