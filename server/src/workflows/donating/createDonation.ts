import { randomInt, randomUUID } from 'node:crypto';
import { japanYear, type NewDonation, yen } from '@hometown-tax/contract';
import { and, eq, sql } from 'drizzle-orm';
import { rawStatement, statement } from '../../platform/database';
import type { Donor } from '../../platform/http';
import { found, unauthenticated } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { accountLocked } from '../../subjects/accounts/donors';
import { addresses, users } from '../../subjects/accounts/tables';
import { gifts, municipalities } from '../../subjects/catalogue/tables';
import { checkApplication, freeSlots } from '../../subjects/donations/application';
import { newReceiptNo } from '../../subjects/donations/receiptNo';
import { municipalityColumns } from '../../subjects/donations/records';
import type { DonationRow, Parties } from '../../subjects/donations/tables';
import { payByFrom } from '../../subjects/donations/timeLimit';
import {
  recordKeyAfter,
  replayOf,
  type RequestKey,
  toRecordOfKey,
  untilDecided,
} from '../../subjects/payments/idempotency';
import { idempotencyRecords } from '../../subjects/payments/tables';
import { type DonationReply, type Reader, present, untouched } from './donationReply';

const value = sql.placeholder;

const readFacts = statement((db) =>
  db
    .select({
      identity: users.identity,
      deletionRequestedAt: users.deletionRequestedAt,
      address: addresses.fields,
      gift: {
        title: gifts.title,
        pictures: gifts.pictures,
        donationAmount: gifts.donationAmount,
        stock: gifts.stock,
        active: gifts.active,
        window: gifts.window,
        parcelCount: gifts.parcelCount,
        temperature: gifts.temperature,
        supplier: gifts.supplier,
      },
      municipality: { ...municipalityColumns, suspended: municipalities.suspended },
      record: idempotencyRecords,
      takenSlots: sql<number[]>`array(
        select unpaid_slot from donations where user_id = ${value('userId')} and unpaid_slot is not null)`,
    })
    .from(users)
    .leftJoin(addresses, and(eq(addresses.id, value('addressId')), eq(addresses.userId, users.id)))
    .leftJoin(gifts, eq(gifts.id, value('giftId')))
    .leftJoin(municipalities, eq(municipalities.id, gifts.municipalityId))
    .leftJoin(idempotencyRecords, toRecordOfKey)
    .where(eq(users.id, value('userId'))),
);

// One statement, so that a popular gift's row is never locked while the database waits for us.
const writeDonation = rawStatement(sql`
  with donor as (
    select id from users where id = ${value('userId')} and deletion_requested_at is null for no key update
  ), taken as (
    update gifts set stock = stock - ${value('quantity')}::int
    where ${value('tookStock')}::boolean and id = ${value('giftId')} and stock >= ${value('quantity')}::int
      and exists (select from donor)
    returning id
  ), made as (
    insert into donations (id, receipt_no, user_id, state, gift_id, municipality_id, gift_title, gift_picture,
      shipping_terms, quantity, amount, took_stock, fiscal_year, address_id, parties, one_stop_requested,
      created_at, pay_by, unpaid_slot)
    select ${value('id')}, ${value('receiptNo')}, donor.id, 'pending_payment', ${value('giftId')},
      ${value('municipalityId')}, ${value('giftTitle')}, ${value('giftPicture')}, ${value('terms')}::text::jsonb,
      ${value('quantity')}, ${value('amount')}, ${value('tookStock')}, ${value('fiscalYear')}, ${value('addressId')},
      ${value('parties')}, ${value('oneStopRequested')}, ${value('now')}, ${value('payBy')}, ${value('unpaidSlot')}
    from donor where not ${value('tookStock')}::boolean or exists (select from taken)
    returning id
  ), recorded as (${recordKeyAfter('made')})
  select id from made`);

type Facts = Awaited<ReturnType<typeof readFacts>>[number];

function partiesOf(donor: Donor, facts: Facts): Parties {
  const deliveryAddress = donor.key.open(found(facts.address ?? undefined, 'addressId'));
  const { recipientName, phone, ...address } = deliveryAddress;
  // The app always asks who the donor is. For a client that has not said, the delivery address stands in.
  return {
    deliveryAddress,
    donor: facts.identity ? donor.key.open(facts.identity) : { name: recipientName, address },
  };
}

/** Picked at random, so that one donor's simultaneous requests seldom want the same. */
function pickSlot(taken: number[]): number {
  const free = freeSlots(taken);
  return free[randomInt(free.length)] as number;
}

async function tryToCreate(
  services: Services,
  reader: Reader,
  order: NewDonation,
  key: RequestKey,
): Promise<DonationReply | undefined> {
  const { donor } = reader;
  const [facts] = await readFacts(services.db, { userId: donor.id, ...order, ...key });
  if (!facts) throw unauthenticated();
  if (facts.deletionRequestedAt) throw accountLocked();
  const replay = replayOf<DonationReply>(donor, key, facts.record);
  if (replay) return replay;

  const gift = found(facts.gift ?? undefined, 'giftId');
  const municipality = found(facts.municipality ?? undefined, 'giftId');
  const parties = partiesOf(donor, facts);
  const amount = yen(gift.donationAmount * order.quantity);
  checkApplication({ order, amount, gift, municipality, registeredAddress: parties.donor.address });

  const now = services.clock.now();
  const { window, parcelCount, temperature, supplier } = gift;
  const donation: DonationRow = {
    id: randomUUID(),
    receiptNo: newReceiptNo(),
    userId: donor.id,
    state: 'pending_payment',
    municipalityId: municipality.id,
    giftTitle: gift.title,
    giftPicture: gift.pictures[0] ?? null,
    shippingTerms: { window, parcelCount, temperature, supplier },
    amount,
    tookStock: gift.stock !== null,
    fiscalYear: japanYear(now),
    parties: donor.key.seal(parties),
    createdAt: now,
    payBy: payByFrom(now),
    unpaidSlot: services.settings.RATE_LIMITS ? pickSlot(facts.takenSlots) : null,
    refusalCode: null,
    paidAt: null,
    paymentRef: null,
    campaignEntryId: null,
    cancelledAt: null,
    cancelReason: null,
    ...order,
  };
  const reply = present({ donation, municipality, ...untouched }, reader, parties);
  const written = await writeDonation(services.db, {
    now,
    terms: JSON.stringify(donation.shippingTerms),
    attemptId: null,
    reply: key.keyHash && donor.key.seal(reply),
    ...donation,
    ...key,
  });
  return written.length > 0 ? reply : undefined;
}

export const applyForDonation = (
  services: Services,
  reader: Reader,
  order: NewDonation,
  key: RequestKey,
): Promise<DonationReply> => untilDecided(() => tryToCreate(services, reader, order, key));
