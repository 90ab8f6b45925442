import { t } from '@flatmate/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, ScrollView } from 'react-native';
import { Touchable } from '../../../components';

const ZOOM = 2.5;

/** As wide as its sheet, and larger on a tap, for the small print. */
export function PhotoViewer({ uri }: { uri: string }): ReactNode {
  const [isZoomed, setZoomed] = useState(false);
  const [room, setRoom] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  return (
    <ScrollView
      horizontal
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <Touchable
        aria-label={isZoomed ? t('Zoom out') : t('Zoom in')}
        onPress={() => setZoomed(!isZoomed)}
      >
        <Image
          source={{ uri }}
          style={{ width: room * (isZoomed ? ZOOM : 1), aspectRatio }}
        />
      </Touchable>
    </ScrollView>
  );
}
