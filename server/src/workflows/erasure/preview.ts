import {
  type GiftAtRisk,
  type Language,
  type Municipality,
  municipalityLabel,
  type previewDeletion,
} from '@hometown-tax/contract';
import { eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../platform/database';
import type { Services } from '../../platform/services';
import { pointsBalance } from '../../subjects/campaigns/points';
import { municipalities } from '../../subjects/catalogue/tables';
import { openTaskCount } from '../../subjects/deduction/tasks';
import { municipalityColumns } from '../../subjects/donations/records';
import { donations } from '../../subjects/donations/tables';
import { giftsOnTheWay } from '../../subjects/shipments/cancel';
import { unpaidDonationsOf } from './locking';
import { deletionDates, mayMissErasure } from './schedule';

type AwaitedGift = Omit<GiftAtRisk, 'municipalityName'> & { municipality: Municipality };

export async function awaitedGifts(
  services: Services,
  db: Db,
  userId: string,
): Promise<{ count: number; atRisk: AwaitedGift[] }> {
  const now = services.clock.now();
  const onTheWay = await giftsOnTheWay(services, db, userId);
  const risky = onTheWay.filter((gift) => mayMissErasure(gift.expectedBy, now));
  const rows = await db
    .select({
      id: donations.id,
      giftTitle: donations.giftTitle,
      amount: donations.amount,
      municipality: municipalityColumns,
    })
    .from(donations)
    .innerJoin(municipalities, eq(municipalities.id, donations.municipalityId))
    .where(
      inArray(
        donations.id,
        risky.map((gift) => gift.donationId),
      ),
    );
  const byId = new Map(rows.map(({ id, ...facts }) => [id, facts]));
  const atRisk = risky.flatMap((gift) => {
    const facts = byId.get(gift.donationId);
    return facts ? [{ ...gift, ...facts }] : [];
  });
  return { count: onTheWay.length, atRisk };
}

export async function previewFor(
  services: Services,
  userId: string,
  language: Language,
): Promise<z.input<typeof previewDeletion.reply>> {
  const { db, clock } = services;
  const gifts = await awaitedGifts(services, db, userId);
  return {
    ...deletionDates(clock.now()),
    points: await pointsBalance(db, userId),
    unpaidDonations: (await unpaidDonationsOf(db, userId)).length,
    openTaxSteps: await openTaskCount(db, userId, clock.now()),
    giftsOnTheWay: gifts.count,
    giftsAtRisk: gifts.atRisk.map((gift) => ({
      ...gift,
      municipalityName: municipalityLabel(gift.municipality, language),
    })),
  };
}
