import type { Award } from '@tender-finder/domain/market';
import { buildPncpPageUrl } from '@tender-finder/domain/tenders';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { listSources } from './period';

const COMPRASGOV_PAGE_URL =
  'https://cnetmobile.estaleiro.serpro.gov.br/comprasnet-web/public/landing?destino=acompanhamento-compra&compra=';

async function listAwards(
  db: Database,
  condition: RawBuilder<boolean>,
): Promise<Award[]> {
  const rows = await db
    .selectFrom('award')
    .innerJoin('purchase', 'purchase.id', 'award.purchaseId')
    .innerJoin('awardedProduct', 'awardedProduct.id', 'award.productId')
    .innerJoin('supplier', 'supplier.id', 'award.supplierId')
    .select(['award.id', 'itemNumber', 'quantity', 'unitValue', 'awardedOn'])
    .select(['uf', 'isInPncp', 'priceFileId'])
    .select(['description', 'catalogCode', 'unit'])
    .select(['key', 'controlNumber', 'buyerName', 'buyerCnpj'])
    .select(['supplierId', 'supplier.name', 'taxId'])
    .where(condition)
    .orderBy('itemNumber')
    .orderBy('unitValue')
    .orderBy('supplierId')
    .execute();
  return rows.map(
    ({ key, isInPncp, priceFileId, supplierId, name, taxId, ...award }) => ({
      ...award,
      supplier: { id: supplierId, name, taxId },
      sources: listSources([
        { isInPncp, isInComprasgov: priceFileId !== null },
      ]),
      sourceUrl: award.controlNumber
        ? buildPncpPageUrl(award.controlNumber)
        : COMPRASGOV_PAGE_URL + key,
    }),
  );
}

export async function mapAwardsById(
  db: Database,
  awardIds: number[],
): Promise<Map<number, Award>> {
  const awards = await listAwards(db, sql`award.id = ANY(${awardIds})`);
  return new Map(awards.map((award) => [award.id, award]));
}

/** The results that PNCP has published, by item number and then lowest price. */
export function listTenderAwards(
  db: Database,
  controlNumber: string,
): Promise<Award[]> {
  return listAwards(db, sql`control_number = ${controlNumber} AND is_in_pncp`);
}
