import { expect, test } from 'vitest';
import { readRunOptions } from '../../dev/run-options';

test.each([
  [[], {}, 'tender_finder_sample'],
  [[], { DEV_CORPUS: '.' }, 'tender_finder_corpus'],
  [['--live'], {}, 'tender_finder_live'],
  [
    ['--live'],
    { DATABASE_URL: 'postgres://127.0.0.1:5432' },
    'tender_finder_live',
  ],
  [[], { DATABASE_URL: 'postgres://127.0.0.1/chosen' }, 'chosen'],
  [[], { DATABASE_URL: 'postgres:///chosen?host=/run/postgresql' }, 'chosen'],
])('%j with %j uses the database %s', (args, environment, expected) => {
  expect(readRunOptions(args, environment).databaseName).toBe(expected);
});

test.each([
  [[], { PORT: 'abc' }, 'PORT'],
  [[], { DEV_NOW: '15/12/2025' }, 'DEV_NOW'],
  [[], { DEV_CORPUS: 'no-such-directory' }, 'DEV_CORPUS'],
  [['--live'], { DEV_CORPUS: '.' }, 'not both'],
  [['--life'], {}, 'Usage'],
])(
  '%j with %j is refused with a message that has "%s"',
  (args, environment, expected) => {
    expect(() => readRunOptions(args, environment)).toThrow(expected);
  },
);

test('--lan uses DEV_LAN_ADDRESS', () => {
  const options = readRunOptions(['--lan'], { DEV_LAN_ADDRESS: '192.0.2.7' });

  expect(options.lanAddress).toBe('192.0.2.7');
});
