/** The server that serves the app, except under the development bundler. */
export const DEFAULT_SERVER_URL: string =
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
