export * from './board';
export * from './card';
export * from './card-tender';
export * from './columns';
