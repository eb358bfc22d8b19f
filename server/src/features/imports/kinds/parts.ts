import type { Collection } from '@icm/domain/api/collection';
import { currencies } from '@icm/domain/money/currency';
import { decimalOf, toMinorUnits } from '@icm/domain/money/money';
import { createPart } from '@icm/domain/parts/commands';
import { parts, type Part } from '@icm/domain/parts/part';
import { priceNeedsCurrency } from '@icm/domain/problems/parts';
import { CellError } from '../../../tables/rows';
import { number, text } from '../field';
import { recordKind } from '../record-kind';

/** A file gives a price as money, not in minor units. */
const withPrice: Collection<Part & { unit_price?: number }> = parts;

const currencyQuestion = {
  parameter: 'currency',
  text: 'Which currency are the prices in?',
  options: currencies.map((code) => ({ value: code, label: code })),
};

export const partKind = recordKind({
  collection: withPrice,
  schema: createPart.input,
  refersTo: [],
  fields: {
    name: {
      codec: text,
      isRequired: true,
      like: 'part name, part, item name, description, material description',
    },
    part_number: {
      codec: text,
      like: 'part no, itemnum, item number, item no, sku, material, stock code, code, barcode, number',
    },
    unit: { codec: text, like: 'uom, unit of measure, issue unit' },
    location: { codec: text, like: 'bin, storage location, shelf, area' },
    stock: {
      codec: number,
      like: 'quantity, qty, on hand, quantity on hand, in stock, balance, curbal',
    },
    min_stock: {
      codec: number,
      label: 'Minimum stock',
      like: 'minimum stock, minimum quantity, min qty, minimum, min, reorder point',
    },
    order_qty: { codec: number, label: 'Order quantity', like: 'order quantity, reorder quantity' },
    supplier: { codec: text, like: 'vendor, vendors' },
    unit_price: { codec: number, like: 'price, unit cost, cost' },
    currency: { codec: text },
    unit_price_minor: { codec: number, label: 'Price in minor units', isImportOnly: true },
  },
  identities: [
    { field: 'part_number', of: ({ part_number }) => [part_number], shared: 'never' },
    { field: 'name', of: ({ name }) => [name], shared: 'freely' },
  ],
  examples: [
    {
      name: 'Bearing 6309',
      part_number: '006309',
      location: 'Shelf A2',
      stock: 4,
      min_stock: 2,
      unit_price: 38.5,
      currency: 'USD',
    },
  ],
  nameOf: ({ name, part_number }) => [name, part_number],
  reconcile: (each, { options, findings }) =>
    each(({ values, existing }) => {
      const { unit_price } = values;
      if ((unit_price ?? values.unit_price_minor) === undefined) return;
      const currency = (values.currency ?? options.currency ?? existing?.currency)?.toUpperCase();
      if (!currency) {
        findings.ask(currencyQuestion);
        throw new CellError(priceNeedsCurrency().message);
      }
      values.currency = currency;
      if (unit_price !== undefined) values.unit_price_minor = toMinorUnits(unit_price, currency);
      if (Number.isNaN(values.unit_price_minor))
        throw new CellError(`This has more decimals than ${currency} has.`);
    }, 'unit_price'),
  derived: ({ unit_price_minor: minor = null, currency }) => ({
    unit_price: minor !== null && currency ? { decimal: decimalOf(minor, currency) } : null,
  }),
});
