import { sumOf } from '@icm/domain/reports/report';
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { Heading, Hint, Text } from '../../ui/text';
import { themedStyles, useColors } from '../../ui/theme';
import { space, textStyles, type ColorName } from '../../ui/tokens';
import { figure } from './wording';

interface Bar {
  /** Short, for the axis. */
  label: string;
  /** In full, for the read-out. */
  name: string;
  /** One for each series. */
  values: number[];
}

export interface Chart {
  title: string;
  /** Stacked from the bottom up. */
  series: { name: string; color: ColorName }[];
  bars: Bar[];
  whenEmpty: string;
}

const heightOf = ({ values }: Bar) => sumOf(values, (value) => value);
const labelWidth = 56;

/** The legend, which also reads out the bar that is under the pointer or was last touched. */
function Legend({ series, bar }: Pick<Chart, 'series'> & { bar?: Bar }) {
  const [styles, colors] = [useStyles(), useColors()];
  return (
    <Inline wrap style={styles.legend}>
      {series.map(({ name, color }, index) => (
        <Inline key={name} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Hint tabular>{bar ? `${name} ${figure(bar.values[index] ?? 0)}` : name}</Hint>
        </Inline>
      ))}
    </Inline>
  );
}

function Axis({ bars }: Pick<Chart, 'bars'>) {
  const styles = useStyles();
  const [width, setWidth] = useState(300);
  const every = Math.ceil((bars.length * labelWidth) / Math.max(width, labelWidth));
  return (
    <View style={styles.axis} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {bars.map(
        ({ label }, index) =>
          index % every === 0 && (
            <Text
              key={index}
              {...tick}
              align="center"
              style={[styles.barLabel, { left: `${(100 * (index + 0.5)) / bars.length}%` }]}
            >
              {label}
            </Text>
          ),
      )}
    </View>
  );
}

const tick = { variant: 'tiny', color: 'muted', numberOfLines: 1 } as const;

export function BarChart({ title, series, bars, whenEmpty }: Chart) {
  const [styles, colors] = [useStyles(), useColors()];
  const [pointedAt, pointAt] = useState(-1);
  const tallest = Math.max(0, ...bars.map(heightOf));
  const percent = scaleLinear([0, tallest], [0, 100]).nice(4);
  const inWords = bars.map(
    ({ name, values }) =>
      `${name}: ${series.map((each, index) => `${each.name} ${values[index]}`).join(', ')}`,
  );

  return (
    <Card gap="xs" style={{ flexGrow: 1 }}>
      <Heading variant="strong" numberOfLines={1}>
        {bars[pointedAt]?.name ?? title}
      </Heading>
      {tallest === 0 ? (
        <View style={styles.empty}>
          <Text color="muted">{whenEmpty}</Text>
        </View>
      ) : (
        <>
          <Legend series={series} bar={bars[pointedAt]} />
          <View
            accessible
            role="img"
            aria-label={[title, ...inWords].join('. ')}
            style={styles.plot}
          >
            {percent
              .ticks(4)
              .filter((value) => tallest < 1 || Number.isInteger(value))
              .map((value) => (
                <View key={value} style={[styles.gridLine, { bottom: `${percent(value)}%` }]}>
                  <Text {...tick} align="right" style={styles.gridLabel}>
                    {figure(value)}
                  </Text>
                </View>
              ))}
            {bars.map(({ values }, index) => (
              <View
                key={index}
                style={[styles.lane, index === pointedAt && { backgroundColor: colors.actionWash }]}
                onTouchStart={() => pointAt(index)}
                onPointerEnter={() => pointAt(index)}
                onPointerLeave={({ nativeEvent }) =>
                  nativeEvent.pointerType === 'mouse' && pointAt(-1)
                }
              >
                {series.map(({ name, color }, layer) => (
                  <View
                    key={name}
                    style={[
                      styles.bar,
                      { height: `${percent(values[layer] ?? 0)}%`, backgroundColor: colors[color] },
                    ]}
                  />
                ))}
              </View>
            ))}
          </View>
          <Axis bars={bars} />
        </>
      )}
    </Card>
  );
}

const gutter = 40;

const useStyles = themedStyles((colors) => ({
  empty: { flexGrow: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
  legend: { columnGap: space.md, rowGap: 0 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  plot: { flexDirection: 'row', height: 132, marginLeft: gutter, marginTop: space.sm },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.line },
  gridLabel: { position: 'absolute', left: -gutter - space.md, top: -7, width: gutter + space.xs },
  lane: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center' },
  bar: { width: '70%', maxWidth: 44 },
  axis: { height: textStyles.tiny.lineHeight, marginLeft: gutter },
  barLabel: { position: 'absolute', width: labelWidth, marginLeft: -labelWidth / 2 },
}));
