import { expect, test } from 'vitest';
import { readConfig } from '../../../server/config';
import { buildTestSettings } from '../../support/server/test-settings';

const settings = buildTestSettings({
  DATABASE_URL: 'postgres://127.0.0.1/example',
});

test.each(['DATABASE_URL', 'JWT_SECRET', 'PUBLIC_URL', 'SMTP_URL'])(
  '%s has no default',
  (name) => {
    expect(() => readConfig({ ...settings, [name]: '' })).toThrow(
      `${name}: is required`,
    );
  },
);

test('refuses a short JWT secret', () => {
  expect(() => readConfig({ ...settings, JWT_SECRET: 'short' })).toThrow(
    'JWT_SECRET: must have at least 32 characters',
  );
});
