import { Children, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useGradualCount } from '../../hooks/useGradualCount';
import { RoomForMore } from './RoomForMore';
import { type FrameProps, ScreenFrame } from './ScreenFrame';
import { useStyles } from './styles';

interface ListScreenProps<Item> extends FrameProps {
  items: Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  /** When the cards fill the view: how many the screen opens with. The others follow, and then the rows. */
  firstCards?: number;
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
  firstCards = Infinity,
  firstRows,
  onEndReached,
  children,
  ...frame
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const cards = Children.toArray(children);
  const drawn = useGradualCount(cards.length, firstCards);
  const hasAllCards = drawn === cards.length;
  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={hasAllCards ? items : []}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={[styles.column, styles.item]}>
            {renderItem(item, index)}
          </View>
        )}
        ListHeaderComponent={
          <>
            <View style={styles.overlap} />
            {drawn > 0 && (
              <View style={[styles.column, styles.cards]}>
                {cards.slice(0, drawn)}
              </View>
            )}
            {!hasAllCards && <RoomForMore />}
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
