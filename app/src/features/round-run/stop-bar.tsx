import type { Presence } from '@icm/domain/forms/answer';
import Check from 'lucide-react-native/icons/check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { space, touch } from '../../ui/tokens';

export type StopAction = 'scan' | 'skip' | 'unskip' | 'toggle_running';

interface Props {
  tag: string;
  presence: Presence | undefined;
  isStopped: boolean;
  isSkipped: boolean;
  onAction: (action: StopAction) => void;
}

/** Whether the tag is confirmed, and the two ways of passing a stop without its readings. */
export const StopBar = memo(function StopBar({
  tag,
  presence,
  isStopped,
  isSkipped,
  onAction,
}: Props) {
  const does = (action: StopAction) =>
    ({ kind: 'quiet', style: styles.button, onPress: () => onAction(action) }) as const;
  return (
    <Inline wrap gap="none" style={styles.bar}>
      <Inline gap="xs" style={styles.presence}>
        {presence ? (
          <Inline gap="xs" style={styles.button}>
            <Icon shape={Check} size={16} />
            <Hint>{`Tag ${tag} ${presence}`}</Hint>
          </Inline>
        ) : (
          <Button label={`Scan ${tag}`} icon={ScanLine} {...does('scan')} />
        )}
      </Inline>
      <Button label={isStopped ? 'Is running' : 'Not running'} {...does('toggle_running')} />
      <Button label={isSkipped ? 'Undo skip' : 'Skip'} {...does(isSkipped ? 'unskip' : 'skip')} />
    </Inline>
  );
});

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.sm },
  presence: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  button: {
    flexShrink: 1,
    minHeight: touch.round,
    minWidth: touch.round,
    paddingHorizontal: space.sm,
  },
});
