import {
  describeBidResult,
  describeItemResult,
  listItemResults,
  suggestColumn,
  summarizeFunnel,
  summarizeResults,
} from '@tender-finder/domain/bids';
import { describe, expect, test } from 'vitest';
import {
  buildBidLine,
  buildItemAward,
  RIVAL,
} from '../../support/builders/bids';
import { buildCard } from '../../support/builders/funnel';
import { buildTender } from '../../support/builders/tenders';

const COMPANY = { ...RIVAL, id: '12ABC34501DE35' };

function buildResult(
  wonItemCount: number,
  lostItemCount: number,
  pendingItemCount = 0,
) {
  return { wonItemCount, lostItemCount, pendingItemCount, wonValue: '140.00' };
}

describe('an item', () => {
  test.each([
    ['1.456', 'Perdeu por 3%; seu preço mínimo teria vencido'],
    ['1.4999', 'Perdeu por menos de 0,1%; seu preço mínimo teria vencido'],
    ['1.25', 'Perdeu por 20%; nem seu preço mínimo venceria'],
    ['1.5', 'Perdeu com o mesmo preço'],
    ['1.6', 'Perdeu, mesmo com preço menor'],
  ])(
    'offered at 1.50 and awarded to a rival at %s reads "%s"',
    (unitValue, text) => {
      const results = listItemResults(
        [buildItemAward({ unitValue })],
        [buildBidLine()],
        COMPANY.id,
      );
      expect(results.map(describeItemResult)).toEqual([text]);
    },
  );

  test('that the sheet did not price is not lost', () => {
    expect(
      listItemResults(
        [buildItemAward()],
        [buildBidLine({ unitCost: null })],
        COMPANY.id,
      ),
    ).toMatchObject([{ outcome: 'not_bid' }]);
  });

  test('shared with a cheaper supplier is won', () => {
    const ownAward = buildItemAward({ supplier: COMPANY, unitValue: '1.5' });
    expect(
      listItemResults([buildItemAward(), ownAward], [], COMPANY.id),
    ).toMatchObject([{ outcome: 'won', award: ownAward }]);
  });
});

describe('a card', () => {
  test('counts its won, lost and pending items', () => {
    const statuses = ['awarded', 'awarded', 'in_progress', 'failed'] as const;
    const lines = statuses.map((status, index) =>
      buildBidLine({ item: { number: index + 1, status } }),
    );
    const awards = [
      buildItemAward({ supplier: COMPANY, quantity: '50' }),
      buildItemAward({ itemNumber: 2 }),
    ];

    expect(
      summarizeResults(listItemResults(awards, lines, COMPANY.id), lines, []),
    ).toEqual({
      wonItemCount: 1,
      lostItemCount: 1,
      pendingItemCount: 1,
      wonValue: '70.00',
    });
  });

  test('adds up an item that was awarded in parts', () => {
    const awards = ['60', '40'].map((quantity) =>
      buildItemAward({ supplier: COMPANY, quantity }),
    );

    expect(
      summarizeResults(listItemResults(awards, [], COMPANY.id), [], []),
    ).toMatchObject({ wonItemCount: 1, wonValue: '140.00' });
  });

  test.each([
    ['Ganhou 2 de 3 itens', buildResult(2, 1)],
    ['Ganhou 1 item', buildResult(1, 0)],
    ['Perdeu 3 itens', buildResult(0, 3)],
    ['Resultado publicado', buildResult(0, 0)],
  ])('reads "%s"', (text, result) => {
    expect(describeBidResult(result)).toBe(text);
  });

  test.each([
    ['won', buildResult(1, 5, 5)],
    ['lost', buildResult(0, 5)],
    [undefined, buildResult(0, 5, 1)],
  ])('is offered the column %s with %j', (column, result) => {
    expect(suggestColumn(result)).toBe(column);
  });
});

describe("the funnel's summary", () => {
  const cards = (['won', 'won', 'lost', 'dropped', 'session'] as const).map(
    (column) => buildCard(buildTender(), { column, bidValue: '1000' }),
  );

  test('takes the win rate over won and lost cards only', () => {
    expect(summarizeFunnel(cards, () => undefined)).toMatchObject({
      wonCount: 2,
      decidedCount: 3,
      winRatePct: 67,
    });
  });

  test("counts a partial win's awarded value instead of its bid", () => {
    const summary = summarizeFunnel(cards, (cardId) =>
      cardId === cards[0].id ? buildResult(1, 1) : undefined,
    );
    expect(summary?.wonValue).toBe('1140.00');
  });

  test('is absent until a card is decided', () => {
    expect(summarizeFunnel(cards.slice(3), () => undefined)).toBeUndefined();
  });
});
