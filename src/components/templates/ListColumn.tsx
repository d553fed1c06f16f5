import { Children, type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { useGradualCount } from '../../hooks/useGradualCount';
import { useStyles } from './styles';

type RenderItem<Item> = (item: Item, index: number) => ReactElement;

export interface ListColumnProps<Item> {
  items: Item[];
  keyOf(item: Item): string;
  renderItem: RenderItem<Item>;
  /** When the cards fill the view: how many the screen opens with. The others follow, and then the rows. */
  firstCards?: number;
  /** How many rows are drawn at first, enough to fill the view. The rest follow a few at a time. */
  firstRows: number;
  onEndReached?(): void;
  /** The cards above the rows. */
  children?: ReactNode;
}

/** Keeps a row from being drawn again each time that the list adds others. */
function Cell<Item>({
  item,
  index,
  render,
}: {
  item: Item;
  index: number;
  render: RenderItem<Item>;
}): ReactElement {
  const styles = useStyles();
  return useMemo(
    () => (
      <View style={[styles.column, styles.item]}>{render(item, index)}</View>
    ),
    [item, index, render, styles],
  );
}

/** Cards followed by rows, of which only those near the view are drawn. */
export function ListColumn<Item>({
  items,
  keyOf,
  renderItem,
  firstCards = Infinity,
  firstRows,
  onEndReached,
  children,
}: ListColumnProps<Item>): ReactElement {
  const styles = useStyles();
  const cards = Children.toArray(children);
  const drawn = useGradualCount(cards.length, firstCards);
  const hasAllCards = drawn === cards.length;
  return (
    <FlatList
      data={hasAllCards ? items : []}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <Cell item={item} index={index} render={renderItem} />
      )}
      ListHeaderComponent={
        <>
          <View style={styles.overlap} />
          {drawn > 0 && (
            <View style={[styles.column, styles.cards]}>
              {cards.slice(0, drawn)}
            </View>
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
  );
}
