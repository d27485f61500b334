import { getGift, getHealth, getService, listGifts } from '@hometown-tax/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryOf } from '@/store/catalogue/search';
import { answer, callsTo, drop, renderApp } from '../support';

const gift = {
  id: '00000000-0000-4000-8000-0000000000aa',
  municipality: { code: '012190', name: '紋別市', nameEn: 'Monbetsu', prefecture: '北海道' },
  title: 'ホタテ貝柱 1kg',
  donationAmount: 14_000,
  images: [],
  stock: 3,
  availability: 'available',
  ratingAvg: 4.5,
  reviewCount: 12,
  temperature: 'frozen',
  parcelCount: 1,
  description: 'オホーツク海のホタテです。',
  contents: '1kg',
  shipWindow: '7〜14日で発送',
};

async function openSearch() {
  answer(listGifts, ({ query }) => ({ items: query.q === 'nothing' ? [] : [gift], nextPage: null }));
  await renderApp({ route: 'Search' });
  await screen.findByText(gift.title);
}
const loseServer = () => [listGifts, getHealth, getService].forEach((endpoint) => drop(endpoint));
const keywordsSent = () => callsTo(listGifts).flatMap(({ query }) => query.q ?? []);

test('a card shows the municipality, amount and stars', async () => {
  await openSearch();
  for (const text of ['Monbetsu, Hokkaido', '¥14,000', '4.5 (12)'])
    expect(screen.getByText(text)).toBeTruthy();
});

test('typing searches once, when it pauses', async () => {
  await openSearch();
  for (const typed of ['ほ', 'ほた', 'ほたて']) fireEvent.changeText(screen.getByLabelText('Keyword'), typed);
  await waitFor(() => expect(keywordsSent()).toEqual(['ほたて']));
});

test('with no filter set, clearing drops the keyword', async () => {
  await openSearch();
  fireEvent.changeText(screen.getByLabelText('Keyword'), 'nothing');
  fireEvent.press(await screen.findByText('Clear filters'));
  expect(await screen.findByText(gift.title)).toBeTruthy();
  expect(screen.getByLabelText('Keyword').props.value).toBe('');
});

test('a range typed backwards is explained, and kept', async () => {
  await openSearch();
  fireEvent.press(screen.getByText('Filters'));
  fireEvent.changeText(screen.getByLabelText('From (yen)'), '20000');
  fireEvent.changeText(screen.getByLabelText('Up to (yen)'), '100');
  fireEvent.press(screen.getByText('Show gifts'));
  expect(await screen.findByText('The highest amount cannot be below the lowest.')).toBeTruthy();
  expect(screen.getByLabelText('From (yen)').props.value).toBe('20000');
});

test('a search that cannot reach the server shows the saved ranking', async () => {
  await openSearch();
  loseServer();
  fireEvent.changeText(screen.getByLabelText('Keyword'), 'かに');
  expect(await screen.findByText(/Here is the saved ranking/)).toBeTruthy();
  expect(screen.getByText(gift.title)).toBeTruthy();
});

test.each([
  [{}, 50_000, { maxAmount: 50_000 }],
  [{ maxAmount: 10_000 }, 50_000, { maxAmount: 10_000 }],
  [{ minAmount: 60_000 }, 50_000, null],
  [{}, -2000, null],
  [{}, null, {}],
])('"within my balance" turns %o and a balance of %p into %o', (filters, balance, expected) => {
  const query = queryOf({ keyword: ' ', sort: 'ranking', withinBalance: true, ...filters }, balance);
  expect(query).toEqual(expected && { sort: 'ranking', ...expected });
});

test.each([
  [{}, 'Only 3 left', 'Donate', false],
  [{ stock: 0, availability: 'sold_out' }, 'Quantity', 'Sold out', true],
  [{ availability: 'closed' }, 'Quantity', 'No longer offered', true],
])('the detail of a gift with %o', async (state, shown, button, disabled) => {
  answer(getGift, { ...gift, ...state });
  await renderApp({ route: 'GiftDetail', params: { giftId: gift.id } });
  await screen.findByText(shown);
  expect(screen.getByRole('button', { name: button, disabled })).toBeTruthy();
});

test('offline with nothing saved, Search says so and does not keep asking', async () => {
  loseServer();
  await renderApp({ route: 'Search' });
  await screen.findByRole('button', { name: 'Retry' });
  const asked = callsTo(listGifts).length;
  const probes = callsTo(getHealth).length;
  await waitFor(() => expect(callsTo(getHealth).length).toBeGreaterThan(probes));
  expect(callsTo(listGifts)).toHaveLength(asked);
});
