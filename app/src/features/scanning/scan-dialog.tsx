import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../session/context';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { TextBox, verbatim } from '../../ui/inputs/text-box';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

export type CodeSource = 'scanned' | 'typed';

interface Props {
  title: string;
  /** The label of the box in which the code can be typed. */
  label: string;
  submitLabel: string;
  /** Returns what is wrong with the code, or nothing once it has been used. */
  onCode: (code: string, source: CodeSource) => string | void;
  onClose: () => void;
  children?: ReactNode;
}

/** Reads a code with the camera. It can always be typed, for a worn label or a denied camera. */
export function ScanDialog({ title, label, submitLabel, onCode, onClose, children }: Props) {
  const styles = useStyles();
  const { Scanner } = usePlatform();
  const [hasCamera, setHasCamera] = useState(true);
  const [torch, setTorch] = useState(false);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const lastScanned = useRef('');

  function scanned(code: string) {
    // The camera reports a code many times a second for as long as it is in view.
    if (code === lastScanned.current) return;
    lastScanned.current = code;
    setError(onCode(code, 'scanned') ?? undefined);
  }
  const submit = () =>
    setError(typed.trim() ? (onCode(typed, 'typed') ?? undefined) : 'This is required.');

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button kind="primary" label={submitLabel} onPress={submit} />}
    >
      {hasCamera ? (
        <View style={styles.viewfinder}>
          <Scanner torch={torch} onCode={scanned} onUnavailable={() => setHasCamera(false)} />
          <IconButton
            label={torch ? 'Turn torch off' : 'Turn torch on'}
            icon={torch ? FlashlightOff : Flashlight}
            onPress={() => setTorch(!torch)}
            style={styles.torch}
          />
        </View>
      ) : (
        <Banner message="The camera is not available, so enter it by hand." />
      )}
      <TextBox
        label={label}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={submit}
        error={error}
        {...verbatim}
      />
      {children}
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  viewfinder: {
    height: 240,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  torch: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    backgroundColor: colors.surface,
  },
}));
