import { dueAtOn, weekFrom, type Entry } from '@icm/domain/schedule/week';
import { addDays, formatSiteDate, mondayOf } from '@icm/domain/time/site-time';
import { updateWorkOrder } from '@icm/domain/work-orders/commands';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo from 'lucide-react-native/icons/undo-2';
import { useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { usePlatform } from '../../session/context';
import { useCan, useTimezone } from '../../session/hooks';
import { useStoreValue } from '../../store/hooks';
import { Button, IconButton } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { MostTextScale, useIsWide } from '../../ui/room';
import { optionsFrom, Segmented } from '../../ui/segmented';
import { Heading, Hint } from '../../ui/text';
import { space, textScales, touch } from '../../ui/tokens';
import { ReportFailure } from '../../ui/use-action';
import { selectPeople } from '../users/people';
import { useToday } from '../work-orders/orders';
import { Ghost } from './chip';
import { DayAgenda } from './day-agenda';
import { BoardContext, Drag, type Board } from './drag';
import { useEntryWords } from './entry-words';
import { MoveDialog } from './move-dialog';
import { shownNames, useEntries, type Shown } from './use-entries';
import { planOf, useMoves } from './use-moves';
import { WeekGrid } from './week-grid';

/** Unassigned, then operators, then the rest. A leaver stays for as long as the week shows their work. */
function useRows(entries: Entry[]) {
  const assigned = new Set(entries.map(({ assignee_id }) => assignee_id));
  const people = useStoreValue(selectPeople)
    .filter(({ id, active }) => active || assigned.has(id))
    .sort((a, b) => Number(b.role === 'operator') - Number(a.role === 'operator'));
  return [{ id: null, display_name: 'Unassigned' }, ...people];
}

function WeekPicker({ date, onPick }: { date: string; onPick: (date: string) => void }) {
  const [monday, today] = [mondayOf(date), useToday()];
  return (
    <Inline gap="none" style={{ flexShrink: 1 }}>
      <IconButton
        label="Previous week"
        icon={ChevronLeft}
        onPress={() => onPick(addDays(date, -7))}
      />
      <Heading variant="strong" aria-live="polite">
        {`${formatSiteDate(monday, 'dayAndMonth')} – ${formatSiteDate(addDays(monday, 6), 'date')}`}
      </Heading>
      <IconButton label="Next week" icon={ChevronRight} onPress={() => onPick(addDays(date, 7))} />
      <Button label="Today" kind="quiet" onPress={() => onPick(today)} />
    </Inline>
  );
}

function adviceFor(entries: Entry[], isPast: boolean, mayMove: boolean) {
  if (isPast) return 'Older finished work may be missing here. Reports and Work have all of it.';
  if (entries.length === 0)
    return 'Nothing is planned. Rounds and work orders appear here by their due dates.';
  return mayMove ? 'To move an entry, drag it or press it.' : 'Press an entry to open it.';
}

export function ScheduleScreen() {
  const [go, today, timezone, isWide] = [useGo(), useToday(), useTimezone(), useIsWide()];
  const [{ clock, toast }, reportFailure, wordsFor] = [
    usePlatform(),
    useContext(ReportFailure),
    useEntryWords(),
  ];
  const [date, setDate] = useState(today);
  const [shown, setShown] = useState<Shown>('all');
  const [chosen, setChosen] = useState<Entry>();
  const [drag] = useState(() => new Drag(clock));
  const { move, undo, lastMessage } = useMoves();

  const monday = mondayOf(date);
  const week = useMemo(() => weekFrom(monday, timezone), [monday, timezone]);
  const entries = useEntries(week, shown);
  const layout = { dates: week.dates, people: useRows(entries.all), entries };

  const mayMove = useCan(updateWorkOrder);
  const board: Board = {
    drag,
    mayMove,
    onPress: (entry) =>
      mayMove && entry.isMovable ? setChosen(entry) : go.to(wordsFor(entry).address),
    onDrop(entry, { date: day, assignee_id = entry.assignee_id }) {
      const keepsDay = day === entry.date;
      if (keepsDay && assignee_id === entry.assignee_id) return;
      if (!keepsDay && day < today) return toast({ title: 'That day has passed.', isError: true });
      const due_at = keepsDay ? planOf(entry, timezone).due_at : dueAtOn(entry, day, timezone);
      move(entry, { assignee_id, due_at }).catch(reportFailure);
    },
  };

  const footer = (
    <Inline gap="lg" style={{ minHeight: touch.normal, marginTop: 'auto' }}>
      <Hint role="status" color={lastMessage ? 'ink' : 'muted'}>
        {lastMessage ?? adviceFor(entries.all, monday < mondayOf(today), mayMove)}
      </Hint>
      {lastMessage !== undefined && <Button label="Undo" icon={Undo} onPress={undo} />}
    </Inline>
  );
  return (
    <Screen scroll={false}>
      <BoardContext value={board}>
        <View ref={drag.board} collapsable={false} style={{ flex: 1, gap: space.sm }}>
          <Inline justify="space-between">
            <MostTextScale value={textScales.bar}>
              <WeekPicker date={date} onPick={setDate} />
            </MostTextScale>
            {isWide && (
              <Segmented
                label="Show"
                options={optionsFrom(shownNames)}
                value={shown}
                onChange={setShown}
              />
            )}
          </Inline>
          {isWide ? (
            <WeekGrid {...layout} />
          ) : (
            <DayAgenda {...layout} date={date} onPick={setDate} />
          )}
          {footer}
          <Ghost />
        </View>
      </BoardContext>
      {chosen && <MoveDialog entry={chosen} onMove={move} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
