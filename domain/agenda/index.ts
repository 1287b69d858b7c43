export * from './calendar-file';
export * from './challenge-dates';
export * from './deadlines';
export * from './entries';
export * from './reminder';
