import { expect, type Page } from '@playwright/test';

import type { Credentials } from '@/api/auth';
import type { RouteName, RouteParams } from '@/types/routes';

type Name = string | RegExp;

/** One browser context that runs the app. A string matches the start of a control's name. */
export class Phone {
  /** Counts taps as the tap budgets do: a field is one and a picker two. */
  tapCount = 0;
  readonly consoleErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (message.type() === 'error' && !isNetworkLog) this.consoleErrors.push(message.text());
    });
  }

  async launchApp() {
    await this.page.goto(process.env.E2E_PREVIEW_URL!);
    await expect(this.page.getByRole('button').first()).toBeVisible({ timeout: 90_000 });
  }

  async signIn({ email, password }: Credentials) {
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
    await this.waitUntilSynced();
    this.tapCount = 0;
  }

  /** Creates the account, and goes through onboarding with only a tunnel's name typed. */
  async register({ email, password }: Credentials, tunnelName: string) {
    await this.tapButton('Create an account');
    await expect(this.getText('Start your farm')).toBeVisible();
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    await this.tapButton('Create account');
    for (const stepNumber of [1, 2]) {
      await expect(this.getText(`Step ${stepNumber} of 4`)).toBeVisible();
      await this.tapButton('Continue');
    }
    await this.fillField('Tunnel name', tunnelName);
    await this.tapButton('Continue');
    await this.tapButton('Finish');
  }

  /** Needs a screen that shows the sync line, such as Today. */
  async waitUntilSynced() {
    await expect(this.getText('Synced')).toBeVisible({ timeout: 180_000 });
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  /** Opens a screen above Today, and discards the screens that were open. */
  async openScreen<Route extends RouteName>(name: Route, params?: RouteParams[Route]) {
    const route = { name, params };
    const routes = ['Tabs', 'SignIn'].includes(name) ? [route] : [{ name: 'Tabs' }, route];
    await this.page.evaluate(`navigationRef.resetRoot(${JSON.stringify({ routes })})`);
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  /** The last match is the one in the topmost sheet. */
  getButton(name: Name, role: 'button' | 'radio' | 'checkbox' | 'tab' = 'button') {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}/]/g, '\\$&')}(?![\\w])`)
        : name;
    return this.page.getByRole(role, { name: pattern }).last();
  }

  async tapButton(...args: Parameters<Phone['getButton']>) {
    this.tapCount += 1;
    await this.getButton(...args).click();
  }

  async fillField(label: Name, text: string) {
    this.tapCount += 1;
    await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  async pickOption(label: string, option: string) {
    await this.tapButton(`${label}:`);
    await expect(
      this.page.getByRole('dialog', { name: label }).getByText(option).first(),
    ).toBeVisible();
    await this.tapButton(option);
    await expect(this.getButton(`${label}: ${option}`)).toBeVisible();
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDate(label: string, value: string) {
    await this.tapButton(`${label}:`);
    await this.page.getByLabel('Picker value').fill(value);
    await this.tapButton('OK');
  }

  /** Closes the print dialog or share sheet, and returns the real PDF of the HTML that it held. */
  async takeSharedPdf() {
    const dialog = this.page.getByRole('dialog', { name: /^(Share sheet|Print dialog)$/ });
    const html = await dialog.locator('iframe').getAttribute('srcdoc', { timeout: 120_000 });
    await dialog.getByRole('button', { name: 'Close' }).click();
    const printPage = await this.page.context().newPage();
    await printPage.setContent(html!);
    await printPage.evaluate(() => document.fonts.ready);
    const pdf = await printPage.pdf({ preferCSSPageSize: true });
    await printPage.close();
    return pdf;
  }
}
