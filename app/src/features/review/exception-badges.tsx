import { listExceptions } from '@icm/domain/review/exceptions';
import type { ExceptionKind, Submission } from '@icm/domain/submissions/submission';
import CopyX from 'lucide-react-native/icons/copy-x';
import { Badge, conditions, type BadgeProps } from '../../ui/badge';
import { Inline } from '../../ui/layout';

export const exceptionLooks: Partial<Record<ExceptionKind, Omit<BadgeProps, 'label'>>> = {
  conflict: { tone: 'warning', icon: CopyX },
  alarm: conditions.alarm,
  warning: conditions.warning,
  abnormal: conditions.warning,
};

export function ExceptionBadges(submission: Pick<Submission, 'exceptions'>) {
  const exceptions = listExceptions(submission);
  if (exceptions.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {exceptions.map(({ kind, label }) => (
        <Badge key={kind} {...exceptionLooks[kind]} label={label} />
      ))}
    </Inline>
  );
}
