import { screen } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import {
  advanceTime,
  doubleTapButton,
  launchApp,
  makePlan,
  openTab,
  pressButton,
  pressControl,
  returnToForeground,
} from '../../../test/support/app';
import { camera, writeCameraPicture } from '../../../test/support/fakes/camera';
import { setAvailableBytes, writeTemporaryImage } from '../../../test/support/fakes/files';
import { createConfigReply, server } from '../../../test/support/fakes/server';
import { getStoredPlan, getTemporaryFiles } from '../../../test/support/storedData';

function createPickerResult(image) {
  return { canceled: false, assets: [{ uri: writeTemporaryImage('ImagePicker', image) }] };
}

describe('camera', () => {
  test('explains the camera before it asks for permission', async () => {
    camera.permission = { status: 'undetermined', canAskAgain: true };
    await launchApp();
    expect(screen.queryByTestId('camera-view')).not.toBeOnTheScreen();
    await pressButton('Turn on the camera');
    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  test('a denial that can be asked again offers both the request and the settings', async () => {
    camera.permission = { status: 'denied', canAskAgain: true };
    await launchApp();
    expect(screen.getByRole('button', { name: 'Turn on the camera' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('a permission granted in the system settings applies on return', async () => {
    camera.permission = { status: 'denied', canAskAgain: false };
    await launchApp();
    camera.permission = { status: 'granted', canAskAgain: true };
    await returnToForeground();
    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  test('a camera that fails to start offers Retry', async () => {
    camera.mountResult = 'error';
    await launchApp();
    camera.mountResult = 'ready';
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('a camera that never becomes ready offers Retry', async () => {
    camera.mountResult = 'none';
    await launchApp();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    await advanceTime(10_000);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a capture that finds the disk full says "Not enough space"', async () => {
    camera.takePicture.mockResolvedValue({});
    setAvailableBytes(0);
    await launchApp();
    await pressButton('Take photo');
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  });

  test('the camera is unmounted while another tab shows', async () => {
    await launchApp();
    await openTab('Library');
    expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull();
  });

  test('the flash switch turns the flash on', async () => {
    await launchApp();
    await pressControl('switch', 'Flash');
    expect(screen.getByTestId('camera-view')).toHaveProp('flash', 'on');
  });

  test('the topic chip becomes the topic hint', async () => {
    await launchApp();
    await pressControl('radio', 'Plant');
    await makePlan();
    expect(server.generations[0].request.topicHint).toBe('plant');
  });

  test('a double tap on the shutter takes one photo', async () => {
    await launchApp();
    await doubleTapButton('Take photo');
    expect(camera.takePicture).toHaveBeenCalledTimes(1);
  });

  test('a capture that never settles frees the shutter', async () => {
    camera.takePicture.mockReturnValue(new Promise(() => undefined));
    await launchApp();
    await pressButton('Take photo');
    await advanceTime(10_000);
    expect(screen.getByText('Couldn’t take the photo. Please try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('a capture that finishes after its timeout leaves no file', async () => {
    camera.takePicture.mockImplementation(
      () => new Promise((resolve) => setTimeout(() => resolve(writeCameraPicture()), 11_000)),
    );
    await launchApp();
    await pressButton('Take photo');
    await advanceTime(11_000);
    expect(getTemporaryFiles()).toEqual([]);
  });
});

describe('counter', () => {
  test('follows the remote number of free plans', async () => {
    server.handleConfig = () => createConfigReply(5);
    await launchApp({ settings: { plansCreated: 1 } });
    expect(screen.getByText('4 of 5 free left')).toBeOnTheScreen();
  });

  test('does not wait for a slow /config', async () => {
    server.handleConfig = () => new Promise(() => undefined);
    await launchApp();
    expect(screen.getByText('3 of 3 free left')).toBeOnTheScreen();
  });

  test('never goes below 0', async () => {
    await launchApp({ settings: { plansCreated: 12 } });
    expect(screen.getByText('0 of 3 free left')).toBeOnTheScreen();
  });
});

describe('picker', () => {
  test('a chosen photo becomes a plan without camera permission', async () => {
    camera.permission = { status: 'denied', canAskAgain: false };
    jest
      .mocked(launchImageLibraryAsync)
      .mockImplementation(async () => createPickerResult({ width: 4000, height: 1000 }));
    await launchApp();
    await pressButton('Choose a photo instead');
    await pressButton('Make plan');
    expect(getStoredPlan()).toMatchObject({ photoWidth: 1600, photoHeight: 400 });
  });

  test('cancelling stays on Capture', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    await launchApp();
    await pressButton('Choose a photo');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test.each([
    ['the encoder', async () => createPickerResult('corrupt')],
    ['the picker', () => Promise.reject(new Error('cannot load representation'))],
  ])('a file that %s cannot read gets a clear message', async (_, pickPhoto) => {
    jest.mocked(launchImageLibraryAsync).mockImplementation(pickPhoto);
    await launchApp();
    await pressButton('Choose a photo');
    expect(screen.getByText('This photo can’t be opened')).toBeOnTheScreen();
  });

  test('a slow pick does not replace a photo that was taken meanwhile', async () => {
    jest.mocked(launchImageLibraryAsync).mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return createPickerResult({ width: 800, height: 600 });
    });
    await launchApp();
    await pressButton('Choose a photo');
    await pressButton('Take photo');
    await advanceTime(5000);
    await pressButton('Make plan');
    expect(getStoredPlan().photoWidth).toBe(1200);
  });

  test('a pick that Android interrupted opens in Review at the next launch', async () => {
    jest
      .mocked(getPendingResultAsync)
      .mockResolvedValue(createPickerResult({ width: 800, height: 600 }));
    await launchApp();
    expect(screen.getByRole('button', { name: 'Make plan' })).toBeEnabled();
  });
});
