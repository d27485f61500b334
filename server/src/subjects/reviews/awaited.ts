import { sql } from 'drizzle-orm';

/** For a query on `donations`. */
export const reviewIsAwaited = sql`donations.state = 'delivered'
  and (select id from reviews where donation_id = donations.id) is null`;
