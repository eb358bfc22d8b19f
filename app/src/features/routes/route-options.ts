import { routes } from '@icm/domain/routes/route';
import { counted } from '@icm/domain/text/count';
import { byName } from '@icm/domain/text/search';
import { useRecords } from '../../store/hooks';

export const useRouteOptions = () =>
  [...useRecords(routes)].sort(byName).map(({ id, name, stops }) => ({
    value: id,
    label: name,
    hint: counted(stops.length, 'stop'),
  }));
