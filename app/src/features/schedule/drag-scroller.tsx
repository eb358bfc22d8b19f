import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { LongList } from '../../ui/long-list';
import { useBoard } from './drag';

/** The entry in hand is let go if its row stops being drawn, so rows stay for this many screens. */
const screensDrawn = 21;

/** Scrolls by itself while an entry is held at or beyond its top or bottom. */
export function DragScroller<Item>(props: ComponentProps<typeof LongList<Item>>) {
  const { drag } = useBoard();
  return (
    <View ref={drag.viewport} collapsable={false} style={{ flexShrink: 1 }}>
      <LongList
        ref={drag.scroller}
        windowSize={screensDrawn}
        ItemSeparatorComponent={null}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (drag.scrollTop = nativeEvent.contentOffset.y)}
        {...props}
      />
    </View>
  );
}
