import Check from 'lucide-react-native/icons/check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Icon, type IconShape } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { MostTextScale } from '../../ui/room';
import { Hint } from '../../ui/text';
import { space, textScales, touch } from '../../ui/tokens';
import { useEntryValue, type LiveEntry } from '../forms/field-input/live-entry';

export type StopAction = 'scan' | 'skip' | 'unskip' | 'toggle_running';

interface ButtonProps {
  label: string;
  icon?: IconShape;
  action: StopAction;
  onAction: (action: StopAction) => void;
}

const BarButton = memo(function BarButton({ action, onAction, ...look }: ButtonProps) {
  return <Button kind="quiet" style={styles.button} onPress={() => onAction(action)} {...look} />;
});

interface Props extends Pick<ButtonProps, 'onAction'> {
  tag: string;
  entry: LiveEntry;
}

/** Whether the tag is confirmed, and the two ways of passing a stop without its readings. */
export const StopBar = memo(function StopBar({ tag, entry, onAction }: Props) {
  const presence = useEntryValue(entry, (current) => current.presence);
  const isStopped = useEntryValue(entry, ({ not_running }) => Boolean(not_running));
  const isSkipped = useEntryValue(entry, ({ skip_reason }) => Boolean(skip_reason));
  const does = (action: StopAction) => ({ action, onAction });
  return (
    <MostTextScale value={textScales.bar}>
      <Inline wrap gap="none" style={styles.bar}>
        <Inline gap="xs" style={styles.presence}>
          {presence ? (
            <Inline gap="xs" style={styles.button}>
              <Icon shape={Check} size={16} />
              <Hint>{`Tag ${tag} ${presence}`}</Hint>
            </Inline>
          ) : (
            <BarButton label={`Scan ${tag}`} icon={ScanLine} {...does('scan')} />
          )}
        </Inline>
        <BarButton
          label={isStopped ? 'Undo not running' : 'Not running'}
          {...does('toggle_running')}
        />
        <BarButton
          label={isSkipped ? 'Undo skip' : 'Skip'}
          {...does(isSkipped ? 'unskip' : 'skip')}
        />
      </Inline>
    </MostTextScale>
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
