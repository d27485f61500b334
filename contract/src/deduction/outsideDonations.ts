import { z } from 'zod';
import { municipality, municipalityCode } from '../catalogue/municipalities';
import { day, emptyReply, endpoint, id, idParams, line, listOf, rule } from '../core';
import { typedYen } from './amounts';
import { MAX_SALARY } from './simulation';
import { donationYearQuery, FIRST_DONATION_YEAR } from './years';

export const MAX_OUTSIDE_DONATIONS_PER_YEAR = 300;

export const outsideDonationFields = z.object({
  municipalityCode,
  amount: typedYen(1, MAX_SALARY),
  donatedOn: day.check(
    rule((value) => value >= String(FIRST_DONATION_YEAR), {
      ja: `${FIRST_DONATION_YEAR}年以降の日付を入力してください。`,
      en: `Enter a date in ${FIRST_DONATION_YEAR} or later.`,
    }),
  ),
  /** The donor's own reminder, such as the portal or the gift. */
  note: line(0, 60).nullish(),
});

const outsideDonation = z.object({
  id,
  fiscalYear: z.int(),
  municipalityCode: z.string(),
  municipality,
  amount: z.int(),
  donatedOn: z.string(),
  note: z.string().nullable(),
});
export type OutsideDonation = z.output<typeof outsideDonation>;

export const listOutsideDonations = endpoint({
  method: 'GET',
  path: '/outside-donations',
  access: 'donor',
  summary: "List a year's donations made on other portals, newest first",
  query: donationYearQuery,
  reply: listOf(outsideDonation),
});

export const createOutsideDonation = endpoint({
  method: 'POST',
  path: '/outside-donations',
  access: 'donor',
  summary: 'Record a donation made on another portal; sending the same `id` again records it once',
  body: outsideDonationFields.extend({ id: id.optional() }),
  reply: outsideDonation,
});

export const updateOutsideDonation = endpoint({
  method: 'PATCH',
  path: '/outside-donations/:id',
  access: 'donor',
  summary: 'Correct a donation made on another portal',
  params: idParams,
  body: outsideDonationFields.partial(),
  reply: outsideDonation,
});

export const deleteOutsideDonation = endpoint({
  method: 'DELETE',
  path: '/outside-donations/:id',
  access: 'donor',
  summary: 'Remove a donation made on another portal, with its tasks',
  params: idParams,
  reply: emptyReply,
});
