import {
  buildExportFile,
  deleteAccountEndpoint,
  deleteCompanyEndpoint,
  deletionInstructionsEndpoint,
  exportDataEndpoint,
  previewAccountDeletionEndpoint,
  privacyNoticeEndpoint,
  recordUsageEndpoint,
  termsEndpoint,
} from '@tender-finder/domain/privacy';
import { HOUR_MS } from '@tender-finder/domain/time';
import { defineRoute, type Route } from '../../platform/http';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { createZipStream } from '../../platform/zip-stream';
import { deleteAccount, listAffectedCompanies } from './delete-account';
import { deleteCompany } from './delete-company';
import { type ExportContext, generateExportEntries } from './export-data';
import type { Operator } from './operator-settings';
import { renderDeletionInstructions } from './pages/deletion-instructions';
import { renderPrivacyNotice } from './pages/privacy-notice';
import { renderTerms } from './pages/terms';
import { recordUsage } from './usage';

const EXPORTS_BY_USER: RateLimit = {
  name: 'exports_by_user',
  maxCount: 10,
  windowMs: HOUR_MS,
};

export function createPrivacyRoutes(
  context: ExportContext & { config: { operator: Operator | undefined } },
): Route[] {
  const { operator } = context.config;
  return [
    defineRoute(previewAccountDeletionEndpoint, async ({ caller }) => ({
      items: await listAffectedCompanies(context.db, caller.userId),
    })),
    defineRoute(deleteAccountEndpoint, ({ caller, body }) =>
      deleteAccount(context, caller.userId, body),
    ),
    defineRoute(deleteCompanyEndpoint, ({ scope, body }) =>
      deleteCompany(context, scope, body.password),
    ),
    defineRoute(exportDataEndpoint, async ({ caller }) => {
      await consumeRateLimit(context, EXPORTS_BY_USER, caller.userId);
      return {
        ...buildExportFile(context.clock.now()),
        content: createZipStream(generateExportEntries(context, caller.userId)),
      };
    }),
    defineRoute(recordUsageEndpoint, ({ caller, body }) =>
      recordUsage(context, caller.userId, body.eventNames),
    ),
    defineRoute(privacyNoticeEndpoint, () => renderPrivacyNotice(operator)),
    defineRoute(termsEndpoint, () => renderTerms(operator)),
    defineRoute(deletionInstructionsEndpoint, () =>
      renderDeletionInstructions(operator),
    ),
  ];
}
