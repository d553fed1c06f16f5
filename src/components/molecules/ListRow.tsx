import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { makeStyles } from '../../hooks/makeStyles';
import { type ColorRole, radius, space } from '../../theme';
import { Touchable, type TouchableProps } from '../atoms/Touchable';

interface ListRowProps extends Omit<TouchableProps, 'style'> {
  stripe: ColorRole;
  /** A second control, at the right. */
  action?: ReactNode;
}

const useStyles = makeStyles(palette => ({
  row: {
    flexDirection: 'row',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  stripe: { width: space.xs },
  body: { flex: 1, gap: space.sm, padding: space.sm + space.xs },
}));

export function ListRow({
  stripe,
  action,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: palette[stripe] }]} />
      <Touchable {...props} style={styles.body} />
      {action}
    </View>
  );
}
