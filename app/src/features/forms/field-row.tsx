import { describeCondition } from '@icm/domain/forms/conditions';
import { fieldKindNames, namesPoint, type FormField } from '@icm/domain/forms/field';
import { formatPicked } from '@icm/domain/submissions/format-answer';
import Camera from 'lucide-react-native/icons/camera';
import Gauge from 'lucide-react-native/icons/gauge';
import List from 'lucide-react-native/icons/list';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Type from 'lucide-react-native/icons/type';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';

export const kindIcons = {
  number: Gauge,
  choice: List,
  checkbox: ToggleLeft,
  text: Type,
  photo: Camera,
};

export const labelOf = ({ label }: FormField) => label.trim() || 'New field';

interface Props {
  field: FormField;
  among: readonly FormField[];
  onPress?: () => void;
}

export function FieldRow({ field, among, onPress }: Props) {
  const { kind, required, abnormal, shown_when } = field;
  return (
    <Row
      title={labelOf(field)}
      subtitle={[
        fieldKindNames[kind],
        required && 'Required',
        kind === 'number' && !namesPoint(field) && 'No limits or trend',
        abnormal.length > 0 && `Abnormal: ${abnormal.map(formatPicked).join(', ')}`,
        shown_when && describeCondition(shown_when, among),
      ]}
      leading={<Icon shape={kindIcons[kind]} />}
      trailing={false}
      onPress={onPress}
    />
  );
}
