import { bidItemEntity, bidSheetEntity } from '@tender-finder/domain/bids';
import { describe, expect, test } from 'vitest';
import { SHEET_FIELDS, startBidFixture } from './bid-fixture';

const { trackTender, createPricedSheet } = await startBidFixture();

const PRICE_EDIT = { itemNumber: 1, overrides: { typedUnitPrice: '2' } };

describe("the card's bid value", () => {
  test('shows the total before the edit is sent', async () => {
    const { device } = await createPricedSheet();

    device.bid.updateLine(PRICE_EDIT);

    expect(device.getBidValue()).toBe('500.00');
  });

  test('adds up the lines that two devices edited offline', async () => {
    const { device, openDevice } = await createPricedSheet();
    const otherDevice = await openDevice();
    device.bid.updateLine(PRICE_EDIT);
    otherDevice.bid.updateLine({ itemNumber: 2, overrides: { unitCost: '2' } });

    await otherDevice.synchronize();
    await device.synchronize();

    expect(device.getBidValue()).toBe('650.00');
    expect(device.notices).toEqual([]);
  });

  test('typed on the card outlasts an edit that keeps the total', async () => {
    const { device, card } = await createPricedSheet();
    device.funnel.updateCard(card.id, { bidValue: '430' });

    device.bid.updateLine({ itemNumber: 1, overrides: { brand: 'Brilho' } });
    await device.synchronize();

    expect(device.getBidValue()).toBe('430');
  });

  test('follows a quantity that the buyer amends', async () => {
    const { device, changeSource } = await createPricedSheet();

    await changeSource({
      type: 'put_item',
      item: { numeroItem: 1, quantidade: 200 },
    });
    await device.synchronize();

    expect(device.getBidValue()).toBe('600.00');
  });
});

test("two devices' first edits of different fields of one line are both kept", async () => {
  const { device, openDevice } = await createPricedSheet();
  const otherDevice = await openDevice();
  device.bid.updateLine(PRICE_EDIT);
  otherDevice.bid.updateLine({ itemNumber: 1, overrides: { brand: 'Brilho' } });

  await otherDevice.synchronize();
  await device.synchronize();

  expect(device.bid.lines[0]).toMatchObject({
    unitPrice: '2.00',
    brand: 'Brilho',
  });
});

test('an item that is chosen again gets its edits back', async () => {
  const { device } = await createPricedSheet();
  device.bid.updateLine(PRICE_EDIT);

  device.bid.updateSheet({ chosenItems: [{ number: 2 }] });
  device.bid.updateSheet(SHEET_FIELDS);
  await device.synchronize();

  expect(device.getBidValue()).toBe('500.00');
});

test("a free company's sheet is refused", async () => {
  const { openDevice } = await trackTender({ isSubscribed: false });
  const device = await openDevice();

  device.bid.updateSheet(SHEET_FIELDS);
  await device.synchronize();

  expect(device.replica.outbox.parked[0].refusal).toBe('subscription_required');
});

describe('untracking a card', () => {
  test('removes its sheet from other devices', async () => {
    const { device, card, openDevice } = await createPricedSheet();
    const otherDevice = await openDevice();
    otherDevice.bid.updateLine(PRICE_EDIT);
    await otherDevice.synchronize();

    device.funnel.deleteCard(card.id);
    await device.synchronize();
    await otherDevice.synchronize();

    expect(otherDevice.replica.listRows(bidSheetEntity)).toEqual([]);
    expect(otherDevice.replica.listRows(bidItemEntity)).toEqual([]);
  });

  test('and tracking it again offline starts a new sheet', async () => {
    const { device, card, tender } = await createPricedSheet();

    device.funnel.deleteCard(card.id);
    device.funnel.trackTender(tender);
    device.bid.updateSheet({ chosenItems: [{ number: 4, unitCost: '3' }] });
    await device.synchronize();

    expect(device.getBidValue()).toBe('300.00');
  });

  test("parks another device's offline edit", async () => {
    const { device, card, openDevice } = await createPricedSheet();
    const otherDevice = await openDevice();
    otherDevice.bid.updateLine(PRICE_EDIT);

    device.funnel.deleteCard(card.id);
    await device.synchronize();
    await otherDevice.synchronize();

    expect(otherDevice.replica.outbox.parked.at(-1)).toMatchObject({
      refusal: 'gone',
      mutation: { fields: PRICE_EDIT.overrides },
    });
  });
});
