import type { NewStop } from '@icm/domain/routes/commands';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Picker } from '../../ui/inputs/picker';
import { Columns } from '../../ui/layout';
import { FormPicker } from '../forms/form-picker';
import { moved } from '../forms/reorder-buttons';
import { useMissingPoint } from './missing-points';

interface Props {
  stop: NewStop;
  stops: NewStop[];
  nameOf: (stop: NewStop) => string;
  onChange: (stops: NewStop[]) => void;
  onClose: () => void;
}

export function StopDialog({ stop, stops, nameOf, onChange, onClose }: Props) {
  const index = stops.indexOf(stop);
  const others = stops.filter((other) => other !== stop);
  const places = ['First', ...others.map((other) => `After ${nameOf(other)}`)];
  return (
    <Dialog title={nameOf(stop)} onClose={onClose}>
      <FormPicker
        label="Form"
        value={stop.form_template_id}
        error={useMissingPoint()(stop)}
        onChange={(form_template_id) =>
          onChange(stops.map((other) => (other === stop ? { ...stop, form_template_id } : other)))
        }
      />
      <Picker
        label="Place"
        options={places.map((label, place) => ({ value: place, label, hint: `Stop ${place + 1}` }))}
        value={index}
        onChange={(place) => onChange(moved(stops, index, place ?? index))}
      />
      <Columns>
        <Button kind="danger" label="Remove stop" icon={Trash} onPress={() => onChange(others)} />
        <Button kind="primary" label="Done" onPress={onClose} />
      </Columns>
    </Dialog>
  );
}
