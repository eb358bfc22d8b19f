import { createFormTemplate } from '@icm/domain/forms/commands';
import { formTemplates } from '@icm/domain/forms/form-template';
import type { AppFeature } from '../../feature';
import { setupSlot } from '../home/slots';
import { FormEditor } from './form-builder';
import { FormsScreen, newFormAddress } from './forms-screen';
import { planningStep } from './setup-step';

const editor = {
  section: 'rounds',
  access: createFormTemplate.access,
  component: FormEditor,
} as const;

const BuildFormStep = planningStep(formTemplates, {
  title: 'Build a form',
  hint: 'What an operator reads and checks at a machine.',
  address: newFormAddress,
});

export const formsFeature: AppFeature = {
  screens: [
    {
      path: '/form-templates/:id?',
      title: 'Forms',
      section: 'rounds',
      listedAt: 40,
      component: FormsScreen,
    },
    { path: newFormAddress, title: 'New form', ...editor },
    { path: '/form-templates/:id/edit', title: 'Edit form', ...editor },
  ],
  fills: [setupSlot.fill(BuildFormStep, 20)],
};
