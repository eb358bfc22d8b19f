import { formatSiteDate } from '@icm/domain/time/site-time';
import { Inline } from '../../ui/layout';
import { MostTextScale } from '../../ui/room';
import { Heading, Hint, Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius, space, textScales, touch } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useToday } from '../work-orders/orders';
import { Cell, WithoutDay, type Person } from './cell';
import { DragScroller } from './drag-scroller';
import { DropArea } from './drop-area';
import type { LayoutProps } from './week-grid';

interface Props extends LayoutProps {
  date: string;
  onPick: (date: string) => void;
}

function DayStrip({ dates, date: chosen, onPick }: Props) {
  const [styles, today] = [useStyles(), useToday()];
  return (
    <Inline gap="none" role="radiogroup" aria-label="Day">
      {dates.map((date) => {
        const label = formatSiteDate(date, 'day');
        const [weekday, dayOfMonth] = label.split(' ');
        const color = date === chosen ? 'onFill' : date === today ? 'action' : 'ink';
        return (
          <DropArea key={date} date={date} style={styles.dayArea}>
            <Touchable
              role="radio"
              aria-label={label}
              aria-checked={date === chosen}
              onPress={() => onPick(date)}
              style={[styles.day, date === chosen && styles.chosen]}
            >
              <Text variant="tiny" color={color}>
                {weekday}
              </Text>
              <Text variant="heading" color={color}>
                {dayOfMonth}
              </Text>
            </Touchable>
          </DropArea>
        );
      })}
    </Inline>
  );
}

/** A phone shows one day. An entry is dropped on a person, or on another day of the strip. */
export function DayAgenda(props: Props) {
  const styles = useStyles();
  const { date, people, entries } = props;
  const card = ({ item: person }: { item: Person }) => (
    <Cell person={person} date={date} entriesAt={entries.at} style={styles.person}>
      <Inline wrap justify="space-between" pad="xs">
        <Heading variant="strong">{person.display_name}</Heading>
        {entries.at({ assignee_id: person.id, date }).length === 0 && <Hint>Nothing planned</Hint>}
      </Inline>
    </Cell>
  );
  return (
    <>
      <MostTextScale value={textScales.bar}>
        <DayStrip {...props} />
      </MostTextScale>
      <DragScroller
        data={people}
        renderItem={card}
        ListHeaderComponent={<WithoutDay entries={entries.withoutDay} />}
        contentContainerStyle={{ gap: space.sm }}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  dayArea: { flex: 1, borderRadius: radius.md },
  day: {
    minHeight: touch.round,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.action },
  person: {
    gap: space.xs,
    padding: space.sm,
    minHeight: touch.round,
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
}));
