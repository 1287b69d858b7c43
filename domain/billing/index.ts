export * from './api';
export * from './entitlement';
export * from './purchase-rules';
export * from './subscription';
