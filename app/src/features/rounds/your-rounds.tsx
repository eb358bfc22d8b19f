import { hasAlarm, isSettled } from '@icm/domain/round-run/draft';
import { isFinished, isOverdue, todayFilter } from '@icm/domain/rounds/timing';
import { isFreeFor } from '@icm/domain/rounds/transitions';
import { counted } from '@icm/domain/text/count';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useMe, useTimezone } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Inline, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { useIsWide } from '../../ui/room';
import { Row } from '../../ui/row';
import { Hint, Text } from '../../ui/text';
import { FindingLine } from '../forms/field-input/finding-note';
import { useListedRounds, useRun, useWalking, type ListedRound } from './hooks';
import { NoRounds } from './no-rounds';
import { RoundStatus, useDueWords } from './round-status';
import { StartRouteButton } from './start-route';

const mostRows = 3;

function RoundCard({ round }: { round: ListedRound }) {
  const go = useGo();
  const { start, resume } = useWalking();
  const words = useDueWords();
  const run = useRun(round.id);
  const done = run?.steps.filter(isSettled).length ?? 0;

  function nextAction() {
    if (!run) return { label: 'Start round', onPress: () => start(round) };
    if (done < round.stopCount) return { label: 'Continue round', onPress: () => resume(round.id) };
    return { label: 'Check and submit', onPress: () => go.to(addresses.round(round.id)) };
  }

  return (
    <Card>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="heading">{round.name}</Text>
          <Hint>
            {words.due(round)} · {words.timeLeft(round) ?? counted(round.stopCount, 'stop')}
          </Hint>
        </Stack>
        {run && <Text variant="strong" tabular>{`${done} / ${round.stopCount}`}</Text>}
      </Inline>
      {run && <ProgressBar label="Stops done" fraction={done / round.stopCount} />}
      {run?.steps.some(hasAlarm) && <FindingLine finding="alarm" />}
      <Button kind="primary" large style={useIsWide() && { width: 280 }} {...nextAction()} />
    </Card>
  );
}

/** A card for each round that has been begun, or else for the next one. The rest are rows. */
export function YourRounds() {
  const go = useGo();
  const me = useMe();
  const { now, due } = useDueWords();
  const isToday = todayFilter(now, useTimezone());
  const today = useListedRounds(
    (round, hasDraft) => hasDraft || (isFreeFor(round, me.id) && isToday(round)),
  );

  const waiting = today
    .filter((round) => !round.hasDraft && !isFinished(round))
    .sort((a, b) => Number(isOverdue(a, now)) - Number(isOverdue(b, now)));
  const begun = today.filter(({ hasDraft }) => hasDraft);
  const cards = begun.length > 0 ? begun : waiting.splice(0, 1);

  return (
    <Section title="Your rounds">
      {cards.map((round) => (
        <RoundCard key={round.id} round={round} />
      ))}
      {waiting.length > 0 && (
        <RowCard>
          {waiting.slice(0, mostRows).map((round) => (
            <Row
              key={round.id}
              title={round.name}
              subtitle={[due(round), counted(round.stopCount, 'stop')]}
              trailing={isOverdue(round, now) ? <RoundStatus round={round} now={now} /> : undefined}
              onPress={() => go.to(addresses.round(round.id))}
            />
          ))}
          {waiting.length > mostRows && (
            <Row
              title={`${waiting.length - mostRows} more today`}
              onPress={() => go.toPage('/rounds')}
            />
          )}
        </RowCard>
      )}
      {cards.length === 0 && (
        <Card pad="xs">
          {today.some(({ status }) => status === 'submitted') ? (
            <EmptyState title="Today's rounds are done.">
              <StartRouteButton />
            </EmptyState>
          ) : (
            <NoRounds />
          )}
        </Card>
      )}
    </Section>
  );
}
