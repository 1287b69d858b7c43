import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const SMALL_PHONE_VIEWPORT = { width: 360, height: 740 };
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    // The browser resolves no name outside this machine.
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
