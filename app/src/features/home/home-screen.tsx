import { Screen } from '../../navigation/screen';
import { Inline, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/theme';
import { homeActionSlot, overviewSlot, todaySlot } from './slots';

export function HomeScreen() {
  const isWide = useIsWide();
  const actions = (
    <Inline wrap>
      <homeActionSlot.Fills style={{ flexGrow: 1 }} />
    </Inline>
  );
  return (
    <Screen title="Today" actions={actions}>
      {isWide && <overviewSlot.Fills />}
      <Stack gap="lg">
        <todaySlot.Fills />
      </Stack>
    </Screen>
  );
}
