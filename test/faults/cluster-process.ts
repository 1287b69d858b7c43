import { spawn } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';
import { onTestFinished, vi } from 'vitest';
import { LOOPBACK_ADDRESS } from '../../dev/stand-ins/stand-in';
import type { Settings } from '../../server/config';

const START_TIMEOUT_MS = 50_000;

/** Runs the production build in one role. Nothing restarts it. */
export async function startClusterProcess(
  role: 'api' | 'worker',
  settings: Settings,
  fixedPort?: number,
) {
  const port = fixedPort ?? (await getPort({ host: LOOPBACK_ADDRESS }));
  const metricsPort = await getPort({ host: LOOPBACK_ADDRESS });
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: {
      ...settings,
      ROLE: role,
      PORT: String(port),
      METRICS_PORT: String(metricsPort),
    },
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');

  async function getReadinessStatus() {
    return (await fetch(`http://${LOOPBACK_ADDRESS}:${metricsPort}/readyz`))
      .status;
  }

  /** Returns the exit code. */
  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  onTestFinished(async () => {
    await stop('SIGKILL');
  });
  await vi.waitFor(getReadinessStatus, START_TIMEOUT_MS);
  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    applicationName: settings.PGAPPNAME,
    wasSignalled: () => child.killed,
    getReadinessStatus,
    stop,
  };
}
