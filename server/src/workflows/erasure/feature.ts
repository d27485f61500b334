import { erasedWithDonor, impersonal } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { eraseDueDonors } from './erase';
import { mailDeletionNotice, mailErasureDone } from './mails';
import { replayJournal } from './replay';
import { erasureRoutes } from './routes';
import { deletionRequests, lastMails } from './tables';

export const erasureFeature: Feature = {
  name: 'erasure',
  routes: erasureRoutes,
  jobs: [mailDeletionNotice, mailErasureDone],
  sweeps: [eraseDueDonors],
  start: replayJournal,
  erasure: [
    erasedWithDonor(deletionRequests),
    // Written by the erasure itself; a row goes when its mail is sent or given up.
    impersonal(lastMails, ['id', 'recipient', 'erasedAt']),
  ],
};
