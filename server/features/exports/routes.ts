import {
  exportFunnelEndpoint,
  exportSearchEndpoint,
} from '@tender-finder/domain/exports';
import { XLSX_CONTENT_TYPE } from '@tender-finder/domain/text';
import { HOUR_MS } from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { exportFunnel } from './export-funnel';
import { exportSearch } from './export-search';

const SPREADSHEETS_BY_USER: RateLimit = {
  name: 'spreadsheets_by_user',
  maxCount: 120,
  windowMs: HOUR_MS,
};

export function createExportRoutes(context: Context): Route[] {
  return [
    defineRoute(exportSearchEndpoint, async ({ caller, scope, query }) => {
      await consumeRateLimit(context, SPREADSHEETS_BY_USER, caller.userId);
      return {
        content: await exportSearch(context, { caller, scope }, query),
        contentType: XLSX_CONTENT_TYPE,
        fileName: 'Licitações.xlsx',
      };
    }),
    defineRoute(exportFunnelEndpoint, async ({ caller, scope }) => {
      await consumeRateLimit(context, SPREADSHEETS_BY_USER, caller.userId);
      return {
        content: await exportFunnel(context, scope.companyId),
        contentType: XLSX_CONTENT_TYPE,
        fileName: 'Funil.xlsx',
      };
    }),
  ];
}
