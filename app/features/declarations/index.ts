export { PrintActions } from './print-actions';
export { declarationScreens } from './screens';
