import { getPendingResultAsync } from 'expo-image-picker';
import { AccessibilityInfo, Dimensions, Share } from 'react-native';

import { storedValues } from './fakes/asyncStorage';
import { resetCamera } from './fakes/camera';
import { clearFaults } from './fakes/faults';
import { resetFileSystem } from './fakes/files';
import { setDeviceLocales } from './fakes/localization';
import { resetServer } from './fakes/server';

let consoleProblems: unknown[][];

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  clearFaults();
  storedValues.clear();
  resetFileSystem();
  resetCamera();
  resetServer();
  setDeviceLocales(['en-US']);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  Share.share = jest.fn(async () => ({ action: Share.sharedAction }));

  consoleProblems = [];
  console.error = console.warn = (...message) => consoleProblems.push(message);
});

afterEach(() => {
  expect(consoleProblems).toEqual([]);
});
