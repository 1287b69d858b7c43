export { FunnelExportButton } from './funnel-export-button';
export { SearchExportButton } from './search-export-button';
export { useSpreadsheetDownload } from './use-spreadsheet-download';
