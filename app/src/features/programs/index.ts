import { createProgram } from '@icm/domain/programs/commands';
import type { AppFeature } from '../../feature';
import { assetDetailSlot } from '../assets/slots';
import { AssetPrograms } from './asset-programs';
import { newProgramAddress, ProgramEditor } from './program-form';
import { ProgramsScreen } from './programs-screen';

const editor = { section: 'work', access: createProgram.access, component: ProgramEditor } as const;

export const programsFeature: AppFeature = {
  screens: [
    {
      path: '/programs/:id?',
      title: 'Programs',
      section: 'work',
      listedAt: 20,
      component: ProgramsScreen,
    },
    { path: newProgramAddress, title: 'New program', ...editor },
    { path: '/programs/:id/edit', title: 'Edit program', ...editor },
  ],
  fills: [assetDetailSlot.fill(AssetPrograms, 60)],
};
