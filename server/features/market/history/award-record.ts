import type { Supplier } from '@tender-finder/domain/market';
import type { Decimal } from '@tender-finder/domain/numbers';
import type { Tender } from '@tender-finder/domain/tenders';
import type { CalendarDate } from '@tender-finder/domain/time';

export interface Purchase {
  /** Compras.gov.br's purchase id where there is one, else the control number. */
  key: string;
  controlNumber: string | null;
  buyerCnpj: string | null;
  buyerName: string;
  uf: string;
}

export interface Product {
  description: string;
  unit: string;
  catalogCode: string | null;
}

/** An award as either source reports it. */
export interface AwardRecord {
  purchase: Purchase;
  itemNumber: number;
  product: Product;
  supplier: Supplier;
  /** Above 0 where one supplier won an item's quantity in several parts. */
  partIndex: number;
  quantity: Decimal;
  unitValue: Decimal;
  estUnitValue: Decimal | null;
  awardedOn: CalendarDate;
}

// PNCP links a purchase run on Compras.gov.br to its page there.
const COMPRASGOV_PURCHASE_ID = /comprasnet.*[?&]compra=(\d{17})\b/;

export function buildTenderPurchase({
  controlNumber,
  buyerCnpj,
  buyerName,
  uf,
  originUrl,
}: Pick<
  Tender,
  'controlNumber' | 'buyerCnpj' | 'buyerName' | 'uf' | 'originUrl'
>): Purchase {
  const key =
    COMPRASGOV_PURCHASE_ID.exec(originUrl ?? '')?.[1] ?? controlNumber;
  return { key, controlNumber, buyerCnpj, buyerName, uf };
}
