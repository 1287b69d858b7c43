import type { Page } from '@playwright/test';

/** Replaces the print dialog. Call it before the page loads. */
export async function recordPrintedTexts(page: Page) {
  const printedTexts: string[] = [];
  await page.exposeFunction('recordPrint', (text: string) =>
    printedTexts.push(text),
  );
  await page.addInitScript(
    'window.print = () => parent.recordPrint(document.body.textContent)',
  );
  return printedTexts;
}
