import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { radius, space } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  highlighted?: boolean;
  /** Makes the whole card a button. */
  onPress?: () => void;
}

const useStyles = makeStyles(palette => ({
  card: {
    padding: space.md,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  highlighted: {
    backgroundColor: palette.accentSoft,
    borderColor: palette.accent,
  },
}));

export function Card({
  highlighted,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      {...props}
      style={[styles.card, highlighted && styles.highlighted, style]}
    />
  );
}
