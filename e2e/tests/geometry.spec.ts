import type { Rect } from '../../apps/mobile/src/domain/geometry';
import type { Region } from '../../apps/mobile/src/domain/region';
import { buildContent, buildStep } from '../../apps/mobile/test/support/builders';
import { expect, test } from '../support/fixtures';
import { drawRegions, measureImage, type Rgb } from '../support/images';

const PHOTO_SIZES = {
  portrait: { width: 1200, height: 1600 },
  landscape: { width: 1600, height: 1200 },
  '4:1': { width: 1600, height: 400 },
};

const PATCHES: { region: Region; color: Rgb }[] = [
  { region: { x: 0.4, y: 0.4, w: 0.2, h: 0.2 }, color: [255, 0, 255] },
  { region: { x: 0, y: 0, w: 0.2, h: 0.2 }, color: [0, 255, 0] },
  { region: { x: 0.8, y: 0.84, w: 0.2, h: 0.16 }, color: [0, 255, 255] },
  { region: { x: 0, y: 0.68, w: 1, h: 0.08 }, color: [255, 255, 0] },
];

/** Leaves only the photo visible, so that no outline, marker or blurred copy affects its pixels. */
const PHOTO_ONLY_STYLE =
  'body * { visibility: hidden } [data-testid="photo"] img { visibility: visible }';

function getLargestEdgeDistance(first: Rect, second: Rect): number {
  const [left, top] = [first.x - second.x, first.y - second.y];
  return Math.max(
    ...[left, top, left + first.width - second.width, top + first.height - second.height].map(
      Math.abs,
    ),
  );
}

for (const [name, size] of Object.entries(PHOTO_SIZES)) {
  test(`the outline lies within 2 pt of its region in a ${name} photo`, async ({ app, page }) => {
    await app.stubPlan(
      buildContent({
        steps: PATCHES.map(({ region, color }) => buildStep(`Find ${color}`, { region })),
      }),
    );
    await app.launch();
    await app.choosePhoto({
      name: 'regions.jpg',
      mimeType: 'image/jpeg',
      buffer: await drawRegions(page, size, PATCHES),
    });
    await app.makePlan();

    for (const [index, { color }] of PATCHES.entries()) {
      await app.getStep(index + 1).click();
      const outline = page.getByRole('img', { name: `Area of step ${index + 1}` });
      await expect(async () => {
        const { colorBounds } = await measureImage(
          page,
          await page.screenshot({ style: PHOTO_ONLY_STYLE }),
          color,
        );
        expect(
          getLargestEdgeDistance((await outline.boundingBox())!, colorBounds),
        ).toBeLessThanOrEqual(2);
      }).toPass({ timeout: 10_000 });
    }
  });
}
