import { Card, Section } from '../../ui/card';
import { Picker } from '../../ui/inputs/picker';
import { Columns } from '../../ui/layout';
import { Hint } from '../../ui/text';
import type { ReviewProps } from './use-import';

export function ColumnMapping({ kind, report, revise }: ReviewProps) {
  const { columns, mapping, sheets } = report;
  const options = columns.map(({ name, example }) => ({ value: name, label: name, hint: example }));
  const everyField = (columnOf: (column: string | null) => string | undefined) =>
    Object.fromEntries(mapping.map(({ field, column }) => [`map.${field}`, columnOf(column)]));

  // The other fields are sent too, so that none of them takes up a column that this one lets go.
  const choose = (field: string, column: string | null) =>
    revise({ ...everyField((kept) => kept ?? ''), [`map.${field}`]: column ?? '' });

  return (
    <Section title="Columns">
      <Card>
        {sheets.length > 1 && (
          <Picker
            label="Sheet"
            options={sheets.map((name) => ({ value: name, label: name }))}
            value={report.sheet}
            onChange={(sheet) =>
              revise({ ...everyField(() => undefined), sheet: sheet ?? undefined })
            }
          />
        )}
        <Hint>
          {kind === 'readings'
            ? 'Without columns for Point and Value, each column after the time is a point.'
            : 'Check which column of the file feeds each field.'}
        </Hint>
        <Columns minWidth={220}>
          {mapping.map(({ field, label, required, column }) => (
            <Picker
              key={field}
              label={label}
              hint={columns.find(({ name }) => name === column)?.example || undefined}
              noneLabel={required ? 'Choose a column' : 'Not in this file'}
              options={options}
              value={column}
              onChange={(chosen) => choose(field, chosen)}
            />
          ))}
        </Columns>
      </Card>
    </Section>
  );
}
