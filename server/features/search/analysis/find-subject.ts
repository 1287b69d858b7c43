import {
  CLASSIFIER_TERMS,
  CLAUSE_TERMS,
  DELIVERY_TERMS,
  isQualifier,
  NAME_FIELD_TERMS,
  PREAMBLE_TERMS,
  PURCHASE_TERMS,
  SERVICE_TERMS,
} from './lexicon';
import { parseWords } from './parse-words';
import { type Role, ROLES } from './roles';
import { isContentToken, type Token } from './tokenize';

/** An object may list several products. An item names one, then specifies it. */
export type TextKind = 'object' | 'item';

/** The roles of the tokens that name what is bought. */
export type Subject = Map<Token, Role>;

const CLAUSE_PREPOSITIONS = parseWords(
  'para pra com sem por pelo pela sob que',
);
const LIST_SEPARATORS = parseWords(', ; : ( ) - – — / e ou como');
const SUBORDINATORS = parseWords('com sem incluindo inclusive incluso');

// In an item, a later "tipo" describes a part of the product.
const MAX_NAME_FIELD_OFFSET = 16;

function isPreamble({ kind, term }: Token): boolean {
  return (
    kind !== 'word' ||
    term.length === 1 ||
    PREAMBLE_TERMS.has(term) ||
    PURCHASE_TERMS.has(term)
  );
}

function endsSubject({ kind, term }: Token, isList: boolean): boolean {
  if (kind === 'punctuation') return !isList || !LIST_SEPARATORS.has(term);
  return CLAUSE_PREPOSITIONS.has(term) || CLAUSE_TERMS.has(term);
}

/** Reads the noun phrase, or the list of them, that starts at `tokens[0]`. */
function readNounPhrases(
  tokens: Token[],
  { isList, isSale }: { isList: boolean; isSale: boolean },
): Subject {
  const subject: Subject = new Map();
  let expectsHead = true;
  let isClassified = false;
  let hasServiceHead = false;
  let isServiceComplement = false;

  for (const token of tokens) {
    const { kind, term } = token;
    if (endsSubject(token, isList || expectsHead)) break;
    if (LIST_SEPARATORS.has(term)) {
      expectsHead ||= isList || hasServiceHead;
    } else if (kind === 'stopWord') {
      isServiceComplement ||= hasServiceHead;
    } else if (!expectsHead || isPreamble(token)) {
      subject.set(token, ROLES.modifier);
    } else if (isServiceComplement && !SERVICE_TERMS.has(term)) {
      subject.set(token, ROLES.modifier);
      expectsHead = false;
    } else {
      subject.set(token, ROLES.head);
      const isDelivery = isSale && DELIVERY_TERMS.has(term);
      const isClassifier = CLASSIFIER_TERMS.has(term);
      hasServiceHead ||=
        SERVICE_TERMS.has(term) && !isDelivery && !isClassified;
      isClassified ||= isClassifier && term === 'material';
      expectsHead =
        isClassifier ||
        isDelivery ||
        NAME_FIELD_TERMS.has(term) ||
        (isClassified && isQualifier(term));
    }
  }
  return subject;
}

/** The banana of "Fruta in natura, tipo: banana". */
function findNameFieldValue(tokens: Token[]): Token | undefined {
  const words = tokens.slice(0, MAX_NAME_FIELD_OFFSET).filter(isContentToken);
  if (!CLASSIFIER_TERMS.has(words[0]?.term ?? '')) return undefined;
  const fieldIndex = words.findIndex(({ term }) => NAME_FIELD_TERMS.has(term));
  const isService = words.some(({ term }) => SERVICE_TERMS.has(term));
  return fieldIndex < 0 || isService ? undefined : words[fieldIndex + 1];
}

function readSubject(tokens: Token[], textKind: TextKind): Subject {
  const start = tokens.findIndex((token) => !isPreamble(token));
  if (start < 0) return new Map();
  const preamble = tokens.slice(0, start);
  const rest = tokens.slice(start);
  const hasPurchaseTerm = preamble.some(({ term }) => PURCHASE_TERMS.has(term));
  const subject = readNounPhrases(rest, {
    isList: textKind === 'object' || hasPurchaseTerm,
    isSale: hasPurchaseTerm && LIST_SEPARATORS.has(preamble.at(-1)?.term ?? ''),
  });
  const nameFieldValue = findNameFieldValue(rest);
  if (nameFieldValue) subject.set(nameFieldValue, ROLES.head);
  return subject;
}

/** The index of "aquisição" or the like, unless it is as in "com fornecimento de peças". */
function findPurchaseIndex(tokens: Token[]): number {
  const index = tokens.findIndex(({ term }) => PURCHASE_TERMS.has(term));
  const isSubordinate = tokens
    .slice(Math.max(0, index - 2), index)
    .some(({ term }) => SUBORDINATORS.has(term));
  return isSubordinate ? -1 : index;
}

export function findSubject(tokens: Token[], textKind: TextKind): Subject {
  const subject = readSubject(tokens, textKind);
  const purchaseIndex = textKind === 'object' ? findPurchaseIndex(tokens) : -1;
  if (purchaseIndex <= 0) return subject;
  // No list covers every preamble, so the purchase term is a second start.
  return new Map([
    ...subject,
    ...readSubject(tokens.slice(purchaseIndex), textKind),
  ]);
}
