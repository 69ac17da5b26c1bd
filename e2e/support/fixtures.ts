import { test as baseTest, expect } from '@playwright/test';

import { resolveLanguage } from '../../apps/mobile/src/domain/language';
import { AppDriver } from './appDriver';

export type PhoneOptions = { safeAreaInsets: { top: number; bottom: number } };

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium reports each request that a test makes fail.
  /Failed to load resource/,
  // The confetti library asks for the native animation driver, which only a phone has.
  /`useNativeDriver` is not supported/,
];

export const test = baseTest.extend<PhoneOptions & { app: AppDriver }>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  /** Also fails the test when the app logs a warning or an error. */
  app: async ({ page, locale, safeAreaInsets }, provideFixture) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    const app = new AppDriver(page, resolveLanguage('device', [locale ?? 'en']));
    await app.setGenerationMode('success');
    await provideFixture(app);

    const unexpectedMessages = app.consoleProblems.filter(
      (text) => !EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(text)),
    );
    expect(unexpectedMessages).toEqual([]);
  },
});

export { expect };
