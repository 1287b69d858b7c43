import type { Uf } from '../places';
import type { DocumentType } from './document-types';

/** Where the company is registered. */
interface Location {
  uf?: Uf;
  city?: string;
  ibgeCityCode?: string;
}

export interface IssuerLink {
  label: string;
  url: string;
}

const NATIONAL_ISSUERS: Partial<
  Record<DocumentType, { name: string; url?: string }>
> = {
  federal_cnd: {
    name: 'Receita Federal e PGFN',
    url: 'https://servicos.receitafederal.gov.br/servico/certidoes/',
  },
  fgts_crf: {
    name: 'Caixa',
    url: 'https://consulta-crf.caixa.gov.br/consultacrf/pages/consultaEmpregador.jsf',
  },
  cndt: { name: 'TST', url: 'https://cndt-certidao.tst.jus.br/' },
  cnpj_card: {
    name: 'Receita Federal',
    url: 'https://solucoes.receita.fazenda.gov.br/servicos/cnpjreva/cnpjreva_solicitacao.asp',
  },
  ccmei: {
    name: 'Portal do Empreendedor',
    url: 'https://www.gov.br/empresas-e-negocios/pt-br/empreendedor',
  },
  articles: { name: 'Junta Comercial' },
};

/** Keyed by UF or by IBGE city code. */
const LOCAL_LINKS: Record<
  string,
  Partial<Record<DocumentType, IssuerLink[]>>
> = {
  SP: {
    state_cnd: [
      {
        label: 'Emitir na SEFAZ/SP',
        url: 'https://www10.fazenda.sp.gov.br/CertidaoNegativaDeb/Pages/EmissaoCertidaoNegativa.aspx',
      },
      {
        label: 'Emitir na PGE/SP (dívida ativa)',
        url: 'https://www.dividaativa.pge.sp.gov.br/sc/pages/crda/emitirCrda.jsf',
      },
    ],
    bankruptcy: [
      { label: 'Emitir no TJSP', url: 'https://www.tjsp.jus.br/Certidoes' },
    ],
  },
  3550308: {
    municipal_cnd: [
      {
        label: 'Emitir na Prefeitura de São Paulo',
        url: 'https://prefeitura.sp.gov.br/web/fazenda/w/servicos/certidoes/2394',
      },
    ],
  },
};

const SEARCH_TERMS: Partial<Record<DocumentType, string>> = {
  state_cnd: 'emitir certidão negativa de débitos site:gov.br',
  municipal_cnd: 'emitir certidão negativa de débitos site:gov.br',
  bankruptcy: 'emitir certidão de falência site:jus.br',
};

export function getDefaultIssuer(
  type: DocumentType,
  { uf, city }: Location,
): string | undefined {
  if (type === 'state_cnd') return uf && `SEFAZ/${uf}`;
  if (type === 'municipal_cnd') return city && `Prefeitura de ${city}`;
  if (type === 'bankruptcy') return uf && (uf === 'DF' ? 'TJDFT' : `TJ${uf}`);
  return NATIONAL_ISSUERS[type]?.name;
}

/** Where to get a new copy. An unlisted state or town gets a search of official sites. */
export function listIssuerLinks(
  type: DocumentType,
  location: Required<Location>,
): IssuerLink[] {
  const nationalUrl = NATIONAL_ISSUERS[type]?.url;
  if (nationalUrl)
    return [{ label: 'Emitir no site oficial', url: nationalUrl }];

  const localLinks =
    LOCAL_LINKS[location.uf]?.[type] ??
    LOCAL_LINKS[location.ibgeCityCode]?.[type];
  if (localLinks) return localLinks;

  const searchTerms = SEARCH_TERMS[type];
  if (!searchTerms) return [];
  const query = [
    getDefaultIssuer(type, location),
    location.uf,
    searchTerms,
  ].join(' ');
  return [
    {
      label: 'Procurar o site do emissor',
      url: `https://www.google.com/search?q=${encodeURIComponent(query)}`,
    },
  ];
}
