import { getDonation, listAttentionItems } from '@hometown-tax/contract';
import { listGift } from '../catalogue/helpers';
import { holdOverlays, listening } from '../notifications/helpers';
import { expect, expectAccessible, test } from '../support';
import { giverOf, report, TRACKING_NO } from './helpers';

test('the operator adds a shipped event: the device gets a push, and the timeline shows it', async ({
  openApp,
  openConsole,
  donor,
  operator,
}) => {
  const donation = await (await giverOf(donor, operator))();
  const app = await openApp({ donor, path: `donations/${donation.id}` });
  await expect(app.getByRole('listitem', { name: 'Shipped, to come' })).toBeVisible();
  await listening(app);
  await holdOverlays(app);

  const desk = await openConsole({ path: 'shipments' });
  await desk.getByLabel('Receipt or tracking number').fill(donation.receiptNo);
  await desk.keyboard.press('Enter');
  await expect(desk.getByRole('heading', { name: /Results for/ })).toBeVisible();
  await desk.getByRole('button', { name: `Update ${donation.receiptNo}` }).click();
  const dialog = desk.getByRole('dialog');
  await dialog.getByLabel('Status').selectOption('shipped');
  await dialog.getByLabel('Carrier').selectOption('yamato');
  await dialog.getByLabel('Tracking number').fill('1234-5678-9012');
  await dialog.getByRole('button', { name: 'Record' }).click();
  await expect(dialog.getByLabel('Tracking number')).toHaveAccessibleDescription(/check digit/);
  await expectAccessible(desk);
  await dialog.getByLabel('Tracking number').fill(TRACKING_NO);
  await dialog.getByRole('button', { name: 'Record' }).click();

  await expect(app.getByTestId('push-banner')).toContainText('Your gift has shipped');
  await expect(app.getByRole('listitem', { name: /^Shipped, current step/ })).toBeVisible();
  await expect(app.getByText(TRACKING_NO)).toBeVisible();
  await expect(desk.getByRole('row', { name: donation.receiptNo })).toContainText('Shipped');
  await expectAccessible(app);
});

test('a donor finds a missed frozen gift in Deliveries, reports a problem, and then receives it', async ({
  openApp,
  donor,
  operator,
}) => {
  const give = await giverOf(donor, operator);
  await give({ title: 'Rice' });
  const donation = await give({ title: 'Scallops', temperature: 'frozen' });
  await report(operator, donation, 'absent', { carrier: 'yamato', carrierTrackingNo: TRACKING_NO });

  const app = await openApp({ donor });
  await expect(app.getByRole('alert')).toContainText(/You missed a delivery.*Scallops/);
  await app.getByRole('button', { name: /Awaiting gift/i }).click();
  const row = app.getByRole('button', { name: /Scallops/ });
  await expect(row).toContainText(/Missed delivery.*Frozen.*Held until/);
  await expect(app.getByRole('tab', { name: /On the way/ })).toContainText('2');
  await expectAccessible(app);
  await row.click();
  await expect(app.getByRole('alert')).toContainText('The carrier holds it until');
  await expect(app.getByRole('button', { name: 'Arrange redelivery' })).toBeVisible();

  await app.getByRole('button', { name: 'Report a problem' }).click();
  await app.getByLabel('What went wrong?').selectOption('not_arrived');
  await app.getByLabel('Details').fill('No slip was left');
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Send report' }).click();
  await expect(app.getByText('We have your report')).toBeVisible();
  expect((await operator.call(listAttentionItems, { query: {} })).items).toContainEqual(
    expect.objectContaining({
      donationId: donation.id,
      report: { kind: 'not_arrived', text: 'No slip was left' },
    }),
  );

  await app.getByRole('button', { name: 'Received' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Received' }).click();
  await expect(app.getByRole('listitem', { name: /^Delivered, current step/ })).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('tab', { name: /Arrived/ }).click();
  await expect(row).toContainText('Delivered on');
});

test('a donor gives a time slot and days away for a recurring gift', async ({ openApp, donor, operator }) => {
  const { id } = await (await giverOf(donor, operator))({ parcelCount: 3 });
  const app = await openApp({ donor, path: `donations/${id}` });
  await app.getByRole('button', { name: 'Change address or time' }).click();
  await app.getByRole('radio', { name: '18:00–20:00' }).click();
  await app.getByRole('button', { name: 'Add days away' }).click();
  await app.getByLabel('Period 1: last day').selectOption({ index: 2 });
  await app.getByRole('checkbox', { name: 'Also for the 2 later parcels' }).click();
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Save changes' }).click();

  await expect(app.getByText('Time: 18:00–20:00')).toBeVisible();
  const { parcels } = await donor.call(getDonation, { params: { id } });
  expect(parcels[2].preferences).toMatchObject({
    timeSlot: '18-20',
    awayPeriods: [{ from: parcels[0].dueFrom }],
  });
});

test('editing a saved address offers to send unshipped parcels there', async ({
  openApp,
  donor,
  operator,
}) => {
  const { id, addressId } = await (await giverOf(donor, operator))();
  const app = await openApp({ donor, path: `address/${addressId}` });
  await app.getByLabel(/Recipient/).fill('転居 花子');
  await app.getByRole('button', { name: 'Save' }).click();
  await app.getByRole('button', { name: 'Use the new address' }).click();
  await expect
    .poll(
      async () =>
        (await donor.call(getDonation, { params: { id } })).parcels[0].preferences.address.recipientName,
    )
    .toBe('転居 花子');
});

test('before paying, a donor sees that another frozen gift is due then', async ({
  openApp,
  donor,
  operator,
}) => {
  await (
    await giverOf(donor, operator)
  )({ title: 'Salmon roe', temperature: 'frozen' });
  const gift = await listGift(operator, { temperature: 'frozen' });
  const app = await openApp({ donor, path: `gifts/${gift.id}/donate` });
  await expect(app.getByText('Expected delivery')).toBeVisible();
  await expect(app.getByText('Another frozen parcel is due then')).toBeVisible();
  await expect(app.getByText('Salmon roe')).toBeVisible();
});
