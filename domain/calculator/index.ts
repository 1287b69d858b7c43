export * from './bid-price';
export * from './calculator-input';
export * from './estimate-comparison';
export * from './pricing-rates';
export * from './simples-nacional';
