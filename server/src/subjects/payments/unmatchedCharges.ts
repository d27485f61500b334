import {
  addDays,
  id,
  isPaid,
  listUnmatchedCharges,
  MINUTE_MS,
  PAGE_SIZE,
  refundLostCharge,
  startOfJapanDay,
  type unmatchedCharge,
} from '@hometown-tax/contract';
import { inArray } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../platform/database';
import { handle } from '../../platform/http';
import { pageOf, readCursor } from '../../platform/paging';
import { problem } from '../../platform/problems';
import { donations } from '../donations/tables';
import type { ListedCharge } from '../../platform/cards/cardProcessor';
import { queueRefund } from './refunds';
import { paymentAttempts } from './tables';

type Mismatch = z.input<typeof unmatchedCharge>;

const BATCH_SIZE = 500;

async function mismatchesAmong(db: Db, charges: ListedCharge[]): Promise<Mismatch[]> {
  const attempts = await db
    .select()
    .from(paymentAttempts)
    .where(
      inArray(
        paymentAttempts.id,
        charges.map((charge) => charge.id),
      ),
    );
  const named = await db
    .select({ receiptNo: donations.receiptNo, userId: donations.userId, state: donations.state })
    .from(donations)
    .where(
      inArray(
        donations.receiptNo,
        charges.map((charge) => charge.receiptNo),
      ),
    );
  const attemptsById = new Map(attempts.map((attempt) => [attempt.id, attempt]));
  // Erasure drops a paid donation's attempt, which leaves the receipt number to account for the charge.
  const erased = new Set(
    named.filter((row) => row.userId === null && isPaid(row.state)).map((row) => row.receiptNo),
  );

  return charges.flatMap((charge): Mismatch[] => {
    const attempt = attemptsById.get(charge.id);
    if (charge.status === 'refunded') {
      return attempt?.status === 'paid'
        ? [{ ...charge, problem: 'refund_lost', donationId: attempt.donationId }]
        : [];
    }
    return attempt || erased.has(charge.receiptNo)
      ? []
      : [{ ...charge, problem: 'charge_lost', donationId: null }];
  });
}

const notLost = problem(409, 'charge_not_lost', {
  ja: 'この決済はすでに記録されているか、返金の対象ではありません。',
  en: 'This charge is recorded already, or is not one that can be refunded.',
});

export const unmatchedChargeRoutes = [
  handle(listUnmatchedCharges, async ({ services, query }) => {
    const after = readCursor(query.page, id) ?? '';
    const period = { from: startOfJapanDay(query.from), until: startOfJapanDay(addDays(query.to, 1)) };
    let firstById: Mismatch[] = [];
    const batch: ListedCharge[] = [];
    const compareBatch = async (): Promise<void> => {
      const found = await mismatchesAmong(services.db, batch.splice(0));
      firstById = [...firstById, ...found].sort((a, b) => (a.id < b.id ? -1 : 1)).slice(0, PAGE_SIZE + 1);
    };
    for await (const charge of services.processor.listCharges(period)) {
      if (charge.id > after && batch.push(charge) === BATCH_SIZE) await compareBatch();
    }
    await compareBatch();
    return pageOf(firstById, (charge) => charge.id);
  }),

  handle(refundLostCharge, async ({ services, params }) => {
    const { processor } = services;
    const charge = await processor.lookUp(params.id);
    if (charge?.status !== 'paid') throw notLost();
    // Only a listing gives the receipt number, by which an erased donor's charge is known to be in order.
    const period = { from: charge.chargedAt, until: new Date(charge.chargedAt.getTime() + MINUTE_MS) };
    const listed: ListedCharge[] = [];
    for await (const other of processor.listCharges(period)) if (other.id === params.id) listed.push(other);
    if ((await mismatchesAmong(services.db, listed)).length === 0) throw notLost();

    await services.transaction(async (tx) => {
      const adopted = await tx
        .insert(paymentAttempts)
        .values({ id: params.id, status: 'refund_due', createdAt: charge.chargedAt })
        .onConflictDoNothing()
        .returning();
      if (adopted.length === 0) throw notLost();
      await queueRefund(services, tx, params.id);
    });
    return {};
  }),
];
