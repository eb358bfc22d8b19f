import type { Entry, Place } from '@icm/domain/schedule/week';
import { formatSiteDate } from '@icm/domain/time/site-time';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { useIsWide } from '../../ui/room';
import { Chip } from './chip';
import { DropArea } from './drop-area';

const mostAtOnce = 40;

/** The first few entries, and a button for more. */
function Chips({
  entries,
  few,
  width,
}: {
  entries: Entry[];
  few: number;
  width?: ViewStyle['width'];
}) {
  const [limit, setLimit] = useState(few);
  // The button takes as much room as the one entry that it would hide.
  const shown = entries.length > limit + 1 ? entries.slice(0, limit) : entries;
  const hidden = entries.length - shown.length;
  return (
    <>
      {shown.map((entry) => (
        <View key={entry.key} style={{ width }}>
          <Chip entry={entry} />
        </View>
      ))}
      {hidden > 0 && (
        <Button
          kind="quiet"
          label={`${hidden} more`}
          onPress={() => setLimit(limit + mostAtOnce)}
        />
      )}
    </>
  );
}

export interface Person {
  id: string | null;
  display_name: string;
}

interface CellProps {
  person: Person;
  date: string;
  entriesAt: (place: Place) => Entry[];
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Cell({ person, date, entriesAt, style, children }: CellProps) {
  const place = { assignee_id: person.id, date };
  const label = `${person.display_name}, ${formatSiteDate(date, 'day')}`;
  return (
    <DropArea {...place} role="group" aria-label={label} style={style}>
      {children}
      <Chips entries={entriesAt(place)} few={3} />
    </DropArea>
  );
}

export function WithoutDay({ entries }: { entries: Entry[] }) {
  const isWide = useIsWide();
  if (entries.length === 0) return null;
  return (
    <Section title={`Undated or overdue · ${entries.length}`}>
      <Inline wrap gap="xs" align="flex-start">
        <Chips entries={entries} few={isWide ? 5 : 1} width={isWide ? 190 : '100%'} />
      </Inline>
    </Section>
  );
}
