export * from './api';
export * from './item-choice';
export * from './item-match';
export * from './plan-import';
export * from './product';
export * from './search-products';
