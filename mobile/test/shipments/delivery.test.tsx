import { confirmParcelReceived, getDeliveryOutlook } from '@hometown-tax/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DeliveryOutlook } from '@/components/shipments/DeliveryOutlook';
import { DeliverySection } from '@/components/shipments/DeliverySection';
import { HoldAlerts } from '@/components/shipments/HoldAlerts';
import { answer, callsTo, renderPart } from '../support';

const address = {
  postalCode: '1000001',
  prefecture: '東京都',
  city: '千代田区',
  line1: '1-1',
  recipientName: '花子',
  phone: '0312345678',
};

const parcelWith = (facts = {}) => ({
  id: 'parcel-1',
  number: 1,
  round: 1,
  rounds: 1,
  temperature: 'frozen',
  dueFrom: '2027-06-01',
  dueTo: '2027-06-30',
  status: 'shipped',
  endedAs: null,
  statusAt: '2027-06-14T15:30:00.000Z',
  updatedAt: '2027-06-14T15:30:00.000Z',
  holdUntil: null,
  steps: [{ status: 'shipped', progress: 'current', occurredAt: '2027-06-14T15:30:00.000Z', dayOnly: false }],
  preferences: { address, timeSlot: 'any', awayPeriods: [] },
  ...facts,
});

const show = (...parcels) =>
  renderPart(
    <>
      <HoldAlerts parcels={parcels} />
      <DeliverySection donation={{ parcels, cancelRequest: null }} />
    </>,
    { signedIn: true },
  );

test('steps are shown in Japan time', async () => {
  await show(parcelWith());
  expect(screen.getByLabelText(/^Shipped, current step, Tue,? 15 Jun 00:30$/)).toBeTruthy();
});

test('of several parcels, the one waiting at the carrier is open, and leads to redelivery', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const missed = {
    id: 'parcel-2',
    round: 2,
    rounds: 2,
    status: 'absent',
    holdUntil: '2027-06-17',
    redeliveryUrl: 'https://carrier.example/',
  };
  await show(parcelWith({ rounds: 2 }), parcelWith(missed));

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/Parcel 2 of 2/);
  expect(await screen.findByText(/The carrier holds it until Thu,? 17 Jun/)).toBeTruthy();
  fireEvent.press(screen.getByText('Arrange redelivery'));
  expect(openURL).toHaveBeenCalledWith('https://carrier.example/');
});

test('a hold that has run out says so', async () => {
  await show(parcelWith({ status: 'absent', holdUntil: '2027-06-14' }));
  expect(await screen.findByText(/The hold ended on/)).toBeTruthy();
});

test('"Received" is sent only once it is confirmed', async () => {
  answer(confirmParcelReceived, {});
  await show(parcelWith({ canReceive: true }));
  fireEvent.press(screen.getByText('Received'));
  await screen.findByText('Have you received this gift?');
  expect(callsTo(confirmParcelReceived)).toEqual([]);
  fireEvent.press(screen.getAllByText('Received').at(-1));
  await waitFor(() => expect(callsTo(confirmParcelReceived)).toHaveLength(1));
});

test('the outlook gives whole months as months, and names other frozen gifts', async () => {
  const due = { dueFrom: '2027-11-01', dueTo: '2027-12-31' };
  answer(getDeliveryOutlook, {
    temperature: 'frozen',
    parcels: [due],
    frozenDueThen: [{ ...due, dueFrom: '2027-12-20', giftTitle: 'いくら' }],
  });
  await renderPart(<DeliveryOutlook giftId="gift-1" />, { signedIn: true, language: 'ja' });
  expect(await screen.findByText('2027年11月〜12月')).toBeTruthy();
  expect(screen.getByText('2027年12月20日〜12月31日')).toBeTruthy();
});
