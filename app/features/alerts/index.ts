export { AlertBell } from './alert-bell';
export { alertScreens } from './screens';
export { SearchAlertButton } from './search-alert-button';
