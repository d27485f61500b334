import { colors } from '@theme/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common';
import { apiUrl } from '@/config/apiOrigin';
import { PictureFill } from './PictureFill';

interface GiftPictureProps {
  path: string | null | undefined;
  /** The square's side. Without it the picture is as wide as its parent. */
  size?: number;
  /** Shows all of a picture that is not square, instead of filling the frame. */
  whole?: boolean;
  /** A smaller copy, shown while the picture loads. */
  preview?: string;
  /** Labels laid over the picture. */
  children?: ReactNode;
}

/** The title beside a picture says what it shows, so the picture itself is not read out. */
export function GiftPicture({ path, size, whole, preview, children }: GiftPictureProps): ReactElement {
  return (
    <View
      className="aspect-square items-center justify-center overflow-hidden rounded-tile"
      style={{ width: size ?? '100%', backgroundColor: colors.field }}
    >
      {path ? (
        <PictureFill
          url={apiUrl(path)}
          previewUrl={preview && apiUrl(preview)}
          fit={whole ? 'contain' : 'cover'}
        />
      ) : (
        <Icon name="gift-outline" size={size ? size / 2.5 : 56} tone="muted" />
      )}
      {children}
    </View>
  );
}
