import { buildPncpSettings } from '../../../dev/stand-ins/pncp/settings';
import type { Settings } from '../../../server/config';

/** Set `LOG_LEVEL=warn` to see the server's errors while running a test. */
export function buildTestSettings(overrides: Settings): Settings {
  return {
    ROLE: 'api',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    JWT_SECRET: 'a-test-secret-of-at-least-32-characters',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'avisos@exemplo.test',
    // Port 1 is one that fetch refuses to call.
    ...buildPncpSettings('http://127.0.0.1:1'),
    COMPRASGOV_URL: 'http://127.0.0.1:1',
    ...overrides,
  };
}
