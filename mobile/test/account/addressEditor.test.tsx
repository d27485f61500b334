import { createAddress, lookUpPostalCode } from '@hometown-tax/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answer, callsTo, refuse, renderApp } from '../support';

const field = (label: string) => screen.getByLabelText(label);
const type = (label: string, text: string) => fireEvent.changeText(field(label), text);
const STREET = 'Town and street number';

const places = {
  '1000005': [{ prefecture: '東京都', city: '千代田区', town: '丸の内' }],
  '0600001': [{ prefecture: '北海道', city: '札幌市中央区', town: '北一条西' }],
  '0040000': [
    { prefecture: '北海道', city: '札幌市厚別区', town: '青葉町' },
    { prefecture: '北海道', city: '札幌市清田区', town: '里塚' },
  ],
};

beforeEach(async () => {
  answer(lookUpPostalCode, ({ body }) => ({ items: places[body.postalCode] ?? [], nextPage: null }));
  await renderApp({ route: 'AddressEditor', signedIn: true });
});

test('a corrected postal code replaces what the first one filled in', async () => {
  type('Postal code', '100-0005');
  await waitFor(() => expect(field(STREET)).toHaveDisplayValue('丸の内'));
  type('Postal code', '０６００００１');
  await waitFor(() => expect(field(STREET)).toHaveDisplayValue('北一条西'));
  expect(field('City')).toHaveDisplayValue('札幌市中央区');
});

test('a street that the donor typed is kept, and the town is only offered', async () => {
  type(STREET, '大手町1-1');
  type('Postal code', '1000005');
  await screen.findByRole('button', { name: '千代田区丸の内' });
  expect(field(STREET)).toHaveDisplayValue('大手町1-1');
});

test('a code shared by two cities fills in neither until one is picked', async () => {
  type('Postal code', '0040000');
  const second = await screen.findByRole('button', { name: '札幌市清田区里塚' });
  expect(field('City')).toHaveDisplayValue('');
  fireEvent.press(second);
  expect(field('City')).toHaveDisplayValue('札幌市清田区');
});

test('an unknown code says so, and a refused save keeps what was typed', async () => {
  refuse(createAddress, 409, { code: 'too_many_addresses', message: 'Too many addresses.' });
  type('Postal code', '1000005');
  await waitFor(() => expect(field('City')).toHaveDisplayValue('千代田区'));
  type('Postal code', '1009999');
  await screen.findByText(/We could not fill in the address/);
  type('Recipient name', '山田 花子');
  type('Phone number', '03-1234-5678');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(await screen.findByRole('button', { name: 'It has none' }));

  await screen.findByText('Too many addresses.');
  expect(callsTo(createAddress)[0].body).toMatchObject({ postalCode: '1009999', phone: '0312345678' });
  expect(field('Recipient name')).toHaveDisplayValue('山田 花子');
});
