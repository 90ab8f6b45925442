import { LIMITS, t } from '@flatmate/core';
import type { Upload } from '../../api/imports';
import { hideToast, showError } from '../../components';
import { createStore } from '../../offline/store';
import { pickFile } from '../../platform/file-picker';
import { newId } from '../../platform/new-id';

/** Not a route param, because those go into the web build's URL. */
export const chosenFile = createStore<Upload | null>(null);

/** True when `chosenFile` holds a new file. */
export async function chooseFile(): Promise<boolean> {
  try {
    const picked = await pickFile();
    if (!picked) return false;
    hideToast();
    if ((picked.size ?? 0) > LIMITS.importBytes) {
      showError(
        t('A file can be at most {megabytes} MB', {
          megabytes: LIMITS.importBytes / 1e6,
        }),
      );
      return false;
    }
    chosenFile.set({
      id: newId(),
      name: picked.name,
      bytes: await picked.read(),
    });
    return true;
  } catch {
    showError(
      t('That file could not be opened. Save it on this device and try again.'),
    );
    return false;
  }
}
