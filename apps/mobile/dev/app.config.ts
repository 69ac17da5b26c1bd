import type { ExpoConfig } from 'expo/config';

import production from '../app.json';

// The paths in app.json are relative to the parent directory.
const baseConfig = JSON.parse(
  JSON.stringify(production.expo).replaceAll('"./', '"../'),
) as ExpoConfig;

const config: ExpoConfig = {
  ...baseConfig,
  name: 'Pinstep Dev',
  platforms: ['ios', 'android', 'web'],
  ios: {
    ...baseConfig.ios,
    bundleIdentifier: 'app.pinstep.dev',
    infoPlist: {
      ...baseConfig.ios?.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: { ...baseConfig.android, package: 'app.pinstep.dev' },
  web: { favicon: baseConfig.icon },
};

export default config;
