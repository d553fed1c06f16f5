import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseMarkup } from '../../../domain/markup';
import { Text, type TextProps } from '../Text';
import { inUnicode } from './scripts';

interface BankTextProps extends Pick<TextProps, 'color' | 'numberOfLines'> {
  text: string;
  small?: boolean;
}

const styles = StyleSheet.create({
  script: { fontSize: 11.5, lineHeight: 14 },
  sub: { transform: [{ translateY: 2 }] },
  sup: { transform: [{ translateY: -6 }] },
});

/**
 * Text from the bank, with its subscripts and exponents. Nested text takes no
 * baseline shift on phones, so what Unicode cannot shift goes in an inline view.
 */
export const BankText = memo(function MarkedUpText({
  text,
  small,
  ...props
}: BankTextProps): ReactElement {
  const variant = small ? 'bankSmall' : 'bank';
  return (
    <Text {...props} variant={variant}>
      {parseMarkup(text).map(
        (span, index) =>
          inUnicode(span) ?? (
            <View
              key={index}
              style={span.shift === 'sub' ? styles.sub : styles.sup}
            >
              <Text variant={variant} color={props.color} style={styles.script}>
                {span.text}
              </Text>
            </View>
          ),
      )}
    </Text>
  );
});
