export * from './cnpj';
export * from './company';
