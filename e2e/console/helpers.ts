import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  addOperator,
  cancelOwnDonation,
  changeParcelPreferences,
  createParcelExport,
  createReview,
  enterCampaign,
  japanDay,
  MINUTE_MS,
  publishAnnouncement,
  publishCampaign,
  reportParcelProblem,
  requestDeletion,
  requestPasswordReset,
  revealParcelAddress,
} from '@hometown-tax/contract';
import type { Page } from '@playwright/test';
import { standInFolderIn } from '../../server/src/demo/cards/standIn';
import { ChargeBook } from '../../server/src/demo/cards/chargeBook';
import { campaignFieldsAt } from '../../server/test/support/campaigns';
import { giverOf, report, TRACKING_NO } from '../shipments/helpers';
import { expect, test as base, type Server } from '../support';

/** Books a charge with the stand-in processor alone, as if a restore had taken it from the database. */
export function loseCharge({ dataDir }: Server) {
  const [id, chargedAt] = [randomUUID(), new Date().toISOString()];
  const book = new ChargeBook(standInFolderIn(dataDir));
  book.write(id, { from: ['unseen'], status: 'paid', chargedAt, amount: 5000, receiptNo: 'F00000000000' });
  return { day: japanDay(chargedAt), status: () => book.read(id)?.status };
}

export async function compareCharges(page: Page, day: string) {
  for (const label of ['決済日（開始）', '決済日（終了）']) await page.getByLabel(label).fill(day);
  await page.getByRole('button', { name: '照合する' }).click();
}

export async function expectLoaded(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Gives every list of the console a row, and returns what its detail pages and dialogs need. */
async function fillConsole({ server, guest, operator, donor, newDonor }) {
  const campaign = await operator.call(publishCampaign, {
    body: campaignFieldsAt(new Date(Date.now() - MINUTE_MS)),
  });
  await donor.call(enterCampaign, { params: campaign });
  const give = await giverOf(donor, operator);
  const parcelOf = (donation) => ({ params: { id: donation.parcels[0].id } });
  const title = 'オホーツク産 ホタテ貝柱 1kg（500g×2）刺身用 訳あり サイズ不揃い';

  const [regretted, moved] = [await give({ title, supplier: '北の水産' }), await give({ title })];
  await operator.call(createParcelExport, { body: {} });
  await donor.call(cancelOwnDonation, { params: regretted });
  await donor.call(changeParcelPreferences, { ...parcelOf(moved), body: { timeSlot: '14-16' } });
  const damaged = await give({ title, temperature: 'frozen' });
  await report(operator, damaged, 'delivered', { carrier: 'yamato', carrierTrackingNo: TRACKING_NO });
  await donor.call(reportParcelProblem, {
    ...parcelOf(damaged),
    body: { kind: 'damaged', text: '箱がつぶれていて、中身が解けていました。' },
  });
  await donor.call(createReview, {
    body: { donationId: damaged.id, stars: 4, text: '家族みんなでおいしくいただきました。' },
  });
  const waiting = await give({ title, parcelCount: 3, supplier: '山田農園' });
  await operator.call(revealParcelAddress, parcelOf(waiting));
  await operator.call(publishAnnouncement, {
    body: { title: '年末年始の配送について', body: '12月29日から1月3日まで、発送をお休みします。' },
  });
  await operator.call(addOperator, { body: { email: 'sato@example.com', password: 'a-long-password' } });

  // A file in the mail folder's place makes the mail jobs fail.
  await writeFile(join(server.dataDir, 'mail'), '');
  await guest.call(requestPasswordReset, { body: { email: donor.email } });
  const leaver = await newDonor();
  await leaver.call(requestDeletion, { body: { password: leaver.password } });

  return { donor, damaged, waiting, lostCharge: loseCharge(server) };
}

export const test = base.extend<{ filled: Awaited<ReturnType<typeof fillConsole>> }>({
  filled: async ({ server, guest, operator, donor, newDonor }, provide) =>
    provide(await fillConsole({ server, guest, operator, donor, newDonor })),
});

/** Each page's address, by its route. */
export const pathsOf = ({ damaged, waiting }) => ({
  ...Object.fromEntries(
    `shipments shipment-export shipment-import donations donor-report gifts gifts/new gifts/import
     municipalities reviews announcements campaigns points charge-check deletions jobs audit-log operators
     clock`
      .split(/\s+/)
      .map((path) => [path, path]),
  ),
  attention: 'shipments?queue=attention',
  'shipments/:id': `shipments/${damaged.parcels[0].id}`,
  'donations/:id': `donations/${waiting.id}`,
  'gifts/:id': `gifts/${waiting.giftId}`,
  '*': 'nowhere',
});

/** By page: the buttons that open its dialogs, and what must be done before they show. */
export const dialogsOf = ({ donor, lostCharge }) => ({
  shipments: {
    first: (page: Page) => page.getByRole('button', { name: 'このページをすべて選択' }).click(),
    buttons: [/^F.+ を更新$/, /^選択した/],
  },
  attention: { buttons: ['承認', 'お断り', '再送する', '完了にする'] },
  'shipments/:id': { buttons: ['配送状況を記録', '再送する', '取り消す'] },
  'shipment-export': { buttons: ['全事業者分を出力'] },
  'donations/:id': { buttons: ['寄付をキャンセル'] },
  'charge-check': { first: (page: Page) => compareCharges(page, lostCharge.day), buttons: ['返金する'] },
  municipalities: { buttons: ['編集'] },
  announcements: { buttons: ['全員へのお知らせを作成', '個別のお知らせを作成'] },
  campaigns: { buttons: ['キャンペーンを作成', '今すぐ終了'] },
  points: {
    async first(page: Page) {
      await page.getByRole('searchbox').fill(donor.email);
      await page.keyboard.press('Enter');
    },
    buttons: ['利用・失効を記録'],
  },
  operators: { buttons: ['担当者を追加', 'パスワードを変更', '削除'] },
});
