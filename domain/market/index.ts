export * from './api';
export * from './award';
export * from './buyer';
export * from './competitor';
export * from './coverage';
export * from './reference-comparison';
export * from './reference-price';
