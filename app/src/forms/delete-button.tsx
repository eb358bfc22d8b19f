import type { Endpoint } from '@icm/domain/api/endpoint';
import Trash from 'lucide-react-native/icons/trash';
import { useSession } from '../session/context';
import { useCan } from '../session/hooks';
import { Button } from '../ui/button';
import { useConfirm } from '../ui/confirm';

interface Props {
  command: Endpoint;
  id: string;
  name: string;
  /** What will be affected, or a function that finds out. */
  consequence: string | (() => Promise<string[]>);
  /** A verb and a noun. By default, the command's summary. */
  label?: string;
  onDeleted?: () => void;
}

export function DeleteButton({
  command,
  id,
  name,
  consequence,
  label = command.summary,
  onDeleted,
}: Props) {
  const { commands } = useSession();
  const confirm = useConfirm();
  const [verb = label] = label.split(' ');

  async function remove() {
    const message = typeof consequence === 'string' ? consequence : await consequence();
    if (
      !(await confirm({
        title: `${verb} ${name}?`,
        message,
        confirmLabel: verb,
        isDestructive: true,
      }))
    )
      return;
    await commands.submit(command, { id }, `${label}: ${name}`);
    onDeleted?.();
  }

  return useCan(command) && <Button kind="danger" label={label} icon={Trash} onPress={remove} />;
}
