export * from './change';
export * from './describe-change';
