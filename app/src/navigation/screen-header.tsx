import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useMe, useSite } from '../session/hooks';
import { Avatar } from '../ui/avatar';
import { IconButton } from '../ui/button';
import { Inline } from '../ui/layout';
import { MostTextScale } from '../ui/room';
import { Heading, Hint, Text } from '../ui/text';
import { themedStyles, useIsWide } from '../ui/theme';
import { radius, space, textScales, touch } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useProvided } from '../ui/use-provided';
import { addresses } from './addresses';
import { useGo } from './go';
import { addressOf, ScreenContext, usePagesOf } from './pages';
import { SyncBadge, useSyncBadges } from './sync-badge';

export interface HeaderProps {
  /** By default, the title of the screen's definition. */
  title?: string;
  /** A small line above the title, such as where an asset is. */
  eyebrow?: string;
  /** Shows Back, and not the section's pages, though the screen is a top-level page. */
  isDetail?: boolean;
  onBack?: () => void;
}

/** On a shared phone, whose name the work goes under must never be in doubt. */
function CurrentPerson() {
  const { display_name } = useMe();
  const go = useGo();
  const isWide = useIsWide();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Signed in as ${display_name}`}
      onPress={() => go.to(addresses.account)}
      style={[styles.person, isWide && styles.personInRow]}
    >
      <Avatar name={display_name} size={isWide ? 36 : 30} />
      <Text variant={isWide ? 'label' : 'tiny'} numberOfLines={1}>
        {isWide ? display_name : display_name.split(' ', 1)}
      </Text>
    </Touchable>
  );
}

function PageTabs() {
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
}

export function ScreenHeader({
  title,
  eyebrow,
  isDetail,
  onBack,
  actions,
}: HeaderProps & { actions?: ReactNode }) {
  const styles = useStyles();
  const go = useGo();
  const screen = useProvided(ScreenContext);
  const isPage = screen.listedAt !== undefined && !isDetail;
  const [siteName, isWide] = [useSite()?.name, useIsWide()];
  const badges = useSyncBadges();
  // Trouble takes more words than fit beside a title on a phone.
  const isSyncBelow = !isWide && badges.some(({ tone }) => tone);
  const above = eyebrow ?? (isPage && !isWide ? siteName : undefined);
  return (
    <MostTextScale value={textScales.bar}>
      <View>
        <Inline style={styles.header}>
          {!isPage && (
            <IconButton
              label="Back"
              icon={ChevronLeft}
              color="ink"
              onPress={onBack ?? (() => go.back())}
              style={styles.back}
            />
          )}
          <View style={styles.titles}>
            {Boolean(above) && <Hint numberOfLines={1}>{above}</Hint>}
            <Heading level={1} variant="title" style={!isPage && !isWide && styles.detailTitle}>
              {title ?? screen.title}
            </Heading>
          </View>
          {actions}
          {!isSyncBelow && <SyncBadge badges={badges} />}
          <CurrentPerson />
        </Inline>
        {isSyncBelow && <SyncBadge badges={badges} isOwnLine />}
        {isPage && <PageTabs />}
      </View>
    </MostTextScale>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { minHeight: touch.round },
  back: { marginLeft: -space.md, marginRight: -space.sm },
  titles: { flex: 1, minWidth: '28%' },
  detailTitle: { fontSize: 20, lineHeight: 25 },
  person: {
    minWidth: touch.normal,
    minHeight: touch.normal,
    maxWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  personInRow: { flexDirection: 'row', gap: space.sm, maxWidth: 200, paddingHorizontal: space.xs },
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
