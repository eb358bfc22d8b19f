import type { ComparedStop } from '@icm/domain/review/comparison';
import type { CorrectedAnswer } from '@icm/domain/review/corrections';
import { describeVisit } from '@icm/domain/review/describe';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { Heading, Hint, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { AnswerCell } from './answer-cell';

const stopsPerPage = 25;
const columnWidth = 140;
const line = { paddingHorizontal: space.lg, paddingVertical: space.md };
const columnsWide = (count: number) => ({
  flexBasis: count * columnWidth,
  flexGrow: count,
  flexShrink: 1,
});

/** A heading and a cell for each submission. On a phone, two cells go under their heading. */
function Line({ heading, cells }: { heading: ReactNode; cells: ReactNode[] }) {
  return (
    <Inline wrap align="flex-start" style={line}>
      <Stack gap="none" style={columnsWide(1)}>
        {heading}
      </Stack>
      <Inline gap="md" align="flex-start" style={columnsWide(cells.length)}>
        {cells.map((cell, index) => (
          <Stack key={index} grow gap="none">
            {cell}
          </Stack>
        ))}
      </Inline>
    </Inline>
  );
}

interface Props {
  /** Who made each submission. */
  authors: string[];
  onCorrect?: (answer: CorrectedAnswer) => void;
}

function StopCard({ stop, authors, onCorrect }: Props & { stop: ComparedStop }) {
  const visits = stop.visits.map((visit, index) => (
    <>
      {authors.length > 1 && <Text variant="label">{authors[index]}</Text>}
      <Hint color={visit?.skip_reason ? 'warning' : 'muted'}>
        {visit ? describeVisit(visit) : 'Not on their route'}
      </Hint>
    </>
  ));
  return (
    <RowCard>
      <Line
        heading={
          <>
            <Heading level={3} variant="strong">
              {stop.title}
            </Heading>
            <Hint>{stop.tag}</Hint>
          </>
        }
        cells={visits}
      />
      {stop.fields.map(({ key, label, answers, differs }) => (
        <Line
          key={key}
          heading={
            <>
              <Text>{label}</Text>
              {differs && <Hint color="warning">Differs</Hint>}
            </>
          }
          cells={answers.map((answer) =>
            answer ? (
              <AnswerCell answer={answer} onCorrect={onCorrect} />
            ) : (
              <Text color="muted">Not asked</Text>
            ),
          )}
        />
      ))}
    </RowCard>
  );
}

/** Opens on the stops that need a look, where only some do. */
export function StopCards({ stops, ...rest }: Props & { stops: ComparedStop[] }) {
  const [showsAll, setShowsAll] = useState(false);
  const [count, setCount] = useState(stopsPerPage);
  const exceptions = stops.filter(({ isException }) => isException);
  const canFilter = exceptions.length > 0 && exceptions.length < stops.length;
  const listed = canFilter && !showsAll ? exceptions : stops;
  const filters = [
    { value: false, label: `Exceptions · ${exceptions.length}` },
    { value: true, label: `All stops · ${stops.length}` },
  ];
  return (
    <>
      {canFilter && (
        <Segmented label="Stops" options={filters} value={showsAll} onChange={setShowsAll} />
      )}
      {listed.slice(0, count).map((stop) => (
        <StopCard key={stop.id} stop={stop} {...rest} />
      ))}
      {listed.length > count && (
        <Button label="Show more stops" onPress={() => setCount(count + stopsPerPage)} />
      )}
    </>
  );
}
