import {
  type delivery,
  type donation as donationSchema,
  type Language,
  type OpenPayment,
  type operatorDonation,
} from '@hometown-tax/contract';
import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { type Db, statement } from '../../platform/database';
import type { Donor } from '../../platform/http';
import { found } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { municipalities } from '../../subjects/catalogue/tables';
import {
  municipalityColumns,
  type PlacedDonation,
  toItsMunicipality,
} from '../../subjects/donations/records';
import { summaryOf } from '../../subjects/donations/summary';
import { donations, type Parties } from '../../subjects/donations/tables';
import { toOpenAttempt } from '../../subjects/payments/attempts';
import { refusalReasons } from '../../subjects/payments/refusals';
import { type AttemptRow, paymentAttempts } from '../../subjects/payments/tables';
import { deliveryOf, timelineOf } from '../../subjects/shipments/views';

export type DonationReply = z.input<typeof donationSchema>;

export interface Reader {
  donor: Donor;
  language: Language;
}

/** Everything that a donation's reply is made from. */
export interface DonationView extends PlacedDonation {
  openAttempt: AttemptRow | null;
  refund: 'due' | 'done' | null;
  points: number;
  reviewId: string | null;
  delivery: z.input<typeof delivery>;
}

/** The rest of the view of a donation that nothing has happened to yet. */
export const untouched: Omit<DonationView, keyof PlacedDonation> = {
  openAttempt: null,
  refund: null,
  points: 0,
  reviewId: null,
  delivery: { timeline: [], parcels: [], cancelRequest: null },
};

const selectDonation = statement((db) =>
  db
    .select({
      donation: donations,
      municipality: municipalityColumns,
      openAttempt: paymentAttempts,
      refund: sql<DonationView['refund']>`(
        select case bool_or(status = 'refund_due') when true then 'due' when false then 'done' end
        from payment_attempts where donation_id = donations.id and status in ('refund_due', 'refunded'))`,
      points: sql<number>`(select coalesce(sum(delta), 0)::int from point_ledger where donation_id = donations.id)`,
      reviewId: sql<string | null>`(select id from reviews where donation_id = donations.id)`,
    })
    .from(donations)
    .innerJoin(municipalities, toItsMunicipality)
    .leftJoin(paymentAttempts, toOpenAttempt)
    .where(eq(donations.id, sql.placeholder('id'))),
);

type StoredView = Omit<DonationView, 'delivery'>;

/** A 404 for a donation that is someone else's. */
export async function findOwnDonation(db: Db, donor: Donor, id: string): Promise<StoredView> {
  const rows = await selectDonation(db, { id });
  return found(rows.find(({ donation }) => donation.userId === donor.id));
}

function openPaymentOf({ donation, openAttempt }: DonationView, language: Language): OpenPayment | null {
  if (!openAttempt || donation.state !== 'pending_payment') return null;
  const url = openAttempt.challengeUrl;
  if (url === null) return { status: 'unknown' };
  const challengeUrl = url.startsWith('/')
    ? `${url}${url.includes('?') ? '&' : '?'}language=${language}`
    : url;
  return { status: 'challenge', challengeUrl };
}

export function present(
  view: DonationView,
  { donor, language }: Reader,
  parties: Parties = donor.key.open(found(view.donation.parties ?? undefined)),
): DonationReply {
  const { donation, refund, points, reviewId } = view;
  const failureCode = donation.state === 'payment_failed' ? (donation.refusalCode ?? 'declined') : undefined;
  return {
    addressId: donation.addressId,
    deliveryAddress: parties.deliveryAddress,
    paymentRef: donation.paymentRef,
    campaignEntryId: donation.campaignEntryId,
    openPayment: openPaymentOf(view, language),
    failureCode,
    failureReason: failureCode && refusalReasons[failureCode][language],
    refund,
    points,
    reviewId,
    ...summaryOf(view),
    ...view.delivery,
  };
}

export async function presentStored(
  services: Services,
  db: Db,
  view: StoredView,
  reader: Reader,
): Promise<DonationReply> {
  const { id, paidAt } = view.donation;
  const delivery = paidAt ? await deliveryOf(services, db, id, reader.donor.key) : untouched.delivery;
  return present({ ...view, delivery }, reader);
}

export async function donationReply(
  services: Services,
  db: Db,
  { donationId, ...reader }: Reader & { donationId: string },
): Promise<DonationReply> {
  return presentStored(services, db, await findOwnDonation(db, reader.donor, donationId), reader);
}

export async function operatorDonationReply(db: Db, id: string): Promise<z.input<typeof operatorDonation>> {
  const view = found((await selectDonation(db, { id }))[0]);
  const timeline = await timelineOf(db, id);
  return { ...summaryOf(view), paymentRef: view.donation.paymentRef, refund: view.refund, timeline };
}
