import {
  cardEntity,
  createPlacement,
  FUNNEL_COLUMNS,
  getColumnResult,
  listColumnCards,
  sumCardValues,
} from '@tender-finder/domain/funnel';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildCard } from '../../support/builders/funnel';

const placementSchema = cardEntity.fieldsSchema.shape.placement;

test('only the last three columns set a result', () => {
  expect(FUNNEL_COLUMNS.map(getColumnResult)).toEqual([
    ...Array(4).fill('pending'),
    'won',
    'lost',
    'dropped',
  ]);
});

describe('placement', () => {
  test('a card sorts at the index where it was placed, whatever its tail', () => {
    const insertion = fc.tuple(fc.nat(), fc.nat(60));
    fc.assert(
      fc.property(fc.array(insertion, { size: 'medium' }), (insertions) => {
        const cards = [];
        for (const [position, tailDigit] of insertions) {
          const index = position % (cards.length + 1);
          const placement = placementSchema.parse(
            createPlacement(
              cards,
              { column: 'won', index },
              () => tailDigit / 61,
            ),
          );
          cards.splice(index, 0, { id: String(cards.length), placement });
        }
        expect(listColumnCards(cards, 'won')).toEqual(cards);
      }),
      { seed: 2027 },
    );
  });

  test('two devices that fill the same gap get different ranks', () => {
    const position = { column: 'won', index: 0 } as const;
    expect(createPlacement([], position, () => 0.1)).not.toEqual(
      createPlacement([], position, () => 0.9),
    );
  });

  test('a card placed between two equal ranks goes after both', () => {
    const cards = [buildCard(), buildCard()];
    const { rank } = createPlacement(cards, { column: 'analysis', index: 1 });
    expect(rank > cards[1].placement.rank).toBe(true);
  });

  test('ranks stay short after 5,000 insertions at the top', () => {
    let card = buildCard();
    for (let count = 0; count < 5000; count++) {
      const position = { column: 'analysis', index: 0 } as const;
      card = { ...card, placement: createPlacement([card], position) };
    }
    expect(card.placement.rank.length).toBeLessThan(10);
  });

  test.each(['', 'a', 'a10', '0', 'a0 ', 'a0é'])(
    'the rank "%s" is invalid',
    (rank) => {
      const result = placementSchema.safeParse({ column: 'won', rank });
      expect(result.success).toBe(false);
    },
  );
});

describe('column total', () => {
  test('adds exact decimals', () => {
    const cards = ['0.1', '0.2'].map((estimatedValue) =>
      buildCard({ estimatedValue }),
    );
    expect(sumCardValues(cards)).toBe('0.3');
  });

  test('takes the bid in place of the estimate', () => {
    const card = buildCard({ estimatedValue: '1000' }, { bidValue: '900' });
    expect(sumCardValues([card])).toBe('900');
  });

  test('leaves out unknown and absurd estimates', () => {
    const cards = [
      buildCard({ estimatedValue: '1000' }),
      buildCard({ estimatedValue: null }),
      buildCard({ estimatedValue: '8299210000000', isValueAbsurd: true }),
    ];
    expect(sumCardValues(cards)).toBe('1000');
  });
});

test('5,000 cards of the longest tenders take under 4 MB', () => {
  const longText = 'Material de limpeza e higiene '.repeat(100);
  const card = buildCard({ object: longText, buyerName: longText });
  expect(JSON.stringify(card).length * 5000).toBeLessThan(4_000_000);
});
