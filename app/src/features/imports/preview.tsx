import { placeOf, type Example, type RowError } from '@icm/domain/imports/report';
import { groupBy } from '@icm/domain/lists/group-by';
import { Card, Section } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import type { ReviewProps } from './use-import';

function Count({ label, count, isFault }: { label: string; count: number; isFault?: boolean }) {
  const color = count === 0 ? 'muted' : isFault ? 'alarm' : 'ink';
  return (
    <Stack gap="none" style={{ flexGrow: 1 }}>
      <Text variant="title" color={color} tabular>
        {count.toLocaleString('en')}
      </Text>
      <Hint>{label}</Hint>
    </Stack>
  );
}

function Faults({ errors }: { errors: RowError[] }) {
  return (
    <Section title="To put right">
      <Card>
        {[...groupBy(errors, ({ column, message }) => `${column} ${message}`)].map(
          ([key, [first, ...alike]]) =>
            first && (
              <Stack key={key} gap="none">
                <Text variant="label" color="alarm">
                  {placeOf(first) || 'The whole file'}
                  {alike.length > 0 && ', and later rows'}
                </Text>
                <Text>{first.message}</Text>
              </Stack>
            ),
        )}
      </Card>
    </Section>
  );
}

function Examples({
  title,
  total,
  examples,
}: {
  title: string;
  total: number;
  examples: Example[];
}) {
  if (examples.length === 0) return null;
  return (
    <Section title={title}>
      <Card gap="sm">
        {examples.map(({ row, name, changes }) => (
          <Stack key={row} gap="none">
            <Text>{name}</Text>
            {changes?.map(({ field, from, to }) => (
              <Hint key={field}>{`${field}: ${from || 'none'} → ${to || 'none'}`}</Hint>
            ))}
          </Stack>
        ))}
        {total > examples.length && (
          <Hint>and {(total - examples.length).toLocaleString('en')} more</Hint>
        )}
      </Card>
    </Section>
  );
}

export function Preview({ kind, report }: ReviewProps) {
  const { created, updated, unchanged, skipped, refused, notes, errors, examples } = report;
  return (
    <>
      {created + updated + unchanged + skipped + refused > 0 && (
        <Section title="Preview">
          <Card>
            <Inline wrap gap="md">
              {kind === 'readings' ? (
                <>
                  <Count label="Readings" count={created} />
                  <Count label="Skipped" count={skipped} />
                </>
              ) : (
                <>
                  <Count label="New" count={created} />
                  <Count label="Changed" count={updated} />
                  <Count label="Unchanged" count={unchanged} />
                </>
              )}
              <Count label="Refused" count={refused} isFault />
            </Inline>
            {notes.map((note) => (
              <Hint key={note}>{note}</Hint>
            ))}
          </Card>
        </Section>
      )}
      {errors.length > 0 && <Faults errors={errors} />}
      <Examples
        title="Would change"
        total={updated}
        examples={examples.filter(({ changes }) => changes)}
      />
      <Examples
        title="Would add"
        total={created}
        examples={examples.filter(({ changes }) => !changes)}
      />
    </>
  );
}
