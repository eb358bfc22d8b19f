import { Fragment, isValidElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreValue } from '../store/hooks';
import { Banner } from '../ui/banner';
import { Columns } from '../ui/layout';
import { useIsWide } from '../ui/theme';
import { space, widths } from '../ui/tokens';
import { ScreenHeader, type HeaderProps } from './screen-header';
import { bannerSlot } from './shell-slots';

export interface ScreenProps extends HeaderProps {
  /** The main buttons: in the header on a desk, and under the thumb on a phone. */
  actions?: ReactNode;
  /** Stays at the bottom, whatever the width. */
  footer?: ReactNode;
  /** Turn this off for content that scrolls by itself. */
  scroll?: boolean;
  /** Keeps the content to a width that suits a form. */
  narrow?: boolean;
  children: ReactNode;
}

/** From this size of text, buttons held under the thumb would leave little of the screen. */
const hugeText = 1.75;

const unwrapped = (node: ReactNode) =>
  isValidElement<{ children: ReactNode }>(node) && node.type === Fragment
    ? node.props.children
    : node;

function StorageFailure() {
  const cause = useStoreValue(({ status }) => status.storageError);
  if (!cause) return null;
  return (
    <Banner
      tone="alarm"
      message={`This device could not save. Free some space before you go on. (${cause})`}
    />
  );
}

export function Screen({
  actions,
  footer,
  scroll = true,
  narrow,
  children,
  ...header
}: ScreenProps) {
  const isWide = useIsWide();
  const margin = isWide ? space.xl : space.lg;
  const column = {
    paddingHorizontal: margin,
    gap: space.md,
    maxWidth: narrow ? widths.form + 2 * margin : undefined,
  };
  const body = [column, { paddingTop: space.xs, paddingBottom: isWide ? margin : space.md }];
  const phoneActions = !isWide && actions && <Columns gap="sm">{unwrapped(actions)}</Columns>;
  const actionsScroll = useWindowDimensions().fontScale >= hugeText && scroll;
  const thumbActions = !actionsScroll && phoneActions;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useSafeAreaInsets().top}
      style={{ flex: 1 }}
    >
      <View
        style={{
          paddingHorizontal: margin,
          paddingTop: isWide ? space.md : space.sm,
          paddingBottom: space.sm,
          gap: space.sm,
        }}
      >
        <ScreenHeader {...header} actions={isWide && actions} />
        <StorageFailure />
        <bannerSlot.Fills />
      </View>
      {scroll ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={body}>
          {children}
          {actionsScroll && phoneActions}
        </ScrollView>
      ) : (
        <View style={[body, { flex: 1 }]}>{children}</View>
      )}
      {(footer || thumbActions) && (
        <View
          style={[
            column,
            {
              paddingVertical: space.sm,
              gap: space.sm,
              maxWidth: isWide ? widths.form + 2 * margin : undefined,
            },
          ]}
        >
          {thumbActions}
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
