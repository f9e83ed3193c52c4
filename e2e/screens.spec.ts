import { groupBy } from '@/domain/collections';
import { createI18n } from '@/i18n';
import { openDemoFarm } from '@dev/demo';
import { DEMO_CREDENTIALS } from '@dev/demo/login';
import { connectToServer } from '@dev/node/services';

import { SCREEN_GROUPS } from './screens';
import { expect, test } from './support/fixtures';
import { seedMergedFarm } from './support/mergedFarm';
import type { Phone } from './support/phone';
import { listScreenDefects } from './support/screenChecks';

const VARIANTS = [
  { name: 'light', language: 'en', theme: 'light', width: 390 },
  { name: 'dark', language: 'si', theme: 'dark', width: 390 },
  { name: 'tamil', language: 'ta', theme: 'light', width: 320 },
] as const;

async function applyVariant(phone: Phone, { language, theme, width }: (typeof VARIANTS)[number]) {
  await phone.page.setViewportSize({ width, height: 844 });
  await phone.page.evaluate(
    (settings) => localStorage.setItem('settings', settings),
    JSON.stringify({ language, theme }),
  );
  await phone.launchApp();
}

/** Waits until nothing loads and the page's text has stopped changing. */
async function waitUntilRendered({ page }: Phone) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  let previousText: string;
  let text = '';
  do {
    previousText = text;
    await page.waitForTimeout(200);
    text = await page.locator('body').innerText();
  } while (text !== previousText);
}

/** An open question or an edited form outlives navigation, and takes a restart to discard. */
async function discardState(phone: Phone, rootRoute: 'SignIn' | 'Tabs') {
  await phone.openScreen(rootRoute);
  await waitUntilRendered(phone);
  if ((await phone.page.getByRole('dialog').count()) > 0) await phone.launchApp();
}

for (const [groupName, groupCases] of Object.entries(SCREEN_GROUPS)) {
  for (const [farm, cases] of groupBy(groupCases, (screenCase) => screenCase.farm ?? 'demo')) {
    test(`every screen: @${groupName} (${farm})`, async ({
      launchPhone,
      credentials,
      nodeFarm,
    }) => {
      test.setTimeout(300_000 + cases.length * 90_000);
      const { database } =
        farm === 'demo'
          ? await openDemoFarm(connectToServer(process.env.E2E_SERVER_URL!))
          : nodeFarm;
      if (farm === 'merged') await seedMergedFarm(nodeFarm, credentials);
      const phone = await launchPhone();
      if (farm !== 'signedOut')
        await phone.signIn(farm === 'demo' ? DEMO_CREDENTIALS : credentials);

      for (const variant of VARIANTS) {
        await applyVariant(phone, variant);
        const { t } = createI18n(variant.language);
        for (const { name, route, params, prepare } of cases) {
          await phone.openScreen(
            route,
            typeof params === 'function' ? await database.read(params) : params,
          );
          await prepare?.(phone, t);
          await waitUntilRendered(phone);
          await phone.page.screenshot({
            path: `screenshots/${groupName}/${name}.${variant.name}.png`,
          });
          expect.soft(await listScreenDefects(phone.page), `${name}, ${variant.name}`).toEqual([]);
          if (prepare) await discardState(phone, farm === 'signedOut' ? 'SignIn' : 'Tabs');
        }
      }
    });
  }
}
