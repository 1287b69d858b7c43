import type { ScreenDefinition } from '../../platform/navigation';
import { CalculatorScreen } from './calculator-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Calculator: { controlNumber?: string; itemNumber?: string } | undefined;
  }
}

export const calculatorScreens: ScreenDefinition[] = [
  {
    name: 'Calculator',
    path: 'calculadora',
    title: 'Calculadora',
    component: CalculatorScreen,
  },
];
