import type { StopField } from '@icm/domain/forms/resolve';
import { emptyEntry } from '@icm/domain/round-run/entry';
import { useState } from 'react';
import { Stack } from '../../../ui/layout';
import { FieldInputs } from './field-input';
import { Keypad } from './keypad';
import { scratchEntry } from './live-entry';
import { useFilling } from './use-filling';

/** A form as an operator will meet it. Its answers go nowhere, and finishing it clears them. */
export function FormPreview({ fields }: { fields: readonly StopField[] }) {
  const [entry] = useState(scratchEntry);
  const filling = useFilling({
    id: 'preview',
    fields,
    entry,
    waitsForTap: true,
    onDone: () => entry.change(() => emptyEntry),
  });
  return (
    <Stack gap="sm">
      <FieldInputs filling={filling} />
      {filling.active && <Keypad filling={filling} />}
    </Stack>
  );
}
