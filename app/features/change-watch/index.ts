export { CHANGE_ICONS } from './change-details';
export { ChangeHistorySection } from './change-history-section';
export { ChangeList } from './change-list';
