import { createFormTemplate } from '@icm/domain/forms/commands';
import { formTemplates } from '@icm/domain/forms/form-template';
import { counted } from '@icm/domain/text/count';
import { byName } from '@icm/domain/text/search';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useGo, useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { NotFound } from '../../navigation/unavailable';
import { useCan } from '../../session/hooks';
import { useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { FormDetail } from './form-detail';

export const newFormAddress = '/form-templates/new';

export function FormsScreen() {
  const go = useGo();
  const { id } = useParams();
  const forms = [...useRecords(formTemplates)].sort(byName);
  const selected = forms.find((form) => form.id === id);
  const canAdd = useCan(createFormTemplate);

  return (
    <SplitScreen
      actions={
        canAdd && (
          <Button
            kind="primary"
            label="New form"
            icon={Plus}
            onPress={() => go.to(newFormAddress)}
          />
        )
      }
      list={
        <DataList
          items={forms}
          selectedId={id}
          row={({ name, fields, version }) => ({
            title: name,
            subtitle: [counted(fields.length, 'field'), `Version ${version}`],
          })}
          onPress={(form) => go.to(`/form-templates/${form.id}`)}
          empty={
            <EmptyState
              icon={ClipboardList}
              title="No forms yet."
              hint={
                canAdd
                  ? 'Make one for each kind of machine, with what to check on it.'
                  : 'A planner makes them.'
              }
            />
          }
        />
      }
      detail={id && (selected ? <FormDetail key={id} form={selected} /> : <NotFound />)}
      placeholder={forms.length > 0 ? 'Choose a form to see its fields and versions.' : undefined}
    />
  );
}
