import { writeFile } from 'node:fs/promises';

import { encodeLabel, LABEL_GRIDS } from '@/domain/labels';
import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';

import { scanCode, setCameraPermission } from './support/camera';
import { expect, test } from './support/fixtures';
import { decodeLabelPages } from './support/qrCodes';

test('a label opens its plant in 1 tap, offline', async ({ seedFarm, signInPhone }) => {
  const { bagIds } = await seedFarm(buildPlantedTunnel);
  const phone = await signInPhone();
  await setCameraPermission(phone, 'granted');
  await phone.setOffline(true);

  await phone.tapButton('Scan a label');
  await scanCode(phone, encodeLabel({ type: 'bag', id: bagIds[2]! }));

  await expect(phone.getText('T1-R1-B03-1')).toBeVisible();
  expect(phone.tapCount).toBe(1);
});

const SHEETS = [
  { type: 'bag', segment: 'Bags', expectedPageCount: 2 },
  { type: 'row', segment: 'Rows', expectedPageCount: 1 },
  { type: 'tunnel', segment: 'Tunnel', expectedPageCount: 1 },
] as const;

for (const { type, segment, expectedPageCount } of SHEETS) {
  test(`every ${type} label decodes from the rendered PDF`, async ({ seedFarm, signInPhone }) => {
    const { tunnelId, rowIds, bagIds } = await seedFarm((transaction) =>
      buildTunnel(transaction, { rowCount: 4, bagsPerRow: 14 }),
    );
    const expectedIds = { bag: bagIds, row: rowIds, tunnel: [tunnelId] }[type];
    const phone = await signInPhone();
    await phone.openScreen('Labels', { tunnelId });
    await phone.tapButton(segment, 'radio');
    await expect(phone.getText(new RegExp(`^${expectedIds.length} labels?$`))).toBeVisible();

    await phone.tapButton('Print');
    const pdf = await phone.takeSharedPdf();
    await writeFile(test.info().outputPath('labels.pdf'), pdf);
    const pages = await decodeLabelPages(pdf, LABEL_GRIDS[type]);

    expect(pages).toHaveLength(expectedPageCount);
    expect(pages.flat()).toEqual(expectedIds.map((id) => encodeLabel({ type, id })));
  });
}
