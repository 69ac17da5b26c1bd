import { screen } from '@testing-library/react-native';

import {
  doubleTapAcrossButtons,
  getTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/support/app';
import { DISK_FULL_MESSAGE, failWrites } from '../../../test/support/fakes/faults';
import { getStoredValue } from '../../../test/support/storedData';

beforeEach(() => renderApp());

test('Skip keeps the defaults: Tiny, Warm and Device', async () => {
  await pressControl('radio', /Big moves/);
  await pressButton('Skip');
  expect(getStoredValue('settings')).toMatchObject({
    stepSize: 'tiny',
    voice: 'warm',
    language: 'device',
  });
});

test('onboarding shows only once', async () => {
  await pressButton('Skip');
  await restartApp();
  expect(getTab('Capture')).toBeSelected();
});

test('Back returns to the previous card with its choice', async () => {
  await pressControl('radio', /Big moves/);
  await pressButton('Next');
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: /Big moves/ })).toBeChecked();
});

test('a double tap on Next skips no card', async () => {
  await doubleTapAcrossButtons('Next', 'Next');
  expect(screen.getByText('Who cheers you on?')).toBeOnTheScreen();
});

test('each of the four voices shows a sample cheer', async () => {
  await pressButton('Next');
  expect(screen.getAllByRole('radio', { name: /“.+”/ })).toHaveLength(4);
});

test('a failed save stays on onboarding and says why', async () => {
  failWrites(/settings/, DISK_FULL_MESSAGE);
  await pressButton('Skip');
  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  expect(screen.getByText('One photo, one plan')).toBeOnTheScreen();
});
