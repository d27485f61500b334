import { randomUUID } from 'node:crypto';
import {
  createOutsideDonation,
  deleteOutsideDonation,
  japanDay,
  japanYear,
  listOutsideDonations,
  MAX_OUTSIDE_DONATIONS_PER_YEAR,
  type OutsideDonation,
  type outsideDonationFields,
  updateOutsideDonation,
  yen,
} from '@hometown-tax/contract';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db, Tx } from '../../platform/database';
import { handle, type Route } from '../../platform/http';
import { wholeList } from '../../platform/paging';
import { found, invalidInput, problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { lockDonor } from '../accounts/donors';
import { municipalityIdOf } from '../catalogue/municipalities';
import { municipalities } from '../catalogue/tables';
import type { KeyedDonor } from './ledger';
import { deductionTicks, outsideDonations } from './tables';

const tooMany = problem(409, 'too_many_outside_donations', {
  ja: `他サイトでの寄付は1年につき${MAX_OUTSIDE_DONATIONS_PER_YEAR}件まで登録できます。同じ自治体への寄付はまとめて入力してください。`,
  en: `You can enter up to ${MAX_OUTSIDE_DONATIONS_PER_YEAR} donations a year. Combine those to the same municipality.`,
});
const inTheFuture = { ja: '今日までの日付を入力してください。', en: 'Enter today or an earlier date.' };

const ownedBy = (donor: KeyedDonor, condition?: SQL): SQL | undefined =>
  and(eq(outsideDonations.userId, donor.id), condition);

export async function outsideDonationsOf(
  db: Db,
  donor: KeyedDonor,
  condition?: SQL,
): Promise<OutsideDonation[]> {
  const rows = await db
    .select({ donation: outsideDonations, municipality: municipalities })
    .from(outsideDonations)
    .innerJoin(municipalities, eq(municipalities.id, outsideDonations.municipalityId))
    .where(ownedBy(donor, condition))
    .orderBy(desc(outsideDonations.donatedOn), outsideDonations.id);
  return rows.map(({ donation: { id, fiscalYear, amount, donatedOn, note }, municipality }) => ({
    id,
    fiscalYear,
    amount,
    donatedOn,
    note: note && donor.key.open(note),
    municipalityCode: municipality.code,
    municipality,
  }));
}

const readOwn = async (db: Db, donor: KeyedDonor, id: string): Promise<OutsideDonation> =>
  found((await outsideDonationsOf(db, donor, eq(outsideDonations.id, id)))[0]);

/** Inserts or replaces. Another donor's id changes nothing and is answered as unknown. */
async function save(
  { clock }: Services,
  tx: Tx,
  donor: KeyedDonor,
  { id, municipalityCode, amount, donatedOn, note }: z.output<typeof outsideDonationFields> & { id: string },
): Promise<OutsideDonation> {
  if (donatedOn > japanDay(clock.now())) throw invalidInput({ field: 'donatedOn', wording: inTheFuture });
  const municipalityId = await municipalityIdOf(tx, municipalityCode);

  const fiscalYear = japanYear(donatedOn);
  const others = ownedBy(
    donor,
    and(eq(outsideDonations.fiscalYear, fiscalYear), ne(outsideDonations.id, id)),
  );
  if ((await tx.$count(outsideDonations, others)) >= MAX_OUTSIDE_DONATIONS_PER_YEAR) throw tooMany();

  const fields = {
    fiscalYear,
    municipalityId,
    amount: yen(amount),
    donatedOn,
    note: note ? donor.key.seal(note) : null,
  };
  await tx
    .insert(outsideDonations)
    .values({ ...fields, id, userId: donor.id })
    .onConflictDoUpdate({ target: outsideDonations.id, set: fields, setWhere: ownedBy(donor) });
  return readOwn(tx, donor, id);
}

export const outsideDonationRoutes: Route[] = [
  handle(listOutsideDonations, async ({ services, donor, query }) => {
    const year = query.year ?? japanYear(services.clock.now());
    return wholeList(await outsideDonationsOf(services.db, donor, eq(outsideDonations.fiscalYear, year)));
  }),

  handle(createOutsideDonation, ({ services, donor, body }) =>
    services.transaction(async (tx) => {
      await lockDonor(tx, donor.id);
      return save(services, tx, donor, { ...body, id: body.id ?? randomUUID() });
    }),
  ),

  handle(updateOutsideDonation, ({ services, donor, params, body }) =>
    services.transaction(async (tx) => {
      await lockDonor(tx, donor.id);
      return save(services, tx, donor, { ...(await readOwn(tx, donor, params.id)), ...body });
    }),
  ),

  handle(deleteOutsideDonation, ({ services, donor, params: { id } }) =>
    services.transaction(async (tx) => {
      await lockDonor(tx, donor.id);
      found(
        (
          await tx
            .delete(outsideDonations)
            .where(ownedBy(donor, eq(outsideDonations.id, id)))
            .returning()
        )[0],
      );
      await tx
        .delete(deductionTicks)
        .where(and(eq(deductionTicks.userId, donor.id), eq(deductionTicks.donationId, id)));
      return {};
    }),
  ),
];
