import { hash } from 'node:crypto';
import { toSentenceCase } from '@tender-finder/domain/tenders';
import { truncateText } from '@tender-finder/domain/text';
import { analyzeTender } from '../../search';
import { listLookupKeys } from '../prices/lookup-keys';
import {
  buildMatchProfile,
  type ProductProfile,
} from '../prices/product-profile';
import { readProductName } from '../product-name';
import { buildProductVector } from '../term-vector';
import type { Product } from './award-record';

const MAX_NAME_LENGTH = 60;
/** To the analyser, what comes later is only a mention, and mentions are not stored. */
const MAX_ANALYZED_LENGTH = 600;

/** All that is derived from a product's text. */
export interface ProductAnalysis {
  columns: { name: string; terms: string; analysisHash: string };
  profile: ProductProfile;
  lookupKeys: string[];
}

/** 132 bits of SHA-256. */
export function hashValues(...values: unknown[]): string {
  return hash('sha256', JSON.stringify(values), 'base64url').slice(0, 22);
}

function buildProductName(description: string): string {
  return toSentenceCase(
    truncateText(readProductName(description) || description, MAX_NAME_LENGTH),
  );
}

export function analyzeProduct(product: Product): ProductAnalysis {
  const description = product.description.slice(0, MAX_ANALYZED_LENGTH);
  const items = [{ ...product, description }];
  const { units } = analyzeTender({ object: '', items });
  const terms = buildProductVector(units.map(({ text }) => text));
  const name = buildProductName(product.description);
  const profile = buildMatchProfile(product);
  const lookupKeys = listLookupKeys(profile);
  const analysisHash = hashValues(name, terms, profile, lookupKeys);
  return { columns: { name, terms, analysisHash }, profile, lookupKeys };
}
