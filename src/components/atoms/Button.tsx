import type { ReactElement } from 'react';
import { makeStyles } from '../../hooks/makeStyles';
import { type ColorRole, radius, space } from '../../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  solid: 'onPrimary',
  outlined: 'primary',
  danger: 'wrong',
  disabled: 'muted',
} satisfies Record<string, ColorRole>;

interface ButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'aria-label'
> {
  label: string;
  kind?: 'solid' | 'outlined' | 'danger';
  /** Takes the rest of its row. */
  wide?: boolean;
}

const useStyles = makeStyles(palette => ({
  base: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    maxWidth: '100%',
  },
  wide: { flexGrow: 1 },
  solid: { backgroundColor: palette.primary, borderColor: palette.primary },
  outlined: { borderColor: palette.outline },
  danger: { borderColor: palette.wrong },
  disabled: { backgroundColor: palette.border, borderColor: palette.border },
}));

export function Button({
  label,
  kind = 'solid',
  wide,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const look = props.disabled ? 'disabled' : kind;
  return (
    <Touchable
      {...props}
      style={[styles.base, styles[look], wide && styles.wide]}
    >
      <Text variant="strong" color={LABEL_COLORS[look]} centered>
        {label}
      </Text>
    </Touchable>
  );
}
