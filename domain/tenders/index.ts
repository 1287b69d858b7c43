export * from './api';
export * from './control-number';
export * from './modalities';
export * from './tender';
