import { memo, type ReactElement } from 'react';
import { parseMarkup, spokenText } from '../../../domain/markup';
import { Text, type TextProps } from '../Text';
import { inUnicode } from './inUnicode';
import { Script } from './Script';

interface BankTextProps extends Pick<TextProps, 'color' | 'numberOfLines'> {
  text: string;
  small?: boolean;
}

/** Text from the bank, with its subscripts and exponents drawn and spoken. */
export const BankText = memo(function MarkedUpText({
  text,
  small,
  ...props
}: BankTextProps): ReactElement {
  const spans = parseMarkup(text);
  const plain = inUnicode(spans);
  return (
    <Text
      {...props}
      variant={small ? 'bankSmall' : 'bank'}
      aria-label={spans.length > 1 ? spokenText(text) : undefined}
    >
      {spans.map(
        (span, index) =>
          plain[index] ?? (
            <Script key={index} span={span} color={props.color} />
          ),
      )}
    </Text>
  );
});
