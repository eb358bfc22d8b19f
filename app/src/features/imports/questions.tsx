import type { ImportReport } from '@icm/domain/imports/report';
import { counted } from '@icm/domain/text/count';
import { Card, Section } from '../../ui/card';
import { CheckBox } from '../../ui/inputs/check-box';
import { ChoiceBox, Picker } from '../../ui/inputs/picker';
import { AssetPicker } from '../assets/asset-picker';
import type { ReviewProps } from './use-import';

const mostInView = 5;

const named = ({ count, examples }: ImportReport['missing_assets']) =>
  [...examples.slice(0, mostInView), ...(count > mostInView ? ['…'] : [])].join(', ');

function offersIn({ missing_assets: assets, missing_points: points }: ImportReport) {
  return [
    {
      option: 'create_assets',
      missing: assets,
      label: `Add ${counted(assets.count, 'missing asset')}`,
      hint: named(assets),
    },
    {
      option: 'create_points',
      missing: points,
      label: `Add ${counted(points.count, 'missing point')}`,
      hint: named(points),
    },
    { option: 'skip_points', missing: points, label: 'Otherwise leave their readings out' },
  ].filter(({ missing }) => missing.count > 0);
}

/** What only the person can decide about a file. */
export function Questions({ kind, upload: { options, questions }, report, revise }: ReviewProps) {
  const offers = offersIn(report);
  const namesNoAsset =
    kind !== 'sensors' && report.mapping.some(({ field, column }) => field === 'asset' && !column);
  const asksForAsset = namesNoAsset || options.asset_id !== undefined;
  if (!asksForAsset && offers.length + questions.length === 0) return null;

  const bound = (option: string) => ({
    value: options[option]?.toString(),
    onChange: (value: string | null) => revise({ [option]: value ?? undefined }),
  });
  return (
    <Section title="To decide">
      <Card>
        {asksForAsset && (
          <AssetPicker
            label="Which asset is this file about?"
            noneLabel="Not chosen"
            {...bound('asset_id')}
          />
        )}
        {offers.map(({ option, label, hint }) => (
          <CheckBox
            key={option}
            label={label}
            hint={hint}
            value={options[option] === true}
            onChange={(isOn) => revise({ [option]: isOn })}
          />
        ))}
        {questions.map(({ parameter, text, options: answers }) => {
          const Input = answers.length > mostInView ? Picker<string> : ChoiceBox<string>;
          return <Input key={parameter} label={text} options={answers} {...bound(parameter)} />;
        })}
      </Card>
    </Section>
  );
}
