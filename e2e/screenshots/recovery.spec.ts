import { buildPlan } from '../../apps/mobile/test/support/builders';
import { test } from '../support/fixtures';
import { drawRegions } from '../support/images';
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

test('full disk', async ({ app, page }) => {
  await app.launch();
  await app.takePhoto();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('ENOSPC');
    };
  });
  await app.getButton(app.t('review.makePlan')).click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot(app, 'recovery-full-disk');
});

test('full disk while encoding', async ({ app, page }) => {
  await app.launch();
  const buffer = await drawRegions(page, { width: 30, height: 40 }, []);
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = () => {
      throw new Error('ENOSPC');
    };
  });
  await app.choosePhoto({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await app.getButton(app.t('common.retry')).waitFor();
  await saveScreenshot(app, 'recovery-full-disk-encoding');
});

test('missing photo', async ({ app, page }) => {
  const plan = buildPlan();
  await page.addInitScript(
    (json) => localStorage.setItem('plan:plan-1', json),
    JSON.stringify({ schemaVersion: 1, record: plan }),
  );
  await app.launch();
  await app.openTab('Library');
  await saveScreenshot(app, 'recovery-missing-thumbnail');
  await page.getByRole('button', { name: plan.title }).click();
  await saveScreenshot(app, 'recovery-missing-photo');
});

test('render error', async ({ app }) => {
  await app.launch();
  await app.setDevMode('Camera', 'crash');
  await saveScreenshot(app, 'recovery-crash');
  // React logs the simulated error.
  app.consoleProblems.length = 0;
});
