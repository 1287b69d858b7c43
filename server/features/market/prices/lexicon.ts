import { readTerms } from '../../search';

function parseTerms(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/).flatMap(readTerms));
}

/** Maps the term of each spelling to the name of its group. */
function parseTermGroups<Name extends string>(
  spellingsByName: Record<Name, string>,
): ReadonlyMap<string, Name> {
  const groups = Object.entries(spellingsByName) as [Name, string][];
  return new Map(
    groups.flatMap(([name, spellings]) =>
      [...parseTerms(spellings)].map((term) => [term, name] as const),
    ),
  );
}

/** Field labels and other words that say nothing about the product. */
export const LABEL_TERMS = parseTerms(`
  tipo uso material concentração farmacêutica princípio ativo composição
  descrição especificação característica adicional cod código catmat item lote
  br id und un unid contendo cada tamanho tam cota principal reservada ampla
  concorrência medicamento capacidade cor medindo associado número
  aproximadamente mínimo ml mg produto confeccionado fabricado conforme descritivo
  termo referência edital anexo deve deverá apresentar conter constar seguinte
  frase venda proibida comércio registro anvisa validade demanda judicial atender`);

/** Buyers name a medicine with or without its salt. */
export const SALT_TERMS = parseTerms(`
  cloridrato clor dicloridrato bromidrato sódico dissódico potássico cálcico
  maleato besilato mesilato succinato fumarato hemifumarato oxalato tartarato
  hemitartarato dipropionato monoidratado sulfato acetato fosfato citrato brometo
  butilbrometo gluconato digluconato digliconato`);

/** Before one of these, a salt is the product: sulfato de magnésio. */
export const MINERAL_TERMS = parseTerms(`
  sódio potássio cálcio magnésio zinco ferro ferroso cobre alumínio bário amônio
  prata etila`);

/** These name a product only as its first word: caixa térmica, forma de bolo. */
export const PRESENTATION_TERMS = parseTerms(`
  solução sol oral revestido frasco fr frs caixa cx pacote pct rev forma dosagem
  dose apresentação unidade via embalagem aplicação modelo administração`);

const DOSAGE_FORM_SPELLINGS = {
  tablet: 'comprimido comp compr cp cpr cápsula caps drágea drg',
  injection:
    'ampola amp injetável inj liofilizado liófilo liof endovenosa intravenosa',
  liquid: 'xarope suspensão susp gotas elixir',
  cream: 'creme pomada bisnaga',
};
export type DosageForm = keyof typeof DOSAGE_FORM_SPELLINGS;
export const DOSAGE_FORMS = parseTermGroups(DOSAGE_FORM_SPELLINGS);

/** What a pack is counted in: caixa com 30 comprimidos. */
export const COUNTED_TERMS = parseTerms(`
  u un und unds unid unids uni unidade comprimido comp cp cpr cápsula caps cap cps
  ampola folha fl fls peça envelope tira par sachê tubete teste frasco rolo`);

/** `LT` (lata or litro) and `PC` (peça or pacote) are ambiguous, so absent. */
export const UNIT_CLASSES = parseTermGroups({
  piece: 'unidade und un unid uni unida unidad unitário peça',
  tablet: 'comprimido comprimi comp compr cp cpr cápsula cap cps drágea drg',
  ampoule: 'ampola ampol amp am ap fa',
  bottle: 'frasco frasc fr frs fra frc fco fs vidro vd bolsa',
  tube: 'bisnaga bis bng tubo tub tb',
  box: 'caixa cx cxa cai',
  packet: 'pacote pct pcte pac embalagem emb resma',
  bale: 'fardo fd frd',
  syringe: 'seringa preenc',
  cartridge: 'tubete carpule refil',
  jar: 'lata lta pote',
  drum: 'galão gal gl bombona bombo',
  sachet: 'sachê envelope env',
  roll: 'rolo rol rl',
  pair: 'par pr',
  kit: 'kit kt jogo conjunto conj cj',
  kilogram: 'quilograma kilograma quilo kilo kg',
  gram: 'grama g gr',
  litre: 'litro lit l',
  millilitre: 'mililitro ml',
  metre: 'metro m mt mts',
});

export function isPackClass(unitClass: string | undefined): boolean {
  return unitClass === 'box' || unitClass === 'packet';
}

export const SIZE_TERMS = parseTerms('pp p m g gg xg eg xxg');
