import { readFile } from 'node:fs/promises';
import { addOrder } from '../server/test/support/work';
import {
  button,
  choose,
  dialog,
  fill,
  follow,
  goOffline,
  goOnline,
  pick,
  press,
  see,
  seeNo,
  synced,
  textBox,
} from './support/actions';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

/** Stands in for a phone's share sheet, and keeps the files that it is given. */
const offerShareSheet = (page) =>
  page.evaluate(() => {
    window.shared = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      window.shared.push({ name: file.name, text: await file.text() });
    };
  });

async function takeStep(page, label) {
  await press(page, label);
  await press(dialog(page), label);
}

test('a planner drafts a purchase order on a phone and shares its CSV', async ({ open, plant }) => {
  const page = await open(plant.planner, '/purchase-orders');
  await see(page, 'No open purchase orders.');
  await press(page, 'New purchase order');
  await fill(page, { Supplier: 'Harbour Bearings' });
  await pick(page, 'Part 1', 'Ball bearing 6309');
  await press(page, 'Add line');
  await press(page, 'Add line');
  await pick(page, 'Part 3', 'Lip seal');
  await fill(page, { 'Quantity 1': 0, 'Unit price 3': 5 });
  await textBox(page, 'Unit price 1').pressSequentially('12,50');
  await press(page, 'Remove line 2');

  await pick(page, 'Currency', 'JPY');
  await press(page, 'Save');
  await see(page, 'Enter more than 0.');
  await see(page, 'JPY has no decimals.');
  await inspect(page, 'purchase-order-form');
  await pick(page, 'Currency', 'USD');
  await fill(page, { 'Quantity 1': 2 });
  await see(page, 'Total 30.00 USD');
  await expect(textBox(page, 'Unit price 2')).toHaveValue('5.00');
  await press(page, 'Save');

  await see(page, 'PO-0001');
  await offerShareSheet(page);
  await press(page, 'Export CSV');
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual([{ name: 'PO-0001.csv', text: expect.stringMatching(/Total,+3000,30\.00,USD/) }]);
  await inspect(page, 'purchase-order');

  await goOffline(page);
  await press(page, 'Edit');
  await expect(textBox(page, 'Unit price 1')).toHaveValue('12.50');
  await fill(page, { 'Quantity 2': 3 });
  await press(page, 'Save');
  await see(page, 'It can be exported once it has synced.');
  await see(page, '40.00 USD');
  const [order] = await plant.admin.list('/api/purchase-orders');
  await plant.admin.patch(`/api/purchase-orders/${order.id}`, { status: 'sent' });
  await goOnline(page);
  await see(page, 'A change that you made here was not accepted.');
  await see(page, '30.00 USD');
  await expect(button(page, 'Edit')).toBeHidden();
});

test('low stock becomes an order in one tap, and its delivery restocks', async ({
  open,
  plant,
}) => {
  const page = await open(plant.planner, '/parts', { viewport: desk });
  await press(page, 'Add part');
  await fill(page, {
    Name: 'Bearing oil',
    'In stock': 30,
    Minimum: 20,
    Unit: 'L',
    Supplier: 'Tri-County Supply',
    'Unit price': '7.15',
  });
  await inspect(page, 'part-form');
  await press(page, 'Save');

  await press(page, 'Adjust stock');
  await fill(page, { 'On the shelf now': '12.5', Reason: 'A drum leaked' });
  await press(page, 'Save');
  await see(page, '−17.5 L');
  await inspect(page, 'parts');

  await press(page, 'Order low stock');
  await see(page, '7.5 L × 7.15');
  await see(page, '53.63 USD');
  const download = page.waitForEvent('download');
  await press(page, 'Export PDF');
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
  await takeStep(page, 'Mark as sent');
  await takeStep(page, 'Receive');
  await synced(page);

  await follow(page, 'Purchase orders');
  await choose(page, 'Finished');
  await see(page, 'PO-0001');
  await inspect(page, 'purchase-orders');
  await follow(page, 'Parts');
  await see(page, '20 L');
  await seeNo(page, 'needs ordering');

  const work = await addOrder(plant, { parts: [{ part: 'Shim set', qty: 2 }] });
  await page.goto(`/work-orders/${work.id}`);
  await press(page, 'Order parts');
  await see(page, 'Name the supplier before you send it. 1 line has no price.');
  await press(page, /Repack leaking gland/);
  await see(page, 'PO-0002');
  await expect(button(page, 'Order parts')).toBeHidden();
});
