/** The API's origin, inlined at build time. The web app defaults to its own. */
export const configuredApiUrl: string | undefined =
  process.env.EXPO_PUBLIC_API_URL;
