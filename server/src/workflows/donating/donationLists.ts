import { type donationSummary, type List } from '@hometown-tax/contract';
import { and, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../platform/database';
import { newestFirst, pageOf } from '../../platform/paging';
import { municipalities } from '../../subjects/catalogue/tables';
import { municipalityColumns, toItsMunicipality } from '../../subjects/donations/records';
import { summaryOf } from '../../subjects/donations/summary';
import { donations } from '../../subjects/donations/tables';

/** Newest first. A condition that is undefined is left out. */
export async function pageOfDonations(
  db: Db,
  page: string | undefined,
  conditions: (SQL | undefined)[],
): Promise<List<z.input<typeof donationSummary>>> {
  const { where, orderBy, limit } = newestFirst(page, donations.createdAt, donations.id);
  const rows = await db
    .select({ donation: donations, municipality: municipalityColumns })
    .from(donations)
    .innerJoin(municipalities, toItsMunicipality)
    .where(and(where, ...conditions))
    .orderBy(...orderBy)
    .limit(limit);
  return pageOf(rows.map(summaryOf), ({ createdAt, id }) => [createdAt, id]);
}
