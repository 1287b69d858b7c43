import { createHash } from 'node:crypto';
import type { TenderItem } from '@tender-finder/domain/tenders';
import { foldText } from '@tender-finder/domain/text';
import type { Insertable } from 'kysely';
import type { Tables } from '../../../platform/database';
import type { StoredTender } from '../../tenders';
import { listPlaceTerms } from '../analysis/place-terms';
import { listProductNames } from '../analysis/product-names';
import { analyzeTender } from '../matching/analyze-tender';
import type { Posting } from '../tables';
import { buildPostings } from './build-postings';

export type IndexedItem = Pick<
  TenderItem,
  'number' | 'description' | 'catalogCode' | 'kind'
>;

/** Everything that the index holds for one tender. */
export interface IndexEntry {
  row: Insertable<Tables['searchTender']>;
  postings: Posting[];
}

// Four bit strings of this length fill a B-tree row (2,704 bytes).
const MAX_INDEXED_ITEMS = 4500;

const SERVICE_WORDING =
  /\b(servicos?|obras?|execucao|prestacao|locacao|manutencao|reforma|construcao|credenciamento)\b/;
const GOODS_WORDING =
  /\b(aquisic|compras? de|fornecimento|materia|medicamento)/;

/** The items say what they are. Without them, the object's first cue decides. */
function listKinds(object: string, items: IndexedItem[]): string[] {
  const itemKinds = items.flatMap(({ kind }) => kind ?? []);
  if (itemKinds.length > 0) return itemKinds;
  const [beforeGoodsWording = ''] = foldText(object).split(GOODS_WORDING);
  return [SERVICE_WORDING.test(beforeGoodsWording) ? 'services' : 'goods'];
}

export function buildEntry(
  tender: StoredTender & { proposalCloseAt: string },
  allItems: IndexedItem[],
): IndexEntry {
  const items = allItems.slice(0, MAX_INDEXED_ITEMS);
  const kinds = listKinds(tender.object, items);
  const postings = buildPostings(
    analyzeTender({ object: tender.object, items }),
    listPlaceTerms(tender),
  );
  const productNames = new Set([
    ...listProductNames(tender.object, 'object'),
    ...items.flatMap((item) => listProductNames(item.description, 'item')),
  ]);
  const columns = {
    tenderId: tender.id,
    proposalCloseAt: tender.proposalCloseAt,
    publishedAt: tender.publishedAt,
    modalityCode: tender.modalityCode,
    hasExclusiveItems: tender.hasExclusiveItems,
    hasGoods: kinds.includes('goods'),
    hasServices: kinds.includes('services'),
    uf: tender.uf,
    ibgeCityCode: tender.ibgeCityCode,
    estimatedValue: tender.estimatedValue,
    buyerCnpj: tender.buyerCnpj,
    itemNumbers: items.map(({ number }) => number),
    productNames: [...productNames],
  };
  const digest = createHash('sha256')
    .update(JSON.stringify([columns, postings]))
    .digest('base64');
  return { row: { ...columns, digest }, postings };
}
