import type { PermissionState } from '@/services/permissions';

import type { Phone } from './phone';

export function setCameraPermission({ page }: Phone, state: PermissionState) {
  return page.evaluate((value) => localStorage.setItem('permission.camera', value), state);
}

/** Shows `payload` to the stand-in camera. Pointing a camera is not a tap. */
export async function scanCode({ page }: Phone, payload: string) {
  const input = page.getByLabel('QR code content');
  await input.fill(payload);
  await input.press('Enter');
}
