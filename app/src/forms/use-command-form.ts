import { zodResolver } from '@hookform/resolvers/zod';
import type { SiteRecord } from '@icm/domain/api/collection';
import type { Endpoint, InputOf } from '@icm/domain/api/endpoint';
import { Problem } from '@icm/domain/problems/problem';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useSession } from '../session/context';

export interface CommandForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Validates, then saves. Whatever goes wrong appears in the form, with the input kept. */
  submit: () => Promise<void>;
}

type ValuesOf<E extends Endpoint> = InputOf<E> & FieldValues;

/** A form whose rules are those of an endpoint's input, so that it agrees with the server. */
export function useCommandForm<E extends Endpoint>(
  command: E,
  defaultValues: DefaultValues<ValuesOf<E>>,
  save: (input: ValuesOf<E>) => Promise<unknown>,
): CommandForm<ValuesOf<E>> {
  const schema = command.input as z.ZodType<unknown, FieldValues>;
  const resolver = zodResolver(schema, undefined, { raw: true }) as unknown as Resolver<
    ValuesOf<E>
  >;
  const form = useForm<ValuesOf<E>>({ defaultValues, resolver });

  const submit = form.handleSubmit(async (input) => {
    try {
      await save(input);
    } catch (error) {
      const errors = error instanceof Problem ? error.document.errors : [];
      const atFields = errors.filter(({ field }) => field && get(input, field) !== undefined);
      for (const { field, message } of atFields)
        form.setError(field as FieldPath<ValuesOf<E>>, { message });
      if (atFields.length === 0) form.setError('root', { message: (error as Error).message });
    }
  });
  // Enter pressed twice, or Enter and then the button, must not save twice.
  const underWay = useRef<Promise<void>>(undefined);
  return {
    ...form,
    submit: () => (underWay.current ??= submit().finally(() => (underWay.current = undefined))),
  };
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

interface RecordFormOptions<Create extends Endpoint> {
  create: Create;
  update: Endpoint;
  /** The record to edit. Without one, the form creates a record from `blank`. */
  record: SiteRecord | undefined;
  blank: DefaultValues<ValuesOf<Create>>;
  /** Names the record in the outbox. */
  nameOf: (values: ValuesOf<Create>) => string;
}

/** Creates or edits a record through the outbox. An edit sends only the fields that were changed. */
export function useRecordForm<Create extends Endpoint>({
  create,
  update,
  record,
  blank,
  nameOf,
}: RecordFormOptions<Create>) {
  const { commands, platform } = useSession();
  const [{ isEdit, initial }] = useState(() => ({
    isEdit: record !== undefined,
    initial: { id: platform.randomId(), ...blank, ...record },
  }));

  const form = useCommandForm(create, initial, async (values) => {
    const label = `${(isEdit ? update : create).summary}: ${nameOf(values)}`;
    if (!isEdit) return commands.submit(create, values, label);
    const edits = Object.entries(values).filter(
      ([field, value]) => !isSame(value, get(initial, field)),
    );
    if (edits.length > 0)
      await commands.submit(update, { ...Object.fromEntries(edits), id: initial.id }, label);
  });
  return { ...form, id: initial.id };
}

/** `useRecordForm` for a record that is only ever edited. */
export const useEditForm = <Update extends Endpoint>(
  update: Update,
  record: SiteRecord,
  name: string,
) =>
  useRecordForm({
    create: update,
    update,
    record,
    blank: {} as DefaultValues<ValuesOf<Update>>,
    nameOf: () => name,
  });
