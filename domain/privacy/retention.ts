/** The promise made to users. It includes the operator's backups. */
export const MAX_ERASURE_DAYS = 30;
export const USAGE_RETENTION_DAYS = 90;
/** Lei 12.965/2014 (Marco Civil da Internet), art. 15. */
export const ACCESS_RECORD_RETENTION_MONTHS = 6;
