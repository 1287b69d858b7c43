import {
  CLASSIFIER_TERMS,
  CLAUSE_TERMS,
  HIRING_TERMS,
  isQualifier,
  LABEL_TERMS,
  NOTICE_TERMS,
  PURCHASE_TERMS,
} from './lexicon';
import { parseWords } from './parse-words';
import type { Token } from './tokenize';

const SUBORDINATORS = parseWords('com sem incluindo inclusive incluso');
const SUBORDINABLE_TERMS = parseWords('fornecimento execucao prestacao');
const ITEM_CLASS_TERMS = parseWords(
  'material equipamento utensilio acessorio peca',
);
const RESUMING_TERMS = parseWords('para incluindo');
// A single letter or a lot number such as L1.
const MARKER = /^(?:.|l\d+)$/;

/** "Lote 1 - Cota reservada - 0012781 -" */
export function isLabel({ kind, term }: Token): boolean {
  return kind !== 'word' || LABEL_TERMS.has(term) || MARKER.test(term);
}

/** "Registro de preços para futura e eventual aquisição de" */
export function isNoticeWording(
  token: Token,
  index: number,
  tokens: Token[],
): boolean {
  const { term } = token;
  // Elsewhere these two name products.
  if (term === 'registro' || term === 'sistema') {
    const following = tokens.slice(index + 1, index + 5);
    return following.some(
      (next) => next.term === 'preco' || PURCHASE_TERMS.has(next.term),
    );
  }
  // "Aquisição fracionada de"
  const qualifiesPurchase =
    PURCHASE_TERMS.has(tokens[index - 1]?.term ?? '') &&
    tokens[index + 1]?.term === 'de' &&
    isQualifier(term) &&
    !CLASSIFIER_TERMS.has(term);
  return (
    qualifiesPurchase ||
    isLabel(token) ||
    NOTICE_TERMS.has(term) ||
    PURCHASE_TERMS.has(term) ||
    CLAUSE_TERMS.has(term)
  );
}

/** As in "manutenção com fornecimento de peças". */
function isSubordinate(tokens: Token[], index: number): boolean {
  return (
    SUBORDINABLE_TERMS.has(tokens[index]?.term ?? '') &&
    tokens
      .slice(Math.max(0, index - 2), index)
      .some(({ term }) => SUBORDINATORS.has(term))
  );
}

/**
 * Where a notice may state its subject. No list covers every preamble, and
 * "contratação de produtores para o fornecimento de" names the bidder first.
 */
export function listNoticeStarts(tokens: Token[]): number[] {
  const starts = [0];
  for (const [index, { term }] of tokens.entries()) {
    const isPurchase = PURCHASE_TERMS.has(term) || term === 'confeccao';
    if (!isPurchase || isSubordinate(tokens, index)) continue;
    starts.push(index);
    if (!HIRING_TERMS.has(term)) break;
  }
  return starts;
}

/**
 * An item may give its class or its code first: "Materiais para radiologia -
 * avental", "Código GHC: 32204 Especificação: cateter".
 */
export function listItemStarts(tokens: Token[]): number[] {
  const headIndex = tokens.findIndex((token) => !isLabel(token));
  const separatorIndex = tokens.findIndex(
    ({ kind }, index) => index > headIndex && kind === 'punctuation',
  );
  const isClass =
    ITEM_CLASS_TERMS.has(tokens[headIndex]?.term ?? '') &&
    tokens[separatorIndex]?.term === '-';
  const isCode = tokens[headIndex - 1]?.term === 'codigo';
  return separatorIndex > 0 && (isClass || isCode) ? [0, separatorIndex] : [0];
}

/** Where "serviços, com dedicação exclusiva, de limpeza" goes on after `index`. */
export function findResumption(tokens: Token[], index: number): number {
  return tokens.findIndex(
    ({ term }, candidate) =>
      candidate > index &&
      (RESUMING_TERMS.has(term) ||
        (term === 'de' && tokens[candidate - 1]?.term === ',')),
  );
}
