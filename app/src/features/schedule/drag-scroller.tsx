import { FlatList, View, type FlatListProps } from 'react-native';
import { useBoard } from './drag';

/** Scrolls by itself while an entry is held at or beyond its top or bottom. */
export function DragScroller<Item>(props: FlatListProps<Item>) {
  const { drag } = useBoard();
  return (
    <View ref={drag.viewport} collapsable={false} style={{ flexShrink: 1 }}>
      <FlatList
        ref={drag.scroller}
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (drag.scrollTop = nativeEvent.contentOffset.y)}
        {...props}
      />
    </View>
  );
}
