import { CARD_RETURN_PATH } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/common';
import { apiUrl } from '@/config/apiOrigin';
import { CardPageView } from './CardPageView';

/** What the page handed back, or null if the donor closed it. */
type PageResult = URLSearchParams | null;

interface CardPage {
  open: (url: string, title: string) => Promise<PageResult>;
  sheet: ReactElement | null;
}

/** Shows one of the card processor's pages until it goes to the return address. */
export function useCardPage(): CardPage {
  const [shown, setShown] = useState<{ url: string; title: string; resolve: (result: PageResult) => void }>();

  function close(result: PageResult): void {
    shown?.resolve(result);
    setShown(undefined);
  }

  function closeAtReturn(url: string): void {
    const [address = '', fragment] = url.split('#');
    if (address.split('?')[0] === apiUrl(CARD_RETURN_PATH)) close(new URLSearchParams(fragment));
  }

  return {
    open: (url, title) =>
      new Promise((resolve) => setShown({ url: url.startsWith('/') ? apiUrl(url) : url, title, resolve })),
    sheet: shown ? (
      <Sheet visible tall scroll={false} title={shown.title} onClose={() => close(null)}>
        <CardPageView url={shown.url} title={shown.title} onArrive={closeAtReturn} />
      </Sheet>
    ) : null,
  };
}
