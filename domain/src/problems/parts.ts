import { invalidField } from './general';
import { problem } from './problem';

export const partNumberTaken = () =>
  problem(409, 'part-number-taken', 'Another part already has this number.', {
    field: 'part_number',
  });

export const priceNeedsCurrency = () =>
  invalidField('currency', 'Choose the currency of the price.');
