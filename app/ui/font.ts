/** Embedded in the phone apps by the expo-font config plugin. */
export const FONT_FAMILY = 'Inter';
