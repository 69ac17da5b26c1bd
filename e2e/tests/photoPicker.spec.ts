import { expect, test } from '../support/fixtures';
import { captureUpload, drawRegions, measureImage, type Rgb } from '../support/images';

const GREEN: Rgb = [0, 255, 0];

/** An APP1 segment whose only EXIF tag is Orientation = 6: display rotated 90° clockwise. */
const EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

test('a large photo with an EXIF orientation is sent upright, at 1600 px and without EXIF', async ({
  app,
  page,
}) => {
  await app.launch();
  const jpeg = await drawRegions(page, { width: 2400, height: 1800 }, [
    { region: { x: 0, y: 0, w: 0.5, h: 0.5 }, color: GREEN },
  ]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
  await app.choosePhoto({ name: 'rotated.jpg', mimeType: 'image/jpeg', buffer });

  const upload = await captureUpload(app);

  expect(await measureImage(page, upload, GREEN)).toMatchObject({
    width: 1200,
    height: 1600,
    colorBounds: { x: expect.closeTo(600, -1), y: 0 },
  });
  expect(upload.includes('Exif')).toBe(false);
});
