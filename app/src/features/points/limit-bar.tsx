import { formatExactly } from '@icm/domain/numbers/format-number';
import type { Limits } from '@icm/domain/points/limits';
import type { DisplayUnit } from '@icm/domain/units/units';
import { scaleLinear } from 'd3-scale';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { themedStyles, useColors } from '../../ui/theme';
import { radius, type ColorName } from '../../ui/tokens';
import { describeLimits } from './describe-limits';
import { colorOfValue, limitZones } from './limit-zones';

type Zone = ReturnType<typeof limitZones>[number];

/** The limits alone fix the scale, so the bar holds still while a value is typed. */
function percentScale(lowest: Zone, highest: Zone) {
  const spread = highest.limit - lowest.limit;
  const normalRoom = (limit: number) => Math.max(Math.abs(limit), 2 * spread) || 1;
  const start = lowest.limit - (lowest.side === 'low' ? 0 : normalRoom(lowest.limit));
  const end = highest.limit + (highest.side === 'high' ? 0 : normalRoom(highest.limit));
  const beyond = (end - start) / 5;
  return scaleLinear(
    [lowest.side === 'low' ? start - beyond : start, highest.side === 'high' ? end + beyond : end],
    [0, 100],
  ).clamp(true);
}

/** In percent of the bar. Numbers that are closer than this lean away from each other. */
const labelWidth = 24;
const crowdedWithin = 11;

function labelPlace(at: number, before = -Infinity, after = Infinity) {
  if (after - at < crowdedWithin)
    return { left: at - labelWidth - 0.5, textAlign: 'right' } as const;
  if (at - before < crowdedWithin) return { left: at + 0.5, textAlign: 'left' } as const;
  return { left: at - labelWidth / 2, textAlign: 'center' } as const;
}

function barFor(limits: Limits, unit: DisplayUnit) {
  const zones = limitZones(limits).filter(({ limit, end }) => limit !== end);
  const [lowest, highest] = [zones[0], zones.at(-1)];
  if (!lowest || !highest) return null;
  return {
    zones,
    unit,
    percent: percentScale(lowest, highest),
    label: describeLimits(limits, unit),
  };
}

const Zones = memo(function Zones({
  zones,
  unit,
  percent,
}: NonNullable<ReturnType<typeof barFor>>) {
  const [styles, colors] = [useStyles(), useColors()];
  const places = zones.map(({ limit }) => percent(limit));
  return (
    <>
      <View style={styles.track}>
        {zones.map(({ name, limit, end, severity }) => {
          const [left, right] = [percent(Math.min(limit, end)), percent(Math.max(limit, end))];
          const place = { left: `${left}%`, width: `${right - left}%` } as const;
          return (
            <View key={name} style={[styles.zone, place, { backgroundColor: colors[severity] }]} />
          );
        })}
      </View>
      {zones.map(({ name, limit }, index) => {
        const { left, textAlign } = labelPlace(
          percent(limit),
          places[index - 1],
          places[index + 1],
        );
        return (
          <Text
            key={name}
            variant="tiny"
            color="muted"
            tabular
            maxFontSizeMultiplier={1.3}
            style={[styles.label, { left: `${left}%`, textAlign }]}
          >
            {formatExactly(unit.shownLimit(limit))}
          </Text>
        );
      })}
    </>
  );
});

interface PinProps {
  /** In percent of the bar. */
  at: number | null;
  shape: 'needle' | 'last';
  color: ColorName;
}

/** Hidden and moved in ways that need no new layout, since the needle follows each key press. */
const Pin = memo(function Pin({ at, shape, color }: PinProps) {
  const [styles, colors] = [useStyles(), useColors()];
  const place = at === null ? { opacity: 0 } : ({ transform: [{ translateX: `${at}%` }] } as const);
  return (
    <View style={[styles.rail, place]}>
      <View style={[styles[shape], { backgroundColor: colors[color] }]} />
    </View>
  );
});

interface Props {
  limits: Limits;
  unit: DisplayUnit;
  /** In the point's own unit. */
  value?: number | null;
  /** An earlier value, drawn as a small dot. */
  last?: number | null;
}

/** Where a value stands between its limits. With no limits it draws nothing. */
export function LimitBar({ limits, unit, value = null, last = null }: Props) {
  const styles = useStyles();
  const { low_alarm, low_warn, high_warn, high_alarm } = limits;
  // Neither a digit nor the next pump of the same kind then draws the zones again.
  const bar = useMemo(
    () => barFor({ low_alarm, low_warn, high_warn, high_alarm }, unit),
    [low_alarm, low_warn, high_warn, high_alarm, unit],
  );
  if (!bar) return null;

  return (
    <View accessible role="img" aria-label={bar.label} style={styles.frame}>
      <Zones {...bar} />
      <Pin at={last === null ? null : bar.percent(last)} shape="last" color="muted" />
      <Pin
        at={value === null ? null : bar.percent(value)}
        shape="needle"
        color={value === null ? 'ink' : colorOfValue(value, limits)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => {
  const pin = { position: 'absolute', left: '100%', borderRadius: radius.full } as const;
  return {
    frame: { height: 34, paddingTop: 5 },
    track: {
      height: 8,
      borderRadius: radius.full,
      backgroundColor: colors.sunken,
      overflow: 'hidden',
    },
    zone: { position: 'absolute', height: '100%', opacity: 0.5 },
    // It starts beside the bar, because sticking out on the right would widen a page.
    rail: { position: 'absolute', top: 0, left: '-100%', width: '100%' },
    needle: { ...pin, top: 0, width: 4, height: 18, marginLeft: -2 },
    last: { ...pin, top: 6, width: 6, height: 6, marginLeft: -3 },
    label: { position: 'absolute', top: 19, width: `${labelWidth}%` },
  };
});
