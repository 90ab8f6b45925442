// A phone's app is updated by installing it again, and a newer server keeps every older route.

export function keepAppOnDevice(): void {}

export async function catchUpWithServer(
  _serverUrl: string,
  _version: string,
): Promise<void> {}
