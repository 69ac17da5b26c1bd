import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const CAPACITY_MB = 512;

/** Android's default of 6 MB holds about 600 plans, and reaching it looks like a full disk. */
const withAsyncStorageCapacity: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(CAPACITY_MB),
    );
    return gradleConfig;
  });

export default withAsyncStorageCapacity;
