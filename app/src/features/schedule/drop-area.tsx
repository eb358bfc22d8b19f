import { useCallback, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { useColors } from '../../ui/theme';
import { useBoard, useDragState, type Target } from './drag';

export function DropArea({ date, assignee_id, style, ...view }: Target & ViewProps) {
  const { targets } = useBoard().drag;
  const target = useMemo(
    () => (assignee_id === undefined ? { date } : { date, assignee_id }),
    [date, assignee_id],
  );
  const register = useCallback(
    (area: View | null) => {
      if (!area) return;
      targets.set(area, target);
      return () => void targets.delete(area);
    },
    [targets, target],
  );
  const { action, actionWash } = useColors();
  const isOver = useDragState(({ over }) => over === target);
  const lit = { backgroundColor: actionWash, boxShadow: `inset 0 0 0 2px ${action}` };
  return <View ref={register} collapsable={false} style={[style, isOver && lit]} {...view} />;
}
