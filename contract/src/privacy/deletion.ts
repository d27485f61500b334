import { z } from 'zod';
import { currentPassword } from '../accounts/sessions';
import { emptyReply, endpoint, id, listOf, pageQuery, timestamp, yenSchema } from '../core';

/** Days after the request: it can be undone until the first, and is carried out by the second. */
export const DELETION_UNDO_DAYS = 7;
export const DELETION_DEADLINE_DAYS = 21;
/** How long operators may keep backups. With the deadline, this stays within the 30 days promised. */
export const BACKUP_RETENTION_DAYS = 7;

/** Paths under the app's web build. The second takes `#token=…`, which a browser never sends. */
export const DELETE_ACCOUNT_PATH = 'delete-account';
export const UNDO_DELETION_PATH = 'undo-deletion';

const giftAtRisk = z.object({
  donationId: id,
  giftTitle: z.string(),
  municipalityName: z.string(),
  amount: yenSchema,
  /** The last day on which its last parcel is expected, if that is known. */
  expectedBy: z.string().nullable(),
  /** `by_request`: the supplier already has the order, so an operator decides. */
  cancel: z.enum(['possible', 'by_request', 'impossible']),
});
export type GiftAtRisk = z.output<typeof giftAtRisk>;

const deletionDates = z.object({ undoUntil: timestamp, eraseBy: timestamp });
export type DeletionDates = z.output<typeof deletionDates>;

const deletionPreview = deletionDates.extend({
  points: z.int(),
  unpaidDonations: z.int(),
  openTaxSteps: z.int(),
  giftsOnTheWay: z.int(),
  /** Those of them that may not arrive before `eraseBy`. */
  giftsAtRisk: z.array(giftAtRisk),
});
export type DeletionPreview = z.output<typeof deletionPreview>;

export const giftChoices = ['cancel', 'give_up'] as const;
export type GiftChoice = (typeof giftChoices)[number];

export const deletionForm = z.object({
  password: currentPassword,
  /** When sent, it must hold a choice for every gift at risk. Left out, no paid donation is cancelled. */
  gifts: z
    .array(z.object({ donationId: id, choice: z.enum(giftChoices) }))
    .max(1000)
    .optional(),
});
export type DeletionForm = z.output<typeof deletionForm>;

export const previewDeletion = endpoint({
  method: 'GET',
  path: '/account/deletion',
  access: 'donor',
  summary: 'See what deleting the account now would cost',
  reply: deletionPreview,
});

export const requestDeletion = endpoint({
  method: 'POST',
  path: '/account/deletion',
  access: 'donor',
  summary: 'Lock the account at once and schedule its erasure',
  body: deletionForm,
  reply: deletionDates,
});

export const undoDeletion = endpoint({
  method: 'POST',
  path: '/account/deletion/undo',
  access: 'anyone',
  summary: "Withdraw a deletion request with the mailed link's token",
  body: z.object({ token: z.string().min(1).max(200) }),
  reply: emptyReply,
});

export const downloadAccountData = endpoint({
  method: 'GET',
  path: '/account/data',
  access: 'donor',
  summary: 'Download everything that is held about the donor',
  reply: z.looseObject({ exportedAt: timestamp }),
});

const pendingDeletion = deletionDates.extend({
  id,
  requestedAt: timestamp,
  /** `late`: erasure was due and has not happened. */
  status: z.enum(['undo_period', 'awaiting_gifts', 'due', 'late']),
});
export type PendingDeletion = z.output<typeof pendingDeletion>;

export const listPendingDeletions = endpoint({
  method: 'GET',
  path: '/operator/deletions',
  access: 'operator',
  summary: 'List deletion requests not yet carried out, oldest first; it names nobody',
  query: pageQuery,
  reply: listOf(pendingDeletion),
});
