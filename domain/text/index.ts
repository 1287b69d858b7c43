export * from './file-name';
export * from './fold-text';
export * from './format-text';
export * from './text-schema';
export * from './product-name';
