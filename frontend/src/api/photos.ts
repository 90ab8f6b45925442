import { t } from '@flatmate/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { showError, showToast } from '../feedback/toast';
import { messageOf } from '../offline/failure';
import { createStore } from '../offline/store';
import { isRefusal } from '../offline/transport';
import { useStore } from '../offline/use-store';
import type { PickedPhoto } from '../platform/photo-picker';
import { openFlat } from '../session/open-flat';
import { queryClient } from '../session/query-client';
import { request } from '../session/request';
import { useWrite, type Write } from './write';

export interface UnsentPhoto extends PickedPhoto {
  entryId: string;
  /** Of the last try. Without one, it is on its way. */
  failure?: unknown;
}

const SLOW_TIMEOUT_MS = 90_000;

const unsent = createStore<UnsentPhoto[]>([]);
openFlat.subscribe(() => unsent.set([]));

export function dropUnsentPhoto({ id }: UnsentPhoto): void {
  unsent.set(unsent.get().filter((photo) => photo.id !== id));
}

function keep(photo: UnsentPhoto): void {
  dropUnsentPhoto(photo);
  unsent.set([...unsent.get(), photo]);
}

/** Outlasts the screen that began it. A photo that fails stays on its entry's Details, to be tried again. */
async function sendPhoto(photo: UnsentPhoto): Promise<void> {
  keep({ ...photo, failure: undefined });
  try {
    const { id } = await request<{ id: string }>({
      method: 'POST',
      path: `/ledger/entries/${photo.entryId}/photos`,
      body: photo.jpeg,
      contentType: 'image/jpeg',
      idempotencyKey: photo.id,
      timeoutMs: SLOW_TIMEOUT_MS,
    });
    queryClient.setQueryData(['photo', id], photo.uri);
    await queryClient.invalidateQueries({ queryKey: ['ledger', 'entry'] });
    await openFlat.get()?.client.syncer.sync();
    dropUnsentPhoto(photo);
  } catch (failure) {
    keep({ ...photo, failure });
    if (isRefusal(failure)) return showError(messageOf(failure));
    showToast(t('The entry is saved, but its photo was not sent.'), {
      label: t('Try again'),
      onPress: resendPhotos,
    });
  }
}

export function sendPhotos(entryId: string, photos: PickedPhoto[]): void {
  for (const photo of photos) void sendPhoto({ ...photo, entryId });
}

export function resendPhotos(): void {
  for (const photo of unsent.get()) if (photo.failure) void sendPhoto(photo);
}

export function useUnsentPhotos(entryId: string): UnsentPhoto[] {
  return useStore(unsent).filter((photo) => photo.entryId === entryId);
}

function dataUriOf(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Not its address, since an image cannot send the session. It is kept in memory only. */
export function usePhotoUri(id: string): UseQueryResult<string> {
  return useQuery({
    queryKey: ['photo', id],
    queryFn: () =>
      request<Blob>({
        path: `/photos/${id}`,
        responseType: 'blob',
        timeoutMs: SLOW_TIMEOUT_MS,
      }).then(dataUriOf),
    staleTime: Infinity,
  });
}

export function useDeletePhoto(): Write<string, void> {
  return useWrite((id) => ({ method: 'DELETE', path: `/photos/${id}` }));
}
