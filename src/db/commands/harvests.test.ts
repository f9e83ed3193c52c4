import fc from 'fast-check';

import { combineDateAndTime } from '@/domain/dates';
import { calculateLineRevenue } from '@/domain/harvests';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { getHarvestTotals, getPicking, listPickings } from '../queries/harvests';
import { listPhotos } from '../queries/photos';
import { phiOverrides } from '../schema';
import { completeBatch, endCrop } from './batches';
import { deletePicking, savePicking } from './harvests';
import { PhiViolationError } from './phiOverrides';

const PREMIUM = { grade: 'premium', kg: 42, price: 950 };
const GRADE_A = { grade: 'gradeA', kg: 18.5, price: 720 };

let phone, batchId, tunnelId;

const writePicking = (fields = {}, pickingId) =>
  phone.write(buildPicking, { batchId, ...fields }, pickingId);
const listLines = async (pickingId) => (await phone.read(getPicking, pickingId)).lines;
const listOverrides = () => phone.read((db) => db.select().from(phiOverrides));

beforeEach(async () => {
  phone = await createTestPhone('2027-03-12T05:00');
  ({ batchId, tunnelId } = await phone.write(buildPlantedTunnel));
});

test('the grade lines of a picking share its id and trace code', async () => {
  const pickingId = await writePicking({ lines: [PREMIUM, GRADE_A] });
  const [premium, gradeA] = await listLines(pickingId);
  expect(gradeA).toMatchObject({ pickingId, traceCode: premium.traceCode });
});

test('a line with a price and no weight is not stored', async () => {
  const pickingId = await writePicking({ lines: [{ ...PREMIUM, kg: 0 }, GRADE_A] });
  expect(await listLines(pickingId)).toMatchObject([{ grade: 'gradeA' }]);
});

test('a line with only waste is stored', async () => {
  const pickingId = await writePicking({ lines: [{ kg: 0, wasteKg: 3 }] });
  expect(await listLines(pickingId)).toMatchObject([{ marketableGrams: 0, wasteGrams: 3000 }]);
});

test.each([
  ['no weight', { lines: [{ kg: 0 }] }, 'harvests.errors.noWeight'],
  ['a negative price', { lines: [{ price: -1 }] }, 'harvests.errors.negativeValue'],
  ['a future date', { date: '2027-03-13' }, 'common.errors.futureDate'],
  [
    'a future time',
    { pickedAt: combineDateAndTime('2027-03-12', '05:01') },
    'harvests.errors.futureTime',
  ],
])('a picking with %s is refused', async (_description, fields, expectedCode) => {
  await expect(writePicking(fields)).rejects.toThrow(expectedCode);
});

test('a harvest at 05:00 local time is dated that day', async () => {
  const pickingId = await writePicking({ pickedAt: combineDateAndTime('2027-03-12', '05:00') });
  expect((await phone.read(getPicking, pickingId)).date).toBe('2027-03-12');
});

test('a date range includes its last day', async () => {
  await writePicking();
  const range = { startDate: '2027-03-01', endDate: '2027-03-12' };
  expect(await phone.read(listPickings, { range }, 10)).toHaveLength(1);
});

test('a completed batch accepts a harvest', async () => {
  await phone.write(endCrop, batchId);
  await phone.write(completeBatch, batchId);
  expect(await listLines(await writePicking())).toHaveLength(1);
});

test('photos belong to the picking', async () => {
  const photoId = await phone.write(async (transaction) => transaction.createId());
  const pickingId = await writePicking({ photos: { addedIds: [photoId], removedIds: [] } });
  expect(await phone.read(listPhotos, [pickingId])).toMatchObject([{ id: photoId }]);
});

test('an edit that changes the grade keeps the trace code', async () => {
  const pickingId = await writePicking({ lines: [PREMIUM] });
  const [{ traceCode }] = await listLines(pickingId);
  await writePicking({ lines: [GRADE_A] }, pickingId);
  expect(await listLines(pickingId)).toMatchObject([{ grade: 'gradeA', traceCode }]);
});

test('a removed grade can be added again', async () => {
  const pickingId = await writePicking({ lines: [PREMIUM, GRADE_A] });
  await writePicking({ lines: [GRADE_A] }, pickingId);
  await writePicking({ lines: [PREMIUM, GRADE_A] }, pickingId);
  expect(await listLines(pickingId)).toHaveLength(2);
});

test('a deleted picking leaves the totals', async () => {
  await phone.write(deletePicking, await writePicking({ lines: [PREMIUM, GRADE_A] }));
  expect(await phone.read(getHarvestTotals, {})).toMatchObject({
    marketableGrams: 0,
    revenueCents: 0,
  });
});

test('SQL and the domain rule give a line the same revenue', async () => {
  const pickingId = await writePicking();
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 1e9 }),
      fc.nat(1e8),
      async (marketableGrams, pricePerKgCents) => {
        const line = { grade: 'gradeA', marketableGrams, wasteGrams: 0, pricePerKgCents };
        await phone.write(savePicking, { batchId, date: '2027-03-12', lines: [line] }, pickingId);
        expect((await phone.read(getHarvestTotals, {})).revenueCents).toBe(
          calculateLineRevenue(line),
        );
      },
    ),
    { seed: 1, numRuns: 50, examples: [[125, 100]] },
  );
});

describe('on two offline phones', () => {
  async function mergeEdits(storedLines, firstLines, secondLines) {
    const pickingId = await writePicking({ lines: storedLines });
    const secondPhone = await phone.addPhone();
    await writePicking({ lines: firstLines }, pickingId);
    await secondPhone.write(buildPicking, { batchId, lines: secondLines }, pickingId);
    await synchronizeAll(phone, secondPhone);
    return listLines(pickingId);
  }

  test('edits of different grades are both kept', async () => {
    const lines = await mergeEdits(
      [PREMIUM, GRADE_A],
      [{ ...PREMIUM, kg: 40 }, GRADE_A],
      [PREMIUM, { ...GRADE_A, kg: 20 }],
    );
    expect(lines.map((line) => line.marketableGrams)).toEqual([40_000, 20_000]);
  });

  test('a grade that both add is counted once', async () => {
    expect(await mergeEdits([PREMIUM], [PREMIUM, GRADE_A], [PREMIUM, GRADE_A])).toHaveLength(2);
  });
});

describe('after a spray on 1 July at 16:00 with a PHI of 7 days', () => {
  let applicationId;

  beforeEach(async () => {
    phone.clock.setTime('2027-07-01T16:00');
    ({ applicationId } = await phone.write(buildSpray, {
      targetType: 'tunnel',
      targetId: tunnelId,
      phiDays: 7,
    }));
    phone.clock.setTime('2027-07-20T09:00');
  });

  test('a picking on 8 July is refused and not stored', async () => {
    await expect(writePicking({ date: '2027-07-08' })).rejects.toThrow(PhiViolationError);
    expect(await phone.read(listPickings, {}, 10)).toEqual([]);
  });

  test.each([
    [
      '8 July at 16:30',
      { date: '2027-07-08', pickedAt: combineDateAndTime('2027-07-08', '16:30') },
    ],
    ['30 June', { date: '2027-06-30' }],
  ])('a picking on %s needs no reason', async (_description, fields) => {
    expect(await listLines(await writePicking(fields))).toHaveLength(1);
  });

  test('an override stores its reason and the application that it covers', async () => {
    const pickingId = await writePicking({ date: '2027-07-05', overrideReason: 'For seed only' });
    expect(await listOverrides()).toMatchObject([
      { pickingId, reason: 'For seed only', applicationIds: [applicationId] },
    ]);
  });

  test('an edit that moves a picking into the PHI is refused', async () => {
    const pickingId = await writePicking();
    await expect(writePicking({ date: '2027-07-05' }, pickingId)).rejects.toThrow(
      PhiViolationError,
    );
  });

  test('an edit of an overridden picking needs no second reason', async () => {
    const pickingId = await writePicking({ date: '2027-07-05', overrideReason: 'For seed only' });
    await writePicking({ date: '2027-07-05', lines: [GRADE_A] }, pickingId);
    expect(await listOverrides()).toHaveLength(1);
  });
});
