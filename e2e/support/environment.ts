import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// These differ from the ports of `npm run dev`, so that both can run at once.
export const API_PORT = 18080;
export const APP_PORT = 18081;

export function getLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      ...extraArguments,
    ],
  };
}

export function getWebServers(expoOptions = '') {
  return [
    {
      command: 'go run ./dev',
      cwd: path.join(ROOT_DIRECTORY, 'apps/api'),
      // An empty MODEL_BASE_URL selects the fake model, whatever apps/api/.env says.
      env: { LISTEN_ADDR: `127.0.0.1:${API_PORT}`, MODEL_BASE_URL: '' },
      url: `http://127.0.0.1:${API_PORT}/healthz`,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx expo start --localhost --port ${APP_PORT} ${expoOptions}`,
      cwd: path.join(ROOT_DIRECTORY, 'apps/mobile/dev'),
      env: {
        EXPO_PUBLIC_DEV_API_PORT: String(API_PORT),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      url: `http://localhost:${APP_PORT}`,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
  ];
}
