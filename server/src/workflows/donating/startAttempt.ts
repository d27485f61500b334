import { randomUUID } from 'node:crypto';
import type { PaymentRequest } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import type { CardSource } from '../../platform/cards/cardProcessor';
import { rawStatement } from '../../platform/database';
import type { Services } from '../../platform/services';
import { lockDonor } from '../../subjects/accounts/donors';
import { readOutlook, requireConfirmed } from '../../subjects/deduction/warnings';
import type { DonationRow } from '../../subjects/donations/tables';
import { limitReachedSince, windowStartOf } from '../../subjects/payments/attemptLimit';
import { type Attempt, toOpenAttempt } from '../../subjects/payments/attempts';
import { nextCheck } from '../../subjects/payments/attemptStates';
import { recordKeyAfter, type RequestKey, toRecordOfKey } from '../../subjects/payments/idempotency';
import type { Reader } from './donationReply';

const value = sql.placeholder;

export interface Payment extends Reader {
  donationId: string;
  source: CardSource;
  /** A client that sends none is not asked to confirm anything. */
  acknowledged: PaymentRequest['acknowledgedWarnings'];
  key: RequestKey;
}

type Payable = Pick<DonationRow, 'amount' | 'receiptNo' | 'municipalityId'>;

const writeAttempt = rawStatement<Payable>(sql`
  with payable as (
    update donations set state = 'pending_payment'
    where id = ${value('donationId')} and user_id = ${value('userId')} and pay_by > ${value('now')}::timestamptz
      and not exists (select from payment_attempts where ${toOpenAttempt})
      and not exists (select from idempotency_records where ${toRecordOfKey})
      and ${limitReachedSince} is null
    returning id, user_id, amount, receipt_no, municipality_id
  ), started as (
    insert into payment_attempts (id, user_id, donation_id, status, created_at, check_at)
    select ${value('attemptId')}::uuid, user_id, id, 'sent', ${value('now')}, ${value('checkAt')} from payable
    returning id
  ), recorded as (${recordKeyAfter('started')})
  select amount, receipt_no as "receiptNo", municipality_id as "municipalityId" from payable`);

/** Stores a new attempt, if the donation is the donor's, payable, has none open, and the key is fresh. */
export async function startAttempt(
  services: Services,
  { donor, donationId, acknowledged, key }: Payment,
): Promise<{ attempt: Attempt; donation: Payable } | undefined> {
  const now = services.clock.now();
  const attempt: Attempt = { id: randomUUID(), userId: donor.id, donationId, status: 'sent', createdAt: now };
  const values = {
    donationId,
    now,
    checkAt: nextCheck('sent', now, now),
    windowStart: windowStartOf(services),
    userId: donor.id,
    attemptId: attempt.id,
    reply: null,
    ...key,
  };
  const [donation] = !acknowledged
    ? await writeAttempt(services.db, values)
    : await services.transaction(async (tx) => {
        const [, warningsOf, written] = await Promise.all([
          lockDonor(tx, donor.id),
          readOutlook(services, tx, donor, donationId),
          writeAttempt(tx, values),
        ]);
        requireConfirmed(written.flatMap(warningsOf), acknowledged);
        return written;
      });
  return donation && { attempt, donation };
}
