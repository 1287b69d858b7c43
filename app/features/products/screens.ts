import type { ScreenDefinition } from '../../platform/navigation';
import { ImportScreen } from './import/import-screen';
import { ProductScreen } from './product-screen';
import { ProductsScreen } from './products-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Products: undefined;
    /** Edits `productId`, or adds a product. */
    Product: { productId?: string } | undefined;
    ProductImport: undefined;
  }
}

export const productScreens: ScreenDefinition[] = [
  {
    name: 'Products',
    path: 'produtos',
    title: 'Meus produtos',
    component: ProductsScreen,
  },
  {
    name: 'Product',
    path: 'produtos/produto',
    title: 'Produto',
    component: ProductScreen,
  },
  {
    name: 'ProductImport',
    path: 'produtos/importar',
    title: 'Importar planilha',
    component: ImportScreen,
  },
];
