import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { StyleSheet } from 'react-native';

import { createFakeBilling } from '../../dev/fakeBilling';
import { es } from '../../src/i18n/translations/es';
import {
  advanceTime,
  choosePlanMenuItem,
  getProgressText,
  getStepTexts,
  getTab,
  launchApp,
  launchWithPlan,
  makePlan,
  openPlan,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setConnected,
  toggleStep,
} from '../support/app';
import { buildContent, buildPlan, buildStep } from '../support/builders';
import { camera } from '../support/fakes/camera';
import { setDeviceLocales } from '../support/fakes/localization';
import { createPlanReply, server } from '../support/fakes/server';
import { getPhotoRect } from '../support/photoRect';
import { getStoredPhotoUris, getStoredPlan } from '../support/storedData';

/** Makes the server answer in the requested language and step size. */
function followRequestedSettings() {
  server.handleGenerate = ({ language, stepSize }) => {
    const [title, text] = {
      es: ['Despeja tu mesa', 'Guarda el objeto'],
      en: ['Clear your desk', 'Put away item'],
    }[language];
    const steps = Array.from({ length: stepSize === 'big' ? 4 : 9 }, (_, index) =>
      buildStep(`${text} ${index + 1}`),
    );
    return createPlanReply(buildContent({ title, steps }));
  };
}

test('Onboarding saves choices', async () => {
  followRequestedSettings();
  await renderApp();

  await pressControl('radio', /Big moves/);
  await pressButton('Next');
  await pressControl('radio', /Coach/);
  await pressButton('Next');
  await pressControl('radio', 'Español');
  await pressButton(es.onboarding.finish);
  expect(getTab(es.tabs.Capture)).toBeSelected();

  await pressButton(es.capture.shutter);
  await pressButton(es.review.makePlan);

  expect(server.generations[0].request).toMatchObject({
    stepSize: 'big',
    voice: 'coach',
    language: 'es',
  });
  expect(screen.getByRole('heading', { name: 'Despeja tu mesa' })).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
  expect(getStoredPlan().language).toBe('es');
});

test('Camera permission denied', async () => {
  camera.permission = { status: 'denied', canAskAgain: false };
  await launchApp();

  expect(
    screen.getByText('Pinstep needs the camera to see what you want a plan for.'),
  ).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('Plan is created and saved', async () => {
  await launchApp();

  await makePlan();
  expect(getStepTexts()).toEqual(['Bin the paper', 'Rinse the mug', 'Open the window']);

  await pressButton('Back');
  expect(screen.getByText('2 of 3 free left')).toBeOnTheScreen();
  await openTab('Library');
  expect(screen.getByRole('heading', { name: 'Tidy, 1' })).toBeOnTheScreen();
});

test('Regions highlight', async () => {
  await launchWithPlan(
    buildPlan({
      steps: [buildStep('Rinse the mug', { region: { x: 0.5, y: 0.25, w: 0.3, h: 0.2 } })],
    }),
  );

  await pressButton(/^Step 1/);
  await advanceTime(500);

  const photo = getPhotoRect();
  const outline = screen.getByRole('img', { name: 'Area of step 1' });
  expect(StyleSheet.flatten(outline.props.style)).toMatchObject({
    left: expect.closeTo(photo.x + 0.5 * photo.width),
    top: expect.closeTo(photo.y + 0.25 * photo.height),
    width: expect.closeTo(0.3 * photo.width),
    height: expect.closeTo(0.2 * photo.height),
  });
});

test('Cheer on tick', async () => {
  await launchWithPlan(buildPlan({ doneCount: 1 }));

  await toggleStep('Rinse the mug');

  expect(screen.getByText('Cheer for Rinse the mug')).toBeOnTheScreen();
  expect(getProgressText()).toBe('2 of 3');
});

test('Completion and undo', async () => {
  await launchWithPlan(buildPlan({ doneCount: 2 }));

  await toggleStep('Open the window');
  expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  expect(screen.getByText('Completed')).toBeOnTheScreen();

  await toggleStep('Open the window');
  expect(screen.queryByText('Completed')).not.toBeOnTheScreen();
  await pressButton('Back');
  await pressControl('radio', 'In progress');
  expect(screen.getByRole('button', { name: 'Clear your desk' })).toBeOnTheScreen();
});

test('Progress survives restart', async () => {
  await launchWithPlan(buildPlan());
  await toggleStep('Bin the paper');
  await toggleStep('Open the window');

  await restartApp();
  await openPlan('Clear your desk');

  expect(screen.getByRole('checkbox', { name: 'Bin the paper' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Rinse the mug' })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Open the window' })).toBeChecked();
});

test('Offline behaviour', async () => {
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
  await launchApp({ records: [buildPlan()] });
  setConnected(false);

  await pressButton('Take photo');
  expect(screen.getByRole('button', { name: 'Make plan' })).toBeDisabled();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await pressButton('Back');
  await openPlan('Clear your desk');
  expect(screen.getByRole('checkbox', { name: 'Bin the paper' })).toBeOnTheScreen();
});

test('Quota reached', async () => {
  await launchApp({ settings: { plansCreated: 3 } });

  await makePlan();
  expect(screen.getByText('You’ve used your 3 free plans.')).toBeOnTheScreen();
  expect(server.generations).toHaveLength(0);

  await pressButton('Start 7-day free trial');
  expect(server.generations).toHaveLength(1);
  expect(screen.getByRole('checkbox', { name: 'Bin the paper' })).toBeOnTheScreen();
});

test('Restore', async () => {
  const billing = createFakeBilling();
  await billing.purchase('pro.yearly');
  billing.simulateReinstall();
  await launchApp({ billing });
  expect(screen.getByText('3 of 3 free left')).toBeOnTheScreen();

  await openTab('Settings');
  await pressButton('Restore');

  expect(screen.getByText('Pinstep Pro')).toBeOnTheScreen();
  await openTab('Capture');
  expect(screen.queryByText(/free left/)).not.toBeOnTheScreen();
});

test('Delete a plan', async () => {
  await launchWithPlan(buildPlan(), { plansCreated: 1 });

  await choosePlanMenuItem('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No plans yet — take a photo')).toBeOnTheScreen();
  expect(getStoredPhotoUris()).toEqual([]);
  await openTab('Capture');
  expect(screen.getByText('2 of 3 free left')).toBeOnTheScreen();
});

test('Language fallback', async () => {
  followRequestedSettings();
  setDeviceLocales(['it-IT']);
  await launchApp({ settings: { language: 'device' } });

  await makePlan();

  expect(screen.getByRole('heading', { name: 'Clear your desk' })).toBeOnTheScreen();
  expect(getStoredPlan().language).toBe('en');
});
