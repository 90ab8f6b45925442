/** A phone cannot ask before the app is closed. */
export function useUnloadGuard(_isGuarded: boolean): void {}
