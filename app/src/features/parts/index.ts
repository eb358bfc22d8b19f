import { createPart } from '@icm/domain/parts/commands';
import type { AppFeature } from '../../feature';
import { PartEditor } from './part-form';
import { PartsScreen } from './parts-screen';

const forPlanners = { section: 'purchasing', access: createPart.access } as const;

export const partsFeature: AppFeature = {
  screens: [
    { path: '/parts/:id?', title: 'Parts', listedAt: 1, component: PartsScreen, ...forPlanners },
    { path: '/parts/new', title: 'New part', component: PartEditor, ...forPlanners },
    { path: '/parts/:id/edit', title: 'Edit part', component: PartEditor, ...forPlanners },
  ],
};
