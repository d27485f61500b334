import { sql } from 'drizzle-orm';

/**
 * For a query on `donations`. One whose gift was returned and is not sent again stays `shipped`,
 * since it never arrived, but is no longer awaited.
 */
export const giftIsAwaited = sql`case when donations.state = 'shipped' then (
    select bool_or(ended_as is null and status <> 'delivered') from parcels where donation_id = donations.id
  ) else donations.state in ('paid', 'preparing') end`;
