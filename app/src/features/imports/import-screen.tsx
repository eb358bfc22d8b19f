import { exportKind } from '@icm/domain/exports/commands';
import { importKindNames, importKinds, type ImportKind } from '@icm/domain/imports/kinds';
import { counted } from '@icm/domain/text/count';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import { useParams } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useShareFile } from '../../session/server-data';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Columns, Inline, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Hint, Text } from '../../ui/text';
import { ColumnMapping } from './column-mapping';
import { Imported } from './imported';
import { Preview } from './preview';
import { Questions } from './questions';
import { useImport, type Upload } from './use-import';

const changesIn = ({ stage, report }: Upload) =>
  stage === 'checked' && report?.errors.length === 0 ? report.created + report.updated : 0;

function standingOf(upload: Upload) {
  const { stage, report } = upload;
  if (stage === 'checking') return 'Checking the file…';
  if (stage === 'importing') return 'Importing…';
  if (stage === 'failed') return 'It is safe to try again: nothing is imported twice.';
  if (report?.errors.length) return 'Nothing is imported until the whole file can be read.';
  return changesIn(upload) > 0 ? 'Ready to import.' : 'This file would change nothing.';
}

function ImportOf({ kind }: { kind: ImportKind }) {
  const { upload, pick, revise, apply, discard } = useImport(kind);
  const share = useShareFile();
  const { label, noun, hint } = importKinds[kind];
  const title = `Import ${label.toLowerCase()}`;

  if (!upload) {
    return (
      <Screen title={title}>
        <Card>
          <EmptyState
            icon={FileUp}
            title="Choose a CSV or XLSX file."
            hint={`${hint} You see a preview before anything changes.`}
          >
            <Button kind="primary" label="Choose file" onPress={pick} />
            <Button
              label="Download a template"
              icon={Download}
              onPress={() => share(exportKind[kind], { template: true })}
            />
          </EmptyState>
        </Card>
      </Screen>
    );
  }

  const { file, stage, report, failure = '', fraction } = upload;
  if (report && stage === 'imported') {
    return (
      <Screen title={title}>
        <Imported kind={kind} report={report} onAnother={discard} />
      </Screen>
    );
  }

  const changes = changesIn(upload);
  const isImporting = stage === 'importing';
  const review = report && !isImporting && { kind, upload, report, revise };
  return (
    <Screen
      title={title}
      actions={
        <>
          <Button label="Choose file" disabled={isImporting} onPress={pick} />
          <Button
            kind="primary"
            label={changes > 0 ? `Import ${counted(changes, noun)}` : 'Import'}
            disabled={changes === 0}
            onPress={apply}
          />
        </>
      }
    >
      <Card gap="sm">
        <Inline>
          <Stack gap="none" grow>
            <Text variant="strong">{file.name}</Text>
            <Hint role="status">{standingOf(upload)}</Hint>
          </Stack>
          <IconButton label="Start again" icon={X} disabled={isImporting} onPress={discard} />
        </Inline>
        {(isImporting || stage === 'checking') && (
          <ProgressBar label="Progress" fraction={fraction} />
        )}
      </Card>
      {stage === 'failed' && (
        <Banner tone="alarm" message={failure}>
          <Button label="Try again" onPress={() => revise({})} />
        </Banner>
      )}
      {review && (
        <Columns minWidth={400} gap="lg">
          <Stack>
            <Questions {...review} />
            <Preview {...review} />
          </Stack>
          {report.columns.length > 0 && <ColumnMapping {...review} />}
        </Columns>
      )}
    </Screen>
  );
}

export function ImportScreen() {
  const asked = useParams<'kind'>().kind;
  const kind = importKindNames.find((name) => name === asked) ?? 'assets';
  return <ImportOf key={kind} kind={kind} />;
}
