import type { Page } from '@playwright/test';

/** react-native-web derives AppState from the document's visibility. */
export async function setVisibility(
  page: Page,
  visibilityState: 'visible' | 'hidden',
) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
