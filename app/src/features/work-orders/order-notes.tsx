import { listOf } from '@icm/domain/api/collection';
import { addWorkNote } from '@icm/domain/work-orders/commands';
import { isUnfinished } from '@icm/domain/work-orders/rules';
import { workNotes, type WorkOrder } from '@icm/domain/work-orders/work-order';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { useSiteTime } from '../../session/hooks';
import { useServerData } from '../../session/server-data';
import { useRecordsWhere } from '../../store/hooks';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { PhotoStrip } from '../photos/photo-strip';
import { useUserName } from '../users/people';
import { PhotosField, type OrderDialogProps } from './order-fields';

const listNotes = listOf(workNotes);

function NoteDialog({ order, onClose }: OrderDialogProps) {
  const { commands, platform } = useSession();
  const blank = { work_order_id: order.id, text: '', photo_ids: [] };
  const form = useCommandForm(addWorkNote, blank, (note) =>
    commands.queue(addWorkNote, { ...note, id: platform.randomId() }, `Note on ${order.title}`),
  );
  return (
    <FormDialog form={form} title="Add note" onClose={onClose}>
      <TextField form={form} name="text" label="Note" multiline />
      <PhotosField form={form} name="photo_ids" label="Photos" />
    </FormDialog>
  );
}

/** Oldest first. The device may lack the notes of a finished order, so the server is asked too. */
function useNotesOn(order: WorkOrder) {
  const kept = useRecordsWhere(workNotes, 'work_order_id', order.id);
  const query = { work_order_id: order.id, limit: 1000 };
  const { data } = useServerData(listNotes, query, { enabled: !isUnfinished(order) });
  const byId = new Map([...(data?.items ?? []), ...kept].map((note) => [note.id, note]));
  return [...byId.values()].sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at));
}

export function OrderNotes({ order }: { order: WorkOrder }) {
  const [notes, siteTime, nameOf] = [useNotesOn(order), useSiteTime(), useUserName()];
  const [isAdding, setAdding] = useState(false);
  return (
    <Section
      title={`Notes and photos · ${notes.length}`}
      action={<Button label="Add note" kind="quiet" icon={Plus} onPress={() => setAdding(true)} />}
    >
      {notes.length > 0 && (
        <RowCard>
          {notes.map(({ id, author_id, author_name, created_at, text, photo_ids }) => (
            <Stack key={id} gap="xs" pad="lg">
              <Hint>
                {[nameOf(author_id) ?? author_name, siteTime(created_at)]
                  .filter(Boolean)
                  .join(' · ')}
              </Hint>
              {text !== null && <Text selectable>{text}</Text>}
              <PhotoStrip ids={photo_ids} />
            </Stack>
          ))}
        </RowCard>
      )}
      {isAdding && <NoteDialog order={order} onClose={() => setAdding(false)} />}
    </Section>
  );
}
