import { actionInWords, actsIn, type AuditedAct } from '@icm/domain/audit/acts';
import { searchAuditLog, type AuditEntry } from '@icm/domain/audit/audit-log';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { DateBox } from '../../forms/date-boxes';
import { Screen } from '../../navigation/screen';
import { useSiteTime } from '../../session/hooks';
import { ServerData } from '../../session/server-data';
import { useServerPages } from '../../session/server-pages';
import { useSettled } from '../../session/use-settled';
import { DataList } from '../../ui/data-list';
import { Dialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Facts } from '../../ui/facts';
import { SearchBox } from '../../ui/inputs/text-box';
import { Columns, Inline } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { TwoLines } from '../../ui/two-lines';
import { PersonPicker, useUserName } from '../users/people';
import { useEntryWords } from './describe-entry';

function Entries({ entries, onEndReached }: { entries: AuditEntry[]; onEndReached?: () => void }) {
  const [siteTime, nameOf, words] = [useSiteTime(), useUserName(), useEntryWords()];
  const acts = useMemo(() => actsIn(entries), [entries]);
  const [open, setOpen] = useState<AuditedAct>();
  const summaryOf = (entry: AuditedAct) =>
    words
      .changesOf(entry)
      .map((change) => change.join(': '))
      .join(' · ');

  return (
    <>
      <DataList
        items={acts}
        row={(entry) => ({
          title: actionInWords(entry),
          subtitle: [words.subjectOf(entry), nameOf(entry.user_id), siteTime(entry.acted_at)],
        })}
        columns={[
          {
            title: 'When',
            value: (entry) => entry.acted_at,
            cell: (entry) => siteTime(entry.acted_at, 'dateAndTime'),
          },
          { title: 'Who', value: (entry) => nameOf(entry.user_id) },
          {
            title: 'What',
            flex: 1.6,
            value: actionInWords,
            cell: (entry) => (
              <TwoLines title={actionInWords(entry)} subtitle={words.subjectOf(entry)} />
            ),
          },
          {
            title: 'Change',
            flex: 2.4,
            value: summaryOf,
            cell: (entry) => <Hint numberOfLines={2}>{summaryOf(entry)}</Hint>,
          },
        ]}
        onPress={setOpen}
        onEndReached={onEndReached}
        empty={<EmptyState title="Nothing matches." hint="Try fewer words, or a later date." />}
      />
      {open && (
        <Dialog title={actionInWords(open)} onClose={() => setOpen(undefined)}>
          <Facts
            facts={[
              ['Record', words.subjectOf(open)],
              ['By', nameOf(open.user_id)],
              ['Done', siteTime(open.acted_at, 'dateAndTime')],
              ['Received', siteTime(open.at, 'dateAndTime')],
              ...words.changesOf(open),
            ]}
          />
        </Dialog>
      )}
    </>
  );
}

const half = { flexBasis: 320, flexGrow: 1, flexShrink: 1 };

export function AuditScreen() {
  const [filter, setFilter] = useState<{ search?: string; user_id?: string; until?: string }>({});
  const pages = useServerPages(searchAuditLog, {
    ...filter,
    search: useSettled(filter.search ?? ''),
  });

  return (
    <Screen title="Settings" scroll={false}>
      <Inline wrap gap="md" align="flex-end">
        <View style={half}>
          <SearchBox
            label="Search the log"
            maxLength={100}
            value={filter.search}
            onChange={(search) => setFilter({ ...filter, search })}
          />
        </View>
        <View style={half}>
          <Columns>
            <PersonPicker
              label="Person"
              noneLabel="Anyone"
              value={filter.user_id}
              onChange={(id) => setFilter({ ...filter, user_id: id ?? undefined })}
            />
            <DateBox
              label="Up to"
              noneLabel="Now"
              value={filter.until}
              onChange={(date) => setFilter({ ...filter, until: date ?? undefined })}
            />
          </Columns>
        </View>
      </Inline>
      <ServerData query={pages}>
        {(entries) => <Entries entries={entries} onEndReached={pages.loadMore} />}
      </ServerData>
    </Screen>
  );
}
