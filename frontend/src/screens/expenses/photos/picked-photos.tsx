import { t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { IconButton, Row } from '../../../components';
import type { PickedPhoto } from '../../../platform/photo-picker';
import { SourceSheet } from './source-sheet';
import { Thumbnail } from './thumbnail';

interface CameraButtonProps {
  /** How many more photos the entry can take. */
  room: number;
  onPicked: (photos: PickedPhoto[]) => void;
}

export function CameraButton({ room, onPicked }: CameraButtonProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="camera-plus-outline"
        tone="accentText"
        label={t('Add a photo')}
        disabled={room <= 0}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {isOpen && (
        <SourceSheet
          most={room}
          onPicked={onPicked}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface PickedPhotosProps {
  photos: PickedPhoto[];
  onChange: (photos: PickedPhoto[]) => void;
}

/** A form's photos, which are sent once its entry is saved. */
export function PickedPhotos({
  photos,
  onChange,
}: PickedPhotosProps): ReactNode {
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map(({ id, uri }) => (
        <Thumbnail
          key={id}
          uri={uri}
          mark="close"
          label={t('Remove the photo')}
          onPress={() => onChange(photos.filter((photo) => photo.id !== id))}
        />
      ))}
    </Row>
  );
}
