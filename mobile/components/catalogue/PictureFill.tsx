import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureFillProps {
  url: string;
  fit: 'cover' | 'contain';
  /** A smaller copy, shown while the picture loads. */
  previewUrl?: string;
}

/** A picture that fills its parent, and is not read out. */
export function PictureFill({ url, fit, previewUrl }: PictureFillProps): ReactElement {
  return (
    <Image
      source={url}
      placeholder={previewUrl && { uri: previewUrl }}
      placeholderContentFit="cover"
      recyclingKey={url}
      accessibilityLabel=""
      contentFit={fit}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
    />
  );
}
