import Circle from 'lucide-react-native/icons/circle';
import Minus from 'lucide-react-native/icons/minus';
import Square from 'lucide-react-native/icons/square';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConditionMark, conditions } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { MostTextScale } from '../../ui/room';
import { Hint } from '../../ui/text';
import { space } from '../../ui/tokens';
import type { ChartMark } from './chart-additions';
import type { ChartModel } from './chart-model';

const size = 12;

const MarkShape = ({ kind }: Pick<ChartMark, 'kind'>) =>
  kind === 'work' ? (
    <Icon shape={Wrench} color="ink" size={size} />
  ) : (
    <ConditionMark condition={kind} size={size} />
  );

export const ChartMarks = memo(function ChartMarks({ model }: { model: ChartModel }) {
  const { x, plot } = model.frame;
  return model.marks.map(({ at, kind }) => (
    <View
      key={at}
      testID={`mark-${kind}`}
      style={{ position: 'absolute', left: x(at) - size / 2, top: plot.bottom - size - 2 }}
    >
      <MostTextScale value={1}>
        <MarkShape kind={kind} />
      </MostTextScale>
    </View>
  ));
});

const Key = ({ label, children }: { label: string; children: ReactNode }) => (
  <Inline gap="xs">
    {children}
    <Hint>{label}</Hint>
  </Inline>
);

/** Explains only what the chart has in it. */
export const ChartLegend = memo(function ChartLegend({ model }: { model: ChartModel }) {
  const { knots, manual, marks } = model;
  return (
    <Inline grow wrap gap="none" style={{ columnGap: space.md }}>
      {knots.some(({ slice }) => slice.min < slice.max) ? (
        <Key label="Min to max">
          <Icon shape={Square} color="line" size={size} filled />
        </Key>
      ) : (
        <Key label="Readings">
          <Icon shape={Minus} color="ink" size={size} />
        </Key>
      )}
      {manual.length > 0 && (
        <Key label="Round reading">
          <Icon shape={Circle} color="ink" size={size - 2} />
        </Key>
      )}
      {[...new Set(marks.map(({ kind }) => kind))].map((kind) => (
        <Key key={kind} label={kind === 'work' ? 'Work done' : conditions[kind].label}>
          <MarkShape kind={kind} />
        </Key>
      ))}
    </Inline>
  );
});
