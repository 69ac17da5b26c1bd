import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test('library', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Library');
  await saveScreenshot(app, 'library-empty');

  await app.getButton('Dev menu').click();
  await app.getButton('Seed sample plans').click();
  await app.getButton(app.t('capture.shutter')).waitFor();
  await app.openTab('Library');
  await page.getByRole('radio', { name: app.t('library.filters.completed') }).click();
  await saveScreenshot(app, 'library-no-match');
  await app.getButton(app.t('library.showAll')).click();

  await page.getByRole('button', { name: 'Clear your desk' }).click();
  await app.getStep(1).waitFor();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await app.getButton(app.t('plan.newPhoto')).click();
  await app.takePhoto();
  await app.makePlan();
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
  await app.getButton(app.t('common.back')).click();
  await app.openTab('Library');
  await saveScreenshot(app, 'library');

  await app.getButton(app.t('library.search')).click();
  await page.getByRole('searchbox').fill('eggs');
  await saveScreenshot(app, 'library-search');
  await page.getByRole('searchbox').fill('zebra');
  await saveScreenshot(app, 'library-no-results');
});

test('draft and unreadable plan', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('plan:corrupt', '{'));
  await app.launch({ plansCreated: 3 });
  await app.takePhoto('place');
  await saveScreenshot(app, 'review-no-quota');
  await app.getButton(app.t('review.saveForLater')).click();
  await page.getByRole('status').waitFor();
  await saveScreenshot(app, 'capture-draft-saved');
  await page.reload();
  await app.openTab('Library');
  await saveScreenshot(app, 'library-draft');
});
