import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  createAddress,
  createDonation,
  createGift,
  payDonation,
  setDonorIdentity,
} from '@hometown-tax/contract';
import { expect } from '../support';

export const address = {
  postalCode: '1000001',
  prefecture: '東京都',
  city: '千代田区',
  line1: '千代田1-1',
  recipientName: '山田 花子',
  phone: '09012345678',
};

/** A paid donation whose gift is two months away. */
export async function donateForSlowGift(donor, operator, title) {
  const gift = await operator.call(createGift, {
    body: {
      title,
      municipalityCode: '152269',
      category: 'rice',
      description: '秋の収穫後にお届けします。',
      donationAmount: 18_000,
      shipWindow: '2か月後',
      window: { kind: 'days', minDays: 50, maxDays: 60 },
    },
  });
  await donor.call(setDonorIdentity, { body: { name: address.recipientName, address } });
  const { id: addressId } = await donor.call(createAddress, { body: address });
  const params = await donor.call(createDonation, {
    body: { giftId: gift.id, quantity: 1, addressId, oneStopRequested: true },
  });
  const card = { number: '4242424242424242', expMonth: 12, expYear: 2099, cvc: '123', name: 'HANAKO YAMADA' };
  return donor.call(payDonation, { params, body: { card } });
}

/** The undo link in the donor's mail, below `/app/`. */
export async function undoLinkOf(server, donor) {
  const folder = join(server.dataDir, 'mail', donor.session.user.id);
  const link = async () => {
    const [name] = await readdir(folder);
    return /\/app\/(undo-deletion#\S+)/.exec(await readFile(join(folder, name), 'utf8'))[1];
  };
  await expect(link).toPass();
  return link();
}

export async function signIn(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
