import type { ReactElement } from 'react';
import type { CardPageProps } from './cardPageProps';

export function CardPageView({ url, title, onArrive }: CardPageProps): ReactElement {
  return (
    <iframe
      src={url}
      title={title}
      style={{ flex: 1, border: 0 }}
      onLoad={({ currentTarget }) => {
        // Null while the frame is on the processor's or the card issuer's own origin.
        const page = currentTarget.contentDocument;
        if (page) onArrive(page.URL);
      }}
    />
  );
}
