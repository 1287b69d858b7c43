export * from './html';
export * from './printable-document';
