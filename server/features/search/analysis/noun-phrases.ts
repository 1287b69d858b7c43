import {
  APPOSITIVE_TERMS,
  CLASSIFIER_TERMS,
  CLAUSE_TERMS,
  DELIVERY_TERMS,
  GOODS_CLASSIFIER_TERMS,
  isQualifier,
  NAME_FIELD_TERMS,
  PURCHASE_TERMS,
  SERVICE_TERMS,
} from './lexicon';
import { parseWords } from './parse-words';
import { isLabel, isNoticeWording } from './preamble';
import { type Role, ROLES } from './roles';
import type { Token } from './tokenize';

/** The roles of the tokens that name what is bought. */
export type Subject = Map<Token, Role>;

interface ReaderState {
  expectsHead: boolean;
  /** The latest head. */
  head: string;
  /** After "material de", limpeza names goods and not a service. */
  isGoodsClass: boolean;
  hasServiceHead: boolean;
  /** After "manutenção de", nouns are what the service is done to. */
  isInServiceComplement: boolean;
}

const INITIAL_STATE: Readonly<ReaderState> = {
  expectsHead: true,
  head: '',
  isGoodsClass: false,
  hasServiceHead: false,
  isInServiceComplement: false,
};

const CLAUSE_PREPOSITIONS = parseWords(
  'para pra com sem por pelo pela sob que',
);
const LIST_SEPARATORS = parseWords(
  ', ; : ( ) - / e ou como compreendendo abrangendo contemplando',
);
// Straight after an item's head, these add another: "mesa e cadeira".
const HEAD_CONJUNCTIONS = parseWords('/ e ou');
// These introduce an owner or a place: "material da rede de saúde".
const CONTRACTED_PREPOSITIONS = parseWords(
  'do da dos das no na nos nas ao aos',
);

function endsSubject({ kind, term }: Token, allowsList: boolean): boolean {
  if (kind === 'punctuation') return !allowsList || !LIST_SEPARATORS.has(term);
  return CLAUSE_PREPOSITIONS.has(term) || CLAUSE_TERMS.has(term);
}

function readPreposition(state: ReaderState, term: string): void {
  state.isInServiceComplement ||= state.hasServiceHead;
  const isOwner = CONTRACTED_PREPOSITIONS.has(term) && state.isGoodsClass;
  if (isOwner || APPOSITIVE_TERMS.has(state.head)) state.expectsHead = false;
}

function readHead(state: ReaderState, term: string, isListed: boolean): void {
  const isDelivery =
    isListed && DELIVERY_TERMS.has(term) && !state.hasServiceHead;
  const followsClassifier =
    state.isGoodsClass || CLASSIFIER_TERMS.has(state.head);
  state.hasServiceHead ||=
    SERVICE_TERMS.has(term) && !isDelivery && !state.isGoodsClass;
  state.expectsHead =
    isDelivery ||
    CLASSIFIER_TERMS.has(term) ||
    NAME_FIELD_TERMS.has(term) ||
    (followsClassifier && isQualifier(term));
  state.isGoodsClass ||= GOODS_CLASSIFIER_TERMS.has(term);
  if (!isQualifier(term) || CLASSIFIER_TERMS.has(term)) state.head = term;
}

/**
 * Reads the first noun phrase of `tokens`. A notice has a preamble before it
 * and may go on to list others; an item has at most a label.
 */
export function readNounPhrases(tokens: Token[], isNotice: boolean): Subject {
  const isPreamble = isNotice ? isNoticeWording : isLabel;
  const subject: Subject = new Map();
  let state = { ...INITIAL_STATE };

  for (const [index, token] of tokens.entries()) {
    const { kind, term } = token;
    const previousTerm = tokens[index - 1]?.term ?? '';
    const isWording = isPreamble(token, index, tokens);
    if (subject.size === 0 && isWording) continue;
    const allowsList =
      isNotice ||
      state.hasServiceHead ||
      (HEAD_CONJUNCTIONS.has(term) && previousTerm === state.head);
    if (endsSubject(token, allowsList || state.expectsHead)) break;
    if (previousTerm === 'em' && term === 'atendimento') break;

    if (LIST_SEPARATORS.has(term)) {
      state.expectsHead ||= allowsList;
      state.isInServiceComplement ||= state.hasServiceHead && term === '-';
    } else if (state.expectsHead && PURCHASE_TERMS.has(term)) {
      // "Gerenciamento e fornecimento de" starts a purchase of its own.
      state = { ...INITIAL_STATE };
    } else if (kind === 'stopWord') {
      readPreposition(state, term);
    } else if (!state.expectsHead || isWording) {
      subject.set(token, ROLES.modifier);
      state.expectsHead ||= isNotice && term === 'tipo';
    } else if (state.isInServiceComplement && !SERVICE_TERMS.has(term)) {
      subject.set(token, ROLES.modifier);
      state.expectsHead = false;
    } else {
      subject.set(token, ROLES.head);
      readHead(state, term, LIST_SEPARATORS.has(previousTerm));
    }
  }
  return subject;
}
