import type { ScreenDefinition } from '../../platform/navigation';
import { BuyerScreen } from './buyers/buyer-screen';
import { BuyersScreen } from './buyers/buyers-screen';
import { CompetitorsScreen } from './competitors/competitors-screen';
import { SupplierScreen } from './competitors/supplier-screen';
import { ItemPricesScreen } from './prices/item-prices-screen';
import { PriceLookupScreen } from './prices/price-lookup-screen';
import type { RankingParams } from './ranking-filters';

declare module '../../platform/navigation' {
  interface ScreenParams {
    ItemPrices: { controlNumber: string; itemNumber: string; uf?: string };
    /** `q` is a product or a catalogue code. */
    PriceLookup: { q?: string; unit?: string; uf?: string } | undefined;
    Competitors:
      | (RankingParams & {
          q?: string;
          controlNumber?: string;
          itemNumber?: string;
        })
      | undefined;
    Supplier: { supplierId: string };
    Buyers: (RankingParams & { products?: 'mine' }) | undefined;
    Buyer: { buyerCnpj: string };
  }
}

export const marketScreens: ScreenDefinition[] = [
  {
    name: 'ItemPrices',
    path: 'precos/:controlNumber/:itemNumber',
    title: 'Preço de referência',
    component: ItemPricesScreen,
  },
  {
    name: 'PriceLookup',
    path: 'precos',
    title: 'Consultar preços',
    component: PriceLookupScreen,
  },
  {
    name: 'Competitors',
    path: 'concorrentes',
    title: 'Concorrentes',
    component: CompetitorsScreen,
  },
  {
    name: 'Supplier',
    path: 'fornecedor/:supplierId',
    title: 'Fornecedor',
    component: SupplierScreen,
  },
  {
    name: 'Buyers',
    path: 'compradores',
    title: 'Maiores compradores',
    component: BuyersScreen,
  },
  {
    name: 'Buyer',
    path: 'orgao/:buyerCnpj',
    title: 'Órgão comprador',
    component: BuyerScreen,
  },
];
