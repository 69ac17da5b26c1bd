import { fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';

import {
  advanceTime,
  getProgressText,
  launchApp,
  launchWithPlan,
  makePlan,
  openPlan,
  openTab,
  pressButton,
  restartApp,
  toggleStep,
} from '../support/app';
import { buildPlan } from '../support/builders';
import { asyncStorageModule, storedValues } from '../support/fakes/asyncStorage';
import { cameraModule, writeCameraPicture } from '../support/fakes/camera';
import { clearFaults, failReads, faults } from '../support/fakes/faults';
import { setDocumentDirectory } from '../support/fakes/files';
import { getTemporaryFiles } from '../support/storedData';

function expectEveryImageOpens() {
  const missingUris = screen
    .getAllByTestId('image')
    .map((image) => image.props.source.uri)
    .filter((uri) => !new File(uri).exists);
  expect(missingUris).toEqual([]);
}

test('Capture appears without waiting for the plans to load', async () => {
  faults.beforeRead = (key) => key.startsWith('plan:') && new Promise(() => undefined);
  await launchApp({ records: [buildPlan()] });

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await openTab('Library');
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed read of the settings writes nothing, and Retry opens the app', async () => {
  failReads();
  await launchApp({ settings: { plansCreated: 2 } });
  expect(asyncStorageModule.setItem).not.toHaveBeenCalled();

  clearFaults();
  await pressButton('Retry');

  expect(screen.getByText('1 of 3 free left')).toBeOnTheScreen();
});

test('a failed read of the plans offers Retry in the Library', async () => {
  failReads(/^plan:/);
  await launchApp({ records: [buildPlan()] });
  await openTab('Library');

  clearFaults();
  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Clear your desk' })).toBeOnTheScreen();
});

test('the Library says when a plan cannot be read, and shows the others', async () => {
  storedValues.set('plan:corrupt', '{');
  await launchApp({ records: [buildPlan()] });
  await openTab('Library');

  expect(screen.getByText('1 plan can’t be read.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clear your desk' })).toBeOnTheScreen();
});

test('photos open after the path of the document directory changes', async () => {
  await launchApp();
  await makePlan();

  const photoDirectory = new Directory(Paths.document, 'photos');
  setDocumentDirectory(new Directory('file:///mock/document/after-update/'));
  await photoDirectory.move(Paths.document);
  await restartApp();
  await openPlan('Clear your desk');

  expectEveryImageOpens();
});

test('photos open after the cache is emptied', async () => {
  await launchApp();
  await makePlan();

  for (const entry of Paths.cache.list()) entry.delete();
  await restartApp();
  await openPlan('Clear your desk');

  expectEveryImageOpens();
});

test('a missing photo shows a placeholder, and its steps work', async () => {
  await launchWithPlan(buildPlan());

  fireEvent(screen.getAllByTestId('image').at(-1), 'error');
  await pressButton(/^Step 1/);
  await toggleStep('Bin the paper');

  expect(screen.getByText('The photo is no longer on this phone')).toBeOnTheScreen();
  expect(getProgressText()).toBe('1 of 3');
});

test('a launch deletes the temporary files of the previous one', async () => {
  writeCameraPicture();
  await launchApp();
  expect(getTemporaryFiles()).toEqual([]);
});

test('a render error shows the recovery screen, which restarts the app', async () => {
  console.error = jest.fn();
  const renderCamera = jest
    .spyOn(cameraModule.CameraView.prototype, 'render')
    .mockImplementation(() => {
      throw new Error('simulated render error');
    });
  await launchApp();
  await advanceTime();
  expect(screen.getByText('Your saved plans are safe on this phone.')).toBeOnTheScreen();

  renderCamera.mockRestore();
  await pressButton('Restart Pinstep');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
