export * from './api';
export * from './item-choice';
export * from './item-match';
export * from './product';
