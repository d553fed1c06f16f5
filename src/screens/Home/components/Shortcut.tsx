import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/atoms/Icon';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { space } from '../../../theme';

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, alignItems: 'center', gap: space.xs },
});

export function Shortcut({
  icon,
  screen,
}: {
  icon: IconName;
  screen: 'History' | 'Bookmarks' | 'Settings';
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate(screen)}
      style={styles.shortcut}
    >
      <Icon name={icon} />
      <Text variant="tag" maxFontSizeMultiplier={1.4}>
        {screen}
      </Text>
    </Touchable>
  );
}
