export * from './declaration';
export * from './legal-details';
export * from './page-frame';
export * from './templates';
