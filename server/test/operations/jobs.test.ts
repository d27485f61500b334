import { rm, writeFile } from 'node:fs/promises';
import { listFailingJobs, requestPasswordReset, retryJob } from '@hometown-tax/contract';
import { expect, test, vi } from 'vitest';
import { mailFolderOf } from '../../src/demo/mailFolder';
import { mailResetLink } from '../../src/subjects/accounts/resetMail';
import { useServer } from '../support/server';

const server = useServer();

test('a failing job shows to the operator by its code, and goes once a retry works', async () => {
  const donor = await server.signUp();
  const blocker = mailFolderOf(server.services.settings);
  await writeFile(blocker, 'a file where the folder should be');
  vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await server.guest.call(requestPasswordReset, { body: { email: donor.email } });
  await server.catchUp();
  const { items } = await server.operator.call(listFailingJobs);
  expect(items).toMatchObject([{ kind: 'mail reset link', errorCode: 'ENOTDIR' }]);

  await rm(blocker);
  await server.operator.call(retryJob, { params: { id: items[0].id } });
  await server.catchUp();
  expect(await server.mailsTo(donor.id)).toHaveLength(1);
  expect((await server.operator.call(listFailingJobs)).items).toEqual([]);
});

test('a job queued in a transaction that rolls back never runs', async () => {
  const donor = await server.signUp();
  const rolledBack = server.services.transaction(async (tx) => {
    await server.services.jobs.enqueue(tx, mailResetLink, { userId: donor.id });
    throw new Error('changed my mind');
  });
  await expect(rolledBack).rejects.toThrow('changed my mind');
  await server.catchUp();
  expect(await server.mailsTo(donor.id)).toEqual([]);
});
