import {
  exportFunnelEndpoint,
  exportSearchEndpoint,
} from '@tender-finder/domain/exports';
import { XLSX_CONTENT_TYPE } from '@tender-finder/domain/text';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { exportFunnel } from './export-funnel';
import { exportSearch } from './export-search';

export function createExportRoutes(context: Context): Route[] {
  return [
    defineRoute(exportSearchEndpoint, async ({ caller, scope, query }) => ({
      content: await exportSearch(context, { caller, scope }, query),
      contentType: XLSX_CONTENT_TYPE,
      fileName: 'Licitações.xlsx',
    })),
    defineRoute(exportFunnelEndpoint, async ({ scope }) => ({
      content: await exportFunnel(context, scope.companyId),
      contentType: XLSX_CONTENT_TYPE,
      fileName: 'Funil.xlsx',
    })),
  ];
}
