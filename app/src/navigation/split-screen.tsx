import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Inline, Stack } from '../ui/layout';
import { useIsWide } from '../ui/room';
import { Heading, Hint } from '../ui/text';
import { space } from '../ui/tokens';
import { Screen, type ScreenProps } from './screen';

const IsBesideList = createContext(false);

interface Props extends Pick<ScreenProps, 'title' | 'actions'> {
  list: ReactNode;
  /** A `Detail` of what is selected, if anything is. */
  detail: ReactNode;
  /** Shown beside the list while nothing is selected. Without it the list has the whole width. */
  placeholder?: string;
}

/** A list and the detail of one item: side by side on a desk, one after the other on a phone. */
export function SplitScreen({ list, detail, placeholder, ...screen }: Props) {
  const isWide = useIsWide();
  if (detail && !isWide) return detail;
  const beside =
    detail ||
    (placeholder && (
      <Card grow style={{ justifyContent: 'center' }}>
        <EmptyState title={placeholder} />
      </Card>
    ));
  return (
    <Screen scroll={false} {...screen}>
      <Inline grow gap="lg" align="stretch">
        <Stack grow>{list}</Stack>
        {isWide && Boolean(beside) && (
          <View style={{ flex: 1.1 }}>
            <IsBesideList value>{beside}</IsBesideList>
          </View>
        )}
      </Inline>
    </Screen>
  );
}

type DetailProps = Pick<ScreenProps, 'eyebrow' | 'actions' | 'children'> & { title: string };

/** One item of a `SplitScreen`: a pane beside the list, or a screen of its own on a phone. */
export function Detail(props: DetailProps) {
  if (!useContext(IsBesideList)) return <Screen isDetail {...props} />;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: space.md }}
    >
      <Inline wrap>
        <View style={{ flexGrow: 1, flexShrink: 1 }}>
          {Boolean(props.eyebrow) && <Hint>{props.eyebrow}</Hint>}
          <Heading variant="title">{props.title}</Heading>
        </View>
        {props.actions}
      </Inline>
      {props.children}
    </ScrollView>
  );
}
