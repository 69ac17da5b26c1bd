import path from 'node:path';

import type { AppDriver } from './appDriver';
import { ROOT_DIRECTORY } from './environment';
import { expect, test } from './fixtures';

const ANIMATION_DELAY_MS = 600;

const MIN_TOUCH_TARGET = 44;

/** Writes `screenshots/<variant>/<name>.png` without the dev menu's button, and checks its controls. */
export async function saveScreenshot(
  { page }: AppDriver,
  name: string,
  delayMs = ANIMATION_DELAY_MS,
) {
  await page.waitForTimeout(delayMs);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, test.info().project.name, `${name}.png`),
    style: '[aria-label="Dev menu"], #error-overlay, #error-toast { display: none !important }',
  });
  expect
    .soft(await page.evaluate(listSmallControls, MIN_TOUCH_TARGET), `small controls in ${name}`)
    .toEqual([]);
}

/** Runs in the page. Markers are exempt, because each step's row does the same. */
function listSmallControls(minSize: number) {
  const selector =
    ':is([role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], input, textarea)';
  return [
    ...document.querySelectorAll<HTMLElement>(
      `${selector}:not([data-testid=marker], [aria-label="Dev menu"])`,
    ),
  ]
    .filter(
      (control) =>
        control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < minSize,
    )
    .map((control) => control.ariaLabel);
}
