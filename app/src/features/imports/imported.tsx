import { importKinds, type ImportKind } from '@icm/domain/imports/kinds';
import type { ImportReport } from '@icm/domain/imports/report';
import { counted } from '@icm/domain/text/count';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useGo } from '../../navigation/go';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { importAddress } from './address';
import { afterImportSlot } from './slots';

interface Props {
  kind: ImportKind;
  report: ImportReport;
  onAnother: () => void;
}

export function Imported({ kind, report, onAnother }: Props) {
  const go = useGo();
  const rest = Object.entries({
    changed: report.updated,
    'already here': report.unchanged,
    skipped: report.skipped,
  })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${count.toLocaleString('en')} ${outcome}.`);
  return (
    <Card>
      <EmptyState
        icon={CircleCheck}
        title={`${counted(report.created, importKinds[kind].noun)} added.`}
        hint={rest.join(' ') || undefined}
      >
        {kind === 'assets' && (
          <Button
            kind="primary"
            label="Import their points"
            onPress={() => go.replace(importAddress('points'))}
          />
        )}
        <afterImportSlot.Fills kind={kind} />
        <Button label="Import another file" onPress={onAnother} />
        <Button label="Done" onPress={() => go.back()} />
      </EmptyState>
    </Card>
  );
}
