export { declarationScreens } from './screens';
