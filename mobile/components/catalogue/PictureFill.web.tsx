import type { ReactElement } from 'react';
import type { PictureFillProps } from './PictureFill';

/** The browser's own element. expo-image draws again for each picture that loads, which slows a list. */
export function PictureFill({ url, fit, previewUrl }: PictureFillProps): ReactElement {
  return (
    <img
      // A recycled card must not show the last gift while the next one loads.
      key={url}
      src={url}
      alt=""
      decoding="async"
      onLoad={previewUrl ? ({ currentTarget }) => (currentTarget.style.background = '') : undefined}
      onError={previewUrl ? undefined : ({ currentTarget }) => (currentTarget.hidden = true)}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        background: previewUrl && `url("${previewUrl}") center / cover`,
      }}
    />
  );
}
