import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe, useSite } from '../session/hooks';
import { Avatar } from '../ui/avatar';
import { IconButton } from '../ui/button';
import { Inline } from '../ui/layout';
import { MostTextScale, useIsWide } from '../ui/room';
import { Heading, Hint, Text } from '../ui/text';
import { radius, space, textScales, touch } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useProvided } from '../ui/use-provided';
import { addresses } from './addresses';
import { useGo } from './go';
import { PageTabs } from './page-tabs';
import { ScreenContext } from './pages';
import { SyncBadge, useHasSyncTrouble } from './sync-badge';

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
const CurrentPerson = memo(function CurrentPerson() {
  const { display_name } = useMe();
  const go = useGo();
  const isWide = useIsWide();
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
});

const BackButton = memo(function BackButton({ onBack }: Pick<HeaderProps, 'onBack'>) {
  const go = useGo();
  return (
    <IconButton
      label="Back"
      icon={ChevronLeft}
      color="ink"
      onPress={onBack ?? (() => go.back())}
      style={styles.back}
    />
  );
});

export function ScreenHeader({
  title,
  eyebrow,
  isDetail,
  onBack,
  actions,
}: HeaderProps & { actions?: ReactNode }) {
  const screen = useProvided(ScreenContext);
  const isPage = screen.listedAt !== undefined && !isDetail;
  const [siteName, isWide] = [useSite()?.name, useIsWide()];
  // Trouble takes more words than fit beside a title on a phone.
  const isSyncBelow = useHasSyncTrouble() && !isWide;
  const above = eyebrow ?? (isPage && !isWide ? siteName : undefined);
  return (
    <MostTextScale value={textScales.bar}>
      <View>
        <Inline style={styles.header}>
          {!isPage && <BackButton onBack={onBack} />}
          <View style={styles.titles}>
            {Boolean(above) && <Hint numberOfLines={1}>{above}</Hint>}
            <Heading level={1} variant="title" style={!isPage && !isWide && styles.detailTitle}>
              {title ?? screen.title}
            </Heading>
          </View>
          {actions}
          {!isSyncBelow && <SyncBadge />}
          <CurrentPerson />
        </Inline>
        {isSyncBelow && <SyncBadge isOwnLine />}
        {isPage && <PageTabs />}
      </View>
    </MostTextScale>
  );
}

const styles = StyleSheet.create({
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
});
