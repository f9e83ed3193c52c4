import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Types the same PIN in every test, on the pad that has the heading `title`. */
export async function typePin(phone: Phone, title: string) {
  await expect(phone.page.getByRole('heading', { name: title })).toBeVisible();
  for (const digit of '2580') await phone.tapButton(new RegExp(`^${digit}$`));
}
