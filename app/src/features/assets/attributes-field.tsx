import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { asField } from '../../forms/fields';
import { Button, IconButton } from '../../ui/button';
import { FieldError, type InputProps } from '../../ui/inputs/labelled';
import { TextBox } from '../../ui/inputs/text-box';
import { Columns, Inline, Stack } from '../../ui/layout';

type Pair = [name: string, value: string];

/** Nothing typed is dropped: a value with no name gets one, and values that share a name are joined. */
function toAttributes(pairs: Pair[]) {
  const attributes = new Map<string, string>();
  for (const [typedName, value] of pairs.filter((pair) => pair.join('').trim())) {
    const name = typedName.trim() || 'Note';
    attributes.set(name, [attributes.get(name), value].filter(Boolean).join('; '));
  }
  return Object.fromEntries(attributes);
}

function AttributesBox({ label, value, error, onChange }: InputProps<Record<string, string>>) {
  const [pairs, setPairs] = useState<Pair[]>(Object.entries(value ?? {}));
  function replace(index: number, ...replacement: Pair[]) {
    const next = [...pairs.slice(0, index), ...replacement, ...pairs.slice(index + 1)];
    setPairs(next);
    onChange(toAttributes(next));
  }

  return (
    <Stack>
      {pairs.map(([name, text], index) => (
        <Inline key={index} align="flex-end">
          <Stack grow>
            <Columns minWidth={100} gap="sm">
              <TextBox
                label={`${label} ${index + 1}`}
                placeholder="Make"
                maxLength={200}
                value={name}
                onChange={(typed) => replace(index, [typed, text])}
              />
              <TextBox
                label={`Value ${index + 1}`}
                maxLength={2000}
                value={text}
                onChange={(typed) => replace(index, [name, typed])}
              />
            </Columns>
          </Stack>
          <IconButton label={`Remove ${name || label}`} icon={X} onPress={() => replace(index)} />
        </Inline>
      ))}
      {error !== undefined && <FieldError message={error} />}
      <Button label="Add attribute" icon={Plus} onPress={() => replace(pairs.length, ['', ''])} />
    </Stack>
  );
}

export const AttributesField = asField(AttributesBox);
