import { memo, useRef } from 'react';
import { ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';
import { touch } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useProvided } from '../ui/use-provided';
import { useGo } from './go';
import { addressOf, ScreenContext, usePagesOf } from './pages';

/** The top-level pages of the open screen's section. */
export const PageTabs = memo(function PageTabs() {
  const styles = useStyles();
  const go = useGo();
  const screen = useProvided(ScreenContext);
  const pages = usePagesOf()(screen.section);
  const strip = useRef<ScrollView>(null);
  const room = useWindowDimensions().width;
  if (pages.length < 2) return null;

  function bringIntoView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const overhang = layout.x + layout.width + 2 * touch.normal - room;
    if (overhang > 0) strip.current?.scrollTo({ x: Math.min(overhang, layout.x), animated: false });
  }
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="navigation"
      aria-label="Pages"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
    >
      {pages.map((page) => (
        <Touchable
          key={page.path}
          role="link"
          aria-current={page === screen}
          onLayout={page === screen ? bringIntoView : undefined}
          onPress={() => go.toPage(addressOf(page))}
          style={[styles.tab, page === screen && styles.openTab]}
        >
          <Text
            variant="strong"
            color={page === screen ? 'action' : 'muted'}
            style={styles.tabText}
          >
            {page.title}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
});

const useStyles = themedStyles((colors) => ({
  tabs: { flexGrow: 0, borderBottomWidth: 1, borderColor: colors.line },
  tab: {
    minHeight: touch.normal,
    minWidth: touch.normal,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  openTab: { borderColor: colors.action },
  tabText: { fontSize: 14 },
}));
