export * from './decimal';
export * from './describe-difference';
export * from './format-number';
export * from './parse-decimal';
export * from './value-range';
