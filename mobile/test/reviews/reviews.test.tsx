import { createReview, getDonationReview, getFavourite, setFavourite } from '@hometown-tax/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FavouriteButton } from '@/components/reviews/FavouriteButton';
import { answer, callsTo, refuse, renderApp, renderPart } from '../support';

const ID = '00000000-0000-4000-8000-0000000000d1';
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

test('the editor says what is missing, and keeps the text when the server refuses it', async () => {
  answer(getDonationReview, { giftTitle: 'ホタテ 1kg', delivered: true, review: null });
  refuse(createReview, 503, { code: 'unavailable', message: 'The service is busy.' });
  await renderApp({ route: 'ReviewEditor', params: { donationId: ID }, signedIn: true });

  fireEvent.changeText(await screen.findByLabelText('Your review'), 'Tasty');
  press('button', 'Post review');
  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeTruthy();
  expect(screen.getByText('Use at least 10 characters.')).toBeTruthy();
  expect(callsTo(createReview)).toEqual([]);

  press('radio', '4 stars');
  fireEvent.changeText(screen.getByLabelText('Your review'), 'Tasty and well packed');
  press('button', 'Post review');
  expect(await screen.findByText('The service is busy.')).toBeTruthy();
  expect(callsTo(createReview)).toMatchObject([
    { body: { donationId: ID, stars: 4, text: 'Tasty and well packed' } },
  ]);
  expect(screen.getByDisplayValue('Tasty and well packed')).toBeTruthy();
});

test('a heart fills at once, and empties again if it cannot be saved', async () => {
  let fail;
  answer(getFavourite, { favourite: false });
  answer(setFavourite, () => new Promise((_resolve, reject) => (fail = reject)));
  await renderPart(<FavouriteButton giftId={ID} />, { signedIn: true });
  await waitFor(() => expect(callsTo(getFavourite)).toHaveLength(1));

  fireEvent.press(await screen.findByRole('button', { name: 'Add to favourites' }));
  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeTruthy();
  await waitFor(() => expect(fail).toBeDefined());
  fail(new Error('lost'));
  expect(await screen.findByRole('button', { name: 'Add to favourites' })).toBeTruthy();
});
