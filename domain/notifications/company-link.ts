const COMPANY_PARAMETER = 'empresa=';

/** Adds the company in which the app opens `path`, such as `/agenda`. */
export function buildCompanyLink(path: string, companyId: string): string {
  const separator = path.includes('?') ? '&' : '?';
  return `${path}${separator}${COMPANY_PARAMETER}${companyId}`;
}

/** The inverse of `buildCompanyLink`. `link` may also be a whole URL. */
export function parseCompanyLink(link: string): {
  path: string;
  companyId: string | undefined;
} {
  const queryIndex = link.indexOf('?');
  if (queryIndex === -1) return { path: link, companyId: undefined };
  const parameters = link.slice(queryIndex + 1).split('&');
  const isCompany = (text: string): boolean =>
    text.startsWith(COMPANY_PARAMETER);
  const query = parameters.filter((text) => !isCompany(text)).join('&');
  return {
    path: link.slice(0, queryIndex) + (query && `?${query}`),
    companyId: parameters.find(isCompany)?.slice(COMPANY_PARAMETER.length),
  };
}
