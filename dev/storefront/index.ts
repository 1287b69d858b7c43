export { restoreLedger } from './restore-ledger';
export { registerStorefront } from './routes';
