import type { Restriction } from '@/db/queries/safetyRestrictions';
import { toCalendarDate } from '@/domain/dates';
import { createI18n, LANGUAGE_OPTIONS } from '@/i18n';
import { createDateFormatters } from '@/i18n/dateFormatters';
import { joinParts } from '@/i18n/formatters';
import { lightColors } from '@/theme/colors';
import type { Language } from '@/types/records';

import { html, type Html } from './html';
import type { Report } from './layout';

const SIGN_COLORS = { rei: lightColors.error, phi: lightColors.warning };

/** White shapes on a disc: the no-entry bar and an hourglass. */
const SYMBOL_PATHS = {
  rei: 'M18 41h64v18H18z',
  phi: 'M30 22h40v10L55 50l15 18v10H30V68l15-18-15-18z',
};

function buildStyles(color: string): string {
  return `
    main { min-height: 255mm; padding: 7mm; border: 4mm solid ${color}; border-radius: 8mm;
      display: flex; flex-direction: column; justify-content: space-between; text-align: center; }
    svg { width: 42mm; height: 42mm; margin: 0 auto; }
    circle { fill: ${color}; }
    path { fill: ${lightColors.onDark}; }
    h1 { font-size: 40pt; line-height: 1.25; }
    h2 { margin: 0; color: ${color}; font-size: 30pt; }
    section { padding-top: 4mm; border-top: 0.5mm solid ${color}; }
    p { margin: 0; font-size: 17pt; }
    p.muted { font-size: 12pt; }`;
}

function renderWarning({ type, endsAt }: Restriction, language: Language): Html {
  const { t } = createI18n(language);
  const { formatFullInstant } = createDateFormatters(t, toCalendarDate(endsAt));
  return html`<section lang="${language}">
    <h2>${t(`safety.${type}.title`)}</h2>
    <p>${t('safety.until', { time: formatFullInstant(endsAt) })}</p>
  </section>`;
}

/** One A4 page that gives the warning and its end in all three languages. */
export function buildDoorSign(
  restriction: Restriction,
  { farmName, language }: { farmName: string; language: Language },
): Report {
  const { type, name, windows } = restriction;
  const productNames = new Set(windows.map((window) => window.productName));
  return {
    title: joinParts(createI18n(language).t(`safety.${type}.title`), name),
    language,
    styles: buildStyles(SIGN_COLORS[type]),
    body: html`<main>
      <svg viewBox="0 0 100 100">
        <circle cx="50" cy="50" r="50" />
        <path d="${SYMBOL_PATHS[type]}" />
      </svg>
      <h1>${name}</h1>
      ${LANGUAGE_OPTIONS.map(({ value }) => renderWarning(restriction, value))}
      <p class="muted">${joinParts(farmName, ...productNames)}</p>
    </main>`,
  };
}
