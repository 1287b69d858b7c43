import { expect, type Locator, type Page } from '@playwright/test';
import type { FunnelColumn } from '@tender-finder/domain/funnel';

export function getColumn(page: Page, column: FunnelColumn) {
  return page.getByTestId(`column-${column}`);
}

export function getCards(page: Page, column: FunnelColumn) {
  return getColumn(page, column).getByTestId('funnel-card');
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Picks the card up with the mouse and holds it at `destination`. */
export async function startMouseDrag(
  card: Locator,
  destination: { x: number; y: number },
) {
  const { mouse } = card.page();
  await card.hover();
  await mouse.down();
  await mouse.move(destination.x, destination.y, { steps: 10 });
  await expect(card.page().getByTestId('drag-preview')).toBeVisible();
}

/** Real touch input, which Playwright offers only as taps. */
export async function createTouchInput(page: Page) {
  const session = await page.context().newCDPSession(page);
  const dispatchEvent = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    start: (point) => dispatchEvent('touchStart', [point]),
    move: (point) => dispatchEvent('touchMove', [point]),
    end: () => dispatchEvent('touchEnd', []),
  };
}
