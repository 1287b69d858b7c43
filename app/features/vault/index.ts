export { vaultScreens, vaultTab } from './screens';
