import {
  buildContent,
  buildCookContent,
  buildStep,
  buildSteps,
} from '../../apps/mobile/test/support/builders';
import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test('working through a plan', async ({ app, page }) => {
  await app.launch();
  await app.takePhoto();
  await app.makePlan();
  const checkboxes = await page.getByRole('checkbox').all();
  for (const index of [0, 1, 2, 2]) await checkboxes[index].click();
  await app.getStep(1).evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await saveScreenshot(app, 'plan-overview');

  await checkboxes[2].click();
  await app.getButton(app.t('photo.marker', { stepNumber: 4 })).dispatchEvent('click');
  await saveScreenshot(app, 'plan-selected');

  await app.getButton(app.t('photo.openFullScreen')).click();
  await app.getButton(app.t('photo.marker', { stepNumber: 4 })).click();
  await saveScreenshot(app, 'plan-photo-viewer');
  await app.getButton(app.t('common.close')).click();

  await app.getButton(app.t('plan.focus')).click();
  await saveScreenshot(app, 'plan-focus');
  await app.getButton(app.t('focus.done')).click();
  await saveScreenshot(app, 'plan-focus-cheer');
  for (let doneCount = 4; doneCount < checkboxes.length; doneCount++)
    await app.getButton(app.t('focus.done')).click();
  await saveScreenshot(app, 'plan-completed', 900);
});

test('menu, dialogs and step editor', async ({ app }) => {
  await app.launch();
  await app.takePhoto();
  await app.makePlan();
  const menuButton = app.getButton(app.t('plan.menu'));
  const dialogs = {
    rename: app.t('plan.rename'),
    reset: app.t('plan.resetProgress'),
    delete: app.t('common.delete'),
  };
  for (const [name, label] of Object.entries(dialogs)) {
    await menuButton.click();
    await app.getButton(label).click();
    await saveScreenshot(app, `dialog-${name}`);
    await app.getButton(app.t('common.cancel')).click();
  }

  await menuButton.click();
  await saveScreenshot(app, 'dialog-menu');
  await app.getButton(app.t('editSteps.title')).click();
  await saveScreenshot(app, 'editor');
  await app.getButton(app.t('editSteps.options', { stepNumber: 2 })).click();
  await saveScreenshot(app, 'editor-menu');
  await app.getButton(app.t('common.delete')).click();
  await saveScreenshot(app, 'editor-undo');
  await app.getButton(app.t('editSteps.undo')).click();
  await app.getButton(app.t('editSteps.add')).click();
  await app.getButton(app.t('form.save')).click();
  await saveScreenshot(app, 'editor-invalid-step');
  await app.page.getByRole('textbox').first().fill('Dust the lamp');
  await app.page.getByTestId('backdrop').click({ position: { x: 5, y: 5 } });
  await saveScreenshot(app, 'editor-discard');
});

for (const topic of ['cook', 'whiteboard', 'plant', 'homework', 'place'] as const) {
  test(`topic ${topic}`, async ({ app }) => {
    await app.launch();
    await app.takePhoto(topic);
    await app.makePlan();
    await saveScreenshot(app, `topic-${topic}`);
    await app.getButton(app.t('photo.marker', { stepNumber: 2 })).dispatchEvent('click');
    await saveScreenshot(app, `topic-${topic}-selected`, 900);
  });
}

test('long title and 30 steps', async ({ app }) => {
  const title = 'Clear the desk, the shelf above it and the floor below before the guests arrive!';
  await app.launchWithPlan(
    buildContent({
      topic: 'other',
      title,
      steps: [buildStep('Open the window'), ...buildSteps(29)],
    }),
  );
  await saveScreenshot(app, 'topic-other-long');
});

test('recipes without meta, in the quiet voice', async ({ app, page }) => {
  await app.stubPlan({ ...buildCookContent(), meta: null });
  await app.launch({ voice: 'quiet' });
  await app.takePhoto('cook');
  await app.makePlan();
  await app.getButton(app.t('cook.select')).first().click();
  await saveScreenshot(app, 'topic-cook-without-meta');
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await saveScreenshot(app, 'plan-completed-quiet');
});
