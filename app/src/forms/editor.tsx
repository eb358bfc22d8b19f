import type { Collection, SiteRecord } from '@icm/domain/api/collection';
import { useState, type ComponentType } from 'react';
import { useParams } from '../navigation/go';
import { NotFound } from '../navigation/unavailable';
import { useRecord } from '../store/hooks';

/** A screen that gives a form the record whose `:id` is in the address, or none for a new one. */
export function editorFor<Row extends SiteRecord>(
  collection: Collection<Row>,
  Form: ComponentType<{ record?: Row }>,
) {
  return function Editor() {
    const { id } = useParams();
    const current = useRecord(collection, id);
    // A reset of the cache takes the record away for a while, which must not close the form.
    const [opened, setOpened] = useState(current);
    if (current && !opened) setOpened(current);
    const record = current ?? opened;
    return id && !record ? <NotFound /> : <Form record={record} />;
  };
}
