import { createPart } from '@icm/domain/parts/commands';
import type { Storyline } from './plant';

type Stocked = [
  partNumber: string,
  name: string,
  stock: number,
  minimum: number,
  orderQuantity: number,
  priceInCents: number,
  unit?: string,
];

const catalogue: Record<string, Stocked[]> = {
  'Harbour Bearings & Drives': [
    ['BRG-6309', 'Ball bearing 6309-2Z/C3', 6, 4, 4, 4850],
    ['BRG-NU310', 'Roller bearing NU 310', 1, 2, 2, 13_900],
    ['BELT-SPB', 'V-belt SPB 2000', 12, 6, 6, 2275],
    ['CPL-ELEM', 'Coupling element, size 110', 4, 2, 2, 6400],
  ],
  'Northfield Pump Services': [
    ['SEAL-45', 'Mechanical seal 45 mm', 3, 2, 2, 38_500],
    ['PCK-12', 'Gland packing 12 mm', 3.5, 5, 8, 1890, 'm'],
    ['DIA-KIT', 'Dosing pump diaphragm kit', 5, 2, 3, 14_200],
    ['GSK-150', 'Flange gasket DN150', 24, 10, 20, 640],
  ],
  'Tri-County Industrial Supply': [
    ['OIL-VG68', 'Bearing oil ISO VG 68', 60, 20, 40, 715, 'L'],
    ['GRS-EP2', 'Grease EP2, 400 g cartridge', 30, 12, 24, 890],
    ['FLT-AIR', 'Blower air filter', 8, 4, 4, 5600],
    ['FLT-OIL', 'Oil filter', 6, 3, 6, 2150],
  ],
};

export const stores: Storyline = async ({ planner }) => {
  for (const [rack, [supplier, stocked]] of Object.entries(catalogue).entries()) {
    for (const [shelf, part] of stocked.entries()) {
      const [part_number, name, stock, min_stock, order_qty, unit_price_minor, unit] = part;
      await planner.call(createPart, {
        name,
        part_number,
        unit,
        stock,
        min_stock,
        order_qty,
        supplier,
        unit_price_minor,
        currency: 'USD',
        location: `Rack ${rack + 1}, shelf ${shelf + 1}`,
      });
    }
  }
};
