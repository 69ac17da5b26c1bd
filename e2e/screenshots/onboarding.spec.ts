import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test('onboarding', async ({ app, page }) => {
  await page.goto('/');
  const nextButton = app.getButton(app.t('onboarding.next'));
  await nextButton.waitFor();
  await saveScreenshot(app, 'onboarding-1-step-size');
  await nextButton.click();
  await saveScreenshot(app, 'onboarding-2-voice');
  await nextButton.click();
  await saveScreenshot(app, 'onboarding-3-language');
});
