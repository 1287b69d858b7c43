import {
  CLASSIFIER_TERMS,
  LEGAL_ACT_TERMS,
  NAME_FIELD_TERMS,
  OCCUPATION_TERMS,
  PURCHASE_TERMS,
  SERVICE_TERMS,
  STAFFING_TERMS,
  VAGUE_TERMS,
} from './lexicon';
import { readNounPhrases, type Subject } from './noun-phrases';
import {
  findResumption,
  isNoticeWording,
  listItemStarts,
  listNoticeStarts,
} from './preamble';
import { ROLES } from './roles';
import { isContentToken, type Token } from './tokenize';

/** An object may list several products. An item names one, then specifies it. */
export type TextKind = 'object' | 'item';

// In an item, a later "tipo" describes a part of the product.
const MAX_NAME_FIELD_OFFSET = 16;
const MAX_ACRONYM_LENGTH = 4;
// "Portaria do Ministério da Saúde nº 7474"
const MAX_ACT_NUMBER_OFFSET = 6;
const ACT_NUMBER = /^\d{3,}$|^\d+\/\d{2,4}$/;

/** Some buyers word an item as they would an object. */
function isWordedAsNotice(tokens: Token[]): boolean {
  const headIndex = tokens.findIndex(
    (token, index) => !isNoticeWording(token, index, tokens),
  );
  return tokens
    .slice(0, headIndex + 1)
    .some(
      ({ term }) =>
        PURCHASE_TERMS.has(term) || ['preco', 'servico'].includes(term),
    );
}

function resumeVagueSubject(subject: Subject, tokens: Token[]): void {
  const lastWord = [...subject.keys()].at(-1);
  const isVague = [...subject].every(
    ([{ term }, role]) => role !== ROLES.head || VAGUE_TERMS.has(term),
  );
  if (!lastWord || !isVague) return;
  const start = findResumption(tokens, tokens.indexOf(lastWord));
  if (start < 0) return;
  for (const [token, role] of readNounPhrases(tokens.slice(start), true)) {
    subject.set(token, role);
  }
}

/** The banana of "Fruta in natura, tipo: banana". */
function addNameFieldValue(subject: Subject, tokens: Token[]): void {
  const [head] = subject.keys();
  if (!head || !CLASSIFIER_TERMS.has(head.term)) return;
  const start = tokens.indexOf(head);
  const words = tokens
    .slice(start, start + MAX_NAME_FIELD_OFFSET)
    .filter(isContentToken);
  const fieldIndex = words.findIndex(({ term }) => NAME_FIELD_TERMS.has(term));
  const isService = words
    .slice(0, fieldIndex)
    .some(({ term }) => SERVICE_TERMS.has(term));
  const value = words.slice(fieldIndex + 1).find(({ kind }) => kind === 'word');
  if (value && fieldIndex >= 0 && !isService) subject.set(value, ROLES.head);
}

function listFollowingTokens(subject: Subject, tokens: Token[]): Token[] {
  const lastWord = [...subject.keys()].at(-1);
  return lastWord ? tokens.slice(tokens.indexOf(lastWord) + 1) : [];
}

/** The services catalogue inverts its names: "Ar Condicionado - Manutenção". */
function applyInvertedService(subject: Subject, tokens: Token[]): void {
  const [separator, service] = listFollowingTokens(subject, tokens);
  if (separator?.term !== '-' || service?.term !== 'manutencao') return;
  for (const token of subject.keys()) subject.set(token, ROLES.modifier);
  subject.set(service, ROLES.head);
}

/** The DIU of "Dispositivo intrauterino (DIU)". */
function addAcronym(subject: Subject, tokens: Token[]): void {
  const [head] = subject.keys();
  const [opening, acronym, closing] = listFollowingTokens(subject, tokens);
  if (!acronym || opening?.term !== '(' || closing?.term !== ')') return;
  if (
    acronym.term.length <= MAX_ACRONYM_LENGTH &&
    acronym.term[0] === head?.term[0]
  ) {
    subject.set(acronym, ROLES.head);
  }
}

/** A contract for staff buys each occupation that it names, wherever it does. */
function addOccupations(subject: Subject, tokens: Token[]): void {
  if (!tokens.some(({ term }) => STAFFING_TERMS.has(term))) return;
  for (const token of tokens) {
    if (OCCUPATION_TERMS.has(token.term)) subject.set(token, ROLES.head);
  }
}

function removeLegalCitations(subject: Subject, tokens: Token[]): void {
  for (const token of subject.keys()) {
    if (!LEGAL_ACT_TERMS.has(token.term)) continue;
    const start = tokens.indexOf(token) + 1;
    const following = tokens.slice(start, start + MAX_ACT_NUMBER_OFFSET);
    if (following.some(({ term }) => ACT_NUMBER.test(term)))
      subject.delete(token);
  }
}

/** Finds the tokens that name what an object or an item buys. */
export function findSubject(tokens: Token[], textKind: TextKind): Subject {
  const isNotice = textKind === 'object' || isWordedAsNotice(tokens);
  const starts = isNotice ? listNoticeStarts(tokens) : listItemStarts(tokens);
  const subject: Subject = new Map(
    starts.flatMap((start) => [
      ...readNounPhrases(tokens.slice(start), isNotice),
    ]),
  );
  if (isNotice) resumeVagueSubject(subject, tokens);
  applyInvertedService(subject, tokens);
  addAcronym(subject, tokens);
  addNameFieldValue(subject, tokens);
  addOccupations(subject, tokens);
  removeLegalCitations(subject, tokens);
  return subject;
}
