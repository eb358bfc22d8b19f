import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { Stack } from './layout';
import { themedStyles } from './theme';
import { space } from './tokens';

/** A narrow, centred page with no navigation, for before a site is open. */
export function PlainPage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
        <Stack gap="lg" style={styles.column}>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: 64,
  },
  column: { width: '100%', maxWidth: 400 },
}));
