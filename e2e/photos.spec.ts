import { PHOTO_LONG_EDGE_PX } from '@/domain/photos';
import { buildPlantedTunnel } from '@dev/testing/builders';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function takePhoto(phone: Phone, plantId: string) {
  await phone.openScreen('Plant', { plantId });
  await phone.tapButton('Photo');
  await phone.tapButton('Allow camera');
  await phone.tapButton('Take photo');
  await expect(phone.getText('Photo added')).toBeVisible();
  await phone.tapButton('Back');
}

async function expectFullSizePhoto(phone: Phone, plantId: string) {
  await phone.openScreen('Plant', { plantId });
  await phone.tapButton('Photo 1 of 1');
  await expect(phone.page.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalHeight',
    PHOTO_LONG_EDGE_PX,
  );
  await phone.tapButton('Close');
}

test('a photo taken offline shows on a second phone, which keeps it', async ({
  seedFarm,
  signInPhone,
}) => {
  const plantId = (await seedFarm(buildPlantedTunnel)).plantIds[0]!;
  const firstPhone = await signInPhone();
  await firstPhone.setOffline(true);
  await takePhoto(firstPhone, plantId);
  await expect(firstPhone.getText(/saved on phone$/)).toBeVisible();
  await firstPhone.setOffline(false);
  await firstPhone.waitUntilSynced();

  const secondPhone = await signInPhone();
  await expectFullSizePhoto(secondPhone, plantId);
  await secondPhone.setOffline(true);
  await expectFullSizePhoto(secondPhone, plantId);
});

test('a photo that is not uploaded yet survives a restart', async ({ seedFarm, signInPhone }) => {
  const plantId = (await seedFarm(buildPlantedTunnel)).plantIds[0]!;
  const phone = await signInPhone();
  await phone.page.route('**/media', (route) => route.abort());
  await takePhoto(phone, plantId);

  await phone.launchApp();

  await expectFullSizePhoto(phone, plantId);
});
