import { printLabels } from '@icm/domain/labels/commands';
import {
  labelSheetNames,
  labelSheets,
  labelsPerPage,
  type LabelSheetName,
} from '@icm/domain/labels/sheets';
import { groupBy } from '@icm/domain/lists/group-by';
import { counted } from '@icm/domain/text/count';
import { useState } from 'react';
import { useShareFile } from '../../session/server-data';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { CheckBox } from '../../ui/inputs/check-box';
import { ChoiceBox } from '../../ui/inputs/picker';

const sheetsByPaper = groupBy(labelSheetNames, (name) => labelSheets[name].paper);
const papers = [...sheetsByPaper.keys()].map((value) => ({ value, label: value }));

export function PrintDialog({ assetIds, onClose }: { assetIds: string[]; onClose: () => void }) {
  const share = useShareFile();
  const [sheet, setSheet] = useState<LabelSheetName>('a4');
  const [outlines, setOutlines] = useState(false);
  const { paper, like, width, height } = labelSheets[sheet];
  const options = (sheetsByPaper.get(paper) ?? []).map((value) => ({
    value,
    label: `${labelsPerPage(labelSheets[value])} a page`,
  }));
  const pages = Math.ceil(assetIds.length / labelsPerPage(labelSheets[sheet]));

  return (
    <Dialog title={`Print ${counted(assetIds.length, 'label')}`} onClose={onClose}>
      <ChoiceBox
        label="Paper"
        options={papers}
        value={paper}
        onChange={(next) => setSheet(sheetsByPaper.get(next)?.[0] ?? sheet)}
      />
      <ChoiceBox
        label="Labels"
        hint={`${counted(pages, 'page')} of ${Math.round(width)} × ${Math.round(height)} mm labels, such as Avery ${like}. Print at actual size.`}
        options={options}
        value={sheet}
        onChange={setSheet}
      />
      <CheckBox
        label="Lines to cut along"
        hint="For plain paper."
        value={outlines}
        onChange={setOutlines}
      />
      <Button
        kind="primary"
        label="Make the PDF"
        onPress={() => share(printLabels, { asset_ids: assetIds, sheet, outlines }).then(onClose)}
      />
    </Dialog>
  );
}
