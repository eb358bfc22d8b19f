import { getReviewQueue } from '@icm/domain/review/commands';
import { submissions } from '@icm/domain/submissions/submission';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { ServerData, useServerData } from '../../session/server-data';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { optionsFrom, Segmented } from '../../ui/segmented';
import { Hint } from '../../ui/text';
import { QueueList } from './queue-list';
import { SubmissionDetail } from './submission-detail';

const emptyTitles = { waiting: 'Nothing awaits review.', signed: 'Nothing is signed off yet.' };

function Queue() {
  const [state, setState] = useState<keyof typeof emptyTitles>('waiting');
  const query = useServerData(getReviewQueue, { state }, { follows: [submissions] });
  const count = query.data ? ` · ${query.data.waiting}` : '';
  const states = optionsFrom({ waiting: `Waiting${count}`, signed: 'Signed off' });
  return (
    <>
      <Segmented label="Show" options={states} value={state} onChange={setState} />
      <ServerData query={query}>
        {({ items, waiting }) =>
          items.length === 0 ? (
            <Card>
              <EmptyState
                icon={ClipboardCheck}
                title={emptyTitles[state]}
                hint="Rounds arrive here as operators submit them, exceptions first."
              />
            </Card>
          ) : (
            <>
              {state === 'waiting' && waiting > items.length && (
                <Hint>{`These are the first ${items.length}. More follow as you sign them off.`}</Hint>
              )}
              <QueueList items={items} canSign={state === 'waiting'} />
            </>
          )
        }
      </ServerData>
    </>
  );
}

export function ReviewScreen() {
  const { id } = useParams();
  return (
    <SplitScreen
      list={<Queue />}
      detail={id && <SubmissionDetail key={id} id={id} />}
      placeholder="Choose a round to see its answers."
    />
  );
}

export const SubmissionScreen = () => <SubmissionDetail id={useParams().id ?? ''} />;
