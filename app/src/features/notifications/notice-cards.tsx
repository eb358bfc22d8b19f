import { isUrgent, type Notice, type NoticeCategory } from '@icm/domain/notifications/notice';
import { formatAge, minute, second } from '@icm/domain/time/durations';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSession } from '../../session/context';
import { ConditionMark } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { TwoLines } from '../../ui/two-lines';
import { inboxOf } from './inbox';

const shownForMs = 8 * second;

function addressOf({ data: { alert_id, alert_count, work_order_id } }: Notice) {
  if (work_order_id) return addresses.workOrder(work_order_id);
  return alert_id && (alert_count ? '/alerts' : addresses.alert(alert_id));
}

function Mark({ category }: { category: NoticeCategory }) {
  if (category === 'work' || category === 'test') return <Icon shape={Bell} />;
  return <ConditionMark condition={category === 'escalation' ? 'alarm' : category} />;
}

function NoticeCard({ notice, onOpen }: { notice: Notice; onOpen: () => void }) {
  const [session, styles] = [useSession(), useStyles()];
  const { id, title, body, created_at } = notice;
  useEffect(
    () => session.platform.clock.after(shownForMs, () => inboxOf(session).dismiss(id)),
    [session, id],
  );
  const now = session.link.now();
  const isOld = now - Date.parse(created_at) >= minute;

  return (
    <Inline role="alert" gap="none" style={[styles.card, isUrgent(notice) && styles.urgent]}>
      <Touchable onPress={onOpen} style={styles.content}>
        <Mark category={notice.category} />
        <TwoLines
          title={title}
          subtitle={isOld ? `${formatAge(created_at, now)} · ${body}` : body}
        />
      </Touchable>
      <IconButton
        label="Dismiss notification"
        icon={X}
        color="muted"
        onPress={() => inboxOf(session).dismiss(id)}
      />
    </Inline>
  );
}

/** New notices, over whatever screen is open. A tap on one, here or outside the app, opens it. */
export function NoticeCards() {
  const [session, go, styles] = [useSession(), useGo(), useStyles()];
  const inbox = inboxOf(session);
  const notices = useSyncExternalStore(inbox.onScreen.subscribe, inbox.onScreen.get);
  const top = useSafeAreaInsets().top + space.sm;

  function open(notice: Notice) {
    inbox.dismiss(notice.id);
    const address = addressOf(notice);
    if (address) go.to(address);
  }
  const openFromSystem = useEffectEvent(open);
  useEffect(
    () => session.platform.notifications.onOpened((notice) => openFromSystem(notice)),
    [session],
  );

  return (
    <View style={[styles.stack, { top }]}>
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} onOpen={() => open(notice)} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: {
    position: 'absolute',
    pointerEvents: 'box-none',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    gap: space.sm,
  },
  card: {
    width: '100%',
    maxWidth: 440,
    backgroundColor: colors.surface,
    borderColor: colors.edge,
    borderWidth: 1,
    borderRadius: radius.lg,
    boxShadow: `0 8px 20px -8px ${colors.scrim}`,
  },
  urgent: { backgroundColor: colors.alarmWash, borderColor: colors.alarm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
}));
