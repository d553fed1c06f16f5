import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { type FrameProps, ScreenFrame } from './ScreenFrame';
import { useStyles } from './styles';

interface ListScreenProps<Item> extends FrameProps {
  items: Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  /** How many rows are in view when the screen opens. The rest follow after the first frame. */
  firstRows: number;
  onEndReached?(): void;
  /** The cards above the rows. */
  children?: ReactNode;
}

/** A screen of cards followed by rows, of which only those near the view are drawn. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  firstRows,
  onEndReached,
  children,
  ...frame
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={[styles.column, styles.item]}>
            {renderItem(item, index)}
          </View>
        )}
        ListHeaderComponent={
          <>
            <View style={styles.overlap} />
            {children && (
              <View style={[styles.column, styles.cards]}>{children}</View>
            )}
          </>
        }
        contentContainerStyle={styles.list}
        initialNumToRender={firstRows}
        maxToRenderPerBatch={3}
        windowSize={9}
        onEndReached={onEndReached}
        tabIndex={0}
        bounces={false}
      />
    </ScreenFrame>
  );
}
