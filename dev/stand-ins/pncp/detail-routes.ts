import { buildControlNumber } from '@tender-finder/domain/tenders';
import type { FastifyInstance } from 'fastify';
import { PDFDocument } from 'pdf-lib';
import { createRefusal, type Query, slicePage } from './protocol';
import type { TenderStore } from './tender-store';

const TENDER_PATH = '/v1/orgaos/:cnpj/compras/:year/:sequence';
const DEFAULT_PAGE_SIZE = 10;

interface TenderRequest {
  Params: { cnpj: string; year: string; sequence: string; number?: string };
  Querystring: Query;
}

function readPage<Row>(rows: Row[], query: Query): Row[] {
  return slicePage(
    rows,
    Number(query.pagina ?? 1),
    Number(query.tamanhoPagina ?? DEFAULT_PAGE_SIZE),
  );
}

async function renderSampleFile(
  controlNumber: string,
  fileNumber: number,
): Promise<Buffer> {
  const document = await PDFDocument.create();
  const lines = [
    'DOCUMENTO DE EXEMPLO',
    `Arquivo ${fileNumber} da contratação ${controlNumber}.`,
    'Gerado para demonstração, sem valor oficial.',
  ];
  document.addPage().drawText(lines.join('\n'), { x: 60, y: 760, size: 14 });
  return Buffer.from(await document.save());
}

/** `getFileOrigin` returns where the app's users reach this server. */
export function registerDetailRoutes(
  http: FastifyInstance,
  store: TenderStore,
  getFileOrigin: () => string,
): void {
  function requireTender(
    { cnpj, year, sequence }: TenderRequest['Params'],
    deletedStatus = 404,
  ) {
    const tender = store.findTender(
      buildControlNumber({
        cnpj,
        year: Number(year),
        sequence: Number(sequence),
      }),
    );
    if (!tender) throw createRefusal(404, 'Compra não encontrada.');
    if (tender.isDeleted)
      throw createRefusal(deletedStatus, 'Compra excluída.');
    return tender;
  }

  http.get<TenderRequest>(
    `/api/consulta${TENDER_PATH}`,
    ({ params }) => requireTender(params, 410).header,
  );

  http.get(`/api/pncp${TENDER_PATH}`, (_request, reply) =>
    reply.code(301).send({ message: 'Movido para /api/consulta.' }),
  );

  http.get<TenderRequest>(
    `/api/pncp${TENDER_PATH}/itens`,
    ({ params, query }) => readPage(requireTender(params).items, query),
  );

  http.get<TenderRequest>(
    `/api/pncp${TENDER_PATH}/itens/:number/resultados`,
    ({ params }, reply) => {
      const results = requireTender(params).results.filter(
        ({ numeroItem }) => numeroItem === Number(params.number),
      );
      return results.length > 0 ? reply.send(results) : reply.code(204).send();
    },
  );

  http.get<TenderRequest>(
    `/api/pncp${TENDER_PATH}/arquivos`,
    ({ params, query }) => {
      const { cnpj, year, sequence } = params;
      return readPage(requireTender(params).files, query).map((file) => ({
        url: `${getFileOrigin()}/pncp-api/v1/orgaos/${cnpj}/compras/${year}/${sequence}/arquivos/${file.sequencialDocumento}`,
        ...file,
      }));
    },
  );

  http.get<TenderRequest>(
    `/pncp-api${TENDER_PATH}/arquivos/:number`,
    async ({ params }, reply) => {
      const { header, files } = requireTender(params);
      const file = files.find(
        ({ sequencialDocumento }) =>
          sequencialDocumento === Number(params.number),
      );
      if (!file) throw createRefusal(404, 'Arquivo não encontrado.');
      return reply
        .type('application/pdf')
        .send(
          await renderSampleFile(
            header.numeroControlePNCP,
            file.sequencialDocumento,
          ),
        );
    },
  );
}
