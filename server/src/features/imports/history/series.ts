import { fileLimits } from '@icm/domain/imports/file-options';
import { pointFields } from '@icm/domain/points/point';
import { overFileLimit } from '@icm/domain/problems/imports';
import { counted } from '@icm/domain/text/count';
import { CellError, quoted, squashed } from '../../../tables/rows';
import { nameKey, nextId } from '../directory';
import type { Pass } from '../job';
import { checked } from '../references';

export interface SeriesName {
  name: string;
  assetId?: string;
  unit?: string;
}

const newPoint = pointFields.pick({ name: true, unit: true });
const nameThenUnit = /^(.+) [([]([^()[\]]+)[)\]]$/;
const unitKey = (unit: string) => squashed(unit).replace(/^deg/, '');

function missingPoint(
  { name, assetId, unit = '' }: SeriesName,
  { options, directory, findings }: Pass,
) {
  const fields = checked(newPoint, { name, unit });
  if (
    findings.missingPoints.set(nameKey(`${assetId} ${name}`), name).size > fileLimits.missingPoints
  ) {
    throw overFileLimit(counted(fileLimits.missingPoints, 'unknown point'));
  }
  if (!options.create_points) {
    if (options.skip_points) return null;
    throw new CellError(`${assetId ? 'This asset' : 'The site'} has no point ${quoted(name)}.`);
  }
  if (!assetId) throw new CellError(`Choose the asset to add the point ${quoted(name)} to.`);
  const point = { ...fields, id: nextId(), asset_id: assetId };
  directory.addPoint(point);
  directory.newPoints.push(point);
  return point.id;
}

/** The point that a series of readings belongs to. Null for one that is to be left out. */
export function pointIdFor(series: SeriesName, pass: Pass): string | null {
  const { name, assetId } = series;
  const byWholeName = pass.directory.findPoint(name, assetId);
  const [, bareName, unit = series.unit] = (!byWholeName && nameThenUnit.exec(name)) || [];
  const point = bareName ? pass.directory.findPoint(bareName, assetId) : byWholeName;
  if (!point) return missingPoint(series, pass);
  if (unit && point.unit && unitKey(unit) !== unitKey(point.unit)) {
    throw new CellError(
      `These readings are in ${quoted(unit)}, but the point is in ${quoted(point.unit)}.`,
    );
  }
  return point.id;
}
