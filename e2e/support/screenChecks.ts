import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { en } from '@/i18n/locales/en';

const RAW_VALUE_PATTERN = new RegExp(
  [
    `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+`,
    '\\{\\{|\\bundefined\\b|\\bNaN\\b|\\[object',
    '\\b\\d{4}-\\d\\d-\\d\\d\\b',
    '[0-9a-f]{8}-[0-9a-f]{4}-',
  ].join('|'),
  'g',
);

/** Lists visible translation keys, placeholders, ISO dates and ids. */
async function listRawValues(page: Page) {
  return (await page.locator('body').innerText()).match(RAW_VALUE_PATTERN) ?? [];
}

/** Lists the texts that leave the viewport sideways, outside a view that scrolls that way. */
function listOverflowingTexts(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
      })
      .map((element) => element.textContent);
  });
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa'])
    // Scrolling by keyboard does not apply to a phone.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)} ${nodes[0]?.failureSummary}`,
  );
}

export async function listScreenDefects(page: Page) {
  return [
    ...(await listRawValues(page)).map((text) => `raw value: ${text}`),
    ...(await listOverflowingTexts(page)).map((text) => `overflow: ${text}`),
    ...(await listAccessibilityViolations(page)),
  ];
}
