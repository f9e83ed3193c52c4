import { screen, waitFor } from '@testing-library/react-native';

import { saveBuyer } from '@/db/commands/sales';
import { createTraceCode } from '@/domain/traceCodes';
import { buildActiveBatch, buildTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray, buildStock } from '@dev/testing/inputBuilders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone, lotId, pickingId;

beforeEach(async () => {
  phone = await createTestPhone('2027-01-01T08:00');
  const { tunnelId, bagIds } = await phone.write(buildTunnel);
  const { batchId } = await phone.write(buildActiveBatch, { bagIds, seedLot: 'SL-77' });
  ({ lotId } = await phone.write(buildSpray, { targetType: 'tunnel', targetId: tunnelId }));
  phone.clock.setTime('2027-01-09T08:00');
  const buyerId = await phone.write(saveBuyer, { name: 'Sunil' });
  pickingId = await phone.write(buildPicking, { batchId, buyerId });
});

test('a searched trace code shows what was sprayed before the picking', async () => {
  await renderApp(phone, { route: 'Search' });
  await fillField('Search', createTraceCode(pickingId));
  await pressButton(new RegExp(createTraceCode(pickingId)));
  expect(await screen.findByText(/Lot CF-2209\s1 Jan · 8 days before/)).toBeOnTheScreen();
});

test('the PDF holds the chain from seed lot to buyer', async () => {
  const device = await renderApp(phone, { route: 'Trace', params: { pickingId } });
  await pressButton('Export PDF');
  await pressButton('English');
  await waitFor(() =>
    expect(device.documents[0]?.html).toMatch(
      /SL-77.*T1.*Grade A 10\skg.*Sunil.*Copper fungicide/s,
    ),
  );
});

test('a picking whose batch has not synced still opens', async () => {
  await phone.write(async (transaction) => {
    pickingId = transaction.createId();
    await transaction.create('harvest', {
      pickingId,
      traceCode: 'ACDEFGHJ',
      batchId: transaction.createId(),
      date: transaction.today,
      grade: 'gradeA',
      marketableGrams: 1000,
      wasteGrams: 0,
    });
  });
  await renderApp(phone, { route: 'Trace', params: { pickingId } });
  expect(await screen.findByText('ACDEFGHJ')).toBeOnTheScreen();
});

test('a lot lists the buyers that it reached', async () => {
  await renderApp(phone, { route: 'LotTrace', params: { lotId } });
  expect(await screen.findByText('Sunil')).toBeOnTheScreen();
});

test('an unused lot says that it reached no harvest', async () => {
  const stock = await phone.write(buildStock);
  await renderApp(phone, { route: 'LotTrace', params: { lotId: stock.lotId } });
  expect(await screen.findByText('This lot has reached no harvest')).toBeOnTheScreen();
});
