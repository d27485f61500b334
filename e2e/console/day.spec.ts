import { getDonation } from '@hometown-tax/contract';
import { giverOf, TRACKING_NO } from '../shipments/helpers';
import { expect, expectAccessible, firstOperator } from '../support';
import { compareCharges, loseCharge, test } from './helpers';
import { keyboardOn } from './keyboard';

test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

test("an operator's day, in Japanese and by keyboard alone", async ({ openConsole, donor, operator }) => {
  test.setTimeout(300_000);
  const give = await giverOf(donor, operator);
  const [regretted, sent] = [await give(), await give()];
  const page = await openConsole({ operator: null, language: 'ja' });
  const keys = keyboardOn(page);
  const main = page.getByRole('main');

  await keys.type('メールアドレス', firstOperator.email);
  await keys.type('パスワード', `${firstOperator.password}\n`);

  await test.step('lists a gift', async () => {
    await keys.link('返礼品');
    await keys.link('返礼品を登録');
    await keys.type('返礼品名', '流氷キャンドル');
    await keys.type('自治体', 'ぬぬぬ\n');
    await expect(page.getByRole('alert')).toHaveText('該当する自治体はありません。');
    await expectAccessible(page);
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.type('もんべつ');
    await expect(page.getByRole('option', { name: '紋別市' })).toBeVisible();
    await page.keyboard.press('Enter');
    await keys.choose('カテゴリ', 'other');
    await keys.type('発送時期', '2週間以内');
    await keys.type('寄付金額', '8000\n');
    await expect(page.getByRole('row', { name: '流氷キャンドル' })).toContainText('紋別市');
  });

  await test.step('cancels a donation, and sees its refund end', async () => {
    await keys.link('寄付');
    await keys.type('受付番号', `${regretted.receiptNo}\n`);
    await expect(page.getByRole('link', { name: /^F\d+$/ })).toHaveText([regretted.receiptNo]);
    await keys.link(regretted.receiptNo);
    await keys.button('寄付をキャンセル');
    await keys.confirm('寄付をキャンセル');
    await expect(main).toContainText('返金完了');
    await keys.button('戻る');
    await expect(page.getByRole('searchbox')).toHaveValue(regretted.receiptNo);
  });

  await test.step('exports a parcel, ships it and sends it again', async () => {
    await keys.link('出荷依頼の出力');
    await keys.button('全事業者分を出力');
    await Promise.all([page.waitForEvent('download'), keys.confirm('出力')]);
    await keys.link('寄付');
    await keys.link(sent.receiptNo);
    await keys.link('荷物を表示');
    await keys.link(sent.receiptNo);
    await keys.button('配送状況を記録');
    await keys.choose('配送状況', 'shipped');
    await keys.choose('配送業者', 'yamato');
    await keys.type('追跡番号', TRACKING_NO);
    await keys.confirm('記録する');
    await keys.button('再送する');
    await keys.confirm('再送する');
    await expect(page.getByRole('table', { name: '同じ寄付の荷物' })).toContainText('再送済み');
    expect((await donor.call(getDonation, { params: sent })).parcels).toHaveLength(2);
  });

  await keys.button('ログアウト');
  await expect(page.getByRole('heading', { name: 'ログイン' })).toBeVisible();
});

test('an operator settles requests, spends points, ends a campaign and retries a job', async ({
  filled: { donor },
  openConsole,
}) => {
  test.setTimeout(300_000);
  const page = await openConsole({ language: 'ja', path: 'shipments?queue=attention' });
  const keys = keyboardOn(page);
  const row = (name: string) => page.getByRole('row', { name });

  for (const [matter, settlement] of [
    ['キャンセル依頼', 'お断り'],
    ['変更依頼', '承認'],
    ['寄付者からの連絡', '再送する'],
  ]) {
    await keys.button(settlement, row(matter));
    await keys.confirm(settlement);
    await expect(row(matter)).toBeHidden();
  }

  await keys.link('ポイント');
  await keys.type('寄付者のメールアドレスまたは受付番号', `${donor.email}\n`);
  await keys.button('利用・失効を記録');
  await keys.type('差し引くポイント', '600');
  await keys.confirm('記録する');
  await expect(page.getByRole('heading', { name: '残高 5,000ポイント' })).toBeVisible();

  await keys.link('キャンペーン');
  await keys.button('今すぐ終了');
  await keys.confirm('今すぐ終了');
  await expect(page.getByRole('cell', { name: '終了', exact: true })).toBeVisible();

  await keys.link('監査ログ');
  await expect(row('お届け先の閲覧')).toContainText(firstOperator.email);

  await keys.link('失敗中の処理');
  await keys.button('今すぐ再試行', row('パスワード再設定メール'));
  await expect(page.getByRole('status')).toContainText('再試行を受け付けました。');
});

test('a charge that the database has lost is refunded, and comparing again finds the next', async ({
  server,
  openConsole,
}) => {
  const { day, status } = loseCharge(server);
  const page = await openConsole({ language: 'ja', path: 'charge-check' });
  const keys = keyboardOn(page);
  await compareCharges(page, day);
  await keys.button('返金する', page.getByRole('row', { name: /5,000.*決済が未記録/ }));
  await keys.confirm('返金する');
  await expect(page.getByText('この期間の決済はすべて一致しています。')).toBeVisible();
  await expect.poll(status).toBe('refunded');

  await compareCharges(page, loseCharge(server).day);
  await expect(page.getByRole('row', { name: '決済が未記録' })).toBeVisible();
});
