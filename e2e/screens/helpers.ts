import {
  createReview,
  DELETE_ACCOUNT_PATH,
  japanYear,
  listGifts,
  MINUTE_MS,
  publishAnnouncement,
  publishCampaign,
  setFavourite,
  UNDO_DELETION_PATH,
} from '@hometown-tax/contract';
import { campaignFieldsAt } from '../../server/test/support/campaigns';
import { donate, donateAndPay } from '../../server/test/support/donations';
import { giveElsewhere, readyToDonate, saveLimit } from '../deduction/helpers';
import { report, TRACKING_NO } from '../shipments/helpers';
import type { Donor, Operator } from '../support';

export const guestPaths = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ForgotPassword: 'forgot-password',
  ResetPassword: 'reset-password#token=sample',
  UndoDeletion: `${UNDO_DELETION_PATH}#token=sample`,
};

/** Gives the donor something on every screen, and returns the path of each screen by its route's name. */
export async function fillScreens(newcomer: Donor, operator: Operator) {
  const donor = await readyToDonate(newcomer);
  const { items } = await donor.call(listGifts, { query: { sort: 'reviews', maxAmount: 20_000 } });
  const [gift, ...others] = items.filter(({ availability }) => availability === 'available');
  await saveLimit(donor, 100_000);
  await giveElsewhere(donor, 0, 10_000);
  await donor.call(setFavourite, { params: gift, body: { favourite: true } });
  const campaign = await operator.call(publishCampaign, {
    body: campaignFieldsAt(new Date(Date.now() - MINUTE_MS)),
  });
  const announcement = await operator.call(publishAnnouncement, {
    body: { title: '年末年始の配送について', body: '12月29日から1月3日まで、発送をお休みします。' },
  });

  const reviewed = await donateAndPay(donor, gift);
  await report(operator, reviewed, 'delivered');
  await donor.call(createReview, {
    body: { donationId: reviewed.id, stars: 4, text: '家族みんなでおいしくいただきました。' },
  });
  const missed = await donateAndPay(donor, others[0]);
  await report(operator, missed, 'absent', { carrier: 'yamato', carrierTrackingNo: TRACKING_NO });
  const waiting = await donateAndPay(donor, others[1]);
  const unpaid = await donate(donor, others[2]);

  return {
    Home: '',
    Search: 'search',
    Deliveries: 'deliveries',
    Notifications: 'notifications',
    Account: 'account',
    Ranking: 'ranking',
    GiftDetail: `gifts/${gift.id}`,
    Reviews: `gifts/${gift.id}/reviews`,
    Municipalities: 'municipalities',
    MunicipalityGifts: `municipalities/${gift.municipality.code}`,
    Donate: `gifts/${gift.id}/donate`,
    Donations: 'donations',
    DonationDetail: `donations/${missed.id}`,
    PayDonation: `donations/${unpaid.id}/pay`,
    ReviewEditor: `donations/${reviewed.id}/review`,
    ParcelPreferences: `parcels/${waiting.parcels[0].id}/preferences`,
    ParcelProblem: `parcels/${missed.parcels[0].id}/problem`,
    Simulation: 'simulation',
    Deduction: 'deduction',
    OutsideDonations: 'outside-donations',
    OutsideDonationEditor: `outside-donations/${japanYear(new Date())}/edit`,
    Announcement: `announcements/${announcement.id}`,
    NotificationSettings: 'notification-settings',
    Campaign: `campaigns/${campaign.id}`,
    Points: 'points',
    Favourites: 'favourites',
    Profile: 'profile',
    Addresses: 'addresses',
    AddressEditor: 'address',
    Security: 'security',
    PasswordChange: 'security/password',
    YourData: 'your-data',
    DeleteAccount: DELETE_ACCOUNT_PATH,
  };
}
