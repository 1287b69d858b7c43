export { calculatorScreens } from './screens';
