import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Card, Sheet, showError } from '../../../components';
import {
  pickPhotos,
  type PhotoSource,
  type PickedPhoto,
} from '../../../platform/photo-picker';

interface SourceSheetProps {
  most: number;
  onPicked: (photos: PickedPhoto[]) => void;
  onClose: () => void;
}

/** It stays open until the photos are shrunk, so that a form cannot be saved without them. */
export function SourceSheet({
  most,
  onPicked,
  onClose,
}: SourceSheetProps): ReactNode {
  const pickFrom = (source: PhotoSource) => (): void =>
    void pickPhotos(source, most)
      .then(onPicked, () =>
        showError(t('That picture could not be opened. Try another.')),
      )
      .finally(onClose);
  return (
    <Sheet title={t('Add a photo')} onClose={onClose}>
      <Card
        icon="camera-outline"
        title={t('Take a photo')}
        onPress={pickFrom('camera')}
      />
      <Card
        icon="image-outline"
        title={t('Choose from the library')}
        onPress={pickFrom('library')}
      />
    </Sheet>
  );
}
