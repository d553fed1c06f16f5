import { type ReactElement, useDeferredValue, useRef } from 'react';
import { View } from 'react-native';
// Deprecated in favour of one that needs Reanimated, so it is used in this file alone.
import { Swipeable } from 'react-native-gesture-handler';
import { Icon } from '../../../components/atoms/Icon';
import { makeStyles } from '../../../hooks/makeStyles';
import { radius, space } from '../../../theme';

interface SwipeToDeleteProps {
  /** The row slides back when this settles. */
  onDelete(): Promise<void>;
  /** A swipe with a mouse ends in a click, which the row can tell by `isSwiping`. */
  children(isSwiping: () => boolean): ReactElement;
}

const useStyles = makeStyles(palette => ({
  action: {
    width: 80,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    backgroundColor: palette.wrongSoft,
  },
}));

export function SwipeToDelete({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const isSwiping = useRef(false);
  // The gesture costs more to mount than the row, so the row is shown first.
  if (!useDeferredValue(true, false)) return children(() => false);

  const renderAction = () => (
    <View style={styles.action}>
      <Icon name="trash" color="wrong" />
    </View>
  );
  return (
    <Swipeable
      renderRightActions={renderAction}
      overshootRight={false}
      useNativeAnimations={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={(_, row) => onDelete().finally(row.close)}
    >
      {children(() => isSwiping.current)}
    </Swipeable>
  );
}
