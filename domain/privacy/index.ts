export * from './api';
export * from './company-outcome';
export * from './export-file';
export * from './retention';
export * from './usage-events';
