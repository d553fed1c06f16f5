import type { ReactElement, ReactNode, RefObject } from 'react';
import { ScrollView, View } from 'react-native';
import { useMoreBelow } from '../../hooks/useMoreBelow';
import { Tag } from '../atoms/Tag';
import { type FrameProps, ScreenFrame } from './ScreenFrame';
import { useStyles } from './styles';

interface ColumnProps {
  scrollRef?: RefObject<ScrollView | null>;
  /** Shown at the bottom edge while content lies below it. */
  moreHint?: string;
  children: ReactNode;
}

function Column({ scrollRef, moreHint, children }: ColumnProps): ReactElement {
  const styles = useStyles();
  const [hasMore, watchers] = useMoreBelow(moreHint !== undefined);
  return (
    <>
      <ScrollView {...watchers} ref={scrollRef} tabIndex={0} bounces={false}>
        <View style={styles.overlap} />
        <View style={[styles.column, styles.cards]}>{children}</View>
      </ScrollView>
      {hasMore && moreHint !== undefined && (
        <View aria-hidden style={styles.moreHint}>
          <Tag
            icon="down"
            label={moreHint}
            color="onPrimary"
            ground="primary"
          />
        </View>
      )}
    </>
  );
}

interface ScrollScreenProps extends FrameProps, ColumnProps {
  /** Each page gets a new column, which opens at its top even if the last was still moving. */
  page?: number;
}

/** A screen of cards in one scrolling column. */
export function ScrollScreen({
  page,
  scrollRef,
  moreHint,
  children,
  ...frame
}: ScrollScreenProps): ReactElement {
  return (
    <ScreenFrame {...frame}>
      <Column key={page} scrollRef={scrollRef} moreHint={moreHint}>
        {children}
      </Column>
    </ScreenFrame>
  );
}
