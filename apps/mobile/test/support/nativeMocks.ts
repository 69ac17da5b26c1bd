// Replaces native modules only. Every module under src/ runs for real, except useLayoutSize.
jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./fakes/asyncStorage').asyncStorageModule,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('expo-camera', () => jest.requireActual('./fakes/camera').cameraModule);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-image', () => jest.requireActual('./fakes/images').imageModule);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('./fakes/images').imageManipulatorModule,
);
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({
  openSettings: jest.fn(async () => undefined),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-localization', () => jest.requireActual('./fakes/localization').localizationModule);

// The test renderer computes no layout.
jest.mock('../../src/hooks/useLayoutSize', () => ({
  useLayoutSize: () => [{ width: 390, height: 420 }, () => undefined],
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
