import type { ReactElement } from 'react';
import { makeStyles } from '../../hooks/makeStyles';
import { radius, space } from '../../theme';
import { Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface ChipsProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

const useStyles = makeStyles(palette => ({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primary },
}));

/** A row of options, of which one is chosen. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row spread role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            <Text
              variant="strong"
              color={isChosen ? 'onPrimary' : 'text'}
              centered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
