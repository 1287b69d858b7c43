import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { OFFLINE_SETTINGS } from '../../../dev/expo';

export const DEV_WEB_APP_DIRECTORY = resolve('dev/app/dist');

/** Exports a workspace's app for the web. `SKIP_WEB_EXPORT=1` reuses the last export. */
export function exportWebApp(workspace: 'app' | 'dev/app') {
  if (process.env.SKIP_WEB_EXPORT) return;
  execFileSync('npm', ['run', 'build', '--workspace', workspace], {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_SETTINGS },
  });
}

export default function exportDevWebApp() {
  exportWebApp('dev/app');
}
