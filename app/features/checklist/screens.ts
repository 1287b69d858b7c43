import type { ScreenDefinition } from '../../platform/navigation';
import { ChecklistScreen } from './checklist-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Checklist: { controlNumber?: string } | undefined;
  }
}

export const checklistScreens: ScreenDefinition[] = [
  {
    name: 'Checklist',
    path: 'checklist',
    title: 'Checklist de habilitação',
    component: ChecklistScreen,
  },
];
