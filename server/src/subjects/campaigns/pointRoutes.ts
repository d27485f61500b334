import {
  formatNumber,
  listPoints,
  lookUpDonorPoints,
  type List,
  type PointLedgerRow,
  spendDonorPoints,
} from '@hometown-tax/contract';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { handle, type Route } from '../../platform/http';
import { newestFirst, pageOf } from '../../platform/paging';
import { problem } from '../../platform/problems';
import { lockReferredDonor, referredDonorId } from '../donations/donorReference';
import { pointsBalance } from './points';
import { campaigns, pointLedger } from './tables';

const notEnoughPoints = problem(409, 'not_enough_points', {
  ja: 'ポイント残高を超えています。',
  en: 'That is more than the balance.',
});

const idAlreadyUsed = problem(422, 'id_already_used', {
  ja: 'この記録は別の内容ですでに登録されています。履歴を確認してください。',
  en: 'This record was already saved with other values. Check the history.',
});

type LedgerPage = List<Omit<PointLedgerRow, 'createdAt'> & { createdAt: Date }> & { balance: number };

async function ledgerPage(db: Db, userId: string, page?: string): Promise<LedgerPage> {
  const { where, orderBy, limit } = newestFirst(page, pointLedger.createdAt, pointLedger.id);
  const rows = await db
    .select({ ...getTableColumns(pointLedger), campaignTitle: campaigns.title })
    .from(pointLedger)
    .leftJoin(campaigns, eq(campaigns.id, pointLedger.campaignId))
    .where(and(eq(pointLedger.userId, userId), where))
    .orderBy(...orderBy)
    .limit(limit);
  return { ...pageOf(rows, (row) => [row.createdAt, row.id]), balance: await pointsBalance(db, userId) };
}

export const pointRoutes: Route[] = [
  handle(listPoints, ({ services, donor, query }) => ledgerPage(services.db, donor.id, query.page)),

  handle(lookUpDonorPoints, async ({ services, query, body }) =>
    ledgerPage(services.db, await referredDonorId(services, services.db, body.donor), query.page),
  ),

  handle(spendDonorPoints, ({ services, body: { id, donor, reason, points } }) =>
    services.transaction(async (tx) => {
      const { id: userId } = await lockReferredDonor(services, tx, donor);
      const [earlier] =
        id === undefined ? [] : await tx.select().from(pointLedger).where(eq(pointLedger.id, id));
      if (earlier) {
        if (earlier.userId === userId && earlier.delta === -points && earlier.reason === reason)
          return ledgerPage(tx, userId);
        throw idAlreadyUsed();
      }
      const balance = await pointsBalance(tx, userId);
      if (points > balance) {
        const left = formatNumber(balance);
        const wording = {
          ja: `残高（${left}ポイント）を超えています。`,
          en: `That is more than the balance of ${left}.`,
        };
        throw notEnoughPoints({ field: 'points', wording });
      }
      await tx
        .insert(pointLedger)
        .values({ id, userId, reason, delta: -points, createdAt: services.clock.now() });
      return ledgerPage(tx, userId);
    }),
  ),
];
