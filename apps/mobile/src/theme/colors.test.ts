import { type ColorName, darkColors, lightColors, photoColors, TONES } from './colors';

const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'textMuted', ...TONES];
const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];

const TEXT_ON_BACKGROUND_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...TONES.flatMap((tone) => [tone, 'text', 'textSecondary'].map((text) => [text, `${tone}Soft`])),
  ...['text', 'danger', 'success'].map((fill) => ['background', fill]),
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text of the %s theme has a contrast of at least 4.5:1', (_, colors) => {
  const failingPairs = TEXT_ON_BACKGROUND_PAIRS.filter(
    ([text, background]) => !(getContrastRatio(colors[text], colors[background]) >= 4.5),
  );
  expect(failingPairs).toEqual([]);
});

test.each(['markerText', 'nextMarker', 'doneMarker'])(
  '%s has a contrast of at least 4.5:1 with a white marker',
  (name) => {
    expect(getContrastRatio(photoColors[name], photoColors.marker)).toBeGreaterThanOrEqual(4.5);
  },
);
