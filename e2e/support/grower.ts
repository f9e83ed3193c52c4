import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

import type { Credentials } from '@/api/auth';
import { createI18n, LANGUAGE_OPTIONS, type Translate } from '@/i18n';
import type { Language } from '@/types/records';

import type { Phone } from './phone';

/** Operates a phone by tapping only, with the labels of `language`. */
export class Grower {
  readonly t: Translate;

  constructor(
    readonly phone: Phone,
    private readonly language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  /** Creates the account, and goes through onboarding with tomato as the crop and no tunnel. */
  async register(credentials: Credentials) {
    const { phone, t } = this;
    await this.selectLanguage();
    await phone.tapButton(t('auth.createAccount'));
    await expect(phone.getText(t('auth.registerTitle'))).toBeVisible();
    await this.submitCredentials(credentials, t('auth.register'));
    for (const topic of ['language', 'farm', 'tunnel'] as const) {
      await expect(phone.getText(t(`onboarding.${topic}.title`))).toBeVisible();
      await phone.tapButton(t(topic === 'tunnel' ? 'common.skip' : 'common.continue'));
    }
    await phone.tapButton(t('crops.starters.tomato'), 'radio');
    await phone.tapButton(t('onboarding.finish'));
    await this.waitUntilSynced();
  }

  async signIn(credentials: Credentials) {
    await this.selectLanguage();
    await this.submitCredentials(credentials, this.t('auth.signIn'));
    await this.waitUntilSynced();
  }

  /** Needs a screen that shows the sync line, such as Today. */
  async waitUntilSynced() {
    await expect(this.phone.getText(this.t('common.sync.synced'))).toBeVisible({ timeout: 90_000 });
  }

  async openTile(name: string) {
    await this.phone.tapButton(this.t('more.title'), 'tab');
    await this.phone.tapButton(name);
  }

  async openQuickLog(name: string) {
    await this.phone.tapButton(this.t('dates.today'), 'tab');
    await this.phone.tapButton(this.t('common.quickLog'));
    await this.phone.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** Taps the button `name`, and waits until its form has closed. */
  async submitForm(name: string) {
    const button = this.phone.page.getByRole('button', { name, exact: true });
    await button.click();
    await expect(button).toBeHidden();
  }

  async goBack(screenCount: number) {
    const name = this.t('common.back');
    for (let index = 0; index < screenCount; index += 1)
      await this.phone.page.getByRole('button', { name, exact: true }).click();
  }

  /** Exports in English, because text extraction does not preserve Tamil glyph order. */
  async exportPdfText() {
    await this.phone.tapButton(this.t('dataExport.document.pdf'));
    await this.phone.tapButton('English');
    const pdf = await this.phone.takeSharedPdf();
    const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
    return text;
  }

  private async selectLanguage() {
    const option = LANGUAGE_OPTIONS.find(({ value }) => value === this.language)!;
    await this.phone.tapButton(option.label, 'radio');
  }

  private async submitCredentials({ email, password }: Credentials, buttonName: string) {
    await this.phone.fillField(this.t('auth.email'), email);
    await this.phone.fillField(this.t('auth.password'), password);
    await this.phone.tapButton(buttonName);
  }
}
