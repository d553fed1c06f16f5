import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card } from '../atoms/Card';
import type { IconName } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Text } from '../atoms/Text';

interface NoticeProps {
  icon: IconName;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl },
});

/** Stands where content would be: empty, paused or failed. */
export function Notice({ icon, message, children }: NoticeProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile name={icon} />
      <Text centered>{message}</Text>
      {children}
    </Card>
  );
}
