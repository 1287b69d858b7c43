export * from './endpoint';
export * from './parameters';
export * from './problem';
export * from './request-path';
