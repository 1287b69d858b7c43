import { importProducts } from '../../server/features/products';
import type { Context } from '../../server/platform/context';

const SAMPLE_COMPANY_PRODUCTS = [
  ['Detergente neutro 500 ml', 'Frasco', '1.42'],
  ['Água sanitária 5 L', 'Galão', '6.9'],
  ['Desinfetante lavanda 2 L', 'Frasco', '4.25'],
  ['Papel higiênico folha dupla 30 m, pacote com 4 rolos', 'Pacote', '4.1'],
  ['Saco para lixo reforçado 100 L, pacote com 100', 'Pacote', '25.8'],
  ['Sabão em pó 5 kg', 'Pacote', '24.5'],
  ['Pano de chão alvejado 45 x 70 cm', 'Unidade', '2.85'],
  ['Papel toalha interfolhado, pacote com 1000 folhas', 'Pacote', '8.6'],
  ['Esponja dupla face', 'Unidade', '0.535'],
  ['Álcool em gel 70% 500 ml', 'Frasco', '4.7'],
  ['Papel A4 75 g/m², resma com 500 folhas', 'Resma', '17.9'],
] as const;

export async function createSampleProducts(
  context: Context,
  companyId: string,
): Promise<void> {
  const items = SAMPLE_COMPANY_PRODUCTS.map(
    ([name, unit, unitCost], index) => ({
      name,
      unit,
      unitCost,
      brand: 'Marca Exemplo',
      code: String(index + 1).padStart(4, '0'),
    }),
  );
  await importProducts(context, companyId, items);
}
