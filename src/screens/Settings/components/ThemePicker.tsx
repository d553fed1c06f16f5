import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Heading } from '../../../components/atoms/Heading';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { PaletteContext } from '../../../context/PaletteContext';
import { THEME_NAMES, type ThemeName } from '../../../domain/records';
import { makeStyles } from '../../../hooks/makeStyles';
import { palettes, radius, space } from '../../../theme';

const useStyles = makeStyles(palette => ({
  swatch: {
    flexGrow: 1,
    minWidth: '30%',
    overflow: 'hidden',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
  band: {
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.header,
  },
  name: { padding: space.sm },
}));

function Swatch({
  name,
  isChosen,
  onPress,
}: {
  name: ThemeName;
  isChosen: boolean;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.swatch}
    >
      <View style={styles.band}>
        {isChosen && <Icon name="tick" color="onHeader" />}
      </View>
      <Text variant="strong" centered style={styles.name}>
        {name[0].toUpperCase() + name.slice(1)}
      </Text>
    </Touchable>
  );
}

export function ThemePicker({
  value,
  onChange,
}: {
  value: ThemeName;
  onChange(theme: ThemeName): void;
}): ReactElement {
  return (
    <Card>
      <Heading title="Theme" />
      <Row spread role="radiogroup" aria-label="Theme">
        {THEME_NAMES.map(name => (
          <PaletteContext key={name} value={palettes[name]}>
            <Swatch
              name={name}
              isChosen={name === value}
              onPress={() => onChange(name)}
            />
          </PaletteContext>
        ))}
      </Row>
    </Card>
  );
}
