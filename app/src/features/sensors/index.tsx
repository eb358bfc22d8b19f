import { planners } from '@icm/domain/api/access';
import { createSensor } from '@icm/domain/sensors/commands';
import { sensors } from '@icm/domain/sensors/sensor';
import type { AppFeature } from '../../feature';
import { useCan } from '../../session/hooks';
import { useHasRecords } from '../../store/hooks';
import { SetupStep } from '../home/setup-checklist';
import { setupSlot } from '../home/slots';
import { pointCardSlot } from '../points/slots';
import { PointSensors } from './point-sensors';
import { SensorEditor } from './sensor-form';
import { SensorsScreen } from './sensors-screen';

function ConnectSensorsStep() {
  const isDone = useHasRecords(sensors);
  if (!useCan(createSensor)) return null;
  return (
    <SetupStep
      isOptional
      title="Connect sensors"
      hint="Register each device, and give your gateway a secret."
      address="/sensors"
      isDone={isDone}
    />
  );
}

const forAdmins = { section: 'sensors', access: createSensor.access } as const;

export const sensorsFeature: AppFeature = {
  screens: [
    {
      path: '/sensors/:id?',
      title: 'Sensors',
      section: 'sensors',
      access: planners,
      listedAt: 0,
      component: SensorsScreen,
    },
    { path: '/sensors/new', title: 'Register sensor', component: SensorEditor, ...forAdmins },
    { path: '/sensors/:id/edit', title: 'Edit sensor', component: SensorEditor, ...forAdmins },
  ],
  fills: [setupSlot.fill(ConnectSensorsStep, 80), pointCardSlot.fill(PointSensors, 20)],
};
