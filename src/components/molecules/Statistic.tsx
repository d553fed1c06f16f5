import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextProps } from '../atoms/Text';

interface StatisticProps extends Pick<TextProps, 'color' | 'variant'> {
  value: string | number;
  label: string;
}

export function Statistic({
  value,
  label,
  variant = 'number',
  color,
}: StatisticProps): ReactElement {
  return (
    <View accessible>
      <Text variant={variant} color={color} centered>
        {value}
      </Text>
      <Text variant="label" color="muted" centered>
        {label}
      </Text>
    </View>
  );
}
