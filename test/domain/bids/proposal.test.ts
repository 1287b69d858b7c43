import {
  type BidLine,
  type BidSheet,
  formatMoneyInWords,
  renderProposal,
} from '@tender-finder/domain/bids';
import { describe, expect, test } from 'vitest';
import { buildBidLine, buildBidSheet } from '../../support/builders/bids';
import { buildCompanyProfile } from '../../support/builders/companies';
import { buildLegalDetails } from '../../support/builders/declarations';
import { buildTender } from '../../support/builders/tenders';

function renderHtml(lines: BidLine[], sheetOverrides?: Partial<BidSheet>) {
  const tender = buildTender();
  const context = {
    company: buildCompanyProfile(),
    details: buildLegalDetails(),
    tender,
    date: '2027-01-08',
  };
  return renderProposal(
    context,
    buildBidSheet(tender.controlNumber, sheetOverrides),
    lines,
  ).html.replace(/\s+/g, ' ');
}

describe('an amount in words', () => {
  test.each([
    ['1.00', 'um real'],
    ['0.29', 'vinte e nove centavos'],
    ['1100.00', 'mil e cem reais'],
    [
      '38200.57',
      'trinta e oito mil e duzentos reais e cinquenta e sete centavos',
    ],
    ['2000000.00', 'dois milhões de reais'],
  ])('%s reads "%s"', (amount, words) => {
    expect(formatMoneyInWords(amount)).toBe(words);
  });

  test.each(['1', '4', '1234567', '9876543210', '987654321098'])(
    'loses no cent above %s reais',
    (reais) => {
      for (let centCount = 1; centCount < 100; centCount++) {
        const cents = String(centCount).padStart(2, '0');
        expect(formatMoneyInWords(`${reais}.${cents}`)).toBe(
          `${formatMoneyInWords(reais)} e ${formatMoneyInWords(`0.${cents}`)}`,
        );
      }
    },
  );
});

describe('the proposal', () => {
  test('has the company, the items, the total, the validity and the signature', () => {
    expect(
      renderHtml([buildBidLine({ brand: 'Brilho' })], { validityDays: 90 }),
    ).toMatch(
      /Limpa Bem Ltda.*Detergente neutro.*Brilho.*Frasco.*1,50.*R\$ 150,00.*cento e cinquenta reais.*90 dias.*CPF 111/,
    );
  });

  test('prints all four decimal places', () => {
    expect(renderHtml([buildBidLine({ unitPricePlaces: 4 })])).toContain(
      '1,5000',
    );
  });

  test('omits an item without a price', () => {
    const unpricedLine = buildBidLine({
      unitCost: null,
      item: { description: 'Vassoura' },
    });
    expect(renderHtml([buildBidLine(), unpricedLine])).not.toContain(
      'Vassoura',
    );
  });

  test('does not reveal the cost', () => {
    expect(renderHtml([buildBidLine({ unitCost: '1.37' })])).not.toMatch(
      /1[,.]37/,
    );
  });

  test('escapes typed and published text', () => {
    const markup = '<img src=x>';
    const line = buildBidLine({
      brand: markup,
      item: { description: markup, unit: markup },
    });
    expect(renderHtml([line], { terms: markup })).not.toContain('<img');
  });
});
