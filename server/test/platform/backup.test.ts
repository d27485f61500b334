import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  getDonation,
  getPicture,
  listUnmatchedCharges,
  logIn,
  requestDeletion,
  uploadPicture,
} from '@hometown-tax/contract';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { postgresProgram } from '../../../bench/harness/cluster';
import { createGift } from '../support/catalogue';
import { scratchStore } from '../support/database';
import { donateAndPay } from '../support/donations';
import { onPostgres, startServer } from '../support/server';

const copyFolders = (from, to, names) =>
  Promise.all(names.map((name) => cp(join(from, name), join(to, name), { recursive: true })));

/** The steps of docs/production.md. The embedded database is a folder, copied while the server is stopped. */
async function backUp({ DATA_DIR, DATABASE_URL }, folder) {
  if (DATABASE_URL)
    execFileSync(postgresProgram('pg_dump'), [
      '--format=custom',
      `--file=${folder}/portal.dump`,
      DATABASE_URL,
    ]);
  await copyFolders(DATA_DIR, folder, ['pictures', 'keys', ...(onPostgres ? [] : ['database'])]);
}

async function restore(folder, { DATA_DIR, DATABASE_URL }) {
  if (DATABASE_URL)
    execFileSync(postgresProgram('pg_restore'), [
      '--single-transaction',
      '--no-owner',
      `--dbname=${DATABASE_URL}`,
      `${folder}/portal.dump`,
    ]);
  else await rm(join(DATA_DIR, 'database'), { recursive: true });
  await copyFolders(folder, DATA_DIR, ['pictures', 'keys', ...(onPostgres ? [] : ['database'])]);
}

test('a restore brings back donations, keys and pictures, keeps a later deletion, and lists a later charge', async () => {
  const backup = await mkdtemp(join(tmpdir(), 'hometown-tax-backup-'));
  const elsewhere = await scratchStore();
  const original = await startServer();
  const { store } = original;
  onTestFinished(() => Promise.all([store.remove(), elsewhere.remove(), rm(backup, { recursive: true })]));

  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const picture = await original.operator.call(uploadPicture, {
    body: photo,
    headers: { 'content-type': 'image/png' },
  });
  const gift = await createGift(original, { pictures: [picture.id] });
  const [donor, leaver] = [await original.donor(), await original.donor()];
  const saved = await donateAndPay(donor, gift);
  await original.stop();
  await backUp(store.env, backup);

  const later = await startServer({ store });
  const lost = await donateAndPay({ ...donor, ...later.withToken(donor.token) }, gift);
  await later.withToken(leaver.token).call(requestDeletion, { body: { password: leaver.password } });
  await later.stop();

  await restore(backup, elsewhere.env);
  // These two are never rolled back: the journal is kept apart, and the processor keeps its own books.
  await copyFolders(store.env.DATA_DIR, elsewhere.env.DATA_DIR, ['deletions', 'stand-in-processor']);
  const restored = await startServer({ store: elsewhere });
  onTestFinished(() => restored.stop());

  const signedIn = restored.withToken((await restored.guest.call(logIn, { body: donor })).accessToken);
  expect(await signedIn.call(getDonation, { params: saved })).toEqual(saved);
  expect((await restored.guest.send(getPicture, { params: { size: 'list', id: picture.id } })).status).toBe(
    200,
  );
  expect((await restored.guest.refusal(logIn, { body: leaver })).code).toBe('account_locked');
  const { items } = await restored.operator.call(listUnmatchedCharges, {
    query: { from: '2027-06-15', to: '2027-06-15' },
  });
  expect(items).toMatchObject([{ receiptNo: lost.receiptNo, amount: lost.amount, problem: 'charge_lost' }]);
});
