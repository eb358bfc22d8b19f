import { points } from '@icm/domain/points/point';
import { Screen } from '../../navigation/screen';
import { useHasRecords } from '../../store/hooks';
import { Inline, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/room';
import { homeActionSlot, overviewSlot, todaySlot } from './slots';

export function HomeScreen() {
  const hasPoints = useHasRecords(points);
  const showsPlant = useIsWide() && hasPoints;
  const actions = (
    <Inline wrap style={{ flexShrink: 1 }}>
      <homeActionSlot.Fills style={{ flexGrow: 1 }} />
    </Inline>
  );
  const today = (
    <Stack gap="lg">
      <todaySlot.Fills />
    </Stack>
  );
  return (
    <Screen title={showsPlant ? 'Plant overview' : 'Today'} narrow={!showsPlant} actions={actions}>
      {showsPlant ? <overviewSlot.Fills today={today} /> : today}
    </Screen>
  );
}
