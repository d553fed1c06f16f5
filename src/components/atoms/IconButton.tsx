import type { ReactElement } from 'react';
import { makeStyles } from '../../hooks/makeStyles';
import { type ColorRole, radius } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  outlined: 'primary',
  bare: 'primary',
  header: 'onHeader',
  disabled: 'outline',
} satisfies Record<string, ColorRole>;

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  icon: IconName;
  label: string;
  kind?: 'outlined' | 'bare' | 'header';
  filled?: boolean;
}

const useStyles = makeStyles(palette => ({
  base: { alignItems: 'center', borderRadius: radius.button },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  bare: {},
  header: { borderRadius: radius.pill, backgroundColor: palette.headerControl },
  disabled: { borderWidth: 1, borderColor: palette.border },
}));

export function IconButton({
  icon,
  label,
  kind = 'outlined',
  filled,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const look = props.disabled ? 'disabled' : kind;
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.base, styles[look]]}
    >
      <Icon name={icon} color={ICON_COLORS[look]} filled={filled} />
    </Touchable>
  );
}
