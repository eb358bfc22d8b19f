import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Inline, Stack } from './layout';
import { Heading } from './text';
import { themedStyles } from './theme';
import { radius, space, type Space } from './tokens';

export function Card({ style, ...rest }: ViewProps & { gap?: Space; pad?: Space; grow?: boolean }) {
  return <Stack pad="lg" style={[useStyles().card, style]} {...rest} />;
}

export const Divider = () => <View style={useStyles().divider} />;

/** A card of rows with lines between them. For a list that can be long, use `DataList`. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card pad="none" gap="none">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Stack gap={action ? 'none' : 'sm'}>
      <Inline wrap justify="space-between" style={useStyles().sectionTitle}>
        <Heading variant="label" color="muted">
          {title}
        </Heading>
        {action}
      </Inline>
      <Stack gap="sm">{children}</Stack>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.line },
  sectionTitle: { paddingLeft: space.xs },
}));
