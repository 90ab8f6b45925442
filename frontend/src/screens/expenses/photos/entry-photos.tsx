import {
  LIMITS,
  mayDeletePhoto,
  t,
  type Entry,
  type Photo,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import {
  dropUnsentPhoto,
  resendPhotos,
  sendPhotos,
  useDeletePhoto,
  usePhotoUri,
  useUnsentPhotos,
} from '../../../api/photos';
import {
  Button,
  confirm,
  Note,
  Row,
  Sheet,
  showToast,
} from '../../../components';
import { messageOf } from '../../../offline/failure';
import { useAuthority } from '../wording';
import { PhotoViewer } from './photo-viewer';
import { CameraButton } from './picked-photos';
import { Thumbnail } from './thumbnail';

function StoredPhoto({
  photo,
  entry,
  number,
}: {
  photo: Photo;
  entry: Entry;
  number: number;
}): ReactNode {
  const { data: uri, isError, refetch } = usePhotoUri(photo.id);
  const mayDelete = mayDeletePhoto(photo, entry, useAuthority());
  const deleting = useDeletePhoto();
  const [isOpen, setOpen] = useState(false);
  const label = t('Photo {number}', { number });

  async function askAndDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('Delete this photo?'),
      confirmLabel: t('Delete'),
      destructive: true,
    });
    if (isSure && (await deleting.attempt(photo.id))) {
      showToast(t('Photo deleted'));
    }
  }

  return (
    <>
      <Thumbnail
        {...{ uri, label }}
        mark={isError ? 'refresh' : undefined}
        onPress={() => (isError ? void refetch() : setOpen(true))}
      />
      {isOpen && uri !== undefined && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <PhotoViewer uri={uri} />
          {mayDelete && (
            <Button
              kind="text"
              destructive
              label={t('Delete photo')}
              loading={deleting.isPending}
              onPress={() => void askAndDelete()}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

export function EntryPhotos({
  entry,
  photos,
}: {
  entry: Entry;
  photos: Photo[];
}): ReactNode {
  const unsent = useUnsentPhotos(entry.id);
  if (photos.length + unsent.length === 0) return null;
  const failed = unsent.find(({ failure }) => failure);
  return (
    <>
      <Row wrap>
        {photos.map((photo, place) => (
          <StoredPhoto
            key={photo.id}
            {...{ photo, entry }}
            number={place + 1}
          />
        ))}
        {unsent.map((photo) =>
          photo.failure ? (
            <Thumbnail
              key={photo.id}
              uri={photo.uri}
              mark="close"
              label={t('Remove the photo')}
              onPress={() => dropUnsentPhoto(photo)}
            />
          ) : (
            <Thumbnail
              key={photo.id}
              uri={photo.uri}
              mark="upload"
              label={t('Sending the photo')}
            />
          ),
        )}
      </Row>
      {failed && (
        <>
          <Note
            isError
            text={t('The photo was not sent. {reason}', {
              reason: messageOf(failed.failure),
            })}
          />
          <Button kind="tonal" label={t('Send again')} onPress={resendPhotos} />
        </>
      )}
    </>
  );
}

export function AddPhotoButton({ entry }: { entry: Entry }): ReactNode {
  const count = (entry.photoCount ?? 0) + useUnsentPhotos(entry.id).length;
  return (
    <CameraButton
      room={LIMITS.photosPerEntry - count}
      onPicked={(photos) => sendPhotos(entry.id, photos)}
    />
  );
}
