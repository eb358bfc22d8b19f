import { roleNames } from '@icm/domain/api/access';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenDefinition } from '../feature';
import { useMe, useSite } from '../session/hooks';
import { Icon } from '../ui/icon';
import { Stack } from '../ui/layout';
import { MostTextScale, useIsWide } from '../ui/room';
import { Hint, Text } from '../ui/text';
import { themedStyles } from '../ui/theme';
import { fonts, radius, space, textScales, touch, widths } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useGo } from './go';
import { useSections } from './pages';
import type { SectionName } from './sections';
import { backgroundSlot, sectionBadgeSlot } from './shell-slots';

function Sidebar({ current }: { current?: SectionName }) {
  const styles = useStyles();
  const go = useGo();
  return (
    <ScrollView
      role="navigation"
      aria-label="Sections"
      style={styles.sidebar}
      contentContainerStyle={styles.sidebarContent}
    >
      <Stack gap="none" pad="md">
        <Text variant="strong">{useSite()?.name}</Text>
        <Hint>{roleNames[useMe().role]}</Hint>
      </Stack>
      {useSections().map(({ name, label, icon, address }) => {
        const isOpen = name === current;
        const color = isOpen ? 'action' : 'muted';
        return (
          <Touchable
            key={name}
            role="link"
            aria-current={isOpen}
            onPress={() => go.toPage(address)}
            style={[styles.entry, isOpen && styles.open]}
          >
            <Icon shape={icon} color={color} />
            <Text variant={isOpen ? 'strong' : 'body'} color={color} style={styles.fill}>
              {label}
            </Text>
            <sectionBadgeSlot.Fills section={name} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const more = { name: 'more', label: 'More', icon: Ellipsis, address: '/more' } as const;

function TabBar({ current }: { current?: SectionName }) {
  const styles = useStyles();
  const go = useGo();
  const tabs = useSections().filter(({ isTab }) => isTab);
  const open = current && (tabs.find(({ name }) => name === current) ?? more).name;
  return (
    <View
      role="navigation"
      aria-label="Sections"
      style={[styles.tabBar, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      {[...tabs, more].map(({ name, label, icon, address }) => {
        const color = name === open ? 'action' : 'muted';
        return (
          <Touchable
            key={name}
            role="link"
            aria-current={name === open}
            onPress={() => go.toPage(address)}
            style={styles.tab}
          >
            <Icon shape={icon} color={color} size={22} />
            <Text variant="tiny" color={color} style={name === open && styles.openTab}>
              {label}
            </Text>
            <View style={styles.tabBadge}>
              <sectionBadgeSlot.Fills section={name} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function Shell({ current, children }: { current?: ScreenDefinition; children: ReactNode }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const hasTabs = !isWide && !current?.fullScreen;
  const clear = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: hasTabs ? 0 : bottom,
  };
  return (
    <View style={[styles.shell, isWide && styles.sideBySide, clear]}>
      {isWide && <Sidebar current={current?.section} />}
      <View role="main" style={styles.fill}>
        {children}
      </View>
      {hasTabs && (
        <MostTextScale value={textScales.bar}>
          <TabBar current={current?.section} />
        </MostTextScale>
      )}
      {current && <backgroundSlot.Fills />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  shell: { flex: 1, backgroundColor: colors.page },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  sidebar: {
    flexGrow: 0,
    width: widths.sidebar,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  sidebarContent: { padding: space.md },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.normal,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  open: { backgroundColor: colors.actionWash },
  tabBar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  tab: { flex: 1, minHeight: touch.round, alignItems: 'center', justifyContent: 'center', gap: 2 },
  openTab: { fontFamily: fonts.strong },
  tabBadge: { position: 'absolute', top: 2, left: '54%' },
}));
