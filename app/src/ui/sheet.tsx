import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Inline, Stack } from './layout';
import { ScrollsWithScreen } from './long-list';
import { useHeldLayout, useIsWide } from './room';
import { Heading } from './text';
import { themedStyles } from './theme';
import { radius, space, widths } from './tokens';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Turn this off for content that scrolls by itself. */
  scroll?: boolean;
  footer?: ReactNode;
  /** A further sheet, opened over this one. */
  above?: ReactNode;
  children?: ReactNode;
}

/** The frame that dialogs and questions share. Screens use `Dialog`. */
export function Sheet({ title, onClose, scroll = true, footer, above, children }: SheetProps) {
  const styles = useStyles();
  useHeldLayout();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centred]}>
        <View style={[styles.sheet, isWide && styles.modal, { paddingBottom: bottom }]}>
          <Inline justify="space-between" style={styles.header}>
            <Heading>{title}</Heading>
            <IconButton label="Close" icon={X} color="muted" onPress={onClose} />
          </Inline>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, { flexShrink: 1 }]}>
              <ScrollsWithScreen value={false}>{children}</ScrollsWithScreen>
            </View>
          )}
          {footer && <Stack style={styles.body}>{footer}</Stack>}
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '90%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  modal: { width: widths.dialog, maxWidth: '100%', borderRadius: radius.lg },
  header: { padding: space.sm, paddingLeft: space.lg },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
