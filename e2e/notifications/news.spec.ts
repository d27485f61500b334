import { getNotificationSettings, publishAnnouncement } from '@hometown-tax/contract';
import type { Page } from '@playwright/test';
import { donateAndPay } from '../../server/test/support/donations';
import { addEvent } from '../../server/test/support/shipments';
import { button, field } from '../auth/helpers';
import { listGift } from '../catalogue/helpers';
import { readyToDonate } from '../reviews/helpers';
import { expect, expectAccessible, test } from '../support';
import { holdOverlays, listening } from './helpers';

const unreadDots = (page: Page) => page.getByRole('img', { name: 'Unread' });

test('delivery news comes to the open list, newest first, and a tap reads it and opens the donation', async ({
  openApp,
  donor,
  operator,
}) => {
  const donation = await donateAndPay(await readyToDonate(donor), await listGift(operator));
  const page = await openApp({ donor, path: 'notifications' });
  await listening(page);
  await holdOverlays(page);
  await expect(page.getByText('No notifications yet')).toBeVisible();

  await addEvent({ operator }, donation, 'shipped');
  await addEvent({ operator }, donation, 'delivered');
  await expect(page.getByTestId('push-banner')).toContainText('Your gift was delivered');
  await button(page, 'Close').click();
  await expectAccessible(page);
  const rows = page.getByRole('button', { name: donation.giftTitle });
  await expect(rows).toHaveText([/Your gift was delivered/, /Your gift has shipped/]);
  await expect(unreadDots(page)).toHaveCount(2);

  await rows.first().click();
  await expect(page).toHaveURL(new RegExp(`donations/${donation.id}`));
  await button(page, 'Back').click();
  await expect(unreadDots(page)).toHaveCount(1);
  await button(page, 'Mark all as read').click();
  await expect(unreadDots(page)).toHaveCount(0);
});

test('a toast shows below a push banner, and covers none of it', async ({ openApp, donor, operator }) => {
  const donation = await donateAndPay(await readyToDonate(donor), await listGift(operator));
  const page = await openApp({ donor, path: 'profile' });
  await field(page, 'Display name').fill('Hana');
  await listening(page);
  await holdOverlays(page);
  await addEvent({ operator }, donation, 'shipped');
  const banner = page.getByTestId('push-banner');
  await expect(banner).toBeVisible();
  await button(page, 'Save').click();
  const toast = page.getByRole('status').filter({ hasText: 'Saved' });
  await expect(async () => {
    const [above, below] = [await banner.boundingBox(), await toast.boundingBox()];
    expect(below.y).toBeGreaterThan(above.y + above.height);
  }).toPass({ timeout: 20_000 });
  await expectAccessible(page);
});

test('a denied permission shows the settings banner, and the settings are saved', async ({
  openApp,
  donor,
}) => {
  const page = await openApp({ donor, path: 'notifications' });
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await expect(page.getByText('Notifications are turned off')).toBeHidden();

  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  await page.reload();
  await expect(button(page, 'Open settings')).toBeVisible();

  await button(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Remaining balance' }).click();
  await expect
    .poll(() => donor.call(getNotificationSettings))
    .toEqual({ shipment: true, deadline: true, announcement: true, balance: false });
  await expectAccessible(page);
});

test.describe('announcements', () => {
  test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

  test('one from the console is pushed to an open app and stays text; a private one needs its donor', async ({
    openApp,
    openConsole,
    donor,
  }) => {
    const desk = await openConsole({ path: 'announcements' });
    const page = await openApp({ donor });
    await listening(page);
    await holdOverlays(page);

    await button(desk, 'Announce to everyone').click();
    await field(desk, 'Title').fill('<b>Year-end</b> deliveries');
    await field(desk, 'Message').fill('<img src=x onerror=alert(1)> {{count}} $t(title)');
    await expectAccessible(desk);
    await button(desk, 'Publish to everyone').click();
    await page.getByTestId('push-banner').getByText('<b>Year-end</b> deliveries').click();
    await expect(page.getByText('<img src=x onerror=alert(1)> {{count}} $t(title)')).toBeVisible();
    await expectAccessible(page);

    await button(desk, 'Write to one donor').click();
    await field(desk, 'Title').fill('About your address');
    await field(desk, 'Message').fill('Please check the room number.');
    await button(desk, 'Send to this donor').click();
    await expect(desk.getByText('This is required.')).toBeVisible();
    await field(desk, "Donor's email address or receipt number").fill(donor.email);
    await button(desk, 'Send to this donor').click();
    await expect(desk.getByRole('row').filter({ hasText: 'About your address' })).toContainText('One donor');
    await expectAccessible(desk);
    await page.getByTestId('push-banner').getByText('You have a new message').click();
    await expect(page.getByText('Please check the room number.')).toBeVisible();
  });

  test('an open app gets pushes again after the server restarts', async ({
    openApp,
    donor,
    operator,
    server,
  }) => {
    const page = await openApp({ donor });
    await listening(page);
    await server.restart();
    await operator.call(publishAnnouncement, {
      body: { title: 'We are back', body: 'Maintenance is over.' },
    });
    await expect(page.getByTestId('push-banner')).toContainText('We are back', { timeout: 30_000 });
  });
});
