export { findTab } from './screens';
