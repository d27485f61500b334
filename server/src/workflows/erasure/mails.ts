import { randomUUID } from 'node:crypto';
import { UNDO_DELETION_PATH } from '@hometown-tax/contract';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import { defineJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { decrypt, encrypt } from '../../platform/vault/cipher';
import { findUser, openUser, type UserRow } from '../../subjects/accounts/donors';
import { note } from './journal';
import { lastLetter, requestLetter } from './letters';
import { sealedRefundsOf } from './refunds';
import { findRequest } from './requests';
import { deletionDates, LAST_MAIL_PATIENCE_MS } from './schedule';
import { lastMails, type Recipient } from './tables';
import { undoTokenFor } from './undoToken';

export const mailDeletionNotice = defineJob<{ requestId: string }>(
  'mail deletion notice',
  async (services, { requestId }) => {
    const request = await findRequest(services.db, requestId);
    const user = request && (await findUser(services.db, request.userId));
    if (!request || !user) return;
    // In case the process that took the request died before it could.
    await note(services.settings, request, 'requested', await sealedRefundsOf(services, services.db, user));
    const token = undoTokenFor(services.vault, request.id);
    await services.mailer.send({
      donorId: user.id,
      to: openUser(services, user).email,
      ...requestLetter(user.language, {
        ...deletionDates(request.requestedAt),
        awaitsGift: request.awaitsGift,
        link: `${services.settings.PUBLIC_URL}/app/${UNDO_DELETION_PATH}#token=${token}`,
      }),
    });
  },
);

const keyOf = ({ vault }: Services, mailId: string): Buffer => vault.lookupHash('last mail', mailId);

export const mailErasureDone = defineJob<{ mailId: string }>(
  'mail erasure done',
  async (services, { mailId }) => {
    const [mail] = await services.db.select().from(lastMails).where(eq(lastMails.id, mailId));
    if (!mail) return;
    const { language, ...recipient } = JSON.parse(
      decrypt(keyOf(services, mailId), mail.recipient).toString(),
    ) as Recipient;
    try {
      await services.mailer.send({ ...recipient, ...lastLetter[language] });
    } catch (err) {
      if (services.clock.now().getTime() - mail.erasedAt.getTime() < LAST_MAIL_PATIENCE_MS) throw err;
      services.log.error({ err }, 'gave up on the last mail to an erased donor');
    }
    await services.mailer.forget(recipient.donorId);
    await services.db.delete(lastMails).where(eq(lastMails.id, mailId));
  },
);

export async function queueLastMail(services: Services, tx: Tx, user: UserRow): Promise<void> {
  const mailId = randomUUID();
  const recipient: Recipient = {
    donorId: user.id,
    to: openUser(services, user).email,
    language: user.language,
  };
  await tx.insert(lastMails).values({
    id: mailId,
    recipient: encrypt(keyOf(services, mailId), Buffer.from(JSON.stringify(recipient))),
    erasedAt: services.clock.now(),
  });
  await services.jobs.enqueue(tx, mailErasureDone, { mailId });
}
