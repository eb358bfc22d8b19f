import type { Entry } from '@icm/domain/schedule/week';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Repeat from 'lucide-react-native/icons/repeat';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { useIsWide } from '../../ui/room';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space, touch, type ColorName } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useBoard, useDragState } from './drag';
import { useEntryWords } from './entry-words';

const icons = { round: ClipboardCheck, order: Wrench, coming: Repeat };
const ghostWidth = 170;

function colorOf(entry: Entry): ColorName {
  if (entry.state !== 'waiting') return entry.state === 'late' ? 'warning' : 'muted';
  return entry.kind === 'order' && entry.order.priority === 'urgent' ? 'alarm' : 'muted';
}

function Face({ entry }: { entry: Entry }) {
  const { title, detail } = useEntryWords()(entry);
  const [isWide, isFinished, color] = [useIsWide(), entry.state === 'finished', colorOf(entry)];
  return (
    <>
      <Text
        variant={isWide ? 'label' : 'strong'}
        color={isFinished ? 'muted' : 'ink'}
        numberOfLines={2}
      >
        {title}
      </Text>
      <Inline gap="xs">
        <Icon shape={isFinished ? Check : icons[entry.kind]} size={12} color={color} />
        <Text variant={isWide ? 'tiny' : 'small'} color={color}>
          {detail}
        </Text>
      </Inline>
    </>
  );
}

const pointOf = (event: { absoluteX: number; absoluteY: number }) => ({
  x: event.absoluteX,
  y: event.absoluteY,
});

function Handle({ entry, children }: { entry: Entry; children: ReactElement }) {
  const { drag, onDrop } = useBoard();
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(6)
    .onStart((event) => drag.pickUp(entry, pointOf(event)))
    .onUpdate((event) => void drag.moveTo(pointOf(event)))
    .onEnd((event, wasReleased) => {
      if (wasReleased)
        void drag.targetAt(pointOf(event)).then((target) => target && onDrop(entry, target));
    })
    .onFinalize(() => drag.letGo());
  // A sync can take the entry away while it is in hand.
  useEffect(() => () => void (drag.entry?.key === entry.key && drag.letGo()), [drag, entry.key]);
  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}

/** On a desk all of it drags. On a phone only its grip does, so that the list still scrolls. */
export function Chip({ entry }: { entry: Entry }) {
  const [styles, isWide, { drag, mayMove, onPress }] = [useStyles(), useIsWide(), useBoard()];
  const isInHand = useDragState((drag) => drag.entry?.key === entry.key);
  const isMovable = mayMove && entry.isMovable;

  const chip = (
    <View
      collapsable={false}
      style={[styles.chip, styles[entry.kind], styles[entry.state], isInHand && styles.lifted]}
    >
      <Touchable style={styles.face} onPress={() => drag.hasJustEnded || onPress(entry)}>
        <Face entry={entry} />
      </Touchable>
      {isMovable && !isWide && (
        <Handle entry={entry}>
          <View collapsable={false} style={styles.grip}>
            <Icon shape={GripVertical} />
          </View>
        </Handle>
      )}
    </View>
  );
  return isMovable && isWide ? <Handle entry={entry}>{chip}</Handle> : chip;
}

/** The entry in hand, drawn above the pointer so that a finger does not hide it. */
export function Ghost() {
  const [styles, { drag }] = [useStyles(), useBoard()];
  const entry = useDragState((state) => state.entry);
  if (!entry) return null;
  const transform = drag.ghostPosition.getTranslateTransform();
  return (
    <Animated.View aria-hidden style={[styles.chip, styles.ghost, { transform }]}>
      <View style={styles.face}>
        <Face entry={entry} />
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: { flexDirection: 'row', borderRadius: radius.sm, borderWidth: 1, borderColor: colors.edge },
  order: { backgroundColor: colors.surface },
  round: { backgroundColor: colors.sunken, borderColor: colors.sunken },
  coming: { borderStyle: 'dashed' },
  waiting: {},
  late: { backgroundColor: colors.warningWash, borderColor: colors.warningWash },
  finished: { backgroundColor: colors.surface, borderColor: colors.line },
  lifted: { opacity: 0.35 },
  face: {
    flex: 1,
    justifyContent: 'center',
    minHeight: touch.normal,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  grip: { width: touch.normal, alignItems: 'center', justifyContent: 'center' },
  ghost: {
    position: 'absolute',
    left: -ghostWidth / 2,
    top: -touch.round - space.md,
    width: ghostWidth,
    pointerEvents: 'none',
    backgroundColor: colors.surface,
    borderColor: colors.action,
    boxShadow: `0 6px 16px -6px ${colors.scrim}`,
  },
}));
