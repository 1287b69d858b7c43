import { convertCurrencyToWords } from '@brazilian-utils/brazilian-utils/convert-currency-to-words';
import {
  buildPageFrame,
  formatNoticeReference,
  type SigningContext,
} from '../declarations';
import {
  type Decimal,
  formatCount,
  formatMoney,
  formatNumber,
} from '../numbers';
import {
  type Html,
  html,
  type PrintableDocument,
  renderDocument,
} from '../printing';
import type { Tender } from '../tenders';
import {
  type BidLine,
  formatBidPrice,
  isLineOffered,
  type OfferedLine,
  sumLineTotals,
} from './bid-lines';
import type { BidSheet } from './bid-sheet';

/** `mil e duzentos reais e cinquenta centavos` */
export function formatMoneyInWords(amount: Decimal): string {
  return convertCurrencyToWords(Number(amount));
}

function renderLine({
  item,
  brand,
  unitPrice,
  unitPricePlaces,
  total,
}: OfferedLine): Html {
  return html`<tr>
    <td class="number">${String(item.number)}</td>
    <td class="description">${item.description}</td>
    <td>${brand}</td>
    <td>${item.unit}</td>
    <td class="number">${formatNumber(item.quantity)}</td>
    <td class="number">${formatBidPrice(unitPrice, unitPricePlaces)}</td>
    <td class="number">${formatNumber(total, { minPlaces: 2 })}</td>
  </tr>`;
}

function renderBody(
  { validityDays, terms }: BidSheet,
  lines: readonly BidLine[],
): Html {
  const total = sumLineTotals(lines) ?? '0';
  const termParagraphs = terms
    .split('\n')
    .filter((text) => text.trim())
    .map((text) => html`<p>${text}</p>`);
  return html`<p>
      Apresentamos nossa proposta para os itens abaixo, nas condições do edital
      e de seus anexos.
    </p>
    <table>
      <thead>
        <tr>
          <th class="number">Item</th>
          <th>Descrição</th>
          <th>Marca</th>
          <th>Unidade</th>
          <th class="number">Qtd.</th>
          <th class="number">Unitário (R$)</th>
          <th class="number">Total (R$)</th>
        </tr>
      </thead>
      <tbody>
        ${lines.filter(isLineOffered).map(renderLine)}
      </tbody>
    </table>
    <div class="closing">
      <p>
        <b>Valor total: ${formatMoney(total)}</b>
        (${formatMoneyInWords(total)}).
      </p>
      <p>
        <b>Validade da proposta:</b>
        ${formatCount(validityDays, 'dia', 'dias')}, a contar da sua
        apresentação.
      </p>
      <p>
        Os preços incluem tributos, frete, encargos e todos os demais custos
        diretos e indiretos.
      </p>
      ${termParagraphs}
    </div>`;
}

/** The commercial proposal. It shows no cost or percentage. */
export function renderProposal(
  context: SigningContext & { tender: Tender },
  sheet: BidSheet,
  lines: readonly BidLine[],
): PrintableDocument {
  return renderDocument(`Proposta ${formatNoticeReference(context.tender)}`, [
    {
      ...buildPageFrame(context, 'Proposta comercial', 'representative'),
      body: renderBody(sheet, lines),
    },
  ]);
}
