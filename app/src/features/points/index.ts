import { createPoint } from '@icm/domain/points/commands';
import type { AppFeature } from '../../feature';
import { assetDetailSlot } from '../assets/slots';
import { AssetPoints } from './asset-points';
import { PointEditor } from './point-form';

const editor = { section: 'assets', access: createPoint.access, component: PointEditor } as const;

export const pointsFeature: AppFeature = {
  screens: [
    { path: '/assets/:asset/points/new', title: 'New point', ...editor },
    { path: '/points/:id/edit', title: 'Edit point', ...editor },
  ],
  fills: [assetDetailSlot.fill(AssetPoints, 20)],
};
