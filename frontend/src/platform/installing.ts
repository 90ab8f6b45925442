/** `prompt`: the browser has a dialog for it. `shareMenu`: an iPhone's user must do it by hand. */
export type InstallWay = 'prompt' | 'shareMenu';

// A phone's app is installed already.
export function useInstallWay(): InstallWay | null {
  return null;
}

export async function promptToInstall(): Promise<void> {}
