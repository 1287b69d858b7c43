/** Records under PNCP's own field names, as the source stand-in serves them. */
type SourceRecord = Record<string, unknown>;

/** Timestamps are Brasília time without an offset: `YYYY-MM-DDTHH:mm:ss`. */
export interface TenderRecord extends SourceRecord {
  numeroControlePNCP: string;
  objetoCompra?: string;
  modalidadeId?: number;
  situacaoCompraId?: number;
  valorTotalEstimado?: number | null;
  dataPublicacaoPncp?: string;
  dataEncerramentoProposta?: string | null;
  dataAtualizacaoGlobal?: string;
  orgaoEntidade?: { cnpj?: string; razaoSocial?: string };
  unidadeOrgao?: {
    nomeUnidade?: string;
    ufSigla?: string;
    municipioNome?: string;
    codigoIbge?: string;
  };
}

export interface ItemRecord extends SourceRecord {
  numeroItem: number;
  descricao?: string;
  quantidade?: number;
  unidadeMedida?: string;
  valorUnitarioEstimado?: number;
  catalogoCodigoItem?: string | null;
}

export interface FileRecord extends SourceRecord {
  sequencialDocumento: number;
  titulo?: string;
  tipoDocumentoNome?: string;
  /** When absent, the stand-in links to a PDF that it serves itself. */
  url?: string;
}

export interface ResultRecord extends SourceRecord {
  numeroItem: number;
  sequencialResultado?: number;
  niFornecedor?: string;
  nomeRazaoSocialFornecedor?: string;
  quantidadeHomologada?: number;
  valorUnitarioHomologado?: number;
  valorTotalHomologado?: number;
  dataResultado?: string;
}

/** A row of a Compras.gov.br price file, under its column names. */
export interface PriceRecord extends SourceRecord {
  data_resultado: string;
}

export interface SourceTender {
  header: TenderRecord;
  items: ItemRecord[];
  files: FileRecord[];
  results: ResultRecord[];
}

/** Tells whether the tender accepts proposals at `now`, a Brasília timestamp. */
export function isRecordOpen(header: TenderRecord, now: string): boolean {
  return (
    (header.situacaoCompraId ?? 1) === 1 &&
    (header.dataEncerramentoProposta ?? '') > now
  );
}

/** Tells whether PNCP's lists hold the tender at `now`, a Brasília timestamp. */
export function isRecordListed(header: TenderRecord, now: string): boolean {
  const { objetoCompra, dataPublicacaoPncp } = header;
  return Boolean(
    objetoCompra && dataPublicacaoPncp && dataPublicacaoPncp <= now,
  );
}
