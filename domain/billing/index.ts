export * from './api';
export * from './entitlement';
export * from './subscription';
