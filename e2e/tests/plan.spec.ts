import { AppDriver } from '../support/appDriver';
import { API_PORT, APP_PORT } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('a photo becomes a plan that can be ticked, completed and reopened', async ({ app, page }) => {
  await page.goto('/');
  await app.getButton('Skip').click();
  await app.takePhoto();
  await app.makePlan();

  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await expect(page.getByText('All done!')).toBeVisible();

  await page.reload();
  await app.openTab('Library');
  await app.getButton(/^Clear your desk, Completed/).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(8);
  await expect(page.getByTestId('photo').locator('img')).toHaveJSProperty('naturalHeight', 1600);
});

test('steps and markers appear while the model is still writing', async ({ app, page }) => {
  await app.launch();
  await app.takePhoto();

  const streamedScreen = page.waitForFunction(() => {
    const markerNumbers = document.querySelector('[data-testid="photo-viewport"]')?.textContent;
    const text = document.body.innerText;
    return markerNumbers && text.includes('Writing step') && { markerNumbers, text };
  });
  await app.getButton('Make plan').click();

  expect(await (await streamedScreen).jsonValue()).toMatchObject({
    markerNumbers: expect.stringMatching(/^1/),
    text: expect.stringContaining('Clear your desk'),
  });
});

const TOPIC_TEXTS = {
  tidy: 'Clear your desk',
  cook: 'Cook this one',
  whiteboard: 'Fix the checkout bug',
  plant: 'Monstera deliciosa',
  homework: 'Exercise 1',
  place: 'See this',
} as const;

for (const [topic, text] of Object.entries(TOPIC_TEXTS)) {
  test(`the ${topic} chip leads to a plan with "${text}"`, async ({ app, page }) => {
    await app.launch();
    await app.takePhoto(topic as keyof typeof TOPIC_TEXTS);
    await app.makePlan();
    await expect(page.getByText(text, { exact: true }).first()).toBeVisible();
  });
}

const FAILURE_MESSAGES = {
  error: 'Something went wrong on our side',
  empty: 'Couldn’t find anything to plan — try a clearer photo',
  malformed: 'The plan didn’t arrive in one piece',
};

for (const [mode, message] of Object.entries(FAILURE_MESSAGES)) {
  test(`generation mode "${mode}" shows its banner`, async ({ app, page }) => {
    await app.launch();
    await app.setDevMode('Generation', mode);
    await app.takePhoto();
    await app.getButton('Make plan').click();
    await expect(page.getByRole('alert')).toContainText(message);
  });
}

test('Cancel closes the connection to a server that hangs', async ({ app, page }) => {
  await app.setGenerationMode('hang');
  await app.launch();
  await app.takePhoto();
  const [request] = await Promise.all([
    page.waitForRequest('**/generate'),
    app.getButton('Make plan').click(),
  ]);

  await app.getButton('Cancel').click();

  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('without quota, a purchase on the Paywall leads on to the plan', async ({ app, page }) => {
  await app.launch({ plansCreated: 1000 });
  await app.takePhoto();
  await app.getButton('Make plan').click();
  await app.getButton('Start 7-day free trial').click();
  await expect(page.getByRole('checkbox')).toHaveCount(8);
});

test('Big, Coach and Spanish give a Spanish plan of 3 to 7 steps', async ({ app, page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Big moves' }).click();
  await app.getButton('Next').click();
  await page.getByRole('radio', { name: 'Coach' }).click();
  await app.getButton('Next').click();
  await page.getByRole('radio', { name: 'Español' }).click();

  const spanishApp = new AppDriver(page, 'es');
  await spanishApp.getButton(spanishApp.t('onboarding.finish')).click();
  await spanishApp.takePhoto();
  await spanishApp.makePlan();

  await expect(page.getByRole('heading', { name: 'escritorio' })).toBeVisible();
  const stepCount = await page.getByRole('checkbox').count();
  expect(stepCount).toBeGreaterThanOrEqual(3);
  expect(stepCount).toBeLessThanOrEqual(7);
});

test('the app contacts its own server and nothing else', async ({ app, page }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.launch();
  await app.takePhoto();
  await app.makePlan();
  expect(origins).toEqual(
    new Set([`http://localhost:${APP_PORT}`, `http://localhost:${API_PORT}`]),
  );
});
