import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../atoms/Stack';
import { Ring } from './Ring';

const styles = StyleSheet.create({ words: { flexGrow: 1, flexBasis: 130 } });

/** A ring with words beside it, or under it on a narrow screen. */
export function RingRow({
  children,
  ...ring
}: ComponentProps<typeof Ring> & { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" spread>
      <Ring {...ring} />
      <Stack gap="xs" style={styles.words}>
        {children}
      </Stack>
    </Row>
  );
}
