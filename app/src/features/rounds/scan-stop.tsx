import { assets, tagKey } from '@icm/domain/assets/asset';
import { isSettled, type Draft, type DraftStop, type Step } from '@icm/domain/round-run/draft';
import { useState } from 'react';
import { useSession } from '../../session/context';
import { useLookup } from '../../store/hooks';
import { Button } from '../../ui/button';
import { ScanDialog, type CodeSource } from '../scanning/scan-dialog';
import { draftsOf } from './drafts';

interface Props {
  draft: Draft;
  /** The stop whose tag is asked for. Without one, any stop's tag is taken at once. */
  expected?: DraftStop;
  onFound: (step: Step, presence: CodeSource) => void;
  onClose: () => void;
}

export function ScanStop({ draft, expected, onFound, onClose }: Props) {
  const [drafts, assetOf] = [draftsOf(useSession()), useLookup(assets)];
  const [other, setOther] = useState<{ step: Step; source: CodeSource }>();

  function stepWithTag(code: string) {
    const { steps } = drafts.runOf(draft);
    // An asset can be given a new tag during a round, and may carry either label.
    const matching = steps.filter(({ stop }) =>
      [stop.tag, assetOf(stop.planned.asset_id)?.tag].some(
        (tag) => tag && tagKey(tag) === tagKey(code),
      ),
    );
    return (
      matching.find(({ stop }) => stop === expected) ??
      matching.find((step) => !isSettled(step)) ??
      matching[0]
    );
  }

  function accept(step: Step, source: CodeSource) {
    onClose();
    onFound(step, source);
  }

  function read(code: string, source: CodeSource) {
    const step = stepWithTag(code);
    setOther(step && { step, source });
    if (!step) return `No stop on this round has the tag ${code.trim()}.`;
    if (expected && step.stop !== expected) return `That is the tag of ${step.stop.name}.`;
    accept(step, source);
  }

  return (
    <ScanDialog
      title={expected ? `Scan ${expected.name}` : 'Scan any stop'}
      label="Tag"
      submitLabel="Confirm tag"
      onCode={read}
      onClose={onClose}
    >
      {other && (
        <Button
          large
          label={`Go to ${other.step.stop.name}`}
          onPress={() => accept(other.step, other.source)}
        />
      )}
    </ScanDialog>
  );
}
