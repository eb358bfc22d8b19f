import { assets } from '@icm/domain/assets/asset';
import { routes } from '@icm/domain/routes/route';
import type { Entry } from '@icm/domain/schedule/week';
import { formatMinutes } from '@icm/domain/work-orders/wording';
import { addresses } from '../../navigation/addresses';
import { useSiteTime } from '../../session/hooks';
import { useLookup } from '../../store/hooks';

const joined = (...parts: unknown[]) => parts.filter(Boolean).join(' · ');

export function useEntryWords() {
  const [assetOf, routeOf, siteTime] = [useLookup(assets), useLookup(routes), useSiteTime()];
  return (entry: Entry) => {
    const { state } = entry;
    if (entry.kind === 'round') {
      const { id, route_id, due_at } = entry.round;
      const status = { waiting: 'Round', late: 'Missed', finished: 'Done' }[state];
      const title = routeOf(route_id)?.name ?? 'Round';
      return {
        title,
        detail: joined(siteTime(due_at, 'time'), status),
        address: addresses.round(id),
      };
    }
    if (entry.kind === 'coming') {
      const { id, title, asset_id } = entry.program;
      return {
        title,
        detail: joined(assetOf(asset_id)?.tag, 'Coming'),
        address: addresses.program(id),
      };
    }
    const { id, title, asset_id, priority, estimated_min } = entry.order;
    const waiting =
      priority === 'urgent' ? 'Urgent' : estimated_min && formatMinutes(estimated_min);
    const status = { waiting, late: 'Overdue', finished: 'Done' }[state];
    return {
      title,
      detail: joined(assetOf(asset_id)?.tag, status),
      address: addresses.workOrder(id),
    };
  };
}
