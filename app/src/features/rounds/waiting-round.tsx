import { assets } from '@icm/domain/assets/asset';
import { claimRound, moveRound } from '@icm/domain/rounds/commands';
import { isFinished } from '@icm/domain/rounds/timing';
import { mayWork } from '@icm/domain/rounds/transitions';
import { routes, type Stop } from '@icm/domain/routes/route';
import { useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { PendingNote } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { useSession } from '../../session/context';
import { useCan, useMe } from '../../session/hooks';
import { useLookup, useRecord } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { FirstRows } from './first-rows';
import { useWalking, type ListedRound } from './hooks';
import { ModeChoice, RoundFacts } from './round-facts';

/** A round with no draft on this device and no submission. */
export function WaitingRound({ round }: { round: ListedRound }) {
  const go = useGo();
  const me = useMe();
  const { commands } = useSession();
  const { start } = useWalking();
  const [mode, setMode] = useState(me.settings.default_form_mode);
  const [assetOf, route] = [useLookup(assets), useRecord(routes, round.route_id)];
  const stops: Omit<Stop, 'order'>[] = round.plan ?? route?.stops ?? [];

  const isOpen = !isFinished(round) && !round.deleted_at;
  const [canWork, canPlan] = [isOpen && mayWork(round, me), useCan(moveRound) && isOpen];
  const claim = () => commands.queue(claimRound, { id: round.id }, `Claim ${round.name}`);
  const plan = () => go.to(addresses.roundPlan(round.id));

  const actions = canWork && (
    <>
      {canPlan && <Button large label="Move or cancel" onPress={plan} />}
      {!round.assignee_id && <Button large label="Claim" onPress={claim} />}
      <Button large kind="primary" label="Start round" onPress={() => start(round, mode)} />
    </>
  );
  return (
    <Detail title={round.name} actions={actions}>
      <PendingNote recordId={round.id} />
      {round.deleted_at && <Banner message="Its schedule no longer calls for this round." />}
      {canWork && round.started_at && (
        <Banner message="This round has been started, but none of its entries are on this device. Starting it here begins at the first stop." />
      )}
      <RoundFacts round={round} />
      {canWork && <ModeChoice value={mode} onChange={setMode} />}
      <FirstRows givesWay title="Stops" items={stops}>
        {({ id, asset_id }, index) => (
          <Row
            key={id}
            title={assetOf(asset_id)?.name ?? 'Deleted asset'}
            subtitle={[`Stop ${index + 1}`, assetOf(asset_id)?.tag]}
          />
        )}
      </FirstRows>
    </Detail>
  );
}
