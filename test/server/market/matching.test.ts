import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listLookupKeys } from '../../../server/features/market/prices/lookup-keys';
import { buildMatchProfile } from '../../../server/features/market/prices/product-profile';
import { scoreMatch } from '../../../server/features/market/prices/score-match';

/** `text` is `description | unit | catalogue code`. */
function parseProfile(text: string) {
  const [description, unit = '', catalogCode = null] = text.split(' | ');
  return buildMatchProfile({ description, unit, catalogCode });
}

function isMatch(itemText: string, productText: string) {
  const item = parseProfile(itemText);
  const product = parseProfile(productText);
  const productKeys = listLookupKeys(product);
  return (
    listLookupKeys(item).some((key) => productKeys.includes(key)) &&
    scoreMatch(item, product) !== undefined
  );
}

test.each([
  [
    'case, accents and plurals',
    'Papéis higiênicos | Rolo',
    'PAPEL HIGIENICO | RL',
  ],
  [
    'a lot prefix',
    'Lote 3 - Vassoura de nylon | UN',
    'Vassoura nylon | Unidade',
  ],
  ['COM as a tablet', 'CARVEDILOL 25MG | COM', 'Carvedilol 25 mg | Comprimido'],
  [
    'a leading zero',
    'Prednisona 5 mg | CP',
    'PREDNISONA 05MG, COMPRIMIDO. | un',
  ],
  [
    'an omitted salt',
    'Cloridrato de metformina 850 mg | CPR',
    'METFORMINA 850MG | CP',
  ],
  [
    'another unit of mass',
    'Ceftriaxona 1 g | FA',
    'Ceftriaxona 1000mg | Frasco-Ampola',
  ],
  [
    'an equal concentration',
    'DIPIRONA 1G/2ML - INJ. | AMP',
    'Dipirona 500 mg/ml 2 ml | Ampola',
  ],
  [
    'a volume in the unit',
    'Dipirona Sódica | Ampola 2,00 ML',
    'DIPIRONA 1G/2ML - INJ. | AMP',
  ],
  [
    'two doses written together',
    'Carbidopa levodopa 25/250 mg | CP',
    'Carbidopa 25mg + levodopa 250mg | CP',
  ],
  [
    'a box sold as a unit',
    'Luva de procedimento P | Caixa 100,00 UN',
    'LUVA DE PROCEDIMENTO TAM: P C/100UND | UND',
  ],
  ['a content in the unit', 'Álcool 1 L | Frasco', 'Álcool | Frasco 1000 ML'],
  ['a misspelt vowel', 'RESPERIDONA 3 MG | CP', 'Risperidona 3 mg | CP'],
  ['a misspelt ending', 'Diazepan 10 mg | CP', 'Diazepam 10 mg | CP'],
  [
    'two doses with one unit',
    'Losartana hidroclorotiazida 50+12,5MG | CP',
    'Losartana 50 mg + hidroclorotiazida 12,5 mg | CP',
  ],
  [
    'two doses with one volume',
    'Amoxicilina clavulanato 250 mg + 62,5 mg/5 ml | FR',
    'Amoxicilina 50 mg/ml + clavulanato 12,5 mg/ml | FR',
  ],
  [
    'a strength as a percentage',
    'Lidocaína 2% 20 ml | FA',
    'Lidocaína 20 mg/ml 20 ml | FA',
  ],
  [
    'dotted international units',
    'Insulina glargina 100U.I./ML | Refil',
    'Insulina glargina 100 UI/ml | Tubete',
  ],
  [
    'a stock code',
    'Código ABC: 6573 Especificação: Eletrodo adulto | UN',
    'Eletrodo adulto | UN',
  ],
  [
    'numbered attributes',
    'Atadura, tipo 1: crepom, 20 cm | RL',
    'Atadura crepom 20 cm, 13 fios | RL',
  ],
  ['a spelled-out unit', 'Areia média | Metro Cúbico', 'Areia média | M³'],
  [
    'a more specific product',
    'Detergente | Frasco',
    'Detergente neutro | Frasco',
  ],
  [
    'the same catalogue code',
    'Analgésico | CP | 0267203',
    'Dipirona 500 mg | CP | 267203',
  ],
])('matches despite %s', (_difference, item, product) => {
  expect(isMatch(item, product)).toBe(true);
});

test.each([
  [
    'another product with common words',
    'Perfurador de papel de mesa, 100 folhas | UN',
    'Caderno de papel, 100 folhas | UN',
  ],
  ['an accessory', 'Bolo | UN', 'Forma de bolo | UN'],
  ['another material', 'Luva nitrílica M | Par', 'Luva de látex M | Par'],
  ['another acid', 'Ácido fólico 5 mg | CP', 'Ácido valproico 5 mg | CP'],
  [
    'a compound with the same first word',
    'Cadeira | UN',
    'Cadeira de rodas | UN',
  ],
  [
    'another dose',
    'CARVEDILOL 25MG | COM',
    'CARVEDILOL 3,125MG/COMPRIMIDO | un',
  ],
  [
    'a dose that the item omits',
    'Prednisona | Comprimido',
    'PREDNISONA 05MG | COMPRIMIDO',
  ],
  [
    'a dose that the product omits',
    'Prednisona 20 mg | Comprimido',
    'Prednisona | Comprimido',
  ],
  [
    'a second ingredient',
    'Rosuvastatina 20 mg ezetimiba 10 mg | CP',
    'Rosuvastatina 20 mg | CP',
  ],
  [
    'another dosage form',
    'Desloratadina | Comprimido',
    'Desloratadina | Frasco 100,00 ML',
  ],
  [
    'a tablet for a bottle of the same dose',
    'Dipirona 500 mg | Frasco',
    'Dipirona sódica 500mg | COM',
  ],
  [
    'an ampoule for a bottle of the same dose',
    'Dipirona 500 mg/ml | Frasco',
    'Dipirona 500 mg/ml injetável | Ampola',
  ],
  [
    'a price per millilitre',
    'Desloratadina | Mililitro',
    'Desloratadina | Frasco 100,00 ML',
  ],
  [
    'a bare dose for a solution',
    'Fluoxetina 20 mg/ml | FR',
    'Fluoxetina 20 mg',
  ],
  [
    'a solution for an abbreviated tablet',
    'Risperidona, 1 Mg Com Rev. | FR',
    'Risperidona 1 mg/ml | FR',
  ],
  [
    'a pack written with a slash',
    'Atadura crepom 15 cm | UN',
    'Atadura crepom 15 cm PCT/12',
  ],
  [
    'short words that sound alike',
    'Cloreto de sódio | kg',
    'Clorito de sódio | kg',
  ],
  ['litres for millilitres', 'Álcool 5 L | UN', 'Álcool 5 ml | UN'],
  ['kilograms for grams', 'Açúcar 5 kg | UN', 'Açúcar 5 g | UN'],
  ['another volume', 'Seringa 10 ml | UN', 'Seringa 20ml | UN'],
  [
    'another size',
    'Fralda geriátrica tamanho M | UN',
    'Fralda geriátrica G | UN',
  ],
  ['another gauge', 'Sonda uretral nº 12 | UN', 'Sonda uretral nº 14 | UN'],
  [
    'a pack against one piece',
    'Agulha hipodérmica | Unidade',
    'AGULHA HIPODERMICA CX C100 | UND',
  ],
  [
    'a box of unknown size',
    'Agulha descartável 25 x 7 | Caixa',
    'Agulha descartável 25 x 7 | UN',
  ],
  [
    'another pack size',
    'Papel A4 75 g, 500 folhas | UND',
    'Papel A4 75 g, 100 folhas | UND',
  ],
  ['a tin that may be a litre', 'Achocolatado | Litro', 'ACHOCOLATADO | LT'],
  [
    'the same code in another pack',
    'Gaze | Pacote 10 UN | 407483',
    'Gaze | Pacote 500 UN | 407483',
  ],
])('refuses %s', (_difference, item, product) => {
  expect(isMatch(item, product)).toBe(false);
});

test('scores the closer description higher', () => {
  const item = parseProfile('Caneta esferográfica azul | UN');

  const [blue, black] = ['azul', 'preta'].map((colour) =>
    scoreMatch(item, parseProfile(`Caneta esferográfica ${colour} | UN`)),
  );

  expect(blue).toBeGreaterThan(black!);
});

test('gives any text distinct lookup keys', () => {
  const fragment = fc.constantFrom(
    'luva',
    'de',
    '10',
    'ml',
    '/',
    'mg',
    '0',
    'c/',
    'cx',
    'p',
    '-',
    '1/2',
  );
  const text = fc.array(fragment).map((fragments) => fragments.join(' '));

  fc.assert(
    fc.property(text, text, (description, unit) => {
      const keys = listLookupKeys(parseProfile(`${description} | ${unit}`));
      expect(new Set(keys).size).toBe(keys.length);
    }),
    { seed: 14133, numRuns: 2000 },
  );
});
