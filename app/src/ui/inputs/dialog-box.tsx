import { useState, type ReactNode } from 'react';
import { Dialog } from '../dialog';
import { Icon, type IconShape } from '../icon';
import { Inline } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { Labelled, useBoxStyles, type LabelProps } from './labelled';

interface Props extends LabelProps {
  /** The present choice, in words. */
  chosen: string | undefined;
  placeholder: string;
  icon: IconShape;
  children: (close: () => void) => ReactNode;
}

/** Looks like a text box, and opens a dialog in which to choose. */
export function DialogBox({ chosen, placeholder, icon, children, ...labels }: Props) {
  const styles = useBoxStyles();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${chosen ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={[styles.box, Boolean(labels.error) && styles.invalid, { justifyContent: 'center' }]}
      >
        <Inline justify="space-between">
          <Text color={chosen === undefined ? 'muted' : 'ink'} style={{ minWidth: 0 }}>
            {chosen ?? placeholder}
          </Text>
          <Icon shape={icon} />
        </Inline>
      </Touchable>
      {isOpen && (
        <Dialog title={labels.label} onClose={close} scroll={false}>
          {children(close)}
        </Dialog>
      )}
    </Labelled>
  );
}
