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
  tipo uso material dosagem dose concentração apresentação forma farmacêutica
  princípio ativo composição descrição especificação característica adicional
  cod código catmat item lote br id unidade und un unid via contendo cada
  embalagem tamanho tam cota principal reservada ampla concorrência medicamento
  capacidade aplicação modelo cor medindo associado administração número
  aproximadamente mínimo ml`);

/** Buyers name a medicine with or without its salt. */
export const SALT_TERMS = parseTerms(`
  cloridrato clor dicloridrato bromidrato sódico dissódico potássico cálcico
  maleato besilato mesilato succinato fumarato hemifumarato oxalato tartarato
  hemitartarato dipropionato monoidratado`);

/** These name a product only as its first word: caixa térmica, frasco coletor. */
export const PRESENTATION_TERMS = parseTerms(`
  solução sol oral revestido frasco fr frs caixa cx pacote pct`);

const DOSAGE_FORM_SPELLINGS = {
  tablet: 'comprimido comp compr cp cpr cápsula caps drágea drg',
  injection: 'ampola amp injetável inj liofilizado endovenosa intravenosa',
  liquid: 'xarope suspensão susp gotas elixir',
  cream: 'creme pomada bisnaga',
};
export type DosageForm = keyof typeof DOSAGE_FORM_SPELLINGS;
export const DOSAGE_FORMS = parseTermGroups(DOSAGE_FORM_SPELLINGS);

/** What a pack is counted in: caixa com 30 comprimidos. */
export const COUNTED_TERMS = parseTerms(`
  u un und unds unid unids uni unidade comprimido comp cp cpr cápsula caps
  ampola folha fl fls peça envelope tira par sachê tubete teste frasco rolo`);

/** `LT` (lata or litro) and `PC` (peça or pacote) are ambiguous, so absent. */
export const UNIT_CLASSES = parseTermGroups({
  piece: 'unidade und un unid uni unida unitário peça',
  tablet: 'comprimido comprimi comp compr cp cpr cápsula cap cps drágea drg',
  ampoule: 'ampola ampol amp am ap fa',
  bottle: 'frasco frasc fr frs fra frc fco fs vidro vd bolsa',
  tube: 'bisnaga bis bng tubo tub tb',
  pack: 'caixa cx pacote pct pcte pac embalagem emb fardo resma',
  jar: 'lata lta pote',
  drum: 'galão gal gl bombona',
  sachet: 'sachê envelope env',
  roll: 'rolo rol rl',
  pair: 'par',
  kit: 'kit kt jogo conjunto conj cj',
  kilogram: 'quilograma kilograma quilo kilo kg',
  gram: 'grama g gr',
  litre: 'litro l',
  millilitre: 'mililitro ml',
  metre: 'metro m mt',
});

export const SIZE_TERMS = parseTerms('pp p m g gg xg eg xxg');
