import { createContext, useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { space } from '../../../ui/tokens';

/** Brings a view into sight. Outside a `RevealingScroll` it does nothing. */
export const Reveal = createContext<(view: View | null) => void>(() => undefined);

interface Props {
  /** When this changes, the view returns to the top. */
  pageId?: string;
  children: ReactNode;
}

/** Keeps the field that is being answered clear of the keypad and the keyboard. */
export function RevealingScroll({ pageId, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const target = useRef<View>(null);
  const sight = useRef({ top: 0, height: Infinity });

  const scrollTo = useCallback((y: number) => {
    if (y !== sight.current.top) scroller.current?.scrollTo({ y, animated: false });
    sight.current.top = y;
  }, []);
  useLayoutEffect(() => scrollTo(0), [scrollTo, pageId]);

  const reveal = useCallback(
    (view: View | null) => {
      target.current = view;
      if (!content.current) return;
      view?.measureLayout(content.current, (_left, top, _width, height) =>
        scrollTo(Math.min(top, Math.max(sight.current.top, top + height - sight.current.height))),
      );
    },
    [scrollTo],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (sight.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        sight.current.height = nativeEvent.layout.height;
        reveal(target.current);
      }}
    >
      <View ref={content} collapsable={false} style={{ gap: space.sm }}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}
