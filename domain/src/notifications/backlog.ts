import { counted } from '../text/count';
import { noticeCategorySchema, type Notice } from './notice';

export const mostShownAtOnce = 3;

const rankOf = ({ category }: Notice) => noticeCategorySchema.options.indexOf(category);

/** What a device shows of notices that arrive together, oldest first: a few, or else one for all. */
export function toShow(notices: Notice[]): Notice[] {
  if (notices.length <= mostShownAtOnce) return notices;
  const worst = notices.reduce((a, b) => (rankOf(b) <= rankOf(a) ? b : a));
  const body = `${worst.body} (and ${counted(notices.length - 1, 'more notification')})`;
  const alert_count = notices.reduce(
    (sum, { data }) => sum + (data.alert_count ?? (data.alert_id ? 1 : 0)),
    0,
  );
  return [{ ...worst, body, data: alert_count > 1 ? { ...worst.data, alert_count } : worst.data }];
}
