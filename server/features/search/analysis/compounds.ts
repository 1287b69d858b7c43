import { COMPOUND_VERBS, isQualifier } from './lexicon';
import type { Token } from './tokenize';

/** Separates the words of a term that stands for several. */
export const WORD_JOINER = '_';

function isCompound(verb: Token, noun: Token): boolean {
  return (
    COMPOUND_VERBS.has(verb.term) &&
    noun.kind === 'word' &&
    noun.term !== verb.term &&
    !isQualifier(noun.term)
  );
}

/** Makes one token of "porta agulha", which is neither a door nor a needle. */
export function joinCompounds(tokens: Token[]): Token[] {
  const joinedTokens: Token[] = [];
  for (const token of tokens) {
    const previous = joinedTokens.at(-1);
    if (previous && isCompound(previous, token)) {
      joinedTokens[joinedTokens.length - 1] = {
        ...previous,
        term: previous.term + WORD_JOINER + token.term,
        end: token.end,
      };
    } else {
      joinedTokens.push(token);
    }
  }
  return joinedTokens;
}
