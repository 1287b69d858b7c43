import { expect, it } from 'vitest';
import { createProductIndex } from '../../../server/features/products/matching/product-index';
import { buildProduct } from '../../support/builders/products';
import { buildTenderItem } from '../../support/builders/tenders';

/** Products are `name|unit|brand`, with their text as the id. The item is `description|unit`. */
function findMatch(productTexts: string[], itemText: string) {
  const products = productTexts.map((id) => {
    const [name, unit = 'UN', brand = null] = id.split('|');
    return { ...buildProduct({ name, unit, brand }), id };
  });
  const [description, unit = 'Unidade'] = itemText.split('|');
  return createProductIndex(products).findBestMatch(
    buildTenderItem({ description, unit }),
  );
}

it.each([
  [
    'DETERGENTE ALFA NEUTRO 500ML',
    'Detergente líquido neutro, frasco de 500 ml|Frasco',
  ],
  ['DETERG LIQ COCO 5L|GL', 'Detergente 5 litros, concentrado|Galão'],
  ['Água Sanitária Alfa 1L', 'Lote 2 - ÁGUA SANITÁRIA, frasco de 1000 ml'],
  ['Alfa esponja dupla face|UN|Alfa', 'Esponja dupla face para louça'],
  ['Café Alfa torrado e moído 500g|PCT', 'Café|Pacote 500,00 G'],
  ['Feijão carioca Alfa 1kg|KG', 'Feijão carioca, saco de 5 kg|Quilo'],
  ['Dipirona 500mg Alfa|COMP', 'DIPIRONA SÓDICA 500 MG|Comprimido'],
  [
    'Copo descartável Alfa 200ml c/100|PCT',
    'Copo descartável de 200 ml, pacote com 100 unidades|Pacote',
  ],
  ['Cloridrato de metformina 850 mg|CP', 'METFORMINA 850MG|Comprimido'],
  ['Pneu Alfa 175/70 R14', 'PNEU 175/70R14'],
  ['Papel A4|Resma', 'Papel A4 branco, 75 g/m², resma com 500 folhas|Resma'],
])('applies the cost of %s to %s', (product, item) => {
  expect(findMatch([product], item)?.hasSameUnit).toBe(true);
});

it.each([
  ['Detergente neutro 500 ml', 'Detergente neutro|Litro'],
  ['Detergente neutro 500 ml', 'Detergente neutro 500 ml|CX C/ 24 UNID.'],
  ['Detergente neutro 500 ml|', 'Detergente neutro 500 ml'],
  ['Detergente neutro', 'Detergente neutro, 5 litros'],
  ['Água sanitária 1 L', 'Água sanitária 5 litros'],
  ['Copo descartável 200 ml|PCT', 'Copo descartável 200 ml'],
  [
    'Dipirona 500 mg, caixa com 30 comprimidos|CX',
    'Dipirona 500 mg|Comprimido',
  ],
])('matches %s to %s without applying its cost', (product, item) => {
  expect(findMatch([product], item)?.hasSameUnit).toBe(false);
});

it.each([
  ['Água sanitária 1 L', 'Água mineral 1 L'],
  ['Papel A4 Alfa 75g', 'Papel higiênico folha dupla'],
  ['Papel toalha', 'Dispenser para papel toalha'],
  ['Luva nitrílica M', 'Luva de raspa, tamanho M'],
  ['Detergente neutro Alfa 500 ml', 'Detergente enzimático 500 ml'],
  ['Tubo PVC soldável 25mm', 'Tubo endotraqueal, material PVC, calibre 7,0'],
  ['Cloridrato de metformina 500 mg', 'Cloridrato de ciprofloxacino 500 mg'],
  ['Ácido fólico 5 mg', 'Ácido valproico 5 mg'],
  ['Amoxicilina 500 mg', 'Amoxicilina 500 mg + clavulanato de potássio 125 mg'],
  [
    'Papel A4 Alfa 75g 500 folhas',
    'Papel carbono azul A4, pacote com 100 folhas',
  ],
  ['Dipirona 500 mg', 'Dipirona 1 g'],
  ['Seringa descartável 10 ml', 'Seringa descartável 20 ml'],
  ['Toner CE285A preto', 'Cartucho de toner CE278A preto'],
  ['Pneu 175/70 R14', 'Pneu 175/70 R13'],
])('does not match %s to %s', (product, item) => {
  expect(findMatch([product], item)).toBeUndefined();
});

it.each([
  [['Água sanitária 1 L', 'Água sanitária 5 L'], 'Água sanitária, 5 litros'],
  [['Luva nitrílica P', 'Luva nitrílica G'], 'Luva nitrílica, tamanho G'],
  [
    ['Caneta esferográfica preta', 'Caneta esferográfica azul'],
    'Caneta esferográfica, cor azul',
  ],
  [['Cola branca|CX', 'Cola branca|UN'], 'Cola branca'],
])('prefers the last of %j for %s', (products, item) => {
  expect(findMatch(products, item)?.productId).toBe(products.at(-1));
});
