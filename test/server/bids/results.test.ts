import { listItemAwardsEndpoint } from '@tender-finder/domain/bids';
import { getTenderEndpoint } from '@tender-finder/domain/tenders';
import { describe, expect, test } from 'vitest';
import { buildResultRecord, RIVAL } from '../../support/builders/bids';
import { buildCompanyProfile } from '../../support/builders/companies';
import { registerDevice } from '../../support/server/push';
import { startBidFixture } from './bid-fixture';

const { server, push, trackTender, createPricedSheet } =
  await startBidFixture();

const COMPANY = { id: buildCompanyProfile().cnpj, name: 'Limpa Bem Ltda' };
const PARTIAL_WIN = buildPublication(
  buildResultRecord(1, COMPANY, 1.45),
  buildResultRecord(2, RIVAL, 1.4),
);

function buildPublication(...results: ReturnType<typeof buildResultRecord>[]) {
  return { type: 'publish_results' as const, results };
}

/** Returns a function that lists the titles of the result notices that the user's phone received. */
async function recordNoticeTitles(user: { id: string }) {
  const { token } = await registerDevice(server, user, 'android');
  return () =>
    push
      .listPushes(token)
      .map(({ title }) => title)
      .filter((title) => /^(Ganhou|Perdeu|Resultado publicado)/.test(title));
}

describe("a card's result", () => {
  test('reaches the device with a partial win', async () => {
    const { device, card, changeSource } = await createPricedSheet();

    await changeSource(PARTIAL_WIN);
    await device.synchronize();

    expect(device.listResults()).toMatchObject([
      {
        id: card.id,
        wonItemCount: 1,
        lostItemCount: 1,
        pendingItemCount: 1,
        wonValue: '145.00',
      },
    ]);
  });

  test('follows a later edit of the sheet', async () => {
    const { device, changeSource } = await createPricedSheet();
    await changeSource(PARTIAL_WIN);

    device.bid.updateSheet({ chosenItems: [{ number: 1, unitCost: '1' }] });
    await device.synchronize();

    expect(device.listResults()).toMatchObject([
      { lostItemCount: 0, pendingItemCount: 0 },
    ]);
  });

  test('is there when the tender is tracked after the publication', async () => {
    const { device, card, tender, changeSource } = await createPricedSheet();
    await changeSource(PARTIAL_WIN);

    device.funnel.deleteCard(card.id);
    const newCardId = device.funnel.trackTender(tender);
    await device.synchronize();

    expect(device.listResults()).toMatchObject([
      { id: newCardId, wonItemCount: 1 },
    ]);
  });

  test('is removed when the buyer cancels the only awarded item', async () => {
    const { device, changeSource } = await createPricedSheet();
    await changeSource(buildPublication(buildResultRecord(1, COMPANY, 1.45)));
    await device.synchronize();

    await changeSource({
      type: 'put_item',
      item: { numeroItem: 1, situacaoCompraItem: 3 },
    });
    await device.synchronize();

    expect(device.listResults()).toEqual([]);
  });
});

test("the awards name each item's winner and price", async () => {
  const { user, company, tender, changeSource } = await trackTender();
  await changeSource(PARTIAL_WIN);

  const { body } = await server.call(listItemAwardsEndpoint, {
    user,
    params: { companyId: company.id, controlNumber: tender.controlNumber },
  });

  expect(body.items).toMatchObject([
    { itemNumber: 1, unitValue: '1.45', supplier: COMPANY },
    { itemNumber: 2, unitValue: '1.4', supplier: RIVAL },
  ]);
});

describe("a tender's item", () => {
  async function getAwardedItem(
    winner: { id: string; name: string },
    { isSubscribed = true } = {},
  ) {
    const { user, tender, changeSource } = await trackTender({ isSubscribed });
    await changeSource(buildPublication(buildResultRecord(1, winner, 1.4)));
    const { body } = await server.call(getTenderEndpoint, {
      user,
      params: { controlNumber: tender.controlNumber },
    });
    return body.items[0];
  }

  test('names its winner to a subscriber', async () => {
    expect(await getAwardedItem(RIVAL)).toMatchObject({
      winnerCnpj: RIVAL.id,
      winnerName: RIVAL.name,
      awardedUnitValue: '1.4',
    });
  });

  test('has no CNPJ when a person won it', async () => {
    expect(
      await getAwardedItem({ id: '52998224725', name: 'Produtor Rural' }),
    ).toMatchObject({ winnerCnpj: null, awardedUnitValue: '1.4' });
  });

  test('hides its winner from a free account', async () => {
    expect(await getAwardedItem(RIVAL, { isSubscribed: false })).toMatchObject({
      hasResult: true,
      winnerCnpj: null,
      winnerName: null,
      awardedUnitValue: null,
    });
  });
});

describe('the team', () => {
  test('is notified once, although other items get results later', async () => {
    const { user, changeSource } = await createPricedSheet();
    const listTitles = await recordNoticeTitles(user);

    await changeSource(PARTIAL_WIN);
    await changeSource(buildPublication(buildResultRecord(4, RIVAL, 9)));

    expect(listTitles()).toEqual(['Ganhou 1 de 2 itens: R$\u00a0145,00']);
  });

  test('is notified again when another of its items is decided', async () => {
    const { user, changeSource } = await createPricedSheet();
    await changeSource(PARTIAL_WIN);
    const listTitles = await recordNoticeTitles(user);

    await changeSource(buildPublication(buildResultRecord(3, COMPANY, 1.5)));

    expect(listTitles()).toEqual(['Ganhou 2 de 3 itens: R$\u00a0295,00']);
  });

  test('is not notified about a dropped card', async () => {
    const { user, device, card, changeSource } = await createPricedSheet();
    const listTitles = await recordNoticeTitles(user);
    device.funnel.moveCard(card.id, { column: 'dropped', index: 0 });
    await device.synchronize();

    await changeSource(PARTIAL_WIN);

    expect(listTitles()).toEqual([]);
  });

  test('is not notified without a subscription', async () => {
    const { user, changeSource } = await trackTender({ isSubscribed: false });
    const listTitles = await recordNoticeTitles(user);

    await changeSource(PARTIAL_WIN);

    expect(listTitles()).toEqual([]);
  });
});
