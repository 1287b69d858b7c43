/** The query parameter that names the company in which a link opens. */
export const COMPANY_PARAMETER = 'empresa';

/** `path` is an in-app path, such as `/agenda`, and may have a query. */
export function buildCompanyLink(path: string, companyId: string): string {
  const separator = path.includes('?') ? '&' : '?';
  return `${path}${separator}${COMPANY_PARAMETER}=${companyId}`;
}

export function buildTenderPath(controlNumber: string): string {
  return `/licitacao/${encodeURIComponent(controlNumber)}`;
}
