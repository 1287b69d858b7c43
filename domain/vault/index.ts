export * from './api';
export * from './checklist';
export * from './checklist-items';
export * from './checklist-switch';
export * from './document';
export * from './document-file';
export * from './document-status';
export * from './document-types';
