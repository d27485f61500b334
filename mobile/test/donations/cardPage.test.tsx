import { CARD_RETURN_PATH } from '@hometown-tax/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCardPage } from '@/components/donations/payment/useCardPage';
import { apiUrl } from '@/config/apiOrigin';
import { renderPart } from '../support';

async function openEntryPage() {
  const seen = jest.fn();
  function Host() {
    const cardPage = useCardPage();
    seen(cardPage);
    return cardPage.sheet;
  }
  await renderPart(<Host />);
  let result;
  await act(
    async () => void (result = seen.mock.lastCall[0].open('/payments/pages/card-entry', 'Card entry')),
  );
  return { result };
}

const webView = () => screen.UNSAFE_queryByType('WebView');
const arriveAt = (url: string) => fireEvent(webView(), 'navigationStateChange', { url });

test("the processor's page opens privately over HTTPS, and hands its token back only at our return address", async () => {
  const { result } = await openEntryPage();
  expect(webView().props).toMatchObject({
    incognito: true,
    originWhitelist: ['https://*', 'about:srcdoc'],
    source: { uri: apiUrl('/payments/pages/card-entry') },
  });

  arriveAt(`https://issuer.example${CARD_RETURN_PATH}#token=other`);
  arriveAt(`${apiUrl(CARD_RETURN_PATH)}#token=ours`);
  expect((await result).get('token')).toBe('ours');
  expect(webView()).toBeNull();
});

test('closing the page gives no token', async () => {
  const { result } = await openEntryPage();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await result).toBeNull();
});

test('a page that fails to load can be tried again', async () => {
  const { result } = await openEntryPage();
  fireEvent(webView(), 'error');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  arriveAt(`${apiUrl(CARD_RETURN_PATH)}#token=ours`);
  expect((await result).get('token')).toBe('ours');
});
