import { decimalSchema, parseDecimal } from '@tender-finder/domain/numbers';
import { summarizeObject } from '@tender-finder/domain/tenders';
import { addDays, formatDate, parseDate } from '@tender-finder/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ZodError } from 'zod';
import { completeDraft } from '../../../dev/stand-ins/pncp/tender-draft';
import { cleanSourceText } from '../../../server/features/ingest';
import {
  parseTenderAttachment,
  parseTenderItem,
} from '../../../server/features/ingest/parse-details';
import { parseTenderHeader } from '../../../server/features/ingest/parse-header';
import { TEST_NOW } from '../../support/test-clock';
import { randomTextArbitrary, TEXT_PARSERS } from '../../support/text-parsers';

// PostgreSQL refuses these two escapes in JSON: NUL and an unpaired surrogate.
const UNSTORABLE_ESCAPE = /\\u(0000|d[89a-f])/;

function checkProperty<Value>(
  arbitrary: fc.Arbitrary<Value>,
  check: (value: Value) => void,
) {
  fc.assert(fc.property(arbitrary, check), { seed: 2027, numRuns: 500 });
}

test.for(TEXT_PARSERS)('$name accepts any text', ({ parse }) => {
  checkProperty(randomTextArbitrary, (text) => {
    expect(() => parse(text)).not.toThrow();
  });
});

test('a formatted date reads back unchanged', () => {
  checkProperty(fc.nat(36_500), (dayCount) => {
    const date = addDays('2000-01-01', dayCount);
    expect(parseDate(formatDate(date))).toBe(date);
  });
});

test('a parsed number is null or a valid decimal', () => {
  checkProperty(
    fc.string({ unit: fc.constantFrom(...'0019., %$-e') }),
    (text) => {
      expect(
        decimalSchema.nullable().safeParse(parseDecimal(text)).success,
      ).toBe(true);
    },
  );
});

test('an object with text has a summary', () => {
  checkProperty(
    randomTextArbitrary.map(cleanSourceText).filter(Boolean),
    (object) => {
      expect(summarizeObject(object)).not.toBe('');
    },
  );
});

const { header, items, files } = completeDraft(
  { files: [{ url: 'https://exemplo.test/edital.pdf' }] },
  new Date(TEST_NOW),
);

test.for([
  ['header', parseTenderHeader, header],
  ['item', parseTenderItem, items[0]!],
  ['attachment', parseTenderAttachment, files[0]!],
] as const)(
  'a PNCP %s with a random field is rejected or storable',
  ([, parse, record]) => {
    const fieldArbitrary = fc.tuple(
      fc.constantFrom(...Object.keys(record)),
      fc.oneof(randomTextArbitrary, fc.jsonValue({ maxDepth: 1 })),
    );
    checkProperty(fieldArbitrary, ([name, value]) => {
      try {
        expect(JSON.stringify(parse({ ...record, [name]: value }))).not.toMatch(
          UNSTORABLE_ESCAPE,
        );
      } catch (error) {
        if (!(error instanceof ZodError)) throw error;
      }
    });
  },
);
