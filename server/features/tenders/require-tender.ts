import { tenderNotFoundProblem } from '@tender-finder/domain/tenders';
import type { Database } from '../../platform/database';
import { ProblemError } from '../../platform/http';
import { findTender, type StoredTender } from './queries';

export async function requireTender(
  db: Database,
  controlNumber: string,
): Promise<StoredTender> {
  const tender = await findTender(db, controlNumber);
  if (tender) return tender;
  throw new ProblemError(
    tenderNotFoundProblem,
    `No tender has controlNumber ${controlNumber}`,
  );
}
