import { conditionsOn, isSameCondition } from './conditions';
import { namesPoint, pickableAnswers, type FormField } from './field';

type Fault = [property: keyof FormField, message: string];

function conditionFault({ shown_when: condition }: FormField, earlier: FormField[]) {
  if (!condition) return null;
  const source = earlier.find(({ key }) => key === condition.key);
  if (!source) return 'A field can depend only on one above it.';
  const canHold = conditionsOn(source).some((possible) => isSameCondition(possible, condition));
  return canHold ? null : `"${source.label}" can never meet this condition.`;
}

/** What would keep a field from working, given the fields above it. */
export function faultsOf(field: FormField, earlier: FormField[]): Fault[] {
  const faults: Fault[] = [];
  if (earlier.some(({ key }) => key === field.key)) {
    faults.push(['key', 'Another field has this key.']);
  }
  if (field.kind === 'choice' && field.options.length === 0) {
    faults.push(['options', 'Add at least one option.']);
  }
  if (new Set(field.options).size < field.options.length) {
    faults.push(['options', 'Two options are the same.']);
  }
  if (!field.abnormal.every((answer) => pickableAnswers(field).includes(answer))) {
    faults.push(['abnormal', 'Only an answer that the field has can be abnormal.']);
  }
  if (namesPoint(field) && field.kind !== 'number') {
    faults.push(['point_id', 'Only a number field can record to a point.']);
  }
  if (field.point_id && field.point_name) {
    faults.push(['point_name', 'Give a point or a point name, not both.']);
  }
  const unmet = conditionFault(field, earlier);
  if (unmet) faults.push(['shown_when', unmet]);
  return faults;
}
