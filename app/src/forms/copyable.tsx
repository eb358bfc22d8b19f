import Copy from 'lucide-react-native/icons/copy';
import { usePlatform } from '../session/context';
import { IconButton } from '../ui/button';
import { TextBox } from '../ui/inputs/text-box';
import { Inline, Stack } from '../ui/layout';
import { Hint } from '../ui/text';

/** Text that has to be carried to another system, such as a secret or an address. */
export function Copyable({ label, text, hint }: { label: string; text: string; hint?: string }) {
  const { copy, toast } = usePlatform();
  return (
    <Stack gap="xs">
      <Inline align="flex-end">
        <Stack grow>
          <TextBox
            readOnly
            selectTextOnFocus
            label={label}
            value={text}
            onChange={() => undefined}
          />
        </Stack>
        <IconButton
          label={`Copy ${label.toLowerCase()}`}
          icon={Copy}
          onPress={() => copy(text).then(() => toast({ title: 'Copied' }))}
        />
      </Inline>
      {hint !== undefined && <Hint>{hint}</Hint>}
    </Stack>
  );
}
