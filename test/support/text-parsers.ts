import { normalizeCnpj } from '@tender-finder/domain/companies';
import { parseDecimal } from '@tender-finder/domain/numbers';
import { summarizeObject, toSentenceCase } from '@tender-finder/domain/tenders';
import { sanitizeFileName } from '@tender-finder/domain/text';
import { parseDate, parseTime } from '@tender-finder/domain/time';
import fc from 'fast-check';
import {
  cleanSourceLink,
  cleanSourceText,
} from '../../server/features/ingest/clean-text';
import { sourceAmountSchema } from '../../server/features/ingest';
import {
  identifySupplier,
  maskCpfs,
} from '../../server/features/market/history/identify-supplier';
import { readDescription } from '../../server/features/market/prices/read-description';
import { readSupplyUnit } from '../../server/features/market/prices/read-packaging';
import { readProductName } from '../../server/features/market/product-name';
import { cleanCellText } from '../../server/features/products/reading/table';
import { analyzeText } from '../../server/features/search/analysis/analyze-text';
import { parseQuery } from '../../server/features/search/matching/parse-query';
import {
  parseBuyerCnpj,
  parseControlNumber,
} from '../../server/features/search/querying/parse-reference';
import { parseCertificate } from '../../server/features/vault/reading/parse-certificate';

/** Our parsers of text that a user, a file or the source supplies. */
export const TEXT_PARSERS = Object.entries<(text: string) => unknown>({
  analyzeItem: (text) => analyzeText(text, 'item'),
  analyzeObject: (text) => analyzeText(text, 'object'),
  cleanCellText,
  cleanSourceLink,
  cleanSourceText,
  identifySupplier: (text) => identifySupplier('11222333000181', text),
  maskCpfs,
  normalizeCnpj,
  parseBuyerCnpj,
  parseCertificate: (text) => parseCertificate(text, '11222333000181'),
  parseControlNumber,
  parseDate,
  parseDecimal,
  parseQuery,
  parseSourceAmount: (text) => sourceAmountSchema.safeParse(text),
  parseTime,
  readDescription,
  readProductName,
  readSupplyUnit,
  sanitizeFileName,
  summarizeObject,
  toSentenceCase,
}).map(([name, parse]) => ({ name, parse }));

/** What the parsers' patterns look for, which uniform random text rarely holds. */
export const TEXT_FRAGMENTS = [
  ...' \n.,;:-–/()"<>&%$+*_ºx01aAeç\u0301\u0000\ud800',
  ...'de |e |para |com |sem |não |R$ |000|1.000|12/01/2027|janeiro |180 dias |cento e |válida até |emitida em |certidão negativa |CNPJ |aquisição de |registro de preços |objeto: |pregão nº |caixa |c/ |kg|ml|<p |a=|&amp;|www.|constructor|__proto__'.split(
    '|',
  ),
];

export const randomTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS), size: 'small' }),
  fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS), size: 'medium' }),
);
