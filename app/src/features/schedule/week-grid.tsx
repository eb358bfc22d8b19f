import type { Entry } from '@icm/domain/schedule/week';
import { counted } from '@icm/domain/text/count';
import { formatSiteDate } from '@icm/domain/time/site-time';
import { formatMinutes } from '@icm/domain/work-orders/wording';
import { ScrollView, View } from 'react-native';
import { Card } from '../../ui/card';
import { Hint, Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useToday } from '../work-orders/orders';
import { Cell, WithoutDay, type Person } from './cell';
import { DragScroller } from './drag-scroller';
import type { Entries } from './use-entries';

export interface LayoutProps {
  dates: string[];
  people: Person[];
  entries: Entries;
}

/** What a person still has to do, so that a planner sees who has room. */
function loadOf(entries: Entry[]) {
  const left = entries.filter(({ state }) => state !== 'finished');
  const orders = left.flatMap((entry) => (entry.kind === 'order' ? entry.order : []));
  const minutes = orders.reduce((sum, { estimated_min }) => sum + (estimated_min ?? 0), 0);
  const rounds = left.filter(({ kind, state }) => kind === 'round' && state === 'waiting').length;
  return [
    orders.length > 0 && counted(orders.length, 'order'),
    minutes > 0 && `about ${formatMinutes(minutes)}`,
    rounds > 0 && counted(rounds, 'round'),
  ]
    .filter(Boolean)
    .join('\n');
}

export function WeekGrid({ dates, people, entries }: LayoutProps) {
  const [styles, today] = [useStyles(), useToday()];
  const row = ({ item: person }: { item: Person }) => (
    <View style={styles.row}>
      <View style={styles.person}>
        <Text variant="strong">{person.display_name}</Text>
        <Hint>{loadOf(dates.flatMap((date) => entries.at({ assignee_id: person.id, date })))}</Hint>
      </View>
      {dates.map((date) => (
        <Cell
          key={date}
          person={person}
          date={date}
          entriesAt={entries.at}
          style={[styles.cell, date < today && styles.past]}
        />
      ))}
    </View>
  );
  return (
    <>
      {entries.withoutDay.length > 0 && (
        <ScrollView style={styles.tray}>
          <WithoutDay entries={entries.withoutDay} />
        </ScrollView>
      )}
      <Card pad="none" gap="none" style={{ flexShrink: 1 }}>
        <View style={styles.header}>
          <View style={styles.person} />
          {dates.map((date) => (
            <View key={date} style={[styles.day, date === today && styles.today]}>
              <Text variant="label" color={date === today ? 'onFill' : 'muted'}>
                {formatSiteDate(date, 'day')}
              </Text>
            </View>
          ))}
        </View>
        <DragScroller data={people} renderItem={row} />
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => {
  const column = { flex: 1, borderLeftWidth: 1, borderColor: colors.line, padding: space.xs };
  return {
    tray: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
    header: { flexDirection: 'row', minHeight: 40 },
    row: { flexDirection: 'row', minHeight: 64, borderTopWidth: 1, borderColor: colors.line },
    person: { width: 140, padding: space.md },
    day: { ...column, alignItems: 'center', justifyContent: 'center' },
    today: { backgroundColor: colors.ink },
    cell: { ...column, gap: space.xs },
    past: { backgroundColor: colors.page },
  };
});
