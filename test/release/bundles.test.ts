import { readFileSync } from 'node:fs';
import { relative, resolve } from 'node:path';
import { describe, expect, test } from 'vitest';
import { EXPORT_DIRECTORY } from './build-release';
import { findFiles } from './files';

const DEV_OR_TEST_PATH = /^(dev|test)\//;

function listMappedSources(directory: string): string[] {
  return findFiles(directory, /\.map$/).flatMap(
    (path) => JSON.parse(readFileSync(path, 'utf8')).sources,
  );
}

/** Paths relative to the repository's root. */
function listAppSources(platform: string) {
  return listMappedSources(
    `${EXPORT_DIRECTORY}/_expo/static/js/${platform}`,
  ).map((source) => source.replace(/^\//, ''));
}

describe.each(['web', 'ios', 'android'])('the %s bundle', (platform) => {
  const sources = listAppSources(platform);

  test('holds the production entry and nothing from dev/ or test/', () => {
    expect(sources).toContain('app/index.ts');
    expect(sources.filter((source) => DEV_OR_TEST_PATH.test(source))).toEqual(
      [],
    );
  });

  // Metro prefers `name.ts` to `name.ios.tsx`, without a warning.
  test("holds no generic file in place of the platform's own", () => {
    const platformSuffix = new RegExp(`\\.${platform}\\.tsx?$`);
    const overriddenModules = findFiles('app', platformSuffix).map((path) =>
      path.replace(platformSuffix, ''),
    );

    expect(
      sources.filter((source) =>
        overriddenModules.includes(source.replace(/\.tsx?$/, '')),
      ),
    ).toEqual([]);
  });
});

test('the server bundle holds the production entry and nothing from dev/ or test/', () => {
  const sources = listMappedSources('server/dist').map((source) =>
    relative('.', resolve('server/dist', source)),
  );

  expect(sources).toContain('server/main.ts');
  expect(sources.filter((source) => DEV_OR_TEST_PATH.test(source))).toEqual([]);
});
