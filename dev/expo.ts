import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

/** Keep Expo from calling its API, sending telemetry and downloading its debugger. */
export const OFFLINE_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export interface ExpoOptions {
  port: number;
  apiUrl: string;
  lanAddress?: string;
}

/** Runs Expo's development server on the project in `dev/app`. */
export function startExpo({ port, apiUrl, lanAddress }: ExpoOptions) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const hostFlag = lanAddress ? '--lan' : '--localhost';
  const child = spawn(
    process.execPath,
    [cliPath, 'start', hostFlag, '--port', String(port)],
    {
      cwd: new URL('app', import.meta.url),
      env: {
        ...OFFLINE_SETTINGS,
        // Lets a development build discover the server.
        EXPO_UNSTABLE_BONJOUR: lanAddress ? '1' : '0',
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
      stdio: 'inherit',
    },
  );
  const exitCode = once(child, 'exit').then(() => child.exitCode ?? 0);
  // Expo must not outlive a crash of this process.
  process.once('exit', () => child.kill());

  return {
    exitCode,
    async stop(): Promise<void> {
      child.kill();
      await exitCode;
    },
  };
}
