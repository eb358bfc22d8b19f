import { createContext, useContext, useState, type Ref } from 'react';
import { FlatList, Platform } from 'react-native';
import { Button } from './button';
import { Divider } from './card';

type Props<Item> = Omit<FlatList<Item>['props'], 'data' | 'onEndReached'> & {
  data: readonly Item[];
  onEndReached?: () => void;
  ref?: Ref<FlatList<Item>>;
};

/** True where the whole screen scrolls, filters and all, for lack of room to hold any of it still. */
export const ScrollsWithScreen = createContext(false);

const rowsAtATime = 30;

const usual = { ItemSeparatorComponent: Divider, keyboardShouldPersistTaps: 'handled' } as const;

/** A list that does not scroll cannot tell which rows are in view, so it grows on request. */
function GrowingList<Item>({ data, onEndReached, ...props }: Props<Item>) {
  const [count, setCount] = useState(rowsAtATime);
  function showMore() {
    setCount(count + rowsAtATime);
    if (count + rowsAtATime > data.length) onEndReached?.();
  }
  return (
    <>
      <FlatList
        {...usual}
        {...props}
        data={data.slice(0, count)}
        initialNumToRender={count}
        // In a browser, turning it off would also stop a finger on the list from moving the screen.
        scrollEnabled={Platform.OS === 'web'}
      />
      {(count < data.length || onEndReached) && (
        <Button kind="quiet" label="Show more" onPress={showMore} />
      )}
    </>
  );
}

/** A `FlatList` of rows, which draws little more than is on screen. */
export function LongList<Item>(props: Props<Item>) {
  if (useContext(ScrollsWithScreen)) return <GrowingList {...props} />;
  return <FlatList {...usual} initialNumToRender={14} windowSize={3} tabIndex={0} {...props} />;
}
