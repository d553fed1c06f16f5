import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { radius, size, space } from '../../theme';
import { Row } from '../atoms/Stack';
import { Touchable } from '../atoms/Touchable';
import { Captioned } from './Captioned';

interface SwitchRowProps {
  title: string;
  caption: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const useStyles = makeStyles(palette => ({
  track: {
    width: size.touch,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
}));

/** The whole row is the switch, so it is one wide target with one name. */
export function SwitchRow({
  isOn,
  onChange,
  ...words
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row gap="md">
        <Captioned {...words} />
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}
