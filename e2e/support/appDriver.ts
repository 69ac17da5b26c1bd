import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import type { Language } from '../../apps/mobile/src/domain/language';
import type { PlanContent } from '../../apps/mobile/src/domain/plan';
import { DEFAULT_SETTINGS, type Settings } from '../../apps/mobile/src/domain/settings';
import type { TopicHint } from '../../apps/mobile/src/domain/topic';
import { createI18n } from '../../apps/mobile/src/i18n/createI18n';
import { API_PORT } from './environment';

/** Operates the dev app in the browser, by the labels of its interface language. */
export class AppDriver {
  readonly page: Page;
  readonly t: ReturnType<typeof createI18n>['t'];
  readonly consoleProblems: string[] = [];

  constructor(page: Page, language: Language) {
    this.page = page;
    this.t = createI18n(language).t;
    page.on('pageerror', (error) => this.consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) this.consoleProblems.push(message.text());
    });
  }

  /** Opens the app as a user who has finished onboarding. */
  async launch(settings: Partial<Settings> = {}) {
    const json = JSON.stringify({ ...DEFAULT_SETTINGS, onboarded: true, ...settings });
    await this.page.addInitScript((initialJson) => {
      if (!localStorage.getItem('settings')) localStorage.setItem('settings', initialJson);
    }, json);
    await this.page.goto('/');
  }

  /** Opens the app and makes a plan that has the given content. */
  async launchWithPlan(plan: PlanContent) {
    await this.stubPlan(plan);
    await this.launch();
    await this.takePhoto();
    await this.makePlan();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getStep(stepNumber: number): Locator {
    return this.page.getByRole('button', {
      name: this.t('plan.stepLabel', { stepNumber, text: '' }),
    });
  }

  async openTab(name: 'Capture' | 'Library' | 'Settings') {
    await this.page.getByRole('tab', { name: this.t(`tabs.${name}`) }).click();
  }

  async takePhoto(topicHint: TopicHint = 'auto') {
    await this.page
      .getByRole('radio', { name: this.t(`topics.${topicHint}`), exact: true })
      .click();
    await this.getButton(this.t('capture.shutter')).click();
    await expect(this.getButton(this.t('review.makePlan'))).toBeVisible();
  }

  async choosePhoto(file: Parameters<FileChooser['setFiles']>[0]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton(this.t('capture.choosePhoto')).click();
    await (await fileChooser).setFiles(file);
  }

  /** Presses Make plan and waits for Plan Detail. */
  async makePlan() {
    await this.getButton(this.t('review.makePlan')).click();
    await expect(this.getButton(this.t('plan.menu'))).toBeVisible();
  }

  async setDevMode(group: 'Generation' | 'Billing' | 'Camera', mode: string) {
    await this.getButton('Dev menu').click();
    const menu = this.page.getByRole('dialog', { name: 'Dev menu' });
    const option = menu.getByRole('radiogroup', { name: group }).getByRole('radio', { name: mode });
    await option.click();
    await expect(option).toBeChecked();
    await menu.getByRole('button', { name: 'Close' }).click();
    await expect(menu).toBeHidden();
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
    // NetInfo listens for this event, which Chromium's offline emulation does not always send.
    await this.page.evaluate('navigator.connection.dispatchEvent(new Event("change"))');
  }

  async setGenerationMode(mode: string) {
    await expect(
      await this.page.request.put(`http://127.0.0.1:${API_PORT}/dev/generation-mode`, {
        data: { mode },
      }),
    ).toBeOK();
  }

  /** Answers the next generations with `plan`, in place of the server. */
  async stubPlan(plan: PlanContent) {
    await this.stubGeneration(200, `event: plan\ndata: ${JSON.stringify(plan)}\n\n`);
  }

  async stubGeneration(status: number, body: string) {
    await this.page.route('**/generate', (route) =>
      route.fulfill({ status, body, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
  }
}
