export * from './brasilia-time';
export * from './calendar-date';
export * from './clock';
export * from './format-date';
export * from './month';
export * from './parse-date';
