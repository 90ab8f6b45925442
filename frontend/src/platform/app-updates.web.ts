import { unsavedForms } from './unsaved-forms';

const RELOADED_FOR = 'reloaded-for-version';
/** Lets a saved form leave the address bar, and its toast be read. */
const AFTER_FORM_MS = 2_000;

// Browsers offer none over plain HTTP.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

/** iOS would not ask before it drops what was typed. */
function reloadAfterForms(): void {
  if (unsavedForms.get() === 0) return location.reload();
  let timer: ReturnType<typeof setTimeout> | undefined;
  unsavedForms.subscribe(() => {
    clearTimeout(timer);
    if (unsavedForms.get() > 0) return;
    timer = setTimeout(() => location.reload(), AFTER_FORM_MS);
  });
}

/** Has the service worker keep the app's files, so that it opens with no network. */
export function keepAppOnDevice(): void {
  if (workers === undefined || __DEV__) return;
  let release = workers.controller;
  // A new worker has deleted this page's files. What is queued was stored before it showed.
  workers.addEventListener('controllerchange', () => {
    if (release !== null) reloadAfterForms();
    release = workers.controller;
  });
  const register = (): void =>
    void workers.register('/app/sw.js').catch(() => undefined);
  if (document.readyState === 'complete') register();
  else window.addEventListener('load', register);
}

/** Replaces a page that is older than the server that served it. */
export async function catchUpWithServer(
  serverUrl: string,
  version: string,
): Promise<void> {
  if (serverUrl !== location.origin) return;
  if (workers?.controller) {
    const registration = await workers.getRegistration();
    await registration?.update().catch(() => undefined);
    // Until that worker takes over, a reload would only bring this release again.
    if (registration?.installing || registration?.waiting) return;
  }
  // Once, in case the server's files are older than the server.
  if (sessionStorage.getItem(RELOADED_FOR) === version) return;
  sessionStorage.setItem(RELOADED_FOR, version);
  reloadAfterForms();
}
