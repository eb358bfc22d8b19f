import type { InputOf } from '@icm/domain/api/endpoint';
import { createWorkOrder } from '@icm/domain/work-orders/commands';
import Camera from 'lucide-react-native/icons/camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useContext, useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { ChoiceField, TextField } from '../../forms/fields';
import { FormError } from '../../forms/form-error';
import { useCommandForm } from '../../forms/use-command-form';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useSession } from '../../session/context';
import { shelf } from '../../store/shelves';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { ReportFailure } from '../../ui/use-action';
import { AssetField } from '../assets/asset-picker';
import { useAssetTree } from '../assets/asset-tree';
import { ScanDialog } from '../scanning/scan-dialog';
import { PhotosField, priorities } from './order-fields';

/** Unsent reports, by the asset from which each was begun. A phone may end the app behind its camera. */
export const reportDrafts = shelf<InputOf<typeof createWorkOrder>>('problem-reports');

export function ReportProblemButton({ assetId, style }: { assetId?: string; style?: ViewStyle }) {
  const go = useGo();
  const open = () => go.to(addresses.reportProblem(assetId));
  return <Button label="Report problem" icon={Camera} onPress={open} style={style} />;
}

function ScanAsset({ onFound }: { onFound: (id: string) => void }) {
  const tree = useAssetTree();
  const [isScanning, setScanning] = useState(false);
  function choose(tag: string) {
    const asset = tree.withTag(tag);
    if (!asset) return `No asset has the tag ${tag.trim()}.`;
    setScanning(false);
    onFound(asset.id);
  }
  return (
    <>
      <IconButton label="Scan tag" icon={ScanLine} onPress={() => setScanning(true)} />
      {isScanning && (
        <ScanDialog
          title="Scan a tag"
          label="Tag"
          submitLabel="Use asset"
          onCode={choose}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}

function useReportForm(assetId: string) {
  const { commands, platform, shelves, store } = useSession();
  const [go, reportFailure] = [useGo(), useContext(ReportFailure)];
  const [{ key, draft }] = useState(() => {
    const drafts = reportDrafts.select(store.getState());
    const found = assetId || (Object.keys(drafts)[0] ?? 'any');
    return { key: found, draft: drafts[found] };
  });
  const leave = async () => {
    await shelves.save(reportDrafts, { [key]: null });
    go.back('/');
  };

  const blank = { asset_id: assetId, title: '', description: '', photo_ids: [], is_request: true };
  const form = useCommandForm(
    createWorkOrder,
    { priority: 'medium', ...blank, ...draft },
    async (report) => {
      const id = platform.randomId();
      await commands.queue(createWorkOrder, { ...report, id }, `Report problem: ${report.title}`);
      platform.toast({ title: 'Problem reported' });
      await leave();
    },
  );

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) =>
          void (name && shelves.save(reportDrafts, { [key]: { ...values } }).catch(reportFailure)),
      }),
    [subscribe, shelves, key, reportFailure],
  );
  return { form, isResumed: draft !== undefined, discard: leave };
}

export function ReportProblemScreen() {
  const { form, isResumed, discard } = useReportForm(useParams<'asset'>().asset ?? '');
  const footer = (
    <>
      <FormError form={form} />
      <Button large kind="primary" label="Send report" onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow footer={footer}>
      {isResumed && (
        <Banner message="You began this report earlier.">
          <Button label="Discard" onPress={discard} />
        </Banner>
      )}
      <Card gap="lg">
        <Inline align="flex-end" gap="xs">
          <Stack grow>
            <AssetField form={form} name="asset_id" label="Asset" />
          </Stack>
          <ScanAsset onFound={(id) => form.setValue('asset_id', id, { shouldValidate: true })} />
        </Inline>
        <TextField form={form} name="title" label="What is wrong?" placeholder="Gland is leaking" />
        <TextField form={form} name="description" label="Details" multiline />
        <PhotosField form={form} name="photo_ids" label="Photos" />
        <ChoiceField form={form} name="priority" label="Priority" options={priorities} />
      </Card>
    </Screen>
  );
}
