export * from './api';
export * from './entity';
export * from './last-write-wins';
export * from './mutation';
