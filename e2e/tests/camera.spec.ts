import { getLaunchOptions } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureUpload, measureImage } from '../support/images';

// With these flags, Chromium's camera is a test pattern.
test.use({
  permissions: ['camera'],
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ]),
});

test('a photo from the expo-camera component becomes a plan', async ({ app, page }) => {
  await app.launch();
  await app.setDevMode('Camera', 'device');
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('readyState', 4);
  const videoSize = await video.evaluate((element: HTMLVideoElement) => ({
    width: element.videoWidth,
    height: element.videoHeight,
  }));

  await app.takePhoto();

  expect(await measureImage(page, await captureUpload(app))).toMatchObject(videoSize);
});
