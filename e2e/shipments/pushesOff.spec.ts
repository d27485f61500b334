import { updateNotificationSettings } from '@hometown-tax/contract';
import { expect, test } from '../support';
import { giverOf, report } from './helpers';

test('with delivery pushes off, an open timeline still follows the parcel', async ({
  openApp,
  donor,
  operator,
}) => {
  await donor.call(updateNotificationSettings, { body: { shipment: false } });
  const donation = await (await giverOf(donor, operator))();
  const app = await openApp({ donor, path: `donations/${donation.id}` });
  await expect(app.getByRole('listitem', { name: 'Shipped, to come' })).toBeVisible();

  await report(operator, donation, 'shipped');
  await expect(app.getByRole('listitem', { name: /^Shipped, current step/ })).toBeVisible();
  await expect(app.getByTestId('push-banner')).toBeHidden();
});
