import { buildContent } from '../../apps/mobile/test/support/builders';
import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test('camera states', async ({ app }) => {
  await app.launch({ plansCreated: 1 });
  await app.getButton(app.t('capture.shutter')).waitFor();
  await saveScreenshot(app, 'capture');
  for (const mode of ['undetermined', 'denied', 'broken']) {
    await app.setDevMode('Camera', mode);
    await saveScreenshot(app, `capture-${mode}`);
  }
});

test('review and generation', async ({ app, page }) => {
  await app.launch();
  await app.takePhoto();
  await saveScreenshot(app, 'review');
  await app.setOffline(true);
  await saveScreenshot(app, 'review-offline');
  await app.setOffline(false);

  await page.route('**/generate', () => undefined);
  await app.getButton(app.t('review.makePlan')).click();
  await saveScreenshot(app, 'review-waiting', 900);
  await app.getButton(app.t('common.cancel')).click();
  await page.unroute('**/generate');

  await app.getButton(app.t('review.makePlan')).click();
  await page.waitForFunction(
    () => document.querySelectorAll('[data-testid="locate-badge"]').length >= 2,
  );
  await saveScreenshot(app, 'review-streaming', 200);
});

test('generation failures', async ({ app, page }) => {
  await app.launch();
  await app.takePhoto('whiteboard');
  const replies = {
    timeout: () =>
      app.stubGeneration(504, JSON.stringify({ error: { code: 'model_timeout', message: '' } })),
    'rate-limited': () =>
      app.stubGeneration(429, JSON.stringify({ error: { code: 'rate_limited', message: '' } })),
    unrecognisable: () => app.stubPlan(buildContent({ topic: 'other', steps: [] })),
  };
  for (const [name, stubReply] of Object.entries(replies)) {
    await stubReply();
    await app
      .getButton(app.t('review.makePlan'))
      .or(app.getButton(app.t('common.retry')))
      .click();
    await page.getByRole('alert').waitFor();
    await saveScreenshot(app, `review-${name}`, 1200);
  }
});

test('unreadable photo', async ({ app }) => {
  await app.launch();
  await app.choosePhoto({
    name: 'damaged.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a JPEG'),
  });
  await saveScreenshot(app, 'review-unreadable');
});
