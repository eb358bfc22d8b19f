import { id as idSchema, instant } from '@icm/domain/api/fields';
import type { AuditedAct } from '@icm/domain/audit/acts';
import { inWords } from '@icm/domain/text/in-words';
import { useSiteTime } from '../../session/hooks';
import { recordIn } from '../../store/cache';
import { useStoreValue } from '../../store/hooks';

interface Named {
  name?: string;
  title?: string;
  display_name?: string;
  asset_id?: string | null;
  route_id?: string | null;
}

/** Puts entries into words, with names for ids and site times for instants. */
export function useEntryWords() {
  const tables = useStoreValue(({ cache }) => cache.tables);
  const siteTime = useSiteTime();

  const recordWith = (id: string | null | undefined) =>
    Object.values(tables)
      .map((table) => id && recordIn(table, id))
      .find(Boolean) as Named | undefined;

  function nameOf(id: string | null | undefined) {
    const record = recordWith(id);
    return record?.name ?? record?.title ?? record?.display_name;
  }

  function ownerOf(id: string | null) {
    const record = recordWith(id);
    return nameOf(record?.asset_id ?? record?.route_id);
  }

  function textInWords(text: string) {
    if (instant.safeParse(text).success) return siteTime(text, 'dateAndTime');
    if (!idSchema.safeParse(text).success) return text;
    return nameOf(text) ?? ownerOf(text) ?? `#${text.slice(-8)}`;
  }

  function valueInWords(value: unknown): string {
    if (typeof value === 'boolean') return value ? 'yes' : 'no';
    if (typeof value === 'number') return String(value);
    if (typeof value === 'string') return textInWords(value);
    if (Array.isArray(value)) return value.map(valueInWords).join('; ') || 'none';
    const fields = Object.entries(value ?? {}).filter(
      ([field, inner]) => field !== 'id' && inner !== null,
    );
    return (
      fields.map(([field, inner]) => `${inWords(field)}: ${valueInWords(inner)}`).join(', ') ||
      'none'
    );
  }

  return {
    subjectOf({ record_id, record_name, collection }: AuditedAct) {
      const own = record_name ?? nameOf(record_id) ?? inWords(collection?.replace(/s$/, '') ?? '');
      return [ownerOf(record_id), own].filter(Boolean).join(' · ');
    },
    changesOf: ({ changes, overruled }: AuditedAct) => [
      ...changes.map(({ label, from, to }): [string, string] => [
        label,
        from === null ? valueInWords(to) : `${valueInWords(from)} → ${valueInWords(to)}`,
      ]),
      ...overruled.map(({ label, to }): [string, string] => [
        label,
        `${valueInWords(to)} (not applied: a newer change was kept)`,
      ]),
    ],
  };
}
