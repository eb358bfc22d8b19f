import type { Endpoint } from '@icm/domain/api/endpoint';
import type { previewAssetDeletion } from '@icm/domain/assets/commands';
import { DeleteButton } from '../../forms/delete-button';
import { useSession } from '../../session/context';

interface Props {
  record: { id: string; name: string };
  command: Endpoint;
  preview: typeof previewAssetDeletion;
  onDeleted: () => void;
}

/** Deletes an asset or a point, after the server has said what that would affect. */
export function DeleteEquipment({ record: { id, name }, preview, ...rest }: Props) {
  const { api } = useSession();

  async function consequences() {
    const { refusal, effects } = await api.call(preview, { id });
    if (refusal) throw new Error(refusal);
    return [...effects, 'Its readings and history are kept.'];
  }

  return <DeleteButton id={id} name={name} consequence={consequences} {...rest} />;
}
