import type { RecordKindName } from '@icm/domain/imports/kinds';
import type { RecordKind } from '../record-kind';
import { assetKind } from './assets';
import { partKind } from './parts';
import { pointKind } from './points';
import { programKind } from './programs';
import { sensorKind } from './sensors';
import { workOrderKind } from './work-orders';

export const recordKinds: Record<RecordKindName, RecordKind> = {
  assets: assetKind,
  points: pointKind,
  sensors: sensorKind,
  parts: partKind,
  programs: programKind,
  'work-orders': workOrderKind,
};
