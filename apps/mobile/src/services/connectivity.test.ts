import NetInfo from '@react-native-community/netinfo';

test('NetInfo is configured to poll no address', () => {
  jest.requireActual('./connectivity');
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
