import { admins } from '../api/access';
import { id } from '../api/fields';
import { createCommand, deleteCommand, updateCommand } from '../api/standard-commands';
import { sensorFields, sensors, sensorWithHealthSchema as output } from './sensor';

const newSensor = sensorFields
  .partial({ channel: true, scale: true, offset: true })
  .extend({ id: id.optional() });
const sensorEdit = sensorFields.partial().extend({ id });

export const createSensor = { ...createCommand(sensors, admins, newSensor), output };

export const updateSensor = { ...updateCommand(sensors, admins, sensorEdit), output };

export const retireSensor = { ...deleteCommand(sensors, admins), output };
