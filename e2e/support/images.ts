import type { Page } from '@playwright/test';

import type { Rect, Size } from '../../apps/mobile/src/domain/geometry';
import type { Region } from '../../apps/mobile/src/domain/region';
import type { AppDriver } from './appDriver';

export type Rgb = [number, number, number];

/** Returns a grey JPEG in which each region is filled with its colour. */
export async function drawRegions(
  page: Page,
  size: Size,
  patches: { region: Region; color: Rgb }[],
) {
  const dataUrl = await page.evaluate(
    ({ size: { width, height }, patches }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d')!;
      context.fillStyle = 'grey';
      context.fillRect(0, 0, width, height);
      for (const { region, color } of patches) {
        context.fillStyle = `rgb(${color})`;
        context.fillRect(region.x * width, region.y * height, region.w * width, region.h * height);
      }
      return canvas.toDataURL('image/jpeg', 1);
    },
    { size, patches },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Returns the size of `image` and the bounding box of its pixels that are close to `color`. */
export function measureImage(
  page: Page,
  image: Buffer,
  color: Rgb = [0, 0, 0],
): Promise<Size & { colorBounds: Rect }> {
  return page.evaluate(
    async ({ base64, color }) => {
      const bitmap = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);

      let [left, top, right, bottom] = [width, height, 0, 0];
      for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
        if (color.some((value, channel) => Math.abs(data[4 * pixelIndex + channel] - value) > 60))
          continue;
        const [x, y] = [pixelIndex % width, Math.floor(pixelIndex / width)];
        [left, top] = [Math.min(left, x), Math.min(top, y)];
        [right, bottom] = [Math.max(right, x + 1), Math.max(bottom, y + 1)];
      }
      return {
        width,
        height,
        colorBounds: { x: left, y: top, width: right - left, height: bottom - top },
      };
    },
    { base64: image.toString('base64'), color },
  );
}

/** Makes a plan and returns the JPEG that the app sent for it. */
export async function captureUpload(app: AppDriver): Promise<Buffer> {
  const [request] = await Promise.all([app.page.waitForRequest('**/generate'), app.makePlan()]);
  return Buffer.from(request.postDataJSON().image, 'base64');
}
