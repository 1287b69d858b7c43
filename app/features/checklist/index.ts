export { describeChecklist, describeRow } from './describe-checklist';
export { checklistScreens } from './screens';
export { useChecklist } from './use-checklist';
