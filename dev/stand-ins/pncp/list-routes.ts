import { findModalityName } from '@tender-finder/domain/tenders';
import {
  type CalendarDate,
  calendarDateSchema,
  type Clock,
  countDaysBetween,
  toBrasiliaDateTime,
} from '@tender-finder/domain/time';
import type { FastifyInstance } from 'fastify';
import type { TenderRecord } from '../../source-records';
import {
  createRefusal,
  type Query,
  requireParameter,
  slicePage,
} from './protocol';
import { getUpdateTimestamp, type TenderStore } from './tender-store';

/** Inclusive Brasília timestamps. */
type TimeWindow = [start: string, end: string];

function readDate(query: Query, name: string): CalendarDate {
  const match = /^(\d{4})(\d\d)(\d\d)$/.exec(requireParameter(query, name));
  const { data: date } = calendarDateSchema.safeParse(
    match?.slice(1).join('-'),
  );
  if (!date)
    throw createRefusal(
      422,
      `${name} inválida, deve estar no formato yyyyMMdd.`,
    );
  return date;
}

function readFeedWindow(query: Query): TimeWindow {
  requireParameter(query, 'codigoModalidadeContratacao');
  const startDate = readDate(query, 'dataInicial');
  const endDate = readDate(query, 'dataFinal');
  const dayCount = countDaysBetween(startDate, endDate);
  if (dayCount < 0 || dayCount > 365)
    throw createRefusal(422, 'Período inválido: no máximo 365 dias.');
  return [`${startDate}T00:00:00`, `${endDate}T23:59:59`];
}

function readOpenWindow(query: Query, now: Date): TimeWindow {
  const start = toBrasiliaDateTime(now);
  const end = `${readDate(query, 'dataFinal')}T23:59:59`;
  if (end < start)
    throw createRefusal(422, 'dataFinal não pode estar no passado.');
  return [start, end];
}

function readHeaderFilter({ codigoModalidadeContratacao, uf, cnpj }: Query) {
  const modalityCode =
    codigoModalidadeContratacao === undefined
      ? undefined
      : Number(codigoModalidadeContratacao);
  if (modalityCode !== undefined && !findModalityName(modalityCode))
    throw createRefusal(422, 'Modalidade inválida.');
  return (header: TenderRecord): boolean =>
    (modalityCode === undefined || header.modalidadeId === modalityCode) &&
    (uf === undefined || header.unidadeOrgao?.ufSigla === uf) &&
    (cnpj === undefined || header.orgaoEntidade?.cnpj === cnpj);
}

function buildPage(query: Query, headers: TenderRecord[]) {
  const page = Number(requireParameter(query, 'pagina'));
  const pageSize = Number(query.tamanhoPagina ?? 10);
  if (pageSize < 10 || pageSize > 50)
    throw createRefusal(400, 'Tamanho de página inválido');
  const pageCount = Math.ceil(headers.length / pageSize);
  const data = slicePage(headers, page, pageSize);
  return {
    data,
    totalRegistros: headers.length,
    totalPaginas: pageCount,
    numeroPagina: page,
    paginasRestantes: pageCount - page,
    empty: data.length === 0,
  };
}

export function registerListRoutes(
  http: FastifyInstance,
  store: TenderStore,
  clock: Clock,
): void {
  function registerList(
    name: string,
    readWindow: (query: Query, now: Date) => TimeWindow,
    getTimestamp: (header: TenderRecord) => string | null | undefined,
  ): void {
    http.get<{ Querystring: Query }>(
      `/api/consulta/v1/contratacoes/${name}`,
      ({ query }, reply) => {
        const [start, end] = readWindow(query, clock.now());
        const headers = store
          .listHeaders()
          .filter(readHeaderFilter(query))
          .map((header) => ({ header, timestamp: getTimestamp(header) ?? '' }))
          .filter(({ timestamp }) => timestamp >= start && timestamp <= end)
          .sort((left, right) => left.timestamp.localeCompare(right.timestamp))
          .map(({ header }) => header);
        const page = buildPage(query, headers);
        return page.empty ? reply.code(204).send() : reply.send(page);
      },
    );
  }

  registerList(
    'publicacao',
    readFeedWindow,
    (header) => header.dataPublicacaoPncp,
  );
  registerList('atualizacao', readFeedWindow, getUpdateTimestamp);
  registerList(
    'proposta',
    readOpenWindow,
    (header) => header.dataEncerramentoProposta,
  );
}
