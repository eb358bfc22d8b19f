import type { StopField } from '@icm/domain/forms/resolve';
import type { History } from '@icm/domain/round-run/quick';
import type { Session } from '../../../session/session';

export const lastAnswerTo = (_session: Session, { key }: StopField, history: History = {}) =>
  history[key];
