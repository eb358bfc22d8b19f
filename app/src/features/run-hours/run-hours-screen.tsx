import { assets, type Asset } from '@icm/domain/assets/asset';
import { points } from '@icm/domain/points/point';
import { deleteHourMeter, getRunHoursLog, reviewHeldReading } from '@icm/domain/run-hours/commands';
import { describeHold } from '@icm/domain/run-hours/meter-rules';
import { hourMeters, type HourMeter } from '@icm/domain/run-hours/run-hours';
import { useState } from 'react';
import { DeleteButton } from '../../forms/delete-button';
import { useParams } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { NotFound } from '../../navigation/unavailable';
import { useSession } from '../../session/context';
import { useCan, useSiteTime } from '../../session/hooks';
import { ServerData } from '../../session/server-data';
import { useServerPages } from '../../session/server-pages';
import { useRecord, useRecordsWhere } from '../../store/hooks';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { Columns, Inline } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { useUserName } from '../users/people';
import { hoursDialogs } from './hours-dialogs';
import { formatHours } from './run-hours-link';

const sourceNames = { edit: 'Entered', meter: 'Hour meter', swap: 'Meter replaced' };

function Log({ assetId }: { assetId: string }) {
  const [siteTime, nameOf] = [useSiteTime(), useUserName()];
  const pages = useServerPages(getRunHoursLog, { id: assetId }, { follows: [assets, hourMeters] });
  return (
    <ServerData query={pages}>
      {(entries) => (
        <DataList
          items={entries}
          row={({ hours, at, source, user_id, voided_by }) => ({
            title: formatHours(hours),
            subtitle: [siteTime(at, 'dateAndTime'), sourceNames[source], nameOf(user_id)],
            trailing: voided_by !== null && <Badge label="Set aside" />,
          })}
          onEndReached={pages.loadMore}
          empty={
            <EmptyState
              title="The log is empty."
              hint="A planner enters the hours, or links an hour meter."
            />
          }
        />
      )}
    </ServerData>
  );
}

function HeldReading({ meter: { id, held } }: { meter: HourMeter }) {
  const { commands } = useSession();
  const mayReview = useCan(reviewHeldReading);
  if (!held) return null;
  const review = (accept: boolean) => () =>
    commands.submit(reviewHeldReading, { id, value: held.value, accept });
  return (
    <Banner
      tone="warning"
      message={`${describeHold(held)} It does not count until a planner accepts it.`}
    >
      {mayReview && (
        <Inline wrap>
          <Button label="Discard" onPress={review(false)} />
          <Button label="Accept" onPress={review(true)} />
        </Inline>
      )}
    </Banner>
  );
}

function RunHours({ asset }: { asset: Asset }) {
  const [meter] = useRecordsWhere(hourMeters, 'asset_id', asset.id);
  const point = useRecord(points, meter?.point_id);
  const [dialog, setDialog] = useState<keyof typeof hoursDialogs>();
  const Shown = dialog && hoursDialogs[dialog];
  const mayEdit = useCan(deleteHourMeter) && asset.deleted_at === null;
  return (
    <Screen narrow scroll={false} eyebrow={asset.name}>
      {meter && <HeldReading meter={meter} />}
      <Card gap="sm">
        <Text variant="figure">{formatHours(asset.run_hours)}</Text>
        <Hint>{point ? `From the point “${point.name}”` : 'No hour meter is linked.'}</Hint>
        {mayEdit && (
          <Columns gap="sm">
            <Button label="Update hours" onPress={() => setDialog('edit')} />
            <Button
              label={meter ? 'Meter replaced' : 'Link hour meter'}
              onPress={() => setDialog(meter ? 'swap' : 'link')}
            />
            {meter && (
              <DeleteButton
                command={deleteHourMeter}
                id={meter.id}
                name={point?.name ?? 'the meter'}
                label="Unlink meter"
                consequence="Its readings will no longer move the run hours. The log is kept."
              />
            )}
          </Columns>
        )}
      </Card>
      <Log assetId={asset.id} />
      {Shown && <Shown asset={asset} meter={meter} onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}

export function RunHoursScreen() {
  const asset = useRecord(assets, useParams().id);
  return asset ? <RunHours asset={asset} /> : <NotFound />;
}
