import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test('failed read at launch', async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => {
      if (key === 'settings') throw new Error('simulated read failure');
      return null;
    };
  });
  await page.goto('/');
  await app.getButton(app.t('common.retry')).waitFor();
  await saveScreenshot(app, 'recovery-read-failure');
});

test('render error', async ({ app }) => {
  await app.launch();
  await app.setDevMode('Camera', 'crash');
  await saveScreenshot(app, 'recovery-crash');
  // React logs the simulated error.
  app.consoleProblems.length = 0;
});
