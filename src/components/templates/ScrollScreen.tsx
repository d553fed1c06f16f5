import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { type FrameProps, ScreenFrame } from './ScreenFrame';
import { useStyles } from './styles';

interface ScrollScreenProps extends FrameProps {
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen of cards in one scrolling column. */
export function ScrollScreen({
  scrollRef,
  children,
  ...frame
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <ScreenFrame {...frame}>
      <ScrollView ref={scrollRef} tabIndex={0} bounces={false}>
        <View style={styles.overlap} />
        <View style={[styles.column, styles.cards]}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}
