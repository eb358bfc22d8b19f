import { getRoundRecord, printRound, signOff } from '@icm/domain/review/commands';
import { compareStops } from '@icm/domain/review/comparison';
import { describeSignOff } from '@icm/domain/review/describe';
import { rounds } from '@icm/domain/rounds/round';
import {
  submissions,
  type RecordedAnswer,
  type Submission,
} from '@icm/domain/submissions/submission';
import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useIsPending } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { useCan, useSiteTime } from '../../session/hooks';
import { ServerData, useServerData, useShareFile } from '../../session/server-data';
import { useRecord, useRecordsWhere } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { CorrectionDialog, SignOffDialog } from './dialogs';
import { ExceptionBadges } from './exception-badges';
import { StopCards } from './stop-cards';
import { useWording } from './use-wording';

/** The device shows what it has at once. The server adds corrections and older submissions. */
function useRoundOf(id: string) {
  const query = useServerData(getRoundRecord, { id }, { follows: [submissions] });
  const roundId = useRecord(submissions, id)?.round_id ?? query.data?.round.id;
  const kept = useRecordsWhere(submissions, 'round_id', roundId);
  const byId = new Map([...(query.data?.submissions ?? []), ...kept].map((one) => [one.id, one]));
  return {
    query,
    round: useRecord(rounds, roundId) ?? query.data?.round,
    all: [...byId.values()].sort((a, b) => Number(b.is_primary) - Number(a.is_primary)),
  };
}

function Byline({ submission }: { submission: Submission }) {
  const [wording, siteTime] = [useWording(), useSiteTime()];
  const [finished, received] = [
    siteTime(submission.submitted_at),
    siteTime(submission.received_at),
  ];
  return (
    <Card gap="xs" style={{ flexGrow: 1 }}>
      <Text variant="strong">{wording.nameOf(submission.submitted_by)}</Text>
      <Hint>{`Finished ${finished}${received === finished ? '' : ` · Received ${received}`}`}</Hint>
      <Hint>
        {useIsPending(submission.id) ? 'Pending sync' : describeSignOff(submission, wording)}
      </Hint>
      <ExceptionBadges exceptions={submission.exceptions} />
    </Card>
  );
}

/** Review mode: a round's answers, read-only, with its other submissions beside them. */
export function SubmissionDetail({ id }: { id: string }) {
  const { query, round, all } = useRoundOf(id);
  const [{ nameOf }, siteTime, share] = [useWording(), useSiteTime(), useShareFile()];
  const isReviewer = useCan(signOff);
  const [signing, setSigning] = useState<string[]>();
  const [correcting, setCorrecting] = useState<RecordedAnswer>();
  const [primary] = all;
  if (!primary) {
    return (
      <Detail title="Submitted round">
        <ServerData query={query}>{() => null}</ServerData>
      </Detail>
    );
  }

  const unsigned = all.filter((one) => !one.reviewed_at).map((one) => one.id);
  const actions = (
    <>
      <Button
        label="Print PDF"
        icon={Printer}
        onPress={() => share(printRound, { id: primary.round_id })}
      />
      {isReviewer && unsigned.length > 0 && (
        <Button kind="primary" label="Sign off" icon={Check} onPress={() => setSigning(unsigned)} />
      )}
    </>
  );
  const timing = round && (round.schedule_id ? `Due ${siteTime(round.due_at)}` : 'On demand');
  return (
    <Detail title={primary.route_name} eyebrow={timing} actions={actions}>
      {all.length > 1 && (
        <Banner message="Submitted more than once. The first counts as the round, and the readings of all are kept." />
      )}
      <Columns>
        {all.map((submission) => (
          <Byline key={submission.id} submission={submission} />
        ))}
      </Columns>
      {query.isLoadingError && (
        <Hint>This copy is from the device. Any corrections show once it has synced.</Hint>
      )}
      <StopCards
        stops={compareStops(all, query.data?.corrected ?? [])}
        authors={all.map((submission) => nameOf(submission.submitted_by))}
        onCorrect={isReviewer && query.data ? setCorrecting : undefined}
      />
      {signing && <SignOffDialog ids={signing} onClose={() => setSigning(undefined)} />}
      {correcting && (
        <CorrectionDialog
          answer={correcting}
          onCorrected={query.refetch}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Detail>
  );
}
