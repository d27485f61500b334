import type { Language } from '@hometown-tax/contract';
import { index, pgTable } from 'drizzle-orm/pg-core';
import { bytes, instantColumn, primaryId } from '../../platform/database/columns';
import { donorId } from '../../subjects/accounts/tables';

/** Requests not yet carried out. Undoing one and erasing its donor both remove the row. */
export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: primaryId(),
    userId: donorId().unique(),
    requestedAt: instantColumn('requested_at').notNull(),
    /** When erasure last failed, which the console flags. */
    failedAt: instantColumn('failed_at'),
  },
  (request) => [index('deletion_requests_oldest').on(request.requestedAt, request.id)],
);

export type DeletionRequest = Pick<typeof deletionRequests.$inferSelect, 'id' | 'userId' | 'requestedAt'>;

export interface Recipient {
  donorId: string;
  to: string;
  language: Language;
}

/** The mail that says erasure is done waits here, since by then its donor and their key are gone. */
export const lastMails = pgTable('last_mails', {
  id: primaryId(),
  /** An encrypted `Recipient`. */
  recipient: bytes('recipient').notNull(),
  erasedAt: instantColumn('erased_at').notNull(),
});
