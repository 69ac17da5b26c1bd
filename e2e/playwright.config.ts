import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { APP_PORT, getLaunchOptions, getWebServers, ROOT_DIRECTORY } from './support/environment';
import type { PhoneOptions } from './support/fixtures';

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  de: { ...SMALL_PHONE, locale: 'de' },
  uk: { ...SMALL_PHONE, locale: 'uk' },
  ja: { ...SMALL_PHONE, locale: 'ja' },
} as const;

export default defineConfig<PhoneOptions>({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  reporter: 'list',
  forbidOnly: true,
  // The dev server has one generation mode for all its clients.
  workers: 1,
  // The first test waits for Metro to build the app.
  timeout: 420_000,
  expect: { timeout: 20_000 },
  use: {
    ...LARGE_PHONE,
    baseURL: `http://localhost:${APP_PORT}`,
    locale: 'en',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots/${variant}`,
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2, ...options },
    })),
  ],
  webServer: getWebServers(),
});
