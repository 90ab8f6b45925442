/** Empty when the build names no server: the sign-in screen then asks for one. */
export const DEFAULT_SERVER_URL: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? '';
