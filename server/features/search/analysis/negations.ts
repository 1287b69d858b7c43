import { WORD_JOINER } from './compounds';
import { parseWords } from './parse-words';
import type { Token } from './tokenize';

const NEGATIONS = parseWords('sem nao isento isenta exceto');
const ZERO_CLAIMS = parseWords('lactose acucar gordura alcool');

function isNegation({ term }: Token, next: Token | undefined): boolean {
  return (
    NEGATIONS.has(term) ||
    (term === 'livre' && next?.term === 'de') ||
    (term === 'zero' && ZERO_CLAIMS.has(next?.term ?? ''))
  );
}

/** Gives "sem lactose", "isento de lactose" and "zero lactose" a term of their own. */
export function markNegations(tokens: Token[]): Token[] {
  let isNegated = false;
  return tokens.map((token, index): Token => {
    if (isNegation(token, tokens[index + 1])) {
      isNegated = true;
      return { ...token, kind: 'stopWord', term: 'sem' };
    }
    if (!isNegated || token.kind === 'stopWord') return token;
    isNegated = false;
    return token.kind === 'word'
      ? { ...token, term: `sem${WORD_JOINER}${token.term}` }
      : token;
  });
}
