import type { Wording } from '@icm/domain/review/describe';
import { removedUserName } from '@icm/domain/users/user';
import { useMe, useTimezone } from '../../session/hooks';
import { useUserName } from '../users/people';

export function useWording(): Wording {
  const nameOf = useUserName();
  return {
    timezone: useTimezone(),
    units: useMe().settings.units,
    nameOf: (id) => nameOf(id) ?? removedUserName,
  };
}
