export { cleanSourceText } from './clean-text';
export { parseTenderAttachment, parseTenderItem } from './parse-details';
export { isValueAbsurd, parseTenderHeader } from './parse-header';
export * from './source-fields';
