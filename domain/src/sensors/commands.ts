import { admins } from '../api/access';
import { id } from '../api/fields';
import { createCommand, deleteCommand, updateCommand } from '../api/standard-commands';
import { sensorFields, sensors } from './sensor';

export const createSensor = createCommand(
  sensors,
  admins,
  sensorFields.partial({ channel: true, scale: true, offset: true }).extend({ id: id.optional() }),
);

export const updateSensor = updateCommand(sensors, admins, sensorFields.partial().extend({ id }));

export const retireSensor = deleteCommand(sensors, admins);
