import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';
import { transformFileSync } from '@babel/core';
import {
  buildWidgetSnapshot,
  WIDGET_NAMES,
} from '@tender-finder/domain/widgets';
import { beforeAll, describe, expect, test } from 'vitest';
import { OFFLINE_SETTINGS } from '../../dev/expo';
import { buildWidgetData } from '../support/builders/widgets';
import { TEST_NOW } from '../support/test-clock';
import { findFiles, readMatchingFile } from './files';

describe('the iOS project', () => {
  test('has the widget extension as a target', () => {
    expect(readMatchingFile('app/ios', /project\.pbxproj$/)).toContain(
      'com.apple.product-type.app-extension',
    );
  });

  test('gives the app and the extension the same app group', () => {
    const groups = findFiles('app/ios', /\.entitlements$/).map(
      (path) => /group\.[\w.]+/.exec(readFileSync(path, 'utf8'))?.[0],
    );

    expect(groups).toEqual([
      'group.br.com.editalavista',
      'group.br.com.editalavista',
    ]);
  });

  test.each(WIDGET_NAMES)('declares the %s widget', (name) => {
    expect(readMatchingFile('app/ios', /index\.swift$/)).toContain(`${name}()`);
  });
});

describe.each(WIDGET_NAMES)(
  'the Android project, for the %s widget,',
  (name) => {
    test('has a receiver', () => {
      expect(
        readMatchingFile('app/android', /main\/AndroidManifest\.xml$/),
      ).toContain(`<receiver android:name=".widget.${name}"`);
    });

    test('asks for an update every 30 minutes', () => {
      expect(
        readMatchingFile(
          'app/android',
          new RegExp(`widgetprovider_${name}\\.xml$`, 'i'),
        ),
      ).toContain('android:updatePeriodMillis="1800000"');
    });
  },
);

describe("the iOS layout, in the widget extension's runtime,", () => {
  const runtime = createContext({});
  const snapshot = buildWidgetSnapshot(buildWidgetData(), new Date(TEST_NOW));

  beforeAll(() => {
    execFileSync(
      'node',
      ['node_modules/expo-widgets/scripts/build-bundle.mjs', resolve('app')],
      {
        env: {
          ...process.env,
          NODE_ENV: 'production',
          ...OFFLINE_SETTINGS,
        },
      },
    );
    runInContext(
      readFileSync(
        'node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle',
        'utf8',
      ),
      runtime,
    );

    const layoutModule = {
      exports: { IosWidgetLayout: '' },
      require: () => ({}),
    };
    runInNewContext(
      transformFileSync('app/native/ios-widget-layout.tsx')!.code!,
      layoutModule,
    );
    runInContext(
      `__expoWidgetLayout = (${layoutModule.exports.IosWidgetLayout})`,
      runtime,
    );
  }, 180_000);

  function renderLayout(content: unknown, colorScheme = 'light') {
    const buildColors = (color: string) => ({
      card: color,
      primary: color,
      text: color,
      muted: color,
      danger: color,
    });
    const props = {
      content,
      linkPrefix: 'editalavista:/',
      colorsByScheme: {
        light: buildColors('#EEEEEE'),
        dark: buildColors('#111111'),
      },
    };
    return JSON.stringify(runtime.__expoWidgetRender(props, { colorScheme }));
  }

  test('draws Prazos with a link to each tender', () => {
    expect(renderLayout(snapshot.Deadlines[0].content)).toMatch(
      /Prazos.*editalavista:\/\/licitacao\/00000000000100-1-000001%2F2027\?empresa=company.*Detergente.*hoje, 14:00/,
    );
  });

  test('draws Oportunidades', () => {
    expect(renderLayout(snapshot.Opportunities[0].content)).toMatch(
      /Oportunidades.*5 novas.*Cadeiras giratórias/,
    );
  });

  test('follows the colour scheme', () => {
    expect(renderLayout(snapshot.Deadlines[0].content, 'dark')).toContain(
      '#111111',
    );
  });

  test('draws a placeholder without props', () => {
    expect(renderLayout(undefined)).toContain('Carregando');
  });
});
