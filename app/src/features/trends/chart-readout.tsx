import { inWords } from '@icm/domain/text/in-words';
import { day } from '@icm/domain/time/durations';
import { View } from 'react-native';
import { useSiteTime } from '../../session/hooks';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useUserName } from '../users/people';
import { isNear, type ChartModel, type Stop } from './chart-model';

const dotSize = 12;
const yearShownAfter = 180 * day;

/** The read-out's lines: the value, its time, and what kind of value it is. */
function useStopWords(model: ChartModel, stop: Stop): string[] {
  const [siteTime, nameOf] = [useSiteTime(), useUserName()];
  const { unit, now } = model.frame;
  const time = siteTime(stop.at, now - stop.at > yearShownAfter ? 'dateAndTime' : 'dayAndTime');
  if ('kind' in stop) return [stop.label, time];

  const words = [unit.format(stop.value), time];
  if ('taken_by' in stop) {
    words.push(`Read by ${nameOf(stop.taken_by) ?? 'hand'}`, stop.comment ?? '');
  } else if (stop.shows !== 'reading') {
    const { count, min, max } = stop.slice;
    words.push(`${inWords(stop.shows)} of ${count}`, `${unit.number(min)} to ${unit.number(max)}`);
  }
  const marks = model.marks.filter((mark) => isNear(stop.at, mark, model.frame));
  return [...words, ...marks.map(({ label }) => label)].filter(Boolean);
}

export function ChartReadout({ model, stop }: { model: ChartModel; stop: Stop }) {
  const [headline, ...details] = useStopWords(model, stop);
  const { x, y, plot } = model.frame;
  const styles = useStyles();
  const left = x(stop.at);
  // The box stays at the top and on the roomier side, where a finger does not cover it.
  const side =
    left > (plot.left + plot.right) / 2
      ? ({ left: 0, width: left - space.sm, alignItems: 'flex-end' } as const)
      : ({ left: left + space.sm, right: 0, alignItems: 'flex-start' } as const);
  return (
    <>
      <View style={[styles.hair, { left, top: plot.top, height: plot.bottom - plot.top }]} />
      {'value' in stop && (
        <View testID="cursor" style={[styles.dot, { left, top: y(stop.value) }]} />
      )}
      <View style={[styles.room, side, { top: plot.top + space.xs }]}>
        <View testID="read-out" style={styles.box}>
          <Text variant="strong" color="onFill" tabular numberOfLines={2}>
            {headline}
          </Text>
          {details.map((line, index) => (
            <Text key={index} variant="small" color="onFill" tabular numberOfLines={2}>
              {line}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  hair: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.action },
  dot: {
    position: 'absolute',
    width: dotSize,
    height: dotSize,
    margin: -dotSize / 2,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.action,
  },
  room: { position: 'absolute' },
  box: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.ink,
  },
}));
