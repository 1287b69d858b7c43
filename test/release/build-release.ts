import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { OFFLINE_SETTINGS } from '../../dev/expo';

/** The export of all three platforms, with source maps. */
export const EXPORT_DIRECTORY = 'app/.expo/release-export';

function runCommand(
  directory: string,
  command: string,
  ...commandArguments: string[]
) {
  execFileSync(command, commandArguments, {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      ...OFFLINE_SETTINGS,
    },
  });
}

/** Builds the server and the three app bundles, and generates both native projects. */
export default function buildRelease() {
  runCommand('.', 'npm', 'run', 'build');

  // The Hermes compiler ships no binary for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64'
      ? ['--no-bytecode']
      : [];
  runCommand(
    'app',
    'npx',
    'expo',
    'export',
    '--source-maps',
    '--output-dir',
    `../${EXPORT_DIRECTORY}`,
    ...bytecodeFlags,
  );

  // Prebuild adds scripts to package.json.
  const packageJson = readFileSync('app/package.json');
  runCommand('app', 'npx', 'expo', 'prebuild', '--clean', '--no-install');
  writeFileSync('app/package.json', packageJson);

  return () => {
    for (const directory of [EXPORT_DIRECTORY, 'app/ios', 'app/android'])
      rmSync(directory, { recursive: true });
  };
}
