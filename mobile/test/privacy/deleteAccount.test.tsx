import { previewDeletion, requestDeletion } from '@hometown-tax/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answer, callsTo, keychain, refuse, renderApp } from '../support';

const dates = { undoUntil: '2027-06-22T03:00:00.000Z', eraseBy: '2027-07-06T03:00:00.000Z' };
const gift = {
  donationId: '7b1c8f0e-3c55-4a0e-9d39-0f3f6f1f2a11',
  giftTitle: '新米 10kg',
  municipalityName: '南魚沼市',
  amount: 18_000,
  expectedBy: '2027-10-31',
  cancel: 'possible',
};
const preview = {
  ...dates,
  points: 2800,
  unpaidDonations: 0,
  openTaxSteps: 0,
  giftsOnTheWay: 1,
  giftsAtRisk: [gift],
};

const press = async (name: string, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function confirmWith(choice: string) {
  await press(choice, 'radio');
  await press('Delete my account');
  await press('Delete');
}

beforeEach(async () => {
  answer(previewDeletion, preview);
  await renderApp({ route: 'DeleteAccount', signedIn: true });
  fireEvent.changeText(await screen.findByLabelText('Password'), 'correct horse');
});

test('nothing is sent until each gift at risk has a choice', async () => {
  expect(screen.getByText('Your 2,800 points will lapse.')).toBeOnTheScreen();
  await press('Delete my account');
  await screen.findByText('Choose what to do with this gift.');
  expect(callsTo(requestDeletion)).toEqual([]);
});

test('a gift that ships meanwhile must be knowingly given up, and then the device is wiped', async () => {
  refuse(requestDeletion, 409, { code: 'gifts_changed', message: 'Something changed.', field: 'gifts' });
  answer(previewDeletion, { ...preview, giftsAtRisk: [{ ...gift, cancel: 'impossible' }] });
  await confirmWith('Cancel and refund');
  await screen.findByText('Shipping has begun, so it cannot be cancelled.');
  expect(screen.getByRole('radio', { name: 'Give up the gift' })).not.toBeChecked();

  answer(requestDeletion, dates);
  await confirmWith('Give up the gift');
  await screen.findByText('Your data is erased on 22 Jun 2027');
  await waitFor(() => expect(keychain.has('session')).toBe(false));
  expect(callsTo(requestDeletion).at(-1).body.gifts).toEqual([
    { donationId: gift.donationId, choice: 'give_up' },
  ]);
});
