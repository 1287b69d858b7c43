import { expect, test } from 'vitest';
import { findFiles, readMatchingFile } from './files';

const infoPlist = readMatchingFile('app/ios', /^Edital\w*\/Info\.plist$/);
const androidManifest = readMatchingFile(
  'app/android',
  /main\/AndroidManifest\.xml$/,
);

test.each([
  ['iOS', infoPlist],
  ['Android', androidManifest],
])(
  "the %s project registers the app's URL scheme and not the dev client's",
  (_platform, manifest) => {
    expect(manifest).toMatch(/[>"]editalavista[<"]/);
    expect(manifest).not.toContain('exp+');
  },
);

test('the iOS project embeds the typeface', () => {
  expect(infoPlist).toContain('Inter_600SemiBold.ttf');
});

test('the Android project embeds the typeface', () => {
  expect(findFiles('app/android', /res\/font\/.*\.ttf$/)).toHaveLength(3);
});

test('no iOS permission prompt is left in English', () => {
  expect(infoPlist).not.toContain('Allow $(PRODUCT_NAME)');
});

test('the iOS project is entitled to pushes', () => {
  expect(
    readMatchingFile('app/ios', /^Edital\w*\/\w+\.entitlements$/),
  ).toContain('aps-environment');
});

test('the Android project has a notification icon and a default channel', () => {
  expect(androidManifest).toContain('default_notification_icon');
  expect(androidManifest).toContain('default_notification_channel_id');
});
