import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createGift } from '@hometown-tax/contract';
import { give, readyToDonate } from '../deduction/helpers';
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
  return give(await readyToDonate(donor), gift);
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
