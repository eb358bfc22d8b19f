import { assets } from '@icm/domain/assets/asset';
import { createPoint } from '@icm/domain/points/commands';
import { limitKinds, type LimitName } from '@icm/domain/points/limits';
import { points } from '@icm/domain/points/point';
import { checkMaySetLimits } from '../../points/limit-rules';
import { number, text } from '../field';
import { recordKind } from '../record-kind';
import { assetField, checkStaysOnAsset, tagOf } from '../references';

function limit(name: LimitName, like: string) {
  const { label } = limitKinds[name];
  return { codec: number, label, also: label, like };
}

export const pointKind = recordKind({
  collection: points,
  schema: createPoint.input,
  refersTo: [assets],
  fields: {
    asset: assetField,
    name: {
      codec: text,
      isRequired: true,
      like: 'point, point name, measurement, parameter, meter, description',
    },
    unit: { codec: text, like: 'units, uom, unit of measure, eng units' },
    low_alarm: limit('low_alarm', 'alarm low, low low, lolo, ll'),
    low_warn: limit('low_warn', 'warning low, low, lo'),
    high_warn: limit('high_warn', 'warning high, high, hi, warning'),
    high_alarm: limit('high_alarm', 'alarm high, high high, hihi, hh, alarm'),
    deadband: { codec: number, like: 'hysteresis' },
    on_delay_s: { codec: number, label: 'On-delay in seconds', like: 'on delay' },
  },
  guarded: ['name', 'unit'],
  identities: [{ field: 'name', of: ({ name, asset_id }) => [name, asset_id], shared: 'with ids' }],
  examples: [
    { asset: 'P101', name: 'Bearing temperature', unit: '°C', high_warn: 60, high_alarm: 80 },
    { asset: 'P101', name: 'Discharge pressure', unit: 'bar', low_alarm: 2, low_warn: 2.5 },
  ],
  nameOf: ({ asset_id = '', name }, directory) => [tagOf(asset_id, directory), name],
  reconcile: (each, { role }) =>
    each((draft) => {
      const { values, existing } = draft;
      checkStaysOnAsset(draft);
      checkMaySetLimits(role, values, existing);
      if (!existing) values.unit ??= '';
    }),
});
