import { splitControlNumber } from '@tender-finder/domain/tenders';
import {
  type CalendarDate,
  calendarDateSchema,
  countDaysBetween,
} from '@tender-finder/domain/time';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import {
  createPncpService,
  type PncpCall,
  PncpError,
  type PncpOptions,
} from './pncp-service';

/** The largest size that the lists accept, although the manual promises 500. */
export const LIST_PAGE_SIZE = 50;
// PNCP states no maximum, and a silent cap would look like the last page. The
// longest page known to have been served has 223 items.
const DETAIL_PAGE_SIZE = 200;
const MAX_DETAIL_PAGES = 100;
const MAX_WINDOW_DAYS = 365;
// The route lists what closes up to this day, and buyers type years such as 3202.
const LAST_CLOSING_DAY = '99991231';
const FEED_PATHS = { published: 'publicacao', updated: 'atualizacao' };

export type TenderListQuery =
  | { route: 'open' }
  | {
      route: 'published' | 'updated';
      modalityCode: number;
      startDate: CalendarDate;
      endDate: CalendarDate;
    };

export interface TenderPage {
  records: unknown[];
  /** Of the whole list. Both counts are 0 when the reply is empty. */
  recordCount: number;
  pageCount: number;
}

/**
 * Returns records unparsed, so that one unreadable record cannot fail a page.
 * Every method throws a `PncpError` once its retries are spent.
 */
export interface PncpClient {
  isOfficial: boolean;
  fetchTenderPage(
    query: TenderListQuery & { page: number },
    call: PncpCall,
  ): Promise<TenderPage>;
  /** Null when the source has deleted the tender. */
  fetchTender(controlNumber: string, call: PncpCall): Promise<object | null>;
  /** Null on 404, which may mean no items, a deleted tender or a passing fault. */
  fetchItems(controlNumber: string, call: PncpCall): Promise<unknown[] | null>;
  /** Null on 404, as for items. */
  fetchFiles(controlNumber: string, call: PncpCall): Promise<unknown[] | null>;
  fetchItemResults(
    controlNumber: string,
    itemNumber: number,
    call: PncpCall,
  ): Promise<unknown[]>;
}

const tenderPageSchema = z
  .object({
    data: z.array(z.unknown()),
    totalRegistros: z.int(),
    totalPaginas: z.int(),
  })
  .nullable()
  .transform((page) => ({
    records: page?.data ?? [],
    recordCount: page?.totalRegistros ?? 0,
    pageCount: page?.totalPaginas ?? 0,
  }));

const recordListSchema = z
  .array(z.unknown())
  .nullable()
  .transform((records) => records ?? []);

function formatSourceDate(date: CalendarDate): string {
  return calendarDateSchema.parse(date).replaceAll('-', '');
}

function buildListPath(query: TenderListQuery): string {
  if (query.route === 'open')
    return `/contratacoes/proposta?dataFinal=${LAST_CLOSING_DAY}`;
  const { route, modalityCode, startDate, endDate } = query;
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount < 1 || dayCount > MAX_WINDOW_DAYS) {
    throw new RangeError(
      `startDate ${startDate} to endDate ${endDate} must span 1 to ${MAX_WINDOW_DAYS} days`,
    );
  }
  const parameters = new URLSearchParams({
    dataInicial: formatSourceDate(startDate),
    dataFinal: formatSourceDate(endDate),
    codigoModalidadeContratacao: String(modalityCode),
  });
  return `/contratacoes/${FEED_PATHS[route]}?${parameters.toString()}`;
}

function buildTenderPath(controlNumber: string): string {
  const { cnpj, year, sequence } = splitControlNumber(controlNumber);
  return `/orgaos/${cnpj}/compras/${year}/${sequence}`;
}

async function catchStatus<Body>(
  status: number,
  request: Promise<Body>,
): Promise<Body | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof PncpError && error.status === status) return null;
    throw error;
  }
}

export function createPncpClient(
  context: Pick<Context, 'db' | 'log'>,
  options: PncpOptions,
): PncpClient {
  const requestList = createPncpService(context, options, 'consulta');
  const requestDetail = createPncpService(context, options, 'pncp');

  /** These routes send 10 records by default and never say that more exist. */
  async function fetchAllPages(
    path: string,
    call: PncpCall,
  ): Promise<unknown[]> {
    const records: unknown[] = [];
    for (let page = 1; page <= MAX_DETAIL_PAGES; page++) {
      const pageRecords = await requestDetail(
        `${path}?pagina=${page}&tamanhoPagina=${DETAIL_PAGE_SIZE}`,
        recordListSchema,
        call,
      );
      records.push(...pageRecords);
      if (pageRecords.length !== DETAIL_PAGE_SIZE) return records;
    }
    throw new PncpError(`GET ${path} has over ${MAX_DETAIL_PAGES} pages`);
  }

  return {
    isOfficial: new URL(options.url).hostname === 'pncp.gov.br',
    fetchTenderPage: async (query, call) =>
      requestList(
        `${buildListPath(query)}&pagina=${query.page}&tamanhoPagina=${LIST_PAGE_SIZE}`,
        tenderPageSchema,
        call,
      ),
    fetchTender: (controlNumber, call) =>
      catchStatus(
        410,
        requestList(buildTenderPath(controlNumber), z.looseObject({}), call),
      ),
    fetchItems: (controlNumber, call) =>
      catchStatus(
        404,
        fetchAllPages(`${buildTenderPath(controlNumber)}/itens`, call),
      ),
    fetchFiles: (controlNumber, call) =>
      catchStatus(
        404,
        fetchAllPages(`${buildTenderPath(controlNumber)}/arquivos`, call),
      ),
    async fetchItemResults(controlNumber, itemNumber, call) {
      // This route ignores paging: every page would repeat the first.
      const path = `${buildTenderPath(controlNumber)}/itens/${itemNumber}/resultados`;
      return (
        (await catchStatus(404, requestDetail(path, recordListSchema, call))) ??
        []
      );
    },
  };
}
