import {
  buildContent,
  buildCookContent,
  buildSteps,
} from '../../apps/mobile/test/support/builders';
import { expect, test } from '../support/fixtures';

test('tapping a marker scrolls to its step', async ({ app }) => {
  await app.launchWithPlan(buildContent({ steps: buildSteps(30) }));
  await expect(app.getStep(23)).not.toBeInViewport();
  await app.getButton('Marker 23').click();
  await expect(app.getStep(23)).toBeInViewport({ ratio: 1 });
});

test('where markers overlap, the earliest unticked step is on top', async ({ app, page }) => {
  const region = { x: 0.4, y: 0.4, w: 0.2, h: 0.2 };
  await app.launchWithPlan(
    buildContent({ steps: buildSteps(3).map((step) => ({ ...step, region })) }),
  );
  await page.getByRole('checkbox').first().click();
  await app.getButton('Marker 3').click({ force: true });
  await expect(app.getStep(2)).toHaveAttribute('aria-expanded', 'true');
});

test('choosing another recipe scrolls to its card and shows its method', async ({ app, page }) => {
  await app.launchWithPlan(buildCookContent());
  await app.getButton('Cook this one').last().dispatchEvent('click');
  await expect(app.getButton('Cooking this one')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Roast the carrots');
});

test('a step can be dragged to another position', async ({ app, page }) => {
  await app.launchWithPlan(buildContent());
  await app.getButton('Plan options').click();
  await app.getButton('Edit steps').click();
  const target = (await app.getStep(3).boundingBox())!;

  await app.getStep(1).hover();
  await page.mouse.down();
  await page.waitForTimeout(1000);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height - 5, { steps: 20 });
  await page.mouse.up();

  await expect(app.getStep(3)).toContainText('Bin the paper');
});

test('the full-screen photo zooms on a double tap and then pans', async ({ app, page }) => {
  await app.launchWithPlan(buildContent());
  await app.getButton('View photo full screen').click();
  const photo = page.getByTestId('photo').filter({ visible: true });
  await expect.poll(() => photo.boundingBox()).toMatchObject({ y: expect.closeTo(162) });

  await page.mouse.dblclick(195, 300, { delay: 30 });
  await expect.poll(() => photo.boundingBox()).toMatchObject({ width: expect.closeTo(2.5 * 390) });

  await page.mouse.move(20, 300);
  await page.mouse.down();
  await page.mouse.move(370, 300, { steps: 30 });
  await page.mouse.up();
  await expect.poll(() => photo.boundingBox()).toMatchObject({ x: expect.closeTo(0) });
});
