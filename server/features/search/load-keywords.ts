import type { Database } from '../../platform/database';
import { listCatalogEntries } from '../catalog';
import {
  compileCatalogCode,
  compileKeyword,
  type Keyword,
} from './matching/keyword';

/** Compiles a profile's keywords, then its catalogue codes. */
export async function loadKeywords(
  db: Database,
  { keywords, catalogCodes }: { keywords: string[]; catalogCodes: string[] },
): Promise<Keyword[]> {
  const entries = await listCatalogEntries(db, catalogCodes);
  const namesByCode = new Map(entries.map(({ code, name }) => [code, name]));
  return [
    ...keywords.map((keyword) => compileKeyword(keyword)),
    ...catalogCodes.map((code) =>
      compileCatalogCode(code, namesByCode.get(code)),
    ),
  ];
}
