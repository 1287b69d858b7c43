import { listColumnCards } from '@tender-finder/domain/funnel';
import { DESKTOP_VIEWPORT } from '../support/browser/chromium';
import {
  expect,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import {
  createTouchInput,
  getCards,
  getCenter,
  getColumn,
  startMouseDrag,
} from '../support/browser/funnel';
import { createTender } from '../support/server/tenders';
import { openFunnel } from './funnel-fixture';

test('check 05: tracking adds a card in Análise, and a second time is refused', async ({
  page,
  server,
}) => {
  const tender = await createTender(server, {
    object: 'Bandeiras oficiais',
    items: ['Bandeira'],
  });
  await signInWithNewAccount(page, server);
  await page.goto(`/licitacao/${encodeURIComponent(tender.controlNumber)}`);

  await page.getByRole('button', { name: 'Acompanhar' }).click();
  await page.getByRole('button', { name: 'Acompanhando' }).click();

  await expect(page.getByText('Licitação já acompanhada')).toBeVisible();
  await page.goto('/funil');
  await expect(getCards(page, 'analysis')).toHaveText([/Bandeiras oficiais/]);
});

test.describe('with a mouse', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('check 06: a card dragged to Ganha is won, also after a restart', async ({
    page,
    server,
  }) => {
    const { listStoredCards } = await openFunnel(page, server, ['Vassouras']);

    await startMouseDrag(
      getCards(page, 'analysis'),
      await getCenter(getColumn(page, 'won')),
    );
    await page.mouse.up();

    await expect(getCards(page, 'won')).toHaveText([/Vassouras/]);
    await expect
      .poll(listStoredCards)
      .toMatchObject([{ placement: { column: 'won' } }]);
    await page.reload();
    await getCards(page, 'won').click();
    await expect(page.getByText('Resultado: ganha')).toBeVisible();
  });

  test('a card held at the bottom edge scrolls its column and is dropped last', async ({
    page,
    server,
  }) => {
    const objects = Array.from({ length: 20 }, (_, index) => `Rodos ${index}`);
    const { listStoredCards } = await openFunnel(page, server, objects);
    const column = getColumn(page, 'analysis');
    const { x } = await getCenter(column);

    await startMouseDrag(getCards(page, 'analysis').first(), {
      x,
      y: DESKTOP_VIEWPORT.height - 12,
    });
    await expect(
      getCards(page, 'analysis').filter({ hasText: 'Rodos 19' }),
    ).toBeInViewport({ ratio: 1 });
    await page.mouse.up();

    const listSummaries = async () =>
      listColumnCards(await listStoredCards(), 'analysis').map(
        ({ tender }) => tender.summary,
      );
    await expect.poll(listSummaries).toEqual([...objects.slice(1), objects[0]]);
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a long press picks a card up, and the side edge scrolls to the last column', async ({
    page,
    server,
  }) => {
    await openFunnel(page, server, ['Vassouras']);
    const touch = await createTouchInput(page);
    const center = await getCenter(getCards(page, 'analysis'));

    await touch.start(center);
    await expect(page.getByTestId('drag-preview')).toBeVisible();
    for (const x of [300, 350, 370, 380]) await touch.move({ ...center, x });
    await expect(getColumn(page, 'dropped')).toBeInViewport({ ratio: 0.9 });
    await touch.end();

    await expect(getCards(page, 'dropped')).toHaveText([/Vassouras/]);
  });

  test('a swipe over a card scrolls the board', async ({ page, server }) => {
    await openFunnel(page, server, ['Vassouras']);
    const touch = await createTouchInput(page);
    const { y } = await getCenter(getCards(page, 'analysis'));
    // Stops the long press from ending on a slow machine.
    await page.clock.pauseAt(Date.now() + 60_000);

    await touch.start({ x: 310, y });
    for (const x of [280, 200, 120, 30]) await touch.move({ x, y });
    await touch.end();

    await expect(getCards(page, 'analysis')).not.toBeInViewport();
    await expect(getCards(page, 'analysis')).toHaveCount(1);
  });
});
