import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../atoms/IconButton';
import { Row, Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useStyles } from './styles';

export interface FrameProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** At the right of the title. */
  badge?: ReactNode;
  /** Under the title. */
  meter?: ReactNode;
  /** Controls pinned within reach of the thumb. */
  footer?: ReactNode;
}

/** The header band and pinned footer of every screen, clear of the system's bars. */
export function ScreenFrame({
  title,
  subtitle,
  onBack,
  badge,
  meter,
  footer,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View style={styles.screen}>
      <View style={[styles.header, sides, { paddingTop: top }]}>
        <View style={[styles.column, styles.headerContent]}>
          <Row gap="md">
            {onBack && (
              <IconButton
                icon="back"
                label="Back"
                kind="header"
                onPress={() => onBack()}
              />
            )}
            <Stack fill>
              <Text
                variant="title"
                color="onHeader"
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text
                  variant="caption"
                  color="onHeaderMuted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.4}
                >
                  {subtitle}
                </Text>
              )}
            </Stack>
            {badge}
          </Row>
          {meter}
        </View>
      </View>
      <View style={[styles.body, sides]}>{children}</View>
      <View
        style={[
          Boolean(footer) && styles.footer,
          sides,
          { paddingBottom: bottom },
        ]}
      >
        {footer && (
          <Row spread style={[styles.column, styles.footerContent]}>
            {footer}
          </Row>
        )}
      </View>
    </View>
  );
}
