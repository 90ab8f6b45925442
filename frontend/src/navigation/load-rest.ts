/** Everything but Home, as one file: several would each cost a request and compress worse. */
export const loadRest = (): Promise<typeof import('../screens/rest')> =>
  import('../screens/rest');
