import { Fragment, isValidElement, memo, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreValue } from '../store/hooks';
import { Banner } from '../ui/banner';
import { Columns } from '../ui/layout';
import { ScrollsWithScreen } from '../ui/long-list';
import { useIsShort, useIsWide } from '../ui/room';
import { space, widths } from '../ui/tokens';
import { useProvided } from '../ui/use-provided';
import { ScreenContext } from './pages';
import { ScreenHeader, type HeaderProps } from './screen-header';
import { bannerSlot } from './shell-slots';

export interface ScreenProps extends HeaderProps {
  /** The main buttons: in the header on a desk, and under the thumb on a phone. */
  actions?: ReactNode;
  /** Stays at the bottom, whatever the width. */
  footer?: ReactNode;
  /** Turn this off for content that scrolls by itself. In a short window the screen scrolls anyway. */
  scroll?: boolean;
  /** Keeps the content to a width that suits a form. */
  narrow?: boolean;
  children: ReactNode;
}

const unwrapped = (node: ReactNode) =>
  isValidElement<{ children: ReactNode }>(node) && node.type === Fragment
    ? node.props.children
    : node;

const Banners = memo(function Banners() {
  const cause = useStoreValue(({ status }) => status.storageError);
  return (
    <>
      {cause !== null && (
        <Banner
          tone="alarm"
          message={`This device could not save. Free some space before you go on. (${cause})`}
        />
      )}
      <bannerSlot.Fills />
    </>
  );
});

export function Screen({
  actions,
  footer,
  scroll = true,
  narrow,
  children,
  ...header
}: ScreenProps) {
  const isWide = useIsWide();
  const { fullScreen } = useProvided(ScreenContext);
  const isShort = useIsShort() && (scroll || !fullScreen);
  const margin = isWide ? space.xl : space.lg;
  const column = {
    paddingHorizontal: margin,
    gap: space.md,
    maxWidth: narrow ? widths.form + 2 * margin : undefined,
  };
  const body = [column, { paddingTop: space.xs, paddingBottom: isWide ? margin : space.md }];
  const phoneActions = !isWide && actions && <Columns gap="sm">{unwrapped(actions)}</Columns>;
  const thumbActions = !isShort && phoneActions;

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
        <Banners />
      </View>
      {scroll || isShort ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={body}>
          {/* The end of a list may be far off, so its buttons come first. */}
          {!scroll && phoneActions}
          <ScrollsWithScreen value>{children}</ScrollsWithScreen>
          {scroll && isShort && phoneActions}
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
