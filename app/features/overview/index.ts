export { overviewScreens } from './screens';
