export { ExportRow } from './export-row';
export { privacyScreens } from './screens';
export { useUsageReporting } from './use-usage-reporting';
