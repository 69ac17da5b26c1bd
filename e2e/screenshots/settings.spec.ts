import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test('settings', async ({ app, page }) => {
  await app.launch({ plansCreated: 1 });
  await app.openTab('Settings');
  await saveScreenshot(app, 'settings');
  for (const name of ['stepSize', 'voice', 'language'] as const) {
    await page.getByRole('button', { name: `${app.t(`settings.${name}`)},` }).click();
    await saveScreenshot(app, `settings-${name}`);
    await app.getButton(app.t('common.close')).click();
  }
  await app.getButton(app.t('settings.deleteAll')).click();
  await saveScreenshot(app, 'settings-delete-all');
  await app.getButton(app.t('common.cancel')).click();
  await app.getButton(app.t('privacy.title')).click();
  await saveScreenshot(app, 'settings-privacy');
});

test('paywall of a build without billing', async ({ app }) => {
  await app.launch();
  await app.setDevMode('Billing', 'absent');
  await app.openTab('Settings');
  await app.getButton(app.t('settings.getPro')).click();
  await saveScreenshot(app, 'paywall-absent');
});

test('paywall', async ({ app, page }) => {
  await app.launch({ plansCreated: 3 });
  await app.setDevMode('Billing', 'unreachable');
  await app.openTab('Settings');
  await app.getButton(app.t('settings.getPro')).click();
  await saveScreenshot(app, 'paywall-unreachable');

  await app.setDevMode('Billing', 'slow');
  await app.getButton(app.t('common.retry')).click();
  await saveScreenshot(app, 'paywall-loading');
  const purchaseButton = app.getButton(app.t('paywall.startTrial', { count: 7 }));
  await purchaseButton.waitFor();
  await saveScreenshot(app, 'paywall');

  for (const mode of ['refuse', 'cancel']) {
    await app.setDevMode('Billing', mode);
    await purchaseButton.click();
    await saveScreenshot(app, `paywall-${mode}`);
  }
  await app.getButton(app.t('billing.restore')).click();
  await saveScreenshot(app, 'paywall-nothing-to-restore');

  await app.setDevMode('Billing', 'slow');
  await purchaseButton.click();
  await saveScreenshot(app, 'paywall-purchasing');
  await page.getByRole('status').waitFor();
  await saveScreenshot(app, 'settings-pro');
});
