import { deleteApplications, saveTank } from '@/db/commands/applications';
import { saveBuyer } from '@/db/commands/sales';
import { recountLot } from '@/db/commands/stock';
import { GRADES } from '@/domain/harvests';
import { buildActiveBatch, buildTunnel } from '@dev/testing/builders';
import { createExportContext, getReportText, parseCsv } from '@dev/testing/exports';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray, buildStock } from '@dev/testing/inputBuilders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { buildRegisterCsv, buildRegisterPdf } from '.';

const JULY = { range: { startDate: '2026-07-01', endDate: '2026-07-31' }, tunnelId: null };

let phone, batchId, plantIds, target;

beforeEach(async () => {
  phone = await createTestPhone('2026-06-01T08:00');
  const { tunnelId, bagIds } = await phone.write(buildTunnel);
  ({ batchId, plantIds } = await phone.write(buildActiveBatch, { bagIds, variety: 'Ruby' }));
  target = { targetType: 'tunnel', targetId: tunnelId };
  phone.clock.setTime('2026-07-01T16:00');
});

async function exportRows(type, filter) {
  const file = await buildRegisterCsv(createExportContext(phone), type, { ...JULY, ...filter });
  return parseCsv(file.bytes);
}

const exportText = async (type, language) =>
  getReportText(await buildRegisterPdf(createExportContext(phone, language), type, JULY));

const applyStock = (stock, actualDoseBaseUnits) =>
  phone.write(saveTank, {
    ...target,
    method: 'drench',
    lines: [{ ...stock, actualDoseBaseUnits }],
  });

const receiveFertilizer = () =>
  phone.write(buildStock, { name: 'Calcium nitrate', type: 'fertilizer', unit: 'kg' });

describe('the pesticide register', () => {
  test('gives each field of a spray its own CSV column', async () => {
    await phone.write(buildSpray, {
      ...target,
      reiHours: 12,
      phiDays: 7,
      operator: 'Nimal',
      tempC: 24.5,
    });
    expect(await exportRows('pesticide')).toMatchObject([
      {
        Date: '2026-07-01',
        Time: '16:00',
        Tunnel: 'T1',
        'Crop and variety': 'Bell pepper (Ruby)',
        Product: 'Copper fungicide',
        'Lot number': 'CF-2209',
        Dose: '100',
        Unit: 'mL',
        Method: 'Spray',
        Operator: 'Nimal',
        'Temperature (°C)': '24.5',
        'No entry, REI (hours)': '12',
        'No harvest, PHI (days)': '7',
      },
    ]);
  });

  test('names the tunnel and crop of a single plant', async () => {
    await phone.write(buildSpray, { targetType: 'plant', targetId: plantIds[0] });
    expect(await exportText('pesticide')).toContain('T1 Bell pepper (Ruby) T1-R1-B01-1');
  });

  test('prints blank conditions as not recorded', async () => {
    await phone.write(buildSpray, { ...target, windMs: 0 });
    expect(await exportText('pesticide')).toContain('Not recorded Not recorded 0 m/s');
  });

  test('keeps a deleted application with its reason', async () => {
    const { applicationId } = await phone.write(buildSpray, target);
    await phone.write(deleteApplications, [applicationId], 'Logged twice');
    expect(await exportText('pesticide')).toContain('Deleted: Logged twice');
  });

  test('prints the longer interval while two versions conflict', async () => {
    const { applicationId } = await phone.write(buildSpray, { ...target, phiDays: 3 });
    const otherPhone = await phone.addPhone();
    await phone.write((transaction) =>
      transaction.update('application', applicationId, { phiDays: 14 }),
    );
    phone.clock.setTime('2026-07-01T16:01');
    await otherPhone.write((transaction) =>
      transaction.update('application', applicationId, { phiDays: 7 }),
    );
    await synchronizeAll(phone, otherPhone);
    expect(await exportText('pesticide')).toContain('14 days 0 hours Changed on two phones');
  });

  test('lists the whole of its first and last day, oldest first', async () => {
    for (const localTime of [
      '2026-06-30T23:59',
      '2026-07-01T00:00',
      '2026-07-31T23:59',
      '2026-08-01T00:00',
    ]) {
      phone.clock.setTime(localTime);
      await phone.write(buildSpray, target);
    }
    expect((await exportRows('pesticide')).map((row) => row.Date)).toEqual([
      '2026-07-01',
      '2026-07-31',
    ]);
  });

  test('lists a sprayed wetting agent', async () => {
    const stock = await phone.write(buildStock, { name: 'Wetting agent', type: 'other' });
    await phone.write(saveTank, {
      ...target,
      method: 'spray',
      lines: [{ ...stock, actualDoseBaseUnits: 1000 }],
    });
    expect(await exportRows('pesticide')).toMatchObject([{ Product: 'Wetting agent' }]);
  });

  test('leaves out other tunnels', async () => {
    const { tunnelId } = await phone.write(buildTunnel, { name: 'T2' });
    await phone.write(buildSpray, target);
    await phone.write(buildSpray, { ...target, targetId: tunnelId });
    expect(await exportRows('pesticide', { tunnelId })).toMatchObject([{ Tunnel: 'T2' }]);
  });

  test('prints in the language of the export', async () => {
    expect(await exportText('pesticide', 'ta')).toContain('பீடைக்கொல்லிப் பதிவேடு');
  });
});

describe('the fertilizer and irrigation register', () => {
  test('lists fertilizer and water on lines of their own', async () => {
    await applyStock(await receiveFertilizer(), 500_000);
    await phone.write((transaction) =>
      transaction.create('irrigationLog', {
        tunnelId: target.targetId,
        date: '2026-07-01',
        volumeMl: 1_250_000,
      }),
    );
    expect(await exportRows('fertilizer')).toMatchObject([
      { Product: '', 'Irrigation (L)': '1250' },
      { Product: 'Calcium nitrate', Dose: '0.5', Unit: 'kg', 'Irrigation (L)': '' },
    ]);
  });

  test('leaves out pesticides', async () => {
    await phone.write(buildSpray, target);
    expect(await exportRows('fertilizer')).toEqual([]);
  });
});

describe('the harvest register', () => {
  test('prints an override with the application that it covers', async () => {
    await phone.write(buildSpray, { ...target, phiDays: 7 });
    await phone.write(buildPicking, { batchId, overrideReason: 'For seed' });
    expect(await exportText('harvest')).toContain(
      'Copper fungicide until 8 Jul 2026, 4:00 PM · Reason to harvest anyway: For seed',
    );
  });

  test('keeps an override after its application is deleted', async () => {
    const { applicationId } = await phone.write(buildSpray, { ...target, phiDays: 7 });
    await phone.write(buildPicking, { batchId, overrideReason: 'For seed' });
    await phone.write(deleteApplications, [applicationId], 'Wrong tunnel');
    expect(await exportRows('harvest')).toMatchObject([
      { Remarks: 'Reason to harvest anyway: For seed' },
    ]);
  });

  test('marks a harvest inside a waiting period that has no reason yet', async () => {
    await phone.write(buildPicking, { batchId });
    await phone.write(buildSpray, { ...target, phiDays: 7 });
    expect(await exportText('harvest')).toContain('A reason is still needed');
  });

  test('lists the grades of a picking from Premium to Reject', async () => {
    await phone.write(buildPicking, { batchId, lines: GRADES.map((grade) => ({ grade })) });
    expect((await exportRows('harvest')).map((row) => row.Grade)).toEqual([
      'Premium',
      'Grade A',
      'Grade B',
      'Reject',
    ]);
  });

  test('prints markup in a name as text', async () => {
    await phone.write(buildPicking, {
      batchId,
      buyerId: await phone.write(saveBuyer, { name: '<b>' }),
    });
    expect(await exportText('harvest')).toContain('&lt;b&gt;');
  });
});

describe('the stock register', () => {
  let stock;

  beforeEach(async () => {
    phone.clock.setTime('2026-06-10T08:00');
    stock = await receiveFertilizer();
  });

  test('balances a lot over the period', async () => {
    await applyStock(stock, 200_000);
    phone.clock.setTime('2026-07-10T08:00');
    await applyStock(stock, 500_000);
    await phone.write(recountLot, { lotId: stock.lotId, countedBaseUnits: 1_200_000 });
    phone.clock.setTime('2026-08-10T08:00');
    await applyStock(stock, 300_000);
    expect(await exportRows('stock')).toMatchObject([
      { Opening: '1.8', Received: '0', Applied: '0.5', Adjusted: '-0.1', Closing: '1.2' },
    ]);
  });

  test('leaves out a lot that was used up before the period', async () => {
    await applyStock(stock, 2_000_000);
    expect(await exportRows('stock')).toEqual([]);
  });

  test('lists for a tunnel only the lots used there', async () => {
    phone.clock.setTime('2026-07-10T08:00');
    await phone.write(buildSpray, target);
    expect(await exportRows('stock', { tunnelId: target.targetId })).toMatchObject([
      { Product: 'Copper fungicide' },
    ]);
  });
});
