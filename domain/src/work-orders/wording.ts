import { counted } from '../text/count';
import { daysBetween, formatSiteDate } from '../time/site-time';
import type { Priority, WorkKind, WorkOrder, WorkStatus } from './work-order';

export const priorityNames: Record<Priority, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  urgent: 'Urgent',
};

export const workStatusNames: Record<WorkStatus, string> = {
  open: 'Open',
  assigned: 'Assigned',
  in_progress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const workKindNames: Record<WorkKind, string> = {
  corrective: 'Corrective',
  preventive: 'Preventive',
};

/** "WO-1042", or "New" until the server has numbered it. */
export const workOrderCode = ({ number }: Pick<WorkOrder, 'number'>) =>
  number === null ? 'New' : `WO-${number}`;

/** "45 min", "2 h", "1 h 30 min". */
export function formatMinutes(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

/** "Due today", "Due Tue 12 Jan" or "3 days overdue". */
export function describeDue(date: string, today: string): string {
  const days = daysBetween(today, date);
  if (days < 0) return `${counted(-days, 'day')} overdue`;
  return `Due ${['today', 'tomorrow'][days] ?? formatSiteDate(date, days > 180 ? 'date' : 'day')}`;
}
