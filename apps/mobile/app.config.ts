import type { ConfigContext } from 'expo/config';

/** Every Expo command that builds the production app evaluates this, and so fails without an HTTPS API. */
export default function validateConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = String(process.env.EXPO_PUBLIC_API_URL ?? '');
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL is "${apiUrl}"; a release build needs an https:// URL`);
  }
  return config;
}
