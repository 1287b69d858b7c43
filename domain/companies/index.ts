export * from './api';
export * from './cnpj';
export * from './company';
export * from './member';
