/** The name that users see. */
export const PRODUCT_NAME = 'Edital à Vista';
